import { getDayNumber } from '@/lib/history/days';
import { createEntries } from '@/lib/history/entries';
import { START_TIME_MS } from '@/test/fakes/fakeClock';
import { createSession, getDaysAgoIso } from '@/test/support/records';

export const TODAY = getDayNumber(START_TIME_MS);

export function createTestEntries({ sessions = [], walks = [] }) {
  return createEntries({ sessions, walks });
}

/** One session for each number in `dayCounts`, that many days before `TODAY`. */
export function createEntriesDaysAgo(dayCounts, overrides = {}) {
  const sessions = dayCounts.map((dayCount) =>
    createSession({ startedAt: getDaysAgoIso(dayCount), ...overrides }),
  );
  return createTestEntries({ sessions });
}
