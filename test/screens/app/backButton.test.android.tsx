import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';

import { failOnConsoleOutput } from '@/test/support/consoleGuard';
import { movePhone, renderActiveWalk } from '@/test/support/phoneActions';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { getButton, getHeading } from '@/test/support/screenQueries';
import { pressButton, returnFromBackground, tapPad, typeText } from '@/test/support/userActions';

failOnConsoleOutput();

async function pressBack() {
  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

test('Back closes a dialog and stays on its tab', async () => {
  const app = await renderApp({ data: {}, route: '/settings' });
  await pressButton('Delete all data');

  await pressBack();

  expect(screen.queryByText('Delete all data?')).toBeNull();
  expect(app.getPathname()).toBe('/settings');
});

test('Back closes the dialog over a sheet first, and then the sheet', async () => {
  const { location } = await renderActiveWalk();
  await movePhone(location, 100, 60);
  await pressButton('Finish');
  await pressButton('Discard');

  await pressBack();
  expect(getButton('Save walk')).toBeVisible();

  await pressBack();
  expect(getButton('Resume')).toBeVisible();
});

test('Back closes a session summary, and the session goes on', async () => {
  await renderApp({ data: {} });
  await tapPad(2);
  await pressButton('End session');

  await pressBack();
  await tapPad();

  expect(screen.getByLabelText('Clicks: 3')).toBeVisible();
});

test('Back does not close the summary of a session that ended by itself', async () => {
  const app = await renderApp({ data: {} });
  await tapPad(2);
  await returnFromBackground(app, 31 * 60_000);

  await pressBack();

  expect(getHeading('Nice work, Luna')).toBeVisible();
});

test('Back on an edited form asks, and Back on the question keeps the text', async () => {
  await renderApp({ data: {}, route: '/dog/new' });
  await typeText('Name', 'Milo');

  await pressBack();
  expect(screen.getByText('Discard your changes?')).toBeVisible();

  await pressBack();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Milo');
});

test('Back closes the discard dialog while the walk under it updates', async () => {
  const { location, getPathname } = await renderActiveWalk();
  await pressButton('Discard');
  await movePhone(location, 10, 6);

  await pressBack();

  expect(getPathname()).toBe('/walk');
  expect(getButton('Pause')).toBeVisible();
});
