import { expect, test } from '../support/diary';

test.beforeEach(({ app }) => app.startLogging());

test('exercise follows its day’s weigh-in, and is edited, deleted and brought back', async ({
  app,
}) => {
  await app.logWalk('30');
  await app.logWeight('65');

  await app.tap('Walking to work or school');
  await app.choose('60 min');
  await expect(app.text('273 kcal')).toBeVisible();
  await app.save();
  await expect(app.figure('Net')).toContainText('−273');

  await app.tap('Walking to work or school');
  await app.tap('Delete');
  await expect(app.figure('Net')).toHaveText('Net0');
  await app.tap('Undo');
  await expect(app.figure('Remaining')).toContainText('1,693');
});

test('the Exercise List hides built-in activities and takes the user’s own', async ({ app }) => {
  await app.openSetting('Exercise List');
  await app.find('switch', 'Leisurely walk').tap();
  await app.tap('New activity');
  await app.type('Name', 'Kendama');
  await app.type('Intensity', '2');
  await app.save();
  await app.tap('Back');

  await app.tab('Log');
  await app.tap('Add exercise');
  await expect(app.button('Walking')).toBeVisible();
  await expect(app.button('Leisurely walk')).toBeHidden();
  await app.tap('Kendama');
  await app.save();
  await expect(app.button('Kendama')).toContainText('63 kcal');

  await app.openSetting('Exercise List');
  await app.tap('Kendama');
  await app.tap('Delete');
  await expect(app.text('Deleted Kendama')).toBeVisible();
  await app.tap('Back');
  await app.tab('Log');
  await expect(app.button('Kendama')).toContainText('63 kcal');
});

test('a weigh-in that would replace another day’s asks first, and keeps its figures', async ({
  app,
}) => {
  await app.logWeight('59');
  await app.tap('Previous day');
  await expect(app.button('No weight logged')).toBeVisible();

  await app.tap('Log weight');
  await app.type('Weight', '61');
  await app.type('Body fat (optional)', '27.4');
  await app.pickDate('Date', '2027-01-07');
  await app.tap('Save');
  await expect(app.text('Replace 59.0 kg with 61.0 kg?')).toBeVisible();
  await app.answer('Cancel');

  await app.pickDate('Date', '2027-01-06');
  await app.save();
  await expect(app.button('Weight 61.0 kg, BMI 23.8, Body fat 27.4 %')).toBeVisible();

  await app.openSetting('Profile and Goal');
  await expect(app.text('59.0 kg')).toBeVisible();
});

test('exercise or a weight that is saved to another day says where it went', async ({ app }) => {
  await app.logWalk();

  for (const [editor, date, day] of [
    ['Walking to work or school', '2027-01-06', 'Wed, Jan 6'],
    ['Log weight', '2027-01-05', 'Tue, Jan 5'],
  ]) {
    await app.tap(editor);
    await app.pickDate('Date', date);
    await app.save();
    await expect(app.text(`Saved to ${day}`)).toBeVisible();
  }
});

test('a weight that looks mistyped is asked about', async ({ app }) => {
  await app.tap('Log weight');
  await app.type('Weight', '29');
  await app.tap('Save');
  await expect(app.text('Is 29.0 kg right?')).toBeVisible();
  await app.answer('Cancel');

  await app.type('Weight', '72');
  await app.tap('Save');
  await app.answer('Yes, save');
  await expect(app.button('Weight 72.0 kg')).toBeVisible();
});

test('a weigh-in from 2010 replaces neither today’s weight nor the goal', async ({ app }) => {
  await app.logWeight('59');
  await app.pickDate('Thu, Jan 7', '2010-05-01');
  await expect(app.button('No weight logged')).toBeVisible();
  await app.logWeight('54');
  await expect(app.button('Weight 54.0 kg')).toBeVisible();

  await app.tab('Calendar');
  await expect(app.text('You reached your goal weight!')).toBeHidden();
  await app.openSetting('Profile and Goal');
  await expect(app.text('59.0 kg')).toBeVisible();
});
