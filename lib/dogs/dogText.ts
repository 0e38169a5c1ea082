import type { Dog } from '@/lib/db/schema';
import { getDayStart } from '@/lib/history/days';
import type { Locale } from '@/lib/i18n/locale';
import { formatAge } from '@/utils/formatAge';
import { joinDetails } from '@/utils/formatText';

/** "Golden Retriever · 7 months". Empty when the dog has neither a breed nor a birth date. */
export function describeDog(dog: Dog, today: number, locale: Locale): string {
  const age = dog.birthDate && formatAge(dog.birthDate, getDayStart(today), locale);
  // No-break spaces, so that a line never ends between the number and its unit.
  return joinDetails(dog.breed, age?.replaceAll(' ', '\u00A0'));
}
