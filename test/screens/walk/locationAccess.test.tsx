import { screen } from 'expo-router/testing-library';

import { failOnConsoleOutput } from '@/test/support/consoleGuard';
import { renderActiveWalk, startAction } from '@/test/support/phoneActions';
import { advanceTime, renderApp, restartApp } from '@/test/support/renderApp';
import { getButton, getHeading } from '@/test/support/screenQueries';
import { pressButton, returnFromBackground } from '@/test/support/userActions';

failOnConsoleOutput();

const EXPLANATION_TITLE = 'Keep measuring while the screen is locked';
const FOREGROUND_WARNING = /^Tracking may stop when the screen locks/;

async function pressStartWith(access, promptResults = access) {
  const app = await renderApp({ data: {}, route: '/walk' });
  Object.assign(app.location.access, access);
  Object.assign(app.location.promptResults, promptResults);
  await startAction('Start walk');
  return app;
}

test.each([
  ['Location is needed to measure a walk', 'app', { foreground: 'denied' }],
  ['Precise location is needed', 'app', { isPrecise: false }],
  ['Location is switched off', 'location', { areServicesEnabled: false }],
])('"%s" starts nothing and leads to the %s settings', async (title, settingsPage, access) => {
  const { location, system } = await pressStartWith(access);

  await pressButton('Open settings');

  expect(getHeading(title)).toBeVisible();
  expect(location.isTracking).toBe(false);
  expect(system.openedSettings).toEqual([settingsPage]);
});

test('a permission granted in the settings brings Start back without starting a walk', async () => {
  const app = await pressStartWith({ foreground: 'denied' });

  app.location.access.foreground = 'granted';
  await returnFromBackground(app, 1000);

  expect(getButton('Start walk')).toBeVisible();
  expect(app.location.isTracking).toBe(false);
});

test('the explanation comes before the system asks for background location', async () => {
  const { location } = await pressStartWith({ background: 'undetermined' }, {});
  expect(screen.getByText(EXPLANATION_TITLE)).toBeVisible();
  expect(location.promptCounts.background).toBe(0);

  await pressButton('Continue');

  expect(location.promptCounts.background).toBe(1);
  expect(screen.getByText('Tracking')).toBeVisible();
  expect(screen.queryByText(FOREGROUND_WARNING)).toBeNull();
});

test('after Not now, later walks carry the warning and do not ask again', async () => {
  const app = await pressStartWith({ background: 'undetermined' });
  await pressButton('Not now');
  await pressButton('Finish');
  await pressButton('Discard');
  const { location } = await restartApp(app, '/walk');

  await pressButton('Start walk');

  expect(screen.getByText(FOREGROUND_WARNING)).toBeVisible();
  expect(location.promptCounts.background).toBe(0);
});

test('refused notifications give a notice that can be dismissed', async () => {
  await pressStartWith({ notifications: 'undetermined' }, { notifications: 'denied' });
  expect(screen.getByText(/^Notifications are off/)).toBeVisible();

  await pressButton('Dismiss');

  expect(screen.queryByText(/^Notifications are off/)).toBeNull();
  expect(screen.getByText('Tracking')).toBeVisible();
});

test('location switched off during a walk shows a banner while the timer runs', async () => {
  const { location } = await renderActiveWalk();

  location.access.areServicesEnabled = false;
  await advanceTime(30_000);

  expect(screen.getByText(/^Location is switched off, so distance/)).toBeVisible();
  expect(screen.getByText('GPS off')).toBeVisible();
  expect(screen.getByLabelText('Time: 0:30')).toBeVisible();

  location.access.areServicesEnabled = true;
  await advanceTime(5000);

  expect(screen.queryByText(/^Location is switched off/)).toBeNull();
});

test('a failed start says so, leaves nothing running and can be retried', async () => {
  const { location } = await renderApp({ data: {}, route: '/walk' });
  location.failNextStart();

  await pressButton('Start walk');
  expect(screen.getByText(/^Tracking couldn’t start/)).toBeVisible();
  expect(location.isTracking).toBe(false);

  await pressButton('Start walk');
  expect(screen.getByText('Tracking')).toBeVisible();
  expect(screen.queryByText(/^Tracking couldn’t start/)).toBeNull();
});
