// Draws the README's picture from the sample diary.
import { chromium, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';
import path from 'node:path';
import { chromiumOptions, PHONE } from './chromium';
import { serveWebExport } from './serve-web-export';

const SPRINGS_SETTLE_MS = 1500;

const tap = (page: Page, name: RegExp) => page.getByRole('button', { name }).first().tap();

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).tap();

async function searchForFood(page: Page) {
  await tap(page, /^食事を記録/);
  await page.getByRole('searchbox').fill('牛丼 大盛');
  await page.getByText('吉野家').first().waitFor();
}

async function showWeightGraph(page: Page) {
  await openTab(page, 'Graphs');
  await page.getByRole('radio', { name: '3 months' }).tap();
  await tap(page, /Choose a graph/);
  await page.getByRole('radio', { name: 'Weight', exact: true }).tap();
}

async function lockDiary(page: Page) {
  await openTab(page, 'Settings');
  await tap(page, /^Passcode/);
  await tap(page, /^Set a passcode/);

  for (const code of ['0427', '0427']) {
    await page.getByRole('img', { name: '0 of 4' }).waitFor();
    for (const digit of code) await tap(page, new RegExp(`^${digit}$`));
  }
  await page.getByText('Change passcode').waitFor();
  await page.reload();
  await tap(page, /^0$/);
}

const SCENES: [BrowserContextOptions, (page: Page) => Promise<unknown>][] = [
  [{ locale: 'ja-JP' }, (page) => page.getByRole('tablist').waitFor()],
  [{ locale: 'ja-JP' }, (page) => openTab(page, 'きろく')],
  [{ locale: 'ja-JP' }, searchForFood],
  [{ locale: 'en-US', colorScheme: 'dark' }, showWeightGraph],
  [{ locale: 'en-US' }, lockDiary],
];

async function shootScenes(browser: Browser, url: string) {
  const images = [];
  for (const [options, play] of SCENES) {
    const page = await browser.newPage({ ...PHONE, ...options });
    await page.goto(`${url}?now=2027-01-21T19:05&sample=120`);
    await play(page);
    await page.waitForTimeout(SPRINGS_SETTLE_MS);

    const png = (await page.screenshot()).toString('base64');
    images.push(`<img style="border-radius: 28px" src="data:image/png;base64,${png}">`);
  }
  return images.join('');
}

async function main() {
  const server = await serveWebExport();
  // Slowed, or two taps that share a spot would be a double tap.
  const browser = await chromium.launch({ ...chromiumOptions(), slowMo: 350 });

  const sheet = await browser.newPage();
  const style = 'display: flex; width: max-content; gap: 20px; padding: 20px; background: #e9e2df';
  await sheet.setContent(`<main style="${style}">${await shootScenes(browser, server.url)}</main>`);
  await sheet.locator('main').screenshot({ path: path.join(__dirname, '../docs/screens.png') });

  await browser.close();
  server.close();
}

void main();
