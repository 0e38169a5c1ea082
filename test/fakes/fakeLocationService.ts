import { createSerializedTracking } from '@/lib/services/expo/serializedTracking';
import type {
  LocationSample,
  LocationService,
  TrackingOptions,
  WalkNotification,
} from '@/lib/services/location';
import {
  canReceiveSamples,
  createSimulatedPermissions,
  getReportedAccuracy,
  requestPermission,
  type SimulatedPermissions,
} from '@/test/support/simulatedPermissions';
import { createSimulatedRoute, type Movement, type TestClock } from '@/test/support/simulatedRoute';

export interface FakeLocationService extends LocationService, SimulatedPermissions {
  isTracking: boolean;
  /** Null while tracking is off or the notification permission is missing. */
  notification: WalkNotification | null;
  /** Every notification that was posted, oldest first. */
  notificationHistory: WalkNotification[];
  failNextStart(): void;
  failNextUpdate(): void;
  /** The next `stopTracking` ends sample delivery and then rejects. */
  failNextStop(): void;
  emitSample(overrides: Partial<LocationSample>): Promise<void>;
  emitCurrentPosition(): Promise<void>;
  simulateMovement(movement: Movement): Promise<void>;
}

type Operation = 'start' | 'update' | 'stop';

/** Where the platforms differ, the fake takes the behaviour that is harder on its caller. */
export function createFakeLocationService(clock: TestClock): FakeLocationService {
  const { createCachedSample, ...routeControls } = createSimulatedRoute(clock, deliverSample);
  const failingOperations = new Set<Operation>();
  let onSample: TrackingOptions['onSample'] | null = null;

  function deliverSample(sample: LocationSample): void {
    if (!canReceiveSamples(service.access)) return;
    onSample?.({ ...sample, accuracy: getReportedAccuracy(service.access, sample.accuracy) });
  }

  function postNotification(notification: WalkNotification): void {
    if (service.access.notifications !== 'granted') return;
    service.notification = notification;
    service.notificationHistory.push(notification);
  }

  function throwIfFailing(operation: Operation): void {
    if (failingOperations.delete(operation)) throw new Error(`Simulated ${operation} failure`);
  }

  const tracking = createSerializedTracking({
    async start(options) {
      throwIfFailing('start');
      if (!canReceiveSamples(service.access)) {
        throw new Error('startTracking needs the foreground permission and location services');
      }
      onSample = options.onSample;
      service.isTracking = true;
      postNotification(options.notification);
      deliverSample(createCachedSample());
    },
    async updateNotification(notification) {
      throwIfFailing('update');
      postNotification(notification);
    },
    async stop() {
      onSample = null;
      service.isTracking = false;
      service.notification = null;
    },
  });

  const service: FakeLocationService = {
    ...createSimulatedPermissions(),
    ...routeControls,
    isTracking: false,
    notification: null,
    notificationHistory: [],
    getAccess: async () => ({ ...service.access }),
    requestForegroundPermission: async () => requestPermission(service, 'foreground'),
    requestBackgroundPermission: async () => requestPermission(service, 'background'),
    requestNotificationPermission: async () => requestPermission(service, 'notifications'),
    startTracking: tracking.startTracking,
    updateNotification: tracking.updateNotification,
    async stopTracking() {
      await tracking.stopTracking();
      throwIfFailing('stop');
    },
    failNextStart: () => void failingOperations.add('start'),
    failNextUpdate: () => void failingOperations.add('update'),
    failNextStop: () => void failingOperations.add('stop'),
  };
  return service;
}
