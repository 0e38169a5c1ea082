import { unzipSync, zipSync, type UnzipFileFilter, type UnzipFileInfo } from 'fflate';

import { BackupError } from './backupError';
import { decodeMeta, encodeMeta, META_ENTRY_NAME, type BackupMeta } from './meta';

export const MAX_BACKUP_BYTES = 50 * 1024 * 1024;
export const DATA_ENTRY_NAME = 'data.enc';

const GCM_TAG_BYTES = 16;
/** Covers meta.json, the tag and the zip headers, also after another tool has re-zipped the file. */
const ARCHIVE_OVERHEAD_BYTES = 64 * 1024;
/** Fixed, because a zip cannot hold a date before 1980 and the phone's clock may be wrong. */
const ENTRY_MODIFIED_AT = '2000-01-01T00:00:00';

export interface BackupArchive {
  meta: BackupMeta;
  /** The AES-GCM ciphertext followed by its tag. */
  ciphertext: Uint8Array;
}

function assertWithinSizeLimit(subject: string, sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupError(
      'tooLarge',
      `${subject} is ${sizeBytes} bytes, above the limit of ${MAX_BACKUP_BYTES} bytes`,
    );
  }
}

/** Takes only the size, so that a caller can refuse a file before reading it into memory. */
export function assertBackupSize(sizeBytes: number): void {
  if (sizeBytes === 0) throw new BackupError('emptyFile', 'The file is empty');
  assertWithinSizeLimit('The file', sizeBytes);
}

/** Throws when the archive of a payload of `payloadBytes` could be too large to restore. */
export function assertPayloadSize(payloadBytes: number): void {
  assertWithinSizeLimit('The backup', payloadBytes + ARCHIVE_OVERHEAD_BYTES);
}

function unzipEntries(bytes: Uint8Array, filter: UnzipFileFilter) {
  try {
    return unzipSync(bytes, { filter });
  } catch (cause) {
    throw new BackupError('notBackup', 'The file is not a zip archive, or is damaged', { cause });
  }
}

/** Reads the central directory and inflates nothing. */
function listEntries(bytes: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unzipEntries(bytes, (entry) => {
    entries.push(entry);
    return false;
  });
  return entries;
}

function readEntry(bytes: Uint8Array, entryPath: string): Uint8Array {
  const content = unzipEntries(bytes, ({ name }) => name === entryPath)[entryPath];
  if (!content) throw new BackupError('notBackup', `The zip archive has no ${entryPath}`);
  return content;
}

/** Returns the path prefix of the two entries, which is empty unless the file was re-zipped. */
function findBackupDirectory(entries: UnzipFileInfo[]): string {
  const entryPaths = new Set(entries.map(({ name }) => name));
  const metaDirectories = [...entryPaths]
    .filter((path) => path.split(/[/\\]/).pop() === META_ENTRY_NAME)
    .map((path) => path.slice(0, -META_ENTRY_NAME.length));
  const backupDirectories = metaDirectories.filter((directory) =>
    entryPaths.has(directory + DATA_ENTRY_NAME),
  );
  if (backupDirectories.length > 1) {
    throw new BackupError(
      'notBackup',
      `The zip archive holds ${backupDirectories.length} backups, expected 1`,
    );
  }
  // A newer format may have no data.enc, and its meta.json must still be read for the version.
  return backupDirectories[0] ?? metaDirectories[0] ?? '';
}

export function readBackupArchive(bytes: Uint8Array): BackupArchive {
  assertBackupSize(bytes.length);

  const entries = listEntries(bytes);
  const directory = findBackupDirectory(entries);
  const metaPath = directory + META_ENTRY_NAME;
  const dataPath = directory + DATA_ENTRY_NAME;

  const declaredBytes = entries
    .filter(({ name }) => name === metaPath || name === dataPath)
    .reduce((totalBytes, { originalSize }) => totalBytes + originalSize, 0);
  assertWithinSizeLimit('The declared unpacked size', declaredBytes);

  const meta = decodeMeta(readEntry(bytes, metaPath));
  const ciphertext = readEntry(bytes, dataPath);
  if (ciphertext.length < GCM_TAG_BYTES) {
    throw new BackupError(
      'notBackup',
      `${dataPath} is ${ciphertext.length} bytes, shorter than its ${GCM_TAG_BYTES}-byte tag`,
    );
  }
  return { meta, ciphertext };
}

export function writeBackupArchive({ meta, ciphertext }: BackupArchive): Uint8Array {
  // Level 0, because ciphertext does not compress.
  return zipSync(
    { [META_ENTRY_NAME]: encodeMeta(meta), [DATA_ENTRY_NAME]: ciphertext },
    { level: 0, mtime: ENTRY_MODIFIED_AT },
  );
}
