import { bytesToHex } from '@noble/hashes/utils.js';
import type { PurchaseService } from '../../../platform/backend/purchase-service';
import type { Services } from '../../../platform/services';
import type { Database } from '../../db/database';
import { isCompleted } from '../purchase';
import { PURCHASE_KEY_BYTES } from '../purchase-key';
import {
  beginPurchase,
  confirmPurchase,
  readIsPremium,
  readPendingPurchase,
  recordOrders,
  settlePurchase,
} from './purchases';

export interface Shop extends Pick<Services, 'clock' | 'randomBytes' | 'secrets'> {
  purchases: PurchaseService;
}

const randomKey = ({ randomBytes }: Shop) => bytesToHex(randomBytes(PURCHASE_KEY_BYTES));

/** The key is in the keychain before the backend hears of it, so no order is left without one. */
async function createKey(shop: Shop) {
  const key = randomKey(shop);
  await shop.secrets.write('purchaseKey', key);
  return key;
}

async function begin(diary: Database, shop: Shop) {
  const idempotencyKey = randomKey(shop);
  await beginPurchase(diary, idempotencyKey, shop.clock.now());
  return { idempotencyKey, confirmedOrderId: null };
}

/**
 * Buys semi-premium, or goes on with the purchase that is pending, and tells whether it completed.
 * If the backend fails, this rejects and the purchase stays pending.
 */
export async function buy(diary: Database, shop: Shop, askUser: () => Promise<boolean>) {
  const key = (await shop.secrets.read('purchaseKey')) ?? (await createKey(shop));
  const pending = (await readPendingPurchase(diary)) ?? (await begin(diary, shop));

  const order = await shop.purchases.buy(key, {
    idempotencyKey: pending.idempotencyKey,
    async confirm(orderId) {
      const isConfirmed = orderId === pending.confirmedOrderId || (await askUser());
      if (isConfirmed) await confirmPurchase(diary, orderId);
      return isConfirmed;
    },
  });

  await settlePurchase(diary, [order], shop.clock.now());
  return isCompleted(order);
}

/**
 * Looks for a completed order, and tells whether there is one. The phone's own key is asked first,
 * so that a typed one replaces it only if it owns nothing.
 */
export async function restore(diary: Database, shop: Shop, typedKey?: string) {
  const ownKey = await shop.secrets.read('purchaseKey');

  for (const key of [ownKey, typedKey].filter((each) => typeof each === 'string')) {
    const orders = await shop.purchases.restore(key);
    if (!orders.some(isCompleted)) continue;

    if (key !== ownKey) await shop.secrets.write('purchaseKey', key);
    await settlePurchase(diary, orders, shop.clock.now());
    return true;
  }
  return false;
}

/**
 * Completes a purchase that the user confirmed, or learns of a refund. For someone who has bought
 * nothing it sends nothing.
 */
export async function catchUp(diary: Database, shop: Shop) {
  if ((await readPendingPurchase(diary))?.confirmedOrderId) {
    await buy(diary, shop, () => Promise.resolve(false));
    return;
  }

  const key = (await readIsPremium(diary)) && (await shop.secrets.read('purchaseKey'));
  if (key) await recordOrders(diary, await shop.purchases.restore(key), shop.clock.now());
}
