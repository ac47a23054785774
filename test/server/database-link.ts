import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** A way to the database that can be cut, which to a server is the same as a restart. */
export async function databaseLink(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = [];
  let isUp = true;

  const relay = createServer((socket) => {
    if (!isUp) return socket.destroy();

    sockets.push(socket);
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () => undefined);
  });
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${relay.address().port}` }).href,
    mend: () => (isUp = true),
    cut() {
      isUp = false;
      for (const socket of sockets) socket.destroy();
    },
  };
}
