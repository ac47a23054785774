import { z } from 'zod';

/** Both of a phone's clocks: the one that its user can set, and the one that stops while it sleeps. */
export const momentSchema = z.object({ wallMs: z.number(), uptimeMs: z.number() });

export type Moment = z.infer<typeof momentSchema>;

/** Time that has passed for certain. A lower uptime means that the phone was restarted. */
export const awakeMs = (since: Moment, now: Moment) =>
  now.uptimeMs < since.uptimeMs ? now.uptimeMs : now.uptimeMs - since.uptimeMs;

/** Time passed, sleep included. Setting the clock back cannot make it less than the time awake. */
export const elapsedMs = (since: Moment, now: Moment) =>
  Math.max(now.wallMs - since.wallMs, awakeMs(since, now));
