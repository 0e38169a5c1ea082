import type { Dog, Settings } from '@/lib/db/schema';

import { getSound, type LibrarySound } from './catalog';

export const MIN_VOLUME = 0.1;
export const MAX_VOLUME = 1;

export interface SoundChoice {
  sound: LibrarySound;
  volume: number;
}

/** A dog's own sound and volume win over the global ones. With no `dog`, the global ones apply. */
export function getSoundChoice(settings: Settings, dog: Dog | undefined): SoundChoice {
  return {
    sound: getSound(dog?.defaultSoundId ?? settings.globalDefaultSoundId),
    volume: dog?.volume ?? settings.volume ?? MAX_VOLUME,
  };
}
