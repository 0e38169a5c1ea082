import { getLocationProblem } from '@/lib/walk/locationProblem';
import { flushPromises, START_TIME_MS } from '@/test/fakes/fakeClock';
import { DOG_ID } from '@/test/support/records';
import { restartStores, startStores } from '@/test/support/testStores';

async function startWithoutPermissions(promptResults = {}) {
  const app = await startStores();
  const status = 'undetermined';
  Object.assign(app.location.access, {
    foreground: status,
    background: status,
    notifications: status,
  });
  Object.assign(app.location.promptResults, promptResults);
  return app;
}

/** Resolves to whether the explanation of background location was shown. */
async function tapStart({ locationAccessStore, walkStore }, isExplanationAccepted = true) {
  const starting = walkStore.getState().startWalk([DOG_ID]);
  await flushPromises();
  const { answerExplanation } = locationAccessStore.getState();
  answerExplanation?.(isExplanationAccepted);
  await starting;
  return answerExplanation !== null;
}

async function returnToApp({ system }) {
  system.setForeground(false);
  system.setForeground(true);
  await flushPromises();
}

test('nothing reads the location state before Start', async () => {
  const app = await startWithoutPermissions();

  await returnToApp(app);

  expect(app.locationAccessStore.getState().access).toBeNull();
  expect(app.location.promptCounts).toEqual({ foreground: 0, background: 0, notifications: 0 });
});

test('the first Start explains, asks for each permission and tracks', async () => {
  const app = await startWithoutPermissions();

  expect(await tapStart(app)).toBe(true);

  expect(app.location.promptCounts).toEqual({ foreground: 1, background: 1, notifications: 1 });
  expect(app.location.isTracking).toBe(true);
});

test('time spent on the prompts is not part of the walk', async () => {
  const { clock, locationAccessStore, walkStore } = await startWithoutPermissions();
  const starting = walkStore.getState().startWalk([DOG_ID]);
  await clock.advanceTime(30_000);

  locationAccessStore.getState().answerExplanation(true);
  await starting;

  expect(Date.parse(walkStore.getState().walk.startedAt)).toBe(START_TIME_MS + 30_000);
});

test('declining the explanation skips the background prompt and still tracks', async () => {
  const app = await startWithoutPermissions();

  await tapStart(app, false);

  expect([app.location.promptCounts.background, app.location.isTracking]).toEqual([0, true]);
});

test('refused background and notification permissions are not requested again', async () => {
  const app = await startWithoutPermissions({ background: 'denied', notifications: 'denied' });
  await tapStart(app);
  await app.walkStore.getState().discardWalk();
  const restartedApp = await restartStores(app);

  expect(await tapStart(restartedApp)).toBe(false);

  expect(restartedApp.location.promptCounts).toMatchObject({ background: 0, notifications: 0 });
  expect(restartedApp.location.isTracking).toBe(true);
});

test.each([
  ['permissionDenied', { foreground: 'denied' }, true],
  ['approximateOnly', { isPrecise: false }, true],
  ['servicesOff', {}, false],
])('%s starts no walk', async (expectedProblem, promptResults, areServicesEnabled) => {
  const app = await startWithoutPermissions(promptResults);
  app.location.access.areServicesEnabled = areServicesEnabled;

  expect(await tapStart(app)).toBe(false);

  expect(getLocationProblem(app.locationAccessStore.getState().access)).toBe(expectedProblem);
  expect(app.walkStore.getState()).toMatchObject({ walk: null, hasStartFailed: false });
});

test('a double tap on Start does not repeat a refused prompt', async () => {
  const app = await startWithoutPermissions({ foreground: 'denied' });

  await Promise.all([tapStart(app), tapStart(app)]);

  expect(app.location.promptCounts.foreground).toBe(1);
});

test('a return from the system settings re-checks access without starting a walk', async () => {
  const app = await startWithoutPermissions({ foreground: 'denied' });
  await tapStart(app);
  app.location.access.foreground = 'granted';

  await returnToApp(app);

  expect(getLocationProblem(app.locationAccessStore.getState().access)).toBeNull();
  expect(app.location.isTracking).toBe(false);
});

test('switching location off during a walk is reported, and the walk stays active', async () => {
  const app = await startStores();
  await tapStart(app);
  app.location.access.areServicesEnabled = false;

  await app.locationAccessStore.getState().refreshAccess();

  expect(getLocationProblem(app.locationAccessStore.getState().access)).toBe('servicesOff');
  expect(app.walkStore.getState().walk.state).toBe('active');
});
