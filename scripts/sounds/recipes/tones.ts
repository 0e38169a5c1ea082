import type { CategoryRecipes } from './types';

const LOUDNESS_DB = -10;
const GENTLE_LOUDNESS_DB = -13.5;

const TONE = { type: 'note', startMs: 0, gain: 1, attackMs: 5, releaseMs: 40 } as const;

/** Odd harmonics give the timbre of an electronic beeper, which no whistle has. */
const BEEP = {
  ...TONE,
  durationMs: 80,
  attackMs: 3,
  releaseMs: 8,
  frequencyHz: 1976,
  overtoneGains: [0, 0.25],
} as const;

export const TONE_RECIPES: CategoryRecipes<'tone'> = {
  // Ageing dogs lose high frequencies first. The overtones carry the pitch on a small speaker.
  'tone-low': {
    durationMs: 410,
    loudnessDb: LOUDNESS_DB,
    layers: [
      { ...TONE, durationMs: 400, releaseMs: 60, frequencyHz: 659, overtoneGains: [0.5, 0.2] },
    ],
  },
  'tone-middle': {
    durationMs: 270,
    loudnessDb: LOUDNESS_DB,
    layers: [{ ...TONE, durationMs: 260, frequencyHz: 1480, overtoneGains: [0.15] }],
  },
  'tone-high': {
    durationMs: 190,
    loudnessDb: LOUDNESS_DB,
    layers: [{ ...TONE, durationMs: 180, frequencyHz: 3520 }],
  },
  'tone-gentle': {
    durationMs: 490,
    loudnessDb: GENTLE_LOUDNESS_DB,
    layers: [{ ...TONE, durationMs: 480, attackMs: 95, releaseMs: 380, frequencyHz: 1175 }],
  },
  'tone-double': {
    durationMs: 240,
    loudnessDb: LOUDNESS_DB,
    layers: [BEEP, { ...BEEP, startMs: 140 }],
  },
  'tone-falling': {
    durationMs: 530,
    loudnessDb: LOUDNESS_DB,
    layers: [
      {
        ...TONE,
        durationMs: 520,
        releaseMs: 120,
        decayMs: 700,
        frequencyHz: 2093,
        glide: [
          { atMs: 50, frequencyHz: 2050 },
          { atMs: 450, frequencyHz: 830 },
        ],
        overtoneGains: [0.2],
      },
    ],
  },
};
