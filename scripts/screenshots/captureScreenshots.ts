import path from 'node:path';
import { parseArgs } from 'node:util';

import { REPOSITORY_ROOT } from '../dev/expoCli';
import { openRoute, type PreviewBrowser, startPreviewBrowser } from '../preview/previewBrowser';
import { createPreviewDriver } from '../preview/previewDriver';
import { PROGRESS_SCENES } from './progressScenes';
import { ANIMATION_DURATION_MS, type Scene } from './scene';
import { SETTINGS_SCENES } from './settingsScenes';
import { TRAINING_SCENES } from './trainingScenes';
import { WALK_SCENES } from './walkScenes';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'screenshots');

const SCENES = [...TRAINING_SCENES, ...WALK_SCENES, ...PROGRESS_SCENES, ...SETTINGS_SCENES];

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const VARIANTS = VIEWPORTS.flatMap((viewport) =>
  (['en', 'de'] as const).flatMap((language) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      name: `${viewport.width}-${language}-${colorScheme}`,
      viewport,
      language,
      colorScheme,
    })),
  ),
);

async function captureScene(
  preview: PreviewBrowser,
  variant: (typeof VARIANTS)[number],
  scene: Scene,
) {
  const { name, route, run, ...launchOptions } = scene;
  const { viewport, language, colorScheme } = variant;
  const locale = `${language}-IE`;
  const page = await preview.createPage({ viewport, colorScheme, locale, deviceScaleFactor: 2 });

  async function capture(screenshotName: string) {
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, variant.name, `${screenshotName}.png`),
    });
  }

  try {
    await openRoute(page, route, { ...launchOptions, language });
    await capture(name);
    await run?.(createPreviewDriver(page, language), capture);
  } catch (error) {
    console.error(`Scene ${name} failed in variant ${variant.name}:`, error);
    process.exitCode = 1;
  } finally {
    await page.close();
  }
}

async function captureScreenshots() {
  const { values } = parseArgs({
    options: { variant: { type: 'string', default: '' }, scene: { type: 'string', default: '' } },
  });
  const variants = VARIANTS.filter(({ name }) => new RegExp(values.variant).test(name));
  const scenes = SCENES.filter(({ name }) => new RegExp(values.scene).test(name));

  const preview = await startPreviewBrowser();
  for (const scene of scenes) {
    await Promise.all(variants.map((variant) => captureScene(preview, variant, scene)));
  }
  await preview.close();
  console.log(`Screenshots are in ${path.relative(process.cwd(), OUTPUT_DIRECTORY)}/`);
}

void captureScreenshots();
