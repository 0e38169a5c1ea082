import { addFile, CACHE_URI, fileSystemState } from './expoFileSystem';

// In this mock, an image file is the JSON of `{ format, width, height, exif }`.

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

/** Native contexts and bitmaps that have not been released. */
export const liveObjects = new Set();

function createSharedObject(methods) {
  const object = { ...methods, release: () => liveObjects.delete(object) };
  liveObjects.add(object);
  return object;
}

function createImage(width, height) {
  return createSharedObject({
    async saveAsync({ format }) {
      if (fileSystemState.isDiskFull) throw new Error('No space left on device.');
      const uri = `${CACHE_URI}/ImageManipulator/output.${format}`;
      return { uri: addFile(uri, JSON.stringify({ format, width, height })), width, height };
    },
  });
}

export const ImageManipulator = {
  manipulate: (uri, { maxWidth = Infinity, maxHeight = Infinity } = {}) =>
    createSharedObject({
      async renderAsync() {
        const { width, height } = JSON.parse(fileSystemState.files.get(uri).toString());
        const scale = Math.min(1, maxWidth / width, maxHeight / height);
        return createImage(Math.round(width * scale), Math.round(height * scale));
      },
    }),
};
