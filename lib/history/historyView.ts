import type { Weekday } from '@/lib/services/system';

import { type Bucket, type BucketSeries, createBucketSeries } from './buckets';
import type { HistoryEntry } from './entries';
import { filterByPeriod, filterByScope, filterByType, type HistoryFilter } from './filter';
import { getStreak, type Streak } from './streak';

export const CALENDAR_PAGE_DAY_COUNT = 7;
const MAX_CALENDAR_DAY_COUNT = 90;
/** A chart with one or two bars shows no trend, so short ranges are extended to these lengths. */
const MIN_WEEKLY_RANGE_DAYS = 29;
const MIN_MONTHLY_RANGE_DAYS = 155;

/** Everything that the History screen shows for one filter. */
export interface HistoryView {
  /** Whether the filtered dog has any entry, whatever the type and period. */
  hasHistory: boolean;
  entries: readonly HistoryEntry[];
  streak: Streak;
  calendarDays: Bucket[];
  training: BucketSeries;
  walking: BucketSeries;
}

export function createHistoryView(
  allEntries: readonly HistoryEntry[],
  { dogId, type, period }: HistoryFilter,
  today: number,
  firstWeekday: Weekday,
): HistoryView {
  const scopeEntries = filterByScope(allEntries, dogId);

  function createSeries(unit: BucketSeries['unit'], dayCount: number): BucketSeries {
    const fromDay = today - dayCount + 1;
    return createBucketSeries(scopeEntries, { unit, fromDay, today, firstWeekday });
  }

  function createChartSeries(): Pick<HistoryView, 'training' | 'walking'> {
    if (period !== 'all') {
      return {
        training: createSeries('day', period),
        walking: createSeries('week', Math.max(period, MIN_WEEKLY_RANGE_DAYS)),
      };
    }
    const historyDayCount = today - (scopeEntries.at(-1)?.dayNumber ?? today) + 1;
    const months = createSeries('month', Math.max(historyDayCount, MIN_MONTHLY_RANGE_DAYS));
    return { training: months, walking: months };
  }

  const calendarPageCount = Math.ceil(
    (period === 'all' ? MAX_CALENDAR_DAY_COUNT : period) / CALENDAR_PAGE_DAY_COUNT,
  );
  return {
    hasHistory: scopeEntries.length > 0,
    entries: filterByType(filterByPeriod(scopeEntries, period, today), type),
    streak: getStreak(scopeEntries, today),
    calendarDays: createSeries('day', calendarPageCount * CALENDAR_PAGE_DAY_COUNT).buckets,
    ...createChartSeries(),
  };
}
