export const MANIFEST_KEY = 'clickwag:manifest';
export const QUARANTINE_PREFIX = 'quarantine:';

const GENERATION_KEY_PATTERN = /^clickwag:g(\d+):/;

export function getStorageKey(generation: number, valueName: string): string {
  return `clickwag:g${generation}:${valueName}`;
}

/** Returns undefined for a key that belongs to no generation, such as the manifest. */
export function getKeyGeneration(key: string): number | undefined {
  const match = GENERATION_KEY_PATTERN.exec(key);
  return match ? Number(match[1]) : undefined;
}

export function listGenerations(keys: readonly string[]): number[] {
  return [...new Set(keys.map(getKeyGeneration))].filter((generation) => generation !== undefined);
}

/** `YYYY-MM` in UTC, so that a record stays in its shard when the time zone changes. */
export function getUtcMonth(dateTime: string): string {
  return (dateTime.endsWith('Z') ? dateTime : new Date(dateTime).toISOString()).slice(0, 7);
}
