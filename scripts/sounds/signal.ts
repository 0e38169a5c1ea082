export const SAMPLE_RATE_HZ = 48_000;

/** Mono samples, where full scale is -1 to 1. */
export type Signal = Float64Array;

export function toSampleCount(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);
}

export function toMilliseconds(sampleCount: number): number {
  return (sampleCount * 1000) / SAMPLE_RATE_HZ;
}

export function toGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

export function measurePeak(signal: Signal): number {
  return signal.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

export function measureRms(signal: Signal): number {
  return Math.sqrt(signal.reduce((sum, sample) => sum + sample ** 2, 0) / signal.length);
}

export function applyGain(signal: Signal, gain: number): Signal {
  return signal.map((sample) => sample * gain);
}

export function normalizePeak(signal: Signal, peak: number): Signal {
  return applyGain(signal, peak / measurePeak(signal));
}

/** Sums `signals` into `sampleCount` samples, padding a shorter signal with silence. */
export function mixSignals(signals: readonly Signal[], sampleCount: number): Signal {
  return new Float64Array(sampleCount).map((_, index) =>
    signals.reduce((sum, signal) => sum + (signal[index] ?? 0), 0),
  );
}

export function delaySignal(signal: Signal, delayMs: number): Signal {
  const offset = toSampleCount(delayMs);
  const delayed = new Float64Array(offset + signal.length);
  delayed.set(signal, offset);
  return delayed;
}

/** A quarter sine starts steeply, so even a slow attack is audible in its first millisecond. */
export function applyAttack(signal: Signal, attackMs: number): Signal {
  return signal.map((sample, index) => {
    const timeMs = toMilliseconds(index);
    return timeMs < attackMs ? sample * Math.sin((Math.PI / 2) * (timeMs / attackMs)) : sample;
  });
}

export function applyDecay(signal: Signal, decayMs: number): Signal {
  return signal.map((sample, index) => sample * Math.exp(-toMilliseconds(index) / decayMs));
}

export function applyCrescendo(signal: Signal, crescendoDb: number): Signal {
  return signal.map((sample, index) => sample * toGain((crescendoDb * index) / signal.length));
}

export function applyRelease(signal: Signal, releaseMs: number): Signal {
  return signal.map((sample, index) => {
    const remainingMs = toMilliseconds(signal.length - 1 - index);
    return remainingMs < releaseMs
      ? sample * Math.sin((Math.PI / 2) * (remainingMs / releaseMs)) ** 2
      : sample;
  });
}

/** White noise from the Park-Miller generator, which unlike Math.random can be seeded. */
export function createNoise(sampleCount: number, seed: number): Signal {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return new Float64Array(sampleCount).map(() => {
    state = (state * 48_271) % modulus;
    return (2 * state) / modulus - 1;
  });
}
