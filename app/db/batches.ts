import type { KeyValueStorage } from '@app/modules/storage';

/** Older SQLite versions accept fewer than 999 parameters in one statement. */
export const MAX_BATCH_KEY_COUNT = 900;

export type KeyValuePair = [key: string, value: string];

export function splitArray<Item>(
  items: readonly Item[],
  maxLength: number,
): Item[][] {
  const parts: Item[][] = [];
  for (let start = 0; start < items.length; start += maxLength) {
    parts.push(items.slice(start, start + maxLength));
  }
  return parts;
}

/** Calls `onValue` for each of `keys` in order, holding one batch in memory. */
export async function readInBatches(
  storage: KeyValueStorage,
  keys: readonly string[],
  onValue: (key: string, value: string | null) => void,
): Promise<void> {
  for (const batch of splitArray(keys, MAX_BATCH_KEY_COUNT)) {
    const values = await storage.getMany(batch);
    batch.forEach(key => onValue(key, values[key] ?? null));
  }
}

/** Not atomic above `MAX_BATCH_KEY_COUNT` pairs. */
export async function writeInBatches(
  storage: KeyValueStorage,
  pairs: readonly KeyValuePair[],
): Promise<void> {
  for (const batch of splitArray(pairs, MAX_BATCH_KEY_COUNT)) {
    await storage.setMany(Object.fromEntries(batch));
  }
}

/** Not atomic above `MAX_BATCH_KEY_COUNT` keys. */
export async function removeInBatches(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<void> {
  for (const batch of splitArray(keys, MAX_BATCH_KEY_COUNT)) {
    await storage.removeMany(batch);
  }
}
