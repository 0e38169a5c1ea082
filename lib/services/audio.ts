import type { SoundId } from '@/lib/sounds/catalog';

export interface SoundPlayer {
  /** Starts the sound synchronously from its beginning, and stops the previous playback. */
  play(): void;
  stop(): void;
  /** `volume` is from 0 to 1. */
  setVolume(volume: number): void;
  release(): void;
}

export interface AudioService {
  /** True where the ring/silent switch mutes the app. */
  readonly isMutedBySilentSwitch: boolean;
  /** Resolves once `play` can sound without further loading, and rejects when loading fails. */
  loadSound(soundId: SoundId): Promise<SoundPlayer>;
}
