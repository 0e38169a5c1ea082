import { z } from 'zod';

import { getErrorOptions } from '@/lib/i18n/formErrors';

import { MIN_PASSPHRASE_LENGTH } from './backupFile';

const passphraseField = z.string().normalize('NFC');

export const newPassphraseSchema = z
  .object({
    passphrase: passphraseField.min(
      MIN_PASSPHRASE_LENGTH,
      getErrorOptions('errors.passphraseTooShort'),
    ),
    confirmation: passphraseField,
  })
  .refine(({ passphrase, confirmation }) => passphrase === confirmation, {
    path: ['confirmation'],
    ...getErrorOptions('errors.passphraseMismatch'),
  });

export const existingPassphraseSchema = z.object({
  passphrase: passphraseField.min(1, getErrorOptions('errors.passphraseRequired')),
});
