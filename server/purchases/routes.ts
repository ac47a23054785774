import type { FastifyRequest } from 'fastify';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { createHash } from 'node:crypto';
import { z } from 'zod';
import { isCompleted, SEMI_PREMIUM } from '../../src/core/purchases/purchase';
import { HttpError } from '../http-error';
import { rateLimit, type RouteOptions } from '../rate-limit';
import { completeOrder, isOrderId, listOrders, placeOrder } from './orders';

/** The key is 128 random bits, so its hash needs neither salt nor stretching. */
function keyHashOf({ headers }: FastifyRequest): Buffer {
  const key = /^Bearer +([0-9a-f]{32})$/i.exec(headers.authorization ?? '')?.[1];
  if (key) return createHash('sha256').update(key.toLowerCase()).digest();

  throw new HttpError(401, 'Send the purchase key as "Authorization: Bearer" and 32 hex digits.', {
    'WWW-Authenticate': 'Bearer',
  });
}

const newOrderSchema = {
  headers: z.looseObject({
    'idempotency-key': z.string('must be 1 to 255 ASCII characters').regex(/^[ -~]{1,255}$/),
  }),
  body: z.object({ productId: z.literal(SEMI_PREMIUM) }),
};

const confirmRoute: FastifyPluginCallbackZod<RouteOptions> = (app, { pool }) => {
  // It takes no body, but many clients label even an empty one, which the JSON parser would refuse.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, () => Promise.resolve());

  app.post<{ Params: { orderId: string } }>('/purchases/:orderId/confirm', async (request) => {
    const { orderId } = request.params;
    const order = isOrderId(orderId) && (await completeOrder(pool, keyHashOf(request), orderId));

    if (!order) throw new HttpError(404, 'This key has no such order.');
    if (!isCompleted(order)) throw new HttpError(409, 'This order was refunded.');
    return order;
  });
};

export const purchaseRoutes: FastifyPluginCallbackZod<RouteOptions> = (app, options) => {
  app.addHook('onRequest', rateLimit('purchases', options));
  app.addHook('onRequest', (request, _reply, next) => {
    // A missing key is the first thing to tell, whatever else is wrong.
    keyHashOf(request);
    next();
  });

  app.get('/purchases', (request) => listOrders(options.pool, keyHashOf(request)));

  app.post('/purchases', { schema: newOrderSchema }, async (request, reply) => {
    const { order, isNew } = await placeOrder(options.pool, {
      keyHash: keyHashOf(request),
      idempotencyKey: request.headers['idempotency-key'],
      productId: request.body.productId,
    });
    return reply.code(isNew ? 201 : 200).send(order);
  });

  app.register(confirmRoute, options);
};
