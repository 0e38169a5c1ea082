import { LANGUAGES } from '@/lib/db/schema';
import englishTexts from '@/lib/i18n/native/en.json';

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  const texts = jest.requireActual(`@/lib/i18n/native/${language}.json`);

  test('has the same keys as English', () => {
    expect(Object.keys(texts.ios)).toEqual(Object.keys(englishTexts.ios));
  });

  test('translates every text', () => {
    const untranslatedKeys = Object.keys(texts.ios).filter(
      (key) => !texts.ios[key] || texts.ios[key] === englishTexts.ios[key],
    );

    expect(untranslatedKeys).toEqual([]);
  });

  // An Android string that has no default resource fails the release build's lint.
  test('applies to iOS only', () => {
    expect(Object.keys(texts)).toEqual(['ios']);
  });
});
