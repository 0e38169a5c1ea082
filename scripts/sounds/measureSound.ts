import { measureRms, toMilliseconds, type Signal } from './signal';
import { decodeWav } from './wav';

const BAR_COUNT = 12;

/** Compresses the levels, because on a linear scale a click's decay and release barely show. */
const BAR_EXPONENT = 0.6;

export interface SoundMeasurement {
  durationMs: number;
  waveform: number[];
}

/** Reads the middle third of the bar, because a longer average flattens a trill and a short gap. */
function measureBarLevel(signal: Signal, barIndex: number): number {
  const samplesPerBar = signal.length / BAR_COUNT;
  const startIndex = Math.round((barIndex + 1 / 3) * samplesPerBar);
  const endIndex = Math.round((barIndex + 2 / 3) * samplesPerBar);
  return measureRms(signal.subarray(startIndex, endIndex));
}

export function measureSound(wavFile: Buffer): SoundMeasurement {
  const signal = decodeWav(wavFile);
  const levels = Array.from({ length: BAR_COUNT }, (_, index) => measureBarLevel(signal, index));
  const maxLevel = Math.max(...levels);
  return {
    durationMs: Math.round(toMilliseconds(signal.length)),
    waveform: levels.map((level) => Number(((level / maxLevel) ** BAR_EXPONENT).toFixed(2))),
  };
}
