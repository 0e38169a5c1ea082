import { nobleCipher } from '@/lib/backup/nobleCipher';
import { SOUND_ASSETS } from '@/lib/sounds/soundAssets';

import type { Services } from '../services';
import { createAudioService } from './audio';
import { DateTimePicker } from './DateTimePicker';
import { createFileService } from './files';
import { createHapticsService } from './haptics';
import { createLocationService } from './location';
import { createPhotoService } from './photos';
import { createRandomService } from './random';
import { createStorage } from './storage';
import { createSystemService } from './system';

export function createDeviceServices(): Services {
  return {
    audio: createAudioService(SOUND_ASSETS),
    cipher: nobleCipher,
    clock: { getNowMs: () => Date.now() },
    DateTimePicker,
    files: createFileService(),
    haptics: createHapticsService(),
    location: createLocationService(),
    photos: createPhotoService(),
    random: createRandomService(),
    storage: createStorage(),
    system: createSystemService(),
  };
}
