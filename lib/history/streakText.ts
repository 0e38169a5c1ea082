import type { Locale } from '@/lib/i18n/locale';

import type { Streak } from './streak';

/** When yesterday ended a run, invites the user to extend it instead of showing a bare zero. */
export function getStreakHeadline({ currentDays, openDays }: Streak, { t }: Locale): string {
  if (openDays > currentDays) return t('streak.extend', { count: openDays + 1 });
  return t('streak.length', { count: currentDays });
}
