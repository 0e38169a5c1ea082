import { getDayNumber } from '@/lib/history/days';
import { getMilestoneStatus } from '@/lib/history/milestoneText';
import { formatAge } from '@/utils/formatAge';
import { formatDate, formatDayHeading, formatRelativeDay, formatTime } from '@/utils/formatDate';
import { formatDistance } from '@/utils/formatDistance';
import { formatNameList } from '@/utils/formatText';

import { createTestLocale } from './helpers';

const DATE = new Date(2027, 0, 4, 15, 5);
const DAY_NUMBER = getDayNumber(DATE.getTime());

describe('distances', () => {
  test('en uses a decimal point', () => {
    expect(formatDistance(1840, createTestLocale('en'))).toBe('1.84 km');
  });

  test.each(['fr', 'it', 'de', 'ro', 'es'])('%s uses a decimal comma', (language) => {
    expect(formatDistance(1840, createTestLocale(language))).toBe('1,84 km');
  });

  test('a number inside a message has a decimal comma', () => {
    const milestone = { kind: 'distance', target: 10, progress: 7.5 };

    expect(getMilestoneStatus(milestone, DAY_NUMBER, createTestLocale('de'))).toBe('Noch 2,5 km');
  });
});

describe('dates', () => {
  test.each([
    ['dayMonth', 'en', '4 Jan'],
    ['dayMonth', 'fr', '4 janv.'],
    ['dayMonth', 'it', '4 gen'],
    ['dayMonth', 'de', '4. Jan.'],
    ['dayMonth', 'ro', '4 ian'],
    ['dayMonth', 'es', '4 ene'],
    ['dayMonthYear', 'en', '4 Jan 2027'],
    ['dayMonthYear', 'fr', '4 janv. 2027'],
    ['dayMonthYear', 'it', '4 gen 2027'],
    ['dayMonthYear', 'de', '4. Jan. 2027'],
    ['dayMonthYear', 'ro', '4 ian 2027'],
    ['dayMonthYear', 'es', '4 ene 2027'],
    ['weekdayDayMonthYear', 'en', 'Monday 4 January 2027'],
    ['weekdayDayMonthYear', 'fr', 'lundi 4 janvier 2027'],
    ['weekdayDayMonthYear', 'it', 'lunedì 4 gennaio 2027'],
    ['weekdayDayMonthYear', 'de', 'Montag, 4. Januar 2027'],
    ['weekdayDayMonthYear', 'ro', 'luni, 4 ianuarie 2027'],
    ['weekdayDayMonthYear', 'es', 'lunes, 4 de enero de 2027'],
    ['monthYear', 'en', 'January 2027'],
    ['monthYear', 'fr', 'janvier 2027'],
    ['monthYear', 'it', 'gennaio 2027'],
    ['monthYear', 'de', 'Januar 2027'],
    ['monthYear', 'ro', 'ianuarie 2027'],
    ['monthYear', 'es', 'enero de 2027'],
    ['monthYearShort', 'en', "Jan '27"],
    ['monthYearShort', 'fr', 'janv. 27'],
    ['monthYearShort', 'it', 'gen ’27'],
    ['monthYearShort', 'de', 'Jan ’27'],
    ['monthYearShort', 'ro', 'ian ’27'],
    ['monthYearShort', 'es', 'ene 27'],
    ['weekdayInitial', 'en', 'M'],
    ['weekdayInitial', 'fr', 'L'],
    ['weekdayInitial', 'it', 'L'],
    ['weekdayInitial', 'de', 'M'],
    ['weekdayInitial', 'ro', 'l'],
    ['weekdayInitial', 'es', 'lu'],
  ])('%s in %s is "%s"', (pattern, language, expected) => {
    expect(formatDate(DATE, pattern, createTestLocale(language))).toBe(expected);
  });

  test('French writes the first day of a month as an ordinal', () => {
    expect(formatDate(new Date(2027, 4, 1), 'dayMonth', createTestLocale('fr'))).toBe('1er mai');
  });

  test.each([
    ['en', 'Monday 4 January'],
    ['fr', 'Lundi 4 janvier'],
    ['it', 'Lunedì 4 gennaio'],
    ['de', 'Montag, 4. Januar'],
    ['ro', 'Luni, 4 ianuarie'],
    ['es', 'Lunes, 4 de enero'],
  ])('a day heading in %s is "%s"', (language, expected) => {
    expect(formatDayHeading(DAY_NUMBER, DAY_NUMBER + 6, createTestLocale(language))).toBe(expected);
  });

  test.each([
    ['en', '21 days ago'],
    ['fr', 'il y a 21 jours'],
    ['it', '21 giorni fa'],
    ['de', 'vor 21 Tagen'],
    ['ro', 'acum 21 de zile'],
    ['es', 'hace 21 días'],
  ])('a relative day in %s is "%s"', (language, expected) => {
    const locale = createTestLocale(language);

    expect(formatRelativeDay(DAY_NUMBER, DAY_NUMBER + 21, locale)).toBe(expected);
  });

  test.each([
    [true, '15:05'],
    [false, '3:05 PM'],
  ])('with uses24HourClock %s, a time in fr is "%s"', (uses24HourClock, expected) => {
    expect(formatTime(DATE, createTestLocale('fr', { uses24HourClock }))).toBe(expected);
  });
});

describe('ages', () => {
  test.each([
    ['ro', '2027-01-02', 'Sub o săptămână'],
    ['ro', '2026-12-28', '1 săptămână'],
    ['ro', '2026-10-19', '11 săptămâni'],
    ['ro', '2026-06-04', '7 luni'],
    ['ro', '2025-05-04', '20 de luni'],
    ['ro', '2023-01-04', '4 ani'],
    ['fr', '2026-06-04', '7 mois'],
    ['fr', '2023-01-04', '4 ans'],
    ['it', '2026-12-28', '1 settimana'],
    ['it', '2023-01-04', '4 anni'],
    ['de', '2026-10-19', '11 Wochen'],
    ['de', '2023-01-04', '4 Jahre'],
    ['es', '2026-06-04', '7 meses'],
    ['es', '2023-01-04', '4 años'],
  ])('%s writes the age for birth date %s as "%s"', (language, birthDate, expected) => {
    expect(formatAge(birthDate, DATE, createTestLocale(language))).toBe(expected);
  });
});

test.each([
  ['en', 'Luna, Milo and Pepper'],
  ['fr', 'Luna, Milo et Pepper'],
  ['it', 'Luna, Milo e Pepper'],
  ['de', 'Luna, Milo und Pepper'],
  ['ro', 'Luna, Milo și Pepper'],
  ['es', 'Luna, Milo y Pepper'],
])('a name list in %s is "%s"', (language, expected) => {
  const dogs = [{ name: 'Luna' }, { name: 'Milo' }, { name: 'Pepper' }];

  expect(formatNameList(dogs, createTestLocale(language))).toBe(expected);
});
