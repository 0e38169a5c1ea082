import { createStore } from 'zustand/vanilla';

import type { SoundPlayer } from '@/lib/services/audio';
import type { SoundId } from '@/lib/sounds/catalog';
import type { SoundChoice } from '@/lib/sounds/soundChoice';

import type { DataStores } from './dataStores';

/** Covers the output latency, and keeps a 100 ms click marked for long enough to be seen. */
const PLAYBACK_MARGIN_MS = 500;

interface PreviewState {
  playingSoundId: SoundId | null;
  playPreview(choice: SoundChoice): Promise<void>;
  stopPreview(): void;
}

interface Playback {
  player?: SoundPlayer;
  timeout?: ReturnType<typeof setTimeout>;
}

/** Previews have their own player, so they never count as clicks or unload the pad's sound. */
export function createPreviewStore({ services, noticeStore }: DataStores) {
  let currentPlayback: Playback | null = null;

  return createStore<PreviewState>((set, get) => ({
    playingSoundId: null,

    async playPreview({ sound, volume }) {
      get().stopPreview();
      const playback: Playback = {};
      currentPlayback = playback;
      set({ playingSoundId: sound.id });

      const player = await services.audio.loadSound(sound.id).catch(() => null);
      if (currentPlayback !== playback) {
        player?.release();
      } else if (player) {
        player.setVolume(volume);
        player.play();
        playback.player = player;
        playback.timeout = setTimeout(get().stopPreview, sound.durationMs + PLAYBACK_MARGIN_MS);
      } else {
        get().stopPreview();
        noticeStore.getState().showToast({ type: 'error', messageKey: 'sounds.previewFailed' });
      }
    },

    stopPreview() {
      clearTimeout(currentPlayback?.timeout);
      currentPlayback?.player?.stop();
      currentPlayback?.player?.release();
      currentPlayback = null;
      set({ playingSoundId: null });
    },
  }));
}
