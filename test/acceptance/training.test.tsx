import { screen } from 'expo-router/testing-library';

import { failOnConsoleOutput } from '@/test/support/consoleGuard';
import { getEntryLabels } from '@/test/support/labelQueries';
import { createDog } from '@/test/support/records';
import { renderApp } from '@/test/support/renderApp';
import { openTab, pressButton, selectOption, tapPad } from '@/test/support/userActions';

failOnConsoleOutput();

test('check 1: a fresh install prompts for the first dog and shows no pad', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'Add your first dog' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Clicker pad' })).toBeNull();
});

test('check 2: five quick taps rated 4 appear in History as one session', async () => {
  await renderApp({ data: {} });

  await tapPad(5);
  await pressButton('End session');
  await selectOption('4 of 5 stars');
  await pressButton('Save session');
  await openTab('History');

  const sessionRows = screen.getAllByRole('button', { name: /^Session ·/ });
  expect(sessionRows).toHaveLength(1);
  expect(sessionRows[0]).toHaveAccessibleName(/5 clicks.*4 of 5 stars/);
});

test('check 3: Whistle 1 set as the default is named on the Clicker and played by taps', async () => {
  const { audio } = await renderApp({ data: {} });

  await pressButton('Change sound, now Box clicker');
  await selectOption('Use Whistle 1 for all dogs');
  await pressButton('Back');
  await tapPad(2);

  expect(screen.getByText('Whistle 1')).toBeVisible();
  expect(audio.playLog.map(({ soundId }) => soundId)).toEqual(['whistle-1', 'whistle-1']);
});

test('check 4: a session for one dog leaves the other with an empty list and no streak', async () => {
  await renderApp({ data: { dogs: [createDog(), createDog({ name: 'Milo' })] } });
  await tapPad(3);
  await pressButton('End session');
  await pressButton('Save session');
  await openTab('History');
  expect(getEntryLabels()).toHaveLength(1);
  expect(screen.getByText('1-day streak')).toBeVisible();

  await pressButton('Filter by dog, now Luna');
  await selectOption('Milo');

  expect(getEntryLabels()).toEqual([]);
  expect(screen.getByText('No history yet')).toBeVisible();
  expect(screen.getByText('0-day streak')).toBeVisible();
});
