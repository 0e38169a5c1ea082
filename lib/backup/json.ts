import { strFromU8, strToU8 } from 'fflate';
import type { z } from 'zod';

import { BackupError, type BackupErrorCode } from './backupError';

/** The zip entry that a value comes from, and the error code for an invalid value in it. */
export interface JsonSource {
  entryName: string;
  errorCode: BackupErrorCode;
}

export function encodeJson(value: unknown): Uint8Array {
  return strToU8(JSON.stringify(value));
}

export function decodeJson(bytes: Uint8Array, { entryName, errorCode }: JsonSource): unknown {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch (cause) {
    throw new BackupError(errorCode, `Invalid ${entryName}: the content is not JSON`, { cause });
  }
}

export function createFieldError(source: JsonSource, path: string, reason: string): BackupError {
  return new BackupError(source.errorCode, `Invalid ${source.entryName} at ${path}: ${reason}`);
}

function formatFieldPath(path: PropertyKey[]): string {
  const segments = path.map((key) => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`));
  return segments.join('').replace(/^\./, '') || 'the top level';
}

/** Throws a BackupError that names the first invalid field. */
export function parseFields<T>(schema: z.ZodType<T>, value: unknown, source: JsonSource): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  throw createFieldError(source, formatFieldPath(issue?.path ?? []), issue?.message ?? 'invalid');
}
