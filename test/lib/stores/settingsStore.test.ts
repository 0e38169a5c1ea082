import de from '@/lib/i18n/locales/de.json';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { createFakeSystemService } from '@/test/fakes/fakeSystemService';
import { loadStores, restartStores, startStores } from '@/test/support/testStores';

test.each([
  [['nl', 'fr', 'de'], false, { language: 'fr', units: 'km' }],
  [['ja'], true, { language: 'en', units: 'mi' }],
])('starts from the device languages %j', async (languageCodes, usesMiles, expected) => {
  const system = createFakeSystemService({ languageCodes, usesMiles });

  const { settingsStore } = await loadStores(createFakeServices({ system }));

  expect(settingsStore.getState().settings).toMatchObject({ ...expected, theme: 'system' });
});

test('a new language applies at once', async () => {
  const { settingsStore } = await startStores();

  await settingsStore.getState().updateSettings({ language: 'de' });

  expect(settingsStore.getState().locale.t('common.save')).toBe(de.common.save);
});

test('concurrent changes all survive a restart', async () => {
  const app = await startStores();
  const { updateSettings } = app.settingsStore.getState();

  await Promise.all([updateSettings({ theme: 'dark' }), updateSettings({ units: 'mi' })]);

  const { settingsStore } = await restartStores(app);
  expect(settingsStore.getState().settings).toMatchObject({ theme: 'dark', units: 'mi' });
});

test('a failed write keeps the previous value', async () => {
  const { settingsStore, storage } = await startStores();
  storage.failWrites();

  await expect(settingsStore.getState().updateSettings({ theme: 'dark' })).rejects.toThrow();

  expect(settingsStore.getState().settings.theme).toBe('system');
});

test('a device flag survives a restart', async () => {
  const app = await startStores();

  app.settingsStore.getState().setDeviceFlag('hasDismissedSilentModeNotice');

  const { settingsStore } = await restartStores(app);
  expect(settingsStore.getState().deviceFlags).toEqual({ hasDismissedSilentModeNotice: true });
});
