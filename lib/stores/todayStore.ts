import { createStore } from 'zustand/vanilla';

import { getDayNumber } from '@/lib/history/days';

import type { StoreContext } from './storeContext';

interface TodayState {
  /** The current local day, as a day number. */
  today: number;
  timezoneOffsetMin: number;
  refreshToday(): void;
}

export type TodayStore = ReturnType<typeof createTodayStore>;

export function createTodayStore({ services }: StoreContext) {
  function readClock() {
    const nowMs = services.clock.getNowMs();
    return { today: getDayNumber(nowMs), timezoneOffsetMin: new Date(nowMs).getTimezoneOffset() };
  }

  return createStore<TodayState>((set) => ({
    ...readClock(),
    refreshToday: () => set(readClock()),
  }));
}
