import { parseNumber } from '@/utils/parseNumber';

test.each([
  ['1,5', 1.5],
  ['\u00a01.5 ', 1.5],
  [',5', 0.5],
  ['2.', 2],
  ['0', 0],
])('reads %j as %d', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each(['', ' ', ',', '1 5', '1,2,3', '1.000,5', '-1', '1e3', '0x10'])('refuses %j', (text) => {
  expect(parseNumber(text)).toBeUndefined();
});
