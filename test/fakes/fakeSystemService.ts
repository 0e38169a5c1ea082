import type { Theme } from '@/lib/db/schema';
import type { DeviceLocale, SystemService } from '@/lib/services/system';

export interface FakeSystemService extends SystemService {
  deviceLocale: DeviceLocale;
  keepAwakeTags: Set<string>;
  nativeTheme: { theme: Theme; backgroundColor: string } | null;
  openedSettings: ('app' | 'location')[];
  isSplashScreenVisible: boolean;
  /** Notifies the listeners when the value changes. */
  setForeground(isForeground: boolean): void;
}

export function createFakeSystemService(
  deviceLocale: Partial<DeviceLocale> = {},
): FakeSystemService {
  const listeners = new Set<(isForeground: boolean) => void>();
  let isInForeground = true;

  const service: FakeSystemService = {
    appVersion: '1.0.0',
    deviceLocale: {
      languageCodes: ['en'],
      usesMiles: false,
      uses24HourClock: true,
      firstWeekday: 1,
      ...deviceLocale,
    },
    keepAwakeTags: new Set(),
    nativeTheme: null,
    openedSettings: [],
    isSplashScreenVisible: true,
    getDeviceLocale: () => service.deviceLocale,
    isForeground: () => isInForeground,
    addForegroundListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setForeground(isForeground) {
      if (isForeground === isInForeground) return;
      isInForeground = isForeground;
      for (const listener of [...listeners]) listener(isForeground);
    },
    openAppSettings: async () => void service.openedSettings.push('app'),
    openLocationSettings: async () => void service.openedSettings.push('location'),
    setKeepAwake(tag, isEnabled) {
      if (isEnabled) service.keepAwakeTags.add(tag);
      else service.keepAwakeTags.delete(tag);
    },
    setNativeTheme(theme, backgroundColor) {
      service.nativeTheme = { theme, backgroundColor };
    },
    hideSplashScreen() {
      service.isSplashScreenVisible = false;
    },
  };
  return service;
}
