import { Platform } from 'react-native';

const CURSOR_WINDOW_SIZE_BYTES = 2 * 1024 * 1024;

export const storedValues = new Map();

export default {
  getAllKeys: async () => [...storedValues.keys()],
  async getItem(key) {
    const value = storedValues.get(key) ?? null;
    if (Platform.OS === 'android' && Buffer.byteLength(key + value) > CURSOR_WINDOW_SIZE_BYTES) {
      throw new Error('Row too big to fit into CursorWindow.');
    }
    return value;
  },
  async setItem(key, value) {
    storedValues.set(key, value);
  },
  async multiRemove(keys) {
    keys.forEach((key) => storedValues.delete(key));
  },
};
