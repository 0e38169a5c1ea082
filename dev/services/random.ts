import type { RandomService } from '@/lib/services/random';

export const random: RandomService = {
  createUuid: () => crypto.randomUUID(),
  getRandomBytes: async (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
};
