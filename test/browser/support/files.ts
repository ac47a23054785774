import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';

/** Taps a button, and reads the file that it shares. */
export async function sharedFile(app, button) {
  const download = app.page.waitForEvent('download');
  await app.tap(button);
  return readFileSync(await (await download).path());
}

/** Taps a button, and picks a file with that content. */
export async function offerFile(app, button, content, name = 'file') {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap(button);
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await (await chooser).setFiles(file);
}

/** Gives a function that waits for the next page to be printed. */
export async function watchPrinting(page) {
  await page.evaluate(() => {
    const watch = ({ target: { contentWindow: frame } }) =>
      frame?.addEventListener('beforeprint', () => {
        globalThis.printed = { name: `${document.title}.pdf`, html: frame.document.body.innerHTML };
      });
    document.addEventListener('load', watch, true);
  });

  return async () => {
    const printed = await (await page.waitForFunction(() => globalThis.printed)).jsonValue();
    // A headless browser has no dialog for the user to close.
    await page.evaluate(() => frames[0]?.dispatchEvent(new Event('afterprint')));
    return { ...printed, leftovers: await page.locator('iframe').count() };
  };
}

/** Overwrites the diary's header, which follows the pool's own 4 KB that begin with its name. */
async function damageDiary() {
  const root = await navigator.storage.getDirectory();
  const pool = await (await root.getDirectoryHandle('.opfs-sahpool')).getDirectoryHandle('.opaque');

  for await (const handle of pool.values()) {
    if (!(await (await handle.getFile()).slice(0, 10).text()).startsWith('/diary.db\0')) continue;
    const stream = await handle.createWritable({ keepExistingData: true });
    await stream.write({ type: 'write', position: 4096, data: 'not a database' });
    await stream.close();
  }
}

export async function reopenDamaged(app) {
  await app.page.route('**/blank', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
  );
  await app.page.goto(`${process.env.APP_URL}blank`);
  await expect(() => app.page.evaluate(damageDiary)).toPass();
  await app.open();
}
