import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { Skill } from '@/lib/db/schema';
import { findSkillByName, normalizeName } from '@/lib/dogs/names';
import { removeById, upsertById } from '@/utils/collections';

import { getNowIso, type StoreContext } from './storeContext';

interface SkillState {
  skills: Skill[];
  hydrate(skills: Skill[]): void;
  findOrCreateSkill(dogId: string, name: string): Promise<Skill>;
  saveSkill(skill: Skill): Promise<void>;
  /** Removes the rows only. `skillActions` updates the sessions that refer to them first. */
  removeSkills(skills: Skill[]): Promise<void>;
}

export function createSkillStore({ services, repository }: StoreContext) {
  const creationMutex = new Mutex();

  return createStore<SkillState>((set, get) => ({
    skills: [],

    hydrate: (skills) => set({ skills }),

    findOrCreateSkill: (dogId, name) =>
      creationMutex.runExclusive(async () => {
        const existingSkill = findSkillByName(get().skills, dogId, name);
        if (existingSkill) return existingSkill;
        const skill = {
          id: services.random.createUuid(),
          dogId,
          name: normalizeName(name),
          createdAt: getNowIso(services),
        };
        await get().saveSkill(skill);
        return skill;
      }),

    async saveSkill(skill) {
      await repository.skills.upsert([skill]);
      set({ skills: upsertById(get().skills, [skill]) });
    },

    async removeSkills(skills) {
      await repository.skills.remove(skills);
      set({ skills: removeById(get().skills, skills) });
    },
  }));
}
