import { useStore } from 'zustand';

import type { Settings } from '@/lib/db/schema';
import type { Locale } from '@/lib/i18n/locale';

import { useStores } from './useStores';

export function useSettings(): Settings {
  return useStore(useStores().settingsStore, (state) => state.settings);
}

export function useLocale(): Locale {
  return useStore(useStores().settingsStore, (state) => state.locale);
}
