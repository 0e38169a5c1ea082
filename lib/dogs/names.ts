/** Trims, collapses inner whitespace and composes accents. */
export function normalizeName(name: string): string {
  return name.normalize('NFC').trim().replace(/\s+/g, ' ');
}

/** Two skills of one dog are the same skill when their keys are equal. */
export function getSkillNameKey(name: string): string {
  // Upper case first, so that "Fuß" and "FUSS" have one key.
  return normalizeName(name).toUpperCase().toLowerCase();
}
