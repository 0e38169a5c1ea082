import { SAMPLE_RATE_HZ, type Signal } from './signal';

/** Biquad coefficients, normalized so that a0 is 1. */
export interface Biquad {
  b0: number;
  b1: number;
  b2: number;
  a1: number;
  a2: number;
}

function toAngularFrequency(frequencyHz: number): number {
  return (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
}

function createButterworthPoles(cutoffHz: number) {
  const omega = toAngularFrequency(cutoffHz);
  const alpha = Math.sin(omega) / Math.SQRT2;
  return { a1: (-2 * Math.cos(omega)) / (1 + alpha), a2: (1 - alpha) / (1 + alpha) };
}

export function createLowPass(cutoffHz: number): Biquad {
  const { a1, a2 } = createButterworthPoles(cutoffHz);
  const b0 = (1 + a1 + a2) / 4;
  return { b0, b1: 2 * b0, b2: b0, a1, a2 };
}

export function createHighPass(cutoffHz: number): Biquad {
  const { a1, a2 } = createButterworthPoles(cutoffHz);
  const b0 = (1 - a1 + a2) / 4;
  return { b0, b1: -2 * b0, b2: b0, a1, a2 };
}

function applyFilter(signal: Signal, { b0, b1, b2, a1, a2 }: Biquad): Signal {
  let firstState = 0;
  let secondState = 0;
  return signal.map((input) => {
    const output = b0 * input + firstState;
    firstState = b1 * input - a1 * output + secondState;
    secondState = b2 * input - a2 * output;
    return output;
  });
}

export function applyFilters(signal: Signal, filters: readonly Biquad[]): Signal {
  return filters.reduce(applyFilter, signal);
}
