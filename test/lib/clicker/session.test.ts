import { completeSession, getClicksPerMinute, getSessionDurationSec } from '@/lib/clicker/session';
import { createSession } from '@/test/support/records';

const { endedAt, ...sessionFields } = createSession();
const draft = { ...sessionFields, lastClickAt: endedAt };

test.each([
  [1, 9, undefined],
  [5, 10, 30],
  [10, 90, 7],
])('%i clicks in %i s are %s per minute', (clickCount, durationSec, expected) => {
  expect(getClicksPerMinute(clickCount, durationSec)).toBe(expected);
});

test('a session does not end before its start after the clock is set back', () => {
  const session = completeSession(draft, Date.parse(draft.startedAt) - 60_000);

  expect([session.endedAt, getSessionDurationSec(session)]).toEqual([draft.startedAt, 0]);
});

test('a blank note is left out', () => {
  expect(completeSession({ ...draft, note: ' \n' }, Date.parse(endedAt)).note).toBeUndefined();
});
