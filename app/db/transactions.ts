// The storage is atomic only for one batch of writes or one batch of removals.
// Tombstones extend that: a key that a stored tombstone lists counts as absent.
import { v4 as createUuid } from 'uuid';

import type { KeyValueStorage } from '@app/modules/storage';

import {
  type KeyValuePair,
  MAX_BATCH_KEY_COUNT,
  readInBatches,
  splitArray,
  writeInBatches,
} from './batches';
import { parseJson } from './json';
import { getChunkKey, TOMBSTONE_PREFIX } from './keys';
import { isArrayOf, isString } from './rowGuards';

const KEYS_PER_TOMBSTONE = 10_000;

interface KeyListing {
  liveKeys: string[];
  /** Stored keys that a tombstone lists. */
  removedKeys: string[];
  tombstoneKeys: string[];
}

function createTombstones(keys: readonly string[]): KeyValuePair[] {
  const prefix = TOMBSTONE_PREFIX + createUuid();
  return splitArray(keys, KEYS_PER_TOMBSTONE).map((part, index) => [
    getChunkKey(prefix, index),
    JSON.stringify(part),
  ]);
}

export async function listKeys(storage: KeyValueStorage): Promise<KeyListing> {
  const keys = new Set(await storage.getAllKeys());
  const tombstoneKeys = Array.from(keys).filter(key =>
    key.startsWith(TOMBSTONE_PREFIX),
  );
  const removedKeys: string[] = [];
  await readInBatches(storage, tombstoneKeys, (tombstoneKey, value) => {
    keys.delete(tombstoneKey);
    const listedKeys = parseJson(value);
    // A damaged tombstone removes nothing.
    for (const key of isArrayOf(listedKeys, isString) ? listedKeys : []) {
      if (keys.delete(key)) {
        removedKeys.push(key);
      }
    }
  });
  return { liveKeys: Array.from(keys), removedKeys, tombstoneKeys };
}

/** Writes a few `pairs` and removes any number of `removedKeys`. */
export function replaceAtomically(
  storage: KeyValueStorage,
  pairs: readonly KeyValuePair[],
  removedKeys: readonly string[],
): Promise<void> {
  return storage.setMany(
    Object.fromEntries([...pairs, ...createTombstones(removedKeys)]),
  );
}

/** Needs no free space for up to `MAX_BATCH_KEY_COUNT` keys. */
export function removeAtomically(
  storage: KeyValueStorage,
  keys: string[],
): Promise<void> {
  return keys.length <= MAX_BATCH_KEY_COUNT
    ? storage.removeMany(keys)
    : replaceAtomically(storage, [], keys);
}

/** Writes any number of `pairs`, whose keys must be neither stored nor in a tombstone. */
export async function insertAtomically(
  storage: KeyValueStorage,
  pairs: readonly KeyValuePair[],
): Promise<void> {
  const tombstones = createTombstones(pairs.map(([key]) => key));
  await storage.setMany(Object.fromEntries(tombstones));
  await writeInBatches(storage, pairs);
  await storage.removeMany(tombstones.map(([key]) => key));
}
