import { expect, test } from '../support/diary';

test('a goal that is too fast gets the floor, and the first safe date in one tap', async ({
  app,
}) => {
  await app.open();
  await app.introduce();
  await app.type('Goal weight', '50');
  await expect(app.figure('Daily target')).toContainText(/Goal too fast.*1,200 kcal/);

  await app.tap('Aim for May 11, 2027');

  await expect(app.text('Goal too fast')).toBeHidden();
  await expect(app.button('Goal date')).toHaveAccessibleName('Goal date, May 11, 2027');
});

test('a goal under BMI 18.5 or above the current weight is refused', async ({ app }) => {
  await app.open();
  await app.introduce();

  await app.type('Goal weight', '45');
  await app.tap('Start my diary');
  await expect(app.text('The lowest goal for your height is 47.4 kg')).toBeVisible();

  await app.type('Goal weight', '61');
  await expect(app.text('Enter your current weight or less')).toBeVisible();

  await app.choose('Keep my weight');
  await app.tap('Start my diary');
  await app.tab('Log');
  await expect(app.figure('Target')).toContainText('1,780');
});

test('under 18 only maintenance is offered', async ({ app }) => {
  await app.open();
  await app.introduce('2010-04-01');
  await expect(app.text('Under 18')).toBeVisible();
  await expect(app.field('Goal weight')).toBeHidden();

  await app.tap('Start my diary');
  await app.tab('Log');
  await expect(app.figure('Target')).toContainText('1,870');
});

test('yesterday stays within its target when today’s is lowered', async ({ app }) => {
  await app.onboard({ now: '2027-01-06T19:00', goalKg: '57.6' });
  await app.tab('Log');
  await app.logCustomFood('Feast', '1500');

  await app.open('2027-01-07T08:30');
  await app.openSetting('Profile and Goal');
  await app.type('Goal weight', '54.8');
  await app.save();

  await app.tab('Calendar');
  await expect(app.cell('2027-01-06')).toHaveAccessibleName(/1,500 of 1,600 kcal, within target/);
  await app.tab('Log');
  await expect(app.figure('Target')).toContainText('1,400');
});

test('reaching the goal changes nothing until maintenance is accepted', async ({ app }) => {
  await app.startLogging();
  await app.logWeight('55');
  await expect(app.figure('Target')).toContainText('1,420');

  await app.tab('Calendar');
  await expect(app.text('You reached your goal weight!')).toBeVisible();
  await expect(app.text('Maintain on 1,710 kcal a day')).toBeVisible();
  await app.tap('Maintain');
  await expect(app.text('You reached your goal weight!')).toBeHidden();

  await app.tab('Log');
  await expect(app.figure('Target')).toContainText('1,710');
});

test('a reached goal comes into view on a calendar that was scrolled to today', async ({ app }) => {
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.open('2027-01-28T08:30', '&sample');
  await expect(app.cell('2027-01-28')).toBeInViewport();

  await app.logWeight('55');

  await expect(app.text('You reached your goal weight!')).toBeInViewport();
});

test('after the goal date a profile correction still saves, as of the goal’s start', async ({
  app,
}) => {
  await app.start();
  await app.open('2027-04-18T08:30');
  await expect(app.text('Your goal date has passed')).toBeVisible();
  await app.openSetting('Profile and Goal');

  await app.type('Goal weight', '54');
  await expect(app.text('Choose a date at least 7 days ahead')).toBeVisible();
  await app.type('Goal weight', '55');
  await app.type('Height', '165');
  await app.save();

  // (600 + 1,031.25 − 150 − 161) × 1.375 − 360 = 1,455.3
  await app.tab('Log');
  await expect(app.figure('Target')).toContainText('1,460');
});

