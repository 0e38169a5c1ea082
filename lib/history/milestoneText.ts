import type { Locale } from '@/lib/i18n/locale';
import { formatShortDay } from '@/utils/formatDate';

import type { CountedKind, Milestone } from './milestones';

function formatAmount(kind: CountedKind, count: number, locale: Locale): string {
  if (kind === 'distance') return `${locale.numberFormat.format(count)} ${locale.units}`;
  return locale.t(kind === 'streak' ? 'counts.days' : `counts.${kind}`, { count });
}

export function getMilestoneTitle(milestone: Milestone, locale: Locale): string {
  const { t } = locale;
  if (milestone.kind === 'mastery') return t('milestones.mastered', { skill: milestone.skillName });
  const { kind, target } = milestone;
  if (kind === 'sessions' && target === 1) return t('milestones.firstSession');
  if (kind === 'walks' && target === 1) return t('milestones.firstWalk');
  if (kind === 'streak') return t('streak.length', { count: target });
  return formatAmount(kind, target, locale);
}

/** The date on which it was reached, or what remains. */
export function getMilestoneStatus(milestone: Milestone, today: number, locale: Locale): string {
  if (milestone.kind === 'mastery') return formatShortDay(milestone.reachedDay, today, locale);
  const { kind, target, progress, reachedDay } = milestone;
  if (reachedDay !== undefined) return formatShortDay(reachedDay, today, locale);
  if (target === 1) return locale.t('milestones.notYet');
  const remainingHundredths = Math.round((target - progress) * 100);
  // Rounded up, so that an unreached distance never reads "0 km to go".
  const remaining = Math.ceil(remainingHundredths / 10) / 10;
  return locale.t('milestones.remaining', { amount: formatAmount(kind, remaining, locale) });
}
