import type { CategoryRecipes } from './types';

const LOUDNESS_DB = -18.5;
const SOFT_LOUDNESS_DB = -26;

/** A steel tongue in a plastic box. */
const BOX_SPRING = {
  type: 'strike',
  burstMs: 2,
  noiseGain: 1.6,
  resonances: [
    { frequencyHz: 2200, decayMs: 7, gain: 0.9 },
    { frequencyHz: 3700, decayMs: 5.5, gain: 1 },
    { frequencyHz: 5400, decayMs: 4, gain: 0.7 },
    { frequencyHz: 6500, decayMs: 2.5, gain: 0.55 },
  ],
} as const;

/** The button damps the spring, so the housing's lower resonances dominate. */
const BUTTON_SPRING = {
  type: 'strike',
  burstMs: 1.5,
  noiseGain: 0.7,
  resonances: [
    { frequencyHz: 1650, decayMs: 8, gain: 1 },
    { frequencyHz: 2750, decayMs: 6, gain: 0.7 },
    { frequencyHz: 4300, decayMs: 2, gain: 0.3 },
  ],
} as const;

/** The slow attack and the lack of treble remove the edge that startles a dog. */
const MUFFLED_SPRING = {
  type: 'strike',
  burstMs: 2,
  noiseGain: 0.15,
  attackMs: 2.5,
  resonances: [
    { frequencyHz: 880, decayMs: 6, gain: 1 },
    { frequencyHz: 1400, decayMs: 4, gain: 0.6 },
    { frequencyHz: 2200, decayMs: 2, gain: 0.25 },
  ],
} as const;

export const CLICK_RECIPES: CategoryRecipes<'click'> = {
  'click-box': {
    durationMs: 120,
    loudnessDb: LOUDNESS_DB,
    layers: [
      { ...BOX_SPRING, startMs: 0, gain: 1 },
      { ...BOX_SPRING, startMs: 80, gain: 0.7, pitchRatio: 0.92 },
    ],
  },
  'click-button': {
    durationMs: 108,
    loudnessDb: LOUDNESS_DB,
    layers: [
      { ...BUTTON_SPRING, startMs: 0, gain: 1 },
      { ...BUTTON_SPRING, startMs: 72, gain: 0.55, pitchRatio: 0.88 },
    ],
  },
  'click-snap': {
    durationMs: 60,
    loudnessDb: LOUDNESS_DB,
    layers: [
      {
        type: 'strike',
        startMs: 0,
        gain: 1,
        burstMs: 3,
        noiseGain: 1.2,
        resonances: [
          { frequencyHz: 3100, decayMs: 6, gain: 0.45 },
          { frequencyHz: 4700, decayMs: 8, gain: 1 },
          { frequencyHz: 7200, decayMs: 5, gain: 0.55 },
        ],
      },
    ],
  },
  'click-tongue': {
    durationMs: 72,
    loudnessDb: LOUDNESS_DB,
    layers: [
      {
        type: 'strike',
        startMs: 0,
        gain: 0.55,
        burstMs: 1.2,
        noiseGain: 1.2,
        resonances: [
          { frequencyHz: 2500, decayMs: 3, gain: 1 },
          { frequencyHz: 3900, decayMs: 2, gain: 0.5 },
        ],
      },
      // The mouth cavity grows as the tongue drops, so its resonance falls.
      {
        type: 'note',
        startMs: 1,
        gain: 1,
        durationMs: 65,
        attackMs: 1.5,
        releaseMs: 20,
        decayMs: 9,
        frequencyHz: 1500,
        glide: [{ atMs: 16, frequencyHz: 1050 }],
        breathGain: 0.2,
      },
    ],
  },
  'click-soft': {
    durationMs: 132,
    loudnessDb: SOFT_LOUDNESS_DB,
    layers: [
      { ...MUFFLED_SPRING, startMs: 0, gain: 1 },
      { ...MUFFLED_SPRING, startMs: 88, gain: 0.45, pitchRatio: 0.92 },
    ],
  },
};
