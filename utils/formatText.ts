import type { Locale } from '@/lib/i18n/locale';

/** Stands in for a figure that does not exist yet. */
export const NO_VALUE = '–';

/** Joins the parts that are present: "Recall · Box clicker". */
export function joinDetails(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "Luna, Milo and Pepper". */
export function formatNameList(items: readonly { name: string }[], { t }: Locale): string {
  const names = items.map((item) => item.name);
  const last = names.pop() ?? '';
  return names.length === 0 ? last : t('common.nameList', { others: names.join(', '), last });
}
