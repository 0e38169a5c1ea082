import type { Weekday } from '@/lib/services/system';

const MS_PER_DAY = 86_400_000;
const EPOCH_WEEKDAY = 4;

/**
 * The local calendar day, counted from 1 January 1970. Consecutive days differ by exactly one
 * whatever their length, so daylight-saving changes cannot skip or repeat a day.
 */
export function getDayNumber(timestampMs: number): number {
  const date = new Date(timestampMs);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / MS_PER_DAY;
}

/** The first local instant of the day. */
export function getDayStart(dayNumber: number): Date {
  return new Date(1970, 0, 1 + dayNumber);
}

export function getWeekStartDay(dayNumber: number, firstWeekday: Weekday): number {
  return dayNumber - ((dayNumber + EPOCH_WEEKDAY + 7 - firstWeekday) % 7);
}

export function getMonthStartDay(dayNumber: number): number {
  return dayNumber - new Date(dayNumber * MS_PER_DAY).getUTCDate() + 1;
}
