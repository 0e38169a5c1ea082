import { act, screen } from 'expo-router/testing-library';

import { MANIFEST_KEY } from '@/lib/db/keys';
import { failOnConsoleOutput } from '@/test/support/consoleGuard';
import { openRoute, restartWithDamagedValue } from '@/test/support/phoneActions';
import { createSkill } from '@/test/support/records';
import { advanceTime, createScreenServices, renderApp } from '@/test/support/renderApp';
import { getHeading, queryButton } from '@/test/support/screenQueries';
import { seedDataset } from '@/test/support/testStores';
import { getPad, pressButton } from '@/test/support/userActions';

failOnConsoleOutput();

async function createSeededServices(data = {}) {
  const services = createScreenServices();
  await seedDataset(services, data);
  return services;
}

test('the splash screen stays until the stored theme is applied', async () => {
  const services = await createSeededServices({ settings: { theme: 'dark' } });
  const setNativeTheme = jest.spyOn(services.system, 'setNativeTheme');
  const hideSplashScreen = jest.spyOn(services.system, 'hideSplashScreen');
  const releaseReads = services.storage.holdReads('settings');
  await renderApp({ services });
  expect(hideSplashScreen).not.toHaveBeenCalled();

  await act(releaseReads);
  await advanceTime();

  expect(setNativeTheme.mock.calls.map(([theme]) => theme)).toEqual(['dark']);
  expect(hideSplashScreen.mock.invocationCallOrder[0]).toBeGreaterThan(
    setNativeTheme.mock.invocationCallOrder[0],
  );
});

test('a screen that keeps crashing leads back to the clicker', async () => {
  const { system } = await renderApp({ data: {}, route: '/settings' });
  // React logs the error that the boundary catches.
  jest.mocked(console.error).mockImplementation();
  Object.defineProperty(system, 'appVersion', {
    get() {
      throw new Error('Simulated render failure');
    },
  });

  await pressButton('About Clickwag');
  expect(getHeading('Something went wrong')).toBeVisible();
  await pressButton('Back to the clicker');

  expect(getPad()).toBeVisible();
});

test('an unknown route leads back to the clicker', async () => {
  await renderApp({ data: {}, route: '/no/such/page' });
  expect(getHeading('Nothing to sniff here')).toBeVisible();

  await pressButton('Back to the clicker');

  expect(getPad()).toBeVisible();
});

test('a link to a deleted dog leads back to the clicker from any tab', async () => {
  await renderApp({ data: {}, route: '/dogs' });
  await openRoute('/dog/deleted');

  await pressButton('Back to the clicker');

  expect(getPad()).toBeVisible();
});

test('unreadable data does not look like a first run, and Try again loads it', async () => {
  const services = await createSeededServices();
  services.storage.failReads();
  await renderApp({ services });
  expect(getHeading('Your data couldn’t be read')).toBeVisible();
  expect(services.system.isSplashScreenVisible).toBe(false);

  services.storage.clearFailures();
  await pressButton('Try again');

  expect(getPad()).toBeVisible();
});

test('data from a newer version asks for an update and stays untouched', async () => {
  const services = await createSeededServices();
  services.storage.values.set(MANIFEST_KEY, '{"formatVersion":2}');

  await renderApp({ services });

  expect(getHeading('Time for an update')).toBeVisible();
  expect(queryButton('Add your first dog')).toBeNull();
  expect(services.storage.writeLog).toEqual([]);
});

test('damaged data gives a notice that can be dismissed, and the rest works', async () => {
  await restartWithDamagedValue(await renderApp({ data: { skills: [createSkill()] } }), ':skills');
  expect(screen.getByText(/^Some saved data was damaged/)).toBeVisible();

  await pressButton('Dismiss');

  expect(screen.queryByText(/^Some saved data was damaged/)).toBeNull();
  expect(getPad()).toBeVisible();
});
