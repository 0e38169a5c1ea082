import { z } from 'zod';

export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 500;
export const MAX_RATING = 5;

export const THEMES = ['system', 'light', 'dark'] as const;
export const LANGUAGES = ['en', 'fr', 'it', 'de', 'ro', 'es'] as const;
export const UNITS = ['km', 'mi'] as const;
export const SKILL_STAGES = ['learning', 'practising', 'mastered'] as const;
export const SOUND_CATEGORIES = ['click', 'whistle', 'tone', 'marker'] as const;

const idSchema = z.guid();
const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
const ratingSchema = z.int().min(1).max(MAX_RATING);
const volumeSchema = z.number().min(0).max(1);
export const dateTimeSchema = z.iso.datetime({ offset: true });

export const dogSchema = z.object({
  id: idSchema,
  name: nameSchema,
  breed: z.string().optional(),
  birthDate: z.iso.date().optional(),
  /** A file name without its directory, because the iOS container path changes between installs. */
  photoUri: z.string().optional(),
  colour: z.string(),
  defaultSoundId: z.string().optional(),
  volume: volumeSchema.optional(),
  isFirstLessonDismissed: z.boolean().optional(),
  createdAt: dateTimeSchema,
  updatedAt: dateTimeSchema,
});

export const skillSchema = z.object({
  id: idSchema,
  dogId: idSchema,
  name: nameSchema,
  /** Absent means `learning`. */
  stage: z.enum(SKILL_STAGES).optional(),
  /** Counts only while `stage` is `mastered`. */
  masteredAt: dateTimeSchema.optional(),
  createdAt: dateTimeSchema,
});

export const soundSchema = z.object({
  id: z.string(),
  category: z.enum(SOUND_CATEGORIES),
  nameKey: z.string(),
  assetRef: z.string(),
  durationMs: z.int().positive(),
});

export const trainingSessionSchema = z.object({
  id: idSchema,
  dogId: idSchema,
  skillId: idSchema.optional(),
  soundId: z.string(),
  startedAt: dateTimeSchema,
  endedAt: dateTimeSchema,
  clickCount: z.int().min(1),
  rating: ratingSchema.optional(),
  note: z.string().max(MAX_NOTE_LENGTH).optional(),
});

/** The session in progress, stored so that it survives the process being killed. */
export const sessionDraftSchema = trainingSessionSchema.extend({
  /** Set while the summary is open after End session. */
  endedAt: dateTimeSchema.optional(),
  lastClickAt: dateTimeSchema,
  note: z.string().optional(),
});

export const walkSchema = z.object({
  id: idSchema,
  dogId: idSchema,
  /** Shared by the records of dogs that were walked together. */
  walkGroupId: idSchema.optional(),
  startedAt: dateTimeSchema,
  endedAt: dateTimeSchema,
  activeDurationSec: z.int().min(0),
  distanceM: z.number().min(0),
  avgPaceSecPerKm: z.int().min(0).optional(),
  note: z.string().optional(),
});

/** The crash-recovery row. It has no field for a position, so none can reach storage. */
export const activeWalkSchema = z.object({
  id: idSchema,
  dogId: idSchema,
  /** The other dogs on the walk, each with the id that its Walk record will have. */
  companions: z.array(z.object({ id: idSchema, dogId: idSchema })).optional(),
  state: z.enum(['active', 'paused']),
  startedAt: dateTimeSchema,
  accumulatedSec: z.int().min(0),
  segmentStartedAt: dateTimeSchema.optional(),
  /** The latest instant that the row accounts for. A paused walk ends here. */
  checkpointAt: dateTimeSchema,
  distanceM: z.number().min(0),
  note: z.string().optional(),
});

export const settingsSchema = z.object({
  theme: z.enum(THEMES),
  language: z.enum(LANGUAGES),
  units: z.enum(UNITS),
  haptics: z.boolean(),
  activeDogId: idSchema.optional(),
  globalDefaultSoundId: z.string(),
  volume: volumeSchema.optional(),
  lastBackupAt: dateTimeSchema.optional(),
});

/** One-time prompts already shown on this phone. Backups omit them: a new phone must ask again. */
export const deviceFlagsSchema = z.object({
  hasAskedBackgroundLocation: z.boolean().optional(),
  hasDismissedNotificationNotice: z.boolean().optional(),
  hasDismissedSilentModeNotice: z.boolean().optional(),
});

export type Dog = z.infer<typeof dogSchema>;
export type Skill = z.infer<typeof skillSchema>;
export type Sound = z.infer<typeof soundSchema>;
export type TrainingSession = z.infer<typeof trainingSessionSchema>;
export type SessionDraft = z.infer<typeof sessionDraftSchema>;
export type Walk = z.infer<typeof walkSchema>;
export type ActiveWalk = z.infer<typeof activeWalkSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type DeviceFlags = z.infer<typeof deviceFlagsSchema>;

export type Theme = Settings['theme'];
export type Language = Settings['language'];
export type Units = Settings['units'];
export type SkillStage = (typeof SKILL_STAGES)[number];
export type SoundCategory = Sound['category'];

/** Every record that a backup carries and a restore replaces. */
export interface Dataset {
  dogs: Dog[];
  skills: Skill[];
  sessions: TrainingSession[];
  walks: Walk[];
  settings: Settings;
}
