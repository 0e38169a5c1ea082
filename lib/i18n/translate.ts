import { I18n } from 'i18n-js';
import * as pluralRules from 'make-plural/plurals';

import type { Language } from '@/lib/db/schema';

import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import it from './locales/it.json';
import ro from './locales/ro.json';

/** The dotted path of every string and of every set of plural forms. */
type MessagePath<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string | { other: string }
    ? Key
    : `${Key}.${MessagePath<Messages[Key]>}`;
}[keyof Messages & string];

export type TranslationKey = MessagePath<typeof en>;
export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string;

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  it: 'Italiano',
  de: 'Deutsch',
  ro: 'Română',
  es: 'Español',
};

const messagesByLanguage = { en, fr, it, de, ro, es };

export function createTranslate(language: Language, numberFormat: Intl.NumberFormat): Translate {
  const i18n = new I18n({ [language]: messagesByLanguage[language] }, { locale: language });
  i18n.pluralization.register(language, (_, count) => [pluralRules[language](count), 'other']);
  // A single pass, so that a placeholder inside a dog's name stays text.
  i18n.interpolate = (_, message, values) =>
    message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => {
      const value: unknown = values[name];
      return typeof value === 'number' ? numberFormat.format(value) : String(value);
    });
  return (key, values) => i18n.t(key, values);
}
