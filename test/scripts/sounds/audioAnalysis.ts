// Shares no code with the generator, so that an error there cannot hide itself.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getSound } from '@/lib/sounds/catalog';

// Each global lookup crosses Jest's sandbox, which is slow in a per-sample loop.
const { abs, cos, max, PI, sin, sqrt } = Math;

export const REPOSITORY_ROOT = path.resolve(__dirname, '../../..');
export const SAMPLES_PER_MS = 48;

export function readSoundFile(soundId) {
  return readFileSync(path.join(REPOSITORY_ROOT, getSound(soundId).assetRef));
}

export function parseWavHeader(file) {
  return {
    chunkIds: [0, 8, 12, 36].map((offset) => file.toString('ascii', offset, offset + 4)),
    riffBytes: file.readUInt32LE(4),
    formatTag: file.readUInt16LE(20),
    channelCount: file.readUInt16LE(22),
    sampleRateHz: file.readUInt32LE(24),
    bytesPerSecond: file.readUInt32LE(28),
    bytesPerFrame: file.readUInt16LE(32),
    bitsPerSample: file.readUInt16LE(34),
    dataBytes: file.readUInt32LE(40),
  };
}

export function readSamples(soundId) {
  const data = readSoundFile(soundId).subarray(44);
  return Array.from({ length: data.length / 2 }, (_, index) => data.readInt16LE(index * 2) / 32768);
}

export function sliceSamples(samples, startMs, endMs) {
  return samples.slice(startMs * SAMPLES_PER_MS, endMs * SAMPLES_PER_MS);
}

export function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

export function measurePeak(samples) {
  return samples.reduce((peak, sample) => max(peak, abs(sample)), 0);
}

export function measureRms(samples) {
  return sqrt(sumValues(samples.map((sample) => sample ** 2)) / samples.length);
}

export function toDecibels(amplitude) {
  return 20 * Math.log10(amplitude);
}

/** Returns the runs of 1 ms frames whose peak exceeds 10% of the sound's peak. */
export function findBursts(samples) {
  const threshold = measurePeak(samples) / 10;
  const bursts = [];
  for (let timeMs = 0; timeMs < samples.length / SAMPLES_PER_MS; timeMs += 1) {
    if (measurePeak(sliceSamples(samples, timeMs, timeMs + 1)) < threshold) continue;
    const lastBurst = bursts.at(-1);
    // Beating resonances dip below the threshold for a few frames within one burst.
    if (lastBurst && timeMs - lastBurst.endMs < 5) lastBurst.endMs = timeMs + 1;
    else bursts.push({ startMs: timeMs, endMs: timeMs + 1 });
  }
  return bursts;
}

function reverseBits(value, size) {
  let reversed = 0;
  for (let bit = 1; bit < size; bit *= 2) reversed = reversed * 2 + (value & bit ? 1 : 0);
  return reversed;
}

/** Returns the radix-2 FFT of `samples`, zero-padded to `size`, which is a power of two. */
function computeFft(samples, size) {
  const real = new Float64Array(size).map((_, index) => samples[reverseBits(index, size)] ?? 0);
  const imaginary = new Float64Array(size);
  for (let halfSpan = 1; halfSpan < size; halfSpan *= 2) {
    for (let offset = 0; offset < halfSpan; offset += 1) {
      const cosine = cos((-PI * offset) / halfSpan);
      const sine = sin((-PI * offset) / halfSpan);
      for (let even = offset; even < size; even += 2 * halfSpan) {
        const odd = even + halfSpan;
        const rotatedReal = real[odd] * cosine - imaginary[odd] * sine;
        const rotatedImaginary = real[odd] * sine + imaginary[odd] * cosine;
        real[odd] = real[even] - rotatedReal;
        imaginary[odd] = imaginary[even] - rotatedImaginary;
        real[even] += rotatedReal;
        imaginary[even] += rotatedImaginary;
      }
    }
  }
  return { real, imaginary };
}

/** Returns one-sided bins whose energies add up to the energy of `samples`. */
function computeSpectrum(samples) {
  const size = 2 ** Math.ceil(Math.log2(samples.length));
  const { real, imaginary } = computeFft(samples, size);
  return Array.from({ length: size / 2 }, (_, index) => ({
    frequencyHz: (index * SAMPLES_PER_MS * 1000) / size,
    energy: (2 * (real[index] ** 2 + imaginary[index] ** 2)) / size,
  }));
}

function sumEnergy(bins) {
  return sumValues(bins.map(({ energy }) => energy));
}

export function measureBandFraction(samples, lowHz, highHz) {
  const bins = computeSpectrum(samples);
  const band = bins.filter(({ frequencyHz }) => frequencyHz >= lowHz && frequencyHz <= highHz);
  return sumEnergy(band) / sumEnergy(bins);
}

export function measureCentroidHz(samples) {
  const bins = computeSpectrum(samples);
  return sumValues(bins.map(({ frequencyHz, energy }) => frequencyHz * energy)) / sumEnergy(bins);
}

function getAWeightingGain(frequencyHz) {
  const squared = frequencyHz ** 2;
  const denominator =
    (squared + 20.6 ** 2) *
    sqrt((squared + 107.7 ** 2) * (squared + 737.9 ** 2)) *
    (squared + 12194 ** 2);
  return (1.2589 * 12194 ** 2 * squared ** 2) / denominator;
}

/** Returns the A-weighted level of the loudest 100 ms. */
export function measureLoudnessDb(samples) {
  const windowMs = 100;
  const energies = [];
  for (let startMs = 0; startMs < samples.length / SAMPLES_PER_MS; startMs += windowMs / 2) {
    const bins = computeSpectrum(sliceSamples(samples, startMs, startMs + windowMs));
    energies.push(
      sumValues(bins.map((bin) => bin.energy * getAWeightingGain(bin.frequencyHz) ** 2)),
    );
  }
  return toDecibels(sqrt(max(...energies) / (windowMs * SAMPLES_PER_MS)));
}
