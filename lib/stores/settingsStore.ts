import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { createDefaultSettings } from '@/lib/db/defaultSettings';
import type { DeviceFlags, Settings } from '@/lib/db/schema';
import { createLocale, type Locale } from '@/lib/i18n/locale';
import { ignoreError } from '@/utils/ignoreError';

import type { StoreContext } from './storeContext';

interface SettingsState {
  settings: Settings;
  deviceFlags: DeviceFlags;
  locale: Locale;
  hydrate(settings: Settings | null, deviceFlags: DeviceFlags | null): void;
  updateSettings(changes: Partial<Settings>): Promise<void>;
  setDeviceFlag(flag: keyof DeviceFlags): void;
}

export function createSettingsStore({ services, repository }: StoreContext) {
  const mutex = new Mutex();

  function createSettingsState(storedSettings: Settings | null) {
    const deviceLocale = services.system.getDeviceLocale();
    const settings = storedSettings ?? createDefaultSettings(deviceLocale);
    return { settings, locale: createLocale(settings, deviceLocale) };
  }

  return createStore<SettingsState>((set, get) => ({
    ...createSettingsState(null),
    deviceFlags: {},

    hydrate(settings, deviceFlags) {
      set({ ...createSettingsState(settings), deviceFlags: deviceFlags ?? {} });
    },

    updateSettings: (changes) =>
      mutex.runExclusive(async () => {
        const settings = { ...get().settings, ...changes };
        await repository.settings.save(settings);
        // A new locale re-renders every screen, so it is replaced only when it differs.
        const hasLocaleChanged = 'language' in changes || 'units' in changes;
        set(hasLocaleChanged ? createSettingsState(settings) : { settings });
      }),

    setDeviceFlag(flag) {
      const deviceFlags = { ...get().deviceFlags, [flag]: true };
      set({ deviceFlags });
      // A failed write only shows the prompt once more after a restart.
      repository.deviceFlags.save(deviceFlags).catch(ignoreError);
    },
  }));
}
