import type { StoreApi } from 'zustand/vanilla';

import type { WalkNotification } from '@/lib/services/location';
import type { SoundId } from '@/lib/sounds/catalog';

import { advanceClock } from './services/clock';
import type { PreviewServices } from './services/createPreviewServices';
import type { Movement } from './services/route';
import {
  type DeviceActivity,
  deviceActivityStore,
  type DeviceSettings,
  deviceSettingsStore,
  type PermissionOutcomes,
  type RouteSettings,
} from './simulatedDevice';

/** Dispatched on the app's iframe element once its window has `clickwagPreview`. */
export const CONTROLS_READY_EVENT = 'clickwagpreviewready';

export interface PreviewControls {
  settingsStore: StoreApi<DeviceSettings>;
  activityStore: StoreApi<DeviceActivity>;
  /** Also leaves and re-enters the foreground, like a visit to the system settings. */
  setPermissionOutcomes(outcomes: Partial<PermissionOutcomes>): void;
  /** Also leaves and re-enters the foreground, like a visit to the system settings. */
  setGpsEnabled(isEnabled: boolean): void;
  setRoute(route: Partial<RouteSettings>): void;
  /** Advances the clock at once, with a sample every 2 s of simulated time. */
  simulateMovement(movement: Movement): void;
  advanceClock(durationMs: number): void;
  setScreenLocked(isLocked: boolean): void;
  setStorageFull(isFull: boolean): void;
  setStorageUnreadable(isUnreadable: boolean): void;
  /** Affects the sounds that load from now on. */
  setAudioFailing(isFailing: boolean): void;
  /** Null while tracking is off or the notification permission is missing. */
  getNotification(): WalkNotification | null;
  /** Since the page loaded, oldest first. */
  getPlayedSounds(): SoundId[];
  isTracking(): boolean;
}

declare global {
  interface Window {
    clickwagPreview: PreviewControls;
  }
}

function setScreenLocked(isScreenLocked: boolean): void {
  deviceActivityStore.setState({ isScreenLocked });
}

function changeSystemSettings(changes: Partial<DeviceSettings>): void {
  const { isScreenLocked } = deviceActivityStore.getState();
  setScreenLocked(true);
  deviceSettingsStore.setState(changes);
  setScreenLocked(isScreenLocked);
}

export function createPreviewControls({ location }: PreviewServices): PreviewControls {
  const { getState: getSettings, setState: setSettings } = deviceSettingsStore;
  const { getState: getActivity } = deviceActivityStore;

  return {
    settingsStore: deviceSettingsStore,
    activityStore: deviceActivityStore,
    setPermissionOutcomes(outcomes) {
      const permissionOutcomes = { ...getSettings().permissionOutcomes, ...outcomes };
      changeSystemSettings({ permissionOutcomes });
    },
    setGpsEnabled: (isGpsEnabled) => changeSystemSettings({ isGpsEnabled }),
    setRoute: (route) => setSettings({ route: { ...getSettings().route, ...route } }),
    simulateMovement: location.simulateMovement,
    advanceClock,
    setScreenLocked,
    setStorageFull: (isStorageFull) => setSettings({ isStorageFull }),
    setStorageUnreadable: (isStorageUnreadable) => setSettings({ isStorageUnreadable }),
    setAudioFailing: (isAudioFailing) => setSettings({ isAudioFailing }),
    getNotification: () => getActivity().notification,
    getPlayedSounds: () => getActivity().playedSoundIds,
    isTracking: () => getActivity().isTracking,
  };
}
