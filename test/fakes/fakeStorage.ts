import type { KeyValueStorage } from '@/lib/services/keyValueStorage';

import { createFaultInjector, type FaultOptions } from './faultInjector';

/** Android stores a larger value and then cannot read it back. */
export const MAX_VALUE_BYTES = 2 * 1024 * 1024;

export interface StorageWrite {
  key: string;
  /** Null for a removal. */
  value: string | null;
}

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** Every write that took effect, oldest first. */
  writeLog: StorageWrite[];
  failReads(options?: FaultOptions): void;
  /** With `isApplied`, a failing write takes effect and then rejects. */
  failWrites(options?: FaultOptions & { isApplied?: boolean }): void;
  clearFailures(): void;
  /** Blocks the reads of keys that contain `keyPart`. Returns the function that releases them. */
  holdReads(keyPart?: string): () => void;
}

export function createFakeStorage(): FakeStorage {
  const values = new Map<string, string>();
  const writeLog: StorageWrite[] = [];
  const readFaults = createFaultInjector('read');
  const writeFaults = createFaultInjector('write');
  let isFailingWriteApplied = false;
  let hold: { keyPart: string; released: Promise<void> } | null = null;

  async function applyWrites(writes: StorageWrite[]): Promise<void> {
    if (!isFailingWriteApplied) writeFaults.throwIfFailing();
    for (const { key, value } of writes) {
      if (value === null) values.delete(key);
      else values.set(key, value);
      writeLog.push({ key, value });
    }
    if (isFailingWriteApplied) writeFaults.throwIfFailing();
  }

  return {
    values,
    writeLog,
    async getAllKeys() {
      readFaults.throwIfFailing();
      return [...values.keys()];
    },
    async getItem(key) {
      if (hold && key.includes(hold.keyPart)) await hold.released;
      readFaults.throwIfFailing();
      const value = values.get(key) ?? null;
      if (value !== null && Buffer.byteLength(value) > MAX_VALUE_BYTES) {
        throw new Error(`The value of ${key} exceeds ${MAX_VALUE_BYTES} bytes`);
      }
      return value;
    },
    setItem: (key, value) => applyWrites([{ key, value }]),
    removeItems: (keys) => applyWrites(keys.map((key) => ({ key, value: null }))),
    failReads: readFaults.configure,
    failWrites({ isApplied = false, ...options } = {}) {
      isFailingWriteApplied = isApplied;
      writeFaults.configure(options);
    },
    clearFailures() {
      readFaults.clear();
      writeFaults.clear();
    },
    holdReads(keyPart = '') {
      let releaseReads!: () => void;
      hold = { keyPart, released: new Promise((resolve) => (releaseReads = resolve)) };
      return releaseReads;
    },
  };
}
