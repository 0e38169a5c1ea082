import { readdirSync } from 'node:fs';
import path from 'node:path';

import { SOUND_CATEGORIES } from '@/lib/db/schema';
import { SOUNDS } from '@/lib/sounds/catalog';

import {
  measureBandFraction,
  measureLoudnessDb,
  measurePeak,
  measureRms,
  parseWavHeader,
  readSamples,
  readSoundFile,
  REPOSITORY_ROOT,
  SAMPLES_PER_MS,
  sliceSamples,
  sumValues,
  toDecibels,
} from './audioAnalysis';

const GENTLE_SOUNDS = [
  { id: 'click-soft', category: 'click' },
  { id: 'tone-gentle', category: 'tone' },
];

function measureRegularLoudnessesDb(category) {
  return SOUNDS.filter((sound) => sound.category === category)
    .filter((sound) => !GENTLE_SOUNDS.some(({ id }) => id === sound.id))
    .map(({ id }) => measureLoudnessDb(readSamples(id)));
}

describe.each(SOUNDS)('$id', ({ id, durationMs, waveform }) => {
  const samples = readSamples(id);
  const peak = measurePeak(samples);

  test('is a mono 48 kHz 16-bit PCM WAV file', () => {
    const file = readSoundFile(id);

    expect(parseWavHeader(file)).toEqual({
      chunkIds: ['RIFF', 'WAVE', 'fmt ', 'data'],
      riffBytes: file.length - 8,
      formatTag: 1,
      channelCount: 1,
      sampleRateHz: 48_000,
      bytesPerSecond: 96_000,
      bytesPerFrame: 2,
      bitsPerSample: 16,
      dataBytes: file.length - 44,
    });
  });

  test('reaches 1% of its peak within 1 ms', () => {
    expect(measurePeak(sliceSamples(samples, 0, 1))).toBeGreaterThanOrEqual(peak / 100);
  });

  test('peaks between -12 and -1 dBFS', () => {
    expect(toDecibels(peak)).toBeGreaterThanOrEqual(-12);
    expect(toDecibels(peak)).toBeLessThanOrEqual(-1);
  });

  test('has a DC offset below -80 dBFS', () => {
    expect(toDecibels(Math.abs(sumValues(samples) / samples.length))).toBeLessThan(-80);
  });

  test('fades below -70 dBFS in its last millisecond', () => {
    expect(toDecibels(measurePeak(samples.slice(-SAMPLES_PER_MS)))).toBeLessThan(-70);
  });

  test('keeps 99% of its energy within 0.5 to 10 kHz', () => {
    expect(measureBandFraction(samples, 500, 10_000)).toBeGreaterThanOrEqual(0.99);
  });

  test('has the duration that the catalog states', () => {
    expect(samples.length / SAMPLES_PER_MS).toBe(durationMs);
  });

  test('has the waveform that the catalog states', () => {
    const thirdMs = durationMs / waveform.length / 3;
    const levels = waveform.map((_, index) =>
      measureRms(sliceSamples(samples, (3 * index + 1) * thirdMs, (3 * index + 2) * thirdMs)),
    );
    const expectedBars = levels.map((level) => (level / Math.max(...levels)) ** 0.6);

    expect(waveform).toEqual(expectedBars.map((height) => expect.closeTo(height, 1)));
  });
});

describe('the library', () => {
  test.each(SOUNDS.filter(({ category }) => category === 'click'))(
    '$id lasts at most 150 ms',
    ({ id }) => {
      expect(readSamples(id).length / SAMPLES_PER_MS).toBeLessThanOrEqual(150);
    },
  );

  test.each(SOUND_CATEGORIES)('matches the loudness of each %s within 3 dB', (category) => {
    const loudnessesDb = measureRegularLoudnessesDb(category);

    expect(Math.max(...loudnessesDb) - Math.min(...loudnessesDb)).toBeLessThanOrEqual(3);
  });

  test.each(GENTLE_SOUNDS)('$id is the quietest sound of its category', ({ id, category }) => {
    const quietestRegularDb = Math.min(...measureRegularLoudnessesDb(category));

    expect(measureLoudnessDb(readSamples(id))).toBeLessThan(quietestRegularDb);
  });

  test('totals less than 1.5 MB', () => {
    expect(sumValues(SOUNDS.map(({ id }) => readSoundFile(id).length))).toBeLessThan(1_500_000);
  });

  test('has no WAV file that the catalog omits', () => {
    const fileNames = readdirSync(path.join(REPOSITORY_ROOT, 'assets/sounds'));

    expect(fileNames.filter((name) => name.endsWith('.wav')).sort()).toEqual(
      SOUNDS.map(({ id }) => `${id}.wav`).sort(),
    );
  });
});
