import { expect, test } from '../support/diary';

const banner = (app) => app.find('complementary', 'Notification');

const nextAlert = (app) =>
  expect.poll(() => app.page.evaluate(() => JSON.parse(localStorage.notifications)[0]));

async function setLunchAlert(app) {
  await app.start();
  await app.openSetting('Notifications');
  await app.find('switch', 'Lunch').tap();
  await app.pickTime('Alert time', '13:30');
  await nextAlert(app).toMatchObject({ at: '2027-01-07T04:30:00.000Z' });
}

test('5. Missed-entry alert', async ({ app }) => {
  await setLunchAlert(app);

  await app.open('2027-01-07T13:29:57');
  await expect(banner(app)).toContainText('Time to log Lunch?');

  await app.open('2027-01-08T12:10');
  await app.logRice();
  await nextAlert(app).toMatchObject({ dayPeriod: { date: '2027-01-09' } });
  await app.open('2027-01-08T13:30:01');
  await expect(app.find('tab', 'Calendar')).toBeVisible();
  await expect(banner(app)).toBeHidden();
});

test('a late tap logs into the alert’s period', async ({ app }) => {
  await setLunchAlert(app);

  await app.open('2027-01-07T18:00');
  await expect(app.find('tab', 'Calendar')).toBeVisible();
  await app.logRice(/^Time to log Lunch/);
  await expect(app.card('Lunch')).toContainText('Rice');
});

test('yesterday’s alert logs on yesterday, and ends there', async ({ app }) => {
  await setLunchAlert(app);

  await app.open('2027-01-08T08:00');
  await expect(app.find('tab', 'Calendar')).toBeVisible();
  await app.logRice(/^Time to log Lunch/);
  await expect(app.button('Thu, Jan 7')).toBeVisible();
  await expect(app.card('Lunch')).toContainText('Rice');
});

test('an alert follows its period to another range', async ({ app }) => {
  await app.start();
  await app.openSetting('Periods');
  await app.tap('Dinner');
  await app.page.getByRole('switch').tap();
  await app.pickTime('Starts', '22:30');
  await app.pickTime('Ends', '22:30');
  await expect(app.text('It ends when it starts')).toBeVisible();
  await app.pickTime('Ends', '01:30');
  await app.save();

  await nextAlert(app).toMatchObject({
    at: '2027-01-07T16:31:00.000Z',
    dayPeriod: { date: '2027-01-07' },
  });
});

test('alerts follow the language and the time zone', async ({ app }) => {
  await setLunchAlert(app);

  await app.moveTo('Pacific/Honolulu');
  await app.tap('Back');
  await app.choose('日本語');
  await nextAlert(app).toMatchObject({
    at: '2027-01-07T23:30:00.000Z',
    title: expect.stringContaining('の記録がまだみたい'),
  });
});
