import type { Weekday } from '@/lib/services/system';

import { type Bucket, type BucketSeries, createBucketSeries } from './buckets';
import type { HistoryEntry } from './entries';
import {
  type EntryTypeFilter,
  filterByPeriod,
  filterByScope,
  filterByType,
  type Period,
} from './filter';
import { getStreak, type Streak } from './streak';

export const CALENDAR_PAGE_DAY_COUNT = 7;
const MAX_CALENDAR_DAY_COUNT = 90;
/** A chart with one or two bars shows no trend, so short ranges are extended to these lengths. */
const MIN_WEEKLY_RANGE_DAYS = 29;
const MIN_MONTHLY_RANGE_DAYS = 155;

/** The part of History that depends on the dog alone, and that needs a pass over every entry. */
export interface HistoryScope {
  entries: readonly HistoryEntry[];
  streak: Streak;
  months: BucketSeries;
  today: number;
  firstWeekday: Weekday;
}

/** The part that depends on the type and period, and that reads only the period's entries. */
export interface HistoryView {
  entries: readonly HistoryEntry[];
  calendarDays: Bucket[];
  training: BucketSeries;
  walking: BucketSeries;
}

export function createHistoryScope(
  allEntries: readonly HistoryEntry[],
  dogId: string | null,
  today: number,
  firstWeekday: Weekday,
): HistoryScope {
  const entries = filterByScope(allEntries, dogId);
  const fromDay = Math.min(entries.at(-1)?.dayNumber ?? today, today - MIN_MONTHLY_RANGE_DAYS + 1);
  const months = createBucketSeries(entries, { unit: 'month', fromDay, today, firstWeekday });
  return { entries, streak: getStreak(entries, today), months, today, firstWeekday };
}

export function createHistoryView(
  { entries, months, today, firstWeekday }: HistoryScope,
  type: EntryTypeFilter,
  period: Period,
): HistoryView {
  function createSeries(unit: BucketSeries['unit'], dayCount: number): BucketSeries {
    return createBucketSeries(entries, {
      unit,
      fromDay: today - dayCount + 1,
      today,
      firstWeekday,
    });
  }

  const isAllTime = period === 'all';
  const calendarPageCount = Math.ceil(
    (isAllTime ? MAX_CALENDAR_DAY_COUNT : period) / CALENDAR_PAGE_DAY_COUNT,
  );
  return {
    entries: filterByType(filterByPeriod(entries, period, today), type),
    calendarDays: createSeries('day', calendarPageCount * CALENDAR_PAGE_DAY_COUNT).buckets,
    training: isAllTime ? months : createSeries('day', period),
    walking: isAllTime ? months : createSeries('week', Math.max(period, MIN_WEEKLY_RANGE_DAYS)),
  };
}
