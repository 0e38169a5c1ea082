import type { Skill } from '@/lib/db/schema';

/** Trims, collapses inner whitespace and composes accents. */
export function normalizeName(name: string): string {
  return name.normalize('NFC').trim().replace(/\s+/g, ' ');
}

/** Two skills of one dog are the same skill when their keys are equal. */
export function getSkillNameKey(name: string): string {
  // Upper case first, so that "Fuß" and "FUSS" have one key.
  return normalizeName(name).toUpperCase().toLowerCase();
}

export function findSkillByName(skills: readonly Skill[], dogId: string, name: string) {
  const nameKey = getSkillNameKey(name);
  return skills.find((skill) => skill.dogId === dogId && getSkillNameKey(skill.name) === nameKey);
}
