import { screen } from 'expo-router/testing-library';
import { useColorScheme } from 'react-native';

import { palettes } from '@/lib/theme/palette';
import { createFakeSystemService } from '@/test/fakes/fakeSystemService';
import { failOnConsoleOutput } from '@/test/support/consoleGuard';
import { getOption } from '@/test/support/labelQueries';
import { createBackup, renderActiveWalk } from '@/test/support/phoneActions';
import { createSession, createWalk, getDaysAgoIso } from '@/test/support/records';
import { createScreenServices, renderApp, restartApp } from '@/test/support/renderApp';
import { getButton, getHeading } from '@/test/support/screenQueries';
import {
  openTab,
  pressButton,
  pressControl,
  selectOption,
  tapPad,
  TAB_ROLE,
} from '@/test/support/userActions';

failOnConsoleOutput();

const renderSettings = (data = {}) => renderApp({ data, route: '/settings' });

describe('preferences', () => {
  afterEach(() => jest.mocked(useColorScheme).mockReturnValue('light'));

  test('the theme reaches the native views at once and survives a restart', async () => {
    const app = await renderSettings();
    const darkTheme = { theme: 'dark', backgroundColor: palettes.dark.background };

    await selectOption('Dark');
    expect(app.system.nativeTheme).toEqual(darkTheme);

    const { system } = await restartApp(app, '/settings');
    expect(system.nativeTheme).toEqual(darkTheme);
    expect(getOption('Dark')).toBeChecked();
  });

  test('System follows a dark device, and Light overrides it', async () => {
    jest.mocked(useColorScheme).mockReturnValue('dark');
    const { system } = await renderSettings();
    expect(system.nativeTheme.backgroundColor).toBe(palettes.dark.background);

    await selectOption('Light');

    expect(system.nativeTheme.backgroundColor).toBe(palettes.light.background);
  });

  test('the language applies at once and survives a restart', async () => {
    const app = await renderSettings();

    await pressButton(/^Language/);
    await selectOption('Deutsch');
    expect(getHeading('Einstellungen')).toBeVisible();

    await restartApp(app);
    expect(screen.getByRole(TAB_ROLE, { name: 'Verlauf' })).toBeVisible();
  });

  test('miles apply to History at once and survive a restart', async () => {
    const app = await renderSettings({ walks: [createWalk()] });

    await selectOption('mi');
    await openTab('History');
    expect(getButton(/^Walk ·.*24:08 \/mi · 1\.24.mi/)).toBeVisible();

    await restartApp(app, '/settings');
    expect(getOption('mi')).toBeChecked();
  });

  test('haptics switched off stop at once and stay off after a restart', async () => {
    const app = await renderApp({ data: {} });
    await tapPad();

    await openTab('Settings');
    await pressControl('switch', 'Haptic on click');
    await openTab('Clicker');
    await tapPad();
    expect(app.haptics.feedbackCount).toBe(1);

    await restartApp(app, '/settings');
    expect(screen.getByRole('switch', { name: 'Haptic on click' })).not.toBeChecked();
  });

  test('a first run takes the language and the units from the device', async () => {
    const system = createFakeSystemService({ languageCodes: ['ja', 'de'], usesMiles: true });

    await renderApp({ route: '/settings', services: createScreenServices({ system }) });

    expect(getHeading('Einstellungen')).toBeVisible();
    expect(getOption('mi')).toBeChecked();
  });

  test('a change that cannot be stored is reported and not applied', async () => {
    const { storage } = await renderSettings();
    storage.failWrites();

    await selectOption('mi');

    expect(screen.getByText(/^That couldn’t be saved/)).toBeVisible();
    expect(getOption('km')).toBeChecked();
  });
});

test('About gives the version and what is stored, and leads to the licences', async () => {
  await renderSettings();

  await pressButton('About Clickwag');
  expect(screen.getByText('Version 1.0.0')).toBeVisible();
  expect(screen.getByText('What Clickwag stores')).toBeVisible();
  expect(screen.getByText('Your route or any location')).toBeVisible();

  await pressButton('Open-source licences');
  expect(screen.getByText('react-native')).toBeVisible();
});

describe('Delete all data', () => {
  test('asks first, then returns to first run with the default settings', async () => {
    const app = await renderSettings({ sessions: [createSession()], settings: { theme: 'dark' } });

    await pressButton('Delete all data');
    expect(app.storage.writeLog).toEqual([]);
    await pressButton('Delete everything');

    expect(getButton('Add your first dog')).toBeVisible();
    expect(app.system.nativeTheme.theme).toBe('system');
  });

  test('a failure is shown in the dialog, and the dog is still there', async () => {
    const { storage } = await renderSettings();
    storage.failWrites();

    await pressButton('Delete all data');
    await pressButton('Delete everything');
    expect(screen.getByText(/^That couldn’t be deleted/)).toBeVisible();

    await pressButton('Cancel');
    await openTab('Dogs');
    expect(getButton('Open the profile of Luna')).toBeVisible();
  });
});

test.each(['Delete all data', 'Restore a backup'])('%s is refused during a walk', async (name) => {
  const app = await renderActiveWalk();
  await pressButton('Pause');
  await openTab('Settings');

  await pressButton(name);
  expect(screen.getByText('A walk is in progress')).toBeVisible();
  await pressButton('OK');

  expect(app.getPathname()).toBe('/settings');
  expect(getButton(/^Walking with Luna · Paused/)).toBeVisible();
});

describe('the backup reminder', () => {
  const NOTICE = 'Your latest sessions and walks aren’t in a backup yet.';
  const renderWithBackupAge = (dayCount) =>
    renderSettings({
      sessions: [createSession()],
      settings: { lastBackupAt: getDaysAgoIso(dayCount) },
    });

  test('is absent 29 days after a backup', async () => {
    await renderWithBackupAge(29);

    expect(screen.queryByText(NOTICE)).toBeNull();
    expect(screen.getByRole(TAB_ROLE, { selected: true })).toHaveAccessibleName('Settings');
  });

  test('marks Settings and its tab from 30 days until a backup is saved', async () => {
    await renderWithBackupAge(30);
    expect(screen.getByText(NOTICE)).toBeVisible();
    expect(screen.getByRole(TAB_ROLE, { name: 'Settings, a backup is due' })).toBeVisible();

    await pressButton(/Create a backup/);
    await createBackup('walkies123');
    await pressButton('Save to a folder');
    await pressButton('Done');

    expect(screen.queryByText(NOTICE)).toBeNull();
    expect(screen.getByRole(TAB_ROLE, { selected: true })).toHaveAccessibleName('Settings');
  });
});
