import de from '@/lib/i18n/locales/de.json';
import { isWalkTooShort } from '@/lib/walk/activeWalk';
import { flushPromises, START_TIME_MS } from '@/test/fakes/fakeClock';
import { createDog, DOG_ID } from '@/test/support/records';
import { getDataset, restartStores, startStores } from '@/test/support/testStores';

const milo = createDog({ name: 'Milo' });
const ONE_MINUTE_WALK = { distanceM: 100, durationSec: 60 };

async function startTestWalk({ dogIds = [DOG_ID], settings = {} } = {}) {
  const app = await startStores({ dogs: [createDog(), milo], settings });
  await app.walkStore.getState().startWalk(dogIds);
  return { ...app, getState: app.walkStore.getState };
}

async function finishAndSave(app) {
  await app.walkStore.getState().finishWalk();
  await app.walkStore.getState().saveWalk();
  return getDataset(app).walks;
}

describe('figures', () => {
  test('1,000 m in 10 minutes is saved with a pace of 600 s/km', async () => {
    const app = await startTestWalk();
    await app.location.simulateMovement({ distanceM: 1000, durationSec: 600 });
    app.getState().setNote(' Along the river ');

    expect(await finishAndSave(app)).toMatchObject([
      { distanceM: 1000, activeDurationSec: 600, avgPaceSecPerKm: 600, note: 'Along the river' },
    ]);
    expect(app.getState().walk).toBeNull();
  });

  test('time and movement during a pause do not count', async () => {
    const app = await startTestWalk();
    await app.location.simulateMovement({ distanceM: 400, durationSec: 300 });
    await app.getState().pauseWalk();
    await app.location.simulateMovement({ distanceM: 200, durationSec: 600 });
    await app.getState().resumeWalk();
    await app.location.simulateMovement({ distanceM: 400, durationSec: 300 });

    expect(await finishAndSave(app)).toMatchObject([{ distanceM: 800, activeDurationSec: 600 }]);
  });

  test('a walk finished while paused ends at the pause', async () => {
    const app = await startTestWalk();
    await app.clock.advanceTime(60_000);
    await app.getState().pauseWalk();
    await app.clock.advanceTime(600_000);

    const [walk] = await finishAndSave(app);

    expect(Date.parse(walk.endedAt)).toBe(START_TIME_MS + 60_000);
  });

  test('the duration is not negative after the clock is set back', async () => {
    const app = await startTestWalk();
    app.clock.setNowMs(START_TIME_MS - 3_600_000);

    const [walk] = await finishAndSave(app);

    expect(walk).toMatchObject({ activeDurationSec: 0, endedAt: walk.startedAt });
  });

  test.each([
    [{ distanceM: 20, durationSec: 9 }, true],
    [{ distanceM: 9.9, durationSec: 60 }, true],
    [{ distanceM: 10.1, durationSec: 10 }, false],
  ])('after %j, too short is %s', async (movement, expected) => {
    const { getState, location } = await startTestWalk();
    await location.simulateMovement(movement);

    await getState().finishWalk();

    expect(isWalkTooShort(getState().walk)).toBe(expected);
  });

  test('the signal follows the accuracy of the samples', async () => {
    const { getState, location } = await startTestWalk();
    const signals = [getState().signal];

    for (const accuracy of [5, 80]) {
      await location.emitSample({ accuracy });
      signals.push(getState().signal);
    }

    expect(signals).toEqual(['searching', 'good', 'weak']);
  });
});

