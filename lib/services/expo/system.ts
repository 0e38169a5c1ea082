import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales, Weekday as CalendarWeekday } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, AppState, Linking, Platform } from 'react-native';

import appConfig from '@/app.json';

import type { DeviceLocale, SystemService, Weekday } from '../system';

const WEEKDAYS: Record<CalendarWeekday, Weekday> = {
  [CalendarWeekday.SUNDAY]: 0,
  [CalendarWeekday.MONDAY]: 1,
  [CalendarWeekday.TUESDAY]: 2,
  [CalendarWeekday.WEDNESDAY]: 3,
  [CalendarWeekday.THURSDAY]: 4,
  [CalendarWeekday.FRIDAY]: 5,
  [CalendarWeekday.SATURDAY]: 6,
};

function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [{ measurementSystem }] = locales;
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    languageCodes: locales.flatMap((locale) => locale.languageCode ?? []),
    usesMiles: measurementSystem === 'us' || measurementSystem === 'uk',
    uses24HourClock: uses24hourClock ?? true,
    firstWeekday: WEEKDAYS[firstWeekday ?? CalendarWeekday.MONDAY],
  };
}

/** iOS reports `inactive` under a permission prompt or Control Centre, with the app still shown. */
function isForegroundState(state: typeof AppState.currentState): boolean {
  return state !== 'background';
}

function addForegroundListener(listener: (isForeground: boolean) => void): () => void {
  let wasForeground = isForegroundState(AppState.currentState);
  const subscription = AppState.addEventListener('change', (state) => {
    const isForeground = isForegroundState(state);
    if (isForeground === wasForeground) return;
    wasForeground = isForeground;
    listener(isForeground);
  });
  return () => subscription.remove();
}

/** Keeps the splash screen up until `hideSplashScreen`, so call it before the first render. */
export function createSystemService(): SystemService {
  void SplashScreen.preventAutoHideAsync();

  return {
    appVersion: appConfig.expo.version,
    getDeviceLocale,
    isForeground: () => isForegroundState(AppState.currentState),
    addForegroundListener,
    openAppSettings: () => Linking.openSettings(),
    // iOS has no public URL for the Location Services page.
    openLocationSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
    setKeepAwake(tag, isEnabled) {
      const request = isEnabled ? activateKeepAwakeAsync(tag) : deactivateKeepAwake(tag);
      // Android rejects while the app has no activity, and then it has no window to keep awake.
      request.catch(() => undefined);
    },
    setNativeTheme(theme, backgroundColor) {
      Appearance.setColorScheme(theme === 'system' ? 'auto' : theme);
      void setBackgroundColorAsync(backgroundColor);
    },
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
