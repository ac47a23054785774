import { expect, test } from '../support/diary';

async function openSearch(app, days) {
  await app.open('2027-01-21T19:05', `&sample=${days}`);
  await app.tab('Search');
}

test('12. Past-entry search', async ({ app }) => {
  await app.start('2026-12-15T12:00');
  await app.logRice();
  await app.open('2027-01-07T08:30');
  await app.tab('Search');
  await app.search('rice');

  await expect(app.text('1 result')).toBeVisible();
  await expect(app.button('Rice')).toContainText('Dec 15');
  await app.tap('Rice');
  await expect(app.button('Tue, Dec 15')).toBeVisible();
  await expect(app.card('Lunch')).toContainText('Rice');
});

test('results follow what is logged while the tab is out of sight, by its reading', async ({
  app,
}) => {
  await app.start();
  await app.tab('Search');
  await app.search('ｺﾞﾊﾝ');
  await expect(app.text('Nothing found')).toBeVisible();

  await app.tab('Log');
  await app.logRice();
  await app.tap('Write a memo');
  await app.type('Notes', '炊きたてのご飯');
  await app.tap('Done');
  await app.tab('Search');
  await expect(app.text('2 results')).toBeVisible();

  await app.tap('Memo, 炊きたてのご飯');
  await expect(app.card('Memo')).toBeInViewport({ ratio: 1 });
  await app.tap('Delete this day');
  await app.answer('Delete');
  await app.tap('Back');
  await expect(app.text('Nothing found')).toBeVisible();
});

test('scrolling reaches a result from over 400 days ago', async ({ app }) => {
  await openSearch(app, 410);
  await app.search('curry');
  await expect(app.text('58 results')).toBeVisible();
  await app.text('58 results').hover();

  await expect(async () => {
    await app.page.mouse.wheel(0, 2000);
    await expect(app.button(/December 10, 2025$/)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
});

test('reused rows are read in the order shown, and a new query starts at the top', async ({
  app,
}) => {
  await openSearch(app, 410);
  await app.search('curry');
  await app.text('58 results').hover();
  await app.page.mouse.wheel(0, 700);
  await expect(app.text('58 results')).not.toBeInViewport();

  await expect(async () => {
    const tops = await app
      .button(/curry.*, 202\d$/i)
      .evaluateAll((rows) => rows.map((row) => row.getBoundingClientRect().top));
    expect(tops.length).toBeGreaterThan(8);
    expect(tops).toEqual(tops.toSorted((a, b) => a - b));
  }).toPass({ timeout: 10_000 });

  await app.search('rice');
  await expect(app.page.getByRole('heading', { name: /\d results$/ })).toBeInViewport();
});

test('dates narrow a search for an icon', async ({ app }) => {
  await openSearch(app, 60);
  await app.search('travel');
  await expect(app.text('2 results')).toBeVisible();

  await app.choose('30 days');
  await expect(app.text('1 result')).toBeVisible();

  await app.choose('Dates…');
  await app.pickDate(/^To /, '2026-12-10');
  await expect(app.text('Nothing matches in these dates.')).toBeVisible();
  await app.pickDate(/^From /, '2026-12-02');
  await expect(app.button('Memo')).toContainText('Dec 2');
});
