import { clear, createStore, del, entries, set } from 'idb-keyval';

import type { PhotoService } from '@/lib/services/photos';

import { openFileDialog } from './files';
import { assertStorageWritable } from './storage';

const MAX_SIDE_PX = 1024;
const JPEG_QUALITY = 0.8;
const JPEG_URI_PREFIX = 'data:image/jpeg;base64,';

const photoStore = createStore('clickwag-preview-photos', 'photos');

export function clearPhotos(): Promise<void> {
  return clear(photoStore);
}

async function encodeDownscaledJpeg(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_SIDE_PX / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(bitmap.width * scale);
  canvas.height = Math.ceil(bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY).slice(JPEG_URI_PREFIX.length);
}

export async function createPhotoService(): Promise<PhotoService> {
  // Held in memory too, because `getPhotoUri` is synchronous.
  const photosByFileName = new Map(await entries<string, string>(photoStore));

  return {
    async pickPhoto() {
      const file = await openFileDialog('image/*');
      return file && encodeDownscaledJpeg(file);
    },
    async writePhoto(fileName, jpegBase64) {
      assertStorageWritable();
      await set(fileName, jpegBase64, photoStore);
      photosByFileName.set(fileName, jpegBase64);
    },
    readPhoto: async (fileName) => photosByFileName.get(fileName) ?? null,
    async deletePhoto(fileName) {
      await del(fileName, photoStore);
      photosByFileName.delete(fileName);
    },
    listPhotos: async () => [...photosByFileName.keys()],
    getPhotoUri: (fileName) => JPEG_URI_PREFIX + (photosByFileName.get(fileName) ?? ''),
  };
}
