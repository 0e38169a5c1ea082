import type { LocationAccess } from '@/lib/services/location';

export type LocationProblem = 'permissionDenied' | 'approximateOnly' | 'servicesOff';

/** What prevents measuring a distance, if anything. */
export function getLocationProblem(access: LocationAccess): LocationProblem | null {
  // iOS reports the permission as denied while services are off, so services come first.
  if (!access.areServicesEnabled) return 'servicesOff';
  if (access.foreground !== 'granted') return 'permissionDenied';
  return access.isPrecise ? null : 'approximateOnly';
}
