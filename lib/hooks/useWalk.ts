import type { ActiveWalk } from '@/lib/db/schema';
import { getActiveDurationSec } from '@/lib/walk/activeWalk';
import { getWalkDogs } from '@/lib/walk/walkText';
import { formatNameList } from '@/utils/formatText';

import { useClockValue } from './useClockValue';
import { useDogs } from './useDogs';
import { useIsNarrowScreen } from './useScreenSize';
import { useLocale } from './useSettings';

export function useWalkDurationSec(walk: ActiveWalk): number {
  return useClockValue((nowMs) => getActiveDurationSec(walk, nowMs), walk.state === 'active');
}

/** "Walking with Luna", or the names alone where the sentence would push them out of view. */
export function useWalkTitle(walk: ActiveWalk): string {
  const locale = useLocale();
  const dogs = getWalkDogs(walk, useDogs());
  const names = formatNameList(dogs, locale);
  const hasRoom = !useIsNarrowScreen() && dogs.length === 1;
  return hasRoom ? locale.t('walk.walkingWith', { names }) : names;
}
