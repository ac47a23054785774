import { expect, test } from '../support/diary';

test.beforeEach(async ({ app }) => {
  await app.startLogging();
  await app.tap('Add food');
});

test('a meal’s foods are changed, swapped and removed, logged on the day named, and undone', async ({
  app,
}) => {
  await app.searchFoods('yesterday for dinner I had rice, a yogurt, natto and 2 eggs');
  await app.tap('Remove Natto');
  await app.tap(/^Next match for .*yogurt/i);
  await app.tap('Rice');
  await expect(app.find('dialog', 'Rice')).toContainText('Source:');
  await app.type('Quantity', '2');
  await app.tap('Done');
  await app.tap('Log 3 items');

  await expect(app.card('Dinner')).toContainText(/Rice2 bowls.*yogurt.*Egg2 medium/i);
  await app.tap('Undo');
  await expect(app.text('2 bowls')).toBeHidden();
});

test('what is in doubt or was not found stays in view until it is answered', async ({ app }) => {
  await app.searchFoods('yesterday I had rice, 30 eggs and zqxv');
  await expect(app.text('2 to check')).toBeVisible();
  await app.tap('Log 1 item');

  await app.choose('Favourites');
  await expect(app.text('No food matches that')).toBeVisible();
  await app.choose('All');
  await expect(app.text('is this amount right?')).toBeVisible();
  await expect(app.button('Remove Rice')).toBeHidden();
  await app.tap('Remove zqxv');
  await app.tap('That’s right');
  await app.tap('Log 1 item');

  await expect(app.card('Breakfast')).toContainText(/Rice1 bowl.*Egg1,500\sg/);
});

test('a removed food can be typed again, and no row passes over a typed day', async ({ app }) => {
  await app.searchFoods('rice, zqxv, natto');
  await app.tap('Remove Natto');
  await app.search('rice, zqxv, banana');
  await expect(app.button('Remove Banana')).toBeVisible();
  await app.search('rice, zqxv, banana, natto');
  await app.tap('Log 3 items');
  await expect(app.text('Added 3 items')).toBeVisible();
  await app.tap('Remove zqxv');

  await app.searchFoods('きのう カレー');
  await expect(app.button('Log 1 item')).toBeVisible();
  await expect(app.button('Add Curry rice')).toBeHidden();
});

test('words are not called unknown until they have been read as a meal', async ({ app, page }) => {
  const seen = await page.evaluateHandle(() => {
    const texts = [];
    new MutationObserver(() => texts.push(document.body.textContent)).observe(document.body, {
      subtree: true,
      childList: true,
    });
    return texts;
  });

  await app.searchFoods('150 g rice, miso soup, 2 eggs, a banana and a can of beer');
  await expect(app.button('Log 5 items')).toBeVisible();
  expect((await seen.jsonValue()).join()).not.toContain('No food matches that');

  await app.search('ぬぺぽぬぺぽ');
  await expect(app.text('No food matches that')).toBeVisible();
});

test('a set meal is logged with half its rice, and the entry takes that back', async ({ app }) => {
  await app.searchFoods('生姜焼き定食');
  await app.tap('Ginger pork set meal');
  await app.choose('Half the rice');
  await app.save();
  await app.tap(/^Ginger pork set meal, 1 meal, half the rice · 495/);
  await app.choose('No rice');
  await app.save();

  await expect(app.card('Breakfast')).toContainText(/1 meal, no rice · 395\sg/);
});
