export type BackupErrorCode =
  'emptyFile' | 'notBackup' | 'newerFormat' | 'tooLarge' | 'wrongPassphrase' | 'invalidData';

/** Screens translate `code`. `message` is technical English that names the cause. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'BackupError';
    this.code = code;
  }
}
