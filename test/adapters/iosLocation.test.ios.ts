import { createIosLocationService } from '@/lib/services/expo/iosLocation';
import { Accuracy, ActivityType, convertToLocation } from '@/test/mocks/expoLocation';
import { executeTask } from '@/test/mocks/expoTaskManager';
import { setUpLocationDevice } from '@/test/mocks/locationDevice';
import { getDeviceState } from '@/test/mocks/locationDeviceState';
import { createSampleAt } from '@/test/support/simulatedRoute';
import { createTrackingOptions } from '@/test/support/trackingOptions';

const TASK_NAME = 'clickwag-walk-location';

function setUp() {
  const device = setUpLocationDevice();
  return { device, service: createIosLocationService() };
}

async function startTracking() {
  const { device, service } = setUp();
  const options = createTrackingOptions();
  await service.startTracking(options);
  return { device, service, samples: options.samples };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('defines the task synchronously', () => {
  setUp();

  expect([...getDeviceState().ios.taskExecutors.keys()]).toEqual([TASK_NAME]);
});

test('registers the task with the options for a walk', async () => {
  await startTracking();

  expect(getDeviceState().ios.registeredTasks.get(TASK_NAME)?.options).toEqual({
    accuracy: Accuracy.BestForNavigation,
    distanceInterval: 5,
    activityType: ActivityType.Fitness,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
  });
});

test('needs no notification permission', async () => {
  const { device, service } = setUp();
  device.access.notifications = 'denied';

  await service.requestNotificationPermission();

  expect(await service.getAccess()).toMatchObject({ notifications: 'granted' });
});

test('does not report approximate location before the permission is granted', async () => {
  const { device, service } = setUp();
  Object.assign(device.access, { foreground: 'undetermined', isPrecise: false });

  expect(await service.getAccess()).toMatchObject({ isPrecise: true });
});

test('rejects a start while location services are off', async () => {
  const { device, service } = setUp();
  device.access.areServicesEnabled = false;

  await expect(service.startTracking(createTrackingOptions())).rejects.toThrow('ServicesDisabled');
});

test('delivers every location of a batch in order', async () => {
  const { samples } = await startTracking();
  const batch = [createSampleAt(0, 1000), createSampleAt(6, 5000), createSampleAt(12, 9000)];

  await executeTask(TASK_NAME, { data: { locations: batch.map(convertToLocation) } });

  expect(samples.slice(-3)).toEqual(batch);
});

test('keeps tracking after an error event', async () => {
  const { device, samples } = await startTracking();

  await executeTask(TASK_NAME, { error: { code: 0, message: 'kCLErrorLocationUnknown' } });
  await device.emitCurrentPosition();

  expect(samples.at(-1)?.timestamp).toBe(Date.now());
});

test('keeps samples arriving in the background', async () => {
  const { device, samples } = await startTracking();
  device.setForeground(false);

  await device.simulateMovement({ distanceM: 200, durationSec: 120 });

  expect(samples.at(-1)?.timestamp).toBe(Date.now());
});

test('unregisters the task despite one native stop failure', async () => {
  const { device, service } = await startTracking();
  getDeviceState().failureCounts.stop = 1;

  await service.stopTracking();

  expect(device.isTracking).toBe(false);
});

test('unregisters the task at its next event after a rejected stop', async () => {
  const { device, service } = await startTracking();
  getDeviceState().failureCounts.stop = 2;
  await expect(service.stopTracking()).rejects.toThrow('TaskManagerUnavailable');

  await device.emitCurrentPosition();

  expect(device.isTracking).toBe(false);
});

test('keeps a walk that starts while a late event is being handled', async () => {
  const { device, service } = await startTracking();
  await service.stopTracking();

  await Promise.all([
    service.startTracking(createTrackingOptions()),
    executeTask(TASK_NAME, { data: { locations: [] } }),
  ]);

  expect(device.isTracking).toBe(true);
});

test('unregisters the task that an earlier process left', async () => {
  const { device } = await startTracking();
  device.restartProcess();
  expect(device.isTracking).toBe(true);

  createIosLocationService();
  await device.advanceTime(0);

  expect(device.isTracking).toBe(false);
});
