import * as fc from 'fast-check';

import { upsertEntries } from '@/lib/history/entries';
import { createSession, getDaysAgoIso } from '@/test/support/records';

import { createTestEntries } from './helpers';

test('upserting keeps the entries newest first, each id once', () => {
  const sessionsArbitrary = fc.uniqueArray(
    fc
      .tuple(fc.nat(15), fc.nat(5))
      .map(([id, dayCount]) => createSession({ id: `${id}`, startedAt: getDaysAgoIso(dayCount) })),
    { selector: ({ id }) => id },
  );

  const property = fc.property(sessionsArbitrary, sessionsArbitrary, (stored, sessions) => {
    const entries = upsertEntries(createTestEntries({ sessions: stored }), { sessions, walks: [] });

    const startTimes = entries.map((entry) => entry.startedAtMs);
    const expectedById = new Map([...stored, ...sessions].map((session) => [session.id, session]));
    expect(startTimes).toEqual(startTimes.toSorted((time, other) => other - time));
    expect(entries).toHaveLength(expectedById.size);
    expect(new Map(entries.map(({ id, session }) => [id, session]))).toEqual(expectedById);
  });

  fc.assert(property, { seed: 1 });
});
