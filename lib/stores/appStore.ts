import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { BackupContent } from '@/lib/backup/payload';
import { NewerStorageFormatError } from '@/lib/db/database';
import type { Dataset, Dog } from '@/lib/db/schema';
import { getWalkDogIds } from '@/lib/walk/activeWalk';
import { ignoreError } from '@/utils/ignoreError';

import type { ClickerStore } from './clickerStore';
import type { DataStores } from './dataStores';
import { writeNewPhoto } from './dogStore';
import type { WalkStore } from './walkStore';

interface AppState {
  /** `ready` does not wait for the history, which has its own status. */
  status: 'loading' | 'ready' | 'readFailed' | 'newerFormat';
  /** Resolves once the history has loaded too. Reports a failure through `status`. */
  loadData(): Promise<void>;
  restoreData(content: BackupContent): Promise<void>;
  deleteAllData(): Promise<void>;
}

/** Loads and replaces the data as a whole. */
export function createAppStore(
  stores: DataStores & { clickerStore: ClickerStore; walkStore: WalkStore },
) {
  const { services, repository, dogStore, historyStore, settingsStore, walkStore } = stores;
  const mutex = new Mutex();

  async function hydrateStores() {
    const { settings, deviceFlags, dogs, skills, sessionDraft, activeWalk } =
      await repository.loadStartupData();
    // A draft can outlive its dog only when the dog's row was quarantined.
    const hasDog = (dogId: string | undefined) => dogs.some((dog) => dog.id === dogId);
    const draft = hasDog(sessionDraft?.dogId) ? sessionDraft : null;

    settingsStore.getState().hydrate(settings, deviceFlags);
    dogStore.getState().hydrate(dogs);
    stores.skillStore.getState().hydrate(skills.filter((skill) => hasDog(skill.dogId)));
    stores.clickerStore.getState().hydrate(draft);
    walkStore.getState().hydrate(getWalkDogIds(activeWalk).every(hasDog) ? activeWalk : null);
  }

  /** Only after a clean load: a quarantined row may still refer to what looks unused. */
  async function deleteUnusedData() {
    if (historyStore.getState().status !== 'ready') return;
    if (await repository.hasQuarantinedData()) return;
    await repository.deleteOtherGenerations();
    await dogStore.getState().deleteUnreferencedPhotos();
  }

  async function writePhotos({ dataset, photos }: BackupContent): Promise<Dataset> {
    const dogs: Dog[] = [];
    for (const dog of dataset.dogs) {
      const jpegBase64 = photos[dog.id];
      dogs.push({ ...dog, photoUri: jpegBase64 && (await writeNewPhoto(services, jpegBase64)) });
    }
    return { ...dataset, dogs };
  }

  return createStore<AppState>((set) => {
    async function loadStores() {
      try {
        await hydrateStores();
      } catch (error) {
        set({ status: error instanceof NewerStorageFormatError ? 'newerFormat' : 'readFailed' });
        return;
      }
      set({ status: 'ready' });
      await historyStore.getState().loadHistory();
      // The next start-up tries both again.
      await deleteUnusedData().catch(ignoreError);
      await services.files.clearCache().catch(ignoreError);
    }

    function replaceData(content: BackupContent | null) {
      return mutex.runExclusive(async () => {
        if (walkStore.getState().walk) throw new Error('Data cannot be replaced during a walk');
        try {
          await repository.replaceDataset(content && (await writePhotos(content)));
          stores.noticeStore.getState().setQuarantineNotice(false);
        } finally {
          // After a failure too: the load removes the photos and keys that were written so far.
          await loadStores();
        }
      });
    }

    return {
      status: 'loading',
      loadData: () => mutex.runExclusive(loadStores),
      restoreData: replaceData,
      deleteAllData: () => replaceData(null),
    };
  });
}
