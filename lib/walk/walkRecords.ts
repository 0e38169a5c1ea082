import type { ActiveWalk, Walk } from '@/lib/db/schema';
import { normalizeNote } from '@/lib/history/entryForms';

import { getParticipants, type WalkParticipant } from './activeWalk';

const MIN_PACE_DISTANCE_M = 50;

export type WalkFigures = Pick<Walk, 'activeDurationSec' | 'distanceM' | 'note'>;

/** Not rounded. Undefined below 50 m, where GPS noise would dominate the figure. */
export function getPaceSecPerKm(durationSec: number, distanceM: number): number | undefined {
  if (distanceM < MIN_PACE_DISTANCE_M) return undefined;
  return durationSec / (distanceM / 1000);
}

/** Applies `figures` and what follows from them: the pace, and an end moved with the duration. */
export function correctWalk(walk: Walk, figures: WalkFigures): Walk {
  const { activeDurationSec, distanceM } = figures;
  const paceSecPerKm = getPaceSecPerKm(activeDurationSec, distanceM);
  const startedAtMs = Date.parse(walk.startedAt);
  const activeEndMs = startedAtMs + activeDurationSec * 1000;
  const shortenedByMs = Math.max(0, walk.activeDurationSec - activeDurationSec) * 1000;
  // A longer duration first fills the pauses, so the end cannot pass the start plus the duration.
  const endedAtMs = Math.max(activeEndMs, Date.parse(walk.endedAt) - shortenedByMs);
  return {
    ...walk,
    endedAt: new Date(endedAtMs).toISOString(),
    activeDurationSec,
    distanceM,
    avgPaceSecPerKm: paceSecPerKm && Math.round(paceSecPerKm),
    note: normalizeNote(figures.note),
  };
}

/** One record per dog. The first record's id is also the group's. */
export function createWalkRecords(
  participants: WalkParticipant[],
  summary: WalkFigures & Pick<Walk, 'startedAt' | 'endedAt'>,
): Walk[] {
  const walkGroupId = participants.length > 1 ? participants[0]?.id : undefined;
  return participants.map(({ id, dogId }) =>
    correctWalk({ id, dogId, walkGroupId, ...summary }, summary),
  );
}

export function completeWalk(pausedWalk: ActiveWalk): Walk[] {
  return createWalkRecords(getParticipants(pausedWalk), {
    startedAt: pausedWalk.startedAt,
    endedAt: pausedWalk.checkpointAt,
    activeDurationSec: pausedWalk.accumulatedSec,
    distanceM: Math.round(pausedWalk.distanceM * 10) / 10,
    note: pausedWalk.note,
  });
}
