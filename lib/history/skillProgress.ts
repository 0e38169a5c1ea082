import type { Skill } from '@/lib/db/schema';

import type { HistoryEntry } from './entries';

const TREND_RATING_COUNT = 6;

export interface SkillProgress {
  skill: Skill;
  sessionCount: number;
  lastPractisedDay: number | undefined;
  /** The latest ratings, oldest first. */
  recentRatings: number[];
  /** The start of the latest session, or the skill's creation when it has none. */
  lastUsedAtMs: number;
}

/** Most recently used first. */
export function getSkillProgress(
  skills: readonly Skill[],
  entries: readonly HistoryEntry[],
): SkillProgress[] {
  const progressBySkillId = new Map<string | undefined, SkillProgress>(
    skills.map((skill) => [
      skill.id,
      {
        skill,
        sessionCount: 0,
        lastPractisedDay: undefined,
        recentRatings: [],
        lastUsedAtMs: Date.parse(skill.createdAt),
      },
    ]),
  );
  for (const entry of entries) {
    if (entry.type !== 'session') continue;
    const progress = progressBySkillId.get(entry.session.skillId);
    if (!progress) continue;
    if (progress.sessionCount === 0) {
      progress.lastPractisedDay = entry.dayNumber;
      progress.lastUsedAtMs = entry.startedAtMs;
    }
    progress.sessionCount += 1;
    if (entry.session.rating && progress.recentRatings.length < TREND_RATING_COUNT) {
      progress.recentRatings.unshift(entry.session.rating);
    }
  }
  return [...progressBySkillId.values()].sort(
    (progress, other) => other.lastUsedAtMs - progress.lastUsedAtMs,
  );
}
