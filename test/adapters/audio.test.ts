import { Platform } from 'react-native';

import { createAudioService, LOAD_TIMEOUT_MS } from '@/lib/services/expo/audio';
import { emitAppState, resetAppState } from '@/test/mocks/appState';
import {
  audioState,
  getPlayingPlayers,
  pauseForBackground,
  resetAudio,
  resumeForForeground,
} from '@/test/mocks/expoAudio';

jest.mock('expo-audio', () => jest.requireActual('@/test/mocks/expoAudio'));

const audio = createAudioService({ 'click-box': 1, 'whistle-1': 2 });

const flushNativeCalls = () => jest.advanceTimersByTimeAsync(0);
const getUnreleasedPlayers = () => audioState.players.filter((player) => !player.isReleased);

async function startSlowLoad() {
  audioState.isLoadedOnCreation = false;
  const onLoad = jest.fn();
  const onError = jest.fn();
  audio.loadSound('click-box').then(onLoad, onError);
  await flushNativeCalls();
  return { onLoad, onError };
}

async function playRepeatedly(sound, playCount) {
  for (let playIndex = 0; playIndex < playCount; playIndex++) {
    sound.play();
    await flushNativeCalls();
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  resetAudio();
  resetAppState();
});

describe('loading', () => {
  test('loads the asset of the requested sound', async () => {
    await audio.loadSound('whistle-1');

    expect(audioState.players.map((player) => player.source)).toEqual([2, 2, 2]);
  });

  test('mixes with the music of other apps', async () => {
    await audio.loadSound('click-box');

    expect(audioState.mode.interruptionMode).toBe('mixWithOthers');
  });

  test('follows silent mode on iOS only', async () => {
    await audio.loadSound('click-box');

    expect(audioState.mode.playsInSilentMode).toBe(Platform.OS === 'android');
    expect(audio.isMutedBySilentSwitch).toBe(Platform.OS === 'ios');
  });

  test('activates the audio session ahead of the first tap and keeps it active', async () => {
    await audio.loadSound('click-box');

    expect(audioState.isSessionActive).toBe(true);
    expect(audioState.players.every((player) => player.options.keepAudioSessionActive)).toBe(true);
  });

  test('loads a playable sound when the audio session cannot be activated yet', async () => {
    audioState.canActivateSession = false;

    const sound = await audio.loadSound('click-box');
    sound.play();

    expect(getPlayingPlayers()).toHaveLength(1);
  });

  test('resolves only after every player has loaded', async () => {
    const { onLoad } = await startSlowLoad();

    audioState.players.slice(1).forEach((player) => player.finishLoading());
    await flushNativeCalls();
    expect(onLoad).not.toHaveBeenCalled();

    audioState.players[0].finishLoading();
    await flushNativeCalls();
    expect(onLoad).toHaveBeenCalled();
  });

  test('rejects and releases the players on a load error', async () => {
    const { onError } = await startSlowLoad();

    audioState.players[1].emitStatus({ error: 'Source error' });
    await flushNativeCalls();

    expect(onError).toHaveBeenCalledWith(
      new Error('Sound "click-box" failed to load: Source error'),
    );
    expect(getUnreleasedPlayers()).toEqual([]);
  });

  test('rejects and releases the players on a timeout', async () => {
    const { onError } = await startSlowLoad();

    await jest.advanceTimersByTimeAsync(LOAD_TIMEOUT_MS);

    expect(onError.mock.calls[0][0].message).toContain('timeout');
    expect(getUnreleasedPlayers()).toEqual([]);
  });

  test('releases the created players when the platform has no more', async () => {
    audioState.maxPlayerCount = 2;

    await expect(audio.loadSound('click-box')).rejects.toThrow('no more players');
    expect(getUnreleasedPlayers()).toEqual([]);
  });
});

describe('playback', () => {
  let sound;

  beforeEach(async () => {
    sound = await audio.loadSound('click-box');
  });

  test('makes the native play call first and synchronously', async () => {
    await playRepeatedly(sound, 1);
    audioState.calls = [];

    sound.play();

    expect(audioState.calls[0]).toBe('play');
  });

  test('starts each of ten overlapping taps from the beginning', async () => {
    await playRepeatedly(sound, 10);

    expect(audioState.startPositionsSec).toEqual(Array(10).fill(0));
  });

  test('starts three taps from the beginning before any rewind completes', () => {
    sound.play();
    sound.play();
    sound.play();

    expect(audioState.startPositionsSec).toEqual([0, 0, 0]);
  });

  test('stops the previous playback on a new tap', () => {
    sound.play();
    sound.play();

    expect(getPlayingPlayers()).toHaveLength(1);
  });

  test('creates no player for a tap', async () => {
    await playRepeatedly(sound, 10);

    expect(audioState.players).toHaveLength(3);
  });

  test('rewinds a finished player without replaying it', async () => {
    sound.play();
    const [player] = getPlayingPlayers();

    player.finishPlayback();
    await flushNativeCalls();

    expect(player).toMatchObject({ positionSec: 0, isPlaying: false });
  });

  test('stops and rewinds on stop', async () => {
    sound.play();
    const [player] = getPlayingPlayers();

    sound.stop();
    await flushNativeCalls();

    expect(player).toMatchObject({ positionSec: 0, isPlaying: false });
  });

  test('stops and rewinds on leaving the foreground', async () => {
    sound.play();
    const [player] = getPlayingPlayers();

    emitAppState('background');
    await flushNativeCalls();

    expect(player).toMatchObject({ positionSec: 0, isPlaying: false });
  });

  test('stops a sound that the platform resumes on return to the foreground', async () => {
    sound.play();
    pauseForBackground();
    emitAppState('background');
    await flushNativeCalls();

    resumeForForeground();
    emitAppState('active');

    expect(getPlayingPlayers()).toEqual([]);
  });

  test('sets the volume of every player', () => {
    sound.setVolume(0.4);

    expect(audioState.players.map((player) => player.volume)).toEqual([0.4, 0.4, 0.4]);
  });

  test('releases its own players only', async () => {
    const preview = await audio.loadSound('whistle-1');

    preview.release();

    expect(getUnreleasedPlayers().map((player) => player.source)).toEqual([1, 1, 1]);
  });

  test('handles the rejection of a rewind that is pending at release', () => {
    const pendingSeek = Promise.reject(new Error('The shared object was released.'));
    const addRejectionHandler = jest.spyOn(pendingSeek, 'catch');
    audioState.players.forEach((player) => (player.seekTo = () => pendingSeek));

    sound.stop();
    sound.release();

    expect(addRejectionHandler).toHaveBeenCalled();
  });

  test('makes no native call after release', () => {
    sound.release();

    sound.play();
    sound.stop();
    emitAppState('background');

    expect(audioState.calls).toEqual([]);
  });
});
