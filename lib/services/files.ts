export interface PickedFile {
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FileService {
  /** Opens the system file picker. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Asks the user for a directory and writes the zip file there. */
  saveZipFile(fileName: string, bytes: Uint8Array): Promise<'saved' | 'cancelled'>;
  /** Opens the share sheet, which does not report whether the user cancelled. */
  shareZipFile(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Deletes the copies that picking and sharing leave in the cache directory. */
  clearCache(): Promise<void>;
}
