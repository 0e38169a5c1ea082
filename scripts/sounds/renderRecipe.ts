import { applyFilters, createHighPass, createLowPass } from './filters';
import { normalizeLoudness } from './loudness';
import type { Layer, Recipe } from './recipes/types';
import { renderNote } from './renderNote';
import { renderStrike } from './renderStrike';
import {
  applyRelease,
  delaySignal,
  mixSignals,
  normalizePeak,
  toSampleCount,
  type Signal,
} from './signal';

const NOISE_SEED = 123_456_789;
const FADE_OUT_MS = 10;

/** Removes DC and what a phone speaker cannot play, which would only use up headroom. */
const SPEAKER_BAND_FILTERS = [createHighPass(350), createLowPass(9500), createLowPass(9500)];

function renderLayer(layer: Layer, sampleCount: number, seed: number): Signal {
  const signal =
    layer.type === 'strike' ? renderStrike(layer, sampleCount, seed) : renderNote(layer, seed);
  return delaySignal(normalizePeak(signal, layer.gain), layer.startMs);
}

export function renderRecipe({ durationMs, loudnessDb, layers }: Recipe): Signal {
  const sampleCount = toSampleCount(durationMs);
  const layerSignals = layers.map((layer, layerIndex) =>
    renderLayer(layer, sampleCount, NOISE_SEED + layerIndex),
  );
  const filtered = applyFilters(mixSignals(layerSignals, sampleCount), SPEAKER_BAND_FILTERS);
  return normalizeLoudness(applyRelease(filtered, FADE_OUT_MS), loudnessDb);
}
