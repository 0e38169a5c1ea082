import { getRandomBytesAsync, randomUUID } from 'expo-crypto';

import type { RandomService } from '../random';

export function createRandomService(): RandomService {
  return {
    createUuid: randomUUID,
    // The synchronous `getRandomBytes` can fall back to `Math.random` in development.
    getRandomBytes: getRandomBytesAsync,
  };
}
