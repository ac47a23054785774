import { test as base, chromium } from '@playwright/test';

/**
 * A browser profile that a worker's tests use in turn, because a new one has to compile the app and
 * SQLite again. One tab stays on the app's site, which keeps its process and compiled code alive.
 */
class Profile {
  async open(locale) {
    if (locale !== this.locale) await this.close();
    if (this.context) return this.context;

    this.locale = locale;
    this.context = await chromium.launchPersistentContext('');
    [this.tab] = this.context.pages();
    this.devTools = await this.context.newCDPSession(this.tab);
    await this.tab.goto(`${process.env.APP_URL}metadata.json`);
    return this.context;
  }

  /** Leaves nothing of a test to the next. */
  async wipe() {
    // Playwright cannot take its clock out of a context again.
    const hasRealClock = await this.tab.evaluate(() => String(setTimeout).includes('native code'));
    if (!hasRealClock) return this.close();

    for (const page of this.context.pages()) if (page !== this.tab) await page.close();
    await this.context.unrouteAll();
    await this.context.clearPermissions();
    await this.context.setOffline(false);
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

/** Each test has a new page and empty storage. */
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

  context: async ({ profile, locale }, use) => {
    await use(await profile.open(locale));
    await profile.wipe();
  },

  page: async ({ page, viewport, reducedMotion }, use) => {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ reducedMotion });
    await use(page);
  },
});
