import type { SoundCategory } from '@/lib/db/schema';
import type { SoundId } from '@/lib/sounds/soundIds';

export interface Resonance {
  frequencyHz: number;
  /** The time constant: the amplitude falls to 1/e in this time. */
  decayMs: number;
  gain: number;
}

/** A noise burst that rings at several resonances: a clicker's spring, a bell, a wood block. */
export interface Strike {
  type: 'strike';
  startMs: number;
  /** The layer's peak amplitude, relative to the other layers. */
  gain: number;
  /** The time constant of the noise burst. */
  burstMs: number;
  /** The amplitude of the burst, relative to the resonance gains. More is crisper. */
  noiseGain: number;
  resonances: readonly Resonance[];
  /** Multiplies every resonance frequency. */
  pitchRatio?: number;
  attackMs?: number;
}

export interface PitchPoint {
  atMs: number;
  frequencyHz: number;
}

export interface Modulation {
  rateHz: number;
  /** The peak frequency deviation, as a fraction of the frequency. */
  pitchDepth: number;
  /** The fraction of the amplitude that each cycle removes. */
  amplitudeDepth: number;
}

/** An oscillator under an envelope: a whistle, a beep, a chirp. */
export interface Note {
  type: 'note';
  startMs: number;
  /** The layer's peak amplitude, relative to the other layers. */
  gain: number;
  durationMs: number;
  attackMs: number;
  releaseMs: number;
  /** The time constant of an exponential decay. Without it the note sustains. */
  decayMs?: number;
  /** How much the level rises from the start of the note to its end. */
  crescendoDb?: number;
  /** The frequency at the start of the note. */
  frequencyHz: number;
  /** The frequencies that the note then passes through, in time order. The last one holds. */
  glide?: readonly PitchPoint[];
  /** The gains of the second, third and later harmonics, relative to the fundamental. */
  overtoneGains?: readonly number[];
  /** The RMS of the noise around the fundamental, relative to the fundamental's RMS. */
  breathGain?: number;
  modulation?: Modulation;
}

export type Layer = Strike | Note;

export interface Recipe {
  durationMs: number;
  /** K-weighted level of the loudest 100 ms, in dB relative to full scale. */
  loudnessDb: number;
  layers: readonly Layer[];
}

export type CategoryRecipes<Category extends SoundCategory> = Record<
  Extract<SoundId, `${Category}-${string}`>,
  Recipe
>;
