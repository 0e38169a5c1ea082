import { Mutex } from 'async-mutex';
import { format } from 'date-fns/format';
import { createStore } from 'zustand/vanilla';

import type { Dog } from '@/lib/db/schema';
import type { DogFormValues } from '@/lib/dogs/dogForms';
import type { Services } from '@/lib/services/services';
import { removeById, upsertById } from '@/utils/collections';
import { ignoreError } from '@/utils/ignoreError';

import { getNowIso, type StoreContext } from './storeContext';

type DogPreferences = Pick<Dog, 'defaultSoundId' | 'volume' | 'isFirstLessonDismissed'>;

interface DogState {
  dogs: Dog[];
  hydrate(dogs: Dog[]): void;
  /** Creates or updates. The editor picks a new dog's id, so a repeated Save makes one dog. */
  saveDog(dogId: string, values: DogFormValues): Promise<void>;
  updateDogPreferences(dogId: string, changes: DogPreferences): Promise<void>;
  /** Removes the row and its photo only. `dogActions.deleteDog` removes its records first. */
  removeDog(dog: Dog): Promise<void>;
  deleteUnreferencedPhotos(): Promise<void>;
}

export type DogStore = ReturnType<typeof createDogStore>;

/** Resolves to the file name, which is new each time so that no image cache shows an old photo. */
export async function writeNewPhoto({ photos, random }: Services, jpegBase64: string) {
  const fileName = `${random.createUuid()}.jpg`;
  await photos.writePhoto(fileName, jpegBase64);
  return fileName;
}

export function createDogStore({ services, repository }: StoreContext) {
  const mutex = new Mutex();

  async function storePhoto(photo: DogFormValues['photo']): Promise<string | undefined> {
    if (photo === null) return undefined;
    return 'fileName' in photo ? photo.fileName : writeNewPhoto(services, photo.jpegBase64);
  }

  async function deletePhoto(fileName: string | undefined) {
    // A file that remains is unreferenced, and the next start-up deletes it.
    if (fileName !== undefined) await services.photos.deletePhoto(fileName).catch(ignoreError);
  }

  return createStore<DogState>((set, get) => {
    const findDog = (dogId: string) => get().dogs.find((dog) => dog.id === dogId);

    async function writeDog(dog: Dog) {
      await repository.dogs.upsert([dog]);
      set({ dogs: upsertById(get().dogs, [dog]) });
    }

    return {
      dogs: [],

      hydrate: (dogs) => set({ dogs }),

      saveDog: (dogId, { name, breed, birthDate, colour, photo }) =>
        mutex.runExclusive(async () => {
          const previousDog = findDog(dogId);
          const now = getNowIso(services);
          const photoUri = await storePhoto(photo);
          await writeDog({
            createdAt: now,
            ...previousDog,
            id: dogId,
            name,
            breed: breed || undefined,
            birthDate: birthDate ? format(birthDate, 'yyyy-MM-dd') : undefined,
            photoUri,
            colour,
            updatedAt: now,
          });
          if (previousDog?.photoUri !== photoUri) await deletePhoto(previousDog?.photoUri);
        }),

      updateDogPreferences: (dogId, changes) =>
        mutex.runExclusive(async () => {
          const dog = findDog(dogId);
          if (dog) await writeDog({ ...dog, ...changes, updatedAt: getNowIso(services) });
        }),

      removeDog: (dog) =>
        mutex.runExclusive(async () => {
          await repository.dogs.remove([dog]);
          set({ dogs: removeById(get().dogs, [dog]) });
          await deletePhoto(dog.photoUri);
        }),

      deleteUnreferencedPhotos: () =>
        mutex.runExclusive(async () => {
          const referencedNames = new Set(get().dogs.map((dog) => dog.photoUri));
          for (const fileName of await services.photos.listPhotos()) {
            if (!referencedNames.has(fileName)) await deletePhoto(fileName);
          }
        }),
    };
  });
}
