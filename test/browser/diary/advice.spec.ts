import { expect, test } from '../support/diary';

test('the character speaks of what was just logged', async ({ app }) => {
  await app.startLogging();
  await expect(app.button('Weekly review')).toContainText('Nothing logged yet');

  await app.logRice();
  await expect(app.button('Weekly review')).toContainText('1,186 kcal');

  await app.tap('Weekly review');
  await expect(app.text('Nothing logged in this week')).toBeVisible();
});

test('the weekly review has its four parts, and the graphs’ trend weight', async ({ app }) => {
  await app.open('2027-01-21T19:05', '&sample');
  await app.tab('Graphs');
  await app.tap('Intake vs target');
  await app.choose('Weight');
  const trend = await app.figure('Trend weight').textContent();

  await app.tab('Log');
  await app.tap('Weekly review');
  await expect(app.text('Jan 14 – Jan 20')).toBeVisible();
  await expect(app.card('What went well')).toContainText(/\d/);
  await expect(app.card('One thing to try')).toContainText(/\d/);
  await expect(app.card('Your weight')).toContainText(trend);
  await expect(app.card('Days without alcohol').getByRole('img')).toHaveCount(7);
  await expect(app.button('Next week')).toBeDisabled();

  await app.tap('Previous week');
  await expect(app.text('Jan 7 – Jan 13')).toBeVisible();
});
