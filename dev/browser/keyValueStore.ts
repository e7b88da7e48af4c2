import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValueStore } from '@/platform/KeyValueStore';

/** AsyncStorage's browser build holds 5 MB, which is less than one day of news. */
export function createBrowserKeyValueStore(): KeyValueStore {
  const store = createStore('hortai-values', 'values');

  return {
    async getMany(requestedKeys) {
      const values = await getMany<string | undefined>([...requestedKeys], store);
      return values.map((value) => value ?? null);
    },
    setMany: (entries) =>
      setMany(
        entries.map(([key, value]) => [key, value]),
        store,
      ),
    removeMany: (removedKeys) => delMany([...removedKeys], store),
    listKeys: () => keys<string>(store),
  };
}
