// Draws the README's picture from the sample diary.
import { chromium, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';
import path from 'node:path';
import { chromiumOptions, PHONE } from './chromium';
import { serveWebExport } from './serve-web-export';

const SPRINGS_SETTLE_MS = 1500;

const tap = (page: Page, name: RegExp) => page.getByRole('button', { name }).first().tap();

const SCENES: [BrowserContextOptions, (page: Page) => Promise<unknown>][] = [
  [{ locale: 'ja-JP' }, (page) => page.getByRole('tablist').waitFor()],
  [{ locale: 'ja-JP' }, (page) => page.getByRole('tab', { name: 'きろく' }).tap()],
  [
    { locale: 'en-US' },
    async (page) => {
      await tap(page, /^Add food/);
      await page.getByRole('searchbox').fill('rice');
      await page.getByText('Brown rice').first().waitFor();
      await tap(page, /^Rice,/);
    },
  ],
  [{ locale: 'en-US', colorScheme: 'dark' }, (page) => page.getByRole('tablist').waitFor()],
];

async function shootScenes(browser: Browser, url: string) {
  const images = [];
  for (const [options, play] of SCENES) {
    const page = await browser.newPage({ ...PHONE, ...options });
    await page.goto(`${url}?now=2027-01-21T19:05&sample`);
    await play(page);
    await page.waitForTimeout(SPRINGS_SETTLE_MS);

    const png = (await page.screenshot()).toString('base64');
    images.push(`<img style="border-radius: 28px" src="data:image/png;base64,${png}">`);
  }
  return images.join('');
}

async function main() {
  const server = await serveWebExport();
  const browser = await chromium.launch(chromiumOptions());

  const sheet = await browser.newPage();
  const style = 'display: flex; width: max-content; gap: 20px; padding: 20px; background: #e9e2df';
  await sheet.setContent(`<main style="${style}">${await shootScenes(browser, server.url)}</main>`);
  await sheet.locator('main').screenshot({ path: path.join(__dirname, '../docs/screens.png') });

  await browser.close();
  server.close();
}

void main();
