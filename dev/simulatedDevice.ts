import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { WalkNotification } from '@/lib/services/location';
import type { SoundId } from '@/lib/sounds/catalog';

import type { LOCATION_OUTCOMES, PERMISSION_OUTCOMES } from './launchOptions';

/** The answer to each prompt. Changing one later is like changing it in the system settings. */
export interface PermissionOutcomes {
  location: (typeof LOCATION_OUTCOMES)[number];
  background: (typeof PERMISSION_OUTCOMES)[number];
  notifications: (typeof PERMISSION_OUTCOMES)[number];
}

export type PermissionName = keyof PermissionOutcomes;

export interface RouteSettings {
  isMoving: boolean;
  speedKmPerHour: number;
  /** Simulated seconds per real second while a walk is tracked. A positive integer. */
  timeScale: number;
}

/** What a phone keeps when the app restarts, and so what the preview keeps over a reload. */
export interface DeviceSettings {
  clockOffsetMs: number;
  permissionOutcomes: PermissionOutcomes;
  requestedPermissions: Partial<Record<PermissionName, boolean>>;
  isGpsEnabled: boolean;
  route: RouteSettings;
  hasSilentSwitch: boolean;
  isAudioFailing: boolean;
  isStorageFull: boolean;
  isStorageUnreadable: boolean;
}

/** What the running app has done to the device. */
export interface DeviceActivity {
  isTracking: boolean;
  notification: WalkNotification | null;
  playedSoundIds: SoundId[];
  hapticCount: number;
  keepAwakeTags: string[];
  openedSettingsPage: 'app' | 'location' | null;
  backgroundColor: string | null;
  isScreenLocked: boolean;
}

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  clockOffsetMs: 0,
  permissionOutcomes: { location: 'granted', background: 'granted', notifications: 'granted' },
  requestedPermissions: {},
  isGpsEnabled: true,
  route: { isMoving: false, speedKmPerHour: 5, timeScale: 1 },
  hasSilentSwitch: false,
  isAudioFailing: false,
  isStorageFull: false,
  isStorageUnreadable: false,
};

export const deviceSettingsStore = createStore<DeviceSettings>()(
  persist(() => DEFAULT_DEVICE_SETTINGS, {
    name: 'clickwag-preview-device',
    storage: createJSONStorage(() => window.localStorage),
  }),
);

export const deviceActivityStore = createStore<DeviceActivity>(() => ({
  isTracking: false,
  notification: null,
  playedSoundIds: [],
  hapticCount: 0,
  keepAwakeTags: [],
  openedSettingsPage: null,
  backgroundColor: null,
  isScreenLocked: false,
}));
