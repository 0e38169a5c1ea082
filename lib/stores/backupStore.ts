import { createStore } from 'zustand/vanilla';

import { BackupError } from '@/lib/backup/backupError';
import { createBackupFile, type CreateStep, getBackupFileName } from '@/lib/backup/backupFile';
import type { BackupContent } from '@/lib/backup/payload';
import { getRecords } from '@/lib/history/entries';
import { ignoreError } from '@/utils/ignoreError';

import type { DataStores } from './dataStores';
import { createStepRunner } from './stepRunner';
import { getNowIso } from './storeContext';

export interface BackupFile {
  name: string;
  bytes: Uint8Array;
  createdAt: string;
  omitsQuarantinedData: boolean;
}

interface BackupState {
  step: CreateStep | null;
  /** Kept until the screen closes, so that a cancelled save needs no second key derivation. */
  file: BackupFile | null;
  delivery: 'saved' | 'shared' | null;
  failure: 'tooLarge' | 'createFailed' | null;
  createBackup(passphrase: string): Promise<void>;
  saveBackup(): Promise<void>;
  shareBackup(): Promise<void>;
  /** Also cancels a backup that is being created. */
  resetBackup(): void;
}

const INITIAL_STATE = { step: null, file: null, delivery: null, failure: null };

export function createBackupStore(stores: DataStores) {
  const { services, repository, dogStore, historyStore, settingsStore, skillStore } = stores;
  const runner = createStepRunner();

  async function collectContent(): Promise<BackupContent> {
    const { sessions, walks } = getRecords(await historyStore.getState().getAllEntries());
    const { dogs } = dogStore.getState();
    const { skills } = skillStore.getState();
    const { settings } = settingsStore.getState();

    const photos: BackupContent['photos'] = {};
    for (const { id, photoUri } of dogs) {
      const jpegBase64 = photoUri && (await services.photos.readPhoto(photoUri));
      if (jpegBase64) photos[id] = jpegBase64;
    }
    // A session can refer to a quarantined skill, and Restore would refuse that reference.
    const skillIds = new Set<string | undefined>(skills.map((skill) => skill.id));
    const validSessions = sessions.map((session) =>
      skillIds.has(session.skillId) ? session : { ...session, skillId: undefined },
    );
    return { dataset: { dogs, skills, sessions: validSessions, walks, settings }, photos };
  }

  return createStore<BackupState>((set, get) => {
    async function recordDelivery(file: BackupFile, delivery: 'saved' | 'shared') {
      set({ delivery });
      const { updateSettings } = settingsStore.getState();
      // The file is with the user. A failed write only leaves an older date in Settings.
      await updateSettings({ lastBackupAt: file.createdAt }).catch(ignoreError);
    }

    return {
      ...INITIAL_STATE,

      async createBackup(passphrase) {
        if (get().step) return;
        set({ ...INITIAL_STATE, step: 'validating' });
        await runner.runTask<CreateStep, BackupFile>({
          async work(onStep) {
            const createdAt = getNowIso(services);
            const bytes = await createBackupFile({
              content: await collectContent(),
              passphrase,
              createdAt,
              appVersion: services.system.appVersion,
              cipher: services.cipher,
              random: services.random,
              onStep,
            });
            const name = getBackupFileName(new Date(createdAt));
            const omitsQuarantinedData = await repository.hasQuarantinedData();
            return { name, bytes, createdAt, omitsQuarantinedData };
          },
          onStep: (step) => set({ step }),
          onResult: (file) => set({ step: null, file }),
          onError(error) {
            const isTooLarge = error instanceof BackupError && error.code === 'tooLarge';
            set({ step: null, failure: isTooLarge ? 'tooLarge' : 'createFailed' });
          },
        });
      },

      async saveBackup() {
        const { file } = get();
        if (!file) return;
        const result = await services.files.saveZipFile(file.name, file.bytes);
        if (result === 'saved') await recordDelivery(file, 'saved');
      },

      async shareBackup() {
        const { file } = get();
        if (!file) return;
        await services.files.shareZipFile(file.name, file.bytes);
        await recordDelivery(file, 'shared');
      },

      resetBackup() {
        runner.cancelTask();
        set(INITIAL_STATE);
      },
    };
  });
}
