import {
  createDog,
  createSession,
  createSkill,
  createWalk,
  DOG_ID,
  getDaysAgoIso,
} from '@/test/support/records';
import { getDataset, restartStores, startStores } from '@/test/support/testStores';

const milo = createDog({ name: 'Milo' });
const dogs = [createDog(), milo];
const startedAt = new Date(getDaysAgoIso(1));
const sessionEdit = { dogId: DOG_ID, skillName: '', rating: null, note: '' };
const pastSession = { ...sessionEdit, startedAt, durationSec: 120, clickCount: 12 };
const pastWalk = { dogIds: [DOG_ID], startedAt, durationSec: 1800, distance: 1.5, note: '' };

function getCelebratedIds({ noticeStore }) {
  return noticeStore.getState().toast.celebrations?.map(({ milestone }) => milestone.id);
}

describe('past entries', () => {
  test('a past session is listed by its start, with its new skill', async () => {
    const sessions = [createSession(), createSession({ startedAt: getDaysAgoIso(2) })];
    const app = await startStores({ sessions });

    await app.entryActions.addPastSession({ ...pastSession, skillName: 'Spin' });

    const dataset = getDataset(app);
    expect(dataset.sessions).toMatchObject([
      sessions[0],
      { clickCount: 12, skillId: dataset.skills[0].id, startedAt: startedAt.toISOString() },
      sessions[1],
    ]);
  });

  test('a past walk is entered in the chosen unit, and stored for each dog', async () => {
    const app = await startStores({ dogs, settings: { units: 'mi' } });

    await app.entryActions.addPastWalk({ ...pastWalk, dogIds: [DOG_ID, milo.id] });

    const figures = { distanceM: expect.closeTo(2414, 0), avgPaceSecPerKm: 746 };
    expect(getDataset(app).walks).toMatchObject([figures, figures]);
  });

  test('a retry stores one entry when the failed write had taken effect', async () => {
    const app = await startStores();
    app.storage.failWrites({ count: 1, isApplied: true });
    await expect(app.entryActions.addPastWalk(pastWalk)).rejects.toThrow();

    await app.entryActions.addPastWalk(pastWalk);

    expect(getDataset(await restartStores(app)).walks).toHaveLength(1);
  });
});

describe('celebrations', () => {
  test('a save celebrates each milestone that it reaches', async () => {
    const app = await startStores();

    await app.entryActions.addPastSession({ ...pastSession, clickCount: 100 });

    expect(getCelebratedIds(app)).toEqual(['sessions-1', 'clicks-100']);
    expect(app.audio.playLog).toEqual([]);
  });

  test('a save that reaches no milestone is only confirmed', async () => {
    const app = await startStores({ sessions: [createSession()] });

    await app.entryActions.addPastSession(pastSession);

    expect(app.noticeStore.getState().toast).toEqual({
      type: 'success',
      messageKey: 'clicker.saved',
    });
  });

  test('a save while the history is loading celebrates no old milestone', async () => {
    const app = await startStores({ sessions: [createSession()] });
    const loading = app.historyStore.getState().loadHistory();

    await Promise.all([app.entryActions.addPastSession(pastSession), loading]);

    expect(getCelebratedIds(app)).toBeUndefined();
    expect(getDataset(app).sessions).toHaveLength(2);
  });
});

describe('sessions', () => {
  const sit = createSkill();
  const session = createSession({ skillId: sit.id, rating: 3, note: 'Slow' });

  test('an edit can clear the skill, rating and note', async () => {
    const app = await startStores({ skills: [sit], sessions: [session] });

    await app.entryActions.editSession(session, sessionEdit);

    expect(getDataset(await restartStores(app)).sessions).toEqual([
      createSession({ id: session.id }),
    ]);
  });

  test.each([
    ['finds', [sit, createSkill({ dogId: milo.id, name: 'SIT' })]],
    ['creates', [sit]],
  ])('a move to another dog %s the skill there', async (_, skills) => {
    const app = await startStores({ dogs, skills, sessions: [session] });

    await app.entryActions.editSession(session, {
      ...sessionEdit,
      dogId: milo.id,
      skillName: 'Sit',
    });

    const dataset = getDataset(app);
    expect(dataset.skills).toMatchObject([sit, { dogId: milo.id }]);
    expect(dataset.sessions).toMatchObject([{ dogId: milo.id, skillId: dataset.skills[1].id }]);
  });

  test('a deleted session is gone after a restart', async () => {
    const app = await startStores({ skills: [sit], sessions: [session] });

    await app.entryActions.deleteSession(session);

    expect(getDataset(await restartStores(app)).sessions).toEqual([]);
  });
});

describe('a walk with several dogs', () => {
  const walkGroupId = createWalk().id;
  const otherWalk = createWalk({ startedAt: getDaysAgoIso(1) });
  const walks = [...dogs.map(({ id }) => createWalk({ dogId: id, walkGroupId })), otherWalk];

  test('an edit applies to every dog, and the pace follows', async () => {
    const app = await startStores({ dogs, walks });

    await app.entryActions.editWalk(walks[1], { activeDurationSec: 600, distanceM: 1000 });

    const figures = { distanceM: 1000, avgPaceSecPerKm: 600 };
    expect(getDataset(app).walks).toMatchObject([figures, figures, otherWalk]);
  });

  test("a delete removes every dog's record", async () => {
    const app = await startStores({ dogs, walks });

    await app.entryActions.deleteWalk(walks[0]);

    expect(getDataset(app).walks).toEqual([otherWalk]);
  });
});
