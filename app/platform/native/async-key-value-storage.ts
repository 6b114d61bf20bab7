import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../key-value-storage';

export const asyncKeyValueStorage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  async getItems(keys) {
    if (keys.length === 0) return [];
    const valuesByKey = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => valuesByKey.get(key) ?? null);
  },
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
  async removeItems(keys) {
    // Android rejects an empty list.
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  listKeys: async () => [...(await AsyncStorage.getAllKeys())],
};
