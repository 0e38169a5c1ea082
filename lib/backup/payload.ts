import type { Dataset, Dog, Settings, Skill } from '@/lib/db/schema';
import { getSkillNameKey } from '@/lib/dogs/names';
import { DEFAULT_SOUND_ID, isSoundId } from '@/lib/sounds/catalog';

import { decodeJson, encodeJson, parseFields } from './json';
import { PAYLOAD_SOURCE, payloadSchema } from './payloadSchema';
import { assertReferentialIntegrity } from './references';

const JPEG_SIGNATURE = '\xff\xd8\xff';

export interface BackupContent {
  dataset: Dataset;
  /** Maps a dog's id to a base64 JPEG. */
  photos: Record<string, string>;
}

function clearUnknownSound(dog: Dog): Dog {
  const { defaultSoundId, ...dogWithoutSound } = dog;
  return defaultSoundId !== undefined && isSoundId(defaultSoundId) ? dog : dogWithoutSound;
}

function applySettingsFallbacks({ activeDogId, ...settings }: Settings, dogs: Dog[]): Settings {
  const activeDog = dogs.find(({ id }) => id === activeDogId) ?? dogs[0];
  const soundId = settings.globalDefaultSoundId;
  return {
    ...settings,
    ...(activeDog && { activeDogId: activeDog.id }),
    globalDefaultSoundId: isSoundId(soundId) ? soundId : DEFAULT_SOUND_ID,
  };
}

/** Keeps the first of a dog's skills with equal names, and moves the others' sessions to it. */
function mergeDuplicateSkills({ skills, sessions }: Dataset): Pick<Dataset, 'skills' | 'sessions'> {
  const firstSkillByKey = new Map<string, Skill>();
  const firstIdByDuplicateId = new Map<string, string>();
  for (const skill of skills) {
    const key = `${skill.dogId}:${getSkillNameKey(skill.name)}`;
    const firstSkill = firstSkillByKey.get(key);
    if (firstSkill) firstIdByDuplicateId.set(skill.id, firstSkill.id);
    else firstSkillByKey.set(key, skill);
  }

  return {
    skills: [...firstSkillByKey.values()],
    sessions: sessions.map((session) => {
      const skillId = session.skillId && firstIdByDuplicateId.get(session.skillId);
      return skillId ? { ...session, skillId } : session;
    }),
  };
}

/** Returns padded base64 with no line breaks, or null when `photo` is not a base64 JPEG. */
function parseJpegBase64(photo: unknown): string | null {
  if (typeof photo !== 'string') return null;
  try {
    const binary = atob(photo);
    return binary.startsWith(JPEG_SIGNATURE) ? btoa(binary) : null;
  } catch {
    return null;
  }
}

function selectDogPhotos(photos: Record<string, unknown>, dogs: Dog[]): Record<string, string> {
  const dogPhotos: Record<string, string> = {};
  for (const { id } of dogs) {
    const jpegBase64 = parseJpegBase64(photos[id]);
    if (jpegBase64) dogPhotos[id] = jpegBase64;
  }
  return dogPhotos;
}

/** Returns content that is ready to store, or throws an `invalidData` BackupError. */
export function parsePayload(payload: unknown): BackupContent {
  const { photos, ...dataset } = parseFields(payloadSchema, payload, PAYLOAD_SOURCE);
  assertReferentialIntegrity(dataset);

  return {
    dataset: {
      dogs: dataset.dogs.map(clearUnknownSound),
      ...mergeDuplicateSkills(dataset),
      walks: dataset.walks,
      settings: applySettingsFallbacks(dataset.settings, dataset.dogs),
    },
    photos: selectDogPhotos(photos ?? {}, dataset.dogs),
  };
}

/** Validates by the rules of a restore, so that no backup is written that a restore refuses. */
export function encodePayload(content: BackupContent): Uint8Array {
  const { dataset, photos } = parsePayload({ ...content.dataset, photos: content.photos });
  return encodeJson({ ...dataset, photos });
}

export function decodePayload(plaintext: Uint8Array): BackupContent {
  return parsePayload(decodeJson(plaintext, PAYLOAD_SOURCE));
}
