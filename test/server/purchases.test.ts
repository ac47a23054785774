import { localPurchaseService } from '../../dev/local/purchase-service';
import { scratchBackend } from '../../scripts/scratch-backend';
import { httpPurchaseService } from '../../src/platform/backend/http-purchase-service';
import { buyer, send } from './client';

let backend, one, two;

beforeAll(async () => {
  backend = await scratchBackend();
  [one, two] = await Promise.all([backend.serve(), backend.serve()]);
});
afterAll(() => backend?.remove());

async function completedOrder() {
  const user = buyer();
  const { orderId } = (await user.order(one)).body;
  await user.confirm(one, orderId);
  return { user, orderId };
}

test('an order is pending until it is confirmed, on whichever instance', async () => {
  const user = buyer();
  const created = await user.order(one);
  const { orderId } = created.body;
  expect(created).toMatchObject({ status: 201, body: { status: 'PENDING' } });

  for (const server of [two, one]) {
    expect((await user.confirm(server, orderId)).body).toEqual({ orderId, status: 'COMPLETED' });
  }
  expect(await user.order(two)).toMatchObject({ status: 200, body: { orderId } });
  expect(await buyer(user.key.toUpperCase()).orders(two)).toMatchObject([
    { orderId, productId: 'semi-premium', status: 'COMPLETED' },
  ]);
});

test.each([
  ['one Idempotency-Key', () => 'same'],
  ['a new Idempotency-Key each', (at) => `key-${at}`],
])('a race across two instances with %s yields one order', async (_, keyOf) => {
  const user = buyer();
  const replies = await Promise.all(
    Array.from({ length: 20 }, (_, at) => user.order(at % 2 ? one : two, keyOf(at))),
  );
  const orders = await user.orders(one);

  expect(orders).toHaveLength(1);
  expect(replies.map(({ body }) => body)).toEqual(Array(20).fill(orders[0]));
  expect(replies.filter(({ status }) => status === 201)).toHaveLength(1);
});

test('another key can neither see nor confirm an order', async () => {
  const [owner, other] = [buyer(), buyer()];
  const { orderId } = (await owner.order(one)).body;

  expect(await other.orders(one)).toEqual([]);
  expect((await other.confirm(one, orderId)).status).toBe(404);
  expect((await other.order(one)).body.orderId).not.toBe(orderId);
  expect(await owner.orders(one)).toMatchObject([{ status: 'PENDING' }]);
});

test('the key itself is not stored', async () => {
  const { user, orderId } = await completedOrder();
  const stored = await backend.query(
    'SELECT orders::text FROM orders UNION SELECT order_requests::text FROM order_requests',
  );

  expect(JSON.stringify(stored)).toContain(orderId);
  expect(JSON.stringify(stored)).not.toContain(user.key);
});

test('no repeat undoes a refund, but the product can be bought anew', async () => {
  const { user, orderId } = await completedOrder();
  await user.order(one, 'second');
  expect(await backend.run('refund', orderId)).toMatchObject({ code: 0 });

  expect((await user.confirm(two, orderId)).status).toBe(409);
  for (const key of ['first', 'second']) {
    expect((await user.order(two, key)).body).toMatchObject({ orderId, status: 'REFUNDED' });
  }
  await user.order(two, 'third');
  expect(await user.orders(one)).toMatchObject([{ status: 'REFUNDED' }, { status: 'PENDING' }]);
});

test('only a completed order can be refunded', async () => {
  const { orderId } = (await buyer().order(one)).body;

  expect(await backend.run('refund', 'nope')).toEqual({
    code: 1,
    output: 'There is no order nope.\n',
  });
  expect(await backend.run('refund', orderId)).toEqual({
    code: 1,
    output: `Order ${orderId} was never completed.\n`,
  });
});

test.each([
  ['no key', 401, /Bearer/, () => send(one, '/purchases')],
  ['a short key and a bad body', 401, /32 hex/, () => buyer('abc').order(one, 'a', '{')],
  ['no Idempotency-Key', 400, /idempotency-key/, () => buyer().order(one, '')],
  ['a long Idempotency-Key', 400, /255/, () => buyer().order(one, 'a'.repeat(256))],
  ['another product', 400, /productId/, () => buyer().order(one, 'a', '{"productId":"\\u0000"}')],
  ['broken JSON', 400, /JSON/, () => buyer().order(one, 'a', '{')],
  ['a large body', 413, /too large/, () => buyer().order(one, 'a', `"${'a'.repeat(5000)}"`)],
  ['a malformed order id', 404, /no such order/, () => buyer().confirm(one, "%00'")],
])('a request with %s gets %i and a reason', async (_, status, reason, request) => {
  expect(await request()).toMatchObject({
    status,
    body: { message: expect.stringMatching(reason) },
  });
});

const ledgerIn = (orders) => ({
  getItem: (name) => orders.get(name),
  setItem: (name, orderId) => orders.set(name, orderId),
});

test.each([
  ['the client', () => httpPurchaseService(one.url)],
  ['its stand-in', () => localPurchaseService(ledgerIn(new Map()))],
])('%s completes an order once it is agreed to, and restores it by its key', async (_, create) => {
  const { buy, restore } = create();
  const { key } = buyer();
  const attempt = (isAgreed) => buy(key, { idempotencyKey: 'first', confirm: () => isAgreed });

  const { orderId, status } = await attempt(false);
  const completed = { orderId, status: 'COMPLETED' };
  expect(status).toBe('PENDING');
  expect(await restore(key)).not.toContainEqual(completed);

  expect(await attempt(true)).toEqual(completed);
  expect(await restore(key)).toEqual([completed]);
  expect(await restore(buyer().key)).toEqual([]);
});
