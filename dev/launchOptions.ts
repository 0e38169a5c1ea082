import { z } from 'zod';

import { LANGUAGES, THEMES, UNITS } from '@/lib/db/schema';

export const SCENARIO_NAMES = [
  'empty',
  'one-dog',
  'one-entry',
  'sample',
  'large',
  'long-names',
  'backup-due',
  'idle-session',
  'recovered-walk',
  'damaged',
  'unreadable',
  'newer-format',
] as const;

export const PERMISSION_OUTCOMES = ['granted', 'denied'] as const;
export const LOCATION_OUTCOMES = ['granted', 'approximate', 'denied'] as const;

const launchOptionsSchema = z
  .object({
    scenario: z.enum(SCENARIO_NAMES),
    theme: z.enum(THEMES),
    language: z.enum(LANGUAGES),
    units: z.enum(UNITS),
    silentSwitch: z.enum(['0', '1']),
    audio: z.enum(['ok', 'fail']),
    storage: z.enum(['ok', 'full']),
    gps: z.enum(['on', 'off']),
    location: z.enum(LOCATION_OUTCOMES),
    background: z.enum(PERMISSION_OUTCOMES),
    notifications: z.enum(PERMISSION_OUTCOMES),
  })
  .partial();

export type LaunchOptions = z.infer<typeof launchOptionsSchema>;
export type ScenarioName = (typeof SCENARIO_NAMES)[number];

export const LAUNCH_PARAMETER_NAMES = launchOptionsSchema.keyof().options;

/** Throws on an invalid value, and ignores the parameters that belong to the route. */
export function parseLaunchOptions(url: URL): LaunchOptions {
  return launchOptionsSchema.parse(Object.fromEntries(url.searchParams));
}
