import { launchImageLibraryAsync } from 'expo-image-picker';

import { createPhotoService } from '@/lib/services/expo/photos';
import {
  addFile,
  CACHE_URI,
  DOCUMENT_URI,
  fileSystemState,
  listFileUris,
  resetFileSystem,
} from '@/test/mocks/expoFileSystem';
import { liveObjects } from '@/test/mocks/expoImageManipulator';

jest.mock('expo-file-system', () => jest.requireActual('@/test/mocks/expoFileSystem'));
jest.mock('expo-image-manipulator', () => jest.requireActual('@/test/mocks/expoImageManipulator'));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const JPEG_BYTES = Buffer.from([0xff, 0xd8, 0xff, 0xd9]);
const JPEG_BASE64 = JPEG_BYTES.toString('base64');
const CAMERA_IMAGE = { format: 'heic', width: 4032, height: 3024, exif: { GPSLatitude: 46.77 } };

const photos = createPhotoService();

function selectGalleryFile(content) {
  const uri = addFile(`${CACHE_URI}/ImagePicker/picked.heic`, content);
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri }] });
}

async function pickImage(image) {
  selectGalleryFile(JSON.stringify(image));
  return JSON.parse(Buffer.from(await photos.pickPhoto(), 'base64').toString());
}

beforeEach(() => {
  resetFileSystem();
  liveObjects.clear();
});

describe('picking', () => {
  test('resolves to null when the user cancels', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photos.pickPhoto()).toBeNull();
  });

  test.each([
    ['landscape', { width: 4032, height: 3024 }, { width: 1024, height: 768 }],
    ['portrait', { width: 3024, height: 4032 }, { width: 768, height: 1024 }],
  ])('downscales a %s image to 1024 px', async (_orientation, size, expectedSize) => {
    expect(await pickImage(size)).toMatchObject(expectedSize);
  });

  test('re-encodes a small image as a JPEG without EXIF data', async () => {
    const image = await pickImage({ ...CAMERA_IMAGE, width: 640, height: 480 });

    expect(image).toEqual({ format: 'jpeg', width: 640, height: 480 });
  });

  test('leaves no file or native object', async () => {
    await pickImage(CAMERA_IMAGE);

    expect(listFileUris()).toEqual([]);
    expect(liveObjects.size).toBe(0);
  });

  test('leaves no file or native object when decoding fails', async () => {
    selectGalleryFile('not an image');

    await expect(photos.pickPhoto()).rejects.toThrow();

    expect(listFileUris()).toEqual([]);
    expect(liveObjects.size).toBe(0);
  });

  test('leaves no file or native object when the disk is full', async () => {
    fileSystemState.isDiskFull = true;

    await expect(pickImage(CAMERA_IMAGE)).rejects.toThrow('No space');

    expect(listFileUris()).toEqual([]);
    expect(liveObjects.size).toBe(0);
  });
});

describe('storing', () => {
  test('writes the decoded bytes under the document directory', async () => {
    await photos.writePhoto('luna.jpg', JPEG_BASE64);

    expect(photos.getPhotoUri('luna.jpg')).toBe(`${DOCUMENT_URI}/photos/luna.jpg`);
    expect(fileSystemState.files.get(photos.getPhotoUri('luna.jpg'))).toEqual(JPEG_BYTES);
  });

  test('rejects a write when the disk is full', async () => {
    fileSystemState.isDiskFull = true;

    await expect(photos.writePhoto('luna.jpg', JPEG_BASE64)).rejects.toThrow('No space');
  });

  test('reads back a written photo', async () => {
    await photos.writePhoto('luna.jpg', JPEG_BASE64);

    expect(await photos.readPhoto('luna.jpg')).toBe(JPEG_BASE64);
  });

  test('reads null for a missing photo', async () => {
    expect(await photos.readPhoto('luna.jpg')).toBeNull();
  });

  test('lists no photo before the first write', async () => {
    expect(await photos.listPhotos()).toEqual([]);
  });

  test('deletes only the named photo', async () => {
    await photos.writePhoto('luna.jpg', JPEG_BASE64);
    await photos.writePhoto('max.jpg', JPEG_BASE64);

    await photos.deletePhoto('luna.jpg');

    expect(await photos.listPhotos()).toEqual(['max.jpg']);
  });

  test('ignores the deletion of a missing photo', async () => {
    await expect(photos.deletePhoto('luna.jpg')).resolves.toBeUndefined();
  });
});
