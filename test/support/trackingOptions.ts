import type { LocationSample, WalkNotification } from '@/lib/services/location';

export const FIRST_NOTIFICATION: WalkNotification = { title: 'Luna', body: '0.00 km · 0:00' };
export const LATER_NOTIFICATION: WalkNotification = { title: 'Luna', body: '0.25 km · 3:00' };

/** Options for `startTracking` that collect every delivered sample in `samples`. */
export function createTrackingOptions() {
  const samples: LocationSample[] = [];
  return {
    samples,
    notification: FIRST_NOTIFICATION,
    onSample: (sample: LocationSample) => void samples.push(sample),
  };
}
