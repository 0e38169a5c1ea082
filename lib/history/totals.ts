import type { HistoryEntry } from './entries';

export interface Totals {
  sessionCount: number;
  clickCount: number;
  walkCount: number;
  distanceM: number;
}

export function createEmptyTotals(): Totals {
  return { sessionCount: 0, clickCount: 0, walkCount: 0, distanceM: 0 };
}

export function addToTotals(totals: Totals, entry: HistoryEntry): void {
  if (entry.type === 'session') {
    totals.sessionCount += 1;
    totals.clickCount += entry.session.clickCount;
  } else {
    totals.walkCount += 1;
    totals.distanceM += entry.walk.distanceM;
  }
}

export function getTotals(entries: readonly HistoryEntry[]): Totals {
  const totals = createEmptyTotals();
  for (const entry of entries) addToTotals(totals, entry);
  return totals;
}
