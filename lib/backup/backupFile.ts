import { format } from 'date-fns/format';

import type { Cipher } from '@/lib/services/cipher';
import type { RandomService } from '@/lib/services/random';

import { assertPayloadSize, writeBackupArchive, type BackupArchive } from './archive';
import { BackupError } from './backupError';
import { FORMAT_VERSION, IV_BYTES, SALT_BYTES } from './meta';
import { decodePayload, encodePayload, type BackupContent } from './payload';

export const MIN_PASSPHRASE_LENGTH = 8;

export type CreateStep = 'validating' | 'derivingKey' | 'encrypting';
export type OpenStep = 'derivingKey' | 'decrypting' | 'validating';

/** Awaited before each step's work. An error that it throws cancels the operation unchanged. */
export type StepListener<Step> = (step: Step) => Promise<void> | void;

export interface CreateBackupOptions {
  content: BackupContent;
  passphrase: string;
  /** An ISO 8601 date-time. */
  createdAt: string;
  appVersion: string;
  cipher: Cipher;
  random: RandomService;
  onStep?: StepListener<CreateStep>;
}

export interface OpenBackupOptions {
  archive: BackupArchive;
  passphrase: string;
  cipher: Cipher;
  onStep?: StepListener<OpenStep>;
}

export async function createBackupFile({
  content,
  passphrase,
  createdAt,
  appVersion,
  cipher,
  random,
  onStep,
}: CreateBackupOptions): Promise<Uint8Array> {
  if (passphrase.length < MIN_PASSPHRASE_LENGTH) {
    throw new RangeError(`passphrase must have at least ${MIN_PASSPHRASE_LENGTH} characters`);
  }

  await onStep?.('validating');
  const plaintext = encodePayload(content);
  assertPayloadSize(plaintext.length);

  await onStep?.('derivingKey');
  const salt = await random.getRandomBytes(SALT_BYTES);
  const iv = await random.getRandomBytes(IV_BYTES);
  const key = await cipher.deriveKey(passphrase, salt);

  await onStep?.('encrypting');
  return writeBackupArchive({
    meta: { formatVersion: FORMAT_VERSION, createdAt, appVersion, salt, iv },
    ciphertext: cipher.encrypt(key, iv, plaintext),
  });
}

function decryptArchive(archive: BackupArchive, key: Uint8Array, cipher: Cipher): Uint8Array {
  try {
    return cipher.decrypt(key, archive.meta.iv, archive.ciphertext);
  } catch (cause) {
    throw new BackupError('wrongPassphrase', 'Wrong passphrase or damaged file', { cause });
  }
}

/** Resolves to validated content that is ready to store. No dog in it has a `photoUri`. */
export async function openBackupFile({
  archive,
  passphrase,
  cipher,
  onStep,
}: OpenBackupOptions): Promise<BackupContent> {
  await onStep?.('derivingKey');
  const key = await cipher.deriveKey(passphrase, archive.meta.salt);

  await onStep?.('decrypting');
  const plaintext = decryptArchive(archive, key, cipher);

  await onStep?.('validating');
  const { dataset, photos } = decodePayload(plaintext);
  const settings = { ...dataset.settings, lastBackupAt: archive.meta.createdAt };
  return { dataset: { ...dataset, settings }, photos };
}

/** Includes the seconds, because iOS refuses to create a file whose name already exists. */
export function getBackupFileName(createdAt: Date): string {
  return `clickwag-backup-${format(createdAt, 'yyyy-MM-dd-HHmmss')}.zip`;
}
