import { getSound } from '@/lib/sounds/catalog';
import { startStores } from '@/test/support/testStores';

const whistle = { sound: getSound('whistle-1'), volume: 0.5 };
const bell = { sound: getSound('marker-bell'), volume: 1 };
const PAD_PLAYER_COUNT = 1;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('plays at the given volume and counts no click', async () => {
  const { audio, clickerStore, previewStore } = await startStores();

  await previewStore.getState().playPreview(whistle);

  expect(audio.playLog).toEqual([{ soundId: 'whistle-1', volume: 0.5 }]);
  expect(clickerStore.getState().draft).toBeNull();
});

test('works with no dog', async () => {
  const { previewStore } = await startStores({ dogs: [] });

  await previewStore.getState().playPreview(whistle);

  expect(previewStore.getState().playingSoundId).toBe('whistle-1');
});

test('releases its player when the sound has ended', async () => {
  const { audio, previewStore } = await startStores();
  await previewStore.getState().playPreview(whistle);

  jest.runAllTimers();

  expect(previewStore.getState().playingSoundId).toBeNull();
  expect(audio.livePlayerCount).toBe(PAD_PLAYER_COUNT);
});

test('a new preview replaces the last one', async () => {
  const { audio, previewStore } = await startStores();
  await previewStore.getState().playPreview(whistle);

  await previewStore.getState().playPreview(bell);

  expect(previewStore.getState().playingSoundId).toBe('marker-bell');
  expect(audio.livePlayerCount).toBe(PAD_PLAYER_COUNT + 1);
});

test('a preview that is stopped while it loads never plays', async () => {
  const { audio, previewStore } = await startStores();

  const preview = previewStore.getState().playPreview(whistle);
  previewStore.getState().stopPreview();
  await preview;

  expect(audio.playLog).toEqual([]);
  expect(audio.livePlayerCount).toBe(PAD_PLAYER_COUNT);
});

test('reports a failed load', async () => {
  const { audio, noticeStore, previewStore } = await startStores();
  audio.failLoads();

  await previewStore.getState().playPreview(whistle);

  expect(previewStore.getState().playingSoundId).toBeNull();
  expect(noticeStore.getState().toast.messageKey).toBe('sounds.previewFailed');
});
