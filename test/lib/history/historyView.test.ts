import { getDayStart } from '@/lib/history/days';
import { createHistoryScope, createHistoryView } from '@/lib/history/historyView';
import {
  createDog,
  createSession,
  createWalk,
  DOG_ID,
  getDaysAgoIso,
} from '@/test/support/records';

import { createEntriesDaysAgo, createTestEntries, TODAY } from './helpers';

const MILO_ID = createDog({ name: 'Milo' }).id;
const SUNDAY = 0;
const MONDAY = 1;

function createView(entries, filter = {}, firstWeekday = MONDAY) {
  const { dogId = DOG_ID, type = 'all', period = 7 } = filter;
  const scope = createHistoryScope(entries, dogId, TODAY, firstWeekday);
  return { scope, ...createHistoryView(scope, type, period) };
}

function getValues({ buckets }, totalName) {
  return buckets.map(({ totals }) => totals[totalName]);
}

describe('filters', () => {
  test.each([7, 30, 90])('a period of %i days includes today', (period) => {
    const view = createView(createEntriesDaysAgo([0, period - 1, period]), { period });

    expect(view.entries.map(({ dayNumber }) => TODAY - dayNumber)).toEqual([0, period - 1]);
  });

  test('all time reaches every entry', () => {
    expect(createView(createEntriesDaysAgo([0, 2000]), { period: 'all' }).entries).toHaveLength(2);
  });

  test.each(['session', 'walk'])('the type %s lists only that type', (type) => {
    const entries = createTestEntries({ sessions: [createSession()], walks: [createWalk()] });

    expect(createView(entries, { type }).entries).toMatchObject([{ type }]);
  });

  test('another dog has no history and no streak', () => {
    expect(createView(createEntriesDaysAgo([0]), { dogId: MILO_ID })).toMatchObject({
      scope: { entries: [], streak: { currentDays: 0 } },
      entries: [],
    });
  });

  test('an empty result differs from having no history', () => {
    expect(createView(createEntriesDaysAgo([40]))).toMatchObject({
      scope: { entries: [expect.anything()] },
      entries: [],
    });
  });

  test('the type and the period do not change the streak', () => {
    const entries = createEntriesDaysAgo([0, 1, 2, 3, 4, 5, 6, 7, 8]);

    expect(createView(entries, { type: 'walk' }).scope.streak.currentDays).toBe(9);
  });

  test.each([DOG_ID, MILO_ID, null])('a shared walk counts once for dogId %s', (dogId) => {
    const walkGroupId = createWalk().id;
    const walks = [DOG_ID, MILO_ID].map((id) => createWalk({ dogId: id, walkGroupId }));

    const view = createView(createTestEntries({ walks }), { dogId });

    expect(view.entries).toHaveLength(1);
    expect(getValues(view.walking, 'distanceM').at(-1)).toBe(2000);
  });
});

describe('charts', () => {
  test('clicks are summed per day, oldest first, with no gaps', () => {
    const { training } = createView(createEntriesDaysAgo([-1, 0, 0, 2, 7]));

    expect(getValues(training, 'clickCount')).toEqual([0, 0, 0, 0, 10, 0, 20]);
  });

  test.each([
    [MONDAY, [2000, 0]],
    [SUNDAY, [0, 2000]],
  ])('with first weekday %i, the walk of last Sunday gives %j', (firstWeekday, expected) => {
    const startedAt = getDaysAgoIso(getDayStart(TODAY).getDay());
    const entries = createTestEntries({ walks: [createWalk({ startedAt })] });

    const { walking } = createView(entries, {}, firstWeekday);

    expect(getValues(walking, 'distanceM').slice(-2)).toEqual(expected);
  });

  test('all time groups by month from the first entry', () => {
    const { training } = createView(createEntriesDaysAgo([0, 1, 365]), { period: 'all' });

    expect(getValues(training, 'sessionCount')).toEqual([1, ...Array(11).fill(0), 2]);
  });

  test('the calendar has whole pages of seven days and ends today', () => {
    const { calendarDays } = createView([], { period: 30 });

    expect([calendarDays.length, calendarDays.at(-1).firstDay]).toEqual([35, TODAY]);
  });
});
