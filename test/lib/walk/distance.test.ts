import * as fc from 'fast-check';

import type { LocationSample } from '@/lib/services/location';
import {
  addSample,
  getFinalDistanceM,
  hasPosition,
  isAccurateSample,
  startDistanceTracker,
} from '@/lib/walk/distance';
import { createSampleAt } from '@/test/support/simulatedRoute';

const STARTED_AT_MS = 1_800_000_000_000;

function createSample(offsetM: number, elapsedSec: number): LocationSample {
  return createSampleAt(offsetM, STARTED_AT_MS + elapsedSec * 1000);
}

/** One sample every 2 s. */
function createSamples(offsetsM: number[]): LocationSample[] {
  return offsetsM.map((offsetM, index) => createSample(offsetM, index * 2));
}

function trackSamples(samples: LocationSample[]) {
  return samples.reduce(addSample, startDistanceTracker(STARTED_AT_MS));
}

function measureDistanceM(samples: LocationSample[]): number {
  return getFinalDistanceM(trackSamples(samples));
}

describe('accuracy', () => {
  test.each([0.1, 30])('accepts %p m', (accuracy) => {
    expect(isAccurateSample({ ...createSample(0, 0), accuracy })).toBe(true);
  });

  test.each([null, 0, -1, NaN, 30.1])('drops a sample whose accuracy is %p', (accuracy) => {
    expect(hasPosition(trackSamples([{ ...createSample(0, 0), accuracy }]))).toBe(false);
  });
});

describe('timestamps', () => {
  test('accepts a sample taken at the segment start', () => {
    expect(hasPosition(trackSamples([createSample(0, 0)]))).toBe(true);
  });

  test('drops a cached sample from before the segment start', () => {
    expect(measureDistanceM([createSample(-200, -600), ...createSamples([0, 10])])).toBeCloseTo(10);
  });

  test.each([
    ['equal to', 4],
    ['earlier than', 3],
  ])('drops a sample whose timestamp is %s the last accepted one', (_relation, elapsedSec) => {
    const samples = [...createSamples([0, 6, 12]), createSample(6, elapsedSec)];

    expect(measureDistanceM(samples)).toBeCloseTo(12);
  });
});

describe('displacement', () => {
  test('adds nothing for the first sample', () => {
    expect(measureDistanceM([createSample(500, 60)])).toBe(0);
  });

  test('has a final distance of 0 without samples', () => {
    expect(measureDistanceM([])).toBe(0);
  });

  test('adds nothing within 5 m of the reference point', () => {
    expect(trackSamples(createSamples([0, 2, 4.9])).distanceM).toBe(0);
  });

  test('adds the whole displacement once it passes 5 m', () => {
    expect(trackSamples(createSamples([0, 2, 4, 5.1])).distanceM).toBeCloseTo(5.1);
  });

  test('includes the remainder in the final distance', () => {
    expect(measureDistanceM(createSamples([0, 6, 9]))).toBeCloseTo(9);
  });

  test('counts both directions of an out-and-back route', () => {
    expect(measureDistanceM(createSamples([0, 10, 20, 10, 0]))).toBeCloseTo(40);
  });

  test('scales longitude by the cosine of the latitude', () => {
    const samples = [
      { ...createSample(0, 0), latitude: 60, longitude: 10 },
      { ...createSample(0, 60), latitude: 60, longitude: 10.001 },
    ];

    expect(measureDistanceM(samples)).toBeCloseTo(55.6, 1);
  });

  test('takes the short way across the antimeridian', () => {
    const samples = [
      { ...createSample(0, 0), latitude: 0, longitude: 179.9995 },
      { ...createSample(0, 60), latitude: 0, longitude: -179.9995 },
    ];

    expect(measureDistanceM(samples)).toBeCloseTo(111.2, 1);
  });
});

describe('speed', () => {
  test('accepts 7.9 m/s', () => {
    expect(measureDistanceM(createSamples([0, 15.8]))).toBeCloseTo(15.8);
  });

  test('rejects 8.1 m/s', () => {
    expect(measureDistanceM(createSamples([0, 16.2]))).toBe(0);
  });

  test('is measured from the last accepted sample, not from the reference point', () => {
    const samples = [createSample(0, 0), createSample(1, 60), createSample(100, 62)];

    expect(measureDistanceM(samples)).toBeCloseTo(1);
  });

  test('keeps the reference point through four consecutive rejections', () => {
    expect(measureDistanceM(createSamples([0, 500, 500, 500, 500, 15]))).toBeCloseTo(15);
  });

  test('resets the reference point at the fifth rejection and adds nothing', () => {
    expect(measureDistanceM(createSamples([0, 500, 500, 500, 500, 500, 510]))).toBeCloseTo(10);
  });

  test('restarts the rejection count at an accepted sample', () => {
    expect(measureDistanceM(createSamples([0, 500, 500, 500, 1, 500, 500, 10]))).toBeCloseTo(10);
  });

  test('bridges a signal gap with a straight line', () => {
    expect(measureDistanceM([createSample(0, 0), createSample(150, 120)])).toBeCloseTo(150);
  });
});

