import { filterByDog, type HistoryEntry } from './entries';

export const ENTRY_TYPE_FILTERS = ['all', 'session', 'walk'] as const;
export const PERIODS = [7, 30, 90, 'all'] as const;

export type EntryTypeFilter = (typeof ENTRY_TYPE_FILTERS)[number];
/** A number of days that ends today, or all time. */
export type Period = (typeof PERIODS)[number];

export interface HistoryFilter {
  /** Null means all dogs. */
  dogId: string | null;
  type: EntryTypeFilter;
  period: Period;
}

/** For all dogs, a walk with several dogs appears once. */
export function filterByScope(
  entries: readonly HistoryEntry[],
  dogId: string | null,
): HistoryEntry[] {
  if (dogId !== null) return filterByDog(entries, dogId);
  const seenGroupIds = new Set<string>();
  return entries.filter(({ walkGroupId }) => {
    if (walkGroupId === undefined) return true;
    const isFirstOfGroup = !seenGroupIds.has(walkGroupId);
    seenGroupIds.add(walkGroupId);
    return isFirstOfGroup;
  });
}

export function filterByType(
  entries: readonly HistoryEntry[],
  type: EntryTypeFilter,
): readonly HistoryEntry[] {
  return type === 'all' ? entries : entries.filter((entry) => entry.type === type);
}

export function filterByPeriod(
  entries: readonly HistoryEntry[],
  period: Period,
  today: number,
): readonly HistoryEntry[] {
  if (period === 'all') return entries;
  const endIndex = entries.findIndex((entry) => entry.dayNumber <= today - period);
  return endIndex === -1 ? entries : entries.slice(0, endIndex);
}

export interface EntryScope {
  dogIds: string[];
  type: HistoryEntry['type'];
  dayNumber: number;
}

/** The smallest change to `filter` that makes it include the entry. */
export function widenFilter(
  filter: HistoryFilter,
  entry: EntryScope,
  today: number,
): HistoryFilter {
  const includesDay = (period: Period) => period === 'all' || entry.dayNumber > today - period;
  const includesDog = filter.dogId === null || entry.dogIds.includes(filter.dogId);
  return {
    dogId: includesDog ? filter.dogId : null,
    type: filter.type === entry.type ? filter.type : 'all',
    period: [filter.period, ...PERIODS].find(includesDay) ?? 'all',
  };
}
