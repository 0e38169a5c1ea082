import { getStreak } from '@/lib/history/streak';

import { createEntriesDaysAgo, TODAY } from './helpers';

test.each([
  ['is 0 with no entry', [], [0, 0, 0]],
  ['counts back from today', [0, 1, 2], [3, 3, 3]],
  ['counts a day with two entries once', [0, 0, 1], [2, 2, 2]],
  ["is 0 until today has an entry, with yesterday's run open", [1, 2], [0, 2, 2]],
  ['has no open run after a missed day', [2, 3], [0, 0, 2]],
  ['keeps the best run from before a gap', [0, 2, 3, 4], [1, 1, 3]],
  ['ignores an entry after today', [-1, 0], [1, 1, 1]],
])('the streak %s', (_, dayCounts, [currentDays, openDays, bestDays]) => {
  const streak = getStreak(createEntriesDaysAgo(dayCounts), TODAY);

  expect(streak).toEqual({ currentDays, openDays, bestDays });
});
