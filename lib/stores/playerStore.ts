import { createStore } from 'zustand/vanilla';

import { getActiveDog } from '@/lib/dogs/activeDog';
import type { SoundPlayer } from '@/lib/services/audio';
import type { SoundId } from '@/lib/sounds/catalog';
import { getSoundChoice } from '@/lib/sounds/soundChoice';

import type { DataStores } from './dataStores';

interface PlayerState {
  status: 'loading' | 'ready' | 'error';
  /** Plays synchronously and returns the sound's id, or null when no sound is loaded. */
  playSound(): SoundId | null;
  /** Loads the active dog's sound unless it is loaded already. Also retries a failed load. */
  prepareSound(): void;
}

export type PlayerStore = ReturnType<typeof createPlayerStore>;

/** Keeps the active dog's sound loaded, so that a tap has nothing to wait for. */
export function createPlayerStore({ services, dogStore, settingsStore }: DataStores) {
  let request: { soundId: SoundId; player?: SoundPlayer } | null = null;

  function getChoice() {
    const { settings } = settingsStore.getState();
    return getSoundChoice(settings, getActiveDog(dogStore.getState().dogs, settings.activeDogId));
  }

  const playerStore = createStore<PlayerState>((set) => {
    async function loadSound(soundId: SoundId) {
      request?.player?.release();
      const ownRequest = { soundId };
      request = ownRequest;
      set({ status: 'loading' });

      const player = await services.audio.loadSound(soundId).catch(() => null);
      if (request !== ownRequest) {
        player?.release();
        return;
      }
      player?.setVolume(getChoice().volume);
      request = player && { soundId, player };
      set({ status: player ? 'ready' : 'error' });
    }

    return {
      status: 'loading',

      playSound() {
        if (!request?.player) return null;
        request.player.play();
        return request.soundId;
      },

      prepareSound() {
        const { sound, volume } = getChoice();
        if (request?.soundId === sound.id) request.player?.setVolume(volume);
        else void loadSound(sound.id);
      },
    };
  });

  dogStore.subscribe(playerStore.getState().prepareSound);
  settingsStore.subscribe(playerStore.getState().prepareSound);
  return playerStore;
}
