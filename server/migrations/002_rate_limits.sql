-- The columns are rate-limiter-flexible's. Unlogged, so that counting never waits for the disk.
CREATE UNLOGGED TABLE rate_limits (
  key text PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
