const HALF_AXIS_STEPS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

/** A round maximum of at least `maxValue` whose half, the middle gridline, is a whole number. */
export function getAxisMaximum(maxValue: number): number {
  const minimumHalf = Math.max(maxValue / 2, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minimumHalf));
  const halves = HALF_AXIS_STEPS.map((step) => step * magnitude);
  return 2 * Math.min(...halves.filter((half) => Number.isInteger(half) && half >= minimumHalf));
}

/** At most `maxLabelCount` evenly spaced bar indexes, always including the last bar. */
export function getLabelIndexes(barCount: number, maxLabelCount: number): number[] {
  const step = Math.ceil(barCount / maxLabelCount);
  const labelCount = Math.ceil(barCount / step);
  return Array.from({ length: labelCount }, (_, index) => barCount - 1 - index * step).reverse();
}
