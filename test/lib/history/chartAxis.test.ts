import { getAxisMaximum, getLabelIndexes } from '@/lib/history/chartAxis';

test.each([
  [0, 2],
  [0.4, 2],
  [3, 4],
  [20, 20],
  [21, 30],
  [1999, 2000],
])('the axis for a highest value of %d ends at %i', (maxValue, expected) => {
  expect(getAxisMaximum(maxValue)).toBe(expected);
});

test.each([
  [7, 7, [0, 1, 2, 3, 4, 5, 6]],
  [30, 4, [5, 13, 21, 29]],
  [1, 4, [0]],
])('%i bars with at most %i labels are labelled at %j', (barCount, maxLabelCount, expected) => {
  expect(getLabelIndexes(barCount, maxLabelCount)).toEqual(expected);
});
