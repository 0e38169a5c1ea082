import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { type Browser, type BrowserContextOptions, chromium, type Page } from 'playwright-core';
import sirv from 'sirv';

import type { LaunchOptions } from '@/dev/launchOptions';

import { PREVIEW_ROOT } from '../dev/expoCli';
import { findChromium } from './findChromium';

export interface PreviewBrowser {
  baseUrl: string;
  browser: Browser;
  /** A blank phone-sized page with storage of its own. `page.goto` accepts a route. */
  createPage(contextOptions?: BrowserContextOptions): Promise<Page>;
  close(): Promise<void>;
}

const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
];

const PHONE_CONTEXT_OPTIONS: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  // English with kilometres and a 24-hour clock.
  locale: 'en-IE',
};

/** Serves the export in dev/dist on a free loopback port, and launches Chromium. */
export async function startPreviewBrowser(extraArguments: string[] = []): Promise<PreviewBrowser> {
  const serveExport = sirv(path.join(PREVIEW_ROOT, 'dist'), { single: true, dev: true });
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: [...CHROMIUM_ARGUMENTS, ...extraArguments],
  });
  const server = createServer(serveExport).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    baseUrl,
    browser,
    createPage: (contextOptions) =>
      browser.newPage({ ...PHONE_CONTEXT_OPTIONS, baseURL: baseUrl, ...contextOptions }),
    async close() {
      await browser.close();
      await once(server.close(), 'close');
    },
  };
}

/** Resolves once the app has hidden its splash screen. The page must be phone-sized. */
export async function waitUntilAppReady(page: Page): Promise<void> {
  await page.locator('body[data-app-ready]').waitFor({ state: 'attached' });
}

export async function openRoute(page: Page, route: string, options: LaunchOptions = {}) {
  const query = new URLSearchParams(options).toString();
  const separator = route.includes('?') ? '&' : '?';
  await page.goto(query ? `${route}${separator}${query}` : route);
  await waitUntilAppReady(page);
}
