import type { Translate, TranslationKey } from './translate';

/** zod options whose message is a typed translation key. */
export function getErrorOptions(key: TranslationKey): { error: string } {
  return { error: key };
}

/** Translates the message of a schema that was built with `getErrorOptions`. */
export function translateFieldError(error: { message?: string } | undefined, t: Translate) {
  return error?.message === undefined ? undefined : t(error.message as TranslationKey);
}
