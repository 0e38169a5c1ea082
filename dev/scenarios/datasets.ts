import { subDays } from 'date-fns/subDays';

import { type Dataset, type Dog, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/lib/db/schema';

import { generateDataset } from '../sampleData/generateDataset';
import { random } from '../services/random';

const DAYS_SINCE_OVERDUE_BACKUP = 45;
const LONG_BREED = 'Nova Scotia Duck Tolling Retriever and Petit Basset Griffon Vendéen cross';
const LONG_NOTE =
  'We started in the kitchen, moved to the garden once the first ten repetitions were solid, and finished at the front gate with bicycles going past. '
    .repeat(4)
    .slice(0, MAX_NOTE_LENGTH);
const LONG_NAMED_DOGS = [
  { name: 'Princess Marshmallow of Buttercup Meadow', colour: 'amber' },
  { name: 'Sir Waggington Fluffernutter the Seventh', colour: 'sky' },
  { name: 'Wuschelwuschelwuschelwuschelwuschelmopsi', colour: 'pink' },
  { name: 'Captain Biscuit of the Muddy Paw Brigade', colour: 'emerald' },
  { name: 'Duchess Clementine Snugglesworth-Barkley', colour: 'violet' },
];

export function createSampleDataset(nowMs: number): Dataset {
  return generateDataset({ entryCount: 330, entriesPerMonth: 110, nowMs });
}

export function createLargeDataset(nowMs: number): Dataset {
  return generateDataset({ entryCount: 10_000, entriesPerMonth: 170, nowMs });
}

export function createOneEntryDataset(nowMs: number): Dataset {
  const { dogs, skills, sessions, settings } = generateDataset({
    entryCount: 1,
    entriesPerMonth: 30,
    nowMs,
  });
  return {
    dogs: dogs.slice(0, 1),
    skills: skills
      .filter((skill) => skill.id === sessions[0]?.skillId)
      .map((skill) => ({ ...skill, stage: undefined, masteredAt: undefined })),
    sessions,
    walks: [],
    settings: { ...settings, lastBackupAt: undefined },
  };
}

export function createOneDogDataset(nowMs: number): Dataset {
  const dataset = createOneEntryDataset(nowMs);
  const dogs = dataset.dogs.map((dog) => ({ ...dog, isFirstLessonDismissed: undefined }));
  return { ...dataset, dogs, skills: [], sessions: [] };
}

export function createBackupDueDataset(nowMs: number): Dataset {
  const dataset = createSampleDataset(nowMs);
  const lastBackupAt = subDays(nowMs, DAYS_SINCE_OVERDUE_BACKUP).toISOString();
  return { ...dataset, settings: { ...dataset.settings, lastBackupAt } };
}

export function createLongNamesDataset(nowMs: number): Dataset {
  const dataset = createSampleDataset(nowMs);
  const now = new Date(nowMs).toISOString();
  const dogs = LONG_NAMED_DOGS.map((fields, dogIndex): Dog => {
    const dog = dataset.dogs[dogIndex] ?? { id: random.createUuid(), createdAt: now };
    return { ...dog, ...fields, breed: LONG_BREED, updatedAt: now };
  });
  const skills = dataset.skills.map((skill) => ({
    ...skill,
    name: `${skill.name} with distractions, distance and duration`.slice(0, MAX_NAME_LENGTH),
  }));
  return {
    ...dataset,
    dogs,
    skills,
    sessions: dataset.sessions.map((session) => ({ ...session, note: LONG_NOTE })),
    walks: dataset.walks.map((walk) => ({ ...walk, note: LONG_NOTE })),
  };
}
