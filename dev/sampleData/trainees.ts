import { format } from 'date-fns/format';
import { min } from 'date-fns/min';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';

import type { Dog, Skill, SkillStage } from '@/lib/db/schema';

import type { DogProfile, SkillPlan } from './profiles';
import type { SeededRandom } from './seededRandom';

const MIN_AGE_MONTHS_AT_FIRST_ENTRY = 3;
const PRACTISING_PROGRESS = 0.5;

export interface TimeSpan {
  startMs: number;
  endMs: number;
}

export interface PlannedSkill {
  skill: Skill;
  startMs: number;
  masteredMs: number;
}

/** A dog with what the generator needs to write its entries. */
export interface Trainee {
  dog: Dog;
  profile: DogProfile;
  plannedSkills: PlannedSkill[];
}

function getStage({ startsAt, masteredAt }: SkillPlan): SkillStage {
  const progress = (1 - startsAt) / (masteredAt - startsAt);
  if (progress >= 1) return 'mastered';
  return progress >= PRACTISING_PROGRESS ? 'practising' : 'learning';
}

export function createTrainee(
  profile: DogProfile,
  history: TimeSpan,
  random: SeededRandom,
): Trainee {
  const getTimeMs = (fraction: number) =>
    history.startMs + fraction * (history.endMs - history.startMs);
  // A history of several years makes the dog older, so that no entry precedes its birth.
  const birthDate = min([
    subDays(subMonths(history.endMs, profile.ageMonths), 5),
    subMonths(history.startMs, MIN_AGE_MONTHS_AT_FIRST_ENTRY),
  ]);
  const createdAt = new Date(history.startMs).toISOString();
  const dog: Dog = {
    ...profile.fields,
    id: random.createUuid(),
    birthDate: format(birthDate, 'yyyy-MM-dd'),
    isFirstLessonDismissed: true,
    createdAt,
    updatedAt: createdAt,
  };

  function planSkill(plan: SkillPlan): PlannedSkill {
    const startMs = getTimeMs(plan.startsAt);
    const masteredMs = getTimeMs(plan.masteredAt);
    const stage = getStage(plan);
    const skill: Skill = {
      id: random.createUuid(),
      dogId: dog.id,
      name: plan.name,
      stage,
      masteredAt: stage === 'mastered' ? new Date(masteredMs).toISOString() : undefined,
      createdAt: new Date(startMs).toISOString(),
    };
    return { skill, startMs, masteredMs };
  }

  return { dog, profile, plannedSkills: profile.skillPlans.map(planSkill) };
}
