import { createLocationService } from '@/lib/services/expo/location';
import { addSample, getFinalDistanceM, startDistanceTracker } from '@/lib/walk/distance';
import { createFakeLocationService } from '@/test/fakes/fakeLocationService';
import { setUpLocationDevice } from '@/test/mocks/locationDevice';
import { ROUTE_ORIGIN } from '@/test/support/simulatedRoute';
import { createTrackingOptions, LATER_NOTIFICATION } from '@/test/support/trackingOptions';

function setUpAdapter() {
  const device = setUpLocationDevice();
  return { device, service: createLocationService() };
}

function setUpFake() {
  const service = createFakeLocationService({
    getNowMs: () => Date.now(),
    advanceTime: (durationMs) => jest.advanceTimersByTimeAsync(durationMs),
  });
  return { device: service, service };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each([
  ['the platform adapter', setUpAdapter],
  ['the fake', setUpFake],
])('%s', (_name, setUp) => {
  async function startTracking() {
    const { device, service } = setUp();
    const options = createTrackingOptions();
    await service.startTracking(options);
    await jest.advanceTimersByTimeAsync(0);
    return { device, service, samples: options.samples };
  }

  test('reads access without tracking or prompting', async () => {
    const { device, service } = setUp();

    await service.getAccess();

    expect(device.isTracking).toBe(false);
    expect(device.notificationHistory).toEqual([]);
    expect(device.promptCounts).toEqual({ foreground: 0, background: 0, notifications: 0 });
  });

  test('reports full access', async () => {
    expect(await setUp().service.getAccess()).toEqual({
      foreground: 'granted',
      background: 'granted',
      notifications: 'granted',
      isPrecise: true,
      areServicesEnabled: true,
    });
  });

  test.each([
    { foreground: 'undetermined' },
    { foreground: 'denied' },
    { background: 'denied' },
    { isPrecise: false },
    { areServicesEnabled: false },
  ])('reports %j', async (access) => {
    const { device, service } = setUp();
    Object.assign(device.access, access);

    expect(await service.getAccess()).toMatchObject(access);
  });

  test('reports the answer to the foreground prompt', async () => {
    const { device, service } = setUp();
    device.access.foreground = 'undetermined';
    device.promptResults.isPrecise = false;

    await service.requestForegroundPermission();

    expect(await service.getAccess()).toMatchObject({ foreground: 'granted', isPrecise: false });
  });

  test('reports the answer to the background prompt', async () => {
    const { device, service } = setUp();
    device.access.background = 'undetermined';
    device.promptResults.background = 'denied';

    await service.requestBackgroundPermission();

    expect(await service.getAccess()).toMatchObject({ background: 'denied' });
  });

  test('delivers the coordinates, accuracy and timestamp of a sample', async () => {
    const { device, samples } = await startTracking();

    await device.emitSample({ accuracy: 12 });

    expect(samples.at(-1)).toEqual({ ...ROUTE_ORIGIN, accuracy: 12, timestamp: Date.now() });
  });

  test('passes on a cached first sample with its original timestamp', async () => {
    const { samples } = await startTracking();

    expect(samples[0].timestamp).toBeLessThan(Date.now());
  });

  test('delivers samples that add up to the distance moved', async () => {
    const { device, samples } = await startTracking();
    const tracker = startDistanceTracker(Date.now());

    await device.simulateMovement({ distanceM: 1000, durationSec: 600 });

    expect(getFinalDistanceM(samples.reduce(addSample, tracker))).toBeCloseTo(1000, 0);
  });

  test('tracks with the foreground permission only', async () => {
    const { device, service } = setUp();
    device.access.background = 'denied';

    await service.startTracking(createTrackingOptions());

    expect(device.isTracking).toBe(true);
  });

  test('delivers samples again once location services are back on', async () => {
    const { device, samples } = await startTracking();
    device.access.areServicesEnabled = false;
    await device.simulateMovement({ distanceM: 100, durationSec: 60 });
    device.access.areServicesEnabled = true;

    await device.emitCurrentPosition();

    expect(samples.slice(1).map(({ timestamp }) => timestamp)).toEqual([Date.now()]);
  });

  test('leaves nothing running after a stop', async () => {
    const { device, service } = await startTracking();

    await service.stopTracking();

    expect(device.isTracking).toBe(false);
    expect(device.notification).toBeNull();
  });

  test('delivers no sample once stopTracking has been called', async () => {
    const { device, service, samples } = await startTracking();
    const sampleCount = samples.length;

    await Promise.all([service.stopTracking(), device.emitCurrentPosition()]);

    expect(samples).toHaveLength(sampleCount);
  });

  test('accepts a stop while tracking is off', async () => {
    await expect(setUp().service.stopTracking()).resolves.toBeUndefined();
  });

  test('ends stopped when a stop follows an unawaited start', async () => {
    const { device, service } = setUp();

    await Promise.all([service.startTracking(createTrackingOptions()), service.stopTracking()]);

    expect(device.isTracking).toBe(false);
  });

  test('delivers to the new listener when a start follows an unawaited stop', async () => {
    const { device, service } = await startTracking();
    const options = createTrackingOptions();

    await Promise.all([
      service.stopTracking(),
      service.startTracking(options),
      jest.advanceTimersByTimeAsync(1000),
    ]);
    await device.emitCurrentPosition();

    expect(options.samples.at(-1)?.timestamp).toBe(Date.now());
  });

  test('replaces the listener on a second start', async () => {
    const { device, service, samples } = await startTracking();
    const options = createTrackingOptions();

    await service.startTracking(options);
    await device.emitCurrentPosition();

    const isCurrent = ({ timestamp }: { timestamp: number }) => timestamp === Date.now();
    expect(samples.filter(isCurrent)).toHaveLength(0);
    expect(options.samples.filter(isCurrent)).toHaveLength(1);
  });

  test('ignores an update that follows a stop', async () => {
    const { device, service } = await startTracking();

    await Promise.all([service.stopTracking(), service.updateNotification(LATER_NOTIFICATION)]);

    expect(device.isTracking).toBe(false);
    expect(device.notification).toBeNull();
  });

  test('leaves nothing running when the start fails', async () => {
    const { device, service } = setUp();
    device.failNextStart();

    await expect(service.startTracking(createTrackingOptions())).rejects.toThrow();

    expect(device.isTracking).toBe(false);
  });

  test('ignores an update that was queued behind a failed start', async () => {
    const { device, service } = setUp();
    device.failNextStart();

    await Promise.allSettled([
      service.startTracking(createTrackingOptions()),
      service.updateNotification(LATER_NOTIFICATION),
    ]);

    expect(device.notificationHistory).toEqual([]);
  });

  test('starts after a failed start', async () => {
    const { device, service } = setUp();
    device.failNextStart();
    await expect(service.startTracking(createTrackingOptions())).rejects.toThrow();

    await service.startTracking(createTrackingOptions());

    expect(device.isTracking).toBe(true);
  });

  test('rejects a start without the foreground permission', async () => {
    const { device, service } = setUp();
    device.access.foreground = 'denied';

    await expect(service.startTracking(createTrackingOptions())).rejects.toThrow(/permission/i);
  });
});
