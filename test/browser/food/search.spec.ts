import { expect, test } from '../support/diary';

test.beforeEach(async ({ app }) => {
  await app.startLogging();
  await app.tap('Add food');
});

/** They follow the first rows, ahead of any task of this priority. */
const lowerRowsDrawn = ({ page }) =>
  page.evaluate(() => scheduler.postTask(() => null, { priority: 'background' }));

/** Goes by way of the opening list, so that what is read afterwards answers this query. */
async function resultsOf(app, query) {
  await app.search('');
  await expect(app.text('Everyday foods')).toBeVisible();
  await app.search(query);
  await expect(app.text('Everyday foods')).toBeHidden();
  await lowerRowsDrawn(app);

  return (await app.button(/kcal$/).allInnerTexts()).slice(0, 8);
}

test('hiragana, katakana and half-width give the same list', async ({ app }) => {
  const results = await resultsOf(app, 'らーめん');

  expect(results[0]).toMatch(/ramen/i);
  expect(await resultsOf(app, 'ラーメン')).toEqual(results);
  expect(await resultsOf(app, 'ﾗｰﾒﾝ')).toEqual(results);
});

test('search syntax is plain text', async ({ app }) => {
  expect(await resultsOf(app, '牛丼 (')).toEqual(await resultsOf(app, '牛丼'));

  for (const query of ['"', '100%', 'a*', 'NOT']) {
    await resultsOf(app, query);
    await expect(app.button(/kcal$/).or(app.text('No food matches that')).first()).toBeVisible();
  }
});

test('ばなな gives the fruit first', async ({ app }) => {
  expect((await resultsOf(app, 'ばなな'))[0]).toMatch(/^Banana\n/);
});

test('a food that is not found is made from the query, and then found by its reading', async ({
  app,
}) => {
  await app.search('祖母謹製');
  await app.tap('Create a custom food');
  await expect(app.field('Name')).toHaveValue('祖母謹製');
  await app.type('Calories', '180');
  await app.type('Kana reading', 'そぼきんせい');
  await app.save();
  await app.tap('Close');

  expect((await resultsOf(app, 'ソボキン'))[0]).toContain('祖母謹製');
});

test('the rows of a long list never show under a short one that follows it', async ({ app }) => {
  await app.searchFoods('うどん');
  await lowerRowsDrawn(app);

  const seenBeside = await app.page.evaluateHandle(() => {
    const seen = new Set();

    new MutationObserver(() => {
      const labels = [...document.querySelectorAll('[role=button][aria-label*="kcal"]')]
        .filter((row) => !row.ariaLabel.startsWith('Period'))
        .filter((row) => row.checkVisibility() && row.getBoundingClientRect().top < innerHeight)
        .map((row) => row.ariaLabel.split(', ')[0]);
      if (labels.includes('Add 4,321 kcal')) labels.forEach((label) => seen.add(label));
    }).observe(document, { subtree: true, childList: true, attributes: true });
    return seen;
  });
  await app.search('4321');

  await expect(app.button('Add 4,321 kcal')).toBeVisible();
  expect(await seenBeside.evaluate((seen) => [...seen])).toEqual(['Add 4,321 kcal']);
});
