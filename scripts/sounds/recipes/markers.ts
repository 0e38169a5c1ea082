import type { CategoryRecipes } from './types';

const LOUDNESS_DB = -15.5;

const CHIME = { type: 'note', attackMs: 2, overtoneGains: [0.3, 0.1] } as const;

export const MARKER_RECIPES: CategoryRecipes<'marker'> = {
  'marker-chirp': {
    durationMs: 96,
    loudnessDb: LOUDNESS_DB,
    layers: [
      {
        type: 'note',
        startMs: 0,
        gain: 1,
        durationMs: 90,
        attackMs: 30,
        releaseMs: 55,
        decayMs: 50,
        frequencyHz: 2100,
        glide: [
          { atMs: 42, frequencyHz: 4800 },
          { atMs: 90, frequencyHz: 3000 },
        ],
      },
    ],
  },
  'marker-bell': {
    durationMs: 840,
    loudnessDb: LOUDNESS_DB,
    layers: [
      {
        type: 'strike',
        startMs: 0,
        gain: 1,
        burstMs: 0.2,
        noiseGain: 0.3,
        // The inharmonic partials make it metallic, and the close pair beats as a real bell does.
        resonances: [
          { frequencyHz: 2093, decayMs: 145, gain: 1 },
          { frequencyHz: 2100, decayMs: 145, gain: 0.25 },
          { frequencyHz: 3480, decayMs: 90, gain: 0.3 },
          { frequencyHz: 5650, decayMs: 70, gain: 0.45 },
          { frequencyHz: 8300, decayMs: 30, gain: 0.2 },
        ],
      },
    ],
  },
  'marker-pop': {
    durationMs: 96,
    loudnessDb: LOUDNESS_DB,
    layers: [
      {
        type: 'note',
        startMs: 0,
        gain: 1,
        durationMs: 90,
        attackMs: 2,
        releaseMs: 40,
        decayMs: 22,
        frequencyHz: 680,
        glide: [{ atMs: 55, frequencyHz: 1700 }],
      },
    ],
  },
  'marker-rise': {
    durationMs: 360,
    loudnessDb: LOUDNESS_DB,
    layers: [
      {
        ...CHIME,
        startMs: 0,
        gain: 0.8,
        durationMs: 105,
        releaseMs: 30,
        decayMs: 110,
        frequencyHz: 1047,
      },
      {
        ...CHIME,
        startMs: 120,
        gain: 1,
        durationMs: 230,
        releaseMs: 90,
        decayMs: 130,
        frequencyHz: 1568,
      },
    ],
  },
  'marker-wood': {
    durationMs: 180,
    loudnessDb: LOUDNESS_DB,
    layers: [
      {
        type: 'strike',
        startMs: 0,
        gain: 1,
        burstMs: 0.4,
        noiseGain: 0.25,
        resonances: [
          { frequencyHz: 920, decayMs: 29, gain: 1 },
          { frequencyHz: 2360, decayMs: 13, gain: 0.35 },
          { frequencyHz: 3900, decayMs: 5, gain: 0.15 },
        ],
      },
    ],
  },
};
