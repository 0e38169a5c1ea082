import { nobleCipher } from '@/lib/backup/nobleCipher';
import type { Services } from '@/lib/services/services';

import { deviceActivityStore } from '../simulatedDevice';
import { createAudioService } from './audio';
import { clock } from './clock';
import { DateTimePicker } from './DateTimePicker';
import { createFileService } from './files';
import { createLocationService, type SimulatedLocationService } from './location';
import { createPhotoService } from './photos';
import { random } from './random';
import { storage } from './storage';
import { system } from './system';

export interface PreviewServices extends Services {
  location: SimulatedLocationService;
}

function countHapticFeedback(): void {
  deviceActivityStore.setState(({ hapticCount }) => ({ hapticCount: hapticCount + 1 }));
}

export async function createPreviewServices(): Promise<PreviewServices> {
  return {
    audio: createAudioService(),
    cipher: nobleCipher,
    clock,
    DateTimePicker,
    files: createFileService(),
    haptics: { playClickFeedback: countHapticFeedback },
    location: createLocationService(),
    photos: await createPhotoService(),
    random,
    storage,
    system,
  };
}
