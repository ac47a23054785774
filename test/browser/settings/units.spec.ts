import { expect, test } from '../support/diary';

const expectNoMetric = (app) => expect(app.text(/(\b|\d)(kg|cm)\b/)).toHaveCount(0);

test('stones and feet hold from onboarding on, on every screen, and read back as typed', async ({
  app,
}) => {
  await app.open();
  await app.tap('Get started');
  await app.choose('Female');
  await app.pickDate('Birth date', '1996-04-01');
  await app.tap('Units');
  await app.choose('Stones');
  await expect(app.find('radio', 'Stones')).toBeChecked();
  await app.choose('Feet and inches');
  await app.tap('Done');
  await app.type('Height (ft)', '5');
  await app.type('Height (in)', '3');
  await app.type('Current weight (st)', '9');
  await app.type('Current weight (lb)', '6.3');
  await app.tap('Next');
  await app.choose('Light');
  await app.tap('Next');
  await app.type('Goal weight (st)', '9');
  await expectNoMetric(app);
  await app.tap('Start my diary');

  await app.tap('Log weight');
  await app.type('Weight (lb)', '5.9');
  await expectNoMetric(app);
  await app.save();
  await expect(app.cell('2027-01-07')).toContainText('9:5.9');

  for (const [shown, tab, ...taps] of [
    ['9 st 5.9 lb', 'Log'],
    ['9 st 0.0 lb by', 'Settings'],
    ['9 st 5.9 lb', 'Settings', 'Profile and Goal'],
  ]) {
    await app.tab(tab);
    for (const name of taps) await app.tap(name);
    await expect(app.text(shown).first()).toBeVisible();
    await expectNoMetric(app);
  }
  await expect(app.field('Height (in)')).toHaveValue('3');
  await app.tap('Back');

  await app.tab('Graphs');
  await app.tap('Intake vs target');
  await app.choose('Weight');
  await expect(app.figure('Latest')).toContainText('9 st 5.9 lb');
  await expectNoMetric(app);

  await app.openSetting('Units');
  await app.choose('Pounds');
  await app.tap('Done');
  await app.tab('Log');
  await app.tap('Add exercise');
  await app.tap('Walking');
  await expect(app.text('at 131.9 lb')).toBeVisible();
});
