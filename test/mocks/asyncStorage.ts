export const storedValues = new Map();

export default {
  getAllKeys: async () => [...storedValues.keys()],
  getItem: async (key) => storedValues.get(key) ?? null,
  async setItem(key, value) {
    storedValues.set(key, value);
  },
  async multiRemove(keys) {
    keys.forEach((key) => storedValues.delete(key));
  },
};
