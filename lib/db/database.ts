import { Mutex } from 'async-mutex';
import { z } from 'zod';

import type { Services } from '@/lib/services/services';
import { ignoreError } from '@/utils/ignoreError';

import {
  getKeyGeneration,
  getStorageKey,
  listGenerations,
  MANIFEST_KEY,
  QUARANTINE_PREFIX,
} from './keys';
import { createObjectParser, type Parser } from './parseStored';

export const STORAGE_FORMAT_VERSION = 1;

const parseFormatVersion = createObjectParser(z.object({ formatVersion: z.number() }));
const parseManifest = createObjectParser(
  z.object({ formatVersion: z.literal(STORAGE_FORMAT_VERSION), generation: z.int().min(1) }),
);

export class NewerStorageFormatError extends Error {
  constructor(formatVersion: number) {
    super(`Stored formatVersion ${formatVersion} is newer than ${STORAGE_FORMAT_VERSION}`);
  }
}

/** Android accepts a larger value, and then fails every read of it. */
const MAX_VALUE_BYTES = 2_000_000;
const MAX_BYTES_PER_CODE_UNIT = 3;

function serializeValue(valueName: string, value: unknown): string {
  const text = JSON.stringify(value);
  const canExceedLimit = text.length * MAX_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES;
  if (canExceedLimit && new TextEncoder().encode(text).length > MAX_VALUE_BYTES) {
    throw new RangeError(`The value of ${valueName} exceeds ${MAX_VALUE_BYTES} bytes`);
  }
  return text;
}

/** A rejected write can still take effect: iOS changes its in-memory copy before the file. */
async function writeOrRevert<Value>(
  write: (value: Value) => Promise<void>,
  value: Value,
  previousValue: Value,
): Promise<void> {
  try {
    await write(value);
  } catch (error) {
    // The caller acts on the first error.
    await write(previousValue).catch(ignoreError);
    throw error;
  }
}

export type Database = ReturnType<typeof createDatabase>;

/** Named JSON values in the current generation. Every operation runs in call order. */
export function createDatabase(
  { storage, random }: Pick<Services, 'storage' | 'random'>,
  onQuarantine: () => void,
) {
  const mutex = new Mutex();
  let currentGeneration: number | null = null;

  function getGeneration(): number {
    if (currentGeneration === null) throw new Error('The database is not open');
    return currentGeneration;
  }

  function getKey(valueName: string): string {
    return getStorageKey(getGeneration(), valueName);
  }

  function writeManifest(generation: number): Promise<void> {
    const manifest = { formatVersion: STORAGE_FORMAT_VERSION, generation };
    return storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
  }

  async function quarantineText(generation: number, valueName: string, text: string) {
    const quarantineName = `${QUARANTINE_PREFIX}${valueName}:${random.createUuid()}`;
    await storage.setItem(getStorageKey(generation, quarantineName), text);
    onQuarantine();
  }

  async function readGeneration(): Promise<number> {
    const text = await storage.getItem(MANIFEST_KEY);
    if (text !== null) {
      const formatVersion = parseFormatVersion(text).value?.formatVersion ?? 0;
      if (formatVersion > STORAGE_FORMAT_VERSION) throw new NewerStorageFormatError(formatVersion);
      const manifest = parseManifest(text).value;
      if (manifest) return manifest.generation;
    }
    // With no usable manifest, the oldest generation is the one that was written completely.
    const generations = listGenerations(await storage.getAllKeys());
    const generation = generations.length > 0 ? Math.min(...generations) : 1;
    if (text !== null) await quarantineText(generation, 'manifest', text);
    await writeManifest(generation);
    return generation;
  }

  function writeValue(valueName: string, value: unknown): Promise<void> {
    const key = getKey(valueName);
    return value === null
      ? storage.removeItems([key])
      : storage.setItem(key, serializeValue(valueName, value));
  }

  async function readValue<Value>(valueName: string, parse: Parser<Value>): Promise<Value | null> {
    const text = await storage.getItem(getKey(valueName));
    if (text === null) return null;
    const { value, isIntact } = parse(text);
    if (!isIntact) {
      await quarantineText(getGeneration(), valueName, text);
      await writeValue(valueName, value);
    }
    return value;
  }

  return {
    open: () =>
      mutex.runExclusive(async () => {
        currentGeneration = null;
        currentGeneration = await readGeneration();
      }),

    read: <Value>(valueName: string, parse: Parser<Value>) =>
      mutex.runExclusive(() => readValue(valueName, parse)),

    /** A null `value` removes the key. */
    write: (valueName: string, value: unknown) =>
      mutex.runExclusive(() => writeValue(valueName, value)),

    update: <Value>(
      valueName: string,
      parse: Parser<Value>,
      transform: (value: Value | null) => Value | null,
    ) =>
      mutex.runExclusive(async () => {
        const storedValue = await readValue(valueName, parse);
        const write = (value: Value | null) => writeValue(valueName, value);
        await writeOrRevert(write, transform(storedValue), storedValue);
      }),

    listValueNames: (namePrefix: string) =>
      mutex.runExclusive(async () => {
        const keyPrefix = getKey(namePrefix);
        const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
        return keys.map((key) => key.slice(getKey('').length));
      }),

    /** The manifest write is the commit point: before it, a restart finds the old generation. */
    switchGeneration: (valuesByName: Map<string, unknown>) =>
      mutex.runExclusive(async () => {
        const usedGenerations = listGenerations(await storage.getAllKeys());
        const generation = Math.max(getGeneration(), ...usedGenerations) + 1;
        for (const [valueName, value] of valuesByName) {
          const text = serializeValue(valueName, value);
          await storage.setItem(getStorageKey(generation, valueName), text);
        }
        await writeOrRevert(writeManifest, generation, getGeneration());
        currentGeneration = generation;
      }),

    deleteOtherGenerations: () =>
      mutex.runExclusive(async () => {
        const currentPrefix = getKey('');
        const staleKeys = (await storage.getAllKeys()).filter(
          (key) => getKeyGeneration(key) !== undefined && !key.startsWith(currentPrefix),
        );
        if (staleKeys.length > 0) await storage.removeItems(staleKeys);
      }),
  };
}
