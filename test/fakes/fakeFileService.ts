import type { FileService } from '@/lib/services/files';

export interface DeliveredFile {
  name: string;
  bytes: Uint8Array;
}

export interface FakeFileService extends FileService {
  /** The content of the file that the user picks, or the picker's error. Null means cancel. */
  pickResult: Uint8Array | Error | null;
  saveResult: 'saved' | 'cancelled' | Error;
  shareError: Error | null;
  savedFiles: DeliveredFile[];
  sharedFiles: DeliveredFile[];
  /** The copies that picking and sharing have left since the last `clearCache`. */
  cachedFileCount: number;
}

export function createFakeFileService(): FakeFileService {
  const service: FakeFileService = {
    pickResult: null,
    saveResult: 'saved',
    shareError: null,
    savedFiles: [],
    sharedFiles: [],
    cachedFileCount: 0,
    async pickFile() {
      const { pickResult } = service;
      if (pickResult instanceof Error) throw pickResult;
      if (pickResult === null) return null;
      service.cachedFileCount += 1;
      return { sizeBytes: pickResult.length, readBytes: async () => pickResult };
    },
    async saveZipFile(name, bytes) {
      if (service.saveResult instanceof Error) throw service.saveResult;
      if (service.saveResult === 'saved') service.savedFiles.push({ name, bytes });
      return service.saveResult;
    },
    async shareZipFile(name, bytes) {
      if (service.shareError) throw service.shareError;
      service.cachedFileCount += 1;
      service.sharedFiles.push({ name, bytes });
    },
    async clearCache() {
      service.cachedFileCount = 0;
    },
  };
  return service;
}
