import type { Page } from 'playwright-core';

import type { Movement } from '@/dev/services/route';
import type { Language } from '@/lib/db/schema';
import { createTranslate, type Translate } from '@/lib/i18n/translate';

type Role = Parameters<Page['getByRole']>[0];
type Message = Parameters<Translate>;

export type PreviewDriver = ReturnType<typeof createPreviewDriver>;

/** Operates the preview by translation key, so that one script serves every language. */
export function createPreviewDriver(page: Page, language: Language = 'en') {
  const t = createTranslate(language, new Intl.NumberFormat(language));

  /** The last match is the topmost one: a dialog or a sheet comes after the screen under it. */
  function getControl(role: Role, name: string | RegExp) {
    const isOutsideHiddenTab = page.locator(':not([inert] *)');
    return page.getByRole(role, { name, exact: true }).and(isOutsideHiddenTab).last();
  }

  const pressButton = (...message: Message) => getControl('button', t(...message)).click();

  async function fillField(labelKey: Message[0], text: string) {
    await getControl('textbox', t(labelKey)).fill(text);
  }

  return {
    page,
    t,
    getControl,
    pressButton,
    fillField,
    selectOption: (...message: Message) => getControl('radio', t(...message)).click(),
    openTab: (...message: Message) => getControl('tab', t(...message)).click(),
    openRow: (textStart: string) => getControl('button', new RegExp(`^${textStart}`)).click(),
    waitForText: (...message: Message) =>
      page
        .getByText(t(...message), { exact: true })
        .last()
        .waitFor(),

    async tapPad(tapCount: number) {
      await page.getByText(t('clicker.loadingCaption')).waitFor({ state: 'detached' });
      await getControl('button', t('clicker.pad')).click({ clickCount: tapCount });
    },

    advanceClock: (durationMs: number) =>
      page.evaluate((ms) => window.clickwagPreview.advanceClock(ms), durationMs),

    simulateMovement: (movement: Movement) =>
      page.evaluate((value) => window.clickwagPreview.simulateMovement(value), movement),

    /** The first walk on a phone, which includes the explanation of background location. */
    async startFirstWalk() {
      await pressButton('walk.start');
      await pressButton('walk.background.accept');
      await getControl('button', t('walk.pause')).waitFor();
    },

    async createBackup(passphrase: string) {
      await fillField('backup.passphrase', passphrase);
      await fillField('backup.confirmation', passphrase);
      await pressButton('backup.create');
    },

    async pickBackupFile(filePath: string) {
      const fileChooser = page.waitForEvent('filechooser');
      await pressButton('restore.pick');
      await (await fileChooser).setFiles(filePath);
    },

    async unlockBackup(passphrase: string) {
      await fillField('backup.passphrase', passphrase);
      await pressButton('restore.unlock');
    },
  };
}
