import { decodePayload, parsePayload } from '@/lib/backup/payload';
import { DEFAULT_SOUND_ID } from '@/lib/sounds/catalog';
import {
  BRANZA_ID,
  createBackupContent,
  createBackupPayload,
  HEEL_ID,
  LUNA_ID,
  PHOTO_BASE64,
  SIT_ID,
  UNKNOWN_ID,
} from '@/test/fixtures/backupContent';

import { matchBackupError } from './helpers';

let payload;

beforeEach(() => {
  payload = createBackupPayload();
});

function expectInvalidData(messagePart) {
  expect(() => parsePayload(payload)).toThrow(matchBackupError('invalidData', messagePart));
}

describe('fields', () => {
  test('keeps every optional field', () => {
    expect(parsePayload(payload)).toStrictEqual(createBackupContent());
  });

  test('treats null in an optional field as absent', () => {
    Object.assign(payload.dogs[1], { breed: null, birthDate: null, defaultSoundId: null });
    Object.assign(payload.skills[1], { stage: null, masteredAt: null });
    Object.assign(payload.sessions[2], { skillId: null, rating: null, note: null });
    Object.assign(payload.walks[2], { walkGroupId: null, avgPaceSecPerKm: null, note: null });

    expect(parsePayload(payload)).toStrictEqual(createBackupContent());
  });

  test('accepts settings with only the required fields', () => {
    payload.settings = {
      theme: 'light',
      language: 'ro',
      units: 'mi',
      haptics: false,
      globalDefaultSoundId: DEFAULT_SOUND_ID,
    };

    expect(parsePayload(payload).dataset.settings).toMatchObject(payload.settings);
  });

  test('strips unknown fields', () => {
    payload.walks[0].route = [{ lat: 1, lon: 2 }];
    payload.settings.fontSize = 14;
    payload.reminders = [];

    expect(parsePayload(payload)).toStrictEqual(createBackupContent());
  });

  test('removes photoUri', () => {
    payload.dogs[0].photoUri = '../other.jpg';

    expect(parsePayload(payload).dataset.dogs[0]).not.toHaveProperty('photoUri');
  });

  test.each([
    ['dogs', 'name', null],
    ['dogs', 'name', 'x'.repeat(41)],
    ['dogs', 'id', '../other'],
    ['dogs', 'birthDate', '2025-02-29'],
    ['skills', 'stage', 'expert'],
    ['sessions', 'clickCount', 0],
    ['sessions', 'rating', 6],
    ['walks', 'distanceM', -1],
    ['walks', 'startedAt', '13/03/2026'],
  ])('names the field when %s[1].%s is %p', (collectionName, fieldName, value) => {
    payload[collectionName][1][fieldName] = value;

    expectInvalidData(`${collectionName}[1].${fieldName}`);
  });

  test.each(['dogs', 'skills', 'sessions', 'walks', 'settings'])('requires %s', (fieldName) => {
    delete payload[fieldName];

    expectInvalidData(`at ${fieldName}:`);
  });

  test('rejects a payload that is not an object', () => {
    payload = [];

    expectInvalidData('the top level');
  });

  test('rejects plaintext that is not JSON', () => {
    expect(() => decodePayload(Buffer.from('{"dogs":'))).toThrow(
      matchBackupError('invalidData', 'not JSON'),
    );
  });
});

describe('references', () => {
  test.each(['dogs', 'skills', 'sessions', 'walks'])('rejects a duplicate id in %s', (name) => {
    payload[name][1].id = payload[name][0].id;

    expectInvalidData(`${name}[1].id: duplicate id`);
  });

  test.each(['skills', 'sessions', 'walks'])('rejects a missing dog in %s', (name) => {
    payload[name][0].dogId = UNKNOWN_ID;

    expectInvalidData(`${name}[0].dogId: no dog has id ${UNKNOWN_ID}`);
  });

  test('rejects a session whose skill is missing', () => {
    payload.sessions[0].skillId = UNKNOWN_ID;

    expectInvalidData(`sessions[0].skillId: no skill has id ${UNKNOWN_ID}`);
  });

  test('rejects a session whose skill belongs to another dog', () => {
    payload.sessions[0].skillId = HEEL_ID;

    expectInvalidData(`sessions[0].skillId: skill ${HEEL_ID} belongs to another dog`);
  });
});

describe('skills with equal names', () => {
  test('are merged into the first, with their sessions, when they belong to one dog', () => {
    payload.skills.push({ ...payload.skills[1], id: UNKNOWN_ID, name: ' FUSS ' });
    payload.sessions[1].skillId = UNKNOWN_ID;

    expect(parsePayload(payload)).toStrictEqual(createBackupContent());
  });

  test('stay separate when they belong to different dogs', () => {
    payload.skills[1].name = 'Sit';

    expect(parsePayload(payload).dataset.skills.map(({ id }) => id)).toEqual([SIT_ID, HEEL_ID]);
  });
});

describe('fallbacks', () => {
  test.each([UNKNOWN_ID, 'not-a-uuid', null, undefined])(
    'selects the first dog when activeDogId is %p',
    (activeDogId) => {
      payload.settings.activeDogId = activeDogId;

      expect(parsePayload(payload).dataset.settings.activeDogId).toBe(LUNA_ID);
    },
  );

  test('selects no dog when there is none', () => {
    Object.assign(payload, { dogs: [], skills: [], sessions: [], walks: [] });

    expect(parsePayload(payload).dataset.settings).not.toHaveProperty('activeDogId');
  });

  test('clears an unknown sound id on a dog', () => {
    payload.dogs[0].defaultSoundId = 'unknown-sound';

    expect(parsePayload(payload).dataset.dogs[0]).not.toHaveProperty('defaultSoundId');
  });

  test('replaces an unknown sound id in settings with the default', () => {
    payload.settings.globalDefaultSoundId = 'unknown-sound';

    expect(parsePayload(payload).dataset.settings.globalDefaultSoundId).toBe(DEFAULT_SOUND_ID);
  });

  test('keeps an unknown sound id on a session', () => {
    payload.sessions[0].soundId = 'unknown-sound';

    expect(parsePayload(payload).dataset.sessions[0].soundId).toBe('unknown-sound');
  });
});

describe('photos', () => {
  test('drops the photo of an unknown dog', () => {
    payload.photos[UNKNOWN_ID] = PHOTO_BASE64;

    expect(Object.keys(parsePayload(payload).photos)).toEqual([LUNA_ID]);
  });

  test.each([
    ['a PNG', btoa('\x89PNG\r\n\x1a\n')],
    ['not base64', '/9j/ not base64!'],
    ['empty', ''],
    ['null', null],
    ['a number', 7],
  ])('drops a photo that is %s', (_description, photo) => {
    payload.photos[BRANZA_ID] = photo;

    expect(Object.keys(parsePayload(payload).photos)).toEqual([LUNA_ID]);
  });

  test('removes line breaks from base64', () => {
    payload.photos[LUNA_ID] = PHOTO_BASE64.replace(/.{76}/g, '$&\r\n');

    expect(parsePayload(payload).photos[LUNA_ID]).toBe(PHOTO_BASE64);
  });

  test.each([null, undefined])('accepts %p in place of the photos', (photos) => {
    payload.photos = photos;

    expect(parsePayload(payload).photos).toEqual({});
  });
});
