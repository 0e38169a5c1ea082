import { differenceInMonths } from 'date-fns/differenceInMonths';
import { differenceInWeeks } from 'date-fns/differenceInWeeks';
import { parseISO } from 'date-fns/parseISO';

import type { Locale } from '@/lib/i18n/locale';

const FIRST_AGE_IN_MONTHS = 4;
const FIRST_AGE_IN_YEARS = 2;

/** Weeks for a puppy, then months, then years. `birthDate` is `YYYY-MM-DD`. */
export function formatAge(birthDate: string, today: Date, { t }: Locale): string {
  const birth = parseISO(birthDate);
  const monthCount = differenceInMonths(today, birth);
  const yearCount = Math.floor(monthCount / 12);
  if (yearCount >= FIRST_AGE_IN_YEARS) return t('age.years', { count: yearCount });
  if (monthCount >= FIRST_AGE_IN_MONTHS) return t('age.months', { count: monthCount });
  const weekCount = differenceInWeeks(today, birth);
  return weekCount > 0 ? t('age.weeks', { count: weekCount }) : t('age.newborn');
}
