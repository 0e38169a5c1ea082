import type { AudioService, SoundPlayer } from '@/lib/services/audio';
import type { SoundId } from '@/lib/sounds/catalog';

import { createFaultInjector, type FaultOptions } from './faultInjector';

export interface FakeAudioService extends AudioService {
  isMutedBySilentSwitch: boolean;
  playLog: { soundId: SoundId; volume: number }[];
  /** Every requested sound, oldest first. */
  loadLog: SoundId[];
  /** Players that are loaded and not yet released. */
  livePlayerCount: number;
  failLoads(options?: FaultOptions): void;
  clearFailures(): void;
  /** Keeps later loads pending. Returns the function that completes them. */
  holdLoads(): () => void;
}

export function createFakeAudioService(): FakeAudioService {
  const loadFaults = createFaultInjector('sound load');
  let loadsReleased = Promise.resolve();

  function createPlayer(soundId: SoundId): SoundPlayer {
    let volume = 1;
    let isReleased = false;
    service.livePlayerCount += 1;

    function assertNotReleased(): void {
      if (isReleased) throw new Error(`The player of ${soundId} was used after release`);
    }

    return {
      play() {
        assertNotReleased();
        service.playLog.push({ soundId, volume });
      },
      stop: assertNotReleased,
      setVolume(nextVolume) {
        assertNotReleased();
        volume = nextVolume;
      },
      release() {
        assertNotReleased();
        isReleased = true;
        service.livePlayerCount -= 1;
      },
    };
  }

  const service: FakeAudioService = {
    isMutedBySilentSwitch: false,
    playLog: [],
    loadLog: [],
    livePlayerCount: 0,
    async loadSound(soundId) {
      service.loadLog.push(soundId);
      await loadsReleased;
      loadFaults.throwIfFailing();
      return createPlayer(soundId);
    },
    failLoads: loadFaults.configure,
    clearFailures: loadFaults.clear,
    holdLoads() {
      let releaseLoads!: () => void;
      loadsReleased = new Promise((resolve) => (releaseLoads = resolve));
      return releaseLoads;
    },
  };
  return service;
}
