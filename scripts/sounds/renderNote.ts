import { applyFilters, createLowPass } from './filters';
import type { Modulation, Note } from './recipes/types';
import {
  applyAttack,
  applyCrescendo,
  applyDecay,
  applyGain,
  applyRelease,
  createNoise,
  measureRms,
  SAMPLE_RATE_HZ,
  toMilliseconds,
  toSampleCount,
  type Signal,
} from './signal';

const BREATH_BANDWIDTH_HZ = 700;
const NO_MODULATION: Modulation = { rateHz: 0, pitchDepth: 0, amplitudeDepth: 0 };

/** Interpolates exponentially, because the ear hears equal frequency ratios as equal steps. */
function getFrequencyHz({ frequencyHz, glide = [] }: Note, timeMs: number): number {
  let previous = { atMs: 0, frequencyHz };
  for (const next of glide) {
    if (timeMs < next.atMs) {
      const progress = (timeMs - previous.atMs) / (next.atMs - previous.atMs);
      return previous.frequencyHz * (next.frequencyHz / previous.frequencyHz) ** progress;
    }
    previous = next;
  }
  return previous.frequencyHz;
}

function sumOvertones(overtoneGains: readonly number[], phase: number): number {
  return overtoneGains.reduce((sum, gain, index) => sum + gain * Math.sin((index + 2) * phase), 0);
}

function createBreathNoise(sampleCount: number, rms: number, seed: number): Signal {
  const noise = applyFilters(createNoise(sampleCount, seed), [createLowPass(BREATH_BANDWIDTH_HZ)]);
  return applyGain(noise, rms / measureRms(noise));
}

function renderOscillator(note: Note, seed: number): Signal {
  const { overtoneGains = [], breathGain = 0, modulation = NO_MODULATION } = note;
  const breathNoise = createBreathNoise(toSampleCount(note.durationMs), breathGain, seed);
  let phase = 0;
  return breathNoise.map((noiseSample, index) => {
    const modulator = Math.sin((2 * Math.PI * modulation.rateHz * index) / SAMPLE_RATE_HZ);
    const frequencyHz =
      getFrequencyHz(note, toMilliseconds(index)) * (1 + modulation.pitchDepth * modulator);
    const amplitude = 1 - (modulation.amplitudeDepth * (1 - modulator)) / 2;
    phase += (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
    // Ring modulation centres the noise on the fundamental, so the breath follows a glide.
    const breath = noiseSample * Math.cos(phase);
    return amplitude * (Math.sin(phase) + sumOvertones(overtoneGains, phase) + breath);
  });
}

export function renderNote(note: Note, seed: number): Signal {
  const { attackMs, decayMs = Infinity, crescendoDb = 0, releaseMs } = note;
  const attacked = applyAttack(renderOscillator(note, seed), attackMs);
  const sustained = applyCrescendo(applyDecay(attacked, decayMs), crescendoDb);
  return applyRelease(sustained, releaseMs);
}
