import { expect, test } from '../support/diary';

test('in Tokyo it is 7 January all day', async ({ app }) => {
  await app.start();

  for (const time of ['00:01', '08:59', '23:59']) {
    await app.open(`2027-01-07T${time}`);
    await expect(app.cell('2027-01-07')).toHaveAccessibleName(/Today/);
  }
});

for (const zone of ['Asia/Tokyo', 'America/Los_Angeles']) {
  test(`a birth date saved three times in ${zone} is unchanged`, async ({ app }) => {
    await app.moveTo(zone);
    await app.onboard({ birthDate: '1990-04-01' });

    for (let saves = 0; saves < 3; saves += 1) {
      await app.openSetting('Profile and Goal');
      await app.save();
    }

    await app.openSetting('Profile and Goal');
    await expect(app.button('Birth date')).toHaveAccessibleName('Birth date, Apr 1, 1990');
  });
}

test('an entry keeps its day and time when the phone moves to Honolulu', async ({ app }) => {
  await app.startLogging('2027-01-01T00:30');
  await app.logRice();

  await app.moveTo('Pacific/Honolulu');
  await app.open('2026-12-31T15:35Z');
  await expect(app.cell('2026-12-31')).toHaveAccessibleName(/Today, no food logged/);
  await app.tap('Next month');
  await app.cell('2027-01-01').tap();

  await expect(app.card('Other')).toContainText('Rice00:30');
});

test('the Log tab and the calendar move on at midnight', async ({ app }) => {
  await app.page.clock.install();
  await app.startLogging('2027-01-31T23:50');
  await expect(app.button('Sun, Jan 31, Today')).toBeVisible();

  await app.page.clock.fastForward('11:00');

  await expect(app.button('Mon, Feb 1, Today')).toBeVisible();
  await app.tab('Calendar');
  await expect(app.cell('2027-02-01')).toHaveAccessibleName(/Today/);
});

test('a new day starts at its gauge, wherever the last one was left', async ({ app }) => {
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.page.clock.install();
  await app.startLogging('2027-01-07T23:50');
  await app.card('Dinner').scrollIntoViewIfNeeded();
  await expect(app.figure('Remaining')).not.toBeInViewport();

  await app.page.clock.fastForward('11:00');

  await expect(app.figure('Remaining')).toBeInViewport();
});

test.describe('a screen that is left open overnight', () => {
  const sleep = (app) => app.page.clock.fastForward('13:00:00');

  test.beforeEach(async ({ app }) => {
    await app.page.clock.install();
    await app.startLogging('2027-01-07T19:00');
  });

  test('logs on the new day, though it was opened for Dinner', async ({ app }) => {
    await app.pickRice('Add to Dinner');
    await sleep(app);
    await expect(app.text('Fri, Jan 8 · Breakfast')).toBeVisible();
    await app.save();

    await expect(app.button('Fri, Jan 8, Today')).toBeVisible();
    await expect(app.card('Breakfast')).toContainText('Rice');
  });

  test('moves a blank memo on, and keeps one that was begun on its day', async ({ app }) => {
    await app.tap('Write a memo');
    await sleep(app);
    await expect(app.text('Fri, Jan 8')).toBeVisible();
    await app.type('Notes', 'A long day');
    await sleep(app);
    await sleep(app);
    await expect(app.text('Fri, Jan 8 · Yesterday')).toBeVisible();
    await app.tap('Done');

    await expect(app.button('Fri, Jan 8')).toBeVisible();
    await expect(app.card('Memo')).toContainText('A long day');
  });
});

test('at 01:30 last night is one tap away, before saving or after', async ({ app }) => {
  await app.start('2027-01-08T01:30');
  await app.tap('Add food');
  await app.logRice('Last night');
  await expect(app.button('Thu, Jan 7')).toBeVisible();
  await expect(app.card('Other')).toContainText('01:30');

  await app.tab('Log');
  await app.logRice();
  await expect(app.button('Move to last night')).toBeInViewport();
  await app.tap('Move to last night');
  await app.tab('Calendar');
  await expect(app.cell('2027-01-07')).toHaveAccessibleName(/ 468 of/);
  await expect(app.cell('2027-01-08')).toHaveAccessibleName(/no food logged/);
});

test('at 06:30 one tap makes it Breakfast from now on', async ({ app }) => {
  await app.start('2027-01-07T06:30');
  await app.tap('Add food');
  await expect(app.button('Period, Other')).toBeVisible();
  await app.tap('Make it Breakfast from now on');
  await expect(app.button('Period, Breakfast')).toBeVisible();

  await app.open('2027-01-08T06:20');
  await app.logRice();
  await expect(app.card('Breakfast')).toContainText('Rice');
});

test('a later end of the day changes today, and moves no entry', async ({ app }) => {
  await app.start('2027-01-08T01:30');
  await app.logRice();
  await app.openSetting('My day ends at');
  await app.choose('03:00');
  await app.tab('Calendar');

  await expect(app.cell('2027-01-07')).toHaveAccessibleName(/Today, no food logged/);
  await expect(app.cell('2027-01-08')).toHaveAccessibleName(/ 234 of/);
});

test('a wrong clock is asked about, and what it misplaced can be brought back', async ({ app }) => {
  await app.start();
  await app.open('2099-01-07T08:30');
  await expect(app.text('Is today really Jan 7, 2099?')).toBeVisible();
  await app.logRice();

  await app.open();
  await app.tap('Open that day');
  await app.tap('Rice');
  await app.pickDate('Date', '2027-01-07');
  await app.save();
  await app.tap('Back');
  await expect(app.cell('2027-01-07')).toHaveAccessibleName(/ 234 of/);
  await expect(app.page.getByRole('alert')).toBeHidden();

  await app.open('2028-01-07T08:30');
  await app.tap('The date is right');
  await expect(app.page.getByRole('alert')).toBeHidden();
});

test('on a small phone the weekday names stay in view as the month scrolls', async ({ app }) => {
  await app.page.setViewportSize({ width: 320, height: 480 });
  await app.start();
  await app.cell('2027-01-31').scrollIntoViewIfNeeded();

  await expect(app.cell('2027-01-01')).not.toBeInViewport();
  // The names are hidden from screen readers, and a neighbouring month's are so twice.
  const ofThisMonth = app.page.locator(':not([aria-hidden=true] [aria-hidden=true] *)');
  await expect(app.text(/^Wed$/).and(ofThisMonth)).toBeInViewport();
});
