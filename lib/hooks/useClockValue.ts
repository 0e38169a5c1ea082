import { useCallback, useSyncExternalStore } from 'react';

import { useStores } from './useStores';

/** Shorter than a second, so that a displayed second is never skipped. */
const TICK_INTERVAL_MS = 250;

/** A value derived from the current time. The caller re-renders only when the value changes. */
export function useClockValue<Value extends number | string>(
  getValue: (nowMs: number) => Value,
  isTicking: boolean,
): Value {
  const { clock } = useStores().services;
  const subscribe = useCallback(
    (onTick: () => void) => {
      const interval = isTicking ? setInterval(onTick, TICK_INTERVAL_MS) : undefined;
      return () => clearInterval(interval);
    },
    [isTicking],
  );
  return useSyncExternalStore(subscribe, () => getValue(clock.getNowMs()));
}
