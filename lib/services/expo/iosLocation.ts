import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type {
  LocationAccess,
  LocationSample,
  LocationService,
  TrackingOptions,
} from '@/lib/services/location';

import { createSerializedTracking } from './serializedTracking';

// iOS restores a task by its name, so a renamed task would not match an earlier version's.
const WALK_TASK_NAME = 'clickwag-walk-location';

const TASK_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 5,
  activityType: Location.ActivityType.Fitness,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

interface LocationTaskData {
  locations: Location.LocationObject[];
}

/** Defines the location task, so it must be called synchronously while the bundle loads. */
export function createIosLocationService(): LocationService {
  let onSample: TrackingOptions['onSample'] | null = null;

  const { stopOrphanedTracking, ...tracking } = createSerializedTracking({
    async start(options) {
      onSample = options.onSample;
      await Location.startLocationUpdatesAsync(WALK_TASK_NAME, TASK_OPTIONS);
    },
    // iOS shows its own location indicator in place of a notification.
    async updateNotification() {},
    async stop() {
      onSample = null;
      // stopLocationUpdatesAsync throws for an unregistered task.
      if (await Location.hasStartedLocationUpdatesAsync(WALK_TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(WALK_TASK_NAME);
      }
    },
  });

  TaskManager.defineTask<LocationTaskData>(WALK_TASK_NAME, async ({ data, error }) => {
    if (onSample === null) return stopOrphanedTracking();
    // An error event has no `locations`. The task stays registered, and getAccess reports a revoked
    // permission or disabled services.
    if (error) return;
    data.locations.map(convertToSample).forEach((sample) => onSample?.(sample));
  });

  // A task that an earlier process registered is restored at launch.
  void stopOrphanedTracking();

  return {
    ...tracking,
    getAccess,
    async requestForegroundPermission() {
      await Location.requestForegroundPermissionsAsync();
    },
    async requestBackgroundPermission() {
      await Location.requestBackgroundPermissionsAsync();
    },
    async requestNotificationPermission() {},
  };
}

async function getAccess(): Promise<LocationAccess> {
  const [foreground, background, areServicesEnabled] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  return {
    foreground: foreground.status,
    background: background.status,
    notifications: 'granted',
    isPrecise: !(foreground.granted && foreground.ios?.accuracy === 'reduced'),
    areServicesEnabled,
  };
}

function convertToSample({ coords, timestamp }: Location.LocationObject): LocationSample {
  return {
    latitude: coords.latitude,
    longitude: coords.longitude,
    accuracy: coords.accuracy,
    timestamp,
  };
}
