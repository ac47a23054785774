import { expect, test } from '../support/diary';

test('a first launch logs food while the catalogue is still being copied', async ({
  app,
  context,
}) => {
  let finishCopy;
  const copied = new Promise((resolve) => (finishCopy = resolve));
  await context.route(/catalogue.*\.db/, (route) => copied.then(() => route.continue()));

  await app.startLogging();
  await app.logCustomFood('Stew', '200');
  await app.tap('Add food');
  await app.addFound('350', '350 kcal');
  await expect(app.figure('Intake')).toHaveText('Intake550');

  await app.tap('Add food');
  await app.search('natto');
  await expect(app.text('Getting the food list ready')).toBeVisible();
  finishCopy();
  await expect(app.button('Add Natto').first()).toBeVisible();
  await expect(app.text('Getting the food list ready')).toBeHidden();
});
