import type { LocationSample } from '@/lib/services/location';

const EARTH_RADIUS_M = 6_371_008.8;
const MAX_ACCURACY_M = 30;
const MAX_SPEED_M_PER_SEC = 8;
const MIN_DISPLACEMENT_M = 5;
const MAX_CONSECUTIVE_SPEED_REJECTIONS = 5;

interface SegmentPosition {
  /** The point up to which distance has been added. */
  readonly referenceSample: LocationSample;
  readonly lastAcceptedSample: LocationSample;
}

/** The state of one segment. It holds coordinates, so it must never be stored or logged. */
export interface DistanceTracker {
  readonly distanceM: number;
  readonly segmentStartedAtMs: number;
  readonly position: SegmentPosition | null;
  readonly speedRejectionCount: number;
}

export function startDistanceTracker(segmentStartedAtMs: number): DistanceTracker {
  return { distanceM: 0, segmentStartedAtMs, position: null, speedRejectionCount: 0 };
}

export function addSample(tracker: DistanceTracker, sample: LocationSample): DistanceTracker {
  if (!isAccurateSample(sample) || sample.timestamp < tracker.segmentStartedAtMs) return tracker;
  if (tracker.position === null) return moveReference(tracker, sample, 0);

  const { referenceSample, lastAcceptedSample } = tracker.position;
  if (sample.timestamp <= lastAcceptedSample.timestamp) return tracker;
  if (getSpeedMPerSec(lastAcceptedSample, sample) > MAX_SPEED_M_PER_SEC) {
    return rejectForSpeed(tracker, sample);
  }

  const displacementM = getHaversineDistanceM(referenceSample, sample);
  if (displacementM >= MIN_DISPLACEMENT_M) return moveReference(tracker, sample, displacementM);
  return {
    ...tracker,
    position: { referenceSample, lastAcceptedSample: sample },
    speedRejectionCount: 0,
  };
}

/** `distanceM` plus the displacement that is still below `MIN_DISPLACEMENT_M`. */
export function getFinalDistanceM({ distanceM, position }: DistanceTracker): number {
  if (position === null) return distanceM;
  return distanceM + getHaversineDistanceM(position.referenceSample, position.lastAcceptedSample);
}

export function isAccurateSample({ accuracy }: LocationSample): boolean {
  return accuracy !== null && accuracy > 0 && accuracy <= MAX_ACCURACY_M;
}

export function hasPosition(tracker: DistanceTracker): boolean {
  return tracker.position !== null;
}

function moveReference(
  tracker: DistanceTracker,
  sample: LocationSample,
  addedDistanceM: number,
): DistanceTracker {
  return {
    ...tracker,
    distanceM: tracker.distanceM + addedDistanceM,
    position: { referenceSample: sample, lastAcceptedSample: sample },
    speedRejectionCount: 0,
  };
}

// A run of rejections means that the last accepted sample was wrong or that the user is in a
// vehicle. Without the reset, the whole gap would be added once its average speed fell to the limit.
function rejectForSpeed(tracker: DistanceTracker, sample: LocationSample): DistanceTracker {
  const speedRejectionCount = tracker.speedRejectionCount + 1;
  return speedRejectionCount >= MAX_CONSECUTIVE_SPEED_REJECTIONS
    ? moveReference(tracker, sample, 0)
    : { ...tracker, speedRejectionCount };
}

function getSpeedMPerSec(from: LocationSample, to: LocationSample): number {
  return getHaversineDistanceM(from, to) / ((to.timestamp - from.timestamp) / 1000);
}

function getHaversineDistanceM(from: LocationSample, to: LocationSample): number {
  const haversine =
    Math.sin(toRadians(to.latitude - from.latitude) / 2) ** 2 +
    Math.cos(toRadians(from.latitude)) *
      Math.cos(toRadians(to.latitude)) *
      Math.sin(toRadians(to.longitude - from.longitude) / 2) ** 2;
  // Rounding can push the value above 1 for antipodal points, where asin returns NaN.
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}
