import path from 'node:path';

import { REPOSITORY_ROOT } from '../dev/expoCli';
import { type Scene, scrollDown } from './scene';

const PASSPHRASE = 'walkies123';
const BACKUP_PATH = path.join(REPOSITORY_ROOT, 'test/fixtures/backup-v1.zip');

export const SETTINGS_SCENES: Scene[] = [
  {
    name: 'settings',
    route: '/settings',
    scenario: 'sample',
    async run(driver, capture) {
      await driver.openRow(driver.t('settings.language'));
      await capture('settings-language');
      await driver.pressButton('common.close');
      await driver.pressButton('settings.deleteAll');
      await capture('settings-delete-all');
      await driver.pressButton('common.cancel');
      await driver.pressButton('about.title');
      await capture('about');
      await driver.pressButton('about.licences');
      await capture('about-licences');
    },
  },
  {
    name: 'settings-backup-due',
    route: '/settings',
    scenario: 'backup-due',
    async run(driver, capture) {
      await scrollDown(driver, 2000);
      await capture('settings-backup-notice');
    },
  },
  {
    name: 'backup',
    route: '/backup',
    scenario: 'sample',
    async run(driver, capture) {
      // A browser derives the key in a moment, so the timers are held to capture the wait.
      await driver.page.clock.pauseAt(Date.now());
      await driver.createBackup(PASSPHRASE);
      await driver.waitForText('backup.creating');
      await driver.page.clock.runFor(60);
      await capture('backup-creating');
      await driver.page.clock.resume();
      await driver.waitForText('backup.readyTitle');
      await capture('backup-ready');
      await driver.pressButton('backup.save');
      await capture('backup-saved');
    },
  },
  {
    name: 'restore',
    route: '/restore',
    scenario: 'empty',
    async run(driver, capture) {
      await driver.pickBackupFile(__filename);
      await capture('restore-not-backup');
      await driver.pickBackupFile(BACKUP_PATH);
      await driver.unlockBackup('wrongpass1');
      await driver.waitForText('restore.failures.wrongPassphrase');
      await capture('restore-wrong-passphrase');
      await driver.unlockBackup(PASSPHRASE);
      await driver.waitForText('restore.reviewMessage');
      await capture('restore-review');
    },
  },
  { name: 'problem-damaged', route: '/dogs', scenario: 'damaged' },
  { name: 'problem-unreadable', route: '/', scenario: 'unreadable' },
  { name: 'problem-newer-format', route: '/', scenario: 'newer-format' },
  { name: 'problem-not-found', route: '/no-such-page', scenario: 'sample' },
];
