import { expect, test } from '../support/diary';

test.beforeEach(({ app }) => app.startLogging());

test('a food is logged by another portion or in grams, within the limits', async ({ app }) => {
  await app.pickRice();
  await app.choose('Large serving · 200 g');
  await app.type('Quantity', '21');
  await app.tap('Save');
  await expect(app.text('Enter a number from 0.1 to 20')).toBeVisible();

  await app.type('Quantity', '2');
  await app.choose('Grams');
  await expect(app.field('Quantity')).toHaveValue('400');
  await app.type('Quantity', '180');
  await app.save();

  await expect(app.button('Rice')).toHaveAccessibleName('Rice, 180 g, 281 kcal');
  await expect(app.button('Nutrient balance')).toContainText('Carbs66.8 g');
});

test('unknown nutrients are not counted as zero', async ({ app }) => {
  await app.logCustomFood('Stew', '200');
  await expect(app.button('Nutrient balance')).toContainText('Protein–');

  await app.logRice();
  await expect(app.button('Nutrient balance')).toContainText('Protein3.8+ g');
});

test('tapping Save twice makes one entry', async ({ app }) => {
  await app.pickRice();
  await app.button('Save').evaluate((button) => {
    button.click();
    button.click();
  });
  await expect(app.card('Breakfast')).toContainText('Rice');

  await app.page.reload();
  await expect(app.cell('2027-01-07')).toHaveAccessibleName(/ 234 of/);
});

test('a tapped period wins over the clock, and a changed time sorts the entry again', async ({
  app,
}) => {
  await app.logRice('Add to Dinner');
  await expect(app.card('Dinner')).toContainText('Rice');
  // The day scrolls to the new entry, and a tap made just as it starts would miss.
  await expect(app.find('switch', 'Mark as incomplete')).toBeInViewport();

  await app.tap('Rice');
  await expect(app.button('Time')).toHaveAccessibleName('Time, 17:00');
  await app.pickTime('Time', '12:15');
  await app.save();

  await expect(app.card('Lunch')).toContainText('Rice');
});

test('an entry stays at 200 kcal when its custom food is edited or deleted', async ({ app }) => {
  await app.logCustomFood('Stew', '200');
  await app.tap('Add food');
  await app.choose('My foods');
  await app.tap('Edit Stew');
  await app.type('Calories', '300');
  await app.save();
  await expect(app.button('Stew')).toContainText('300 kcal');
  await app.tap('Back');

  await app.tap('Stew');
  await app.save();
  await expect(app.button('Stew')).toContainText('200 kcal');

  await app.tap('Add food');
  await app.choose('My foods');
  await app.tap('Edit Stew');
  await app.tap('Delete');
  await expect(app.text('No foods of your own yet')).toBeVisible();
  await app.tap('Back');
  await expect(app.button('Stew')).toContainText('200 kcal');
});

test('the calendar and the days agree through adding, editing, moving, deleting and Undo', async ({
  app,
}) => {
  await app.logRice();
  await app.logCustomFood('Stew', '1000');

  await app.tap('Stew');
  await app.tap('More');
  await app.pickDate('Date', '2027-01-06');
  await app.save();
  await expect(app.text('Saved to Wed, Jan 6')).toBeVisible();
  await expect(app.figure('Intake')).toHaveText('Intake234');

  await app.tap('Rice');
  await app.tap('Delete');
  await expect(app.figure('Intake')).toHaveText('Intake0');
  await app.tap('Undo');
  await expect(app.figure('Intake')).toHaveText('Intake234');

  await app.tap('Previous day');
  await expect(app.figure('Over by')).toContainText('80');

  await app.tab('Calendar');
  await expect(app.cell('2027-01-06')).toHaveAccessibleName(/1,500 of 1,420 kcal, over target/);
  await expect(app.cell('2027-01-07')).toHaveAccessibleName(/ 234 of 1,420 kcal, within target/);
});

test('deleting a day asks first', async ({ app }) => {
  await app.logRice();
  await app.logWeight('59');

  await app.tap('Delete this day');
  await app.answer('Cancel');
  await expect(app.button('Rice')).toBeVisible();

  await app.tap('Delete this day');
  await app.answer('Delete');
  await expect(app.text('Nothing logged yet')).toBeVisible();
});

test('a period chosen by mistake does not cost the entry its time', async ({ app }) => {
  await app.pickRice();
  await app.choose('Lunch');
  await app.choose('Breakfast');
  await app.save();

  await app.tap('Rice');
  await expect(app.button('Time')).toHaveAccessibleName(/^Time, 08:3/);
});

test('food added from the calendar ends on today, wherever the Log tab was left', async ({
  app,
}) => {
  await app.tap('Previous day');
  await app.tab('Calendar');
  await app.tab('Log');
  await expect(app.button('Thu, Jan 7, Today')).toBeVisible();

  for (const intake of ['234', '468']) {
    await app.tap('Previous day');
    await app.tab('Calendar');
    await app.logRice();
    await expect(app.figure('Intake')).toContainText(intake);
  }
});

test('Add another saves, and stays ready for the next dish of the same meal', async ({ app }) => {
  await app.pickRice('Add to Dinner');
  await app.tap('Add another');
  await expect(app.page.getByRole('searchbox')).toHaveValue('');
  await expect(app.page.getByRole('searchbox')).toBeFocused();

  await app.tap('Natto');
  await app.save();
  await expect(app.card('Dinner')).toContainText(/Rice.*Natto/);
});

test('bare kcal are confirmed by their figure', async ({ app }) => {
  await app.tap('Add food');
  await app.searchFoods('350');
  await app.tap('Add 350 kcal');

  await expect(app.text('Added 350 kcal to Breakfast')).toBeVisible();
  await expect(app.card('Breakfast')).toContainText('Calories only');
});
