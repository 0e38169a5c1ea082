import type { CategoryRecipes, Note } from './types';

const LOUDNESS_DB = -9;
const PIP_DURATION_MS = 120;
const PIP_GAP_MS = 80;

const WHISTLE = {
  type: 'note',
  startMs: 0,
  gain: 1,
  attackMs: 10,
  releaseMs: 40,
  overtoneGains: [0.04],
  breathGain: 0.07,
} as const;

/** A whistle's pitch follows the air pressure, so each pip starts and ends slightly flat. */
function createPips(pipCount: number, frequencyHz: number): Note[] {
  return Array.from({ length: pipCount }, (_, pipIndex) => ({
    ...WHISTLE,
    startMs: pipIndex * (PIP_DURATION_MS + PIP_GAP_MS),
    durationMs: PIP_DURATION_MS,
    attackMs: 6,
    releaseMs: 16,
    frequencyHz: frequencyHz * 0.95,
    glide: [
      { atMs: 20, frequencyHz },
      { atMs: PIP_DURATION_MS - 20, frequencyHz },
      { atMs: PIP_DURATION_MS, frequencyHz: frequencyHz * 0.97 },
    ],
  }));
}

export const WHISTLE_RECIPES: CategoryRecipes<'whistle'> = {
  'whistle-1': {
    durationMs: 660,
    loudnessDb: LOUDNESS_DB,
    layers: [
      {
        ...WHISTLE,
        durationMs: 650,
        releaseMs: 60,
        frequencyHz: 3950,
        glide: [
          { atMs: 35, frequencyHz: 4200 },
          { atMs: 590, frequencyHz: 4180 },
          { atMs: 650, frequencyHz: 4030 },
        ],
        modulation: { rateHz: 5, pitchDepth: 0.002, amplitudeDepth: 0.05 },
      },
    ],
  },
  'whistle-2': { durationMs: 330, loudnessDb: LOUDNESS_DB, layers: createPips(2, 5300) },
  // The last gap is part of the file, so that the waveform's bars line up with the pips.
  'whistle-3': { durationMs: 800, loudnessDb: LOUDNESS_DB, layers: createPips(4, 3300) },
  'whistle-4': {
    durationMs: 560,
    loudnessDb: LOUDNESS_DB,
    layers: [
      {
        ...WHISTLE,
        durationMs: 550,
        attackMs: 15,
        crescendoDb: 11,
        frequencyHz: 2150,
        glide: [
          { atMs: 160, frequencyHz: 2300 },
          { atMs: 300, frequencyHz: 2800 },
          { atMs: 450, frequencyHz: 4050 },
          { atMs: 550, frequencyHz: 4250 },
        ],
      },
    ],
  },
  'whistle-5': {
    durationMs: 620,
    loudnessDb: LOUDNESS_DB,
    layers: [
      {
        ...WHISTLE,
        durationMs: 610,
        releaseMs: 70,
        frequencyHz: 2450,
        glide: [
          { atMs: 40, frequencyHz: 2650 },
          { atMs: 540, frequencyHz: 2650 },
          { atMs: 610, frequencyHz: 2450 },
        ],
        breathGain: 0.12,
        // The pea interrupts the air stream once per revolution.
        modulation: { rateHz: 29, pitchDepth: 0.055, amplitudeDepth: 0.75 },
      },
    ],
  },
};
