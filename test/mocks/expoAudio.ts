import { Platform } from 'react-native';

function createInitialState() {
  return {
    players: [],
    /** Native calls on players, in order. */
    calls: [],
    /** The playback position at which each audible start began. */
    startPositionsSec: [],
    mode: null,
    isSessionActive: false,
    canActivateSession: true,
    maxPlayerCount: Infinity,
    isLoadedOnCreation: true,
  };
}

export const audioState = createInitialState();

export function resetAudio() {
  Object.assign(audioState, createInitialState());
}

class MockAudioPlayer {
  isLoaded = audioState.isLoadedOnCreation;
  isReleased = false;
  isPlaying = false;
  hasEnded = false;
  playWhenReady = false;
  resumesInForeground = false;
  positionSec = 0;
  volume = 1;
  listeners = new Set();

  constructor(source, options) {
    this.source = source;
    this.options = options;
  }

  recordCall(name) {
    if (this.isReleased) throw new Error(`Cannot call ${name} on a released shared object.`);
    audioState.calls.push(name);
  }

  startPlayback() {
    this.playWhenReady = true;
    if (this.hasEnded || this.isPlaying) return;
    this.isPlaying = true;
    audioState.startPositionsSec.push(this.positionSec);
    this.positionSec += 0.01;
  }

  play() {
    this.recordCall('play');
    this.startPlayback();
  }

  pause() {
    this.recordCall('pause');
    this.isPlaying = false;
    this.playWhenReady = false;
    if (Platform.OS === 'android') this.resumesInForeground = false;
  }

  async seekTo(positionSec, toleranceBeforeMs = Infinity, toleranceAfterMs = Infinity) {
    this.recordCall('seekTo');
    await Promise.resolve();
    // Android resolves the shared object's id on the main queue, after the call has returned.
    if (Platform.OS === 'android' && this.isReleased) {
      throw new Error('Cannot call seekTo on a released shared object.');
    }
    if (Platform.OS === 'ios' && toleranceBeforeMs + toleranceAfterMs > 0) return;
    this.positionSec = positionSec;
    this.hasEnded = false;
    if (this.playWhenReady) this.startPlayback();
  }

  release() {
    this.isReleased = true;
    this.isPlaying = false;
  }

  addListener(eventName, listener) {
    if (eventName === 'playbackStatusUpdate') this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emitStatus(status) {
    const fullStatus = { isLoaded: this.isLoaded, didJustFinish: false, error: null, ...status };
    this.listeners.forEach((listener) => listener(fullStatus));
  }

  finishLoading() {
    this.isLoaded = true;
    this.emitStatus({});
  }

  finishPlayback() {
    this.isPlaying = false;
    this.hasEnded = true;
    this.playWhenReady = Platform.OS === 'android';
    this.emitStatus({ didJustFinish: true });
  }
}

export function getPlayingPlayers() {
  return audioState.players.filter((player) => player.isPlaying);
}

export function pauseForBackground() {
  for (const player of getPlayingPlayers()) {
    player.pause();
    player.resumesInForeground = true;
  }
}

export function resumeForForeground() {
  for (const player of audioState.players.filter((player) => player.resumesInForeground)) {
    player.resumesInForeground = false;
    player.startPlayback();
  }
}

export function createAudioPlayer(source, options) {
  if (audioState.players.length >= audioState.maxPlayerCount) {
    throw new Error('The platform has no more players.');
  }
  const player = new MockAudioPlayer(source, options);
  audioState.players.push(player);
  return player;
}

export async function setAudioModeAsync(mode) {
  audioState.mode = mode;
}

export async function setIsAudioActiveAsync(isActive) {
  if (!audioState.canActivateSession) throw new Error('Session activation failed.');
  audioState.isSessionActive = isActive;
}
