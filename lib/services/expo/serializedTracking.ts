import { Mutex } from 'async-mutex';

import type { LocationService, TrackingOptions, WalkNotification } from '@/lib/services/location';

/** One platform's native calls. They never overlap. */
export interface TrackingDriver {
  /** Replaces the previous `onSample` when tracking is already on. */
  start(options: TrackingOptions): Promise<void>;
  updateNotification(notification: WalkNotification): Promise<void>;
  /** Must be idempotent, and must also undo a partial start. */
  stop(): Promise<void>;
}

export interface SerializedTracking extends Pick<
  LocationService,
  'startTracking' | 'updateNotification' | 'stopTracking'
> {
  /** Stops native tracking that no caller owns, such as an earlier process's. Never rejects. */
  stopOrphanedTracking(): Promise<void>;
}

export function createSerializedTracking(driver: TrackingDriver): SerializedTracking {
  const mutex = new Mutex();
  // Changes at call time, ahead of the queue, so that a stop cuts off samples and updates at once.
  let activeSessionId: symbol | null = null;

  function startTracking({ notification, onSample }: TrackingOptions): Promise<void> {
    const sessionId = Symbol();
    activeSessionId = sessionId;
    return mutex.runExclusive(async () => {
      try {
        await driver.start({
          notification,
          onSample(sample) {
            if (activeSessionId === sessionId) onSample(sample);
          },
        });
      } catch (startError) {
        if (activeSessionId === sessionId) activeSessionId = null;
        await stopDriver();
        throw startError;
      }
    });
  }

  function updateNotification(notification: WalkNotification): Promise<void> {
    const sessionId = activeSessionId;
    return mutex.runExclusive(async () => {
      if (sessionId === null || sessionId !== activeSessionId) return;
      await driver.updateNotification(notification);
    });
  }

  function stopTracking(): Promise<void> {
    activeSessionId = null;
    return mutex.runExclusive(stopDriver);
  }

  async function stopOrphanedTracking(): Promise<void> {
    try {
      await mutex.runExclusive(async () => {
        if (activeSessionId === null) await stopDriver();
      });
    } catch {
      // No caller can act on this error, and the next stopTracking repeats the same calls.
    }
  }

  // Callers treat tracking as off even after a rejection, so they never retry the stop themselves.
  function stopDriver(): Promise<void> {
    return driver.stop().catch(() => driver.stop());
  }

  return { startTracking, updateNotification, stopTracking, stopOrphanedTracking };
}
