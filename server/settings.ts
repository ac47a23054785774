import { availableParallelism } from 'node:os';
import { z } from 'zod';

const DATABASE_URL_HELP =
  'must be set to an address such as postgres://user:password@localhost:5432/diary';

const wholeNumber = (min: number, max: number) =>
  z.coerce.number(`must be a whole number from ${min} to ${max}`).int().min(min).max(max);

const proxy = z.union(
  [z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list addresses or ranges, such as loopback,10.0.0.0/8',
);

const settingsSchema = z.object({
  DATABASE_URL: z.string(DATABASE_URL_HELP).regex(/^postgres(ql)?:\/\//),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(3000),
  WORKERS: wholeNumber(1, 64).default(Math.min(availableParallelism(), 4)),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, 1_000_000_000).default(300),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .pipe(z.array(proxy))
    .optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Reads the environment, in which an empty variable counts as unset. */
export function readSettings(): Settings {
  const given = Object.entries(process.env).filter(([, value]) => value);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (data) return data;

  throw new Error(
    error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join('\n'),
  );
}
