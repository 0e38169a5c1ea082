import { z } from 'zod';

import { dateTimeSchema } from '@/lib/db/schema';

import { BackupError } from './backupError';
import { decodeJson, encodeJson, parseFields, type JsonSource } from './json';

export const META_ENTRY_NAME = 'meta.json';
export const FORMAT_VERSION = 1;
export const SALT_BYTES = 16;
export const IV_BYTES = 12;

const META_SOURCE: JsonSource = { entryName: META_ENTRY_NAME, errorCode: 'notBackup' };

export interface BackupMeta {
  formatVersion: number;
  createdAt: string;
  appVersion: string;
  salt: Uint8Array;
  iv: Uint8Array;
}

function encodeBase64(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes));
}

function decodeBase64(base64: string): Uint8Array {
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

function createBytesSchema(byteCount: number) {
  return z
    .base64()
    .transform(decodeBase64)
    .refine((bytes) => bytes.length === byteCount, `expected ${byteCount} bytes`);
}

const versionSchema = z.object({ formatVersion: z.int().min(1) });

const metaSchema = versionSchema.extend({
  createdAt: dateTimeSchema,
  appVersion: z.string(),
  salt: createBytesSchema(SALT_BYTES),
  iv: createBytesSchema(IV_BYTES),
});

export function encodeMeta(meta: BackupMeta): Uint8Array {
  return encodeJson({ ...meta, salt: encodeBase64(meta.salt), iv: encodeBase64(meta.iv) });
}

export function decodeMeta(bytes: Uint8Array): BackupMeta {
  const json = decodeJson(bytes, META_SOURCE);

  // The version comes first, because a newer format may change every other field.
  const { formatVersion } = parseFields(versionSchema, json, META_SOURCE);
  if (formatVersion > FORMAT_VERSION) {
    throw new BackupError(
      'newerFormat',
      `formatVersion ${formatVersion} is newer than the supported version ${FORMAT_VERSION}`,
    );
  }
  return parseFields(metaSchema, json, META_SOURCE);
}
