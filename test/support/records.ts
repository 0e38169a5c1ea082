import type { Dataset, Dog, Settings, Skill, TrainingSession, Walk } from '@/lib/db/schema';
import { START_TIME_MS } from '@/test/fakes/fakeClock';
import { createSequentialUuid } from '@/test/fakes/fakeRandomService';

/** The id of `createDog()`, and the default `dogId` of the other records. */
export const DOG_ID = 'd0000000-0000-4000-8000-000000000001';

/** An ISO date-time at the local `hour`, `dayCount` days before the fake clock's first day. */
export function getDaysAgoIso(dayCount: number, hour = 9): string {
  const date = new Date(START_TIME_MS);
  return new Date(
    date.getFullYear(),
    date.getMonth(),
    date.getDate() - dayCount,
    hour,
  ).toISOString();
}

function addSeconds(dateTime: string, durationSec: number): string {
  return new Date(Date.parse(dateTime) + durationSec * 1000).toISOString();
}

/** Luna, with `DOG_ID`. A dog that is given a `name` gets an id of its own. */
export function createDog(overrides: Partial<Dog> = {}): Dog {
  const createdAt = getDaysAgoIso(30);
  return {
    id: overrides.name === undefined ? DOG_ID : createSequentialUuid(),
    name: 'Luna',
    colour: 'violet',
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}

export function createSkill(overrides: Partial<Skill> = {}): Skill {
  return {
    id: createSequentialUuid(),
    dogId: DOG_ID,
    name: 'Sit',
    createdAt: getDaysAgoIso(30),
    ...overrides,
  };
}

/** 10 clicks in 5 minutes, on the morning of the fake clock's first day. */
export function createSession(overrides: Partial<TrainingSession> = {}): TrainingSession {
  const { startedAt = getDaysAgoIso(0) } = overrides;
  return {
    id: createSequentialUuid(),
    dogId: DOG_ID,
    soundId: 'click-box',
    startedAt,
    endedAt: addSeconds(startedAt, 300),
    clickCount: 10,
    ...overrides,
  };
}

/** 2 km in 30 minutes, on the morning of the fake clock's first day. */
export function createWalk(overrides: Partial<Walk> = {}): Walk {
  const { startedAt = getDaysAgoIso(0), activeDurationSec = 1800, distanceM = 2000 } = overrides;
  return {
    id: createSequentialUuid(),
    dogId: DOG_ID,
    startedAt,
    endedAt: addSeconds(startedAt, activeDurationSec),
    activeDurationSec,
    distanceM,
    ...(distanceM > 0 && { avgPaceSecPerKm: Math.round((activeDurationSec * 1000) / distanceM) }),
    ...overrides,
  };
}

export type DatasetOverrides = Partial<Omit<Dataset, 'settings'>> & {
  settings?: Partial<Settings>;
};

/** One dog and no history by default. The first dog is active. */
export function createDataset({ settings, ...records }: DatasetOverrides = {}): Dataset {
  const { dogs = [createDog()], skills = [], sessions = [], walks = [] } = records;
  return {
    dogs,
    skills,
    sessions,
    walks,
    settings: {
      theme: 'system',
      language: 'en',
      units: 'km',
      haptics: true,
      activeDogId: dogs[0]?.id,
      globalDefaultSoundId: 'click-box',
      ...settings,
    },
  };
}
