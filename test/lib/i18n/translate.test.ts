import de from '@/lib/i18n/locales/de.json';
import { createTestLocale } from '@/test/support/testLocale';

test.each([
  [0, '0 clicks'],
  [1, '1 click'],
  [1200, '1,200 clicks'],
])('a count of %i reads %j', (count, expected) => {
  expect(createTestLocale().t('counts.clicks', { count })).toBe(expected);
});

test('formats a count in the language', () => {
  expect(createTestLocale({ language: 'de' }).t('counts.clicks', { count: 1200 })).toBe(
    de.counts.clicks.other.replace('%{count}', '1.200'),
  );
});

test.each(['%{last}', '$&'])('inserts the name %j as plain text', (others) => {
  expect(createTestLocale().t('common.nameList', { others, last: 'Milo' })).toBe(
    `${others} and Milo`,
  );
});
