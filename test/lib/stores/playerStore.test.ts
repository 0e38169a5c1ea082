import { flushPromises } from '@/test/fakes/fakeClock';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { createDog, DOG_ID } from '@/test/support/records';
import { startStores } from '@/test/support/testStores';

async function playClick({ audio, clickerStore }) {
  await flushPromises();
  clickerStore.getState().registerClick();
  return audio.playLog.at(-1);
}

test.each([
  ['the global sound and volume by default', {}, { soundId: 'whistle-1', volume: 0.8 }],
  ["the dog's own sound", { defaultSoundId: 'tone-low' }, { soundId: 'tone-low', volume: 0.8 }],
  ["the dog's own volume", { volume: 0.3 }, { soundId: 'whistle-1', volume: 0.3 }],
  ['the default for an unknown id', { defaultSoundId: 'x' }, { soundId: 'click-box', volume: 0.8 }],
])('plays %s', async (_, dogOverrides, expectedPlay) => {
  const app = await startStores({
    dogs: [createDog(dogOverrides)],
    settings: { globalDefaultSoundId: 'whistle-1', volume: 0.8 },
  });

  expect(await playClick(app)).toEqual(expectedPlay);
});

test("preloads the next dog's sound and releases the previous one", async () => {
  const milo = createDog({ name: 'Milo', defaultSoundId: 'marker-bell' });
  const app = await startStores({ dogs: [createDog(), milo] });

  await app.clickerStore.getState().switchDog(milo.id);

  expect((await playClick(app)).soundId).toBe('marker-bell');
  expect(app.audio.livePlayerCount).toBe(1);
});

test("clearing a dog's sound returns to the global one", async () => {
  const app = await startStores({ dogs: [createDog({ defaultSoundId: 'tone-low' })] });

  await app.dogStore.getState().updateDogPreferences(DOG_ID, { defaultSoundId: undefined });

  expect((await playClick(app)).soundId).toBe('click-box');
});

test('a volume change loads nothing', async () => {
  const app = await startStores();

  await app.settingsStore.getState().updateSettings({ volume: 0.4 });

  expect((await playClick(app)).volume).toBe(0.4);
  expect(app.audio.loadLog).toEqual(['click-box']);
});

test('of overlapping loads, only the last one stays', async () => {
  const app = await startStores();
  const releaseLoads = app.audio.holdLoads();
  for (const globalDefaultSoundId of ['whistle-1', 'tone-low', 'whistle-1']) {
    await app.settingsStore.getState().updateSettings({ globalDefaultSoundId });
  }

  releaseLoads();

  expect((await playClick(app)).soundId).toBe('whistle-1');
  expect(app.audio.livePlayerCount).toBe(1);
});

describe('after a failed load', () => {
  function startWithFailedLoad() {
    const services = createFakeServices();
    services.audio.failLoads();
    return startStores({}, services);
  }

  test('reports the error and counts no silent tap', async () => {
    const { clickerStore, playerStore } = await startWithFailedLoad();

    expect(clickerStore.getState().registerClick()).toBe(false);

    expect(playerStore.getState().status).toBe('error');
    expect(clickerStore.getState().draft).toBeNull();
  });

  test('a retry loads the sound', async () => {
    const app = await startWithFailedLoad();
    app.audio.clearFailures();

    app.playerStore.getState().prepareSound();

    expect((await playClick(app)).soundId).toBe('click-box');
  });
});
