/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { createBucketSeries } from '@/lib/history/buckets';
import { getDayNumber, getDayStart, getMonthStartDay, getWeekStartDay } from '@/lib/history/days';
import { getStreak } from '@/lib/history/streak';
import { createSession } from '@/test/support/records';

import { createTestEntries } from './helpers';

const DAY_INDEXES = Array.from({ length: 365 }, (_, index) => index);

function createDate(dayIndex, hour = 12, minute = 0) {
  return new Date(2026, 0, 1 + dayIndex, hour, minute);
}

function getTestDay(dayIndex) {
  return getDayNumber(createDate(dayIndex).getTime());
}

// Santiago and Havana change their clocks at midnight, and Lord Howe Island by 30 minutes.
describe.each([
  ['UTC', 0],
  ['Europe/Berlin', 60],
  ['America/Los_Angeles', -480],
  ['America/Santiago', -180],
  ['America/Havana', -300],
  ['Australia/Lord_Howe', 660],
  ['Asia/Kathmandu', 345],
  ['Pacific/Kiritimati', 840],
  ['Pacific/Pago_Pago', -660],
])('through 2026 in %s', (timeZone, januaryOffsetMin) => {
  beforeAll(() => setTimeZone(timeZone));

  function createEntriesAroundMidnight() {
    const dates = DAY_INDEXES.flatMap((index) => [createDate(index, 0), createDate(index, 23, 59)]);
    const sessions = dates.map((date) => createSession({ startedAt: date.toISOString() }));
    return createTestEntries({ sessions });
  }

  test('the time zone is in effect', () => {
    expect(0 - createDate(0).getTimezoneOffset()).toBe(januaryOffsetMin);
  });

  test('each day starts 1 ms after the previous one ends', () => {
    for (const day of DAY_INDEXES.map(getTestDay)) {
      const startMs = getDayStart(day).getTime();
      expect([getDayNumber(startMs - 1), getDayNumber(startMs)]).toEqual([day - 1, day]);
    }
  });

  test('every day appears exactly once, with the entries that started on it', () => {
    const range = { unit: 'day', fromDay: getTestDay(0), today: getTestDay(364), firstWeekday: 1 };

    const { buckets } = createBucketSeries(createEntriesAroundMidnight(), range);

    expect(
      buckets.map(({ firstDay, totals }) => [
        getDayStart(firstDay).toDateString(),
        totals.sessionCount,
      ]),
    ).toEqual(DAY_INDEXES.map((index) => [createDate(index).toDateString(), 2]));
  });

  test('a daily habit is a streak of 365 days', () => {
    expect(getStreak(createEntriesAroundMidnight(), getTestDay(364)).currentDays).toBe(365);
  });

  test.each([0, 1, 6])('a week starts on weekday %i, within the last seven days', (weekday) => {
    for (const day of DAY_INDEXES.map(getTestDay)) {
      const weekStartDay = getWeekStartDay(day, weekday);
      expect(getDayStart(weekStartDay).getDay()).toBe(weekday);
      expect(Math.floor((day - weekStartDay) / 7)).toBe(0);
    }
  });

  test('a month starts on its first', () => {
    for (const index of DAY_INDEXES) {
      const monthStart = getDayStart(getMonthStartDay(getTestDay(index)));
      expect(monthStart).toEqual(new Date(2026, createDate(index).getMonth(), 1));
    }
  });
});
