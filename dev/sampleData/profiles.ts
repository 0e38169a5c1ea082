import type { Dog } from '@/lib/db/schema';
import type { SoundId } from '@/lib/sounds/catalog';

/** The times are fractions of the history, where 0 is its first day and 1 is today. */
export interface SkillPlan {
  name: string;
  startsAt: number;
  /** Above 1 for a skill that is not mastered yet. */
  masteredAt: number;
}

export interface DogProfile {
  fields: Pick<Dog, 'name' | 'breed' | 'colour'> & { defaultSoundId?: SoundId };
  ageMonths: number;
  skillPlans: SkillPlan[];
  walkMinutes: { min: number; max: number };
}

export const LUNA: DogProfile = {
  fields: { name: 'Luna', breed: 'Golden Retriever', colour: 'amber' },
  ageMonths: 7,
  skillPlans: [
    { name: 'Sit', startsAt: 0, masteredAt: 0.35 },
    { name: 'Down', startsAt: 0.15, masteredAt: 0.7 },
    { name: 'Recall', startsAt: 0.35, masteredAt: 1.1 },
    { name: 'Stay', startsAt: 0.55, masteredAt: 1.2 },
    { name: 'Loose lead', startsAt: 0.85, masteredAt: 1.4 },
  ],
  walkMinutes: { min: 16, max: 34 },
};

export const MILO: DogProfile = {
  fields: { name: 'Milo', breed: 'Border Collie', colour: 'sky', defaultSoundId: 'whistle-1' },
  ageMonths: 50,
  skillPlans: [
    { name: 'Spin', startsAt: 0, masteredAt: 0.4 },
    { name: 'Leg weave', startsAt: 0.2, masteredAt: 0.85 },
    { name: 'Distance down', startsAt: 0.5, masteredAt: 1.15 },
    { name: 'Tidy up toys', startsAt: 0.8, masteredAt: 1.5 },
  ],
  walkMinutes: { min: 35, max: 70 },
};

export const DIFFICULT_SESSION_NOTES = [
  'Too many distractions outside. Back to the kitchen next time.',
  'Still following the lure. Kept it short.',
  'Tired after the walk, so we stopped early.',
  'My clicks were a little late today.',
];

export const GOOD_SESSION_NOTES = [
  'Hand signal only, no lure.',
  'Eight out of ten on the first cue.',
  'Stayed focused with the doorbell ringing.',
  'Cheese works much better than kibble.',
  'First try in the park, and it held up.',
];

export const WALK_NOTES = [
  'Along the river and back.',
  'Passed two dogs calmly.',
  'Muddy loop through the woods.',
  'Lots of sniffing, hardly any pulling.',
  'Cut short by the rain.',
];
