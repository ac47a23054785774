import { randomUUID } from 'node:crypto';
import type { Pool } from 'pg';
import sql from 'sql-template-tag';
import { z } from 'zod';
import type { Order } from '../../src/core/purchases/purchase';

const ORDER = sql`id AS "orderId", status, product_id AS "productId", created_at AS "createdAt"`;

const orderIdSchema = z.guid();

export const isOrderId = (text: string) => orderIdSchema.safeParse(text).success;

interface OrderRequest {
  keyHash: Buffer;
  idempotencyKey: string;
  productId: string;
}

/**
 * Gives the order that this request gave before, or else the key's live one, or else a new one. It
 * is a single statement, so the unique indexes settle any race.
 */
export async function placeOrder(pool: Pool, { keyHash, idempotencyKey, productId }: OrderRequest) {
  const newId = randomUUID();

  // DO UPDATE changes nothing, but unlike DO NOTHING it returns the row that won.
  const { rows } = await pool.query<Order>(sql`
    WITH repeated AS (
      SELECT orders.* FROM order_requests JOIN orders ON id = order_id
      WHERE order_requests.key_hash = ${keyHash} AND idempotency_key = ${idempotencyKey}
    ), placed AS (
      INSERT INTO orders (id, key_hash, product_id)
      SELECT ${newId}, ${keyHash}, ${productId} WHERE NOT EXISTS (TABLE repeated)
      ON CONFLICT (key_hash, product_id) WHERE status <> 'REFUNDED'
      DO UPDATE SET status = orders.status
      RETURNING *
    ), noted AS (
      INSERT INTO order_requests SELECT key_hash, ${idempotencyKey}, id FROM placed
      ON CONFLICT DO NOTHING
    )
    SELECT ${ORDER} FROM (TABLE repeated UNION ALL TABLE placed) AS found`);

  return { order: rows[0], isNew: rows[0]?.orderId === newId };
}

/** Completes the order if it is pending, and gives it as it then stands. */
export async function completeOrder(pool: Pool, keyHash: Buffer, orderId: string) {
  const { rows } = await pool.query<Order>(sql`
    UPDATE orders SET status = CASE status WHEN 'PENDING' THEN 'COMPLETED' ELSE status END
    WHERE id = ${orderId} AND key_hash = ${keyHash}
    RETURNING id AS "orderId", status`);
  return rows[0];
}

export async function listOrders(pool: Pool, keyHash: Buffer) {
  const { rows } = await pool.query<Order>(sql`
    SELECT ${ORDER} FROM orders WHERE key_hash = ${keyHash} ORDER BY created_at`);
  return rows;
}

/** Refunds the order if it is completed, and gives it as it then stands. */
export async function refundOrder(pool: Pool, orderId: string) {
  const { rows } = await pool.query<Order>(sql`
    UPDATE orders SET status = CASE status WHEN 'COMPLETED' THEN 'REFUNDED' ELSE status END
    WHERE id = ${orderId}
    RETURNING ${ORDER}`);
  return rows[0];
}
