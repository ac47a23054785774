import { expect, test } from '../support/diary';

test.use({ reducedMotion: 'no-preference' });

test('months turn by swipe, and one tap returns to today', async ({ app }) => {
  await app.start();
  await expect(app.cell('2027-01-11')).toHaveAccessibleName(/Coming of Age Day/);

  await app.swipe(320, 80);
  await expect(app.cell('2027-02-01')).toBeInViewport({ ratio: 1 });
  await app.tap('Today');
  await expect(app.cell('2027-01-07')).toBeInViewport({ ratio: 1 });

  // While the month still slides, the finger could land on a neighbour that is being redrawn.
  await app.spotOf(app.cell('2027-01-07'));
  await app.swipe(80, 320);
  await expect(app.cell('2026-12-01')).toBeInViewport({ ratio: 1 });
});

test('a swipe past the last month springs back', async ({ app }) => {
  await app.open('2050-12-07T08:30', '&sample=1');
  await expect(app.cell('2050-12-31')).toBeVisible();

  await app.swipe(320, 80);

  await expect(app.cell('2050-12-04')).toBeInViewport({ ratio: 1 });
  await expect(app.button('Dec 2050')).toBeVisible();
});

test('an entry moved to another month changes both, though they were drawn before', async ({
  app,
}) => {
  await app.startLogging();
  await app.logRice();
  await app.tap('Rice');
  await app.pickDate('Date', '2026-12-30');
  await app.save();

  await app.tab('Calendar');
  await expect(app.cell('2027-01-07')).not.toContainText('234');
  await app.tap('Previous month');
  await expect(app.cell('2026-12-30')).toContainText('234');
});

test('a moved weigh-in and a deleted walk leave their day, and Undo brings the walk back', async ({
  app,
}) => {
  await app.startLogging();
  await app.logWeight('59.2');
  await app.logWalk();

  await app.tap('Walking to work or school');
  await app.tap('Delete');
  await expect(app.figure('Exercise')).toHaveText('Exercise0');
  await app.tap('Undo');
  await expect(app.figure('Exercise')).toHaveText('Exercise124');

  await app.tap('Weight 59.2 kg');
  await app.pickDate('Date', '2026-12-30');
  await app.save();

  await app.tab('Calendar');
  await expect(app.cell('2027-01-07')).not.toContainText('59.2');
  await app.tap('Previous month');
  await expect(app.cell('2026-12-30')).toContainText('59.2');
});

test('dragging with a mouse turns the month without opening a day', async ({ app }) => {
  await app.start();

  await app.cell('2027-01-14').hover();
  await app.page.mouse.down();
  await app.page.mouse.move(150, 400, { steps: 8 });
  await app.page.mouse.up();

  await expect(app.cell('2027-02-01')).toBeVisible();
});

test('an entry from 400 days ago is reached by jumping to its month', async ({ app }) => {
  await app.startLogging('2025-12-03T12:00');
  await app.logRice();

  await app.open('2027-01-07T08:30');
  await app.tap('Jan 2027');
  await app.tap('2027');
  await app.choose('2025');
  await app.choose('Dec');
  await app.cell('2025-12-03').tap();

  await expect(app.card('Lunch')).toContainText('Rice');
});

test('the month’s summary counts neither today, nor gaps, nor incomplete days', async ({ app }) => {
  await app.startLogging();
  await app.logRice();
  await app.logWeight('59.2');

  await app.tap('Previous day');
  await app.logCustomFood('Feast', '1500');
  await app.logWalk();
  await app.logWeight('60');

  await app.tap('Previous day');
  await app.logCustomFood('Banquet', '2000');

  await app.tap('Previous day');
  await app.logRice();
  await app.find('switch', 'Mark as incomplete').tap();

  await app.tab('Calendar');
  await expect(app.cell('2027-01-04')).toHaveAccessibleName(/incomplete/);
  await expect(app.figure('Daily average')).toContainText('1,750 kcal');
  await expect(app.figure('Within target')).toContainText('1/2 days');
  await expect(app.figure('Weight change')).toContainText('−0.8 kg');
  await expect(app.text('4 days in a row!')).toBeVisible();
});

test.describe('on a small phone', () => {
  test.beforeEach(async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.open('2027-01-31T19:05', '&sample=31');
  });

  test('it shows the end of the month, with the main action still in view', async ({ app }) => {
    await expect(app.cell('2027-01-31')).toBeInViewport({ ratio: 1 });
    await expect(app.button('Add food')).toBeInViewport();
  });

  test('other months open at their top, and Today scrolls to its day', async ({ app }) => {
    await expect(app.cell('2027-01-31')).toBeInViewport({ ratio: 1 });

    for (const first of ['2026-12-01', '2026-11-01', '2026-10-01']) {
      await app.tap('Previous month');
      await expect(app.cell(first)).toBeInViewport({ ratio: 1 });
    }
    await app.tap('Today');
    await expect(app.cell('2027-01-31')).toBeInViewport({ ratio: 1 });

    await app.cell('2027-01-01').scrollIntoViewIfNeeded();
    await app.tap('Next month');
    await app.tap('Today');
    await expect(app.cell('2027-01-31')).toBeInViewport({ ratio: 1 });
  });
});
