import { expect, test } from '../support/diary';
import { choosePhotos, pictureOf, storedPhotos } from '../support/photos';
import { buySemiPremium } from '../support/premium';

async function openEditor(app) {
  await app.startLogging();
  await app.tap('Write a memo');
}

test('9. Photo memo', async ({ app }) => {
  await openEditor(app);
  await choosePhotos(app, await pictureOf(app, 2000, 1500));
  await expect(app.button('Photo 1 of 1')).toBeVisible();

  await app.tap('Choose a photo');
  await expect(app.find('alertdialog', 'Part of semi-premium')).toBeVisible();
  expect(await storedPhotos(app)).toEqual([{ width: 1280, height: 960, hasLocation: false }]);

  await app.answer('Learn more');
  await expect(app.button('Buy semi-premium')).toBeVisible();
});

test('with semi-premium four photos can be paged through, and leave no file when removed', async ({
  app,
}) => {
  await app.start();
  await buySemiPremium(app);
  await app.tab('Log');
  await app.tap('Write a memo');
  await choosePhotos(app, ...Array(5).fill(await pictureOf(app, 300, 400)));
  await app.tap('Photo 2 of 4');
  await expect(app.find('img', 'Photo 2 of 4')).toBeInViewport({ ratio: 1 });

  await app.swipe(340, 40);
  await expect(app.text('3 / 4')).toBeVisible();
  await expect(app.find('img', 'Photo 3 of 4')).toBeInViewport({ ratio: 1 });
  await app.tap('Next photo');
  await expect(app.find('img', 'Photo 4 of 4')).toBeInViewport({ ratio: 1 });
  await app.tap('Back');
  await expect(app.button('Choose a photo')).toBeHidden();

  await app.tap('Remove photo 1');
  await app.answer('Remove');
  await expect(app.button('Photo 3 of 3')).toBeVisible();
  expect(await storedPhotos(app)).toMatchObject(Array(4).fill({ width: 300, height: 400 }));

  await app.tap('Done');
  await app.tap('Delete this day');
  await app.answer('Delete');
  await expect(app.text('The day was deleted')).toBeVisible();
  await expect(app.button('Photo 1 of 3')).toBeHidden();
});

test('going straight back keeps the text and five icons, which the calendar reads out', async ({
  app,
}) => {
  await openEditor(app);
  for (const icon of ['Party', 'Happy', 'Drinks', 'Sweets', 'Star']) {
    await app.find('checkbox', icon).tap();
  }
  await expect(app.find('checkbox', 'Travel')).toBeDisabled();
  await app.type('Notes', 'A birthday dinner');
  await app.tap('Back');
  await expect(app.card('Memo')).toContainText('A birthday dinner');

  await app.page.reload();
  await expect(app.cell('2027-01-07')).toHaveAccessibleName(
    /has a memo, Party, Happy, Drinks, Sweets, Star$/,
  );
});

test('text past 2,000 characters is cut only when the user agrees', async ({ app }) => {
  const full = '🇯🇵'.repeat(2000);
  await openEditor(app);
  await app.type('Notes', `${full}!`);
  await expect(app.text('2,001 / 2,000')).toBeVisible();

  await app.tap('Done');
  await app.answer('Cancel');
  await expect(app.field('Notes')).toHaveValue(`${full}!`);

  await app.tap('Back');
  await app.answer('Cut the rest');
  await app.tap('Write a memo');
  await expect(app.field('Notes')).toHaveValue(full);
});

test('a memo that is deleted straight after typing stays deleted', async ({ app }) => {
  await openEditor(app);
  await app.type('Notes', 'Never mind');
  await app.tap('Delete');
  await app.answer('Delete');

  await app.tap('Write a memo');
  await expect(app.field('Notes')).toHaveValue('');
});

test('text still works when the camera is denied or a picture is unreadable', async ({ app }) => {
  await openEditor(app);
  await choosePhotos(app, { name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') });
  await expect(app.text('A picture could not be read')).toBeVisible();

  // Granting nothing denies everything.
  await app.page.context().grantPermissions([]);
  await app.tap('Take a photo');
  await expect(app.text('Allow photo access to add pictures')).toBeVisible();

  await app.type('Notes', 'Words will do');
  await app.tap('Done');
  await expect(app.card('Memo')).toContainText('Words will do');
});

test('a photo whose file is gone shows a placeholder', async ({ app }) => {
  await openEditor(app);
  await choosePhotos(app, await pictureOf(app, 300, 400));
  await expect(app.button('Photo 1 of 1').locator('img')).toBeAttached();
  await app.page.evaluate(async () =>
    (await navigator.storage.getDirectory()).removeEntry('photos', { recursive: true }),
  );
  await app.page.reload();

  await app.tap(/January 7, .*1 photo$/);
  await expect(app.card('Memo')).toContainText('Photo not found');
});
