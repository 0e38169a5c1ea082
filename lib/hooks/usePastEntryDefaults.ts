import { startOfHour } from 'date-fns/startOfHour';
import { subHours } from 'date-fns/subHours';
import { useState } from 'react';

import { useActiveDog } from './useDogs';
import { useHistoryFilter } from './useHistory';
import { useStores } from './useStores';

/** The dog that History shows, and a start early enough for an ordinary entry to have ended. */
export function usePastEntryDefaults() {
  const { clock } = useStores().services;
  const activeDog = useActiveDog();
  const dogId = useHistoryFilter().filter.dogId ?? activeDog?.id;
  const [startedAt] = useState(() => startOfHour(subHours(clock.getNowMs(), 1)));
  return { dogId, fields: { startedAt, durationSec: { minutes: '', seconds: '' }, note: '' } };
}
