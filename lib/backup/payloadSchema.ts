import { z } from 'zod';

import {
  dogSchema,
  settingsSchema,
  skillSchema,
  trainingSessionSchema,
  walkSchema,
} from '@/lib/db/schema';

import { DATA_ENTRY_NAME } from './archive';
import type { JsonSource } from './json';

export const PAYLOAD_SOURCE: JsonSource = { entryName: DATA_ENTRY_NAME, errorCode: 'invalidData' };

function omitNullFields(value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).filter(([, field]) => field !== null));
}

function treatNullAsAbsent<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess(omitNullFields, schema);
}

/** The JSON inside data.enc. Parsing strips every field that is not declared. */
export const payloadSchema = z.object({
  // Without photoUri, nothing in a file can choose a path on the device.
  dogs: z.array(treatNullAsAbsent(dogSchema.omit({ photoUri: true }))),
  skills: z.array(treatNullAsAbsent(skillSchema)),
  sessions: z.array(treatNullAsAbsent(trainingSessionSchema)),
  walks: z.array(treatNullAsAbsent(walkSchema)),
  // An unusable activeDogId or photo has a fallback, so neither may fail the whole file.
  settings: treatNullAsAbsent(settingsSchema.extend({ activeDogId: z.string().optional() })),
  photos: z.record(z.string(), z.unknown()).nullish(),
});