test('a new goal starts from a blank weight and a fresh date', async ({ app }) => {
  await app.start();
  await app.open('2027-04-18T08:30');
  await app.tap('New goal');
  await expect(app.field('Goal weight')).toHaveValue('');
  await expect(app.button('Goal date')).toHaveAccessibleName('Goal date, Jul 27, 2027');

  await app.type('Goal weight', '57');
  await app.save();
  await expect(app.text('Your goal date has passed')).toBeHidden();
});

test('a height that takes the goal under BMI 18.5 is not saved past it', async ({ app }) => {
  await app.start();
  await app.openSetting('Profile and Goal');
  await app.type('Height', '180');
  await expect(app.figure('Daily target')).toContainText('Your goal needs another look');

  await app.tap('Save');
  await expect(app.text('The lowest goal for your height is 60.0 kg')).toBeInViewport();
});

test('Undo brings back a goal that a mistyped weight ended', async ({ app }) => {
  await app.start();
  await app.logWeight('54.8');
  await app.tap('Maintain');
  await expect(app.text('Your target is 1,710 kcal')).toBeVisible();

  await app.tab('Log');
  await app.tap('Weight 54.8 kg');
  await app.type('Weight', '59.8');
  await app.save();
  await app.tab('Calendar');
  await expect(app.text('Back to your goal?')).toBeVisible();
  await app.tap('Undo');

  await app.tab('Log');
  await expect(app.figure('Target')).toContainText('1,420');
});

test('someone who is gaining has a target to reach', async ({ app }) => {
  await app.open();
  await app.introduce();
  await app.choose('Gain weight');
  await app.type('Goal weight', '68');
  await expect(app.text('A gain can be up to 0.5 kg a week')).toBeVisible();
  await app.tap('Aim for Apr 29, 2027');
  await app.tap('Start my diary');

  await app.tab('Log');
  await app.logCustomFood('Lunch box', '1500');
  await app.tab('Calendar');
  await expect(app.cell('2027-01-07')).toHaveAccessibleName(/of 2,290 kcal, short of target/);

  await app.tab('Log');
  await app.logCustomFood('Hot pot', '900');
  await app.tab('Calendar');
  await expect(app.cell('2027-01-07')).toHaveAccessibleName(/2,400 of 2,290 kcal, target reached/);
});

test('the target can be set by hand, from today and not under the floor', async ({ app }) => {
  await app.start('2027-01-06T19:00');
  await app.open('2027-01-07T08:30');
  await app.openSetting('Profile and Goal');
  await app.tap('Calorie target');
  await app.choose('Set by hand');
  await app.type('Calories a day', '1100');
  await app.tap('Save');
  await expect(app.text(/1,200.*8,000/)).toBeVisible();

  await app.type('Calories a day', '1650');
  await app.tap('Save');
  await expect(app.button('Calorie target')).toHaveAccessibleName(/Set by hand/);
  await app.tap('Back');

  await app.tab('Log');
  await expect(app.figure('Target')).toContainText('1,650');
  await app.tap('Previous day');
  await expect(app.figure('Target')).toContainText('1,420');
});

test('a weigh-in that is dated ahead counts only once its day has come', async ({ app }) => {
  await app.page.clock.install();
  await app.start();
  await app.open('2027-01-08T08:30');
  await app.logWeight('55');

  await app.open('2027-01-07T23:50');
  await expect(app.cell('2027-01-07')).toHaveAccessibleName(/Today/);
  await expect(app.text('You reached your goal weight!')).toBeHidden();

  await app.page.clock.fastForward('11:00');
  await expect(app.text('You reached your goal weight!')).toBeVisible();
});

test('a child’s BMI is not judged by the adult bands', async ({ app }) => {
  await app.start();
  await app.openSetting('Profile and Goal');
  await app.pickDate('Birth date', '2012-04-01');
  await app.tap('Save');
  await app.answer('Maintain');

  await app.tab('Calendar');
  await app.tap('Log weight');
  await app.type('Weight', '42');
  await expect(app.text('The adult ranges do not apply')).toBeVisible();
  await expect(app.text('Underweight')).toBeHidden();
});
