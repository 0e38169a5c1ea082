import { measureRms, toMilliseconds } from './signal';
import { decodeWav } from './wav';

const BAR_COUNT = 12;

/** Compresses the levels, because on a linear scale a click's decay and release barely show. */
const BAR_EXPONENT = 0.6;

export interface SoundMeasurement {
  durationMs: number;
  waveform: number[];
}

export function measureSound(wavFile: Buffer): SoundMeasurement {
  const signal = decodeWav(wavFile);
  const samplesPerBar = signal.length / BAR_COUNT;
  const levels = Array.from({ length: BAR_COUNT }, (_, barIndex) =>
    measureRms(signal.subarray(barIndex * samplesPerBar, (barIndex + 1) * samplesPerBar)),
  );
  const maxLevel = Math.max(...levels);
  return {
    durationMs: Math.round(toMilliseconds(signal.length)),
    waveform: levels.map((level) => Number(((level / maxLevel) ** BAR_EXPONENT).toFixed(2))),
  };
}
