import { createStore } from 'zustand/vanilla';

import { getActiveDog } from '@/lib/dogs/activeDog';
import { type EntryScope, type HistoryFilter, widenFilter } from '@/lib/history/filter';

import type { DataStores } from './dataStores';

interface HistoryFilterState {
  filter: HistoryFilter;
  updateFilter(changes: Partial<HistoryFilter>): void;
  /** Widens the filter, so that an entry that was just added is not taken for lost. */
  revealEntry(entry: EntryScope): void;
}

export function createHistoryFilterStore({ dogStore, settingsStore, todayStore }: DataStores) {
  const filterStore = createStore<HistoryFilterState>((set, get) => ({
    filter: { dogId: null, type: 'all', period: 7 },
    updateFilter: (changes) => set({ filter: { ...get().filter, ...changes } }),
    revealEntry: (entry) =>
      set({ filter: widenFilter(get().filter, entry, todayStore.getState().today) }),
  }));

  let followedDogId: string | null = null;

  /** The filter moves to the active dog when that changes, or when the filtered dog is deleted. */
  function followActiveDog() {
    const { dogs } = dogStore.getState();
    const { filter, updateFilter } = filterStore.getState();
    const activeDogId =
      getActiveDog(dogs, settingsStore.getState().settings.activeDogId)?.id ?? null;
    const isFilteredDogDeleted =
      filter.dogId !== null && !dogs.some(({ id }) => id === filter.dogId);
    if (activeDogId === followedDogId && !isFilteredDogDeleted) return;
    followedDogId = activeDogId;
    updateFilter({ dogId: followedDogId });
  }

  dogStore.subscribe(followActiveDog);
  settingsStore.subscribe(followActiveDog);
  return filterStore;
}