describe('transitions', () => {
  test('a double tap on Start makes one walk', async () => {
    const { location, walkStore } = await startStores({ dogs: [createDog(), milo] });
    const { startWalk } = walkStore.getState();

    await Promise.all([startWalk([DOG_ID]), startWalk([milo.id])]);

    expect(walkStore.getState().walk.dogId).toBe(DOG_ID);
    expect(location.notificationHistory).toHaveLength(1);
  });

  test('a double tap on Save stores one walk', async () => {
    const app = await startTestWalk();

    await Promise.all([finishAndSave(app), finishAndSave(app)]);

    expect(getDataset(await restartStores(app)).walks).toHaveLength(1);
  });

  test('a quick Pause and Resume leaves tracking on', async () => {
    const { getState, location } = await startTestWalk();

    await Promise.all([getState().pauseWalk(), getState().resumeWalk()]);

    expect([getState().walk.state, location.isTracking]).toEqual(['active', true]);
  });

  test('Resume from the summary closes it', async () => {
    const { getState } = await startTestWalk();
    await getState().finishWalk();

    await getState().resumeWalk();

    expect(getState()).toMatchObject({ isSummaryOpen: false, walk: { state: 'active' } });
  });

  test('a failed start is reported and leaves nothing running or stored', async () => {
    const { location, storage, walkStore } = await startStores();
    location.failNextStart();

    await walkStore.getState().startWalk([DOG_ID]);

    expect(walkStore.getState()).toMatchObject({ walk: null, hasStartFailed: true });
    expect([location.isTracking, storage.writeLog]).toEqual([false, []]);
  });

  test('a failed Save keeps the summary for a retry', async () => {
    const app = await startTestWalk();
    app.storage.failWrites();
    await expect(finishAndSave(app)).rejects.toThrow();
    expect(app.getState().isSummaryOpen).toBe(true);
    app.storage.clearFailures();

    expect(await finishAndSave(app)).toHaveLength(1);
  });

  test('Discard leaves no walk and no recovery row', async () => {
    const app = await startTestWalk();

    await app.getState().discardWalk();

    const restartedApp = await restartStores(app);
    expect(getDataset(restartedApp).walks).toEqual([]);
    expect(restartedApp.walkStore.getState().walk).toBeNull();
  });

  test('switching dog and clicking leave the walk alone', async () => {
    const { clickerStore, getState } = await startTestWalk();
    const { walk } = getState();

    await clickerStore.getState().switchDog(milo.id);
    clickerStore.getState().registerClick();

    expect(clickerStore.getState().draft.dogId).toBe(milo.id);
    expect(getState().walk).toEqual(walk);
  });

  test('loading the data again leaves an active walk alone', async () => {
    const { appStore, getState } = await startTestWalk();

    await appStore.getState().loadData();

    expect(getState()).toMatchObject({ isRecovered: false, walk: { state: 'active' } });
  });
});

describe('the notification', () => {
  test('uses the language and the units of the app, also in the background', async () => {
    const { location, system } = await startTestWalk({ settings: { language: 'de', units: 'mi' } });
    system.setForeground(false);

    await location.simulateMovement({ distanceM: 322, durationSec: 120 });

    expect(location.notification).toEqual({
      title: de.walk.walkingWith.replace('%{names}', 'Luna'),
      body: '0,20 mi · 2:00',
    });
  });

  test('is updated at most every 5 s, by rejected samples too', async () => {
    const { clock, location } = await startTestWalk();

    for (let second = 1; second <= 12; second += 1) {
      await clock.advanceTime(1000);
      await location.emitSample({ accuracy: 500 });
    }

    expect(location.notificationHistory.map(({ body }) => body)).toEqual([
      '0.00 km · 0:00',
      '0.00 km · 0:05',
      '0.00 km · 0:10',
    ]);
  });

  test.each(['pauseWalk', 'finishWalk', 'discardWalk'])('stays away after %s', async (action) => {
    const { clock, getState, location } = await startTestWalk();
    await clock.advanceTime(5000);

    const stopping = getState()[action]();
    getState().checkpointWalk();
    await stopping;
    await location.simulateMovement(ONE_MINUTE_WALK);
    getState().checkpointWalk();
    await flushPromises();

    expect([location.notification, location.isTracking]).toEqual([null, false]);
  });

  test('is sent again after a failed update', async () => {
    const { location } = await startTestWalk();
    location.failNextUpdate();

    await location.simulateMovement({ distanceM: 0, durationSec: 12 });

    expect(location.notification.body).toBe('0.00 km · 0:12');
  });
});

describe('with several dogs', () => {
  const dogIds = [DOG_ID, milo.id];

  test('the notification names every dog', async () => {
    const { location } = await startTestWalk({ dogIds });

    expect(location.notification.title).toBe('Walking with Luna and Milo');
  });

  test('a recovered walk is saved once per dog, with one group id', async () => {
    const app = await startTestWalk({ dogIds });
    await app.location.simulateMovement(ONE_MINUTE_WALK);

    const walks = await finishAndSave(await restartStores(app));

    const shared = { walkGroupId: walks[0].id, distanceM: 100 };
    expect(walks).toMatchObject(dogIds.map((dogId) => ({ dogId, ...shared })));
  });
});
