import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../keyValueStorage';

/**
 * Android writes a row of any size but reads it through a 2 MiB cursor window, which also holds the
 * key. iOS has the same limit here, so that a backup from either platform restores on the other.
 */
export const MAX_VALUE_SIZE_BYTES = 2_000_000;

export function createStorage(): KeyValueStorage {
  return {
    getAllKeys: () => AsyncStorage.getAllKeys(),
    getItem: (key) => AsyncStorage.getItem(key),
    async setItem(key, value) {
      const sizeBytes = new TextEncoder().encode(value).byteLength;
      if (sizeBytes > MAX_VALUE_SIZE_BYTES) {
        throw new RangeError(
          `The value of key "${key}" has ${sizeBytes} bytes; the limit is ${MAX_VALUE_SIZE_BYTES}.`,
        );
      }
      await AsyncStorage.setItem(key, value);
    },
    removeItems: (keys) => AsyncStorage.multiRemove(keys),
  };
}
