import { expect, test } from '../support/diary';

test.beforeEach(({ app }) => app.startLogging());

/** 156 and 142 kcal. */
const logBreakfast = (app) => app.logFoods(['ごはん 100g', 'Rice'], ['卵 100g', 'Egg']);

test('a meal is repeated the next day, copied and moved, with Undo', async ({ app }) => {
  await logBreakfast(app);
  await app.tap('Next day');
  await app.button('Same as yesterday · 298 kcal').dblclick();
  await expect(app.card('Breakfast')).toContainText(/Rice.*Egg/);

  await app.tap('Copy, move or save Breakfast');
  await app.tap('Move to another day');
  await app.tap('Move');
  await expect(app.figure('Intake')).toHaveText('Intake0');
  await app.tap('Undo');

  await app.tap('Copy, move or save Breakfast');
  await app.tap('Copy to another day');
  await app.choose('Dinner');
  await app.tap('Copy');
  await expect(app.text('Copied to Dinner on Thu, Jan 7')).toBeVisible();

  await app.tab('Calendar');
  await expect(app.cell('2027-01-07')).toHaveAccessibleName(/ 596 of/);
  await expect(app.cell('2027-01-08')).toHaveAccessibleName(/ 298 of/);
});

test('a meal is saved under a name, edited, and logged as its foods', async ({ app }) => {
  await logBreakfast(app);
  await app.tap('Copy, move or save Breakfast');
  await app.tap('Save as a meal');
  await app.type('Name', 'いつもの朝');
  await app.save();

  await app.tap('Add to Lunch');
  await app.search('イツモ');
  await app.tap('Edit いつもの朝');
  await app.tap('Egg');
  await app.type('Quantity', '50');
  await app.tap('Done');
  await app.save();
  await app.tap('いつもの朝');
  await app.save();

  await expect(app.card('Lunch')).toContainText(/227 kcal.*Rice100\sg.*Egg50\sg/);
  await expect(app.card('Breakfast')).toContainText('298 kcal');

  await app.tap('Add to Dinner');
  await app.searchFoods('いつもの朝 半分');
  await app.tap(/^いつもの朝, × 0.5/);
  await expect(app.field('Quantity')).toHaveValue('0.5');
  await app.save();
  await expect(app.card('Dinner')).toContainText(/Rice50\sg.*Egg25\sg/);
});

test('a dish is built from ingredients, logged by the serving, and deleted', async ({ app }) => {
  await app.tap('Add food');
  await app.choose('My foods');
  await app.tap('Dish');
  await app.type('Name', 'Zosui');
  await app.type('Servings it makes', '4');
  await app.type('Weight when cooked (optional)', '1,000');
  await app.tap('Save');
  await expect(app.text('Add at least one ingredient')).toBeVisible();

  await app.tap('Add an ingredient');
  for (const name of ['Rice', 'Natto', 'Banana']) await app.addFound(`${name} 200g`, name);
  await app.tap('Undo');
  await app.tap('Done');
  await app.tap('Add an ingredient');
  await app.addFound('Egg 200g', 'Egg');
  await app.tap('Back');
  await app.tap('Remove Natto');
  await expect(app.figure('One serving')).toContainText('149 kcal');
  await app.save();

  await app.tap('Add Zosui');
  await expect(app.text('Added Zosui')).toBeVisible();
  await app.tap('Edit Zosui');
  await app.tap('Delete');
  await expect(app.text('No foods of your own yet')).toBeVisible();
  await app.tap('Done');
  await expect(app.button('Zosui')).toHaveAccessibleName('Zosui, 1 serving · 250 g, 149 kcal');
});

test('a pasted list of ingredients makes a dish, and no line is dropped unasked', async ({
  app,
}) => {
  await app.tap('Add food');
  await app.choose('My foods');
  await app.tap('Dish');
  await app.tap('Paste a recipe');
  await app.type(
    'Ingredients',
    '材料（4人分）\n・ごはん 200g\n・納豆 1パック\n・卵 200g\n・ぬぬぬぬ 3個',
  );
  await app.tap('Remove Natto');
  await app.tap('Add 2 to the dish');
  await expect(app.page.getByRole('alertdialog')).toContainText('ぬぬぬぬ');
  await app.answer('Leave out');

  await expect(app.field('Servings it makes')).toHaveValue('4');
  await expect(app.figure('One serving')).toContainText('149 kcal');
});
