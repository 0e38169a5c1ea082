import { Platform } from 'react-native';

import type { LocationService } from '@/lib/services/location';

import { createAndroidLocationService } from './androidLocation';
import { createIosLocationService } from './iosLocation';

/**
 * Call it once per process, synchronously from the entry file: it defines the iOS task and stops
 * any native tracking, so a second call would end a walk in progress.
 */
export function createLocationService(): LocationService {
  return Platform.OS === 'android' ? createAndroidLocationService() : createIosLocationService();
}
