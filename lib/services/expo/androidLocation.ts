import {
  BackgroundSessionState,
  Location,
  LocationAccuracy,
  LocationProfile,
  type Position,
  type PositionWatchHandle,
} from 'expo-location/next';

import type {
  LocationAccess,
  LocationSample,
  LocationService,
  WalkNotification,
} from '@/lib/services/location';

import { createSerializedTracking, type TrackingDriver } from './serializedTracking';

const SESSION_POLL_INTERVAL_MS = 50;
const MAX_SESSION_POLL_COUNT = 100;

export function createAndroidLocationService(): LocationService {
  const { stopOrphanedTracking, ...tracking } = createSerializedTracking(createAndroidDriver());

  // An earlier process's session options persist, and would restart its foreground service.
  void stopOrphanedTracking();

  return {
    ...tracking,
    getAccess,
    async requestForegroundPermission() {
      await Location.requestForegroundPermissions();
    },
    async requestBackgroundPermission() {
      await Location.requestBackgroundPermissions();
    },
    async requestNotificationPermission() {
      await Location.requestNotificationPermissions();
    },
  };
}

// startLocationUpdatesAsync is unsuitable here: it cannot update the notification from the
// background, and it passes coordinates through JobScheduler, which can write them to disk.
function createAndroidDriver(): TrackingDriver {
  // The native module holds the watcher weakly, so this reference is what keeps it delivering.
  let watcher: PositionWatchHandle | null = null;

  function disposeWatcher(): void {
    const disposedWatcher = watcher;
    watcher = null;
    disposedWatcher?.dispose();
  }

  return {
    async start({ notification, onSample }) {
      disposeWatcher();
      await waitWhileSessionIsPending();
      await startOrUpdateSession(notification);
      watcher = Location.watchPosition({
        profile: LocationProfile.FITNESS,
        onPosition: (position) => onSample(convertToSample(position)),
      });
      // watchPosition does not throw when the provider refuses the subscription.
      if (!watcher.status().isSubscribed) {
        throw new Error('watchPosition returned a watcher whose isSubscribed is false');
      }
    },
    updateNotification: startOrUpdateSession,
    async stop() {
      try {
        disposeWatcher();
      } finally {
        await Location.stopBackgroundSession();
      }
    },
  };
}

function startOrUpdateSession({ title, body }: WalkNotification): Promise<void> {
  return Location.ensureBackgroundSessionStarted({
    notificationTitle: title,
    notificationBody: body,
  });
}

// stopBackgroundSession resolves before the service is destroyed, a start in between throws, and no
// event reports the destruction.
async function waitWhileSessionIsPending(): Promise<void> {
  for (let pollCount = 0; pollCount < MAX_SESSION_POLL_COUNT; pollCount += 1) {
    if (Location.getBackgroundSessionStatus().state !== BackgroundSessionState.PENDING) return;
    await new Promise((resolve) => setTimeout(resolve, SESSION_POLL_INTERVAL_MS));
  }
  const timeoutMs = MAX_SESSION_POLL_COUNT * SESSION_POLL_INTERVAL_MS;
  throw new Error(`Background session state is still PENDING after ${timeoutMs} ms`);
}

async function getAccess(): Promise<LocationAccess> {
  const [foreground, background, notifications] = await Promise.all([
    Location.getForegroundPermissions(),
    Location.getBackgroundPermissions(),
    Location.getNotificationPermissions(),
  ]);
  return {
    foreground: foreground.status,
    background: background.status,
    notifications: notifications.status,
    isPrecise: foreground.accuracy !== LocationAccuracy.REDUCED,
    areServicesEnabled: Location.hasLocationServicesEnabled(),
  };
}

function convertToSample({ coordinates, horizontalAccuracy, timestamp }: Position): LocationSample {
  return {
    latitude: coordinates.latitude,
    longitude: coordinates.longitude,
    accuracy: horizontalAccuracy,
    timestamp,
  };
}
