import type { Order } from '../../core/purchases/purchase';

interface PurchaseAttempt {
  /** The same for each retry, so that a lost reply cannot make a second order. */
  idempotencyKey: string;
  /** Whether the user agrees to the order. Without that it stays pending. */
  confirm: (orderId: string) => boolean | Promise<boolean>;
}

/** Orders belong to a purchase key. A failure rejects with a `BackendError`. */
export interface PurchaseService {
  /** Creates an order for semi-premium and, once it is confirmed, completes it. */
  buy(key: string, attempt: PurchaseAttempt): Promise<Order>;
  /** All of the key's orders, as they stand now. */
  restore(key: string): Promise<Order[]>;
}
