import { createTestLocale } from '@/test/support/testLocale';
import { formatAge } from '@/utils/formatAge';

test.each([
  ['2026-06-11', 'Under a week old'],
  ['2026-06-10', '1 week'],
  ['2026-02-18', '17 weeks'],
  ['2026-02-17', '4 months'],
  ['2024-06-18', '23 months'],
  ['2024-06-17', '2 years'],
])('on 17 June 2026, a dog born on %s is %j', (birthDate, expected) => {
  expect(formatAge(birthDate, new Date(2026, 5, 17), createTestLocale())).toBe(expected);
});
