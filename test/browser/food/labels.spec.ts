import { expect, test } from '../support/diary';

const LABEL =
  '栄養成分表示（100g当たり）\n熱量\nたんぱく質\n脂質\n炭水化物\nナトリウム\n450kcal\n8g\n15g\n70g\n200mg';

test.beforeEach(async ({ app }) => {
  await app.startLogging();
  await app.tap('Add food');
});

test('a pasted label fills a food, whose amount is asked for once', async ({ app }) => {
  await app.choose('My foods');
  await app.tap('Custom food');
  await app.type('Name', 'Muesli mix');
  await app.tap('Paste a label’s text');
  await app.type('Label’s text', LABEL);
  await expect(app.field('Salt')).toHaveValue('0.51');
  await app.save();
  await app.tap('Close');

  await app.tap('Add Muesli mix');
  await expect(app.field('Quantity')).toBeFocused();
  await app.type('Quantity', '40');
  await app.tap('Add another');
  await app.tap('Add Muesli mix');

  await expect(app.text('2 items · 360 kcal')).toBeVisible();
});

test('figures typed into the search make a food, and impossible ones are questioned', async ({
  app,
}) => {
  await app.search('Oat bar 200kcal P15 F8 C12');
  await app.tap('Create a food with these figures');
  await app.type('Portion', '1 bar (4g)');
  await app.tap('Save');
  await expect(app.text('cannot hold so much')).toBeVisible();
  await app.answer('Check them');

  await app.type('Portion', '1 bar (40g)');
  await app.save();
  await app.save();
  await expect(app.button('Oat bar')).toHaveAccessibleName('Oat bar, 1 bar · 40 g, 200 kcal');
});

test('a product is corrected from its label, and gets its published figures back', async ({
  app,
}) => {
  await app.searchFoods('ビッグマック');
  await app.tap('Big Mac');
  await app.tap('Correct from the label');
  await app.type('Calories', '555');
  await app.save();

  await expect(app.find('dialog', 'Big Mac')).toContainText(
    /as you entered it on Jan 7, 2027.*555/,
  );
  await app.tap('Correct from the label');
  await app.tap('Delete');
  await app.answer('Delete');
  await expect(app.find('dialog', 'Big Mac')).toContainText('Figures published by');
});
