import type { Dataset } from '@/lib/db/schema';

import { createFieldError } from './json';
import { PAYLOAD_SOURCE } from './payloadSchema';

function assertUniqueIds(collectionName: string, records: { id: string }[]): void {
  const seenIds = new Set<string>();
  records.forEach(({ id }, index) => {
    if (seenIds.has(id)) {
      throw createFieldError(
        PAYLOAD_SOURCE,
        `${collectionName}[${index}].id`,
        `duplicate id ${id}`,
      );
    }
    seenIds.add(id);
  });
}

function assertDogsExist(
  collectionName: string,
  records: { dogId: string }[],
  dogIds: Set<string>,
): void {
  records.forEach(({ dogId }, index) => {
    if (!dogIds.has(dogId)) {
      const path = `${collectionName}[${index}].dogId`;
      throw createFieldError(PAYLOAD_SOURCE, path, `no dog has id ${dogId}`);
    }
  });
}

function assertSessionSkillsExist({ skills, sessions }: Dataset): void {
  const dogIdBySkillId = new Map(skills.map(({ id, dogId }) => [id, dogId]));
  sessions.forEach(({ dogId, skillId }, index) => {
    if (skillId === undefined || dogIdBySkillId.get(skillId) === dogId) return;

    const reason = dogIdBySkillId.has(skillId)
      ? `skill ${skillId} belongs to another dog`
      : `no skill has id ${skillId}`;
    throw createFieldError(PAYLOAD_SOURCE, `sessions[${index}].skillId`, reason);
  });
}

/** Throws for a duplicate id, and for a record whose dog or skill is missing. */
export function assertReferentialIntegrity(dataset: Dataset): void {
  assertUniqueIds('dogs', dataset.dogs);

  const dogIds = new Set(dataset.dogs.map(({ id }) => id));
  for (const collectionName of ['skills', 'sessions', 'walks'] as const) {
    assertUniqueIds(collectionName, dataset[collectionName]);
    assertDogsExist(collectionName, dataset[collectionName], dogIds);
  }
  assertSessionSkillsExist(dataset);
}
