import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { scratchBackend } from '../../scripts/scratch-backend';
import { search } from './client';
import { lockTable } from './table-lock';

/** Well over the server's 10 s, and under the 30 s between Node's checks by default. */
const PATIENCE_MS = 25_000;

let backend, server;

beforeAll(async () => {
  backend = await scratchBackend();
  server = await backend.serve();
});
afterAll(() => backend?.remove());

// These tests do little but wait, so they wait together.

test.concurrent.each([
  ['headers', 'GET /health HTTP/1.1\r\nHost: a\r\n'],
  [
    'body',
    `POST /purchases HTTP/1.1\r\nHost: a\r\nAuthorization: Bearer ${'a'.repeat(32)}\r\n` +
      'Content-Type: application/json\r\nContent-Length: 30\r\n\r\n{',
  ],
])('a request that stalls in its %s is turned away', async (_, start) => {
  const { hostname: host, port } = new URL(server.url);
  const socket = connect({ host, port, signal: AbortSignal.timeout(PATIENCE_MS) });
  socket.write(start);

  expect(await text(socket)).toMatch(/^HTTP\/1.1 408 /);
});

test.concurrent('a query that is given up on also stops in the database', async () => {
  const lock = await lockTable(backend, 'food_terms');

  try {
    expect((await search(server, { q: 'rice' })).status).toBe(503);
    await lock.untilWaiting(0);
  } finally {
    await lock.release();
  }
  expect((await search(server, { q: 'rice' })).status).toBe(200);
});
