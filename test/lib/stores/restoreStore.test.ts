import { readFileSync } from 'node:fs';

import { nobleCipher } from '@/lib/backup/nobleCipher';
import { createFakeServices } from '@/test/fakes/fakeServices';
import {
  BACKUP_V1_PATH,
  createBackupContent,
  LUNA_ID,
  PASSPHRASE,
  PHOTO_BASE64,
} from '@/test/fixtures/backupContent';
import { createTestBackup } from '@/test/lib/backup/helpers';
import { createDog, createSession, DOG_ID } from '@/test/support/records';
import { getDataset, restartStores, startStores } from '@/test/support/testStores';

async function startWithOldData(services?) {
  const dogs = [createDog({ photoUri: 'old.jpg' })];
  const app = await startStores({ dogs, sessions: [createSession()] }, services);
  app.photos.files.set('old.jpg', 'old-photo');
  return app;
}

async function pickBackup(app, pickResult) {
  app.files.pickResult = pickResult;
  await app.restoreStore.getState().pickBackup();
  return app.restoreStore.getState();
}

/** The data with each photo's content in place of its random file name. */
function getSnapshot(app) {
  const { dogs, sessions, walks, ...dataset } = getDataset(app);
  const getIds = (rows) => rows.map(({ id }) => id).sort();
  return {
    ...dataset,
    dogs: dogs.map(({ photoUri, ...dog }) => ({ ...dog, photo: app.photos.files.get(photoUri) })),
    entryIds: getIds([...sessions, ...walks]),
    photoFileCount: app.photos.files.size,
  };
}

test('restores the committed version 1 backup with the real cipher', async () => {
  const app = await startWithOldData(createFakeServices({ cipher: nobleCipher }));
  const { unlockBackup } = await pickBackup(app, new Uint8Array(readFileSync(BACKUP_V1_PATH)));
  await unlockBackup(PASSPHRASE);

  await app.appStore.getState().restoreData(app.restoreStore.getState().content);

  const { dataset } = createBackupContent();
  const [[photoUri, jpegBase64]] = app.photos.files;
  expect(jpegBase64).toBe(PHOTO_BASE64);
  expect(getDataset(await restartStores(app))).toEqual({
    ...dataset,
    dogs: [{ ...dataset.dogs[0], photoUri }, dataset.dogs[1]],
    sessions: dataset.sessions.toReversed(),
    walks: [dataset.walks[2], dataset.walks[0], dataset.walks[1]],
  });
});

describe('picking and unlocking', () => {
  test.each([
    ['emptyFile', new Uint8Array(0)],
    ['notBackup', new TextEncoder().encode('A shopping list')],
    ['tooLarge', new Uint8Array(60_000_000)],
    ['readFailed', new Error('The provider is offline')],
    [null, null],
  ])('reports %s before asking for a passphrase', async (failure, pickResult) => {
    const state = await pickBackup(await startWithOldData(), pickResult);

    expect(state).toMatchObject({ archive: null, failure });
  });

  test('a wrong passphrase writes nothing and allows another try', async () => {
    const app = await startWithOldData();
    const { unlockBackup } = await pickBackup(app, await createTestBackup());

    await unlockBackup('wrongpass1');
    expect(app.restoreStore.getState().failure).toBe('wrongPassphrase');
    await unlockBackup(PASSPHRASE);

    expect(app.restoreStore.getState().content.dataset.dogs).toHaveLength(2);
    expect(app.storage.writeLog).toEqual([]);
  });

  test('Cancel ignores the result of an unlock', async () => {
    const app = await startWithOldData();
    const { cancelUnlock, unlockBackup } = await pickBackup(app, await createTestBackup());

    const unlocking = unlockBackup(PASSPHRASE);
    cancelUnlock();
    await unlocking;

    expect(app.restoreStore.getState()).toMatchObject({ step: null, content: null, failure: null });
  });
});

describe('replacing the data', () => {
  test('is refused during a walk', async () => {
    const { appStore, walkStore } = await startWithOldData();
    await walkStore.getState().startWalk([DOG_ID]);

    await expect(appStore.getState().restoreData(createBackupContent())).rejects.toThrow('walk');
  });

  test('discards the session draft, even when the backup has its dog', async () => {
    const { appStore, clickerStore } = await startWithOldData();
    clickerStore.getState().registerClick();
    expect(clickerStore.getState().draft.dogId).toBe(LUNA_ID);

    await appStore.getState().restoreData(createBackupContent());

    expect(clickerStore.getState().draft).toBeNull();
  });

  test.each([
    ['storage', { count: 1 }],
    ['storage', { count: Infinity }],
    ['storage', { count: 1, isApplied: true }],
    ['storage', { count: Infinity, isApplied: true }],
    ['photos', { count: 1 }],
    ['photos', { count: Infinity }],
  ])('is all or nothing with a failure at any %s write (%j)', async (service, fault) => {
    const referenceApp = await startWithOldData();
    await referenceApp.appStore.getState().restoreData(createBackupContent());
    const newSnapshot = getSnapshot(referenceApp);
    const outcomes = new Set();

    for (let nth = 1; nth <= referenceApp.storage.writeLog.length; nth += 1) {
      const app = await startWithOldData();
      const oldSnapshot = getSnapshot(app);
      app[service].failWrites({ ...fault, nth });

      const restoring = app.appStore.getState().restoreData(createBackupContent());
      const [{ status }] = await Promise.allSettled([restoring]);

      const expectedSnapshot = status === 'fulfilled' ? newSnapshot : oldSnapshot;
      expect(getSnapshot(await restartStores(app))).toEqual(expectedSnapshot);
      outcomes.add(status);
    }

    expect(outcomes).toEqual(new Set(['rejected', 'fulfilled']));
  });
});
