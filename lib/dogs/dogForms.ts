import { z } from 'zod';

import { MAX_NAME_LENGTH } from '@/lib/db/schema';
import { getDayNumber } from '@/lib/history/days';
import { getErrorOptions } from '@/lib/i18n/formErrors';

import { normalizeName } from './names';

const MAX_BREED_LENGTH = 60;

const nameField = z
  .string()
  .overwrite(normalizeName)
  .min(1, getErrorOptions('errors.nameRequired'))
  .max(MAX_NAME_LENGTH, getErrorOptions('errors.nameTooLong'));

export const skillFormSchema = z.object({ name: nameField });

const dogFormSchema = z.object({
  name: nameField,
  breed: z
    .string()
    .overwrite(normalizeName)
    .max(MAX_BREED_LENGTH, getErrorOptions('errors.breedTooLong')),
  birthDate: z.date().nullable(),
  colour: z.string(),
  /** A picked photo stays in memory until Save, so an abandoned edit leaves no file. */
  photo: z.union([
    z.object({ fileName: z.string() }),
    z.object({ jpegBase64: z.string() }),
    z.null(),
  ]),
});

export function createDogFormSchema(getNowMs: () => number) {
  // By day, because a date picker's value also carries a time.
  const isAfterToday = (date: Date) => getDayNumber(date.getTime()) > getDayNumber(getNowMs());
  return dogFormSchema.refine(({ birthDate }) => !birthDate || !isAfterToday(birthDate), {
    path: ['birthDate'],
    ...getErrorOptions('errors.birthDateInFuture'),
  });
}

export type DogFormValues = z.output<typeof dogFormSchema>;
