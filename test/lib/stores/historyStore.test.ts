import { createDog, createSession, DOG_ID } from '@/test/support/records';
import { getDataset, startStores } from '@/test/support/testStores';

describe('after a failed history load', () => {
  async function startWithFailedHistory() {
    const app = await startStores({ sessions: [createSession()] });
    app.storage.failReads();
    await app.historyStore.getState().loadHistory();
    return app;
  }

  test('the status is an error', async () => {
    const { historyStore } = await startWithFailedHistory();

    expect(historyStore.getState().status).toBe('error');
  });

  test('a save goes on, and a retry lists it with the older entries', async () => {
    const app = await startWithFailedHistory();
    app.storage.clearFailures();

    await app.entryActions.addRecords({ sessions: [createSession()] });
    await app.historyStore.getState().loadHistory();

    expect(getDataset(app).sessions).toHaveLength(2);
  });

  test('a dog cannot be deleted without its records', async () => {
    const app = await startWithFailedHistory();

    await expect(app.dogActions.deleteDog(createDog())).rejects.toThrow('could not be read');

    expect(app.storage.writeLog).toEqual([]);
  });
});

describe('the filter', () => {
  const milo = createDog({ name: 'Milo' });
  const dogs = [createDog(), milo];

  test('follows the active dog', async () => {
    const { clickerStore, historyFilterStore } = await startStores({ dogs });
    expect(historyFilterStore.getState().filter.dogId).toBe(DOG_ID);

    await clickerStore.getState().switchDog(milo.id);

    expect(historyFilterStore.getState().filter.dogId).toBe(milo.id);
  });

  test('stays on all dogs when another setting changes', async () => {
    const { historyFilterStore, settingsStore } = await startStores({ dogs });
    historyFilterStore.getState().updateFilter({ dogId: null });

    await settingsStore.getState().updateSettings({ units: 'mi' });

    expect(historyFilterStore.getState().filter.dogId).toBeNull();
  });

  test('returns to the active dog when its dog is deleted', async () => {
    const { dogActions, historyFilterStore } = await startStores({ dogs });
    historyFilterStore.getState().updateFilter({ dogId: milo.id });

    await dogActions.deleteDog(milo);

    expect(historyFilterStore.getState().filter.dogId).toBe(DOG_ID);
  });
});
