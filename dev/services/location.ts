import type {
  LocationAccess,
  LocationService,
  PermissionStatus,
  TrackingOptions,
  WalkNotification,
} from '@/lib/services/location';

import { deviceActivityStore, deviceSettingsStore, type PermissionName } from '../simulatedDevice';
import { type Movement, startSimulatedRoute } from './route';

const PRECISE_ACCURACY_M = 5;
const APPROXIMATE_ACCURACY_M = 2000;

export interface SimulatedLocationService extends LocationService {
  simulateMovement(movement: Movement): void;
}

function getPermissionStatus(name: PermissionName): PermissionStatus {
  const { requestedPermissions, permissionOutcomes } = deviceSettingsStore.getState();
  if (!requestedPermissions[name]) return 'undetermined';
  return permissionOutcomes[name] === 'denied' ? 'denied' : 'granted';
}

function getAccess(): LocationAccess {
  const { permissionOutcomes, isGpsEnabled } = deviceSettingsStore.getState();
  return {
    foreground: getPermissionStatus('location'),
    background: getPermissionStatus('background'),
    notifications: getPermissionStatus('notifications'),
    isPrecise: permissionOutcomes.location !== 'approximate',
    areServicesEnabled: isGpsEnabled,
  };
}

function canReceiveSamples(): boolean {
  const { foreground, areServicesEnabled } = getAccess();
  return foreground === 'granted' && areServicesEnabled;
}

async function requestPermission(name: PermissionName): Promise<void> {
  deviceSettingsStore.setState(({ requestedPermissions }) => ({
    requestedPermissions: { ...requestedPermissions, [name]: true },
  }));
}

function postNotification(notification: WalkNotification): void {
  const isAllowed = getPermissionStatus('notifications') === 'granted';
  deviceActivityStore.setState({ notification: isAllowed ? notification : null });
}

export function createLocationService(): SimulatedLocationService {
  let onSample: TrackingOptions['onSample'] | null = null;

  const { simulateMovement } = startSimulatedRoute((sample) => {
    if (!canReceiveSamples()) return;
    const accuracy = getAccess().isPrecise ? PRECISE_ACCURACY_M : APPROXIMATE_ACCURACY_M;
    onSample?.({ ...sample, accuracy });
  });

  return {
    simulateMovement,
    getAccess: async () => getAccess(),
    requestForegroundPermission: () => requestPermission('location'),
    requestBackgroundPermission: () => requestPermission('background'),
    requestNotificationPermission: () => requestPermission('notifications'),
    async startTracking(options) {
      if (!canReceiveSamples()) {
        throw new Error('startTracking needs the foreground permission and location services');
      }
      onSample = options.onSample;
      deviceActivityStore.setState({ isTracking: true });
      postNotification(options.notification);
    },
    async updateNotification(notification) {
      if (onSample) postNotification(notification);
    },
    async stopTracking() {
      onSample = null;
      deviceActivityStore.setState({ isTracking: false, notification: null });
    },
  };
}
