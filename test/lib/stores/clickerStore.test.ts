import { flushPromises, START_TIME_MS } from '@/test/fakes/fakeClock';
import { createDog, createSkill, DOG_ID } from '@/test/support/records';
import { getDataset, restartStores, startStores } from '@/test/support/testStores';

const MINUTE_MS = 60_000;
const milo = createDog({ name: 'Milo' });
const sit = createSkill();

async function startSession(clickCount, settings = {}) {
  const app = await startStores({ dogs: [createDog(), milo], skills: [sit], settings });
  for (let index = 0; index < clickCount; index += 1) app.clickerStore.getState().registerClick();
  return { ...app, getClicker: app.clickerStore.getState };
}

async function endAndSave(app) {
  app.clickerStore.getState().endSession();
  await app.clickerStore.getState().saveSession();
  return getDataset(app).sessions[0];
}

function getIsoAfter(durationMs) {
  return new Date(START_TIME_MS + durationMs).toISOString();
}

describe('a click', () => {
  test('plays the sound synchronously, before haptics, state and storage', async () => {
    const { audio, getClicker, haptics, storage } = await startSession(0);
    let stateAtPlay;
    jest.spyOn(audio.playLog, 'push').mockImplementation(() => {
      stateAtPlay = [haptics.feedbackCount, getClicker().draft, storage.writeLog.length];
    });

    getClicker().registerClick();

    expect(stateAtPlay).toEqual([0, null, 0]);
  });

  test('ten taps 120 ms apart give ten sounds and a count of 10', async () => {
    const { audio, clock, getClicker } = await startSession(0);

    for (let index = 0; index < 10; index += 1) {
      getClicker().registerClick();
      await clock.advanceTime(120);
    }

    expect(audio.playLog).toHaveLength(10);
    expect(getClicker().draft.clickCount).toBe(10);
  });

  test.each([
    [true, 2],
    [false, 0],
  ])('with haptics %s, two clicks give %i pulses', async (isEnabled, expectedCount) => {
    const { haptics } = await startSession(2, { haptics: isEnabled });

    expect(haptics.feedbackCount).toBe(expectedCount);
  });

  test('counts while storage is failing', async () => {
    const { getClicker, storage } = await startSession(1);
    storage.failWrites();

    getClicker().registerClick();
    await flushPromises();

    expect(getClicker().draft.clickCount).toBe(2);
  });
});

describe('undo', () => {
  test('removes one click silently, with its time', async () => {
    const { audio, clock, getClicker } = await startSession(1);
    await clock.advanceTime(MINUTE_MS);
    getClicker().registerClick();

    getClicker().undoClick();

    expect(getClicker().draft).toMatchObject({ clickCount: 1, lastClickAt: getIsoAfter(0) });
    expect(audio.playLog).toHaveLength(2);
  });

  test('of the only click leaves no session to save', async () => {
    const app = await startSession(1);

    app.getClicker().undoClick();

    expect(await endAndSave(app)).toBeUndefined();
    expect((await restartStores(app)).clickerStore.getState().draft).toBeNull();
  });

  test('is ignored once the summary is open', async () => {
    const { getClicker } = await startSession(1);
    getClicker().endSession();

    getClicker().undoClick();

    expect(getClicker().draft.clickCount).toBe(1);
  });
});

describe('the summary', () => {
  test('Save stores the session and resets the counter', async () => {
    const app = await startSession(5);
    app.getClicker().selectSkill(sit.id);
    app.getClicker().updateReview({ rating: 4, note: ' Quick today ' });
    await app.clock.advanceTime(MINUTE_MS);

    expect(await endAndSave(app)).toEqual({
      id: expect.any(String),
      dogId: DOG_ID,
      skillId: sit.id,
      soundId: 'click-box',
      startedAt: getIsoAfter(0),
      endedAt: getIsoAfter(MINUTE_MS),
      clickCount: 5,
      rating: 4,
      note: 'Quick today',
    });
    expect(app.getClicker()).toMatchObject({ draft: null, summary: null });
  });

  test('records the sound of the last click', async () => {
    const app = await startSession(1);
    await app.settingsStore.getState().updateSettings({ globalDefaultSoundId: 'whistle-1' });
    await flushPromises();
    app.getClicker().registerClick();
    await app.settingsStore.getState().updateSettings({ globalDefaultSoundId: 'tone-low' });

    expect((await endAndSave(app)).soundId).toBe('whistle-1');
  });

  test('a double tap on Save stores one session', async () => {
    const app = await startSession(1);

    await Promise.all([endAndSave(app), endAndSave(app)]);

    expect(getDataset(await restartStores(app)).sessions).toHaveLength(1);
  });

  test('a failed Save keeps the input for a retry', async () => {
    const app = await startSession(3);
    app.getClicker().updateReview({ rating: 2 });
    app.storage.failWrites();
    await expect(endAndSave(app)).rejects.toThrow();
    expect(app.noticeStore.getState().toast).toBeNull();
    app.storage.clearFailures();

    await app.getClicker().saveSession();

    expect(getDataset(app).sessions).toMatchObject([{ clickCount: 3, rating: 2 }]);
  });

  test('dismissing it returns to the session', async () => {
    const { getClicker } = await startSession(2);
    getClicker().endSession();

    getClicker().continueSession();
    getClicker().registerClick();

    expect(getClicker()).toMatchObject({ summary: null, draft: { clickCount: 3 } });
  });

  test('Discard leaves neither a session nor a draft', async () => {
    const app = await startSession(2);
    app.getClicker().endSession();

    await app.getClicker().discardSession();

    const restartedApp = await restartStores(app);
    expect(getDataset(restartedApp).sessions).toEqual([]);
    expect(restartedApp.clickerStore.getState().draft).toBeNull();
  });
});

