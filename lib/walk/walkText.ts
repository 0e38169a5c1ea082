import type { ActiveWalk, Dog, Units } from '@/lib/db/schema';
import type { Locale } from '@/lib/i18n/locale';
import type { WalkNotification } from '@/lib/services/location';
import { formatDistance } from '@/utils/formatDistance';
import { formatDuration } from '@/utils/formatDuration';
import { formatPace } from '@/utils/formatPace';
import { formatNameList, joinDetails } from '@/utils/formatText';

import { getWalkDogIds } from './activeWalk';
import { getPaceSecPerKm } from './walkRecords';

export function getWalkDogs(walk: ActiveWalk, dogs: readonly Dog[]): Dog[] {
  const dogIds = getWalkDogIds(walk);
  return dogs.filter((dog) => dogIds.includes(dog.id));
}

/** The text of the Android notification and of the bar above the tabs. */
export function describeWalk(
  walk: ActiveWalk,
  dogs: readonly Dog[],
  durationSec: number,
  locale: Locale,
): WalkNotification {
  return {
    title: locale.t('walk.walkingWith', { names: formatNameList(getWalkDogs(walk, dogs), locale) }),
    body: joinDetails(formatDistance(walk.distanceM, locale), formatDuration(durationSec)),
  };
}

/** Undefined while the distance is too short for a pace. */
export function formatWalkPace(durationSec: number, distanceM: number, units: Units) {
  const paceSecPerKm = getPaceSecPerKm(durationSec, distanceM);
  return paceSecPerKm === undefined ? undefined : formatPace(paceSecPerKm, units);
}
