import * as fc from 'fast-check';

import { getStorageKey, MANIFEST_KEY } from '@/lib/db/keys';
import { getWalkDogIds } from '@/lib/walk/activeWalk';
import { flushPromises } from '@/test/fakes/fakeClock';
import { getDataset, restartStores, startStores } from '@/test/support/testStores';

import { ACTIONS } from './actions';
import { createModel, getFacts, INITIAL_DATASET } from './model';

const SEED = 20_260_617;
const RUN_COUNT = 150;
const EXPECTED_ERROR_PATTERN = /^Simulated|during (a|its) walk$/;

const faultArbitrary = fc.record({
  service: fc.constantFrom('storage', 'storage', 'storage', 'photos'),
  nth: fc.integer({ min: 1, max: 4 }),
  count: fc.constantFrom(1, Infinity),
  isApplied: fc.boolean(),
});

/** A fault with an infinite count, followed by a restart, is a crash at that write. */
const stepArbitrary = fc.record({
  actionName: fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(...Object.keys(ACTIONS)) },
    {
      weight: 1,
      arbitrary: fc.constantFrom('registerClick', 'saveSession', 'startWalk', 'saveWalk'),
    },
  ),
  choice: fc.nat(1000),
  fault: fc.option(faultArbitrary, { freq: 2 }),
  isFollowedByRestart: fc.nat(5).map((value) => value === 5),
});

/** Reads storage directly, because the stores hide an orphan. */
function readStoredRecords({ values }) {
  const { generation } = JSON.parse(values.get(MANIFEST_KEY));
  const readRows = (name) =>
    [...values]
      .filter(([key]) => key.startsWith(getStorageKey(generation, name)))
      .flatMap(([, text]) => JSON.parse(text));
  return Object.fromEntries(
    ['dogs', 'skills', 'sessions', 'walks'].map((name) => [name, readRows(name)]),
  );
}

function getFactKeys(facts) {
  return facts.map(({ kind, dogId, label }) => `${kind} ${label} of ${dogId}`).sort();
}

function expectConfirmedRecords(records, model) {
  const actualKeys = getFactKeys(getFacts(records));
  const expectedFacts = model.facts.filter(
    (fact) => !fact.isOptional || actualKeys.includes(getFactKeys([fact])[0]),
  );
  expect(actualKeys).toEqual(getFactKeys(expectedFacts));
}

function expectNoOrphan(app, { dogs, skills, sessions, walks }) {
  const { draft } = app.clickerStore.getState();
  const referencedDogIds = [
    ...[...skills, ...sessions, ...walks, ...(draft ? [draft] : [])].map(({ dogId }) => dogId),
    ...getWalkDogIds(app.walkStore.getState().walk),
  ];
  const hasOwnSkill = ({ skillId, dogId }) =>
    skills.some((skill) => skill.id === skillId && skill.dogId === dogId);

  expect({
    dogIds: referencedDogIds.filter((dogId) => !dogs.some(({ id }) => id === dogId)),
    sessions: sessions.filter((session) => session.skillId && !hasOwnSkill(session)),
    photos: dogs.filter(({ photoUri }) => photoUri && !app.photos.files.has(photoUri)),
  }).toEqual({ dogIds: [], sessions: [], photos: [] });
}

function expectInvariants(app, model) {
  const storedRecords = readStoredRecords(app.storage);
  expectConfirmedRecords(storedRecords, model);
  expectConfirmedRecords(getDataset(app), model);
  expectNoOrphan(app, storedRecords);
  expect(app.location.isTracking).toBe(app.walkStore.getState().walk?.state === 'active');
}

async function runStep(app, model, { actionName, choice, fault }) {
  if (fault) app[fault.service].failWrites(fault);
  try {
    await ACTIONS[actionName]({ app, model, choice });
  } catch (error) {
    if (!EXPECTED_ERROR_PATTERN.test(error.message)) throw error;
  }
  await flushPromises();
  app.storage.clearFailures();
  app.photos.clearFailures();
}

test('random actions, restarts and failed writes lose no save, orphan no record and track only an active walk', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: 'max' });

  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const model = createModel();
    let app = await startStores(INITIAL_DATASET);
    for (const step of steps) {
      await runStep(app, model, step);
      expectInvariants(app, model);
      if (step.isFollowedByRestart) app = await restartStores(app);
    }
    app = await restartStores(app);
    expectInvariants(app, model);
    expect(app.photos.files.size).toBe(getDataset(app).dogs.filter((dog) => dog.photoUri).length);
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
