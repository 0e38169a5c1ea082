import { I18n } from 'i18n-js';
import { de, en, es, fr, it, ro } from 'make-plural/plurals';

import type { Language } from '@/lib/db/schema';

import deMessages from './locales/de.json';
import enMessages from './locales/en.json';
import esMessages from './locales/es.json';
import frMessages from './locales/fr.json';
import itMessages from './locales/it.json';
import roMessages from './locales/ro.json';

/** The dotted path of every string and of every set of plural forms. */
type MessagePath<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string | { other: string }
    ? Key
    : `${Key}.${MessagePath<Messages[Key]>}`;
}[keyof Messages & string];

export type TranslationKey = MessagePath<typeof enMessages>;
export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string;

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  it: 'Italiano',
  de: 'Deutsch',
  ro: 'Română',
  es: 'Español',
};

const pluralRules = { en, fr, it, de, ro, es };
const messagesByLanguage = {
  en: enMessages,
  fr: frMessages,
  it: itMessages,
  de: deMessages,
  ro: roMessages,
  es: esMessages,
};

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
