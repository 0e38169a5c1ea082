import measurements from '@/lib/sounds/measurements.json';
import { SOUND_IDS } from '@/lib/sounds/soundIds';
import { measureSound } from '@/scripts/sounds/measureSound';
import { RECIPES } from '@/scripts/sounds/recipes';
import { renderRecipe } from '@/scripts/sounds/renderRecipe';
import { encodeWav } from '@/scripts/sounds/wav';

import { readSoundFile } from './audioAnalysis';

test.each(SOUND_IDS)('the recipe of %s reproduces the committed file', (soundId) => {
  const generatedFile = encodeWav(renderRecipe(RECIPES[soundId]));

  expect(generatedFile.equals(readSoundFile(soundId))).toBe(true);
});

test('measuring the committed files reproduces the committed measurements', () => {
  const entries = SOUND_IDS.map((soundId) => [soundId, measureSound(readSoundFile(soundId))]);

  expect(Object.fromEntries(entries)).toEqual(measurements);
});

test('rejects a recipe whose loudness would clip', () => {
  const signal = renderRecipe({ ...RECIPES['click-box'], loudnessDb: 0 });

  expect(() => encodeWav(signal)).toThrow('lower loudnessDb');
});
