import { applyFilters, type Biquad } from './filters';
import { applyGain, toGain, toSampleCount, type Signal } from './signal';

/** About the time over which the ear integrates energy, which makes short sounds comparable. */
const WINDOW_MS = 100;

/** The high shelf of K-weighting at 48 kHz. Its high-pass stage acts below these sounds' band. */
const K_WEIGHTING: Biquad = {
  b0: 1.53512485958697,
  b1: -2.69169618940638,
  b2: 1.19839281085285,
  a1: -1.69065929318241,
  a2: 0.73248077421585,
};

function measureLoudnessDb(signal: Signal): number {
  const weighted = applyFilters(signal, [K_WEIGHTING]);
  const windowSize = toSampleCount(WINDOW_MS);
  let windowEnergy = 0;
  let maxWindowEnergy = 0;
  weighted.forEach((sample, index) => {
    windowEnergy += sample ** 2 - (weighted[index - windowSize] ?? 0) ** 2;
    maxWindowEnergy = Math.max(maxWindowEnergy, windowEnergy);
  });
  return 10 * Math.log10(maxWindowEnergy / windowSize);
}

export function normalizeLoudness(signal: Signal, loudnessDb: number): Signal {
  return applyGain(signal, toGain(loudnessDb - measureLoudnessDb(signal)));
}
