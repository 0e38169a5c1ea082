import type { Strike } from './recipes/types';
import {
  applyAttack,
  applyDecay,
  applyGain,
  createNoise,
  mixSignals,
  SAMPLE_RATE_HZ,
  type Signal,
} from './signal';

function createSine(sampleCount: number, frequencyHz: number): Signal {
  return new Float64Array(sampleCount).map((_, index) =>
    Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ),
  );
}

export function renderStrike(strike: Strike, sampleCount: number, seed: number): Signal {
  const { burstMs, noiseGain, resonances, pitchRatio = 1, attackMs = 0 } = strike;
  const burst = applyGain(applyDecay(createNoise(sampleCount, seed), burstMs), noiseGain);
  const partials = resonances.map(({ frequencyHz, decayMs, gain }) =>
    applyGain(applyDecay(createSine(sampleCount, frequencyHz * pitchRatio), decayMs), gain),
  );
  return applyAttack(mixSignals([burst, ...partials], sampleCount), attackMs);
}
