import type { DateTimePickerComponent } from '@/lib/services/dateTimePicker';
import type { Services } from '@/lib/services/services';
import type { TestClock } from '@/test/support/simulatedRoute';

import { createFakeAudioService, type FakeAudioService } from './fakeAudioService';
import { createFakeCipher } from './fakeCipher';
import { createFakeClock } from './fakeClock';
import { createFakeFileService, type FakeFileService } from './fakeFileService';
import { createFakeHapticsService, type FakeHapticsService } from './fakeHapticsService';
import { createFakeLocationService, type FakeLocationService } from './fakeLocationService';
import { createFakePhotoService, type FakePhotoService } from './fakePhotoService';
import { createFakeRandomService } from './fakeRandomService';
import { createFakeStorage, type FakeStorage } from './fakeStorage';
import { createFakeSystemService, type FakeSystemService } from './fakeSystemService';

export interface FakeServices extends Services {
  audio: FakeAudioService;
  clock: TestClock;
  files: FakeFileService;
  haptics: FakeHapticsService;
  location: FakeLocationService;
  photos: FakePhotoService;
  storage: FakeStorage;
  system: FakeSystemService;
}

const EmptyDateTimePicker: DateTimePickerComponent = () => null;

export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const clock = overrides.clock ?? createFakeClock();
  return {
    audio: createFakeAudioService(),
    cipher: createFakeCipher(),
    clock,
    DateTimePicker: EmptyDateTimePicker,
    files: createFakeFileService(),
    haptics: createFakeHapticsService(),
    location: createFakeLocationService(clock),
    photos: createFakePhotoService(),
    random: createFakeRandomService(),
    storage: createFakeStorage(),
    system: createFakeSystemService(),
    ...overrides,
  };
}

/** The services of a new process on the same phone: stored data and permissions remain. */
export function createRestartedServices(previous: FakeServices): FakeServices {
  const { cipher, clock, DateTimePicker, files, photos, storage } = previous;
  const services = createFakeServices({ cipher, clock, DateTimePicker, files, photos, storage });
  services.audio.isMutedBySilentSwitch = previous.audio.isMutedBySilentSwitch;
  services.location.access = previous.location.access;
  services.location.promptResults = previous.location.promptResults;
  services.system.deviceLocale = previous.system.deviceLocale;
  return services;
}
