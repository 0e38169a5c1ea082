import type { Language, Units } from '@/lib/db/schema';
import { createLocale, type Locale } from '@/lib/i18n/locale';
import { createFakeSystemService } from '@/test/fakes/fakeSystemService';

interface LocaleOptions {
  language?: Language;
  units?: Units;
  uses24HourClock?: boolean;
}

export function createTestLocale(options: LocaleOptions = {}): Locale {
  const { language = 'en', units = 'km', ...deviceLocale } = options;
  return createLocale({ language, units }, createFakeSystemService(deviceLocale).deviceLocale);
}
