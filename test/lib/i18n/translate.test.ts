import { createTestLocale } from './helpers';

describe('plurals', () => {
  test.each([
    [0, '0 zile'],
    [1, '1 zi'],
    [2, '2 zile'],
    [19, '19 zile'],
    [20, '20 de zile'],
    [100, '100 de zile'],
    [101, '101 zile'],
    [120, '120 de zile'],
  ])('Romanian writes a count of %i as "%s"', (count, expected) => {
    expect(createTestLocale('ro').t('counts.days', { count })).toBe(expected);
  });

  test.each([
    ['en', '0 sessions'],
    ['fr', '0 séance'],
    ['it', '0 sessioni'],
    ['de', '0 Trainings'],
    ['es', '0 sesiones'],
  ])('%s writes a count of 0 as "%s"', (language, expected) => {
    expect(createTestLocale(language).t('counts.sessions', { count: 0 })).toBe(expected);
  });

  test('the CLDR form "many" falls back to "other"', () => {
    expect(createTestLocale('es').t('counts.clicks', { count: 1_000_000 })).toBe('1.000.000 clics');
  });
});

describe('interpolation', () => {
  test.each([
    ['en', '12,500 clicks'],
    ['de', '12.500 Clicks'],
    ['ro', '12.500 de clicuri'],
  ])('%s groups the digits of a count as "%s"', (language, expected) => {
    expect(createTestLocale(language).t('counts.clicks', { count: 12_500 })).toBe(expected);
  });

  test.each(['%{count}', '%{sound}', '{{sound}}', '$&', '$1', '$$'])(
    'a name that contains %s stays text',
    (token) => {
      const { t } = createTestLocale('en');

      expect(t('sounds.setForDog', { name: `Rex ${token}`, sound: 'Bell' })).toBe(
        `Use Bell for Rex ${token}`,
      );
    },
  );
});
