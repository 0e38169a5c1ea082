import { createDeviceServices } from '@/lib/services/expo/createDeviceServices';
import { createStores } from '@/lib/stores/createStores';
import { resetAppState } from '@/test/mocks/appState';
import { storedValues } from '@/test/mocks/asyncStorage';
import { resetAudio } from '@/test/mocks/expoAudio';
import { resetFileSystem } from '@/test/mocks/expoFileSystem';
import { setUpLocationDevice } from '@/test/mocks/locationDevice';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@/test/mocks/asyncStorage'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-audio', () => jest.requireActual('@/test/mocks/expoAudio'));
jest.mock('expo-file-system', () => jest.requireActual('@/test/mocks/expoFileSystem'));
jest.mock('expo-image-manipulator', () => jest.requireActual('@/test/mocks/expoImageManipulator'));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [{ languageCode: 'en', measurementSystem: 'metric' }],
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2 }],
}));

let device;
let stores;

beforeEach(async () => {
  jest.useFakeTimers();
  storedValues.clear();
  resetAppState();
  resetAudio();
  resetFileSystem();
  device = setUpLocationDevice();

  stores = createStores(createDeviceServices());
  await stores.appStore.getState().loadData();
  await jest.advanceTimersByTimeAsync(0);
});

test('loads the stores from empty storage', () => {
  expect(stores.appStore.getState().status).toBe('ready');
});

test('preloads the default sound', () => {
  expect(stores.playerStore.getState().status).toBe('ready');
});

test('starts with location tracking off', () => {
  expect(device.isTracking).toBe(false);
});
