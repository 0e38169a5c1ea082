import type { ActiveWalk } from '@/lib/db/schema';
import { getActiveDurationSec } from '@/lib/walk/activeWalk';

import { useClockValue } from './useClockValue';

export function useWalkDurationSec(walk: ActiveWalk): number {
  return useClockValue((nowMs) => getActiveDurationSec(walk, nowMs), walk.state === 'active');
}
