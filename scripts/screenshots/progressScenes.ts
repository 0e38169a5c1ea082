import { type Scene, scrollDown } from './scene';

export const PROGRESS_SCENES: Scene[] = [
  {
    name: 'history',
    route: '/history',
    scenario: 'sample',
    async run(driver, capture) {
      await driver.pressButton('history.changePeriod', {
        period: driver.t('counts.days', { count: 7 }),
      });
      await capture('history-period');
      await driver.selectOption('counts.days', { count: 90 });
      await driver.page
        .getByRole('img', { name: driver.t('history.chart.summary').slice(0, 5) })
        .first()
        .click();
      await capture('history-90-days');
      await driver.pressButton('history.filterDog', { name: 'Luna' });
      await capture('history-dog-filter');
      await driver.selectOption('common.allDogs');
      await driver.page.waitForURL('**/history');
      await scrollDown(driver, 620);
      await capture('history-all-dogs');
      await driver.page
        .getByRole('button', { name: `${driver.t('history.walk')} ·` })
        .first()
        .click();
      await capture('entry-walk');
      await driver.pressButton('common.back');
      await driver.page
        .getByRole('button', { name: driver.t('stats.clicks') })
        .first()
        .click();
      await capture('entry-session');
      await driver.pressButton('common.back');
      await driver.pressButton('history.add');
      await capture('entry-add');
      await driver.openRow(driver.t('history.addWalk'));
      await driver.pressButton('walk.summary.save');
      await capture('entry-new-walk-errors');
    },
  },
  { name: 'entry-new-session', route: '/entry/new-session', scenario: 'sample' },
  { name: 'history-empty', route: '/history', scenario: 'one-dog' },
  {
    name: 'history-one-entry',
    route: '/history',
    scenario: 'one-entry',
    async run(driver, capture) {
      await driver.advanceClock(24 * 3_600_000);
      await driver.selectOption('history.types.walk');
      await driver.waitForText('streak.extend', { count: 2 });
      await capture('history-no-match');
    },
  },
  {
    name: 'history-large',
    route: '/history',
    scenario: 'large',
    async run(driver, capture) {
      await driver.pressButton('history.changePeriod', {
        period: driver.t('counts.days', { count: 7 }),
      });
      await driver.selectOption('history.allTime');
      await capture('history-all-time');
    },
  },
  {
    name: 'dogs',
    route: '/dogs',
    scenario: 'sample',
    async run(driver, capture) {
      await driver.pressButton('dogs.openProfile', { name: 'Luna' });
      await capture('profile');
      await driver.pressButton('profile.seeAll');
      await capture('profile-milestones');
      await driver.pressButton('common.back');
      await driver.openRow('Sit ·');
      await capture('skill');
      await driver.pressButton('skills.rename');
      await driver.fillField('skills.name', 'down');
      await driver.pressButton('common.save');
      await capture('skill-merge');
      await driver.pressButton('skills.merge');
      await driver.pressButton('common.edit');
      await capture('dog-edit');
      await driver.pressButton('dogEditor.delete');
      await capture('dog-delete');
    },
  },
  {
    name: 'dogs-one',
    route: '/dogs',
    scenario: 'one-dog',
    async run(driver, capture) {
      await driver.pressButton('dogs.openProfile', { name: 'Luna' });
      await capture('profile-empty');
    },
  },
];
