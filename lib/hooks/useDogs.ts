import { useStore } from 'zustand';

import type { Dog, Skill } from '@/lib/db/schema';
import { getActiveDog } from '@/lib/dogs/activeDog';

import { useStores } from './useStores';

export function useDogs(): Dog[] {
  return useStore(useStores().dogStore, (state) => state.dogs);
}

export function useDog(dogId: string | null | undefined): Dog | undefined {
  return useDogs().find((dog) => dog.id === dogId);
}

export function useActiveDog(): Dog | undefined {
  const activeDogId = useStore(useStores().settingsStore, (state) => state.settings.activeDogId);
  return getActiveDog(useDogs(), activeDogId);
}

export function useSkill(skillId: string | undefined): Skill | undefined {
  return useStore(useStores().skillStore, ({ skills }) => skills.find(({ id }) => id === skillId));
}
