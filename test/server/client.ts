import { randomBytes } from 'node:crypto';

export async function send(server, path, init?) {
  const response = await fetch(server.url + path, init);
  return { status: response.status, headers: response.headers, body: await response.json() };
}

export const search = (server, parameters, headers?) =>
  send(server, `/foods/search?${new URLSearchParams(parameters)}`, { headers });

/** The purchase requests of someone with a new key. */
export function buyer(key = randomBytes(16).toString('hex')) {
  const headers = { Authorization: `Bearer ${key}`, 'Content-Type': 'application/json' };

  return {
    key,
    headers,
    orders: async (server) => (await send(server, '/purchases', { headers })).body,
    confirm: (server, orderId) =>
      send(server, `/purchases/${orderId}/confirm`, { method: 'POST', headers }),
    order: (server, idempotencyKey = 'first', body = '{"productId":"semi-premium"}') =>
      send(server, '/purchases', {
        method: 'POST',
        headers: { ...headers, 'Idempotency-Key': idempotencyKey },
        body,
      }),
  };
}
