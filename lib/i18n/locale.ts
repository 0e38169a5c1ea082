import type { Locale as DateLocale } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { ro } from 'date-fns/locale/ro';

import type { Language, Settings, Units } from '@/lib/db/schema';
import type { DeviceLocale, Weekday } from '@/lib/services/system';

import { createTranslate, type Translate } from './translate';

/** Everything that formatting depends on. Language and units are settings; the rest is the phone's. */
export interface Locale {
  language: Language;
  units: Units;
  uses24HourClock: boolean;
  firstWeekday: Weekday;
  t: Translate;
  dateLocale: DateLocale;
  /** Up to one fraction digit. */
  numberFormat: Intl.NumberFormat;
  /** Exactly two fraction digits. */
  distanceFormat: Intl.NumberFormat;
}

const dateLocales: Record<Language, DateLocale> = { en: enGB, fr, it, de, ro, es };

export function createLocale(
  { language, units }: Pick<Settings, 'language' | 'units'>,
  { uses24HourClock, firstWeekday }: DeviceLocale,
): Locale {
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
  return {
    language,
    units,
    uses24HourClock,
    firstWeekday,
    t: createTranslate(language, numberFormat),
    dateLocale: dateLocales[language],
    numberFormat,
    distanceFormat: new Intl.NumberFormat(language, {
      minimumFractionDigits: 2,
      maximumFractionDigits: 2,
    }),
  };
}
