import { isCompleted, orderSchema, SEMI_PREMIUM } from '../../core/purchases/purchase';
import { request } from './http-request';
import type { PurchaseService } from './purchase-service';

const bearer = (key: string) => ({ Authorization: `Bearer ${key}` });

export const httpPurchaseService = (baseUrl: string): PurchaseService => ({
  async buy(key, { idempotencyKey, confirm }) {
    const order = await request(`${baseUrl}/purchases`, orderSchema, {
      method: 'POST',
      headers: {
        ...bearer(key),
        'Content-Type': 'application/json',
        'Idempotency-Key': idempotencyKey,
      },
      body: JSON.stringify({ productId: SEMI_PREMIUM }),
    });
    if (order.status !== 'PENDING' || !(await confirm(order.orderId))) return order;

    return request(
      `${baseUrl}/purchases/${encodeURIComponent(order.orderId)}/confirm`,
      orderSchema.refine(isCompleted),
      { method: 'POST', headers: bearer(key) },
    );
  },

  restore: (key) => request(`${baseUrl}/purchases`, orderSchema.array(), { headers: bearer(key) }),
});
