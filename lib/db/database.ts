import { Mutex } from 'async-mutex';
import { z } from 'zod';

import type { Services } from '@/lib/services/services';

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
      : storage.setItem(key, JSON.stringify(value));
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
      mutex.runExclusive(async () =>
        writeValue(valueName, transform(await readValue(valueName, parse))),
      ),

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
          await storage.setItem(getStorageKey(generation, valueName), JSON.stringify(value));
        }
        await writeManifest(generation);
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
