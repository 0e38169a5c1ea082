import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileService } from '../files';

const ZIP_MIME_TYPE = 'application/zip';
const SHARE_DIRECTORY_NAME = 'Share';

/** The rest of the cache directory holds assets that are in use, such as the fonts. */
const CACHE_DIRECTORY_NAMES = [
  SHARE_DIRECTORY_NAME,
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
];

const PICKER_CANCELLED_CODE =
  Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === PICKER_CANCELLED_CODE) {
      return null;
    }
    throw error;
  }
}

function findUnusedFileName(directory: Directory, fileName: string): string {
  let candidateName = fileName;
  for (let copyNumber = 1; new File(directory, candidateName).exists; copyNumber++) {
    candidateName = `${fileName.replace(/\.zip$/, '')} (${copyNumber}).zip`;
  }
  return candidateName;
}

export function createFileService(): FileService {
  return {
    async pickFile() {
      // Providers label zip files inconsistently, so a narrower type would hide valid backups.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return null;

      // An Android provider may omit `asset.size`, so measure the copy.
      const file = new File(asset.uri);
      return { sizeBytes: file.size, readBytes: () => file.bytes() };
    },
    async saveZipFile(fileName, bytes) {
      const directory = await pickDirectory();
      if (!directory) return 'cancelled';

      // An Android provider numbers a duplicate name itself, whereas iOS throws.
      const unusedName = Platform.OS === 'ios' ? findUnusedFileName(directory, fileName) : fileName;
      const file = directory.createFile(unusedName, ZIP_MIME_TYPE);
      try {
        await file.write(bytes);
      } catch (error) {
        // A truncated file would look like a valid backup.
        if (file.exists) file.delete();
        throw error;
      }
      return 'saved';
    },
    async shareZipFile(fileName, bytes) {
      const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
      directory.create({ idempotent: true });
      // The file stays until `clearCache`: on Android the receiver may read it after the sheet closes.
      const file = new File(directory, fileName);
      await file.write(bytes);
      await shareAsync(file.uri, { mimeType: ZIP_MIME_TYPE, UTI: 'public.zip-archive' });
    },
    async clearCache() {
      for (const name of CACHE_DIRECTORY_NAMES) {
        const directory = new Directory(Paths.cache, name);
        if (directory.exists) directory.delete();
      }
    },
  };
}
