import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { launch, scratchBackend } from '../../scripts/scratch-backend';
import { buyer, search, send } from './client';
import { databaseLink } from './database-link';
import { lockTable } from './table-lock';

let backend;

beforeAll(async () => {
  backend = await scratchBackend();
});
afterAll(() => backend?.remove());

test.each([
  [/^DATABASE_URL must be set to an address such as/, () => ({ DATABASE_URL: '' })],
  [/^DATABASE_URL must be set to an address such as/, () => ({ DATABASE_URL: 'diary' })],
  [
    /^Cannot use the database.*_missing/,
    (url) => ({ DATABASE_URL: url.replace(/diary_test_\w+/, '$&_missing') }),
  ],
  [/^TRUSTED_PROXIES must list/, (url) => ({ DATABASE_URL: url, TRUSTED_PROXIES: 'true' })],
  [/^PORT must be a whole number/, (url) => ({ DATABASE_URL: url, PORT: '70000' })],
])('a wrong setting stops the server with %s', async (message, settingsFor) => {
  expect(await launch(['serve'], settingsFor(backend.databaseUrl)).ended).toEqual({
    code: 1,
    output: expect.stringMatching(message),
  });
});

test('it answers 503 while the database is away, and recovers by itself', async () => {
  const link = await databaseLink(backend.databaseUrl);
  const server = await backend.serve({ DATABASE_URL: link.url });
  const user = buyer();
  const statuses = async () => {
    const requests = [send(server, '/health'), search(server, { q: 'rice' }), user.order(server)];
    return (await Promise.all(requests)).map(({ status }) => status);
  };

  expect(await statuses()).toEqual([200, 200, 201]);
  link.cut();
  expect(await statuses()).toEqual([503, 503, 503]);
  link.mend();
  expect(await statuses()).toEqual([200, 200, 200]);
});

test('it outlives a connection that breaks in the middle of a search', async () => {
  const link = await databaseLink(backend.databaseUrl);
  const server = await backend.serve({ DATABASE_URL: link.url });
  const lock = await lockTable(backend, 'food_terms');

  const reply = search(server, { q: 'rice' });
  await lock.untilWaiting(1);
  link.cut();
  await lock.release();

  expect((await reply).status).toBe(503);
  link.mend();
  expect((await search(server, { q: 'rice' })).status).toBe(200);
});

test('its log is JSON, without search text or keys', async () => {
  const server = await backend.serve();
  const user = buyer();
  await search(server, { q: 'private' });
  await search(server, { q: 'private', lang: 'private' });
  await send(server, '/foods/serch?q=private');
  await user.order(server, 'private', '{private');
  await user.confirm(server, user.key);

  const { output } = await server.stop();
  const lines = output.trim().split('\n').map(JSON.parse);

  expect(lines).toContainEqual(expect.objectContaining({ route: '/foods/search', status: 200 }));
  expect(output).toContain('Searches find nothing until `npm run server:load` is run.');
  expect(output).not.toMatch(new RegExp(`private|${user.key}`));
});

test('it finishes the request that is under way before it stops', async () => {
  const server = await backend.serve({ WORKERS: '2' });
  const order = request(`${server.url}/purchases`, {
    method: 'POST',
    headers: { ...buyer().headers, 'Idempotency-Key': 'a', Expect: '100-continue' },
  });
  await once(order, 'continue');

  const stopped = server.stop();
  // A connection that arrives just as the workers close is left unanswered until the server ends.
  const probe = () => send(server, '/health', { signal: AbortSignal.timeout(1000) });
  while (await probe().catch(() => false));
  const [response] = await once(order.end('{"productId":"semi-premium"}'), 'response');

  expect(response.statusCode).toBe(201);
  expect(await stopped).toMatchObject({ code: 0 });
});

test.each(['SIGTERM', 'SIGINT'])('%s to npm alone stops the server cleanly', async (signal) => {
  const env = { ...process.env, DATABASE_URL: backend.databaseUrl, PORT: '0', WORKERS: '1' };
  const npm = spawn('npm', ['run', '-s', 'server'], { env });
  const [url] = /http:[^"]+/.exec(await once(npm.stdout, 'data'));

  npm.kill(signal);

  expect(await once(npm, 'exit')).toEqual([0, null]);
  await expect(send({ url }, '/health')).rejects.toThrow();
});
