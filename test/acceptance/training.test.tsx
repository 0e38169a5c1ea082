import { screen } from 'expo-router/testing-library';

import { renderApp } from '@/test/support/renderApp';
import { openTab, pressButton, selectOption, tapPad } from '@/test/support/userActions';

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
