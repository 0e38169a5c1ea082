import type { TrainingSession, Walk } from '@/lib/db/schema';
import { groupBy, removeById } from '@/utils/collections';

import { getDayNumber } from './days';

interface EntryIndex {
  id: string;
  dogId: string;
  startedAtMs: number;
  /** The local day on which the entry started. */
  dayNumber: number;
  /** Defined only for a walk with several dogs. */
  walkGroupId?: string;
}

export type SessionEntry = EntryIndex & { type: 'session'; session: TrainingSession };
export type WalkEntry = EntryIndex & { type: 'walk'; walk: Walk };

/** A record with its start parsed once. Lists of entries are always sorted newest first. */
export type HistoryEntry = SessionEntry | WalkEntry;

export interface HistoryRecords {
  sessions: readonly TrainingSession[];
  walks: readonly Walk[];
}

function createSessionEntry(session: TrainingSession): SessionEntry {
  const { id, dogId } = session;
  const startedAtMs = Date.parse(session.startedAt);
  return { type: 'session', id, dogId, startedAtMs, dayNumber: getDayNumber(startedAtMs), session };
}

function createWalkEntry(walk: Walk): WalkEntry {
  const { id, dogId, walkGroupId } = walk;
  const startedAtMs = Date.parse(walk.startedAt);
  return {
    type: 'walk',
    id,
    dogId,
    startedAtMs,
    dayNumber: getDayNumber(startedAtMs),
    walkGroupId,
    walk,
  };
}

export function createEntries({ sessions, walks }: HistoryRecords): HistoryEntry[] {
  return [...sessions.map(createSessionEntry), ...walks.map(createWalkEntry)].sort(
    (entry, other) => other.startedAtMs - entry.startedAtMs,
  );
}

export function getRecords(entries: readonly HistoryEntry[]) {
  return {
    sessions: entries.filter((entry) => entry.type === 'session').map((entry) => entry.session),
    walks: entries.filter((entry) => entry.type === 'walk').map((entry) => entry.walk),
  };
}

/** Merges two sorted lists, because sorting a long history again would delay every save. */
export function upsertEntries(
  entries: readonly HistoryEntry[],
  records: HistoryRecords,
): HistoryEntry[] {
  const changedEntries = createEntries(records);
  const keptEntries = removeById(entries, changedEntries);
  const segments: HistoryEntry[][] = [];
  let keptIndex = 0;
  for (const changedEntry of changedEntries) {
    const segmentStart = keptIndex;
    while ((keptEntries[keptIndex]?.startedAtMs ?? -Infinity) > changedEntry.startedAtMs) {
      keptIndex += 1;
    }
    segments.push(keptEntries.slice(segmentStart, keptIndex), [changedEntry]);
  }
  return segments.flat().concat(keptEntries.slice(keptIndex));
}

export function filterByDog(entries: readonly HistoryEntry[], dogId: string): HistoryEntry[] {
  return entries.filter((entry) => entry.dogId === dogId);
}

export function filterBySkill(entries: readonly HistoryEntry[], skillId: string): SessionEntry[] {
  return entries.filter(
    (entry): entry is SessionEntry => entry.type === 'session' && entry.session.skillId === skillId,
  );
}

/** `walk` and the records of the other dogs on the same walk. */
export function getWalkGroup(entries: readonly HistoryEntry[], walk: Walk): Walk[] {
  if (walk.walkGroupId === undefined) return [walk];
  return getRecords(entries.filter((entry) => entry.walkGroupId === walk.walkGroupId)).walks;
}

/** Returns a lookup of the dogs that took part in an entry: several for a shared walk. */
export function createEntryDogIdsLookup(entries: readonly HistoryEntry[]) {
  const getGroupId = (entry: HistoryEntry) => entry.walkGroupId;
  const groups = groupBy(entries.filter(getGroupId), getGroupId);
  return (entry: HistoryEntry) =>
    (groups.get(getGroupId(entry)) ?? [entry]).map((member) => member.dogId);
}
