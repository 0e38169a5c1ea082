import type { z } from 'zod';

import type { Services } from '@/lib/services/services';

import { createCollection } from './collection';
import { createDatabase, type Database } from './database';
import { getUtcMonth, QUARANTINE_PREFIX } from './keys';
import { createObjectParser } from './parseStored';
import {
  activeWalkSchema,
  type Dataset,
  deviceFlagsSchema,
  dogSchema,
  sessionDraftSchema,
  settingsSchema,
  skillSchema,
  trainingSessionSchema,
  walkSchema,
} from './schema';

export type Repository = ReturnType<typeof createRepository>;

interface StartedRecord {
  id: string;
  startedAt: string;
}

function getStartMonth(record: StartedRecord): string {
  return getUtcMonth(record.startedAt);
}

function createSingleton<Value>(database: Database, name: string, schema: z.ZodType<Value>) {
  const parseValue = createObjectParser(schema);
  return {
    name,
    load: () => database.read(name, parseValue),
    save: (value: Value | null) => database.write(name, value),
  };
}

/** Removes a draft whose record is already stored, which a crash during Save leaves behind. */
async function loadUnsavedDraft<Draft extends StartedRecord>(
  draftValue: ReturnType<typeof createSingleton<Draft>>,
  collection: { loadShard(shardId: string): Promise<StartedRecord[]> },
): Promise<Draft | null> {
  const draft = await draftValue.load();
  if (!draft) return null;
  const records = await collection.loadShard(getStartMonth(draft));
  if (!records.some((record) => record.id === draft.id)) return draft;
  await draftValue.save(null);
  return null;
}

export function createRepository(
  services: Pick<Services, 'storage' | 'random'>,
  onQuarantine: () => void,
) {
  const database = createDatabase(services, onQuarantine);
  const dogs = createCollection(database, 'dogs', dogSchema);
  const skills = createCollection(database, 'skills', skillSchema);
  const sessions = createCollection(database, 'sessions', trainingSessionSchema, getStartMonth);
  const walks = createCollection(database, 'walks', walkSchema, getStartMonth);
  const settings = createSingleton(database, 'settings', settingsSchema);
  const deviceFlags = createSingleton(database, 'deviceFlags', deviceFlagsSchema);
  const sessionDraft = createSingleton(database, 'sessionDraft', sessionDraftSchema);
  const activeWalk = createSingleton(database, 'activeWalk', activeWalkSchema);

  return {
    dogs,
    skills,
    sessions,
    walks,
    settings,
    deviceFlags,
    sessionDraft,
    activeWalk,

    /** Opens the database and loads everything except the history, which can be long. */
    async loadStartupData() {
      await database.open();
      return {
        settings: await settings.load(),
        deviceFlags: await deviceFlags.load(),
        dogs: await dogs.loadAll(),
        skills: await skills.loadAll(),
        sessionDraft: await loadUnsavedDraft(sessionDraft, sessions),
        activeWalk: await loadUnsavedDraft(activeWalk, walks),
      };
    },

    /** The UTC months that have a session or a walk, newest first. */
    async listHistoryMonths(): Promise<string[]> {
      const months = new Set([...(await sessions.listShardIds()), ...(await walks.listShardIds())]);
      return [...months].sort().reverse();
    },

    async loadHistoryMonth(month: string) {
      return { sessions: await sessions.loadShard(month), walks: await walks.loadShard(month) };
    },

    /** Atomic. A null `dataset` leaves the app as it was at first run. */
    replaceDataset(dataset: Dataset | null): Promise<void> {
      if (!dataset) return database.switchGeneration(new Map());
      return database.switchGeneration(
        new Map<string, unknown>([
          ...dogs.splitIntoShards(dataset.dogs),
          ...skills.splitIntoShards(dataset.skills),
          ...sessions.splitIntoShards(dataset.sessions),
          ...walks.splitIntoShards(dataset.walks),
          [settings.name, dataset.settings],
        ]),
      );
    },

    async hasQuarantinedData(): Promise<boolean> {
      return (await database.listValueNames(QUARANTINE_PREFIX)).length > 0;
    },

    deleteOtherGenerations: database.deleteOtherGenerations,
  };
}
