import { clear, createStore, delMany, get, keys, set } from 'idb-keyval';

import type { KeyValueStorage } from '@/lib/services/keyValueStorage';

import { deviceSettingsStore } from '../simulatedDevice';

const valueStore = createStore('clickwag-preview-storage', 'values');

/** Free of the simulated faults, so that a scenario can always be written. */
export const indexedDbStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(valueStore),
  getItem: async (key) => (await get<string>(key, valueStore)) ?? null,
  setItem: (key, value) => set(key, value, valueStore),
  removeItems: (removedKeys) => delMany([...removedKeys], valueStore),
};

export function clearStorage(): Promise<void> {
  return clear(valueStore);
}

export function assertStorageWritable(): void {
  if (deviceSettingsStore.getState().isStorageFull) throw new Error('Simulated write failure');
}

function assertStorageReadable(): void {
  if (deviceSettingsStore.getState().isStorageUnreadable) throw new Error('Simulated read failure');
}

export const storage: KeyValueStorage = {
  async getAllKeys() {
    assertStorageReadable();
    return indexedDbStorage.getAllKeys();
  },
  async getItem(key) {
    assertStorageReadable();
    return indexedDbStorage.getItem(key);
  },
  async setItem(key, value) {
    assertStorageWritable();
    await indexedDbStorage.setItem(key, value);
  },
  removeItems: indexedDbStorage.removeItems,
};
