import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Linking, Platform } from 'react-native';

import { createSystemService } from '@/lib/services/expo/system';
import packageJson from '@/package.json';
import { emitAppState, resetAppState } from '@/test/mocks/appState';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: jest.fn(),
  getCalendars: jest.fn(),
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

let system;

beforeEach(() => {
  jest.clearAllMocks();
  resetAppState();
  getLocales.mockReturnValue([{ languageCode: 'en', measurementSystem: null }]);
  getCalendars.mockReturnValue([{ uses24hourClock: null, firstWeekday: null }]);
  system = createSystemService();
});

test('reports the version of the package', () => {
  expect(system.appVersion).toBe(packageJson.version);
});

test('keeps the splash screen up from creation until hideSplashScreen', () => {
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  system.hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalled();
});

describe('locale', () => {
  test('lists the known language codes in order of preference', () => {
    getLocales.mockReturnValue(['ro', null, 'de'].map((languageCode) => ({ languageCode })));

    expect(system.getDeviceLocale().languageCodes).toEqual(['ro', 'de']);
  });

  test.each([
    ['us', true],
    ['uk', true],
    ['metric', false],
  ])('maps the %s measurement system to usesMiles %s', (measurementSystem, expected) => {
    getLocales.mockReturnValue([{ languageCode: 'en', measurementSystem }]);

    expect(system.getDeviceLocale().usesMiles).toBe(expected);
  });

  test('reads a 12-hour calendar that starts on Sunday', () => {
    getCalendars.mockReturnValue([{ uses24hourClock: false, firstWeekday: 1 }]);

    expect(system.getDeviceLocale()).toMatchObject({ uses24HourClock: false, firstWeekday: 0 });
  });

  test('defaults to kilometres, 24 hours and Monday', () => {
    expect(system.getDeviceLocale()).toMatchObject({
      usesMiles: false,
      uses24HourClock: true,
      firstWeekday: 1,
    });
  });
});

describe('foreground state', () => {
  test.each([
    ['active', true],
    ['inactive', true],
    ['background', false],
  ])('maps the %s state to isForeground %s', (state, expected) => {
    emitAppState(state);

    expect(system.isForeground()).toBe(expected);
  });

  test('notifies once on leaving and once on returning', () => {
    const listener = jest.fn();
    system.addForegroundListener(listener);

    ['inactive', 'background', 'inactive', 'active'].forEach(emitAppState);

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  test('does not notify after unsubscribing', () => {
    const listener = jest.fn();
    const unsubscribe = system.addForegroundListener(listener);

    unsubscribe();
    emitAppState('background');

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('system settings', () => {
  test('opens the page of the app', async () => {
    await system.openAppSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('opens the location page on Android and the page of the app on iOS', async () => {
    const expectedCalls = {
      android: { intents: [['android.settings.LOCATION_SOURCE_SETTINGS']], appPages: [] },
      ios: { intents: [], appPages: [[]] },
    };

    await system.openLocationSettings();

    expect({
      intents: Linking.sendIntent.mock.calls,
      appPages: Linking.openSettings.mock.calls,
    }).toEqual(expectedCalls[Platform.OS]);
  });
});

test('enables and disables keep-awake by tag', () => {
  system.setKeepAwake('clicker', true);
  system.setKeepAwake('backup', false);

  expect(activateKeepAwakeAsync.mock.calls).toEqual([['clicker']]);
  expect(deactivateKeepAwake.mock.calls).toEqual([['backup']]);
});

describe('native theme', () => {
  test.each([
    ['light', 'light'],
    ['dark', 'dark'],
    ['system', 'auto'],
  ])('maps the %s theme to the %s colour scheme', (theme, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    system.setNativeTheme(theme, '#09090B');

    expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
  });

  test('sets the window background', () => {
    system.setNativeTheme('dark', '#09090B');

    expect(setBackgroundColorAsync).toHaveBeenCalledWith('#09090B');
  });
});
