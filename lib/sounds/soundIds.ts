/** In display order. An id is stored in dogs, sessions and backups, so it must never change. */
export const SOUND_IDS = [
  'click-box',
  'click-button',
  'click-snap',
  'click-tongue',
  'click-soft',
  'whistle-1',
  'whistle-2',
  'whistle-3',
  'whistle-4',
  'whistle-5',
  'tone-low',
  'tone-middle',
  'tone-high',
  'tone-gentle',
  'tone-double',
  'tone-falling',
  'marker-chirp',
  'marker-bell',
  'marker-pop',
  'marker-rise',
  'marker-wood',
] as const;

export type SoundId = (typeof SOUND_IDS)[number];

export function getAssetRef(soundId: SoundId): string {
  return `assets/sounds/${soundId}.wav`;
}
