import { expect, test } from '../support/diary';

test.beforeEach(({ app }) => app.startLogging());

test('a food says what it would leave, and the day leads to where a nutrient came from', async ({
  app,
}) => {
  await app.pickRice();
  await expect(app.figure('After this: 1,186 kcal left')).toContainText('Protein 46 g to go');
  await app.type('Quantity', '7');
  await expect(app.figure('After this: 218 kcal over')).toContainText('Carbs 159 g over');
  await app.type('Quantity', '2');
  await app.save();

  await app.tap('Nutrient balance');
  await expect(app.button('Fibre')).toHaveAccessibleName('Fibre, 4.5 g, Target 18 g or more');
  await app.tap('Fibre');
  await expect(app.figure('Rice')).toHaveAccessibleName('Rice, 4.5 g, 100%');
  await expect(app.text('Everyday foods rich in it')).toBeVisible();
});

test('a meal that is repeated keeps all its figures, and a finished day is judged', async ({
  app,
}) => {
  await app.logRice();
  await app.startLogging('2027-01-08T08:30');
  await app.tap(/^Same as yesterday/);
  await app.tap('Nutrient balance');
  await expect(app.button('Fibre')).toContainText('2.3 g');
  await expect(app.button('Protein')).not.toContainText('Low');

  await app.tap('Back');
  await app.tap('Previous day');
  await expect(app.button('Nutrient balance')).toHaveAccessibleName(/Protein, 3.8\sg, Low/);
});

test('one tap logs a suggestion, which fits, and Undo takes it back', async ({ app }) => {
  await app.logRice();
  await app.tap('Add food');
  await expect(app.button('Period')).toContainText('1,186 kcal left');
  await app.tap('What can I still eat?');
  await expect(app.text('You have 1,186 kcal left, and 350 g of vegetables to go')).toBeVisible();

  const first = app.button(/^Log .* kcal/).first();
  const [, kcal] = /(\d+) kcal/.exec(await first.innerText());
  await first.tap();
  await expect(app.text(`You have ${1186 - kcal} kcal left`)).toBeVisible();

  await app.tap('Undo');
  await expect(app.text('You have 1,186 kcal left')).toBeVisible();
});

test('a preset and a target by hand reach the day, which can also show kcal alone', async ({
  app,
}) => {
  await app.tap('Nutrient balance');
  await app.tap('Nutrient targets');
  await app.choose('Fewer carbs');
  await expect(app.button('Net carbs')).toContainText('70–130 g');

  await app.tap('Protein');
  await app.choose('g per kg of weight');
  await app.type('At least', '1,5');
  await app.type('Limit', '1');
  await expect(app.text('Make the limit higher')).toBeVisible();
  await app.type('Limit', '');
  await app.save();
  await expect(app.button('Protein')).toContainText('90 g or more');

  await app.tap('Shown on the day');
  for (const name of ['Protein', 'Fat', 'Net carbs', 'Salt']) await app.find('switch', name).tap();
  await app.tap('Close');
  await expect(app.button('Shown on the day')).toContainText('Only kcal');

  await app.startLogging();
  await expect(app.figure('Remaining')).toBeVisible();
  await expect(app.button('Nutrient balance')).toBeHidden();
});
