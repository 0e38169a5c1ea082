import {
  type AudioPlayer,
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';
import { AppState, Platform } from 'react-native';

import type { SoundId } from '@/lib/sounds/catalog';
import { ignoreError } from '@/utils/ignoreError';

import type { AudioService, SoundPlayer } from '../audio';

/** Seeking is asynchronous. With three players, a rewind has two tap intervals to complete. */
const PLAYER_COUNT = 3;
export const LOAD_TIMEOUT_MS = 10_000;

function waitUntilLoaded(players: AudioPlayer[], soundId: SoundId): Promise<void> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => failLoad(`timeout after ${LOAD_TIMEOUT_MS} ms`),
      LOAD_TIMEOUT_MS,
    );
    const subscriptions = players.map((player) =>
      player.addListener('playbackStatusUpdate', ({ error }) =>
        error ? failLoad(error) : resolveIfLoaded(),
      ),
    );

    function stopWaiting() {
      clearTimeout(timeout);
      subscriptions.forEach((subscription) => subscription.remove());
    }

    function failLoad(reason: string) {
      stopWaiting();
      reject(new Error(`Sound "${soundId}" failed to load: ${reason}`));
    }

    function resolveIfLoaded() {
      if (players.every((player) => player.isLoaded)) {
        stopWaiting();
        resolve();
      }
    }

    resolveIfLoaded();
  });
}

function rewindPlayer(player: AudioPlayer) {
  // Android keeps `playWhenReady` after the end, so a seek without a pause would replay the sound.
  player.pause();
  // The default seek tolerance on iOS is infinite.
  // Android rejects a queued seek whose player has been released, which needs no rewind.
  player.seekTo(0, 0, 0).catch(ignoreError);
}

function createSoundPlayer(loadedPlayers: AudioPlayer[]): SoundPlayer {
  // A released player throws on every call, so `release` empties this list.
  let players = loadedPlayers;
  let currentIndex = 0;

  function rewindPlayerAt(index: number) {
    const player = players[index];
    if (player) rewindPlayer(player);
  }

  const subscriptions = [
    ...players.map((player) =>
      player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
        if (didJustFinish) rewindPlayer(player);
      }),
    ),
    // Also on return: iOS resumes a player that it paused itself, even after a later `pause` call.
    AppState.addEventListener('change', () => rewindPlayerAt(currentIndex)),
  ];

  return {
    play() {
      const previousIndex = currentIndex;
      currentIndex = (currentIndex + 1) % PLAYER_COUNT;
      players[currentIndex]?.play();
      rewindPlayerAt(previousIndex);
    },
    stop: () => rewindPlayerAt(currentIndex),
    setVolume(volume) {
      for (const player of players) player.volume = volume;
    },
    release() {
      subscriptions.forEach((subscription) => subscription.remove());
      players.forEach((player) => player.release());
      players = [];
    },
  };
}

export function createAudioService(soundAssets: Record<SoundId, number>): AudioService {
  // On Android, `playsInSilentMode: false` would mute the clicker in vibrate mode too.
  const isMutedBySilentSwitch = Platform.OS === 'ios';

  return {
    isMutedBySilentSwitch,
    async loadSound(soundId) {
      await setAudioModeAsync({
        interruptionMode: 'mixWithOthers',
        playsInSilentMode: !isMutedBySilentSwitch,
      });
      // Otherwise the first tap waits for iOS to activate the audio session. A refused activation
      // loses only that, because `play` activates the session too.
      await setIsAudioActiveAsync(true).catch(ignoreError);

      const players: AudioPlayer[] = [];
      try {
        while (players.length < PLAYER_COUNT) {
          players.push(createAudioPlayer(soundAssets[soundId], { keepAudioSessionActive: true }));
        }
        await waitUntilLoaded(players, soundId);
      } catch (error) {
        players.forEach((player) => player.release());
        throw error;
      }
      return createSoundPlayer(players);
    },
  };
}
