import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';

import { getAssetRef, SOUND_IDS } from '@/lib/sounds/soundIds';

import { measureSound, type SoundMeasurement } from './measureSound';
import { RECIPES } from './recipes';
import { renderRecipe } from './renderRecipe';
import { encodeWav } from './wav';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const MEASUREMENTS_PATH = path.join(REPOSITORY_ROOT, 'lib/sounds/measurements.json');

async function writeMeasurements(measurements: Record<string, SoundMeasurement>): Promise<void> {
  const options = { ...(await resolveConfig(MEASUREMENTS_PATH)), filepath: MEASUREMENTS_PATH };
  await writeFile(MEASUREMENTS_PATH, await format(JSON.stringify(measurements, null, 2), options));
}

async function generateSounds(): Promise<void> {
  const measurements: Record<string, SoundMeasurement> = {};
  for (const soundId of SOUND_IDS) {
    const wavFile = encodeWav(renderRecipe(RECIPES[soundId]));
    const wavPath = path.join(REPOSITORY_ROOT, getAssetRef(soundId));
    await mkdir(path.dirname(wavPath), { recursive: true });
    await writeFile(wavPath, wavFile);
    measurements[soundId] = measureSound(wavFile);
    console.log(`Wrote ${getAssetRef(soundId)} (${wavFile.length} bytes)`);
  }
  await writeMeasurements(measurements);
}

generateSounds().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
