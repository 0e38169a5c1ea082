import type { Units } from '@/lib/db/schema';

import { METRES_PER_UNIT } from './formatDistance';

/** `m:ss` per km or per mile. Rounding comes first, so the seconds never read 60. */
export function formatPace(paceSecPerKm: number, units: Units): string {
  const paceSec = Math.round((paceSecPerKm * METRES_PER_UNIT[units]) / METRES_PER_UNIT.km);
  return `${Math.floor(paceSec / 60)}:${String(paceSec % 60).padStart(2, '0')}`;
}
