import { expect, test } from './support/diary';

test('the sample diary leaves the real one alone', async ({ app }) => {
  await app.start();

  await app.open('2027-01-07T08:30', '&sample');
  await expect(app.cell('2027-01-06')).toHaveAccessibleName(/of 1,420 kcal/);

  await app.open();
  await expect(app.cell('2027-01-06')).toHaveAccessibleName(/no food logged/);
});

test('a second tab says why it cannot open the diary', async ({ app, context }) => {
  await app.open();
  await expect(app.button('Get started')).toBeVisible();

  const secondTab = await context.newPage();
  await secondTab.goto(app.page.url());

  await expect(secondTab.getByRole('alert')).toContainText('open in another tab');
});

test('a mistyped clock says how to write it', async ({ app }) => {
  await app.open('tomorrow');

  await expect(app.text('Write it as 2027-01-21T19:05')).toBeVisible();
});

test('Tab stays within a dialog, and Escape closes it', async ({ app, page }) => {
  await app.open('2027-01-21T19:05', '&sample=1');
  await app.tab('Log');
  await app.tap('Delete this day');
  await expect(page.getByRole('alertdialog')).toBeVisible();

  for (const button of ['Cancel', 'Delete', 'Cancel']) {
    await page.keyboard.press('Tab');
    await expect(app.button(button)).toBeFocused();
  }
  await page.keyboard.press('Escape');

  await expect(app.button('Rice')).toBeVisible();
});

test('Tab reaches neither another tab nor a neighbouring month', async ({ app, page }) => {
  // So short that a month scrolls, which makes it a stop of its own.
  await page.setViewportSize({ width: 390, height: 500 });
  await app.open('2027-01-21T19:05', '&sample=2');
  await app.tab('Settings');
  await app.tab('Calendar');
  await expect(app.cell('2027-01-21')).toBeVisible();

  const reached = [];
  for (let press = 0; press < 60; press += 1) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
    reached.push(await page.evaluate(() => document.activeElement.ariaLabel));
  }
  expect(reached).toContain('Next month');
});

test('a full disk at launch is called one, offers another try, and costs nothing', async ({
  app,
  page,
}) => {
  const limitTo = (quotaSize) =>
    app.devTools.send('Storage.overrideQuotaForOrigin', {
      origin: new URL(process.env.APP_URL).origin,
      quotaSize,
    });
  // SQLite logs each write that fails.
  page.removeAllListeners('console');

  await limitTo(1);
  await app.open(undefined, '&ready');
  await expect(app.text('storage is full')).toBeVisible();
  await limitTo(undefined);
  await app.tap('Try again');
  await expect(app.find('tab', 'Calendar')).toBeVisible();
  await app.logRice();

  await limitTo(1);
  await app.open();
  await expect(app.text('storage is full')).toBeVisible();
  await limitTo(undefined);
  await app.tap('Try again');
  await expect(app.cell('2027-01-07')).toHaveAccessibleName(/ 234 of/);
});
