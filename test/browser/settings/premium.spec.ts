import { buyer } from '../../server/client';
import { expect, test } from '../support/backend';
import { buySemiPremium, confirmPurchase } from '../support/premium';

const UNLOCKED = 'Semi-premium is unlocked';

async function launchToPremium(app, backend) {
  await backend.openApp();
  await app.openSetting('Semi-premium');
}

const statusesIn = async (backend) =>
  (await backend.query('SELECT status FROM orders')).map(({ status }) => status);

test('without a backend, the local version completes a purchase that lasts', async ({ app }) => {
  await app.open(undefined, '&sample=1');
  await buySemiPremium(app);
  await app.page.reload();
  await app.openSetting('Semi-premium');

  await expect(app.text(UNLOCKED)).toBeVisible();
});

test('a purchase is cancelled, then made, then refunded', async ({ app, backend, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await launchToPremium(app, backend);
  await app.tap('Buy semi-premium');
  await app.answer('Cancel');
  await expect(app.text('Purchase not completed')).toBeVisible();

  await confirmPurchase(app);
  await app.tap('Copy code');
  await expect(app.text('Copied')).toBeVisible();
  const code = await app.page.evaluate(() => navigator.clipboard.readText());
  const [{ orderId }] = await buyer(code.replaceAll('-', '')).orders(backend);
  await expect(app.text(orderId)).toBeVisible();

  await app.setOffline(true);
  await backend.run('refund', orderId);
  await expect(app.text(UNLOCKED)).toBeVisible();

  await app.setOffline(false);
  await expect(app.text('Your purchase was refunded')).toBeVisible();
  expect(await statusesIn(backend)).toEqual(['REFUNDED']);
});

test('a slow backend leaves a purchase pending until the next launch', async ({ app, backend }) => {
  await app.page.route('**/confirm', () => undefined, { times: 1 });
  await launchToPremium(app, backend);
  await confirmPurchase(app);
  await expect(app.text('The purchase is pending')).toBeVisible();
  expect(await statusesIn(backend)).toEqual(['PENDING']);

  await launchToPremium(app, backend);
  await expect(app.text(UNLOCKED)).toBeVisible();
  expect(await statusesIn(backend)).toEqual(['COMPLETED']);
});

test('a restore code brings a purchase to a new phone', async ({ app, backend }) => {
  const oldPhone = buyer();
  await oldPhone.confirm(backend, (await oldPhone.order(backend)).body.orderId);
  await launchToPremium(app, backend);
  await app.tap('Restore purchase');

  for (const [code, outcome] of [
    [oldPhone.key.slice(1), 'A restore code has 32 characters'],
    ['0'.repeat(32), 'This code has no purchase to restore'],
    [oldPhone.key.toUpperCase().replace(/..../g, '$& '), UNLOCKED],
  ]) {
    await app.type('Restore code', code);
    await app.tap('Restore purchase');
    await expect(app.text(outcome)).toBeVisible();
  }
});
