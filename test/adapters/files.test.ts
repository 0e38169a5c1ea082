import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { createFileService } from '@/lib/services/expo/files';
import {
  addFile,
  CACHE_URI,
  cancelDirectoryPicker,
  fileSystemState,
  listFileUris,
  PICKED_DIRECTORY_URI,
  resetFileSystem,
} from '@/test/mocks/expoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('@/test/mocks/expoFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const ZIP_BYTES = Uint8Array.from([0x50, 0x4b, 3, 4]);

const files = createFileService();

/** Like some Android providers, this one reports a generic MIME type and no size. */
function selectDocument(bytes) {
  getDocumentAsync.mockImplementation(async ({ type }) => {
    if (type !== '*/*') return { canceled: true, assets: null };
    const uri = addFile(`${CACHE_URI}/DocumentPicker/picked.zip`, bytes);
    return { canceled: false, assets: [{ uri, mimeType: 'application/octet-stream' }] };
  });
}

beforeEach(() => {
  resetFileSystem();
  jest.resetAllMocks();
});

describe('picking', () => {
  test('resolves to null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickFile()).toBeNull();
  });

  test('reads a file of any MIME type', async () => {
    selectDocument(ZIP_BYTES);

    const file = await files.pickFile();

    expect(await file.readBytes()).toEqual(ZIP_BYTES);
  });

  test('reports the size when the provider omits it', async () => {
    selectDocument(ZIP_BYTES);

    expect((await files.pickFile()).sizeBytes).toBe(4);
  });
});

describe('saving', () => {
  test('writes the file to the picked directory', async () => {
    expect(await files.saveZipFile('backup.zip', ZIP_BYTES)).toBe('saved');

    expect(fileSystemState.files.get(`${PICKED_DIRECTORY_URI}/backup.zip`)).toEqual(
      Buffer.from(ZIP_BYTES),
    );
  });

  test('numbers the name when the file exists', async () => {
    await files.saveZipFile('backup.zip', ZIP_BYTES);
    await files.saveZipFile('backup.zip', ZIP_BYTES);

    expect(listFileUris()).toEqual([
      `${PICKED_DIRECTORY_URI}/backup.zip`,
      `${PICKED_DIRECTORY_URI}/backup (1).zip`,
    ]);
  });

  test('reports a cancelled picker', async () => {
    cancelDirectoryPicker();

    expect(await files.saveZipFile('backup.zip', ZIP_BYTES)).toBe('cancelled');
  });

  test('rejects on any other picker error', async () => {
    fileSystemState.directoryPickerError = Object.assign(new Error('Picking is in progress.'), {
      code: 'ERR_PICKING_IN_PROGRESS',
    });

    await expect(files.saveZipFile('backup.zip', ZIP_BYTES)).rejects.toThrow('in progress');
  });

  test('rejects and leaves no file when the disk is full', async () => {
    fileSystemState.isDiskFull = true;

    await expect(files.saveZipFile('backup.zip', ZIP_BYTES)).rejects.toThrow('No space');
    expect(listFileUris()).toEqual([]);
  });
});

describe('sharing', () => {
  test('opens the share sheet with the complete file under its own name', async () => {
    let sharedFile;
    shareAsync.mockImplementation(async (uri, { mimeType }) => {
      sharedFile = { uri, mimeType, bytes: fileSystemState.files.get(uri) };
    });

    await files.shareZipFile('backup.zip', ZIP_BYTES);

    expect(sharedFile).toEqual({
      uri: `${CACHE_URI}/Share/backup.zip`,
      mimeType: 'application/zip',
      bytes: Buffer.from(ZIP_BYTES),
    });
  });

  test('shares the same file twice', async () => {
    await files.shareZipFile('backup.zip', ZIP_BYTES);
    await files.shareZipFile('backup.zip', ZIP_BYTES);

    expect(shareAsync).toHaveBeenCalledTimes(2);
  });

  test('keeps the file for the receiving app after the sheet closes', async () => {
    await files.shareZipFile('backup.zip', ZIP_BYTES);

    expect(listFileUris()).toEqual([`${CACHE_URI}/Share/backup.zip`]);
  });
});

describe('clearing the cache', () => {
  test('deletes shared files and the copies of every picker', async () => {
    selectDocument(ZIP_BYTES);
    await files.pickFile();
    await files.shareZipFile('backup.zip', ZIP_BYTES);
    addFile(`${CACHE_URI}/ImagePicker/picked.heic`, []);
    addFile(`${CACHE_URI}/ImageManipulator/output.jpeg`, []);

    await files.clearCache();

    expect(listFileUris()).toEqual([]);
  });

  test('keeps cached assets', async () => {
    const fontUri = addFile(`${CACHE_URI}/ExponentAsset-1.ttf`, []);

    await files.clearCache();

    expect(listFileUris()).toEqual([fontUri]);
  });
});
