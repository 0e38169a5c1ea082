import type { Dog } from '@/lib/db/schema';

/** The first dog is active until the user picks one, and when the picked one no longer exists. */
export function getActiveDog(dogs: readonly Dog[], activeDogId: string | undefined) {
  return dogs.find((dog) => dog.id === activeDogId) ?? dogs[0];
}

/** The dog after `dogId` in the list, wrapping around. Undefined when there is no other dog. */
export function getNextDog(dogs: readonly Dog[], dogId: string): Dog | undefined {
  const nextDog = dogs[(dogs.findIndex((dog) => dog.id === dogId) + 1) % dogs.length];
  return nextDog?.id === dogId ? undefined : nextDog;
}
