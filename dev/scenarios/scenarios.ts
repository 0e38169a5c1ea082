import { STORAGE_FORMAT_VERSION } from '@/lib/db/database';
import { MANIFEST_KEY } from '@/lib/db/keys';
import type { Repository } from '@/lib/db/repository';
import type { Dataset } from '@/lib/db/schema';

import type { ScenarioName } from '../launchOptions';
import { random } from '../services/random';
import { indexedDbStorage } from '../services/storage';
import { deviceSettingsStore } from '../simulatedDevice';
import {
  createBackupDueDataset,
  createLargeDataset,
  createLongNamesDataset,
  createOneDogDataset,
  createOneEntryDataset,
  createSampleDataset,
} from './datasets';

interface ScenarioContext {
  repository: Repository;
  dataset: Dataset;
  nowMs: number;
}

interface Scenario {
  /** Absent for the first run, which has no data. */
  createDataset?(nowMs: number): Dataset;
  /** Runs last, because it can leave the repository unusable. */
  finishSetup?(context: ScenarioContext): Promise<void>;
}

function getTimeBefore(nowMs: number, minutes: number): string {
  return new Date(nowMs - minutes * 60_000).toISOString();
}

async function saveIdleSession({ repository, dataset, nowMs }: ScenarioContext) {
  const [session] = dataset.sessions;
  if (!session) throw new Error('The idle-session scenario needs a dataset with a session');
  await repository.sessionDraft.save({
    id: random.createUuid(),
    dogId: session.dogId,
    skillId: session.skillId,
    soundId: session.soundId,
    startedAt: getTimeBefore(nowMs, 49),
    lastClickAt: getTimeBefore(nowMs, 45),
    clickCount: 24,
  });
}

async function saveInterruptedWalk({ repository, dataset, nowMs }: ScenarioContext) {
  const [dog] = dataset.dogs;
  if (!dog) throw new Error('The recovered-walk scenario needs a dataset with a dog');
  const startedAt = getTimeBefore(nowMs, 25);
  await repository.activeWalk.save({
    id: random.createUuid(),
    dogId: dog.id,
    state: 'active',
    startedAt,
    accumulatedSec: 0,
    segmentStartedAt: startedAt,
    checkpointAt: getTimeBefore(nowMs, 7),
    distanceM: 1340,
  });
}

/** The repository refuses an invalid row, so this writes to the storage directly. */
async function addInvalidDogRow({ dataset }: ScenarioContext) {
  const dogsKey = (await indexedDbStorage.getAllKeys()).find((key) => key.endsWith(':dogs'));
  if (!dogsKey) throw new Error('The damaged scenario needs a dataset with a dog');
  await indexedDbStorage.setItem(dogsKey, JSON.stringify([...dataset.dogs, { name: null }]));
}

function writeNewerManifest() {
  const manifest = { formatVersion: STORAGE_FORMAT_VERSION + 1 };
  return indexedDbStorage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
}

async function makeStorageUnreadable() {
  deviceSettingsStore.setState({ isStorageUnreadable: true });
}

export const SCENARIOS: Record<ScenarioName, Scenario> = {
  empty: {},
  'one-dog': { createDataset: createOneDogDataset },
  'one-entry': { createDataset: createOneEntryDataset },
  sample: { createDataset: createSampleDataset },
  large: { createDataset: createLargeDataset },
  'long-names': { createDataset: createLongNamesDataset },
  'backup-due': { createDataset: createBackupDueDataset },
  'idle-session': { createDataset: createSampleDataset, finishSetup: saveIdleSession },
  'recovered-walk': { createDataset: createSampleDataset, finishSetup: saveInterruptedWalk },
  damaged: { createDataset: createSampleDataset, finishSetup: addInvalidDogRow },
  unreadable: { createDataset: createSampleDataset, finishSetup: makeStorageUnreadable },
  'newer-format': { createDataset: createSampleDataset, finishSetup: writeNewerManifest },
};
