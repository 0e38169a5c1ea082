import { SOUNDS } from '@/lib/sounds/catalog';

import {
  findBursts,
  measureBandFraction,
  measureCentroidHz,
  measurePeak,
  measureRms,
  readSamples,
  sliceSamples,
} from './audioAnalysis';

const SEMITONE_RATIO = 2 ** (1 / 12);

function measurePitchRatio(soundId) {
  const samples = readSamples(soundId);
  const middleIndex = samples.length / 2;
  return (
    measureCentroidHz(samples.slice(middleIndex)) / measureCentroidHz(samples.slice(0, middleIndex))
  );
}

function readSnaps(soundId) {
  const samples = readSamples(soundId);
  return findBursts(samples).map(({ startMs }) => sliceSamples(samples, startMs, startMs + 30));
}

describe('clicks', () => {
  test.each([2200, 3700, 5400, 6500])('the box clicker rings at %d Hz', (frequencyHz) => {
    const [press] = readSnaps('click-box');

    const resonanceFraction = measureBandFraction(press, frequencyHz - 150, frequencyHz + 150);
    const adjacentFraction = measureBandFraction(press, frequencyHz + 350, frequencyHz + 650);

    expect(resonanceFraction).toBeGreaterThan(3 * adjacentFraction);
  });

  describe.each(['click-box', 'click-button', 'click-soft'])('%s', (soundId) => {
    const [press, release] = readSnaps(soundId);

    test('decays with a time constant of 2 to 8 ms', () => {
      const decayRatio =
        measureRms(sliceSamples(press, 4, 12)) / measureRms(sliceSamples(press, 12, 20));
      const decayMs = 8 / Math.log(decayRatio);

      expect(decayMs).toBeGreaterThanOrEqual(2);
      expect(decayMs).toBeLessThanOrEqual(8);
    });

    test('releases 70 to 90 ms after the press', () => {
      const [, { startMs }] = findBursts(readSamples(soundId));

      expect(startMs).toBeGreaterThanOrEqual(70);
      expect(startMs).toBeLessThanOrEqual(90);
    });

    test('releases more quietly than it presses', () => {
      expect(measurePeak(release)).toBeLessThan(measurePeak(press));
    });

    test('releases at a lower pitch than it presses', () => {
      expect(measureCentroidHz(release)).toBeLessThan(measureCentroidHz(press));
    });
  });

  test.each(['click-snap', 'click-tongue'])('%s has no release snap', (soundId) => {
    expect(findBursts(readSamples(soundId))).toHaveLength(1);
  });
});

describe('whistles', () => {
  test.each(SOUNDS.filter(({ category }) => category === 'whistle'))(
    '$id keeps 99% of its energy within 2 to 6 kHz',
    ({ id }) => {
      expect(measureBandFraction(readSamples(id), 2000, 6000)).toBeGreaterThanOrEqual(0.99);
    },
  );

  test.each([
    ['whistle-2', [0, 200]],
    ['whistle-3', [0, 200, 400, 600]],
  ])('%s has 120 ms pips with 80 ms gaps', (soundId, expectedStartsMs) => {
    const expectedPips = expectedStartsMs.map((startMs) => ({
      startMs: expect.closeTo(startMs, -1),
      endMs: expect.closeTo(startMs + 120, -1),
    }));

    expect(findBursts(readSamples(soundId))).toEqual(expectedPips);
  });

  test('the steady blast has a little breath noise beside its pitch', () => {
    const noiseFraction = measureBandFraction(readSamples('whistle-1'), 4400, 5400);

    expect(noiseFraction).toBeGreaterThan(0.0005);
    expect(noiseFraction).toBeLessThan(0.02);
  });
});

describe('tones', () => {
  test('the low, middle and high tones are at least half an octave apart', () => {
    const [lowHz, middleHz, highHz] = ['tone-low', 'tone-middle', 'tone-high'].map((soundId) =>
      measureCentroidHz(readSamples(soundId)),
    );

    expect(middleHz / lowHz).toBeGreaterThan(Math.SQRT2);
    expect(highHz / middleHz).toBeGreaterThan(Math.SQRT2);
  });

  test('the gentle tone stays below half its peak for 30 ms', () => {
    const samples = readSamples('tone-gentle');

    expect(measurePeak(sliceSamples(samples, 0, 30))).toBeLessThan(measurePeak(samples) / 2);
  });

  test('the double tone has two beeps of equal duration', () => {
    const durationsMs = findBursts(readSamples('tone-double')).map(
      ({ startMs, endMs }) => endMs - startMs,
    );

    expect(durationsMs).toEqual([expect.closeTo(80, -1), expect.closeTo(80, -1)]);
  });

  test('the falling tone falls by at least four semitones', () => {
    expect(measurePitchRatio('tone-falling')).toBeLessThan(SEMITONE_RATIO ** -4);
  });
});

test.each(['whistle-4', 'marker-rise'])('%s rises by at least two semitones', (soundId) => {
  expect(measurePitchRatio(soundId)).toBeGreaterThan(SEMITONE_RATIO ** 2);
});

test('any two sounds of a category differ in pitch, duration or rhythm', () => {
  const features = SOUNDS.map(({ id, category, durationMs }) => {
    const samples = readSamples(id);
    return {
      id,
      category,
      durationMs,
      centroidHz: measureCentroidHz(samples),
      burstCount: findBursts(samples).length,
    };
  });
  const getRatio = (first, second) => Math.max(first, second) / Math.min(first, second);
  const isSimilar = (first, second) =>
    first.category === second.category &&
    first.burstCount === second.burstCount &&
    getRatio(first.centroidHz, second.centroidHz) < SEMITONE_RATIO ** 3 &&
    getRatio(first.durationMs, second.durationMs) < 1.5;

  const similarPairs = features.flatMap((first, index) =>
    features
      .slice(index + 1)
      .filter((second) => isSimilar(first, second))
      .map((second) => [first.id, second.id]),
  );

  expect(similarPairs).toEqual([]);
});
