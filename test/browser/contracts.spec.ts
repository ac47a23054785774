import { readFileSync } from 'node:fs';
import { CONTRACTS } from '../contracts/suite';
import { expect, test } from './support/diary';
import { watchPrinting } from './support/files';
import { pictureOf } from './support/photos';

const fileOf = ({ name, bytes }) => ({ name, mimeType: 'text/plain', buffer: Buffer.from(bytes) });

async function browserDevice(app) {
  const { page } = app;
  await app.open(undefined, '&bare');
  const services = await page.waitForFunction(() => globalThis.services);
  const download = new Promise((resolve) => page.once('download', resolve));

  const offer = (files) => page.on('filechooser', (chooser) => chooser.setFiles(files));
  const pictureOrText = (size) =>
    size ? pictureOf(app, size.width, size.height) : fileOf({ name: 'a.jpg', bytes: 'text' });

  return {
    expect,
    eventually: (assert) => expect(assert).toPass({ timeout: 10_000 }),
    run: (work, argument) => services.evaluate(work, argument),

    offerFile: (file) => offer(file ? [fileOf(file)] : []),
    offerPictures: async (sizes) => offer(await Promise.all(sizes.map(pictureOrText))),
    denyCamera: () => page.context().grantPermissions([]),
    showFace: (isOwner) =>
      page.once('dialog', (face) => (isOwner ? face.accept() : face.dismiss())),
    awaitPdf: () => watchPrinting(page),
    setOnline: (isOnline) => page.context().setOffline(!isOnline),

    async sharedFile() {
      const file = await download;
      const bytes = new Uint8Array(readFileSync(await file.path()));
      return { name: file.suggestedFilename(), bytes };
    },

    async tapNextNotification() {
      const banner = app.find('complementary', 'Notification').getByRole('button').first();
      const title = await banner.innerText();
      await banner.tap();
      return title.trim();
    },
  };
}

for (const [title, check] of CONTRACTS) {
  test(title, async ({ app }) => check(await browserDevice(app)));
}
