import type { PhotoService } from '@/lib/services/photos';

import { createFaultInjector, type FaultOptions } from './faultInjector';

export interface FakePhotoService extends PhotoService {
  /** Maps a file name to a base64 JPEG. */
  files: Map<string, string>;
  /** What `pickPhoto` resolves to or rejects with. Null means that the user cancels. */
  pickResult: string | Error | null;
  /** Applies to `writePhoto` and `deletePhoto`. */
  failWrites(options?: FaultOptions): void;
  clearFailures(): void;
}

export function createFakePhotoService(): FakePhotoService {
  const files = new Map<string, string>();
  const writeFaults = createFaultInjector('photo write');

  const service: FakePhotoService = {
    files,
    pickResult: null,
    async pickPhoto() {
      if (service.pickResult instanceof Error) throw service.pickResult;
      return service.pickResult;
    },
    async writePhoto(fileName, jpegBase64) {
      writeFaults.throwIfFailing();
      files.set(fileName, jpegBase64);
    },
    async deletePhoto(fileName) {
      writeFaults.throwIfFailing();
      files.delete(fileName);
    },
    readPhoto: async (fileName) => files.get(fileName) ?? null,
    listPhotos: async () => [...files.keys()],
    getPhotoUri: (fileName) => `file:///documents/photos/${fileName}`,
    failWrites: writeFaults.configure,
    clearFailures: writeFaults.clear,
  };
  return service;
}
