import type { LaunchOptions } from '@/dev/launchOptions';

import type { PreviewDriver } from '../preview/previewDriver';

export const ANIMATION_DURATION_MS = 600;

/** One visit to the app, which captures each state that it passes through. */
export interface Scene extends LaunchOptions {
  /** The screenshot of the route as it opens. */
  name: string;
  route: string;
  run?(driver: PreviewDriver, capture: (name: string) => Promise<void>): Promise<void>;
}

export async function scrollDown({ page }: PreviewDriver, distance: number): Promise<void> {
  // The app ignores input for a moment after a sheet closes.
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.mouse.move(8, 300);
  await page.mouse.wheel(0, distance);
}
