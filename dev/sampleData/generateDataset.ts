import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import type { Dataset } from '@/lib/db/schema';
import { DEFAULT_SOUND_ID } from '@/lib/sounds/catalog';

import { createSession, createWalks } from './entries';
import { LUNA, MILO } from './profiles';
import { createSeededRandom, type SeededRandom } from './seededRandom';
import { createTrainee, type TimeSpan } from './trainees';

export interface DatasetOptions {
  /** Session records plus walk records. A shared walk has one record per dog. */
  entryCount: number;
  /** From 30 up, every day of the current streak has an entry. */
  entriesPerMonth: number;
  nowMs: number;
}

const SEED = 20_240_607;
const DAYS_PER_MONTH = 30;
const STREAK_DAY_COUNT = 12;
const REST_DAY_PROBABILITY = 0.16;
const SHARED_WALK_PROBABILITY = 0.4;
const DAYS_SINCE_BACKUP = 9;
const HOUR_MS = 3_600_000;
const ACTIVE_HOURS_START_MS = 7.5 * HOUR_MS;
const ACTIVE_HOURS_END_MS = 20.5 * HOUR_MS;
const MIN_ACTIVE_DURATION_MS = 3 * HOUR_MS;

/** Each day as a number of days before today, newest first. */
function listActiveDays(dayCount: number, random: SeededRandom): number[] {
  return Array.from({ length: dayCount }, (_, daysAgo) => daysAgo).filter((daysAgo) =>
    daysAgo <= STREAK_DAY_COUNT
      ? daysAgo < STREAK_DAY_COUNT
      : !random.getBoolean(REST_DAY_PROBABILITY),
  );
}

/** Splits the day's active hours evenly. No slot ends after `nowMs`. */
function createSlots(daysAgo: number, slotCount: number, nowMs: number): TimeSpan[] {
  const dayStartMs = startOfDay(subDays(nowMs, daysAgo)).getTime();
  const endMs = Math.min(nowMs, dayStartMs + ACTIVE_HOURS_END_MS);
  const startMs = Math.max(
    dayStartMs,
    Math.min(dayStartMs + ACTIVE_HOURS_START_MS, endMs - MIN_ACTIVE_DURATION_MS),
  );
  const slotDurationMs = (endMs - startMs) / slotCount;
  return Array.from({ length: slotCount }, (_, slotIndex) => ({
    startMs: startMs + slotIndex * slotDurationMs,
    endMs: startMs + (slotIndex + 1) * slotDurationMs,
  }));
}

/** Two dogs and exactly `entryCount` entries. The same options and time zone give the same data. */
export function generateDataset({ entryCount, entriesPerMonth, nowMs }: DatasetOptions): Dataset {
  const random = createSeededRandom(SEED);
  const dayCount = Math.max(1, Math.round((entryCount / entriesPerMonth) * DAYS_PER_MONTH));
  const history = { startMs: startOfDay(subDays(nowMs, dayCount - 1)).getTime(), endMs: nowMs };
  const luna = createTrainee(LUNA, history, random);
  const milo = createTrainee(MILO, history, random);
  const dataset: Dataset = {
    dogs: [luna.dog, milo.dog],
    skills: [...luna.plannedSkills, ...milo.plannedSkills].map(({ skill }) => skill),
    sessions: [],
    walks: [],
    settings: {
      theme: 'system',
      language: 'en',
      units: 'km',
      haptics: true,
      activeDogId: luna.dog.id,
      globalDefaultSoundId: DEFAULT_SOUND_ID,
      lastBackupAt: subDays(nowMs, DAYS_SINCE_BACKUP).toISOString(),
    },
  };

  const countEntries = () => dataset.sessions.length + dataset.walks.length;
  const pickTrainee = () => (random.getBoolean(0.6) ? milo : luna);

  /** Sessions and walks alternate. Luna trains first, so that every active day is in her streak. */
  function fillSlots(slots: TimeSpan[], targetEntryCount: number) {
    for (const [slotIndex, slot] of slots.entries()) {
      const remainingCount = targetEntryCount - countEntries();
      if (remainingCount === 0) return;
      if (slotIndex % 2 === 0) {
        dataset.sessions.push(createSession(slotIndex === 0 ? luna : pickTrainee(), slot, random));
      } else if (remainingCount > 1 && random.getBoolean(SHARED_WALK_PROBABILITY)) {
        dataset.walks.push(...createWalks([luna, milo], slot, random));
      } else {
        dataset.walks.push(...createWalks([pickTrainee()], slot, random));
      }
    }
  }

  const activeDays = listActiveDays(dayCount, random);
  for (const [dayIndex, daysAgo] of activeDays.entries()) {
    const targetEntryCount = Math.ceil(((dayIndex + 1) * entryCount) / activeDays.length);
    fillSlots(createSlots(daysAgo, targetEntryCount - countEntries(), nowMs), targetEntryCount);
  }
  return dataset;
}
