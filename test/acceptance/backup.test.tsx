import { readFileSync } from 'node:fs';

import { screen } from 'expo-router/testing-library';

import { nobleCipher } from '@/lib/backup/nobleCipher';
import { BACKUP_V1_PATH } from '@/test/fixtures/backupContent';
import { failOnConsoleOutput } from '@/test/support/consoleGuard';
import { createBackup, pickFile, unlockBackup } from '@/test/support/phoneActions';
import { createDog, createSession, createSkill, createWalk } from '@/test/support/records';
import { createScreenServices, renderApp } from '@/test/support/renderApp';
import { getButton, queryWalkRows } from '@/test/support/screenQueries';
import { getDataset } from '@/test/support/testStores';
import { openTab, pressButton } from '@/test/support/userActions';

failOnConsoleOutput();

function renderSettingsWithData() {
  const skill = createSkill();
  const data = {
    dogs: [createDog(), createDog({ name: 'Milo' })],
    skills: [skill],
    sessions: [createSession({ skillId: skill.id, rating: 4, note: 'Held it' })],
    walks: [createWalk()],
  };
  const services = createScreenServices({ cipher: nobleCipher });
  return renderApp({ data, route: '/settings', services });
}

test('check 10: a backup restores every dog, session and walk after Delete all data', async () => {
  const app = await renderSettingsWithData();
  const { dogs, skills, sessions, walks } = getDataset(app);
  await pressButton(/Create a backup/);
  await createBackup('walkies123');
  await pressButton('Save to a folder');
  await pressButton('Done');
  await pressButton('Delete all data');
  await pressButton('Delete everything');

  await pressButton('New phone? Restore a backup');
  await pickFile(app, app.files.savedFiles[0].bytes);
  await unlockBackup('walkies123');
  await pressButton('Restore');
  await pressButton('Replace');

  expect(getButton('Open the profile of Luna')).toBeVisible();
  expect(getButton('Open the profile of Milo')).toBeVisible();
  await openTab('History');
  expect(getButton(/^Sit ·.*10 clicks.*4 of 5 stars/)).toBeVisible();
  expect(queryWalkRows()).toHaveLength(1);
  expect(getDataset(app)).toMatchObject({ dogs, skills, sessions, walks });
});

test('check 11: a wrong passphrase shows an error and changes no data', async () => {
  const app = await renderSettingsWithData();
  const dataset = getDataset(app);
  await pressButton('Restore a backup');
  await pickFile(app, new Uint8Array(readFileSync(BACKUP_V1_PATH)));

  await unlockBackup('wrongpass1');

  expect(screen.getByText('Wrong passphrase or damaged file')).toBeVisible();
  expect(app.storage.writeLog).toEqual([]);
  expect(getDataset(app)).toEqual(dataset);
});
