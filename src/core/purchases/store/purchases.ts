import sql from 'sql-template-tag';
import type { Database, Statements } from '../../db/database';
import { SEMI_PREMIUM, type Order, type PendingPurchase } from '../purchase';

export async function readOrderId(db: Statements, status: 'completed' | 'refunded') {
  const [id] = await db.column<string>(sql`SELECT orderId FROM purchases WHERE status = ${status}`);
  return id ?? null;
}

export async function readIsPremium(db: Statements): Promise<boolean> {
  return (await db.first(sql`SELECT 1 FROM purchases WHERE status = 'completed'`)) !== null;
}

export const readPendingPurchase = (db: Statements) =>
  db.first<PendingPurchase>(sql`
    SELECT idempotencyKey, orderId AS confirmedOrderId FROM purchases WHERE status = 'pending'`);

export const beginPurchase = (db: Statements, idempotencyKey: string, at: Date) =>
  db.run(sql`
    INSERT INTO purchases (productId, idempotencyKey, status, at)
    VALUES (${SEMI_PREMIUM}, ${idempotencyKey}, 'pending', ${at.toISOString()})`);

export const confirmPurchase = (db: Statements, orderId: string) =>
  db.run(sql`UPDATE purchases SET orderId = ${orderId} WHERE status = 'pending'`);

/** An order that is not mentioned stays as it is, and a late reply cannot undo a refund. */
export async function recordOrders(db: Statements, orders: readonly Order[], at: Date) {
  for (const { orderId, status } of orders.filter((order) => order.status !== 'PENDING')) {
    await db.run(sql`
      INSERT INTO purchases (productId, orderId, status, at)
      VALUES (${SEMI_PREMIUM}, ${orderId}, ${status.toLowerCase()}, ${at.toISOString()})
      ON CONFLICT (orderId) DO UPDATE SET status = excluded.status WHERE status <> 'refunded'`);
  }
}

/** Records the final orders, and ends the pending purchase. */
export const settlePurchase = (db: Database, orders: readonly Order[], at: Date) =>
  db.transaction(async (tx) => {
    await recordOrders(tx, orders, at);
    await tx.run(sql`DELETE FROM purchases WHERE status = 'pending'`);
  });
