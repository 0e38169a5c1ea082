import type { Weekday } from '@/lib/services/system';

import { getMonthStartDay, getWeekStartDay } from './days';
import type { HistoryEntry } from './entries';
import { addToTotals, createEmptyTotals, type Totals } from './totals';

export type BucketUnit = 'day' | 'week' | 'month';

export interface Bucket {
  firstDay: number;
  totals: Totals;
}

/** Oldest bucket first, with no gaps. The last bucket contains today. */
export interface BucketSeries {
  unit: BucketUnit;
  buckets: Bucket[];
}

interface BucketRange {
  unit: BucketUnit;
  /** The series starts with the whole bucket that contains this day. */
  fromDay: number;
  today: number;
  firstWeekday: Weekday;
}

function getBucketFirstDay(dayNumber: number, { unit, firstWeekday }: BucketRange): number {
  if (unit === 'month') return getMonthStartDay(dayNumber);
  return unit === 'week' ? getWeekStartDay(dayNumber, firstWeekday) : dayNumber;
}

export function createBucketSeries(
  entries: readonly HistoryEntry[],
  range: BucketRange,
): BucketSeries {
  const buckets: Bucket[] = [];
  let entryIndex = 0;
  let lastDay = range.today;
  while (lastDay >= range.fromDay) {
    const bucket = { firstDay: getBucketFirstDay(lastDay, range), totals: createEmptyTotals() };
    let entry = entries[entryIndex];
    while (entry && entry.dayNumber >= bucket.firstDay) {
      if (entry.dayNumber <= range.today) addToTotals(bucket.totals, entry);
      entryIndex += 1;
      entry = entries[entryIndex];
    }
    buckets.push(bucket);
    lastDay = bucket.firstDay - 1;
  }
  return { unit: range.unit, buckets: buckets.reverse() };
}
