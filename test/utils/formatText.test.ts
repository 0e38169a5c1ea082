import { createTestLocale } from '@/test/support/testLocale';
import { formatNameList, joinDetails } from '@/utils/formatText';

test.each([
  [['Luna'], 'Luna'],
  [['Luna', 'Milo', 'Pepper'], 'Luna, Milo and Pepper'],
])('the names %j read %j', (names, expected) => {
  const dogs = names.map((name) => ({ name }));

  expect(formatNameList(dogs, createTestLocale())).toBe(expected);
});

test('details leave out the absent parts', () => {
  expect(joinDetails('Recall', undefined, false, '', 'Bell')).toBe('Recall · Bell');
});
