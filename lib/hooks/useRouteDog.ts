import { useLocalSearchParams } from 'expo-router';

import type { Dog } from '@/lib/db/schema';

import { useDog } from './useDogs';
import { useLastDefined } from './useLastDefined';

/** The dog that the route's `dogId` parameter names. */
export function useRouteDog(): Dog | undefined {
  return useLastDefined(useDog(useLocalSearchParams<{ dogId: string }>().dogId));
}