describe('an idle session', () => {
  async function returnAfter(durationMs) {
    const app = await startSession(2);
    app.system.setForeground(false);
    await app.clock.advanceTime(durationMs);
    app.system.setForeground(true);
    return app;
  }

  test('goes on after exactly 30 minutes', async () => {
    expect((await returnAfter(30 * MINUTE_MS)).getClicker().summary).toBeNull();
  });

  test('ends at its last click on return after more than 30 minutes', async () => {
    const app = await returnAfter(30 * MINUTE_MS + 1);

    await app.getClicker().saveSession();

    expect(getDataset(app).sessions).toMatchObject([{ endedAt: getIsoAfter(0) }]);
  });

  test('cannot be continued', async () => {
    const { getClicker } = await returnAfter(31 * MINUTE_MS);

    getClicker().continueSession();
    getClicker().registerClick();

    expect(getClicker()).toMatchObject({
      summary: { isAutoEnded: true },
      draft: { clickCount: 2 },
    });
  });

  test('opens its summary at start-up', async () => {
    const app = await startSession(2);
    await app.clock.advanceTime(31 * MINUTE_MS);

    const { clickerStore } = await restartStores(app);

    expect(clickerStore.getState().summary.isAutoEnded).toBe(true);
  });
});

describe('a killed process', () => {
  test('reopens the summary with the time at which the session was ended', async () => {
    const app = await startSession(2);
    const endedAtMs = app.clock.getNowMs();
    app.getClicker().endSession();
    await app.clock.advanceTime(10 * MINUTE_MS);

    const { clickerStore } = await restartStores(app);

    expect(clickerStore.getState().summary).toEqual({ endedAtMs, isAutoEnded: false });
  });

  test('leaves the summary closed after Keep training', async () => {
    const app = await startSession(2);
    app.getClicker().endSession();
    app.getClicker().continueSession();

    expect((await restartStores(app)).clickerStore.getState().summary).toBeNull();
  });

  test('keeps the clicks and the skill', async () => {
    const app = await startSession(3);
    app.getClicker().selectSkill(sit.id);

    const { clickerStore } = await restartStores(app);

    expect(clickerStore.getState()).toMatchObject({
      selectedSkillId: sit.id,
      draft: { clickCount: 3 },
    });
  });

  test('during Save yields one session and no draft', async () => {
    const app = await startSession(3);
    app.getClicker().endSession();
    await flushPromises();
    app.storage.failWrites({ nth: 2 });
    await app.getClicker().saveSession();

    const restartedApp = await restartStores(app);

    expect(getDataset(restartedApp).sessions).toHaveLength(1);
    expect(restartedApp.clickerStore.getState().draft).toBeNull();
  });
});

describe('switching dog', () => {
  test('during a session opens the summary and switches after Save', async () => {
    const app = await startSession(2);
    await app.getClicker().switchDog(milo.id);
    expect(getDataset(app).settings.activeDogId).toBe(DOG_ID);

    await app.getClicker().saveSession();

    expect(getDataset(app)).toMatchObject({
      sessions: [{ dogId: DOG_ID, clickCount: 2 }],
      settings: { activeDogId: milo.id },
    });
  });

  test('is cancelled by dismissing the summary', async () => {
    const app = await startSession(2);
    await app.getClicker().switchDog(milo.id);

    app.getClicker().continueSession();
    await endAndSave(app);

    expect(getDataset(app).settings.activeDogId).toBe(DOG_ID);
  });

  test("does not carry the selected skill into the other dog's session", async () => {
    const app = await startSession(0);
    app.getClicker().selectSkill(sit.id);

    await app.getClicker().switchDog(milo.id);
    app.getClicker().registerClick();

    expect(await endAndSave(app)).toMatchObject({ dogId: milo.id, skillId: undefined });
  });
});
