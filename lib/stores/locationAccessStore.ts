import { createStore } from 'zustand/vanilla';

import type { LocationAccess } from '@/lib/services/location';
import { getLocationProblem } from '@/lib/walk/locationProblem';
import { ignoreError } from '@/utils/ignoreError';

import type { DataStores } from './dataStores';

interface LocationAccessState {
  /** Null until the first Start or Resume, because nothing touches the location before that. */
  access: LocationAccess | null;
  /** Not null while the explanation that precedes the background prompt is shown. */
  answerExplanation: ((isAccepted: boolean) => void) | null;
  /** Shows the prompts that are still due. Resolves to whether a distance can be measured. */
  requestAccess(): Promise<boolean>;
  refreshAccess(): Promise<void>;
}

export type LocationAccessStore = ReturnType<typeof createLocationAccessStore>;

export function createLocationAccessStore({ services, settingsStore }: DataStores) {
  const { location } = services;

  return createStore<LocationAccessState>((set, get) => {
    async function requestBackgroundOnce() {
      const { deviceFlags, setDeviceFlag } = settingsStore.getState();
      if (deviceFlags.hasAskedBackgroundLocation) return;
      const isAccepted = await new Promise<boolean>((answerExplanation) => {
        set({ answerExplanation });
      });
      set({ answerExplanation: null });
      setDeviceFlag('hasAskedBackgroundLocation');
      if (isAccepted) await location.requestBackgroundPermission();
    }

    return {
      access: null,
      answerExplanation: null,

      async requestAccess() {
        let access = await location.getAccess();
        if (access.foreground !== 'granted' || !access.isPrecise) {
          await location.requestForegroundPermission();
          access = await location.getAccess();
        }
        if (getLocationProblem(access) === null) {
          if (access.background !== 'granted') await requestBackgroundOnce();
          if (access.notifications === 'undetermined') {
            await location.requestNotificationPermission();
          }
          access = await location.getAccess();
        }
        set({ access });
        return getLocationProblem(access) === null;
      },

      async refreshAccess() {
        if (get().access === null) return;
        // The last known access stays on screen until a later refresh succeeds.
        await location.getAccess().then((access) => set({ access }), ignoreError);
      },
    };
  });
}
