import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../KeyValueStore';

export function createKeyValueStore(): KeyValueStore {
  return {
    async getMany(keys) {
      if (keys.length === 0) return [];
      try {
        const values = new Map(await AsyncStorage.multiGet(keys));
        return keys.map((key) => values.get(key) ?? null);
      } catch {
        // One unreadable value fails every `multiGet` of the same tick. `getItem` is not batched,
        // and iOS reports that value as missing from then on.
        return Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
      }
    },
    async setMany(entries) {
      if (entries.length > 0) await AsyncStorage.multiSet(entries);
    },
    async removeMany(keys) {
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
    listKeys: () => AsyncStorage.getAllKeys(),
  };
}
