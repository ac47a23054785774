import { z } from 'zod';

export const SEMI_PREMIUM = 'semi-premium';

/** An order as the backend sends it. Its status only ever moves forward through this list. */
export const orderSchema = z.object({
  orderId: z.string().min(1),
  status: z.enum(['PENDING', 'COMPLETED', 'REFUNDED']),
});

export type Order = z.infer<typeof orderSchema>;

export const isCompleted = ({ status }: Order) => status === 'COMPLETED';

/** A purchase that was begun on this phone and has no outcome yet. */
export interface PendingPurchase {
  idempotencyKey: string;
  /** `null` until the user has confirmed the order. */
  confirmedOrderId: string | null;
}
