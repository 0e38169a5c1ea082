import { SOUND_CATEGORIES, soundSchema } from '@/lib/db/schema';
import { DEFAULT_SOUND_ID, getSound, isSoundId, SOUNDS } from '@/lib/sounds/catalog';

describe('SOUNDS', () => {
  test.each(SOUND_CATEGORIES)('has at least five sounds in the %s category', (category) => {
    expect(SOUNDS.filter((sound) => sound.category === category).length).toBeGreaterThanOrEqual(5);
  });

  test('is grouped in category order', () => {
    const grouped = SOUND_CATEGORIES.flatMap((category) =>
      SOUNDS.filter((sound) => sound.category === category),
    );

    expect(SOUNDS).toEqual(grouped);
  });

  test('has unique ids', () => {
    expect(new Set(SOUNDS.map(({ id }) => id)).size).toBe(SOUNDS.length);
  });

  test('satisfies the Sound schema', () => {
    expect(SOUNDS.filter((sound) => !soundSchema.safeParse(sound).success)).toEqual([]);
  });

  test.each(SOUNDS)('$id has 12 waveform bars from 0 to 1', ({ waveform }) => {
    expect(waveform).toHaveLength(12);
    expect(Math.min(...waveform)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...waveform)).toBe(1);
  });
});

describe('getSound', () => {
  test('returns the category, translation keys and file of a known id', () => {
    expect(getSound('whistle-1')).toMatchObject({
      id: 'whistle-1',
      category: 'whistle',
      nameKey: 'sounds.items.whistle-1.name',
      hintKey: 'sounds.items.whistle-1.hint',
      assetRef: 'assets/sounds/whistle-1.wav',
    });
  });

  test('returns the box clicker for DEFAULT_SOUND_ID', () => {
    expect(getSound(DEFAULT_SOUND_ID).id).toBe('click-box');
  });

  test.each([undefined, '', 'whistle-99', 'constructor'])(
    'returns the default for %p',
    (soundId) => {
      expect(getSound(soundId).id).toBe(DEFAULT_SOUND_ID);
    },
  );
});

describe('isSoundId', () => {
  test('accepts every id in the catalog', () => {
    expect(SOUNDS.filter(({ id }) => !isSoundId(id))).toEqual([]);
  });

  test.each(['', 'click', 'Click-Box', 'constructor'])('rejects %p', (value) => {
    expect(isSoundId(value)).toBe(false);
  });
});
