import { test as base, chromium } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { EXPORT_DIR } from '../../../scripts/serve-web-export';

/** Goes to an address of the app's site at which nothing runs. */
const park = (page) => page.goto(`${process.env.APP_URL}metadata.json`);

/** Chromium keeps compiled WebAssembly only for as long as some tab holds its module. */
async function holdSqlite(tab) {
  const wasm = readdirSync(EXPORT_DIR, { recursive: true }).find((file) => file.endsWith('.wasm'));

  await park(tab);
  await tab.evaluate(async (url) => {
    globalThis.sqlite = await WebAssembly.compileStreaming(fetch(url));
  }, wasm);
}

/**
 * A browser profile and a tab that a worker's tests use in turn, because new ones have to read and
 * compile the app, its fonts and SQLite again.
 */
class Profile {
  async open(locale) {
    if (locale !== this.locale) await this.close();
    if (this.context) return this.page;

    this.locale = locale;
    this.context = await chromium.launchPersistentContext('');
    await holdSqlite(this.context.pages()[0]);
    this.page = await this.context.newPage();
    this.devTools = await this.context.newCDPSession(this.page);
    this.ownTabs = this.context.pages();
    return this.page;
  }

  /** Leaves nothing of a test to the next. */
  async wipe() {
    const { context, page } = this;

    await page.removeAllListeners();
    await page.unrouteAll();
    await park(page);
    await page.mouse.move(-1, -1);

    // Playwright cannot take its clock out of a context again.
    const hasRealClock = await page.evaluate(() => String(setTimeout).includes('native code'));
    if (!hasRealClock) return this.close();

    for (const tab of context.pages()) if (!this.ownTabs.includes(tab)) await tab.close();
    await context.unrouteAll();
    await context.clearPermissions();
    await context.setOffline(false);
    await this.devTools.send('Storage.clearDataForOrigin', {
      origin: new URL(process.env.APP_URL).origin,
      storageTypes: 'file_systems,local_storage,indexeddb,cache_storage,cookies',
    });
  }

  async close() {
    await this.context?.close();
    this.context = null;
  }
}

/** Each test loads the app anew, with empty storage. */
export const test = base.extend({
  profile: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
    async ({}, use) => {
      const profile = new Profile();
      await use(profile);
      await profile.close();
    },
    { scope: 'worker' },
  ],

  page: async ({ profile, locale, viewport, colorScheme, reducedMotion }, use) => {
    const page = await profile.open(locale);
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme, reducedMotion });
    await use(page);
    await profile.wipe();
  },

  context: ({ page }, use) => use(page.context()),
});
