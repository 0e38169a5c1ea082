import type { Dog } from '@/lib/db/schema';
import { getActiveDog, getNextDog } from '@/lib/dogs/activeDog';
import { filterByDog, getRecords } from '@/lib/history/entries';
import { getWalkDogIds } from '@/lib/walk/activeWalk';

import type { ClickerStore } from './clickerStore';
import type { DataStores } from './dataStores';
import type { WalkStore } from './walkStore';

export function createDogActions(
  stores: DataStores & { clickerStore: ClickerStore; walkStore: WalkStore },
) {
  const { clickerStore, dogStore, historyStore, settingsStore, skillStore, walkStore } = stores;

  return {
    /** Deletes what refers to the dog before the dog, so that an interruption leaves no orphan. */
    async deleteDog(dog: Dog) {
      if (getWalkDogIds(walkStore.getState().walk).includes(dog.id)) {
        throw new Error(`Dog ${dog.id} cannot be deleted during its walk`);
      }
      const entries = filterByDog(await historyStore.getState().getAllEntries(), dog.id);
      const skills = skillStore.getState().skills.filter((skill) => skill.dogId === dog.id);

      const { draft, discardSession } = clickerStore.getState();
      if (draft?.dogId === dog.id) await discardSession();
      await historyStore.getState().deleteRecords(getRecords(entries));
      await skillStore.getState().removeSkills(skills);

      const { dogs } = dogStore.getState();
      const { settings, updateSettings } = settingsStore.getState();
      if (getActiveDog(dogs, settings.activeDogId)?.id === dog.id) {
        await updateSettings({ activeDogId: getNextDog(dogs, dog.id)?.id });
      }
      await dogStore.getState().removeDog(dog);
    },
  };
}
