import { expect, test } from './support/diary';

test.use({ reducedMotion: 'no-preference' });

test.beforeEach(({ app }) => app.startLogging());

/** The second half waits for `appeared`, so that it always meets what the first has brought. */
async function doubleTap(app, control, gapMs, appeared) {
  const spot = await app.spotOf(control);
  await app.tapTwice(spot, gapMs, () => appeared.waitFor().then(() => spot));
}

for (const gapMs of [120, 250]) {
  test(`${gapMs} ms after Save, a second tap does not open Search`, async ({ app }) => {
    await app.pickRice();
    await doubleTap(app, app.button('Save'), gapMs, app.find('tab', 'Search'));

    await expect(app.figure('Intake')).toHaveText('Intake234');
    await expect(app.find('tab', 'Log')).toHaveAttribute('aria-selected', 'true');
  });

  test(`${gapMs} ms after a memo's Done, a second tap opens nothing`, async ({ app }) => {
    await app.tap('Write a memo');
    await doubleTap(app, app.button('Done'), gapMs, app.find('tab', 'Log'));

    await expect(app.find('tab', 'Log')).toHaveAttribute('aria-selected', 'true');
  });

  test(`${gapMs} ms after the Theme row, a second tap chooses nothing`, async ({ app }) => {
    await app.tab('Settings');
    await doubleTap(app, app.button('Theme'), gapMs, app.find('radio', 'Ramune soda'));

    for (const name of ['Cherry blossom', 'Musubi']) {
      await expect(app.find('radio', name)).toBeChecked();
    }
  });
}

test('a double tap on ＋ adds one food, even as the rows change under it', async ({ app }) => {
  await app.tap('Add food');
  await app.searchFoods('ごはん 100g');
  await doubleTap(app, app.button('Add Rice').first(), 200, app.text('Type the amount too'));
  await app.tap('Done');

  await expect(app.figure('Intake')).toHaveText('Intake156');
});

test('a double tap neither answers a question nor dismisses it', async ({ app }) => {
  await app.openSetting('Backup and Data');
  await doubleTap(app, app.button('Erase all data'), 200, app.page.getByRole('alertdialog'));
  await app.answer('Cancel');

  await expect(app.button('Back up now')).toBeVisible();
});

test('a quick tap counts on another spot of a new sheet, and on a stepper', async ({ app }) => {
  await app.tap('Add food');
  await app.searchFoods('ゴハン');
  const row = await app.spotOf(app.button('Rice').first());
  await app.tapTwice(row, 50, () => app.spotOf(app.find('radio', 'Grams')));
  await expect(app.field('Quantity')).toHaveValue('150');

  await app.tapTwice(await app.spotOf(app.button('More')), 50);
  await expect(app.field('Quantity')).toHaveValue('170');
});

test('a double click opens a sheet and does no more, and a key then counts', async ({ app }) => {
  await app.tap('Add food');
  await app.searchFoods('ゴハン');
  await app.button('Rice').first().dblclick();
  await app.button('Save').press('Enter');

  await expect(app.figure('Intake')).toHaveText('Intake234');
});
