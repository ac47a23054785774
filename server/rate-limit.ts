import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { HttpError } from './http-error';

export interface RouteOptions {
  pool: Pool;
  perMinute: number;
}

/** One subscriber has a whole /64 of IPv6 addresses to choose from. */
function clientOf({ ip, socket }: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) return socket.remoteAddress ?? 'gone';

  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** A hook that counts each client's requests for a subject, across all instances. */
export function rateLimit(subject: string, { pool, perMinute }: RouteOptions) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: subject,
    points: perMinute,
    duration: 60,
    // A client that is known to be over its limit is turned away without troubling the database.
    inMemoryBlockOnConsumed: perMinute + 1,
  });

  return async (request: FastifyRequest) => {
    await limiter.consume(clientOf(request)).catch((outcome: unknown) => {
      if (!(outcome instanceof RateLimiterRes)) throw outcome;

      const seconds = Math.ceil(outcome.msBeforeNext / 1000);
      throw new HttpError(429, `Too many requests. Try again in ${seconds} s.`, {
        'Retry-After': seconds,
      });
    });
  };
}
