import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useStores } from './useStores';

const CLOCK_POLL_INTERVAL_MS = 5000;
const WALK_POLL_INTERVAL_MS = 2500;

/** The work that only a timer can trigger. The stores catch up on return from the background. */
export function useForegroundTimers(): void {
  const { services, clickerStore, locationAccessStore, todayStore, walkStore } = useStores();

  // Polling, unlike a timeout to midnight, stays right when the clock or the time zone changes.
  useEffect(() => {
    const interval = setInterval(() => {
      todayStore.getState().refreshToday();
      clickerStore.getState().endSessionIfIdle();
    }, CLOCK_POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [clickerStore, todayStore]);

  // No event reports that GPS was switched off, and no sample arrives to drive a checkpoint then.
  const isWalking = useStore(walkStore, (state) => state.walk?.state === 'active');
  useEffect(() => {
    if (!isWalking) return;
    const interval = setInterval(() => {
      walkStore.getState().checkpointWalk();
      if (services.system.isForeground()) void locationAccessStore.getState().refreshAccess();
    }, WALK_POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [services, locationAccessStore, walkStore, isWalking]);
}
