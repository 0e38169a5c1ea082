import { posix } from 'node:path';
import { Platform } from 'react-native';

export const CACHE_URI = 'file:///cache';
export const DOCUMENT_URI = 'file:///documents';
export const PICKED_DIRECTORY_URI =
  Platform.OS === 'android' ? 'content://provider/tree/backups' : 'file:///provider/backups';

function createInitialState() {
  return {
    /** Contents by URI. */
    files: new Map(),
    directories: new Set([CACHE_URI, DOCUMENT_URI, PICKED_DIRECTORY_URI]),
    isDiskFull: false,
    directoryPickerError: null,
  };
}

export const fileSystemState = createInitialState();

export function resetFileSystem() {
  Object.assign(fileSystemState, createInitialState());
}

export function addFile(uri, bytes) {
  fileSystemState.directories.add(posix.dirname(uri));
  fileSystemState.files.set(uri, Buffer.from(bytes));
  return uri;
}

export function listFileUris() {
  return [...fileSystemState.files.keys()];
}

export function cancelDirectoryPicker() {
  const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
  fileSystemState.directoryPickerError = Object.assign(new Error('Cancelled.'), { code });
}

class FileSystemEntry {
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    this.name = posix.basename(this.uri);
  }

  assertExists() {
    if (!this.exists) throw new Error(`${this.uri} does not exist.`);
  }
}

export class File extends FileSystemEntry {
  get exists() {
    return fileSystemState.files.has(this.uri);
  }

  get size() {
    return fileSystemState.files.get(this.uri)?.length ?? 0;
  }

  async write(content, options) {
    new Directory(posix.dirname(this.uri)).assertExists();
    await Promise.resolve();
    if (fileSystemState.isDiskFull) throw new Error('No space left on device.');
    addFile(this.uri, Buffer.from(content, options?.encoding));
  }

  async bytes() {
    this.assertExists();
    return Uint8Array.from(fileSystemState.files.get(this.uri));
  }

  async base64() {
    return Buffer.from(await this.bytes()).toString('base64');
  }

  delete() {
    this.assertExists();
    fileSystemState.files.delete(this.uri);
  }
}

export class Directory extends FileSystemEntry {
  static async pickDirectoryAsync() {
    if (fileSystemState.directoryPickerError) throw fileSystemState.directoryPickerError;
    return new Directory(PICKED_DIRECTORY_URI);
  }

  get exists() {
    return fileSystemState.directories.has(this.uri);
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists.`);
    fileSystemState.directories.add(this.uri);
  }

  createFile(name, mimeType) {
    let file = new File(this, name);
    if (Platform.OS === 'ios' && file.exists) throw new Error(`${file.uri} already exists.`);
    // An Android provider adds the extension of the MIME type and numbers a duplicate name.
    if (Platform.OS === 'android' && mimeType !== 'application/zip') {
      file = new File(this, `${name}.txt`);
    }
    if (file.exists) file = new File(this, name.replace('.zip', ' (1).zip'));
    addFile(file.uri, []);
    return file;
  }

  list() {
    this.assertExists();
    return listFileUris()
      .filter((uri) => posix.dirname(uri) === this.uri)
      .map((uri) => new File(uri));
  }

  delete() {
    this.list().forEach((file) => file.delete());
    fileSystemState.directories.delete(this.uri);
  }
}

export const Paths = { cache: new Directory(CACHE_URI), document: new Directory(DOCUMENT_URI) };
