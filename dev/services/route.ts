import type { LocationSample } from '@/lib/services/location';

import { deviceActivityStore, deviceSettingsStore } from '../simulatedDevice';
import { advanceClock, clock } from './clock';

export interface Movement {
  distanceM: number;
  durationSec: number;
}

export type RouteSample = Omit<LocationSample, 'accuracy'>;

const LOOP_RADIUS_M = 400;
const METRES_PER_DEGREE = (6_371_008.8 * Math.PI) / 180;
const SAMPLE_INTERVAL_MS = 2000;
const TICK_INTERVAL_MS = 250;
const MS_PER_HOUR = 3_600_000;

/** A loop around 0°, 0°, where a degree of longitude is as long as a degree of latitude. */
function getLoopPosition(travelledM: number) {
  const angleRad = travelledM / LOOP_RADIUS_M;
  return {
    latitude: (LOOP_RADIUS_M * Math.sin(angleRad)) / METRES_PER_DEGREE,
    longitude: (LOOP_RADIUS_M * Math.cos(angleRad)) / METRES_PER_DEGREE,
  };
}

/** Moves a phone along a loop, and reports its position every 2 s of simulated time. */
export function startSimulatedRoute(onSample: (sample: RouteSample) => void) {
  let travelledM = 0;
  let lastSampleAtMs = clock.getNowMs();

  function emitSample(addedDistanceM: number) {
    travelledM += addedDistanceM;
    lastSampleAtMs = clock.getNowMs();
    onSample({ ...getLoopPosition(travelledM), timestamp: lastSampleAtMs });
  }

  function emitSampleIfDue() {
    const { isMoving, speedKmPerHour } = deviceSettingsStore.getState().route;
    const elapsedMs = clock.getNowMs() - lastSampleAtMs;
    if (elapsedMs < SAMPLE_INTERVAL_MS) return;
    emitSample(isMoving ? (speedKmPerHour * 1000 * elapsedMs) / MS_PER_HOUR : 0);
  }

  function handleTick() {
    emitSampleIfDue();
    if (!deviceActivityStore.getState().isTracking) return;
    // Real time supplies one tick, and the clock advances by the others.
    const { timeScale } = deviceSettingsStore.getState().route;
    for (let tickIndex = 1; tickIndex < timeScale; tickIndex++) {
      advanceClock(TICK_INTERVAL_MS);
      emitSampleIfDue();
    }
  }

  function simulateMovement({ distanceM, durationSec }: Movement) {
    const durationMs = durationSec * 1000;
    emitSample(0);
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += SAMPLE_INTERVAL_MS) {
      const stepMs = Math.min(SAMPLE_INTERVAL_MS, durationMs - elapsedMs);
      advanceClock(stepMs);
      emitSample((distanceM * stepMs) / durationMs);
    }
  }

  setInterval(handleTick, TICK_INTERVAL_MS);
  return { simulateMovement };
}
