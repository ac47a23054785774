import { expect, test } from '../support/diary';

test.beforeEach(({ app }) => app.startLogging());

test('each ＋ can be taken back in turn, and the day shows where the rest went', async ({
  app,
}) => {
  await app.page.setViewportSize({ width: 320, height: 640 });
  await app.tap('Add food');
  await app.tap('Period, Breakfast');
  await app.choose('Dinner');
  for (const name of ['Rice', 'Natto', 'Egg']) await app.addFound(name, name);

  for (const name of ['Egg', 'Natto']) {
    await expect(app.text(`Added ${name}`)).toBeVisible();
    await app.tap('Undo');
  }
  await expect(app.text('1 item · 234 kcal')).toBeVisible();
  await app.tap('Done');

  await expect(app.card('Dinner').getByText('Rice')).toBeInViewport();
  await expect(app.figure('Intake')).toHaveText('Intake234');
});

test('deletions in a row are undone one after another', async ({ app }) => {
  await app.logFoods(['ごはん', 'Rice'], ['納豆', 'Natto']);

  for (const name of ['Rice', 'Natto']) {
    await app.tap(name);
    await app.tap('Delete');
  }
  for (const name of ['Natto', 'Rice']) {
    await expect(app.text(`Deleted ${name}`)).toBeVisible();
    await app.tap('Undo');
    await expect(app.button(name)).toBeVisible();
  }
});

test('an amount that a food cannot take is asked for, and never guessed', async ({ app }) => {
  await app.tap('Add food');
  await app.addFound('ごはん 9000g', 'Rice');

  await expect(app.field('Quantity')).toBeVisible();
  await expect(app.find('dialog', 'Rice')).toContainText('“ごはん 9000g”: is this amount right?');
});

test('bare kcal take a name, and can be corrected', async ({ app }) => {
  await app.tap('Add food');
  await app.addFound('Party 800kcal', '800 kcal');
  await app.tap('Party');
  await app.type('Calories', '650');
  await app.save();

  await expect(app.button('Party')).toHaveAccessibleName('Party, 650 kcal');
});

test('a chain’s food is browsed, shows its source, and is kept as a favourite', async ({ app }) => {
  await app.tap('Add food');
  await app.choose('Shops');
  await app.search('マック');
  await app.tap(/^McDonald.s.*Japan/);
  await app.tap(/^Big Mac, McDonald/);
  await expect(app.text(/^Source: .*McDonald.* 20\d\d$/)).toBeVisible();

  await app.find('switch', 'Favourite').tap();
  await app.tap('Close');
  await app.search('fries');
  await app.tap('Shops');
  await app.choose('Favourites');
  await expect(app.button(/kcal$/)).toHaveText([/^Big Mac/]);
});

test('an unknown barcode is given a new food, and later another', async ({ app }) => {
  await app.tap('Add food');
  await app.scan('4901234567890');
  await expect(app.text('That is not a barcode’s number')).toBeVisible();

  await app.type('Barcode number', '49123456');
  await app.tap('Find this number');
  await app.tap('New food');
  await app.type('Name', 'Jelly');
  await app.type('Calories', '90');
  await app.save();
  await app.tap('Close');

  await app.scan('49123456');
  await expect(app.find('dialog', 'Jelly')).toBeVisible();
  await app.tap('Not this food?');
  await app.tap('Add Rice');
  await expect(app.text('Added Rice')).toBeVisible();

  await app.scan('49123456');
  await expect(app.find('dialog', 'Rice')).toBeVisible();

  await app.tap('Close');
  await app.tap('Undo');
  await app.search('49123456');
  await app.tap('Jelly');
  await expect(app.button('Not this food?')).toBeVisible();
});
