import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import {
  createEntries,
  getRecords,
  type HistoryEntry,
  type HistoryRecords,
  upsertEntries,
} from '@/lib/history/entries';
import { removeById } from '@/utils/collections';

import type { DogStore } from './dogStore';
import type { StoreContext } from './storeContext';
import type { TodayStore } from './todayStore';

interface HistoryState {
  status: 'loading' | 'ready' | 'error';
  /** Every dog's entries, newest first. Empty unless `status` is `ready`. */
  entries: HistoryEntry[];
  /** Reports a failure through `status`. */
  loadHistory(): Promise<void>;
  /** Waits for the load, retries a failed one, and rejects rather than return a partial list. */
  getAllEntries(): Promise<HistoryEntry[]>;
  saveRecords(records: Partial<HistoryRecords>): Promise<void>;
  deleteRecords(records: Partial<HistoryRecords>): Promise<void>;
}

export function createHistoryStore({
  repository,
  dogStore,
  todayStore,
}: StoreContext & { dogStore: DogStore; todayStore: TodayStore }) {
  const mutex = new Mutex();

  const historyStore = createStore<HistoryState>((set, get) => {
    async function readEntries() {
      try {
        // The records of a quarantined dog stay in storage, but no screen can show them.
        const dogIds = new Set(dogStore.getState().dogs.map((dog) => dog.id));
        const entries: HistoryEntry[] = [];
        // A month at a time, so that a tap never waits for more than one month's work.
        for (const month of await repository.listHistoryMonths()) {
          const monthEntries = createEntries(await repository.loadHistoryMonth(month));
          entries.push(...monthEntries.filter(({ dogId }) => dogIds.has(dogId)));
        }
        set({ status: 'ready', entries });
      } catch {
        set({ status: 'error', entries: [] });
      }
    }

    function changeRecords(
      records: HistoryRecords,
      operation: 'upsert' | 'remove',
      applyToEntries: (entries: HistoryEntry[]) => HistoryEntry[],
    ) {
      return mutex.runExclusive(async () => {
        try {
          await repository.sessions[operation](records.sessions);
          await repository.walks[operation](records.walks);
        } catch (error) {
          // Several records can span shards, some of which were written before the failure.
          if (records.sessions.length + records.walks.length > 1) await readEntries();
          throw error;
        }
        if (get().status === 'ready') set({ entries: applyToEntries(get().entries) });
      });
    }

    return {
      status: 'loading',
      entries: [],

      loadHistory() {
        set({ status: 'loading', entries: [] });
        return mutex.runExclusive(readEntries);
      },

      getAllEntries: () =>
        mutex.runExclusive(async () => {
          if (get().status !== 'ready') await readEntries();
          if (get().status !== 'ready') throw new Error('The history could not be read');
          return get().entries;
        }),

      saveRecords: ({ sessions = [], walks = [] }) =>
        changeRecords({ sessions, walks }, 'upsert', (entries) =>
          upsertEntries(entries, { sessions, walks }),
        ),

      deleteRecords: ({ sessions = [], walks = [] }) =>
        changeRecords({ sessions, walks }, 'remove', (entries) =>
          removeById(entries, [...sessions, ...walks]),
        ),
    };
  });

  // Each entry caches its local day, which depends on the time zone.
  todayStore.subscribe((state, previousState) => {
    if (state.timezoneOffsetMin === previousState.timezoneOffsetMin) return;
    historyStore.setState(({ entries }) => ({ entries: createEntries(getRecords(entries)) }));
  });

  return historyStore;
}
