import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { ActiveWalk } from '@/lib/db/schema';
import type { LocationSample } from '@/lib/services/location';
import {
  createActiveWalk,
  endSegment,
  getActiveDurationSec,
  recoverWalk,
  startSegment,
} from '@/lib/walk/activeWalk';
import {
  addSample,
  type DistanceTracker,
  getFinalDistanceM,
  hasPosition,
  isAccurateSample,
  startDistanceTracker,
} from '@/lib/walk/distance';
import { completeWalk } from '@/lib/walk/walkRecords';
import { describeWalk } from '@/lib/walk/walkText';
import { ignoreError } from '@/utils/ignoreError';

import type { DataStores } from './dataStores';
import type { EntryActions } from './entryActions';
import type { LocationAccessStore } from './locationAccessStore';

const CHECKPOINT_INTERVAL_MS = 5000;

export type GpsSignal = 'searching' | 'good' | 'weak';

interface WalkState {
  walk: ActiveWalk | null;
  signal: GpsSignal;
  /** The walk was found in storage at start-up, and the user has not resumed it. */
  isRecovered: boolean;
  isSummaryOpen: boolean;
  hasStartFailed: boolean;
  hasCheckpointFailed: boolean;
  hydrate(walk: ActiveWalk | null): void;
  startWalk(dogIds: string[]): Promise<void>;
  pauseWalk(): Promise<void>;
  resumeWalk(): Promise<void>;
  finishWalk(): Promise<void>;
  closeSummary(): void;
  setNote(note: string): void;
  saveWalk(): Promise<void>;
  discardWalk(): Promise<void>;
  /** Stores the recovery row and updates the notification, at most every 5 s. */
  checkpointWalk(): void;
}

export type WalkStore = ReturnType<typeof createWalkStore>;

const IDLE_STATE = {
  walk: null,
  signal: 'searching',
  isRecovered: false,
  isSummaryOpen: false,
  hasStartFailed: false,
  hasCheckpointFailed: false,
} as const;

export function createWalkStore(
  stores: DataStores & { entryActions: EntryActions; locationAccessStore: LocationAccessStore },
) {
  const { services, repository, dogStore, settingsStore, locationAccessStore } = stores;
  const { clock, location, random } = services;
  /** One transition at a time, so that a double tap finds the state that the first tap left. */
  const mutex = new Mutex();
  /** Holds coordinates, so it stays out of the state, from which the recovery row is written. */
  let segment: { tracker: DistanceTracker; previousDistanceM: number } | null = null;

  function getNotification(walk: ActiveWalk) {
    const { locale } = settingsStore.getState();
    const durationSec = getActiveDurationSec(walk, clock.getNowMs());
    return describeWalk(walk, dogStore.getState().dogs, durationSec, locale);
  }

  return createStore<WalkState>((set, get) => {
    async function storeWalk(walk: ActiveWalk) {
      set({ walk });
      const hasCheckpointFailed = await repository.activeWalk.save(walk).then(
        () => false,
        () => true,
      );
      set({ hasCheckpointFailed });
    }

    function handleSample(sample: LocationSample) {
      const { walk } = get();
      if (!walk || !segment) return;
      const tracker = addSample(segment.tracker, sample);
      segment.tracker = tracker;
      set({
        walk: { ...walk, distanceM: segment.previousDistanceM + tracker.distanceM },
        signal: getSignal(tracker, sample),
      });
      // Timers stop in the background, so samples drive the checkpoints.
      get().checkpointWalk();
    }

    /** `getPausedWalk` runs after the prompts, so that a new walk does not start during them. */
    async function startTracking(getPausedWalk: () => ActiveWalk) {
      set({ hasStartFailed: false });
      try {
        if (!(await locationAccessStore.getState().requestAccess())) return;
        const pausedWalk = getPausedWalk();
        await location.startTracking({
          notification: getNotification(pausedWalk),
          onSample: handleSample,
        });
        const nowMs = clock.getNowMs();
        segment = { tracker: startDistanceTracker(nowMs), previousDistanceM: pausedWalk.distanceM };
        set({ signal: 'searching', isRecovered: false, isSummaryOpen: false });
        await storeWalk(startSegment(pausedWalk, nowMs));
      } catch {
        set({ hasStartFailed: true });
      }
    }

    async function stopTracking() {
      const { walk } = get();
      if (!walk || !segment) return;
      const distanceM = segment.previousDistanceM + getFinalDistanceM(segment.tracker);
      segment = null;
      await Promise.all([
        // No sample counts without a segment, and the next start-up stops the service again.
        location.stopTracking().catch(ignoreError),
        storeWalk(endSegment({ ...walk, distanceM }, clock.getNowMs())),
      ]);
    }

    return {
      ...IDLE_STATE,

      hydrate(walk) {
        // The stored row is older than a walk that is being tracked.
        if (segment) return;
        set({ ...IDLE_STATE, walk: walk && recoverWalk(walk), isRecovered: walk !== null });
      },

      async startWalk(dogIds) {
        // Not queued: a second tap must not repeat a prompt that the user has just refused.
        if (get().walk || mutex.isLocked()) return;
        const participants = dogIds.map((dogId) => ({ id: random.createUuid(), dogId }));
        await mutex.runExclusive(() =>
          startTracking(() => createActiveWalk(participants, clock.getNowMs())),
        );
      },

      pauseWalk: () => mutex.runExclusive(stopTracking),

      resumeWalk: () =>
        mutex.runExclusive(async () => {
          const { walk } = get();
          if (walk?.state === 'paused') await startTracking(() => walk);
        }),

      finishWalk: () =>
        mutex.runExclusive(async () => {
          await stopTracking();
          set({ isSummaryOpen: get().walk !== null });
        }),

      closeSummary: () => set({ isSummaryOpen: false }),

      setNote(note) {
        const { walk } = get();
        if (walk) void storeWalk({ ...walk, note });
      },

      saveWalk: () =>
        mutex.runExclusive(async () => {
          await stopTracking();
          const { walk } = get();
          if (!walk) return;
          await stores.entryActions.addRecords({ walks: completeWalk(walk) });
          // Start-up removes a recovery row whose walk is stored.
          await repository.activeWalk.save(null).catch(ignoreError);
          set(IDLE_STATE);
        }),

      discardWalk: () =>
        mutex.runExclusive(async () => {
          await stopTracking();
          await repository.activeWalk.save(null);
          set(IDLE_STATE);
        }),

      checkpointWalk() {
        const { walk } = get();
        const nowMs = clock.getNowMs();
        if (walk?.state !== 'active') return;
        // The absolute value keeps checkpoints going after the clock is set back.
        if (Math.abs(nowMs - Date.parse(walk.checkpointAt)) < CHECKPOINT_INTERVAL_MS) return;
        void storeWalk({ ...walk, checkpointAt: new Date(nowMs).toISOString() });
        // The next checkpoint sends the notification again.
        location.updateNotification(getNotification(walk)).catch(ignoreError);
      },
    };
  });
}

function getSignal(tracker: DistanceTracker, lastSample: LocationSample): GpsSignal {
  if (!hasPosition(tracker)) return 'searching';
  return isAccurateSample(lastSample) ? 'good' : 'weak';
}
