import { createStore } from 'zustand/vanilla';

import { assertBackupSize, type BackupArchive, readBackupArchive } from '@/lib/backup/archive';
import { BackupError, type BackupErrorCode } from '@/lib/backup/backupError';
import { openBackupFile, type OpenStep } from '@/lib/backup/backupFile';
import type { BackupContent } from '@/lib/backup/payload';

import type { DataStores } from './dataStores';
import { createStepRunner } from './stepRunner';

export type RestoreFailure = BackupErrorCode | 'readFailed';

interface RestoreState {
  archive: BackupArchive | null;
  step: OpenStep | null;
  /** Decrypted and validated, and not yet stored. `appStore.restoreData` stores it. */
  content: BackupContent | null;
  failure: RestoreFailure | null;
  pickBackup(): Promise<void>;
  unlockBackup(passphrase: string): Promise<void>;
  cancelUnlock(): void;
  resetRestore(): void;
}

const INITIAL_STATE = { archive: null, step: null, content: null, failure: null };

function getFailure(error: unknown): RestoreFailure {
  return error instanceof BackupError ? error.code : 'readFailed';
}

export function createRestoreStore({ services }: DataStores) {
  const runner = createStepRunner();

  return createStore<RestoreState>((set, get) => ({
    ...INITIAL_STATE,

    async pickBackup() {
      try {
        const file = await services.files.pickFile();
        if (!file) return;
        assertBackupSize(file.sizeBytes);
        set({ ...INITIAL_STATE, archive: readBackupArchive(await file.readBytes()) });
      } catch (error) {
        set({ ...INITIAL_STATE, failure: getFailure(error) });
      }
    },

    async unlockBackup(passphrase) {
      const { archive, step } = get();
      if (!archive || step) return;
      set({ step: 'derivingKey', failure: null });
      await runner.runTask<OpenStep, BackupContent>({
        work: (onStep) => openBackupFile({ archive, passphrase, cipher: services.cipher, onStep }),
        onStep: (nextStep) => set({ step: nextStep }),
        onResult: (content) => set({ step: null, content }),
        onError: (error) => set({ step: null, failure: getFailure(error) }),
      });
    },

    cancelUnlock() {
      runner.cancelTask();
      set({ step: null });
    },

    resetRestore() {
      runner.cancelTask();
      set(INITIAL_STATE);
    },
  }));
}
