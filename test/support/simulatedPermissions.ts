import type { LocationAccess } from '@/lib/services/location';

export type PermissionKind = 'foreground' | 'background' | 'notifications';

export interface SimulatedPermissions {
  access: LocationAccess;
  /** The user's answer to each request. `isPrecise` is part of the foreground answer. */
  promptResults: Omit<LocationAccess, 'areServicesEnabled'>;
  /** How often each permission was requested, including requests that changed nothing. */
  promptCounts: Record<PermissionKind, number>;
}

export function createSimulatedPermissions(): SimulatedPermissions {
  const granted = {
    foreground: 'granted',
    background: 'granted',
    notifications: 'granted',
    isPrecise: true,
  } as const;
  return {
    access: { ...granted, areServicesEnabled: true },
    promptResults: { ...granted },
    promptCounts: { foreground: 0, background: 0, notifications: 0 },
  };
}

/** Follows Android, which can prompt again after a denial and can upgrade approximate location. */
export function requestPermission(permissions: SimulatedPermissions, kind: PermissionKind): void {
  const { access, promptResults, promptCounts } = permissions;
  promptCounts[kind] += 1;
  if (kind === 'background' && access.foreground !== 'granted') {
    throw new Error('Background permission requested without the foreground permission');
  }
  if (kind === 'foreground' && !(access.foreground === 'granted' && access.isPrecise)) {
    access.isPrecise = promptResults.isPrecise;
  }
  if (access[kind] !== 'granted') access[kind] = promptResults[kind];
}

const APPROXIMATE_ACCURACY_M = 2_000;

export function canReceiveSamples({ foreground, areServicesEnabled }: LocationAccess): boolean {
  return foreground === 'granted' && areServicesEnabled;
}

export function getReportedAccuracy(
  access: LocationAccess,
  accuracy: number | null,
): number | null {
  return access.isPrecise ? accuracy : APPROXIMATE_ACCURACY_M;
}
