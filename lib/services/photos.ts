export interface PhotoService {
  /**
   * Opens the gallery. Resolves to a base64 JPEG of at most 1024 px a side with no EXIF data, or
   * to null when the user cancels. Leaves no file behind.
   */
  pickPhoto(): Promise<string | null>;
  writePhoto(fileName: string, jpegBase64: string): Promise<void>;
  /** Resolves to the base64 JPEG, or to null when the file is missing. */
  readPhoto(fileName: string): Promise<string | null>;
  /** Does nothing when the file is missing. */
  deletePhoto(fileName: string): Promise<void>;
  listPhotos(): Promise<string[]>;
  /** A URI for an Image source. The file may be missing. */
  getPhotoUri(fileName: string): string;
}
