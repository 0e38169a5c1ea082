import { createStorage } from '@/lib/services/expo/storage';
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

test('rejects when the native write fails', async () => {
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(storage.setItem('dogs', '[]')).rejects.toThrow('disk is full');
});
