import { openPool } from '../database';
import { isOrderId, refundOrder } from '../purchases/orders';
import { readSettings } from '../settings';
import { runCommand } from './run';

runCommand(async () => {
  const [orderId, ...others] = process.argv.slice(2);
  if (!orderId || others.length > 0) throw new Error('Usage: npm run server:refund -- <orderId>');

  const pool = await openPool(readSettings().DATABASE_URL);
  const order = isOrderId(orderId) && (await refundOrder(pool, orderId));
  await pool.end();

  if (!order) throw new Error(`There is no order ${orderId}.`);
  if (order.status === 'PENDING') throw new Error(`Order ${orderId} was never completed.`);
  console.log(`Order ${orderId} is refunded.`);
});
