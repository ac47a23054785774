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
