import { setImmediate } from 'node:timers/promises';

import type { TestClock } from '@/test/support/simulatedRoute';

/** Local noon, so that a test stays on one calendar day in every time zone. */
export const START_TIME_MS = new Date(2026, 5, 17, 12).getTime();

export interface FakeClock extends TestClock {
  setNowMs(nowMs: number): void;
}

/** Resolves once every promise chain that waits for no timer has run. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}

/** Moves only when told to, and fires no timers, like an app in the background. */
export function createFakeClock(startTimeMs = START_TIME_MS): FakeClock {
  let currentMs = startTimeMs;
  return {
    getNowMs: () => currentMs,
    setNowMs(nowMs) {
      currentMs = nowMs;
    },
    async advanceTime(durationMs) {
      currentMs += durationMs;
      await flushPromises();
    },
  };
}
