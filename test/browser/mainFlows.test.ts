import type { LaunchOptions } from '@/dev/launchOptions';
import {
  openRoute,
  type PreviewBrowser,
  startPreviewBrowser,
  waitUntilAppReady,
} from '@/scripts/preview/previewBrowser';
import { createPreviewDriver, type PreviewDriver } from '@/scripts/preview/previewDriver';

let preview: PreviewBrowser;
let driver: PreviewDriver;
let pageErrors: Error[];

beforeAll(async () => {
  preview = await startPreviewBrowser();
});

afterAll(() => preview.close());

beforeEach(async () => {
  driver = createPreviewDriver(await preview.createPage());
  pageErrors = [];
  driver.page.on('pageerror', (error) => pageErrors.push(error));
});

afterEach(async () => {
  await driver.page.close();
  expect(pageErrors).toEqual([]);
});

const openApp = (route: string, options: LaunchOptions) => openRoute(driver.page, route, options);
const getPlayedSounds = () => driver.page.evaluate('clickwagPreview.getPlayedSounds()');

async function getButtonLabels(name: RegExp) {
  const buttons = driver.page.getByRole('button', { name });
  await buttons.first().waitFor();
  return Promise.all((await buttons.all()).map((button) => button.getAttribute('aria-label')));
}

async function getDogCardTexts() {
  const cards = driver.page.getByRole('button', { name: /Last 7 days/ });
  await cards
    .filter({ hasText: /sessions?/ })
    .first()
    .waitFor();
  return cards.allTextContents();
}

test('check 1: a fresh install prompts for the first dog and shows no pad', async () => {
  await openApp('/', {});

  await driver.waitForText('welcome.addDog');
  expect(await driver.getControl('button', 'Clicker pad').count()).toBe(0);
});

test('check 2: five quick taps rated 4 appear in History as one session', async () => {
  await openApp('/', {});
  await driver.pressButton('welcome.addDog');
  await driver.fillField('dogEditor.name', 'Luna');
  await driver.pressButton('common.save');
  await driver.openTab('tabs.clicker');

  await driver.tapPad(5);
  await driver.pressButton('clicker.end');
  await driver.selectOption('rating.value', { rating: 4 });
  await driver.pressButton('clicker.summary.save');
  await driver.openTab('tabs.history');

  expect(await getButtonLabels(/^Session ·/)).toEqual([
    expect.stringMatching(/5 clicks.*4 of 5 stars/),
  ]);
});

test('a picked photo is stored at 1024 px and survives a reload', async () => {
  await openApp('/dog/new', {});
  await driver.page.setViewportSize({ width: 800, height: 1600 });
  const largeImage = await driver.page.screenshot();
  await driver.fillField('dogEditor.name', 'Luna');

  const fileChooser = driver.page.waitForEvent('filechooser');
  await driver.pressButton('dogEditor.addPhoto');
  await (
    await fileChooser
  ).setFiles({ name: 'dog.png', mimeType: 'image/png', buffer: largeImage });
  await driver.waitForText('dogEditor.changePhoto');
  await driver.pressButton('common.save');
  await driver.waitForText('dogs.active');
  await driver.page.reload();

  const photo = driver.page.locator('img').last();
  expect(await photo.evaluate((image) => image.decode().then(() => image.naturalHeight))).toBe(
    1024,
  );
});

test('the pad plays the file of the starred sound', async () => {
  await openApp('/', { scenario: 'one-dog' });
  await driver.pressButton('clicker.changeSound', { sound: 'Box clicker' });

  await driver.selectOption('sounds.setForAll', { sound: 'Whistle 1' });
  await driver.pressButton('common.back');
  await driver.getControl('button', 'Change sound, now Whistle 1').waitFor();
  await driver.tapPad(1);

  expect(await getPlayedSounds()).toEqual(['whistle-1']);
});

test('a walk of 1,000 m in ten minutes is saved to History', async () => {
  await openApp('/walk', { scenario: 'one-dog' });

  await driver.startFirstWalk();
  await driver.simulateMovement({ distanceM: 1000, durationSec: 600 });
  await driver.pressButton('walk.finish');
  await driver.pressButton('walk.summary.save');
  await driver.openTab('tabs.history');

  expect(await getButtonLabels(/^Walk ·/)).toEqual([
    expect.stringMatching(/ 10:\d\d · .*1\.00 km$/),
  ]);
});

test('a double tap on Save walk does not start the next walk', async () => {
  await openApp('/walk', { scenario: 'one-dog' });
  await driver.startFirstWalk();
  await driver.simulateMovement({ distanceM: 100, durationSec: 60 });
  await driver.pressButton('walk.finish');

  await driver.getControl('button', 'Save walk').dblclick({ delay: 40 });

  await driver.getControl('button', 'Start walk').hover();
  expect(await driver.page.evaluate('clickwagPreview.isTracking()')).toBe(false);
});

test('a downloaded backup brings back the data after everything is deleted', async () => {
  await openApp('/dogs', { scenario: 'sample' });
  const expectedCardTexts = await getDogCardTexts();
  await driver.openTab('tabs.settings');
  await driver.openRow('Create a backup');
  await driver.createBackup('walkies123');
  const download = driver.page.waitForEvent('download');
  await driver.pressButton('backup.save');
  const backupPath = await (await download).path();
  await driver.pressButton('common.done');
  await driver.pressButton('settings.deleteAll');
  await driver.pressButton('settings.deleteAllConfirm');

  await driver.pressButton('welcome.restore');
  await driver.pickBackupFile(backupPath);
  await driver.unlockBackup('walkies123');
  await driver.pressButton('restore.restore');
  await driver.pressButton('restore.confirm');

  expect(await getDogCardTexts()).toEqual(expectedCardTexts);
});

test('the chosen language survives a reload', async () => {
  await openApp('/settings', { scenario: 'one-dog' });
  await driver.openRow('Language');
  await driver.getControl('radio', 'Deutsch').click();
  await driver.getControl('heading', 'Einstellungen').waitFor();

  await driver.page.reload();
  await waitUntilAppReady(driver.page);

  expect(await driver.getControl('tab', 'Einstellungen').isVisible()).toBe(true);
});

test('a wide window shows the app at phone size', async () => {
  await driver.page.setViewportSize({ width: 1280, height: 960 });

  await driver.page.goto('/');

  const appFrame = driver.page.frameLocator('iframe');
  await appFrame.getByText('Add your first dog').waitFor();
  expect(await appFrame.locator('body').evaluate(() => innerWidth)).toBe(390);
});
