import { LANGUAGES } from '@/lib/db/schema';
import { SOUNDS } from '@/lib/sounds/catalog';

const PLURAL_FORMS = {
  en: ['one', 'other'],
  fr: ['one', 'other'],
  it: ['one', 'other'],
  de: ['one', 'other'],
  ro: ['one', 'few', 'other'],
  es: ['one', 'other'],
};

function isPlural(message) {
  return typeof message === 'object' && 'other' in message;
}

/** Returns `[dottedKey, message]` pairs. A message is a string or an object of plural forms. */
function flattenMessages(group, keyPrefix = '') {
  return Object.entries(group).flatMap(([name, value]) =>
    typeof value === 'string' || isPlural(value)
      ? [[keyPrefix + name, value]]
      : flattenMessages(value, `${keyPrefix}${name}.`),
  );
}

function loadMessages(language) {
  const tree = jest.requireActual(`@/lib/i18n/locales/${language}.json`);
  return Object.fromEntries(flattenMessages(tree));
}

function getTexts(message) {
  return isPlural(message) ? Object.values(message) : [message];
}

function getPlaceholders(text) {
  return (text.match(/%\{\w+\}/g) ?? []).sort().join();
}

/** Returns the keys of `messages` that have at least one text for which `predicate` is true. */
function findKeys(messages, predicate) {
  return Object.keys(messages).filter((key) =>
    getTexts(messages[key]).some((text) => predicate(text, key)),
  );
}

function getPluralKeys(messages) {
  return Object.keys(messages).filter((key) => isPlural(messages[key]));
}

const englishMessages = loadMessages('en');

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s translation', (language) => {
  const messages = loadMessages(language);

  test('has exactly the English keys', () => {
    expect(Object.keys(messages).sort()).toEqual(Object.keys(englishMessages).sort());
  });

  test('has the English placeholders in every text', () => {
    const mismatchedKeys = findKeys(messages, (text, key) =>
      getTexts(englishMessages[key]).some(
        (englishText) => getPlaceholders(englishText) !== getPlaceholders(text),
      ),
    );

    expect(mismatchedKeys).toEqual([]);
  });

  test('pluralizes the same keys as English', () => {
    expect(getPluralKeys(messages).sort()).toEqual(getPluralKeys(englishMessages).sort());
  });

  test('leaves no sentence in English', () => {
    const untranslatedKeys = findKeys(
      messages,
      (text, key) => /[.?!]$/.test(text) && text === englishMessages[key],
    );

    expect(untranslatedKeys).toEqual([]);
  });
});

describe.each(LANGUAGES)('%s messages', (language) => {
  const messages = loadMessages(language);

  test('have the plural forms of the language', () => {
    const mismatchedKeys = getPluralKeys(messages).filter(
      (key) => Object.keys(messages[key]).join() !== PLURAL_FORMS[language].join(),
    );

    expect(mismatchedKeys).toEqual([]);
  });

  test('contain no empty string', () => {
    expect(findKeys(messages, (text) => text.trim() === '')).toEqual([]);
  });

  test('include a name and a hint for every sound', () => {
    const soundKeys = SOUNDS.flatMap(({ nameKey, hintKey }) => [nameKey, hintKey]);

    expect(soundKeys.filter((key) => !messages[key])).toEqual([]);
  });

  test('give every sound a unique name', () => {
    const soundNames = new Set(SOUNDS.map(({ nameKey }) => messages[nameKey]));

    expect(soundNames.size).toBe(SOUNDS.length);
  });
});

test('Romanian uses comma-below letters, not cedillas', () => {
  expect(findKeys(loadMessages('ro'), (text) => /[şţ]/i.test(text))).toEqual([]);
});

test('French has a no-break space before double punctuation and inside guillemets', () => {
  const missingSpacePattern = /[^\u00a0][:;?!»]|«[^\u00a0]/;

  expect(findKeys(loadMessages('fr'), (text) => missingSpacePattern.test(text))).toEqual([]);
});
