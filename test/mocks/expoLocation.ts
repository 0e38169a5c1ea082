import { Platform } from 'react-native';

import type { LocationSample } from '@/lib/services/location';
import { requestPermission } from '@/test/support/simulatedPermissions';
import { METRES_PER_LATITUDE_DEGREE } from '@/test/support/simulatedRoute';

import { executeTask } from './expoTaskManager';
import {
  consumeFailure,
  getDeviceState,
  waitForNativeQueue,
  type MockTask,
} from './locationDeviceState';

export const Accuracy = { BestForNavigation: 6 };
export const ActivityType = { Fitness: 3 };

// Slower than a stop, so that a stop that is not serialized overtakes the start.
const TASK_START_MICROTASK_COUNT = 20;
const UNKNOWN_ACCURACY = -1;

type LocationPermissionKind = 'foreground' | 'background';

export const getForegroundPermissionsAsync = async () => getPermissionResponse('foreground');
export const getBackgroundPermissionsAsync = async () => getPermissionResponse('background');
export const requestForegroundPermissionsAsync = async () => promptForPermission('foreground');
export const requestBackgroundPermissionsAsync = async () => promptForPermission('background');
export const hasServicesEnabledAsync = async () => getDeviceState().access.areServicesEnabled;

export async function startLocationUpdatesAsync(
  taskName: string,
  options: MockTask['options'],
): Promise<void> {
  if (Platform.OS !== 'ios') throw new Error('startLocationUpdatesAsync is mocked for iOS only');
  await waitForNativeQueue(TASK_START_MICROTASK_COUNT);
  const { access, ios, createCachedSample } = getDeviceState();
  if (!access.areServicesEnabled) throw new Error('LocationServicesDisabled');
  if (access.foreground !== 'granted') throw new Error('DeniedForegroundLocationPermission');
  if (consumeFailure('start')) throw new Error('LocationUpdatesUnavailable');
  ios.registeredTasks.set(taskName, { options, lastDeliveredSample: null });
  // Events and promise results travel separately, so the cached sample can arrive first.
  void executeTask(taskName, { data: { locations: [convertToLocation(createCachedSample())] } });
}

export async function hasStartedLocationUpdatesAsync(taskName: string): Promise<boolean> {
  await waitForNativeQueue();
  return getDeviceState().ios.registeredTasks.has(taskName);
}

export async function stopLocationUpdatesAsync(taskName: string): Promise<void> {
  await waitForNativeQueue();
  if (consumeFailure('stop')) throw new Error('TaskManagerUnavailable');
  if (!getDeviceState().ios.registeredTasks.delete(taskName)) throw new Error('E_TASK_NOT_FOUND');
}

/** Applies each task's `distanceInterval`, so nothing arrives while the phone stands still. */
export function deliverToTasks(sample: LocationSample): void {
  for (const [taskName, task] of getDeviceState().ios.registeredTasks) {
    if (isWithinDistanceInterval(task, sample)) continue;
    task.lastDeliveredSample = sample;
    void executeTask(taskName, { data: { locations: [convertToLocation(sample)] } });
  }
}

export function convertToLocation({ latitude, longitude, accuracy, timestamp }: LocationSample) {
  return { coords: { latitude, longitude, accuracy: accuracy ?? UNKNOWN_ACCURACY }, timestamp };
}

function isWithinDistanceInterval(task: MockTask, sample: LocationSample): boolean {
  const previousSample = task.lastDeliveredSample;
  if (previousSample === null || previousSample.accuracy !== sample.accuracy) return false;
  // The simulated route runs due north, so latitude alone gives the displacement.
  const displacementM =
    Math.abs(sample.latitude - previousSample.latitude) * METRES_PER_LATITUDE_DEGREE;
  return displacementM < (task.options.distanceInterval ?? 0);
}

function getPermissionResponse(kind: LocationPermissionKind) {
  const { access } = getDeviceState();
  // Core Location reports `denied` while location services are off for the whole device.
  const status = access.areServicesEnabled ? access[kind] : 'denied';
  return {
    status,
    granted: status === 'granted',
    ios: { accuracy: access.isPrecise ? 'full' : 'reduced' },
  };
}

// iOS prompts only while the status is undetermined.
function promptForPermission(kind: LocationPermissionKind) {
  const state = getDeviceState();
  if (getPermissionResponse(kind).status === 'undetermined') requestPermission(state, kind);
  else state.promptCounts[kind] += 1;
  return getPermissionResponse(kind);
}
