import { createLocale } from '@/lib/i18n/locale';

export function createTestLocale(language, deviceOverrides = {}) {
  return createLocale(
    { language, units: 'km' },
    {
      languageCodes: ['en'],
      usesMiles: false,
      uses24HourClock: true,
      firstWeekday: 1,
      ...deviceOverrides,
    },
  );
}
