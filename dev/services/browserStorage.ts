import {
  clear,
  createStore,
  delMany,
  get,
  getMany,
  keys,
  setMany,
} from 'idb-keyval';

import type { KeyValueStorage } from '@app/modules/storage';

const store = createStore('tallydock', 'storage');

/** Stores in IndexedDB. Writes and removals reject while `shouldFailWrite` returns true. */
export function createBrowserStorage(
  shouldFailWrite: () => boolean,
): KeyValueStorage {
  async function runWrite(write: () => Promise<void>): Promise<void> {
    if (shouldFailWrite()) {
      throw new Error('Simulated write failure: areWritesFailing is true');
    }
    await write();
  }

  return {
    getItem: async key => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => runWrite(() => setMany([[key, value]], store)),
    removeItem: key => runWrite(() => delMany([key], store)),
    async getMany(requestedKeys) {
      const values = await getMany<string>(requestedKeys, store);
      return Object.fromEntries(
        requestedKeys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    setMany: entries => runWrite(() => setMany(Object.entries(entries), store)),
    removeMany: removedKeys => runWrite(() => delMany(removedKeys, store)),
    getAllKeys: () => keys<string>(store),
  };
}

export function clearBrowserStorage(): Promise<void> {
  return clear(store);
}
