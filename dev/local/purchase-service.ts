import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import type { PurchaseService } from '../../src/platform/backend/purchase-service';

/** Remembers each key's order apart from the diary, as the backend does. */
export interface Ledger {
  getItem(name: string): string | null | undefined | Promise<string | undefined>;
  setItem(name: string, orderId: string): unknown;
}

const entryOf = (key: string) => `order:${bytesToHex(sha256(hexToBytes(key)))}`;

/** Completes a purchase on the device, with no network. */
export const localPurchaseService = (ledger: Ledger): PurchaseService => ({
  async buy(key, { idempotencyKey, confirm }) {
    const orderId = `local-${idempotencyKey}`;
    if (!(await confirm(orderId))) return { orderId, status: 'PENDING' };

    await ledger.setItem(entryOf(key), orderId);
    return { orderId, status: 'COMPLETED' };
  },

  async restore(key) {
    const orderId = await ledger.getItem(entryOf(key));
    return orderId ? [{ orderId, status: 'COMPLETED' }] : [];
  },
});
