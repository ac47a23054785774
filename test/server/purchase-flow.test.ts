import { randomBytes } from 'node:crypto';
import { scratchBackend } from '../../scripts/scratch-backend';
import { BackendError } from '../../src/core/failures/backend-error';
import { buy, catchUp, restore } from '../../src/core/purchases/store/purchase-flow';
import { readIsPremium, readPendingPurchase } from '../../src/core/purchases/store/purchases';
import { backendClients } from '../../src/platform/backend/http-clients';
import { onboardedDiary } from '../support/sqlite';

const realFetch = fetch;
const UNKNOWN_KEY = '0'.repeat(32);

const FAULTS = {
  'is unreachable': () => Promise.reject(new TypeError('Network request failed')),
  'loses its reply': (...request) => realFetch(...request).then(FAULTS['is unreachable']),
  refuses: async () => new Response(null, { status: 429 }),
  'replies with a web page': async () => new Response('<html>'),
};

let backend, server;

beforeAll(async () => {
  backend = await scratchBackend();
  server = await backend.serve();
});
afterAll(() => backend?.remove());
afterEach(() => jest.restoreAllMocks());

const breakRequests = (pattern, fault) =>
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, init) => (pattern.test(url) ? fault : realFetch)(url, init));

async function newPhone() {
  const diary = await onboardedDiary();
  let key = null;
  const shop = {
    ...backendClients(`${server.url}/`),
    clock: { now: () => new Date() },
    randomBytes: (count) => new Uint8Array(randomBytes(count)),
    secrets: { read: async () => key, write: async (_, value) => (key = value) },
  };

  return {
    key: () => key,
    buy: (answer = true) => buy(diary, shop, async () => answer),
    restore: (typedKey?) => restore(diary, shop, typedKey),
    launch: () => catchUp(diary, shop),
    isPremium: () => readIsPremium(diary),
    pending: () => readPendingPurchase(diary),
    orders: () => shop.purchases.restore(key),
  };
}

async function premiumPhone() {
  const phone = await newPhone();
  expect(await phone.buy()).toBe(true);
  return phone;
}

test('a cancelled purchase grants nothing, and the next launch sends nothing', async () => {
  const phone = await newPhone();
  expect(await phone.buy(false)).toBe(false);

  const requests = jest.spyOn(globalThis, 'fetch');
  await phone.launch();

  expect(requests).not.toHaveBeenCalled();
  expect([await phone.isPremium(), await phone.pending()]).toEqual([false, null]);
});

describe.each(Object.entries(FAULTS))('when the backend %s', (_, fault) => {
  test('a confirmed purchase is pending until the next launch', async () => {
    const phone = await newPhone();
    const broken = breakRequests(/confirm$/, fault);
    await expect(phone.buy()).rejects.toThrow(BackendError);
    expect(await phone.isPremium()).toBe(false);

    broken.mockRestore();
    await phone.launch();

    expect([await phone.isPremium(), await phone.pending()]).toEqual([true, null]);
    expect(await phone.orders()).toMatchObject([{ status: 'COMPLETED' }]);
  });

  test('an unconfirmed purchase waits for the user', async () => {
    const phone = await newPhone();
    const broken = breakRequests(/purchases$/, fault);
    await expect(phone.buy()).rejects.toThrow(BackendError);

    broken.mockRestore();
    await phone.launch();
    expect(await phone.isPremium()).toBe(false);
    expect(await phone.pending()).toMatchObject({ confirmedOrderId: null });

    await phone.buy();
    expect(await phone.orders()).toMatchObject([{ status: 'COMPLETED' }]);
  });

  test('premium stays', async () => {
    const phone = await premiumPhone();
    breakRequests(/purchases/, fault);

    await expect(phone.launch()).rejects.toThrow(BackendError);
    expect(await phone.isPremium()).toBe(true);
  });
});

test('a backend that has forgotten the order does not take premium away', async () => {
  const phone = await premiumPhone();
  breakRequests(/purchases/, async () => Response.json([]));
  await phone.launch();

  expect(await phone.isPremium()).toBe(true);
});

test('a refund is learnt at the next launch, and cannot be restored', async () => {
  const phone = await premiumPhone();
  await backend.run('refund', (await phone.orders())[0].orderId);
  await phone.launch();

  expect([await phone.restore(), await phone.isPremium()]).toEqual([false, false]);
  expect([await phone.buy(), await phone.isPremium()]).toEqual([true, true]);
});

test('a new phone takes over the key only if it has a purchase', async () => {
  const [old, phone] = [await premiumPhone(), await newPhone()];

  expect([await phone.restore(UNKNOWN_KEY), phone.key()]).toEqual([false, null]);
  expect([await phone.restore(old.key()), phone.key()]).toEqual([true, old.key()]);
  expect(await phone.isPremium()).toBe(true);
});

test('no typed code replaces a key that has a purchase', async () => {
  const [phone, other] = [await premiumPhone(), await premiumPhone()];
  const ownKey = phone.key();
  await phone.restore(UNKNOWN_KEY);
  await phone.restore(other.key());

  expect([phone.key(), await phone.isPremium()]).toEqual([ownKey, true]);
});
