import cors from '@fastify/cors';
import fastify, {
  LogController,
  type FastifyError,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { Pool } from 'pg';
import { foodRoutes } from './foods/routes';
import { HttpError } from './http-error';
import { purchaseRoutes } from './purchases/routes';
import type { Settings } from './settings';

const BODY_LIMIT_BYTES = 1024;
const RECEIVE_TIMEOUT_MS = 10_000;
const RECEIVE_CHECK_MS = 1000;

/** Hands a client's fault on to Fastify's own handler. Any other cause is for the log alone. */
function handleError(error: FastifyError, request: FastifyRequest): never {
  if (error.statusCode && error.statusCode < 500) throw error;

  // Not the whole error, since PostgreSQL attaches the values of the failed row.
  request.log.error({ code: error.code, stack: error.stack }, 'request failed');
  throw new HttpError(503, 'The service is unavailable. Try again shortly.');
}

/** Unlike Fastify's own line, this leaves out the address, which holds the search text. */
function logRequest(request: FastifyRequest, reply: FastifyReply, next: () => void) {
  const { method, routeOptions } = request;
  const outcome = { status: reply.statusCode, durationMs: Math.round(reply.elapsedTime) };

  request.log.info({ method, route: routeOptions.url, ...outcome }, 'request completed');
  next();
}

export function createApp(pool: Pool, settings: Settings) {
  const routeOptions = { pool, perMinute: settings.RATE_LIMIT_PER_MINUTE };

  return fastify({
    logger: true,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUSTED_PROXIES,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: RECEIVE_TIMEOUT_MS,
    // Node gives a body the longer of its two timeouts, and by default looks only every 30 s.
    http: { headersTimeout: RECEIVE_TIMEOUT_MS, connectionsCheckingInterval: RECEIVE_CHECK_MS },
  })
    .setValidatorCompiler(validatorCompiler)
    .setErrorHandler(handleError)
    .addHook('onResponse', logRequest)
    .register(cors)
    .register(foodRoutes, routeOptions)
    .register(purchaseRoutes, routeOptions)
    .get('/health', async () => {
      await pool.query('SELECT 1');
      return { status: 'ok' };
    })
    .addHook('onClose', () => pool.end());
}
