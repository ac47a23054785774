import { expect, test } from '../support/diary';

test('a colour group is totalled, and deleting it keeps its entries', async ({ app }) => {
  await app.startLogging();
  await app.pickRice();
  await app.type('Quantity', '2');
  await app.tap('New group');
  await app.type('Name', 'Party');
  await app.choose('Purple');
  await app.save();
  await expect(app.field('Quantity')).toHaveValue('2');
  await expect(app.find('radio', 'Party')).toBeChecked();
  await app.choose('None');
  await app.save();

  await app.logCustomFood('Pizza', '300', 'Party');
  await app.logCustomFood('Cake', '200', 'Party');
  await expect(app.text('Party 500 kcal')).toBeVisible();

  await app.openSetting('Colour Groups');
  await app.tap('Party');
  await app.tap('Delete');
  await app.answer('Delete');
  await expect(app.text('No groups yet')).toBeVisible();
  await app.tap('Back');
  await app.tab('Log');
  await expect(app.button('Pizza')).toHaveAccessibleName('Pizza, 1 serving, 300 kcal');
});

test('a period can wrap midnight, and deleting it moves its entries to Other', async ({ app }) => {
  await app.start('2027-01-07T00:30');
  await app.openSetting('Periods');
  await app.tap('New period');
  await app.type('Name', 'Supper');
  await app.pickTime('Ends', '02:00');
  await app.save();
  await app.tap('Back');

  await app.tab('Log');
  await app.logRice();
  await expect(app.card('Supper')).toContainText('Rice');

  await app.openSetting('Periods');
  await app.tap('Supper, 22:00–02:00');
  await app.tap('Delete');
  await app.answer('Delete');
  await expect(app.text('Deleted Supper')).toBeVisible();
  await app.tap('Back');
  await app.tab('Log');
  await expect(app.card('Other')).toContainText('Rice');
});

test('a chosen language is kept, and renames only the periods that the user has not', async ({
  app,
}) => {
  await app.start();
  await app.openSetting('Periods');
  await app.tap('Breakfast');
  await app.pickTime('Starts', '06:00');
  await app.save();
  await app.tap('Snack');
  await app.type('Name', 'Tea');
  await app.save();
  await app.tap('Back');

  await app.choose('日本語');
  await expect(app.find('tab', 'きろく')).toBeVisible();
  await app.page.reload();
  await app.tab('きろく');

  await expect(app.card('朝食')).toContainText('06:00–09:59');
  await expect(app.card('Tea')).toBeVisible();
});

test.describe('on a Japanese phone', () => {
  test.use({ locale: 'ja-JP' });

  test('the first screen is in Japanese, and can be switched', async ({ app }) => {
    await app.open();
    await expect(app.button('はじめる')).toBeVisible();

    await app.choose('English');
    await expect(app.button('Get started')).toBeVisible();
  });
});
