import { format } from 'date-fns/format';

import { getDayStart } from '@/lib/history/days';
import type { Locale } from '@/lib/i18n/locale';

/** Each names a date-fns pattern under `datePatterns` in the locale files. */
export type DatePattern =
  | 'dayMonth'
  | 'dayMonthYear'
  | 'weekdayDayMonth'
  | 'weekdayDayMonthYear'
  | 'monthYear'
  | 'monthYearShort'
  | 'weekdayInitial';

const MAX_RELATIVE_DAY_COUNT = 30;

export function formatDate(date: Date | number, pattern: DatePattern, locale: Locale): string {
  return format(date, locale.t(`datePatterns.${pattern}`), { locale: locale.dateLocale });
}

export function formatTime(date: Date | number, locale: Locale): string {
  return format(date, locale.uses24HourClock ? 'H:mm' : 'h:mm a', { locale: locale.dateLocale });
}

function isSameYear(dayNumber: number, otherDayNumber: number): boolean {
  return getDayStart(dayNumber).getFullYear() === getDayStart(otherDayNumber).getFullYear();
}

/** "4 Jan", with the year when it is not the current one. */
export function formatShortDay(dayNumber: number, today: number, locale: Locale): string {
  const pattern = isSameYear(dayNumber, today) ? 'dayMonth' : 'dayMonthYear';
  return formatDate(getDayStart(dayNumber), pattern, locale);
}

/** "Today", "Yesterday" or "Monday 4 January". */
export function formatDayHeading(dayNumber: number, today: number, locale: Locale): string {
  if (dayNumber === today) return locale.t('days.today');
  if (dayNumber === today - 1) return locale.t('days.yesterday');
  const pattern = isSameYear(dayNumber, today) ? 'weekdayDayMonth' : 'weekdayDayMonthYear';
  const heading = formatDate(getDayStart(dayNumber), pattern, locale);
  return heading.charAt(0).toUpperCase() + heading.slice(1);
}

/** "today", "yesterday", "6 days ago" or a date, for use inside a line of text. */
export function formatRelativeDay(dayNumber: number, today: number, locale: Locale): string {
  const dayCount = today - dayNumber;
  if (dayCount === 0) return locale.t('days.todayInline');
  if (dayCount === 1) return locale.t('days.yesterdayInline');
  if (dayCount < 0 || dayCount > MAX_RELATIVE_DAY_COUNT) {
    return formatShortDay(dayNumber, today, locale);
  }
  return locale.t('days.ago', { count: dayCount });
}
