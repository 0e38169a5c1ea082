import { getElapsedSec } from '@/lib/clicker/session';
import type { ActiveWalk } from '@/lib/db/schema';

const MIN_WALK_DURATION_SEC = 10;
const MIN_WALK_DISTANCE_M = 10;

/** One dog on a walk, with the id of its Walk record. */
export interface WalkParticipant {
  id: string;
  dogId: string;
}

/** A new walk is paused until tracking has started. */
export function createActiveWalk(participants: WalkParticipant[], nowMs: number): ActiveWalk {
  const [firstParticipant, ...companions] = participants;
  if (!firstParticipant) throw new Error('participants must contain at least one dog');
  const now = new Date(nowMs).toISOString();
  return {
    ...firstParticipant,
    companions: companions.length > 0 ? companions : undefined,
    state: 'paused',
    startedAt: now,
    accumulatedSec: 0,
    checkpointAt: now,
    distanceM: 0,
  };
}

export function getParticipants(walk: ActiveWalk): WalkParticipant[] {
  return [{ id: walk.id, dogId: walk.dogId }, ...(walk.companions ?? [])];
}

export function getWalkDogIds(walk: ActiveWalk | null): string[] {
  return walk ? getParticipants(walk).map((participant) => participant.dogId) : [];
}

export function getActiveDurationSec(walk: ActiveWalk, nowMs: number): number {
  const segmentSec = walk.segmentStartedAt ? getElapsedSec(walk.segmentStartedAt, nowMs) : 0;
  return walk.accumulatedSec + segmentSec;
}

export function startSegment(walk: ActiveWalk, nowMs: number): ActiveWalk {
  const now = new Date(nowMs).toISOString();
  return { ...walk, state: 'active', segmentStartedAt: now, checkpointAt: now };
}

export function endSegment(walk: ActiveWalk, endMs: number): ActiveWalk {
  return {
    ...walk,
    state: 'paused',
    accumulatedSec: getActiveDurationSec(walk, endMs),
    segmentStartedAt: undefined,
    checkpointAt: new Date(endMs).toISOString(),
  };
}

/** The walk as of its last checkpoint: time while the process was dead does not count. */
export function recoverWalk(walk: ActiveWalk): ActiveWalk {
  return endSegment(walk, Date.parse(walk.checkpointAt));
}

export function isWalkTooShort(pausedWalk: ActiveWalk): boolean {
  return (
    pausedWalk.accumulatedSec < MIN_WALK_DURATION_SEC || pausedWalk.distanceM < MIN_WALK_DISTANCE_M
  );
}
