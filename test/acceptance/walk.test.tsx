import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { createLocationService } from '@/lib/services/expo/location';
import { setUpLocationDevice } from '@/test/mocks/locationDevice';
import { failOnConsoleOutput } from '@/test/support/consoleGuard';
import { movePhone, setForeground } from '@/test/support/phoneActions';
import { advanceTime, createScreenServices, renderApp } from '@/test/support/renderApp';
import { getButton, queryWalkRows } from '@/test/support/screenQueries';
import { openTab, pressButton } from '@/test/support/userActions';

failOnConsoleOutput();

/** The native service needs this long at most to stop. */
const SERVICE_STOP_MS = 2000;

async function renderWalkTab(settings = {}) {
  jest.useFakeTimers();
  const device = setUpLocationDevice();
  const services = createScreenServices({ location: createLocationService() });
  const app = await renderApp({ data: { settings }, route: '/walk', services });
  return { app, device };
}

/** Only Android has a walk notification. */
function getExpectedNotification(title, body) {
  return Platform.OS === 'android' ? { title, body } : null;
}

test('check 5: nothing uses the location or notifies until Start walk is tapped', async () => {
  const { device } = await renderWalkTab();
  device.access.foreground = 'undetermined';

  await movePhone(device, 100, 60);

  expect(device.isTracking).toBe(false);
  expect(device.notificationHistory).toEqual([]);
  expect(device.promptCounts).toEqual({ foreground: 0, background: 0, notifications: 0 });

  await pressButton('Start walk');

  expect(device.isTracking).toBe(true);
  expect(device.notification).toEqual(
    getExpectedNotification('Walking with Luna', '0.00 km · 0:00'),
  );
});

test('check 6: 1,000 m in 10 minutes is summarized and saved without coordinates', async () => {
  const { app, device } = await renderWalkTab();
  await pressButton('Start walk');
  await movePhone(device, 1000, 600);

  await pressButton('Finish');

  expect(device.isTracking).toBe(false);
  expect(screen.getByLabelText('Distance: 1.00 km')).toBeVisible();
  expect(screen.getByLabelText('Time: 10:00')).toBeVisible();
  expect(screen.getByLabelText('Pace /km: 10:00')).toBeVisible();

  await pressButton('Save walk');
  await openTab('History');

  expect(queryWalkRows()).toHaveLength(1);
  expect(queryWalkRows()[0]).toHaveAccessibleName(/10:00 · 10:00 \/km · 1\.00.km/);
  const writtenText = app.storage.writeLog.map(({ value }) => value).join();
  expect(writtenText).toContain('"activeDurationSec":600');
  expect(writtenText).not.toMatch(/"lat|"lon|[:"[,]48\.1[34]|11\.576/);
});

test('check 7: Pause removes the notification and ignores 200 m, and Resume restores it', async () => {
  const { device } = await renderWalkTab();
  await pressButton('Start walk');
  await movePhone(device, 100, 60);

  await pressButton('Pause');
  await movePhone(device, 200, 120);

  expect(device.isTracking).toBe(false);
  expect(device.notification).toBeNull();

  await pressButton('Resume');

  expect(device.notification).toEqual(
    getExpectedNotification('Walking with Luna', '0.10 km · 1:00'),
  );
  await movePhone(device, 100, 60);
  expect(screen.getByLabelText('Distance: 0.20 km')).toBeVisible();
});

test('check 8: while locked, the distance grows and the notification is in German', async () => {
  const { app, device } = await renderWalkTab({ language: 'de' });
  await pressButton('Spaziergang starten');
  device.setForeground(false);
  await setForeground(app, false);

  await movePhone(device, 100, 60);
  expect(device.notification).toEqual(
    getExpectedNotification('Unterwegs mit Luna', '0,10 km · 1:00'),
  );
  await movePhone(device, 100, 60);
  expect(device.notification).toEqual(
    getExpectedNotification('Unterwegs mit Luna', '0,20 km · 2:00'),
  );

  device.setForeground(true);
  await setForeground(app, true);
  expect(screen.getByLabelText(/: 0,20.km$/)).toBeVisible();
});

test('check 9: a discarded walk leaves no entry and no notification', async () => {
  const { device } = await renderWalkTab();
  await pressButton('Start walk');
  await movePhone(device, 100, 60);

  await pressButton('Discard');
  await pressButton('Discard');
  await advanceTime(SERVICE_STOP_MS);

  expect(device.isTracking).toBe(false);
  expect(device.notification).toBeNull();
  expect(getButton('Start walk')).toBeVisible();
  await openTab('History');
  expect(screen.getByText('No history yet')).toBeVisible();
});