describe('properties', () => {
  const RUN_OPTIONS = { seed: 58, numRuns: 300 };
  const ROUNDING_TOLERANCE_M = 1e-3;

  function createNumberArbitrary(min: number, max: number) {
    return fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
  }

  function createArrayArbitrary<T>(element: fc.Arbitrary<T>) {
    return fc.array(element, { minLength: 1, maxLength: 100, size: 'max' });
  }

  function accumulateSteps(stepsM: number[]): number[] {
    let offsetM = 0;
    return [0, ...stepsM.map((stepM) => (offsetM += stepM))];
  }

  /** A route with jumps, bad accuracy, and stale or out-of-order timestamps. */
  const faultyRouteArbitrary = createArrayArbitrary(
    fc.record({
      stepM: fc.oneof(createNumberArbitrary(-6, 6), createNumberArbitrary(-60, 60)),
      delaySec: fc.constantFrom(0, 0, 0, 3, 600),
      accuracy: fc.constantFrom(4, 4, 12, 30, 45, 0, null),
    }),
  ).map((steps) => {
    const offsetsM = accumulateSteps(steps.map(({ stepM }) => stepM));
    return steps.map(({ delaySec, accuracy }, index) => ({
      ...createSample(offsetsM[index], index * 2 - delaySec),
      accuracy,
    }));
  });

  function checkProperty<T>(arbitrary: fc.Arbitrary<T>, assertion: (value: T) => void): void {
    fc.assert(fc.property(arbitrary, assertion), RUN_OPTIONS);
  }

  test('distanceM never decreases', () => {
    checkProperty(faultyRouteArbitrary, (samples) => {
      let tracker = startDistanceTracker(STARTED_AT_MS);
      for (const sample of samples) {
        const nextTracker = addSample(tracker, sample);
        expect(nextTracker.distanceM).toBeGreaterThanOrEqual(tracker.distanceM);
        tracker = nextTracker;
      }
    });
  });

  test('the remainder is below 5 m', () => {
    checkProperty(faultyRouteArbitrary, (samples) => {
      const tracker = trackSamples(samples);
      expect(getFinalDistanceM(tracker) - tracker.distanceM).toBeLessThan(5);
    });
  });

  test('the average speed never exceeds 8 m/s', () => {
    checkProperty(faultyRouteArbitrary, (samples) => {
      const durationSec = (samples.length - 1) * 2;
      expect(measureDistanceM(samples)).toBeLessThanOrEqual(8 * durationSec + ROUNDING_TOLERANCE_M);
    });
  });

  test('inaccurate samples have no effect', () => {
    checkProperty(faultyRouteArbitrary, (samples) => {
      expect(trackSamples(samples)).toEqual(trackSamples(samples.filter(isAccurateSample)));
    });
  });

  test('addSample leaves its input unchanged', () => {
    checkProperty(faultyRouteArbitrary, (samples) => {
      const tracker = trackSamples(samples.slice(0, -1));
      const snapshot = JSON.stringify(tracker);
      addSample(tracker, samples[samples.length - 1]);
      expect(JSON.stringify(tracker)).toBe(snapshot);
    });
  });

  test('a straight route below the speed limit is measured in full', () => {
    checkProperty(createArrayArbitrary(createNumberArbitrary(0, 15)), (stepsM) => {
      const offsetsM = accumulateSteps(stepsM);
      expect(measureDistanceM(createSamples(offsetsM))).toBeCloseTo(Math.max(...offsetsM));
    });
  });

  test('jitter within 2.4 m of one point adds no distance', () => {
    checkProperty(createArrayArbitrary(createNumberArbitrary(-2.4, 2.4)), (offsetsM) => {
      expect(trackSamples(createSamples(offsetsM)).distanceM).toBe(0);
    });
  });

  test('a drive above the speed limit adds no distance', () => {
    checkProperty(createArrayArbitrary(createNumberArbitrary(17, 70)), (stepsM) => {
      expect(measureDistanceM(createSamples(accumulateSteps(stepsM)))).toBe(0);
    });
  });
});
