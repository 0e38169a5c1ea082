import { createBackupContent, PASSPHRASE, PHOTO_BASE64 } from '@/test/fixtures/backupContent';
import { openTestBackup } from '@/test/lib/backup/helpers';
import { createDog, createSession, createSkill } from '@/test/support/records';
import { getDataset, restartStores, startStores } from '@/test/support/testStores';

async function createBackup(app) {
  await app.backupStore.getState().createBackup(PASSPHRASE);
  return app.backupStore.getState();
}

test('a backup brings everything back after Delete all data', async () => {
  const { dataset } = createBackupContent();
  dataset.dogs[0].photoUri = 'luna.jpg';
  const app = await startStores(dataset);
  app.photos.files.set('luna.jpg', PHOTO_BASE64);
  const { skills, sessions, walks, dogs } = getDataset(app);
  await (await createBackup(app)).saveBackup();
  await app.appStore.getState().deleteAllData();

  await app.appStore.getState().restoreData(await openTestBackup(app.files.savedFiles[0].bytes));

  const [[photoUri, jpegBase64]] = app.photos.files;
  expect(getDataset(app)).toMatchObject({ skills, sessions, walks });
  expect(getDataset(app).dogs).toEqual([{ ...dogs[0], photoUri }, dogs[1]]);
  expect(jpegBase64).toBe(PHOTO_BASE64);
});

test('reports each step in order', async () => {
  const app = await startStores();
  const steps = new Set();
  app.backupStore.subscribe(({ step }) => steps.add(step));

  await createBackup(app);

  expect([...steps]).toEqual(['validating', 'derivingKey', 'encrypting', null]);
});

test.each(['saveBackup', 'shareBackup'])('%s records the date of the backup', async (action) => {
  const app = await startStores();

  await (await createBackup(app))[action]();

  expect(Date.parse(getDataset(app).settings.lastBackupAt)).toBe(app.clock.getNowMs());
});

test.each([
  ['cancelled', 'cancelled'],
  ['failed', new Error('No space')],
])('a %s save records no date, and its retry derives no second key', async (_, saveResult) => {
  const app = await startStores();
  const deriveKey = jest.spyOn(app.cipher, 'deriveKey');
  const { saveBackup } = await createBackup(app);
  app.files.saveResult = saveResult;
  await Promise.allSettled([saveBackup()]);
  expect(getDataset(app).settings.lastBackupAt).toBeUndefined();

  app.files.saveResult = 'saved';
  await saveBackup();

  expect(app.backupStore.getState().delivery).toBe('saved');
  expect(deriveKey).toHaveBeenCalledTimes(1);
});

test('Cancel during key derivation ignores the result', async () => {
  const app = await startStores();
  jest.spyOn(app.cipher, 'deriveKey').mockImplementation(async () => {
    app.backupStore.getState().resetBackup();
    return new Uint8Array(32);
  });

  expect(await createBackup(app)).toMatchObject({ step: null, file: null, failure: null });
});

test('fails rather than back up a history that could not be read', async () => {
  const app = await startStores({ sessions: [createSession()] });
  app.storage.failReads();
  await app.historyStore.getState().loadHistory();

  expect(await createBackup(app)).toMatchObject({ file: null, failure: 'createFailed' });
});

test('leaves out a photo whose file is missing', async () => {
  const { file } = await createBackup(await startStores({ dogs: [createDog({ photoUri: 'a' })] }));

  expect((await openTestBackup(file.bytes)).photos).toEqual({});
});

test('with quarantined skills, says so and still makes a file that opens', async () => {
  const sit = createSkill();
  const app = await startStores({ skills: [sit], sessions: [createSession({ skillId: sit.id })] });
  const skillsKey = [...app.storage.values.keys()].find((key) => key.endsWith(':skills'));
  app.storage.values.set(skillsKey, '[');

  const { file } = await createBackup(await restartStores(app));

  expect(file.omitsQuarantinedData).toBe(true);
  expect((await openTestBackup(file.bytes)).dataset.sessions).toHaveLength(1);
});
