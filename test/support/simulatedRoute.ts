import type { LocationSample } from '@/lib/services/location';

export interface TestClock {
  getNowMs(): number;
  advanceTime(durationMs: number): Promise<void>;
}

export interface Movement {
  distanceM: number;
  durationSec: number;
}

export const ROUTE_ORIGIN = { latitude: 48.137154, longitude: 11.576124 };
export const METRES_PER_LATITUDE_DEGREE = (6_371_008.8 * Math.PI) / 180;

const SAMPLE_INTERVAL_MS = 2_000;
const SAMPLE_ACCURACY_M = 5;
// Slow enough to pass the speed limit, so only its timestamp can exclude the cached sample.
const CACHED_SAMPLE_AGE_MS = 600_000;
const CACHED_SAMPLE_OFFSET_M = -200;

export function createSampleAt(northOffsetM: number, timestamp: number): LocationSample {
  return {
    latitude: ROUTE_ORIGIN.latitude + northOffsetM / METRES_PER_LATITUDE_DEGREE,
    longitude: ROUTE_ORIGIN.longitude,
    accuracy: SAMPLE_ACCURACY_M,
    timestamp,
  };
}

/** A phone that moves due north from `ROUTE_ORIGIN`, whether or not anything tracks it. */
export function createSimulatedRoute(
  clock: TestClock,
  deliverSample: (sample: LocationSample) => void,
) {
  let northOffsetM = 0;

  function createCachedSample(): LocationSample {
    return createSampleAt(
      northOffsetM + CACHED_SAMPLE_OFFSET_M,
      clock.getNowMs() - CACHED_SAMPLE_AGE_MS,
    );
  }

  /** Emits the current position with `overrides` applied. The position itself does not change. */
  async function emitSample(overrides: Partial<LocationSample>): Promise<void> {
    deliverSample({ ...createSampleAt(northOffsetM, clock.getNowMs()), ...overrides });
    // Lets the receiver's writes and notification updates settle.
    await clock.advanceTime(0);
  }

  function emitCurrentPosition(): Promise<void> {
    return emitSample({});
  }

  async function simulateMovement({ distanceM, durationSec }: Movement): Promise<void> {
    const startOffsetM = northOffsetM;
    const durationMs = durationSec * 1000;
    await emitCurrentPosition();
    for (let elapsedMs = 0; elapsedMs < durationMs;) {
      const stepMs = Math.min(SAMPLE_INTERVAL_MS, durationMs - elapsedMs);
      await clock.advanceTime(stepMs);
      elapsedMs += stepMs;
      northOffsetM = startOffsetM + (distanceM * elapsedMs) / durationMs;
      await emitCurrentPosition();
    }
  }

  return { createCachedSample, emitSample, emitCurrentPosition, simulateMovement };
}
