import appConfig from '@/app.json';
import type { DeviceLocale, SystemService } from '@/lib/services/system';

import { deviceActivityStore } from '../simulatedDevice';

const MILE_REGIONS = ['US', 'GB'];
const SUNDAY_FIRST_REGIONS = ['US', 'CA', 'MX'];

function getDeviceLocale(): DeviceLocale {
  const { region = '' } = new Intl.Locale(navigator.language);
  const timeFormat = new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' });
  return {
    languageCodes: navigator.languages.map((tag) => new Intl.Locale(tag).language),
    usesMiles: MILE_REGIONS.includes(region),
    uses24HourClock: !timeFormat.resolvedOptions().hour12,
    firstWeekday: SUNDAY_FIRST_REGIONS.includes(region) ? 0 : 1,
  };
}

function isForeground(): boolean {
  return !document.hidden && !deviceActivityStore.getState().isScreenLocked;
}

function addForegroundListener(listener: (isForeground: boolean) => void): () => void {
  let wasForeground = isForeground();
  function reportChange() {
    if (isForeground() === wasForeground) return;
    wasForeground = !wasForeground;
    listener(wasForeground);
  }

  document.addEventListener('visibilitychange', reportChange);
  const unsubscribe = deviceActivityStore.subscribe(reportChange);
  return () => {
    document.removeEventListener('visibilitychange', reportChange);
    unsubscribe();
  };
}

export const system: SystemService = {
  appVersion: appConfig.expo.version,
  getDeviceLocale,
  isForeground,
  addForegroundListener,
  openAppSettings: async () => deviceActivityStore.setState({ openedSettingsPage: 'app' }),
  openLocationSettings: async () =>
    deviceActivityStore.setState({ openedSettingsPage: 'location' }),
  setKeepAwake(tag, isEnabled) {
    const otherTags = deviceActivityStore.getState().keepAwakeTags.filter((other) => other !== tag);
    deviceActivityStore.setState({ keepAwakeTags: isEnabled ? [...otherTags, tag] : otherTags });
  },
  setNativeTheme(theme, backgroundColor) {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    document.body.style.backgroundColor = backgroundColor;
    deviceActivityStore.setState({ backgroundColor });
  },
  hideSplashScreen() {
    // Browser tests wait for this attribute.
    document.body.dataset.appReady = 'true';
    // The screen benchmark reads this mark.
    performance.mark('app-ready');
  },
};
