import { createStores } from '@/lib/stores/createStores';
import { flushPromises } from '@/test/fakes/fakeClock';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { PHOTO_BASE64 } from '@/test/fixtures/backupContent';
import { createDog, createSession, createSkill, createWalk, DOG_ID } from '@/test/support/records';
import {
  getDataset,
  loadStores,
  restartStores,
  seedDataset,
  startStores,
} from '@/test/support/testStores';

function corruptValue({ storage }, keySuffix) {
  const key = [...storage.values.keys()].find((storedKey) => storedKey.endsWith(keySuffix));
  storage.values.set(key, '[{"id":');
}

describe('start-up', () => {
  test('the pad counts clicks while the history is still loading', async () => {
    const services = createFakeServices();
    await seedDataset(services, { sessions: [createSession()] });
    const releaseReads = services.storage.holdReads('sessions');
    const { appStore, clickerStore, historyStore } = createStores(services);

    const loading = appStore.getState().loadData();
    await flushPromises();
    clickerStore.getState().registerClick();

    expect(appStore.getState().status).toBe('ready');
    expect(historyStore.getState().status).toBe('loading');
    expect(clickerStore.getState().draft.clickCount).toBe(1);
    releaseReads();
    await loading;
  });

  test('a failed read is an error, and a retry loads the data', async () => {
    const services = createFakeServices();
    await seedDataset(services);
    services.storage.failReads({ count: 1 });
    const app = await loadStores(services);
    expect(app.appStore.getState().status).toBe('readFailed');

    await app.appStore.getState().loadData();

    expect(app.appStore.getState().status).toBe('ready');
    expect(getDataset(app).dogs).toEqual([createDog()]);
  });

  test('no failed read causes a write or deletes a photo', async () => {
    const services = createFakeServices();
    await seedDataset(services, {
      dogs: [createDog({ photoUri: 'luna.jpg' })],
      sessions: [createSession()],
    });
    services.photos.files.set('luna.jpg', PHOTO_BASE64);

    for (let nth = 1; nth <= 20; nth += 1) {
      services.storage.failReads({ nth, count: 1 });
      await loadStores(services);
    }

    expect(services.storage.writeLog).toEqual([]);
    expect(services.photos.files.has('luna.jpg')).toBe(true);
  });

  test('reports a newer storage format', async () => {
    const services = createFakeServices();
    services.storage.values.set('clickwag:manifest', '{"formatVersion":2}');

    const { appStore } = await loadStores(services);

    expect(appStore.getState().status).toBe('newerFormat');
  });

  test('deletes unreferenced photos and other generations after a clean load', async () => {
    const app = await startStores();
    app.photos.files.set('unreferenced.jpg', PHOTO_BASE64);
    app.storage.values.set('clickwag:g9:dogs', '[]');

    await restartStores(app);

    expect(app.photos.files.size).toBe(0);
    expect(app.storage.values.has('clickwag:g9:dogs')).toBe(false);
  });
});

describe('with an invalid dogs value', () => {
  async function restartWithInvalidDogs() {
    const app = await startStores({ skills: [createSkill()], sessions: [createSession()] });
    app.clickerStore.getState().registerClick();
    app.photos.files.set('luna.jpg', PHOTO_BASE64);
    app.files.cachedFileCount = 1;
    corruptValue(app, ':dogs');
    return restartStores(app);
  }

  test('tells the user', async () => {
    const { noticeStore } = await restartWithInvalidDogs();

    expect(noticeStore.getState().hasQuarantineNotice).toBe(true);
  });

  test('shows no record and no draft of the quarantined dog', async () => {
    const app = await restartWithInvalidDogs();

    expect(getDataset(app)).toMatchObject({ dogs: [], skills: [], sessions: [] });
    expect(app.clickerStore.getState().draft).toBeNull();
  });

  test('keeps the photos at every later start', async () => {
    const { photos } = await restartStores(await restartWithInvalidDogs());

    expect(photos.files.has('luna.jpg')).toBe(true);
  });

  test('still clears the file cache', async () => {
    const { files } = await restartWithInvalidDogs();

    expect(files.cachedFileCount).toBe(0);
  });

  test('Delete all data also removes the quarantined value and its notice', async () => {
    const { appStore, noticeStore, storage } = await restartWithInvalidDogs();

    await appStore.getState().deleteAllData();

    expect([...storage.values.keys()]).toEqual(['clickwag:manifest']);
    expect(noticeStore.getState().hasQuarantineNotice).toBe(false);
  });
});

describe('Delete all data', () => {
  async function startWithData() {
    const app = await startStores({
      dogs: [createDog({ photoUri: 'luna.jpg' })],
      skills: [createSkill()],
      sessions: [createSession()],
      walks: [createWalk()],
      settings: { theme: 'dark', language: 'de' },
    });
    app.photos.files.set('luna.jpg', PHOTO_BASE64);
    app.files.cachedFileCount = 1;
    return app;
  }

  test('wipes every key, photo and cached file', async () => {
    const { appStore, files, photos, storage } = await startWithData();

    await appStore.getState().deleteAllData();

    expect([...storage.values.keys()]).toEqual(['clickwag:manifest']);
    expect(photos.files.size).toBe(0);
    expect(files.cachedFileCount).toBe(0);
  });

  test('returns to first run', async () => {
    const app = await startWithData();

    await app.appStore.getState().deleteAllData();

    expect(getDataset(app)).toEqual(getDataset(await loadStores()));
  });

  test('discards the session draft', async () => {
    const { appStore, clickerStore } = await startWithData();
    clickerStore.getState().registerClick();

    await appStore.getState().deleteAllData();

    expect(clickerStore.getState().draft).toBeNull();
  });

  test('changes nothing when the write fails', async () => {
    const app = await startWithData();
    const dataset = getDataset(app);
    app.storage.failWrites();

    await expect(app.appStore.getState().deleteAllData()).rejects.toThrow();

    expect(getDataset(app)).toEqual(dataset);
    expect(app.photos.files.size).toBe(1);
  });

  test('is refused during a walk, which goes on', async () => {
    const { appStore, location, walkStore } = await startWithData();
    await walkStore.getState().startWalk([DOG_ID]);

    await expect(appStore.getState().deleteAllData()).rejects.toThrow('during a walk');

    expect(walkStore.getState().walk.state).toBe('active');
    expect(location.isTracking).toBe(true);
  });
});
