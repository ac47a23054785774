import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv, { type Options } from 'sirv';

export const EXPORT_DIR = path.join(__dirname, '../dev/dist');

/** Serves what `npm run export:web` wrote, on a free loopback port. */
export async function serveWebExport(options?: Options) {
  const server = createServer(sirv(EXPORT_DIR, { etag: true, ...options }));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    close: () => server.close().closeAllConnections(),
  };
}
