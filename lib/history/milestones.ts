import type { Skill, Units } from '@/lib/db/schema';
import { METRES_PER_UNIT } from '@/utils/formatDistance';

import { getDayNumber } from './days';
import type { HistoryEntry } from './entries';
import { getStreak } from './streak';
import { addToTotals, createEmptyTotals } from './totals';

const TARGETS = {
  sessions: [1, 10, 50, 100, 500],
  clicks: [100, 1000, 10_000],
  streak: [3, 7, 14, 30, 100],
  walks: [1],
  distance: [10, 100, 1000],
};

export type CountedKind = keyof typeof TARGETS;

const COUNTED_KINDS = Object.keys(TARGETS) as CountedKind[];

export interface CountedMilestone {
  id: string;
  kind: CountedKind;
  /** For `distance`, in the chosen unit, as is `progress`. */
  target: number;
  progress: number;
  reachedDay: number | undefined;
}

export interface MasteryMilestone {
  id: string;
  kind: 'mastery';
  skillName: string;
  reachedDay: number;
}

export type Milestone = CountedMilestone | MasteryMilestone;

/** Replays one dog's entries from the oldest, noting the day on which each target is reached. */
export function getCountedMilestones(
  dogEntries: readonly HistoryEntry[],
  units: Units,
  today: number,
): CountedMilestone[] {
  const totals = createEmptyTotals();
  const getProgress = (streakDays: number): Record<CountedKind, number> => ({
    sessions: totals.sessionCount,
    clicks: totals.clickCount,
    streak: streakDays,
    walks: totals.walkCount,
    // Rounded as a distance is displayed, so that a total that reads 10.00 reaches 10.
    distance: Math.round((totals.distanceM / METRES_PER_UNIT[units]) * 100) / 100,
  });
  let pendingTargets = COUNTED_KINDS.flatMap((kind) =>
    TARGETS[kind].map((target) => ({ id: `${kind}-${target}`, kind, target })),
  );
  const allTargets = pendingTargets;
  const reachedDays = new Map<string, number>();

  let runDays = 0;
  let previousDay = -Infinity;
  const oldestFirst = [...dogEntries].reverse();
  for (const [entryIndex, entry] of oldestFirst.entries()) {
    if (pendingTargets.length === 0) break;
    addToTotals(totals, entry);
    const isLastOfDay = oldestFirst[entryIndex + 1]?.dayNumber !== entry.dayNumber;
    if (!isLastOfDay) continue;

    runDays = entry.dayNumber === previousDay + 1 ? runDays + 1 : 1;
    previousDay = entry.dayNumber;
    const progress = getProgress(runDays);
    for (const { id, kind, target } of pendingTargets) {
      if (progress[kind] >= target) reachedDays.set(id, entry.dayNumber);
    }
    pendingTargets = pendingTargets.filter(({ id }) => !reachedDays.has(id));
  }

  const progress = getProgress(getStreak(dogEntries, today).openDays);
  return allTargets.map(({ id, kind, target }) => ({
    id,
    kind,
    target,
    progress: reachedDays.has(id) ? target : progress[kind],
    reachedDay: reachedDays.get(id),
  }));
}

export function getMasteryMilestones(skills: readonly Skill[]): MasteryMilestone[] {
  return skills.flatMap(({ id, name, stage, masteredAt }) =>
    stage === 'mastered' && masteredAt !== undefined
      ? [{ id, kind: 'mastery', skillName: name, reachedDay: getDayNumber(Date.parse(masteredAt)) }]
      : [],
  );
}

export function getNewlyReached(before: Milestone[], after: Milestone[]): Milestone[] {
  const reachedIds = new Set(splitMilestones(before).reached.map(({ id }) => id));
  return splitMilestones(after).reached.filter(({ id }) => !reachedIds.has(id));
}

/** Reached milestones latest first, and upcoming ones closest first. */
export function splitMilestones(milestones: readonly Milestone[]) {
  return {
    reached: milestones
      .filter((milestone) => milestone.reachedDay !== undefined)
      .sort((milestone, other) => (other.reachedDay ?? 0) - (milestone.reachedDay ?? 0)),
    upcoming: milestones
      .filter((milestone): milestone is CountedMilestone => milestone.reachedDay === undefined)
      .sort(
        (milestone, other) =>
          other.progress / other.target - milestone.progress / milestone.target ||
          milestone.target - other.target,
      ),
  };
}

/** The latest reached milestones and at least one upcoming one, `count` in all. */
export function getFeaturedMilestones(milestones: readonly Milestone[], count: number) {
  const { reached, upcoming } = splitMilestones(milestones);
  const reachedCount = upcoming.length > 0 ? count - 1 : count;
  return [...reached.slice(0, reachedCount), ...upcoming].slice(0, count);
}
