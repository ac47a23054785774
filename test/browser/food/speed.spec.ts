import { expect, test } from '../support/diary';

const BARCODE = '4901234567894';

/**
 * Counts what reaches the page: each touch, and each run of typing into one field. Text goes to
 * whatever has the focus, so a field that had to be tapped first would fail the task.
 */
async function countActions({ page }, task) {
  const tally = await page.evaluateHandle(() => {
    const tally = { actions: 0, field: null };

    function count({ type, target }) {
      if (type !== 'input' || target !== tally.field) tally.actions += 1;
      tally.field = type === 'input' ? target : null;
    }

    for (const type of ['touchstart', 'input']) document.addEventListener(type, count, true);
    return tally;
  });

  await task(async (label, text) => {
    await expect(page.locator('input:focus')).toHaveAccessibleName(label);
    // react-native-web selects a field's text in a timer, which a machine's typing can beat.
    await page.waitForFunction(() => {
      const { selectionStart, selectionEnd, value } = document.activeElement;
      return selectionEnd - selectionStart === value.length;
    });
    await page.keyboard.type(text);
  });

  await expect(page.getByRole('tablist')).toBeVisible();
  return tally.evaluate(({ actions }) => actions);
}

test.beforeEach(({ app }) => app.start());

test('two foods are searched for and logged, one large and one as 150 g, in 6 actions', async ({
  app,
}) => {
  const actions = await countActions(app, async (type) => {
    await app.tap('Add food');
    await type('Search foods', '牛丼 大盛');
    await expect(app.button(/^Beef bowl.*Large/).first()).toBeVisible();
    await app.tap('Add Beef bowl');
    await type('Search foods', 'ごはん 150g');
    await app.tap('Rice, 150 g');
    await app.tap('Save');
  });

  expect(actions).toBe(6);
  await expect(app.card('Breakfast')).toContainText(/Beef bowl.*Large.*Rice150\sg234 kcal/);
});

test('two foods eaten before are logged in 4 actions, in the amounts last used', async ({
  app,
}) => {
  await app.logFoods(['ごはん 180g', 'Rice'], ['卵 2個', 'Egg']);
  await app.open('2027-01-10T08:30');

  const actions = await countActions(app, async () => {
    await app.tap('Add food');
    await app.tap('Add Rice');
    await app.tap('Add Egg');
    await expect(app.text('2 items')).toBeVisible();
    await app.tap('Done');
  });

  expect(actions).toBe(4);
  await expect(app.card('Breakfast')).toContainText(/Rice180\sg.*Egg2 medium/);
});

test('a dinner of five foods is logged in 3 actions', async ({ app }) => {
  const actions = await countActions(app, async (type) => {
    await app.tap('Add food');
    await type('Search foods', '夕食はご飯150g、味噌汁、焼き鮭と納豆、ビール2本');
    await expect(app.button(/^Beer, .* × 2/)).toBeVisible();
    await app.tap('Log 5 items');
  });

  expect(actions).toBe(3);
  await expect(app.card('Dinner')).toContainText(/Rice150\sg.*Miso soup.*salmon.*Natto.*Beer/);
});

test('a barcode and an amount are logged in 4 actions, even with the code typed', async ({
  app,
}) => {
  await app.scan(BARCODE);
  await app.tap('Natto');
  await app.save();
  await app.open('2027-01-10T08:30');

  const actions = await countActions(app, async (type) => {
    await app.tap('Scan a barcode');
    await type('Barcode number', BARCODE);
    await type('Quantity', '2');
    await app.tap('Save');
  });

  expect(actions).toBe(4);
  await expect(app.card('Breakfast')).toContainText(/Natto.*2 packs/);
});

test('bare kcal are logged in 3 actions', async ({ app }) => {
  const actions = await countActions(app, async (type) => {
    await app.tap('Add food');
    await type('Search foods', '350');
    await app.tap('Add 350 kcal');
  });

  expect(actions).toBe(3);
  await expect(app.figure('Intake')).toHaveText('Intake350');
});

test('today’s weight is logged in 3 actions', async ({ app }) => {
  const actions = await countActions(app, async (type) => {
    await app.tap('Log weight');
    await type('Weight', '59.4');
    await app.tap('Save');
  });

  expect(actions).toBe(3);
  await expect(app.cell('2027-01-07')).toHaveAccessibleName(/59.4 kg/);
});
