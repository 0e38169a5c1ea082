import { createTestLocale } from '@/test/support/testLocale';
import { formatDistance, formatTotalDistance } from '@/utils/formatDistance';
import { formatDuration } from '@/utils/formatDuration';
import { formatPace } from '@/utils/formatPace';

test.each([
  [1000, {}, '1.00 km'],
  [1609.344, { units: 'mi' }, '1.00 mi'],
  [1840, { language: 'de' }, '1,84 km'],
])('a distance of %d m with %j reads %j', (distanceM, options, expected) => {
  expect(formatDistance(distanceM, createTestLocale(options))).toBe(expected);
});

test.each([
  [0, '0 km'],
  [8440, '8.4 km'],
  [1_168_900, '1,168 km'],
])('a total of %i m reads %j', (distanceM, expected) => {
  expect(formatTotalDistance(distanceM, createTestLocale())).toBe(expected);
});

test.each([
  [-5, '0:00'],
  [59.9, '0:59'],
  [600, '10:00'],
  [3605, '1:00:05'],
])('a duration of %d s reads %j', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test.each([
  [599.6, 'km', '10:00'],
  [545, 'km', '9:05'],
  [600, 'mi', '16:06'],
])('a pace of %d s/km per %s reads %j', (paceSecPerKm, units, expected) => {
  expect(formatPace(paceSecPerKm, units)).toBe(expected);
});
