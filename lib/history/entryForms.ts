import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/lib/db/schema';
import { normalizeName } from '@/lib/dogs/names';
import { getErrorOptions } from '@/lib/i18n/formErrors';
import { parseNumber } from '@/utils/parseNumber';

const MAX_CLICK_COUNT = 9999;
const MAX_DISTANCE_IN_UNITS = 200;
const MAX_DURATION_SEC = 24 * 3600;

/** Optional text: blank means absent. */
export function normalizeNote(note: string | undefined): string | undefined {
  return note?.trim() || undefined;
}

const noteField = z.string().trim().max(MAX_NOTE_LENGTH, getErrorOptions('errors.noteTooLong'));
const numberSchema = z.number(getErrorOptions('errors.numberRequired'));

const durationField = z
  .object({ minutes: z.string(), seconds: z.string() })
  .transform(({ minutes, seconds }) => {
    const parsePart = (text: string) => (text.trim() === '' ? 0 : (parseNumber(text) ?? NaN));
    return Math.round(parsePart(minutes) * 60 + parsePart(seconds));
  })
  .pipe(numberSchema);

/** A measured duration is valid as it is, so that it never blocks an edit of another field. */
function createDurationField(measuredDurationSec?: number) {
  return durationField
    .refine(
      (durationSec) => durationSec > 0 || durationSec === measuredDurationSec,
      getErrorOptions('errors.durationRequired'),
    )
    .refine(
      (durationSec) => durationSec <= MAX_DURATION_SEC || durationSec === measuredDurationSec,
      getErrorOptions('errors.durationTooLong'),
    );
}

export function getDurationText(durationSec: number): z.input<typeof durationField> {
  return { minutes: String(Math.floor(durationSec / 60)), seconds: String(durationSec % 60) };
}

export const sessionEditSchema = z.object({
  dogId: z.string(),
  /** A name, not an id, so that it can follow the session to another dog. */
  skillName: z
    .string()
    .overwrite(normalizeName)
    .max(MAX_NAME_LENGTH, getErrorOptions('errors.nameTooLong')),
  rating: z.number().nullable(),
  note: noteField,
});

const pastSessionSchema = sessionEditSchema.extend({
  startedAt: z.date(),
  durationSec: createDurationField(),
  clickCount: z
    .string()
    .trim()
    // Digits only, because parseNumber reads "1,000" as 1.
    .regex(/^\d+$/, getErrorOptions('errors.clickCountRange'))
    .transform(parseNumber)
    .pipe(
      z
        .int(getErrorOptions('errors.clickCountRange'))
        .min(1, getErrorOptions('errors.clickCountRange'))
        .max(MAX_CLICK_COUNT, getErrorOptions('errors.clickCountRange')),
    ),
});

const walkFormSchema = z.object({
  dogIds: z.array(z.string()).min(1, getErrorOptions('errors.dogRequired')),
  startedAt: z.date(),
  durationSec: createDurationField(),
  /** In the chosen unit. */
  distance: z
    .string()
    .transform(parseNumber)
    .pipe(numberSchema.max(MAX_DISTANCE_IN_UNITS, getErrorOptions('errors.distanceTooLong'))),
  note: noteField,
});

type GetNowMs = () => number;

function checkEndsInPast(getNowMs: GetNowMs) {
  return (values: { startedAt: Date; durationSec: number }, context: z.RefinementCtx) => {
    if (values.startedAt.getTime() + values.durationSec * 1000 > getNowMs()) {
      context.addIssue({
        code: 'custom',
        path: ['durationSec'],
        message: getErrorOptions('errors.endsInFuture').error,
      });
    }
  };
}

export function createPastSessionSchema(getNowMs: GetNowMs) {
  return pastSessionSchema.superRefine(checkEndsInPast(getNowMs));
}

export function createWalkFormSchema(getNowMs: GetNowMs, measuredDurationSec?: number) {
  return walkFormSchema
    .extend({ durationSec: createDurationField(measuredDurationSec) })
    .superRefine(checkEndsInPast(getNowMs));
}

export type SessionEdit = z.output<typeof sessionEditSchema>;
export type PastSessionInput = z.input<typeof pastSessionSchema>;
export type PastSession = z.output<typeof pastSessionSchema>;
export type WalkFormInput = z.input<typeof walkFormSchema>;
export type WalkFormValues = z.output<typeof walkFormSchema>;
