import type { LaunchOptions } from '@/dev/launchOptions';

import type { Scene } from './scene';

function createBlockedScene(name: string, options: LaunchOptions): Scene {
  return {
    name: `${name}-before-start`,
    route: '/walk',
    scenario: 'one-dog',
    ...options,
    async run(driver, capture) {
      await driver.pressButton('walk.start');
      await capture(name);
    },
  };
}

export const WALK_SCENES: Scene[] = [
  {
    name: 'walk',
    route: '/walk',
    scenario: 'sample',
    async run(driver, capture) {
      await driver.pressButton('walk.start');
      await capture('walk-background-explanation');
      // The timers are held, so that no sample arrives before the capture.
      await driver.page.clock.pauseAt(Date.now() + 1000);
      await driver.pressButton('walk.background.accept');
      await capture('walk-finding-gps');
      await driver.page.clock.resume();
      await driver.pressButton('walk.finish');
      await capture('walk-too-short');
      await driver.pressButton('walk.summary.continue');
      await driver.waitForText('walk.tracking');
      await driver.simulateMovement({ distanceM: 1840, durationSec: 1650 });
      await capture('walk-active');
      await driver.openTab('tabs.dogs');
      await capture('walk-bar');
      await driver.openTab('tabs.walk');
      await driver.page.evaluate(() => window.clickwagPreview.setGpsEnabled(false));
      await capture('walk-gps-lost');
      await driver.page.evaluate(() => window.clickwagPreview.setGpsEnabled(true));
      await driver.pressButton('walk.pause');
      await capture('walk-paused');
      await driver.pressButton('common.discard');
      await capture('walk-discard');
      await driver.pressButton('common.cancel');
      await driver.pressButton('walk.finish');
      await capture('walk-summary');
    },
  },
  {
    name: 'long-walk',
    route: '/walk',
    scenario: 'long-names',
    background: 'denied',
    notifications: 'denied',
    async run(driver, capture) {
      await driver.getControl('checkbox', /^Sir/).click();
      await driver.startFirstWalk();
      await driver.simulateMovement({ distanceM: 12_400, durationSec: 9000 });
      await capture('long-walk-limited-permissions');
      await driver.pressButton('walk.finish');
      await driver.waitForText('walk.summary.save');
      await capture('long-walk-summary');
    },
  },
  { name: 'walk-recovered', route: '/', scenario: 'recovered-walk' },
  createBlockedScene('walk-denied', { location: 'denied' }),
  createBlockedScene('walk-approximate', { location: 'approximate' }),
  createBlockedScene('walk-services-off', { gps: 'off' }),
];
