import type { BackgroundSessionOptions, Position, WatchPositionParams } from 'expo-location/next';
import { Platform } from 'react-native';

import type { LocationSample } from '@/lib/services/location';
import { requestPermission, type PermissionKind } from '@/test/support/simulatedPermissions';

import {
  consumeFailure,
  getDeviceState,
  waitForNativeQueue,
  type MockWatcher,
} from './locationDeviceState';

export const LocationProfile = { FITNESS: 'fitness' };
export const LocationAccuracy = { FULL: 'full', REDUCED: 'reduced', NOT_GRANTED: 'notGranted' };
export const BackgroundSessionState = {
  NOT_RUNNING: 'NOT_RUNNING',
  PENDING: 'PENDING',
  PROMOTED: 'PROMOTED',
};

// Slower than a stop, so that an update that is not serialized lands after the stop.
const SESSION_START_MICROTASK_COUNT = 20;

export const Location = {
  getForegroundPermissions: async () => getPermissionResponse('foreground'),
  getBackgroundPermissions: async () => getPermissionResponse('background'),
  getNotificationPermissions: async () => getPermissionResponse('notifications'),
  requestForegroundPermissions: async () => promptForPermission('foreground'),
  requestBackgroundPermissions: async () => promptForPermission('background'),
  requestNotificationPermissions: async () => promptForPermission('notifications'),
  hasLocationServicesEnabled: () => getDeviceState().access.areServicesEnabled,
  getBackgroundSessionStatus: () => ({ state: getSessionState() }),

  async ensureBackgroundSessionStarted(options: BackgroundSessionOptions): Promise<void> {
    assertAndroid();
    await waitForNativeQueue(SESSION_START_MICROTASK_COUNT);
    assertForegroundPermission();
    // The options persist even when the start then throws.
    getDeviceState().android.persistedOptions = options;
    startOrUpdateService(options);
  },

  async stopBackgroundSession(): Promise<void> {
    assertAndroid();
    await waitForNativeQueue();
    if (consumeFailure('stop')) throw new Error('ReactContextLost');
    const { android } = getDeviceState();
    if (android.isServicePromoted) {
      android.serviceDestroyedAtMs = Date.now() + android.serviceStopDurationMs;
    }
    android.persistedOptions = null;
    killService();
  },

  watchPosition(params: WatchPositionParams): MockWatcher {
    assertForegroundPermission();
    if (consumeFailure('watch')) throw new Error('No provider supports watchPosition');
    const watcher: MockWatcher = {
      ...params,
      isSubscribed: !consumeFailure('subscribe'),
      status: () => ({ isSubscribed: watcher.isSubscribed }),
      dispose() {
        watcher.isSubscribed = false;
        if (consumeFailure('dispose')) throw new Error('UsingReleasedSharedObjectException');
      },
    };
    const { android, createCachedSample } = getDeviceState();
    android.watchers.push(new WeakRef(watcher));
    void waitForNativeQueue().then(() => deliverToWatcher(watcher, createCachedSample()));
    return watcher;
  },
};

export function getSubscribedWatchers(): MockWatcher[] {
  return getDeviceState()
    .android.watchers.flatMap((reference) => reference.deref() ?? [])
    .filter((watcher) => watcher.isSubscribed);
}

export function deliverToWatchers(sample: LocationSample): void {
  getSubscribedWatchers().forEach((watcher) => deliverToWatcher(watcher, sample));
}

/** What the module does whenever the app enters the foreground. */
export function restartPersistedService(): void {
  const { persistedOptions } = getDeviceState().android;
  if (persistedOptions !== null && getSessionState() !== BackgroundSessionState.PENDING) {
    startOrUpdateService(persistedOptions);
  }
}

/** Ends the service and keeps its persisted options, as the system does when it kills it. */
export function killService(): void {
  const { android } = getDeviceState();
  android.isServicePromoted = false;
  android.postedNotification = null;
}

function startOrUpdateService(options: BackgroundSessionOptions): void {
  const { access, android, isInForeground, notificationHistory } = getDeviceState();
  if (getSessionState() === BackgroundSessionState.PENDING) {
    throw new Error('BackgroundSessionStoppingException');
  }
  if (!android.isServicePromoted) {
    if (!isInForeground) throw new Error('BackgroundSessionRequiresForegroundException');
    if (consumeFailure('start')) throw new Error('ServicePromotionFailedException');
    android.isServicePromoted = true;
  }
  if (access.notifications !== 'granted') return;
  android.postedNotification = {
    title: options.notificationTitle ?? '',
    body: options.notificationBody ?? '',
  };
  notificationHistory.push(android.postedNotification);
}

function getSessionState(): string {
  assertAndroid();
  const { android } = getDeviceState();
  if (android.isServicePromoted) return BackgroundSessionState.PROMOTED;
  return Date.now() < android.serviceDestroyedAtMs
    ? BackgroundSessionState.PENDING
    : BackgroundSessionState.NOT_RUNNING;
}

function deliverToWatcher(watcher: MockWatcher, sample: LocationSample): void {
  const { access, android, isInForeground } = getDeviceState();
  const areUpdatesAllowed = isInForeground || android.isServicePromoted;
  if (!watcher.isSubscribed || !areUpdatesAllowed || !access.areServicesEnabled) return;
  watcher.onPosition(convertToPosition(sample));
}

function convertToPosition({ latitude, longitude, accuracy, timestamp }: LocationSample): Position {
  return {
    coordinates: { latitude, longitude },
    horizontalAccuracy: accuracy,
    timestamp,
    mocked: false,
    altitude: null,
    mslAltitude: null,
    verticalAccuracy: null,
    heading: null,
    headingAccuracy: null,
    speed: null,
    speedAccuracy: null,
  };
}

function getPermissionResponse(kind: PermissionKind) {
  if (kind === 'notifications') assertAndroid();
  const { access } = getDeviceState();
  const grantedAccuracy = access.isPrecise ? LocationAccuracy.FULL : LocationAccuracy.REDUCED;
  return {
    status: access[kind],
    granted: access[kind] === 'granted',
    accuracy: access.foreground === 'granted' ? grantedAccuracy : LocationAccuracy.NOT_GRANTED,
  };
}

function promptForPermission(kind: PermissionKind) {
  requestPermission(getDeviceState(), kind);
  return getPermissionResponse(kind);
}

function assertForegroundPermission(): void {
  if (getDeviceState().access.foreground !== 'granted') {
    throw new Error('ForegroundLocationPermissionsNotGrantedException');
  }
}

function assertAndroid(): void {
  if (Platform.OS !== 'android') throw new Error(`This call is unavailable on ${Platform.OS}`);
}
