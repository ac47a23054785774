import { expect } from '@playwright/test';

/** Buys from the Semi-premium screen. */
export async function confirmPurchase(app) {
  await app.tap('Buy semi-premium');
  await app.answer('Confirm');
}

/** Starts wherever the tabs are showing, and ends on Settings. */
export async function buySemiPremium(app) {
  await app.openSetting('Semi-premium');
  await confirmPurchase(app);
  await expect(app.text('Semi-premium is unlocked')).toBeVisible();
  await app.tap('Back');
}
