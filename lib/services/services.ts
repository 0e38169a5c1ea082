import type { AudioService } from './audio';
import type { Cipher } from './cipher';
import type { Clock } from './clock';
import type { DateTimePickerComponent } from './dateTimePicker';
import type { FileService } from './files';
import type { HapticsService } from './haptics';
import type { KeyValueStorage } from './keyValueStorage';
import type { LocationService } from './location';
import type { PhotoService } from './photos';
import type { RandomService } from './random';
import type { SystemService } from './system';

/** Everything that the app needs from a device. An entry point builds it and hands it in. */
export interface Services {
  audio: AudioService;
  cipher: Cipher;
  clock: Clock;
  DateTimePicker: DateTimePickerComponent;
  files: FileService;
  haptics: HapticsService;
  location: LocationService;
  photos: PhotoService;
  random: RandomService;
  storage: KeyValueStorage;
  system: SystemService;
}
