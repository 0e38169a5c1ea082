import { Platform } from 'react-native';

import type { LocationAccess, LocationSample } from '@/lib/services/location';
import {
  canReceiveSamples,
  getReportedAccuracy,
  type SimulatedPermissions,
} from '@/test/support/simulatedPermissions';
import { createSimulatedRoute, type TestClock } from '@/test/support/simulatedRoute';

import { deliverToTasks } from './expoLocation';
import {
  deliverToWatchers,
  getSubscribedWatchers,
  killService,
  restartPersistedService,
} from './expoLocationNext';
import { getDeviceState, resetDeviceState } from './locationDeviceState';

export type LocationDevice = ReturnType<typeof setUpLocationDevice>;

const fakeTimerClock: TestClock = {
  getNowMs: () => Date.now(),
  async advanceTime(durationMs) {
    const areTimersSuspended = Platform.OS === 'android' && !getDeviceState().isInForeground;
    if (areTimersSuspended) jest.setSystemTime(Date.now() + durationMs);
    await jest.advanceTimersByTimeAsync(areTimersSuspended ? 0 : durationMs);
  },
};

/**
 * Resets the location module mocks to a foregrounded phone with every permission, and returns its
 * controls. Call it before `createLocationService()`. Moving or waiting needs Jest's fake timers.
 */
export function setUpLocationDevice() {
  const route = createSimulatedRoute(fakeTimerClock, deliverSample);
  const state = resetDeviceState(route.createCachedSample);

  function setForeground(isInForeground: boolean): void {
    state.isInForeground = isInForeground;
    if (isInForeground) restartPersistedService();
  }

  // No spread here: Babel would compile it to Object.assign, which evaluates the getters once.
  return {
    emitSample: route.emitSample,
    emitCurrentPosition: route.emitCurrentPosition,
    simulateMovement: route.simulateMovement,
    /** In the background on Android, this moves the clock without running JavaScript timers. */
    advanceTime: fakeTimerClock.advanceTime,
    /** Affects the location modules only, not `AppState` or the system service. */
    setForeground,
    notificationHistory: state.notificationHistory,
    promptCounts: state.promptCounts,
    get access() {
      return state.access;
    },
    set access(access: LocationAccess) {
      state.access = access;
    },
    get promptResults() {
      return state.promptResults;
    },
    set promptResults(promptResults: SimulatedPermissions['promptResults']) {
      state.promptResults = promptResults;
    },
    /** True while a watcher, a foreground service or a task is active. */
    get isTracking() {
      return (
        getSubscribedWatchers().length > 0 ||
        state.android.isServicePromoted ||
        state.ios.registeredTasks.size > 0
      );
    },
    /** Always null on iOS. */
    get notification() {
      return state.android.postedNotification;
    },
    failNextStart(): void {
      state.failureCounts.start = 1;
    },
    /** Android 14 and later allow this for an ongoing notification. */
    dismissNotification(): void {
      state.android.postedNotification = null;
    },
    /** Kills the process and launches the app again. Call `createLocationService()` next. */
    restartProcess(): void {
      state.android.watchers = [];
      state.ios.taskExecutors.clear();
      killService();
      setForeground(true);
    },
  };
}

function deliverSample(sample: LocationSample): void {
  const { access } = getDeviceState();
  if (!canReceiveSamples(access)) return;
  const reportedSample = { ...sample, accuracy: getReportedAccuracy(access, sample.accuracy) };
  deliverToWatchers(reportedSample);
  deliverToTasks(reportedSample);
}
