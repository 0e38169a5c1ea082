import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoService } from '../photos';

const MAX_SIDE_PX = 1024;
const JPEG_QUALITY = 0.8;

/** Encoding from decoded pixels drops the EXIF data, which can hold coordinates. */
async function saveDownscaledJpeg(sourceFile: File): Promise<File> {
  const context = ImageManipulator.manipulate(sourceFile.uri, {
    maxWidth: MAX_SIDE_PX,
    maxHeight: MAX_SIDE_PX,
  });
  const image = await context.renderAsync().finally(() => context.release());
  const { uri } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  return new File(uri);
}

export function createPhotoService(): PhotoService {
  const photoDirectory = new Directory(Paths.document, 'photos');

  return {
    async pickPhoto() {
      // Without `allowsEditing`, both platforms use a system picker that needs no permission.
      const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
      const asset = assets?.[0];
      if (!asset) return null;

      const pickedFile = new File(asset.uri);
      const jpegFile = await saveDownscaledJpeg(pickedFile).finally(() => pickedFile.delete());
      return jpegFile.base64().finally(() => jpegFile.delete());
    },
    async writePhoto(fileName, jpegBase64) {
      photoDirectory.create({ idempotent: true });
      await new File(photoDirectory, fileName).write(jpegBase64, { encoding: 'base64' });
    },
    async readPhoto(fileName) {
      const file = new File(photoDirectory, fileName);
      return file.exists ? file.base64() : null;
    },
    async deletePhoto(fileName) {
      const file = new File(photoDirectory, fileName);
      if (file.exists) file.delete();
    },
    async listPhotos() {
      return photoDirectory.exists ? photoDirectory.list().map((file) => file.name) : [];
    },
    getPhotoUri: (fileName) => new File(photoDirectory, fileName).uri,
  };
}
