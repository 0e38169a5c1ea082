import { TODAY } from '@/test/lib/history/helpers';
import { createTestLocale } from '@/test/support/testLocale';
import { formatDayHeading, formatRelativeDay, formatTime } from '@/utils/formatDate';

test.each([
  [0, 'Today'],
  [1, 'Yesterday'],
  [2, 'Monday 15 June'],
  [365, 'Tuesday 17 June 2025'],
])('the heading of %i days ago reads %j', (dayCount, expected) => {
  expect(formatDayHeading(TODAY - dayCount, TODAY, createTestLocale())).toBe(expected);
});

test('a French heading starts with a capital', () => {
  const locale = createTestLocale({ language: 'fr' });

  expect(formatDayHeading(TODAY - 2, TODAY, locale)).toMatch(/^Lundi/);
});

test.each([
  [-1, '18 Jun'],
  [0, 'today'],
  [1, 'yesterday'],
  [30, '30 days ago'],
  [31, '17 May'],
  [365, '17 Jun 2025'],
])('%i days ago reads %j within a line', (dayCount, expected) => {
  expect(formatRelativeDay(TODAY - dayCount, TODAY, createTestLocale())).toBe(expected);
});

test.each([
  [true, '18:05'],
  [false, '6:05 PM'],
])('with uses24HourClock %s, a time reads %j', (uses24HourClock, expected) => {
  const locale = createTestLocale({ uses24HourClock });

  expect(formatTime(new Date(2026, 5, 17, 18, 5), locale)).toBe(expected);
});
