import { Asset } from 'expo-asset';

import type { AudioService, SoundPlayer } from '@/lib/services/audio';
import type { SoundId } from '@/lib/sounds/catalog';
import { SOUND_ASSETS } from '@/lib/sounds/soundAssets';

import { deviceActivityStore, deviceSettingsStore } from '../simulatedDevice';

function createSoundPlayer(
  context: AudioContext,
  soundId: SoundId,
  buffer: AudioBuffer,
): SoundPlayer {
  const gainNode = new GainNode(context);
  gainNode.connect(context.destination);
  let source: AudioBufferSourceNode | undefined;

  return {
    play() {
      // A browser keeps the context suspended until a user gesture.
      void context.resume();
      source?.stop();
      source = new AudioBufferSourceNode(context, { buffer });
      source.connect(gainNode);
      source.start();
      deviceActivityStore.setState(({ playedSoundIds }) => ({
        playedSoundIds: [...playedSoundIds, soundId],
      }));
    },
    stop: () => source?.stop(),
    setVolume(volume) {
      gainNode.gain.value = volume;
    },
    release: () => gainNode.disconnect(),
  };
}

export function createAudioService(): AudioService {
  const context = new AudioContext({ latencyHint: 'interactive' });

  return {
    isMutedBySilentSwitch: deviceSettingsStore.getState().hasSilentSwitch,
    async loadSound(soundId) {
      if (deviceSettingsStore.getState().isAudioFailing) {
        throw new Error(`Simulated load failure for soundId ${soundId}`);
      }
      const response = await fetch(Asset.fromModule(SOUND_ASSETS[soundId]).uri);
      const buffer = await context.decodeAudioData(await response.arrayBuffer());
      return createSoundPlayer(context, soundId, buffer);
    },
  };
}
