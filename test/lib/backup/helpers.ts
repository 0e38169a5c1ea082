import { randomBytes, randomUUID } from 'node:crypto';

import { readBackupArchive } from '@/lib/backup/archive';
import { createBackupFile, openBackupFile } from '@/lib/backup/backupFile';
import { createFakeCipher } from '@/test/fakes/fakeCipher';
import { CREATED_AT, createBackupContent, PASSPHRASE } from '@/test/fixtures/backupContent';

const random = {
  createUuid: randomUUID,
  getRandomBytes: async (byteCount) => new Uint8Array(randomBytes(byteCount)),
};

export function createTestBackup(options = {}) {
  return createBackupFile({
    content: createBackupContent(),
    passphrase: PASSPHRASE,
    createdAt: CREATED_AT,
    appVersion: '1.0.0',
    cipher: createFakeCipher(),
    random,
    ...options,
  });
}

export async function openTestBackup(bytes, options = {}) {
  return openBackupFile({
    archive: readBackupArchive(bytes),
    passphrase: PASSPHRASE,
    cipher: createFakeCipher(),
    ...options,
  });
}

export function matchBackupError(code, messagePart = '') {
  return expect.objectContaining({
    name: 'BackupError',
    code,
    message: expect.stringContaining(messagePart),
  });
}
