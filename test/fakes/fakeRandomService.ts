import type { RandomService } from '@/lib/services/random';

/** Module state, so that the services of a restarted app repeat no id. */
let lastSequenceNumber = 0;

export function createSequentialUuid(): string {
  lastSequenceNumber += 1;
  return `00000000-0000-4000-8000-${lastSequenceNumber.toString(16).padStart(12, '0')}`;
}

export function createFakeRandomService(): RandomService {
  return {
    createUuid: createSequentialUuid,
    async getRandomBytes(byteCount) {
      lastSequenceNumber += 1;
      return Uint8Array.from({ length: byteCount }, (_, index) => lastSequenceNumber + index);
    },
  };
}
