import type { Theme } from '@/lib/db/schema';

/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export interface DeviceLocale {
  /** ISO 639-1 codes, most preferred first. */
  languageCodes: string[];
  usesMiles: boolean;
  uses24HourClock: boolean;
  firstWeekday: Weekday;
}

export interface SystemService {
  readonly appVersion: string;
  getDeviceLocale(): DeviceLocale;
  isForeground(): boolean;
  /** Calls `listener` when the app enters or leaves the foreground. Returns the unsubscriber. */
  addForegroundListener(listener: (isForeground: boolean) => void): () => void;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Opens the page with the location services switch, or the closest one that is reachable. */
  openLocationSettings(): Promise<void>;
  /** The screen stays awake while at least one `tag` is enabled. */
  setKeepAwake(tag: string, isEnabled: boolean): void;
  /** Themes what React does not draw: the window background, keyboards and native pickers. */
  setNativeTheme(theme: Theme, backgroundColor: string): void;
  hideSplashScreen(): void;
}
