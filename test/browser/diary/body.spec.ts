import { expect, test } from '../support/diary';

test.beforeEach(({ app }) => app.startLogging());

async function follow(app, ...names) {
  await app.openSetting('Body measures');
  for (const name of names) {
    await app.find('switch', name).tap();
    await expect(app.find('switch', name)).toBeChecked();
  }
}

async function backTo(app, tab) {
  await app.tap('Back');
  await app.tab(tab);
}

test('an evening weight stands beside the morning’s, and the next morning tells the night', async ({
  app,
}) => {
  await app.logWeight('60');
  await app.startLogging('2027-01-07T21:30');
  await app.logWeight('60.8');
  await expect(app.button('Morning weight 60.0 kg, BMI 23.4')).toBeVisible();
  await expect(app.button('Evening weight 60.8 kg, Since morning +0.8 kg')).toBeVisible();

  await app.startLogging('2027-01-08T07:00');
  await app.logWeight('60.1');
  await expect(app.text('Overnight −0.7 kg')).toBeVisible();
  await app.tab('Calendar');
  await expect(app.cell('2027-01-07')).toContainText('60.0kg');
});

for (const opener of ['Log weight', 'Weight 60.0 kg']) {
  test(`from "${opener}", a form left open overnight saves today’s weight`, async ({ app }) => {
    await app.page.clock.install();
    await app.startLogging();
    await app.logWeight('60');
    await app.tap(opener);
    await expect(app.field('Weight')).toBeVisible();

    await app.page.clock.fastForward('23:00:00');
    await expect(app.button('Date, Jan 8, 2027')).toBeVisible();
    await app.type('Weight', '59.7');
    await app.save();

    await app.tab('Calendar');
    await expect(app.cell('2027-01-07')).toContainText('60.0kg');
    await expect(app.cell('2027-01-08')).toContainText('59.7kg');
  });

  test(`from "${opener}", another figure for yesterday makes a second weigh-in`, async ({
    app,
  }) => {
    await app.logWeight('60');
    await app.tap(opener);
    await app.type('Weight', '60.4');
    await app.pickDate('Date', '2027-01-06');
    await app.save();

    await app.tab('Calendar');
    await expect(app.cell('2027-01-06')).toContainText('60.4kg');
    await expect(app.cell('2027-01-07')).toContainText('60.0kg');
  });
}

test('a weigh-in that is tapped and given only another day moves there', async ({ app }) => {
  await app.logWeight('60');
  await app.tap('Weight 60.0 kg');
  await app.pickDate('Date', '2027-01-06');
  await app.save();

  await app.tab('Calendar');
  await expect(app.cell('2027-01-06')).toContainText('60.0kg');
  await expect(app.cell('2027-01-07')).not.toContainText('kg');
});

test('a correction says what it replaces, asks nothing, and can be undone', async ({ app }) => {
  await app.tap('Log weight');
  await app.type('Weight', '95');
  await app.tap('Save');
  await app.answer('Yes, save');

  await app.tap('Log weight');
  await app.type('Weight', '59');
  await expect(app.text('Replaces the 95.0 kg already logged')).toBeVisible();
  await app.save();
  await expect(app.button('Weight 59.0 kg')).toBeVisible();

  await app.tap('Undo');
  await expect(app.button('Weight 95.0 kg')).toBeVisible();
});

for (const time of ['08:30', '20:00']) {
  test(`a second weigh-in at ${time} can be kept beside the first`, async ({ app }) => {
    await app.startLogging(`2027-01-07T${time}`);
    await app.logWeight('60');
    await app.tap('Log weight');
    await app.type('Weight', '60.8');
    await app.tap('Keep both');
    await expect(app.text('Replaces')).toBeHidden();
    await app.save();

    await expect(app.button('Evening weight 60.8 kg, Since morning +0.8 kg')).toBeVisible();
  });
}

test('8000歩 in Add Exercise leads to the steps, which add no kcal', async ({ app }) => {
  await expect(app.card('Body measures')).toBeHidden();
  await app.tap('Add exercise');
  await app.search('8000歩');
  await app.tap('Log 8,000 steps');
  await app.save();

  await expect(app.button('Steps, 8,000 steps')).toBeVisible();
  await expect(app.figure('Remaining')).toContainText('1,420');
});

test('each quick tap is a glass of water, and the calendar can show it', async ({ app }) => {
  await follow(app, 'Water');
  await app.choose('Water');
  await backTo(app, 'Log');

  await app.tapTwice(await app.spotOf(app.button('Water: add 200 ml')), 100);
  await expect(app.button('Water, 400 ml')).toBeVisible();
  await app.tab('Calendar');
  await expect(app.cell('2027-01-07')).toContainText('400');
});

test('blood pressure has its limits, a goal and a table', async ({ app }) => {
  await follow(app, 'Blood pressure');
  await backTo(app, 'Log');
  await app.tap('Blood pressure');

  for (const [upper, lower, message] of [
    ['1280', '84', 'Enter a number from 60 to 260'],
    ['84', '128', 'Enter less than the upper figure'],
    ['128', '', 'Please fill this in'],
  ]) {
    await app.type('Systolic (upper)', upper);
    await app.type('Diastolic (lower)', lower);
    await app.tap('Save');
    await expect(app.text(message)).toBeVisible();
  }
  await app.type('Diastolic (lower)', '84');
  await app.save();

  await app.tab('Graphs');
  await app.tap('Intake vs target');
  await app.tap('Blood pressure');
  await app.tap('Set a goal');
  await app.type('Systolic (upper)', '125');
  await app.type('Diastolic (lower)', '75');
  await app.save();
  await app.tap('Table');
  await expect(app.figure('Latest')).toContainText('128/84');
  await expect(
    app.button(/Systolic 128 mmHg, Diastolic 84 mmHg, Goal 125 mmHg, Goal 75/),
  ).toBeVisible();
});

test('a measure of the user’s own is made, logged and deleted', async ({ app }) => {
  await app.openSetting('Body measures');
  await app.tap('New measure');
  await app.type('Name', 'Sleep');
  await app.type('Unit (optional)', 'hours');
  await app.save();
  await backTo(app, 'Log');

  await app.tap('Sleep');
  await app.type('Sleep', '７．５');
  await app.save();
  await app.tap('Sleep, 7.5 hours');
  await app.tap('Graph and goal');
  await app.tap('Name and goal');
  await app.tap('Delete');
  await app.answer('Delete');

  await expect(app.button('No weight logged')).toBeVisible();
  await expect(app.card('Body measures')).toBeHidden();
});

test('a period takes a tap at each end, and the second brings an estimate', async ({ app }) => {
  await follow(app, 'Menstrual period');

  for (const [date, mark] of [
    ['01-07', 'First day'],
    ['01-10', 'Last day'],
    ['02-02', 'First day'],
  ]) {
    await app.startLogging(`2027-${date}T09:00`);
    await app.choose(mark);
    await expect(app.find('radio', mark)).toBeChecked();
  }
  await app.tab('Calendar');
  await expect(app.cell('2027-02-28')).toHaveAccessibleName(/Menstrual period \(estimate\)$/);

  await app.tap('Previous month');
  await expect(app.cell('2027-01-09')).toHaveAccessibleName(/Menstrual period$/);
  await expect(app.cell('2027-01-11')).not.toHaveAccessibleName(/Menstrual/);
});
