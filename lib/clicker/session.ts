import type { SessionDraft, TrainingSession } from '@/lib/db/schema';
import { normalizeNote } from '@/lib/history/entryForms';

const IDLE_TIMEOUT_MS = 30 * 60_000;
/** Over a shorter time, one click would extrapolate to an absurd rate. */
const MIN_RATE_DURATION_SEC = 10;

export function isSessionIdle(draft: SessionDraft, nowMs: number): boolean {
  return nowMs - Date.parse(draft.lastClickAt) > IDLE_TIMEOUT_MS;
}

export function getElapsedSec(startedAt: string, endMs: number): number {
  return Math.max(0, Math.floor((endMs - Date.parse(startedAt)) / 1000));
}

export function getSessionDurationSec(session: TrainingSession): number {
  return getElapsedSec(session.startedAt, Date.parse(session.endedAt));
}

export function getClicksPerMinute(clickCount: number, durationSec: number): number | undefined {
  if (durationSec < MIN_RATE_DURATION_SEC) return undefined;
  return Math.round((clickCount * 60) / durationSec);
}

export function completeSession(draft: SessionDraft, endedAtMs: number): TrainingSession {
  const { id, dogId, skillId, soundId, startedAt, clickCount, rating } = draft;
  const endedAt = new Date(Math.max(endedAtMs, Date.parse(startedAt))).toISOString();
  const note = normalizeNote(draft.note);
  return { id, dogId, skillId, soundId, startedAt, endedAt, clickCount, rating, note };
}
