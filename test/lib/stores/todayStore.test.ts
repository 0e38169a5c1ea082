/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { createFakeClock } from '@/test/fakes/fakeClock';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { createSession } from '@/test/support/records';
import { startStores } from '@/test/support/testStores';

async function startInBackground() {
  setTimeZone('UTC');
  const clock = createFakeClock(Date.parse('2026-06-17T23:59:00Z'));
  const sessions = [createSession({ startedAt: '2026-06-17T20:00:00.000Z' })];
  const app = await startStores({ sessions }, createFakeServices({ clock }));
  app.system.setForeground(false);
  return app;
}

test('the day rolls over on return to the app after midnight', async () => {
  const { clock, system, todayStore } = await startInBackground();
  const { today } = todayStore.getState();
  await clock.advanceTime(60_000);

  system.setForeground(true);

  expect(todayStore.getState().today).toBe(today + 1);
});

test('entries move to their new local day after a change of time zone', async () => {
  const { historyStore, system } = await startInBackground();
  const { dayNumber } = historyStore.getState().entries[0];
  setTimeZone('Asia/Tokyo');

  system.setForeground(true);

  expect(historyStore.getState().entries[0].dayNumber).toBe(dayNumber + 1);
});
