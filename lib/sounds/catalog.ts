import { soundSchema, type Sound } from '@/lib/db/schema';

import measurements from './measurements.json';
import { getAssetRef, SOUND_IDS, type SoundId } from './soundIds';

export type { SoundId };

export interface LibrarySound extends Sound {
  id: SoundId;
  nameKey: `sounds.items.${SoundId}.name`;
  hintKey: `sounds.items.${SoundId}.hint`;
  /** Twelve bar heights from 0 to 1, measured from the file. */
  waveform: readonly number[];
}

export const DEFAULT_SOUND_ID: SoundId = 'click-box';

function createLibrarySound(id: SoundId): LibrarySound {
  const [idPrefix] = id.split('-');
  return {
    id,
    category: soundSchema.shape.category.parse(idPrefix),
    nameKey: `sounds.items.${id}.name`,
    hintKey: `sounds.items.${id}.hint`,
    assetRef: getAssetRef(id),
    ...measurements[id],
  };
}

export const SOUNDS: readonly LibrarySound[] = SOUND_IDS.map(createLibrarySound);

const DEFAULT_SOUND = createLibrarySound(DEFAULT_SOUND_ID);

export function isSoundId(value: string): value is SoundId {
  return SOUND_IDS.some((id) => id === value);
}

/** Falls back to the default, because a restored backup can name a sound that this version lacks. */
export function getSound(soundId: string | undefined): LibrarySound {
  return SOUNDS.find(({ id }) => id === soundId) ?? DEFAULT_SOUND;
}
