import { scratchBackend } from '../../scripts/scratch-backend';
import { buyer, search, send } from './client';

const LIMIT = { RATE_LIMIT_PER_MINUTE: '2' };

let backend;

beforeEach(async () => {
  backend = await scratchBackend();
});
afterEach(() => backend?.remove());

const searchAs = (server, address) => search(server, { q: 'a' }, { 'X-Forwarded-For': address });

test('instances share one count, whatever address a client claims', async () => {
  const [one, two] = await Promise.all([backend.serve(LIMIT), backend.serve(LIMIT)]);
  await searchAs(one, '192.0.2.1');
  expect((await searchAs(two, '192.0.2.2')).status).toBe(200);

  const refusal = await searchAs(one, '192.0.2.3');
  expect(refusal).toMatchObject({ status: 429, body: { error: 'Too Many Requests' } });
  expect(Number(refusal.headers.get('Retry-After'))).toBeGreaterThan(0);

  expect((await send(one, '/health')).status).toBe(200);
  expect((await buyer().order(one)).status).toBe(201);
});

test('behind a trusted proxy, each client has a count of its own', async () => {
  const server = await backend.serve({ ...LIMIT, TRUSTED_PROXIES: 'loopback' });
  const clients = [
    ['192.0.2.1', '::ffff:192.0.2.1', '198.51.100.9, 192.0.2.1'],
    ['2001:db8:0:1::1', '2001:db8:0:1::2', '2001:db8:0:1:ffff::3'],
    ['unknown', 'x'.repeat(5000), '127.0.0.1'],
  ];

  for (const spellings of clients) {
    const statuses = [];
    for (const address of spellings) statuses.push((await searchAs(server, address)).status);

    expect(statuses).toEqual([200, 200, 429]);
  }
});
