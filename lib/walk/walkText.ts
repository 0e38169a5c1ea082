import type { ActiveWalk, Dog } from '@/lib/db/schema';
import type { Locale } from '@/lib/i18n/locale';
import type { WalkNotification } from '@/lib/services/location';
import { formatDistance } from '@/utils/formatDistance';
import { formatDuration } from '@/utils/formatDuration';
import { formatNameList, joinDetails } from '@/utils/formatText';

import { getActiveDurationSec, getWalkDogIds } from './activeWalk';

export function getWalkDogs(walk: ActiveWalk, dogs: readonly Dog[]): Dog[] {
  const dogIds = getWalkDogIds(walk);
  return dogs.filter((dog) => dogIds.includes(dog.id));
}

/** The text of the Android notification and of the bar above the tabs. */
export function describeWalk(
  walk: ActiveWalk,
  dogs: readonly Dog[],
  nowMs: number,
  locale: Locale,
): WalkNotification {
  return {
    title: locale.t('walk.walkingWith', { names: formatNameList(getWalkDogs(walk, dogs), locale) }),
    body: joinDetails(
      formatDistance(walk.distanceM, locale),
      formatDuration(getActiveDurationSec(walk, nowMs)),
    ),
  };
}
