import type { DeviceLocale } from '@/lib/services/system';
import { DEFAULT_SOUND_ID } from '@/lib/sounds/catalog';

import { type Language, LANGUAGES, type Settings } from './schema';

function isLanguage(languageCode: string): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

export function createDefaultSettings({ languageCodes, usesMiles }: DeviceLocale): Settings {
  return {
    theme: 'system',
    language: languageCodes.find(isLanguage) ?? 'en',
    units: usesMiles ? 'mi' : 'km',
    haptics: true,
    globalDefaultSoundId: DEFAULT_SOUND_ID,
  };
}
