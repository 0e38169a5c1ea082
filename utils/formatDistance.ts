import type { Units } from '@/lib/db/schema';
import type { Locale } from '@/lib/i18n/locale';

export const METRES_PER_UNIT: Record<Units, number> = { km: 1000, mi: 1609.344 };

/** The number alone, with two fraction digits: "1.84". */
export function formatDistanceValue(distanceM: number, locale: Locale): string {
  return locale.distanceFormat.format(distanceM / METRES_PER_UNIT[locale.units]);
}

/** "1.84 km". */
export function formatDistance(distanceM: number, locale: Locale): string {
  return `${formatDistanceValue(distanceM, locale)} ${locale.units}`;
}

/** A total, which needs less precision: "8.4 km", "168 km". */
export function formatTotalDistance(distanceM: number, locale: Locale): string {
  const value = distanceM / METRES_PER_UNIT[locale.units];
  return `${locale.numberFormat.format(value < 100 ? value : Math.floor(value))} ${locale.units}`;
}
