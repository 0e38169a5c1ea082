import type { LaunchOptions } from '@/dev/launchOptions';

import type { PreviewDriver } from '../preview/previewDriver';

/** One visit to the app, which captures each state that it passes through. */
export interface Scene extends LaunchOptions {
  /** The screenshot of the route as it opens. */
  name: string;
  route: string;
  run?(driver: PreviewDriver, capture: (name: string) => Promise<void>): Promise<void>;
}

export async function scrollDown({ page }: PreviewDriver, distance: number): Promise<void> {
  await page.mouse.move(8, 300);
  await page.mouse.wheel(0, distance);
}
