import type { BackgroundSessionOptions, WatchPositionParams } from 'expo-location/next';
import type { TaskManagerTaskExecutor } from 'expo-task-manager';

import type { LocationSample, WalkNotification } from '@/lib/services/location';
import { createSimulatedPermissions } from '@/test/support/simulatedPermissions';

export interface MockWatcher extends WatchPositionParams {
  isSubscribed: boolean;
  status(): { isSubscribed: boolean };
  dispose(): void;
}

export interface MockTask {
  options: { distanceInterval?: number };
  lastDeliveredSample: LocationSample | null;
}

/** What the mocks of the three modules share: the operating system's side of location. */
function createDeviceState(createCachedSample: () => LocationSample) {
  return {
    ...createSimulatedPermissions(),
    createCachedSample,
    isInForeground: true,
    notificationHistory: [] as WalkNotification[],
    /** How many of the next native calls of each kind fail. */
    failureCounts: { start: 0, stop: 0, watch: 0, subscribe: 0, dispose: 0 },
    android: {
      isServicePromoted: false,
      serviceStopDurationMs: 200,
      serviceDestroyedAtMs: 0,
      persistedOptions: null as BackgroundSessionOptions | null,
      postedNotification: null as WalkNotification | null,
      watchers: [] as WeakRef<MockWatcher>[],
    },
    ios: {
      registeredTasks: new Map<string, MockTask>(),
      taskExecutors: new Map<string, TaskManagerTaskExecutor>(),
    },
  };
}

export type DeviceState = ReturnType<typeof createDeviceState>;

let deviceState: DeviceState | null = null;

export function resetDeviceState(createCachedSample: () => LocationSample): DeviceState {
  deviceState = createDeviceState(createCachedSample);
  return deviceState;
}

export function getDeviceState(): DeviceState {
  if (deviceState === null) throw new Error('Call setUpLocationDevice() before a location module');
  return deviceState;
}

export function consumeFailure(kind: keyof DeviceState['failureCounts']): boolean {
  const { failureCounts } = getDeviceState();
  if (failureCounts[kind] === 0) return false;
  failureCounts[kind] -= 1;
  return true;
}

/** A native call takes effect after JavaScript has moved on, which is what lets calls race. */
export async function waitForNativeQueue(microtaskCount = 1): Promise<void> {
  for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();
}
