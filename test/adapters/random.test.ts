import { z } from 'zod';

import { createRandomService } from '@/lib/services/expo/random';

// The synchronous `getRandomBytes` is absent, so an adapter that uses it fails.
jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID } = jest.requireActual('node:crypto');
  return {
    randomUUID,
    getRandomBytesAsync: async (byteCount) => Uint8Array.from(randomBytes(byteCount)),
  };
});

test('creates a UUID', () => {
  expect(z.uuid().safeParse(createRandomService().createUuid()).success).toBe(true);
});

test('resolves to the requested number of bytes', async () => {
  await expect(createRandomService().getRandomBytes(16)).resolves.toHaveLength(16);
});
