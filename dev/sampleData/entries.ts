import { MAX_RATING, type TrainingSession, type Walk } from '@/lib/db/schema';
import { DEFAULT_SOUND_ID } from '@/lib/sounds/catalog';
import { createWalkRecords } from '@/lib/walk/walkRecords';

import { DIFFICULT_SESSION_NOTES, GOOD_SESSION_NOTES, WALK_NOTES } from './profiles';
import type { SeededRandom } from './seededRandom';
import type { PlannedSkill, TimeSpan, Trainee } from './trainees';

const NOTE_PROBABILITY = 0.25;
const RATING_PROBABILITY = 0.93;
const REVISION_PROBABILITY = 0.15;
const GOOD_RATING = 4;

/** A random interval inside `slot`, shortened where the slot is shorter than `maxDurationSec`. */
function scheduleEntry(slot: TimeSpan, maxDurationSec: number, random: SeededRandom) {
  const durationSec = Math.floor(Math.min(maxDurationSec, (slot.endMs - slot.startMs) / 1000));
  const startMs = Math.floor(random.getNumber(slot.startMs, slot.endMs - durationSec * 1000));
  return {
    durationSec,
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(startMs + durationSec * 1000).toISOString(),
  };
}

function pickSkill({ plannedSkills }: Trainee, timeMs: number, random: SeededRandom) {
  const isRevision = random.getBoolean(REVISION_PROBABILITY);
  return random.pickItem(
    plannedSkills.filter(
      ({ startMs, masteredMs }) => startMs <= timeMs && (isRevision || timeMs < masteredMs),
    ),
  );
}

/** Rises from about 2 in a skill's first session to about 5 once it is mastered. */
function createRating(skill: PlannedSkill, timeMs: number, random: SeededRandom): number {
  const progress = (timeMs - skill.startMs) / (skill.masteredMs - skill.startMs);
  return Math.min(MAX_RATING, Math.round(2.4 + 2.6 * progress + random.getNumber(-0.7, 0.7)));
}

export function createSession(
  trainee: Trainee,
  slot: TimeSpan,
  random: SeededRandom,
): TrainingSession {
  const { durationSec, ...times } = scheduleEntry(slot, random.getNumber(120, 330), random);
  const plannedSkill = pickSkill(trainee, slot.startMs, random);
  const rating =
    plannedSkill && random.getBoolean(RATING_PROBABILITY)
      ? createRating(plannedSkill, slot.startMs, random)
      : undefined;
  const notes = rating && rating < GOOD_RATING ? DIFFICULT_SESSION_NOTES : GOOD_SESSION_NOTES;
  return {
    id: random.createUuid(),
    dogId: trainee.dog.id,
    skillId: plannedSkill?.skill.id,
    soundId: trainee.dog.defaultSoundId ?? DEFAULT_SOUND_ID,
    ...times,
    clickCount: Math.max(1, Math.round((durationSec / 60) * random.getNumber(4, 9))),
    rating,
    note: random.getBoolean(NOTE_PROBABILITY) ? random.pickItem(notes) : undefined,
  };
}

/** One record per dog. The first dog sets the length of the walk. */
export function createWalks(
  trainees: [Trainee, ...Trainee[]],
  slot: TimeSpan,
  random: SeededRandom,
): Walk[] {
  const { min, max } = trainees[0].profile.walkMinutes;
  const { durationSec, ...times } = scheduleEntry(slot, random.getNumber(min, max) * 60, random);
  const speedMPerSec = random.getNumber(1, 1.4);
  return createWalkRecords(
    trainees.map(({ dog }) => ({ id: random.createUuid(), dogId: dog.id })),
    {
      ...times,
      activeDurationSec: durationSec,
      distanceM: Math.round(durationSec * speedMPerSec),
      note: random.getBoolean(NOTE_PROBABILITY) ? random.pickItem(WALK_NOTES) : undefined,
    },
  );
}
