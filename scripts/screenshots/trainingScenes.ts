import { type Scene, scrollDown } from './scene';

export const TRAINING_SCENES: Scene[] = [
  {
    name: 'first-run',
    route: '/',
    scenario: 'empty',
    async run(driver, capture) {
      await driver.pressButton('welcome.addDog');
      await capture('dog-new');
      await driver.fillField('dogEditor.breed', 'Beagle');
      await driver.pressButton('common.save');
      await capture('dog-new-error');
      await driver.pressButton('common.back');
      await capture('dog-unsaved');
    },
  },
  {
    name: 'clicker',
    route: '/',
    scenario: 'sample',
    async run(driver, capture) {
      await driver.getControl('radio', 'Recall').click();
      await driver.tapPad(24);
      await driver.advanceClock(127_000);
      await capture('clicker-running');
      await driver.pressButton('clicker.end');
      await driver.selectOption('rating.value', { rating: 4 });
      await capture('clicker-summary');
      await driver.pressButton('common.discard');
      await capture('clicker-discard');
      await driver.pressButton('common.discard');
      await driver.pressButton('skills.add');
      await capture('clicker-new-skill');
      await driver.pressButton('common.close');
      await driver.pressButton('dogs.switchDog', { name: 'Luna' });
      await capture('clicker-switch-dog');
    },
  },
  { name: 'clicker-silent-mode', route: '/', scenario: 'one-dog', silentSwitch: '1' },
  {
    name: 'clicker-first-lesson',
    route: '/',
    scenario: 'one-dog',
    async run(driver, capture) {
      await driver.tapPad(10);
      await driver.pressButton('clicker.end');
      await driver.pressButton('clicker.summary.save');
      await capture('clicker-milestone');
    },
  },
  { name: 'clicker-audio-failed', route: '/', scenario: 'sample', audio: 'fail' },
  { name: 'clicker-auto-ended', route: '/', scenario: 'idle-session' },
  {
    name: 'long-clicker',
    route: '/',
    scenario: 'long-names',
    storage: 'full',
    async run(driver, capture) {
      await driver.tapPad(3);
      await driver.pressButton('clicker.end');
      await driver.pressButton('clicker.summary.save');
      await capture('long-summary-disk-full');
      await driver.pressButton('clicker.summary.continue');
      await driver.openTab('tabs.history');
      await scrollDown(driver, 600);
      await capture('long-history');
      await driver.openTab('tabs.dogs');
      await capture('long-dogs');
      await driver.pressButton('dogs.openProfile', {
        name: 'Princess Marshmallow of Buttercup Meadow',
      });
      await capture('long-profile');
      await scrollDown(driver, 2000);
      await capture('long-profile-skills');
    },
  },
  {
    name: 'sounds',
    route: '/sounds',
    scenario: 'sample',
    async run(driver, capture) {
      await driver.getControl('radio', 'Milo').click();
      await capture('sounds-dog');
      await scrollDown(driver, 600);
      await driver.pressButton('sounds.preview', {
        sound: driver.t('sounds.items.whistle-3.name'),
      });
      await capture('sounds-playing');
    },
  },
];
