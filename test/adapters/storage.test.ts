import { createStorage, MAX_VALUE_SIZE_BYTES } from '@/lib/services/expo/storage';
import AsyncStorage, { storedValues } from '@/test/mocks/asyncStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@/test/mocks/asyncStorage'),
);

const storage = createStorage();

beforeEach(() => storedValues.clear());

test('reads null for an absent key', async () => {
  expect(await storage.getItem('dogs')).toBeNull();
});

test('removes only the given keys', async () => {
  await storage.setItem('dogs', '[]');
  await storage.setItem('skills', '[]');
  await storage.setItem('settings', '{}');

  await storage.removeItems(['dogs', 'skills']);

  expect(await storage.getAllKeys()).toEqual(['settings']);
});

test('reads back a value of the maximum size', async () => {
  await storage.setItem('sessions', 'a'.repeat(MAX_VALUE_SIZE_BYTES));

  expect(await storage.getItem('sessions')).toHaveLength(MAX_VALUE_SIZE_BYTES);
});

test('rejects a larger value and keeps the previous one', async () => {
  await storage.setItem('sessions', '[]');

  const write = storage.setItem('sessions', 'a'.repeat(MAX_VALUE_SIZE_BYTES + 1));

  await expect(write).rejects.toThrow('key "sessions" has 2000001 bytes');
  expect(await storage.getItem('sessions')).toBe('[]');
});

test('measures a value in UTF-8 bytes', async () => {
  const write = storage.setItem('sessions', 'ș'.repeat(MAX_VALUE_SIZE_BYTES / 2 + 1));

  await expect(write).rejects.toThrow(RangeError);
});

test('rejects when the native write fails', async () => {
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(storage.setItem('dogs', '[]')).rejects.toThrow('disk is full');
});
