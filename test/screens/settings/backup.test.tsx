import { fireEvent, screen } from 'expo-router/testing-library';
import { strToU8, zipSync } from 'fflate';

import { createFakeCipher } from '@/test/fakes/fakeCipher';
import { PASSPHRASE } from '@/test/fixtures/backupContent';
import { createTestBackup } from '@/test/lib/backup/helpers';
import { failOnConsoleOutput } from '@/test/support/consoleGuard';
import {
  createBackup,
  holdKeyDerivation,
  pickFile,
  restartWithDamagedValue,
  unlockBackup,
} from '@/test/support/phoneActions';
import { createDog, createSkill } from '@/test/support/records';
import { renderApp } from '@/test/support/renderApp';
import { getButton, getHeading, queryButton } from '@/test/support/screenQueries';
import { getDataset } from '@/test/support/testStores';
import { openTab, pressButton } from '@/test/support/userActions';

failOnConsoleOutput();

describe('creating a backup', () => {
  async function openBackup() {
    const app = await renderApp({ data: {}, route: '/settings' });
    await pressButton(/Create a backup/);
    return app;
  }

  test.each([
    ['Use at least 8 characters.', 'walkies', 'walkies'],
    ['The two passphrases don’t match.', 'walkies123', 'walkies124'],
  ])('the form refuses with "%s"', async (message, passphrase, confirmation) => {
    await openBackup();

    await createBackup(passphrase, confirmation);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  test('the passphrase is hidden until shown, and is never corrected', async () => {
    await openBackup();
    const typingProps = { autoCorrect: false, autoCapitalize: 'none' };
    const getFieldProps = () => screen.getByLabelText('Passphrase').props;
    expect(getFieldProps()).toMatchObject({ ...typingProps, secureTextEntry: true });

    await fireEvent.press(screen.getAllByRole('button', { name: 'Show passphrase' })[0]);

    expect(getFieldProps()).toMatchObject({ ...typingProps, secureTextEntry: false });
    expect(getButton('Hide passphrase')).toBeVisible();
  });

  test('the wait names its step and keeps the screen awake until the file is ready', async () => {
    const app = await openBackup();
    const releaseKey = holdKeyDerivation(app);

    await createBackup(PASSPHRASE);
    expect(screen.getByRole('progressbar')).toHaveAccessibleName(/^Making the key/);
    expect(app.system.keepAwakeTags.size).toBe(1);

    await releaseKey();
    expect(getHeading('Your backup is ready')).toBeVisible();
    expect(app.system.keepAwakeTags.size).toBe(0);
  });

  test('Cancel returns to the filled form and ignores the late result', async () => {
    const releaseKey = holdKeyDerivation(await openBackup());
    await createBackup(PASSPHRASE);

    await pressButton('Cancel');
    await releaseKey();

    expect(screen.getByLabelText('Passphrase')).toHaveDisplayValue(PASSPHRASE);
  });

  test.each([
    ['cancelled', 'cancelled', 'Your backup is ready'],
    ['failed', new Error('Disk full'), /^The file couldn’t be written/],
  ])('a %s save is retried without deriving the key again', async (_, saveResult, text) => {
    const { cipher, files } = await openBackup();
    const deriveKey = jest.spyOn(cipher, 'deriveKey');
    await createBackup(PASSPHRASE);

    files.saveResult = saveResult;
    await pressButton('Save to a folder');
    expect(screen.getByText(text)).toBeVisible();
    files.saveResult = 'saved';
    await pressButton('Save to a folder');

    expect(getHeading('Backup saved')).toBeVisible();
    expect(files.savedFiles).toMatchObject([{ name: 'clickwag-backup-2026-06-17-120000.zip' }]);
    expect(deriveKey).toHaveBeenCalledTimes(1);
  });

  test('Share hands over the file, and Settings shows the date', async () => {
    const { files } = await openBackup();
    await createBackup(PASSPHRASE);

    await pressButton('Share');
    expect(getHeading('Check that it arrived')).toBeVisible();
    await pressButton('Done');

    expect(files.sharedFiles).toHaveLength(1);
    expect(screen.getByText('Last backup: today')).toBeVisible();
  });

  test('leaving an unsaved backup asks first, and it does not count as a backup', async () => {
    await openBackup();
    await createBackup(PASSPHRASE);

    await pressButton('Back');
    await pressButton('Leave');

    expect(screen.getByText('No backup yet')).toBeVisible();
  });

  test('it says when quarantined data is left out', async () => {
    const app = await renderApp({ data: { skills: [createSkill()] } });
    await restartWithDamagedValue(app, ':skills', '/backup');

    await createBackup(PASSPHRASE);

    expect(screen.getByText(/^Damaged data that was set aside/)).toBeVisible();
  });
});

describe('restoring a backup', () => {
  async function openRestore() {
    const data = { dogs: [createDog({ name: 'Milo' })] };
    const app = await renderApp({ data, route: '/settings' });
    await pressButton('Restore a backup');
    return app;
  }

  async function openReview() {
    const app = await openRestore();
    await pickFile(app, await createTestBackup());
    await unlockBackup(PASSPHRASE);
    return app;
  }

  const getDogNames = (app) => getDataset(app).dogs.map((dog) => dog.name);

  test('a first run restores the dogs, the theme and the date of the backup', async () => {
    const app = await renderApp();
    await pressButton('New phone? Restore a backup');
    await pickFile(app, await createTestBackup());
    await unlockBackup(PASSPHRASE);

    await pressButton('Restore');
    await pressButton('Replace');

    expect(screen.getByText('Backup restored')).toBeVisible();
    expect(getButton('Open the profile of Brânză')).toBeVisible();
    await openTab('Settings');
    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
    expect(screen.getByText(/^Last backup: 1[56] Mar/)).toBeVisible();
  });

  test.each([
    ['This file is empty', new Uint8Array(0)],
    ['This file isn’t a Clickwag backup', strToU8('A shopping list')],
    [
      'This backup comes from a newer version',
      zipSync({ 'meta.json': strToU8('{"formatVersion":2}'), 'data.enc': new Uint8Array(32) }),
    ],
    ['This file is over 50 MB', new Uint8Array(60_000_000)],
    ['This file couldn’t be read', new Error('The provider is offline')],
  ])('"%s" is shown before any passphrase is asked for', async (message, pickResult) => {
    await pickFile(await openRestore(), pickResult);

    expect(screen.getByText(message, { exact: false })).toBeVisible();
    expect(getButton('Choose a file')).toBeEnabled();
  });

  test('invalid records are reported after unlocking', async () => {
    const cipher = createFakeCipher();
    const encrypt = (key, iv) => cipher.encrypt(key, iv, strToU8('{"dogs":[{}]}'));
    await pickFile(await openRestore(), await createTestBackup({ cipher: { ...cipher, encrypt } }));

    await unlockBackup(PASSPHRASE);

    expect(screen.getByText(/some of its records are invalid/)).toBeVisible();
    expect(queryButton('Restore')).toBeNull();
  });

  test('a wrong passphrase allows another try', async () => {
    await pickFile(await openRestore(), await createTestBackup());

    await unlockBackup('wrongpass1');
    await unlockBackup(PASSPHRASE);

    expect(getButton('Restore')).toBeVisible();
  });

  test('Cancel during the wait returns to the passphrase and ignores the late result', async () => {
    const app = await openRestore();
    const releaseKey = holdKeyDerivation(app);
    await pickFile(app, await createTestBackup());
    await unlockBackup(PASSPHRASE);

    await pressButton('Cancel');
    await releaseKey();

    expect(getButton('Unlock')).toBeVisible();
  });

  test('the review gives the date and counts, and writes nothing until confirmed', async () => {
    const { storage } = await openReview();

    await pressButton('Restore');
    await pressButton('Cancel');

    expect(getHeading(/^Backup of 1[56] Mar 2026/)).toBeVisible();
    expect(screen.getByLabelText('Dogs: 2')).toBeVisible();
    expect(screen.getByLabelText('Sessions: 3')).toBeVisible();
    expect(screen.getByLabelText('Walks: 2')).toBeVisible();
    expect(storage.writeLog).toEqual([]);
  });

  test('a failed write keeps the old data and can be retried', async () => {
    const app = await openReview();
    app.storage.failWrites();

    await pressButton('Restore');
    await pressButton('Replace');
    expect(screen.getByText(/your data is unchanged/)).toBeVisible();
    expect(getDogNames(app)).toEqual(['Milo']);

    app.storage.clearFailures();
    await pressButton('Replace');
    expect(getDogNames(app)).toEqual(['Luna', 'Brânză']);
  });
});
