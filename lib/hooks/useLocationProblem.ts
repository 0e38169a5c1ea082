import { useStore } from 'zustand';

import { getLocationProblem, type LocationProblem } from '@/lib/walk/locationProblem';

import { useFailureToast } from './useFailureToast';
import { useStores } from './useStores';

export function useLocationProblem(): LocationProblem | null {
  const { locationAccessStore } = useStores();
  return useStore(locationAccessStore, ({ access }) => access && getLocationProblem(access));
}

/** Returns a handler that opens the system settings page where `problem` can be fixed. */
export function useOpenSystemSettings(problem: LocationProblem | null): () => void {
  const { system } = useStores().services;
  const reportFailure = useFailureToast('errors.settingsUnavailable');
  return () =>
    reportFailure(
      problem === 'servicesOff' ? system.openLocationSettings() : system.openAppSettings(),
    );
}
