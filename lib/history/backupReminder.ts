import type { HistoryEntry } from './entries';
import { getDayNumber } from './days';

const REMINDER_INTERVAL_DAYS = 30;

/** With no backup yet, the 30 days count from the first entry, so a new user is not reminded. */
export function isBackupDue(
  entries: readonly HistoryEntry[],
  lastBackupAt: string | undefined,
  today: number,
): boolean {
  const newestEntry = entries[0];
  const oldestEntry = entries.at(-1);
  if (!newestEntry || !oldestEntry) return false;
  if (lastBackupAt === undefined) return today - oldestEntry.dayNumber >= REMINDER_INTERVAL_DAYS;

  const lastBackupAtMs = Date.parse(lastBackupAt);
  return (
    newestEntry.startedAtMs > lastBackupAtMs &&
    today - getDayNumber(lastBackupAtMs) >= REMINDER_INTERVAL_DAYS
  );
}
