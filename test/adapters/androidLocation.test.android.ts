import { createAndroidLocationService } from '@/lib/services/expo/androidLocation';
import { getSubscribedWatchers, killService } from '@/test/mocks/expoLocationNext';
import { setUpLocationDevice } from '@/test/mocks/locationDevice';
import { getDeviceState, waitForNativeQueue } from '@/test/mocks/locationDeviceState';
import {
  createTrackingOptions,
  FIRST_NOTIFICATION,
  LATER_NOTIFICATION,
} from '@/test/support/trackingOptions';

function setUp() {
  const device = setUpLocationDevice();
  return { device, service: createAndroidLocationService() };
}

async function startTracking() {
  const { device, service } = setUp();
  const options = createTrackingOptions();
  await service.startTracking(options);
  return { device, service, samples: options.samples };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('notification', () => {
  test('is posted at the start', async () => {
    const { device } = await startTracking();

    expect(device.notification).toEqual(FIRST_NOTIFICATION);
  });

  test('is updated from the background', async () => {
    const { device, service } = await startTracking();
    device.setForeground(false);

    await service.updateNotification(LATER_NOTIFICATION);

    expect(device.notification).toEqual(LATER_NOTIFICATION);
  });

  test('is posted again by the first update after a dismissal', async () => {
    const { device, service } = await startTracking();
    device.dismissNotification();

    await service.updateNotification(LATER_NOTIFICATION);

    expect(device.notification).toEqual(LATER_NOTIFICATION);
  });

  test('stays removed when a stop follows an update that is in flight', async () => {
    const { device, service } = await startTracking();
    getDeviceState().android.serviceStopDurationMs = 0;
    const update = service.updateNotification(LATER_NOTIFICATION);
    await waitForNativeQueue(10);

    await Promise.all([update, service.stopTracking()]);

    expect(device.notificationHistory).toEqual([FIRST_NOTIFICATION, LATER_NOTIFICATION]);
    expect(device.notification).toBeNull();
  });

  test('reports the answer to its permission prompt', async () => {
    const { device, service } = setUp();
    device.access.notifications = 'undetermined';
    device.promptResults.notifications = 'denied';

    await service.requestNotificationPermission();

    expect(await service.getAccess()).toMatchObject({ notifications: 'denied' });
  });

  test('is not a condition for tracking', async () => {
    const { device, service } = setUp();
    device.access.notifications = 'denied';

    await service.startTracking(createTrackingOptions());

    expect(device.isTracking).toBe(true);
  });
});

describe('start', () => {
  test('subscribes one watcher with the fitness profile, also when called twice', async () => {
    const { service } = await startTracking();

    await service.startTracking(createTrackingOptions());

    expect(getSubscribedWatchers().map(({ profile }) => profile)).toEqual(['fitness']);
  });

  test('keeps samples arriving in the background', async () => {
    const { device, samples } = await startTracking();
    device.setForeground(false);

    await device.simulateMovement({ distanceM: 160, durationSec: 120 });

    expect(samples.at(-1)?.timestamp).toBe(Date.now());
  });

  test('waits until the previous service is destroyed', async () => {
    const { device, service } = await startTracking();
    await service.stopTracking();

    await Promise.all([service.startTracking(createTrackingOptions()), device.advanceTime(300)]);

    expect(device.notification).toEqual(FIRST_NOTIFICATION);
  });

  test('rejects when the previous service is not destroyed within 5 s', async () => {
    const { device, service } = await startTracking();
    getDeviceState().android.serviceStopDurationMs = 60_000;
    await service.stopTracking();

    await Promise.all([
      expect(service.startTracking(createTrackingOptions())).rejects.toThrow('after 5000 ms'),
      device.advanceTime(5000),
    ]);
  });

  test('is not replayed in the foreground after it failed in the background', async () => {
    const { device, service } = setUp();
    device.setForeground(false);
    await expect(service.startTracking(createTrackingOptions())).rejects.toThrow('Foreground');

    device.setForeground(true);

    expect(device.isTracking).toBe(false);
  });

  test.each(['watch', 'subscribe'] as const)('stops the service on a %s failure', async (kind) => {
    const { device, service } = setUp();
    getDeviceState().failureCounts[kind] = 1;

    await expect(service.startTracking(createTrackingOptions())).rejects.toThrow('watchPosition');

    expect(device.isTracking).toBe(false);
  });
});

describe('stop', () => {
  test('is not undone when the app enters the foreground', async () => {
    const { device, service } = await startTracking();
    device.setForeground(false);
    await service.stopTracking();
    await device.advanceTime(1000);

    device.setForeground(true);

    expect(device.isTracking).toBe(false);
  });

  test.each(['dispose', 'stop'] as const)('ends the service despite a %s failure', async (kind) => {
    const { device, service } = await startTracking();
    getDeviceState().failureCounts[kind] = 1;

    await service.stopTracking();

    expect(device.isTracking).toBe(false);
  });

  test('blocks later updates even when it rejects', async () => {
    const { device, service } = await startTracking();
    getDeviceState().failureCounts.stop = 2;
    await expect(service.stopTracking()).rejects.toThrow('ReactContextLost');

    await service.updateNotification(LATER_NOTIFICATION);

    expect(device.notificationHistory).toEqual([FIRST_NOTIFICATION]);
  });

  test('clears the options that a rejected update persisted', async () => {
    const { device, service } = await startTracking();
    device.setForeground(false);
    killService();
    await expect(service.updateNotification(LATER_NOTIFICATION)).rejects.toThrow('Foreground');

    await service.stopTracking();
    device.setForeground(true);

    expect(device.isTracking).toBe(false);
  });
});

describe('after a process restart', () => {
  test('stops the service that the persisted options restarted', async () => {
    const { device } = await startTracking();
    device.restartProcess();
    expect(device.isTracking).toBe(true);

    createAndroidLocationService();
    await device.advanceTime(0);

    expect(device.isTracking).toBe(false);
  });

  test('keeps a walk that starts during the clean-up', async () => {
    const { device } = await startTracking();
    device.restartProcess();
    const options = createTrackingOptions();

    await Promise.all([
      createAndroidLocationService().startTracking(options),
      device.advanceTime(1000),
    ]);
    await device.emitCurrentPosition();

    expect(options.samples.at(-1)?.timestamp).toBe(Date.now());
  });
});
