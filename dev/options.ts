import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

declare const process: { env: { EXPO_PUBLIC_BACKEND_URL?: string } };

const optionsSchema = z.object({
  /** Must be on this computer. Otherwise a link could send the purchase key anywhere. */
  backend: z
    .url({ hostname: /^(localhost|127\.0\.0\.1)$/, error: 'Write it as http://localhost:3000' })
    .optional()
    .transform((url) => url ?? process.env.EXPO_PUBLIC_BACKEND_URL),

  /** Renders no app and exposes the global `services`, for the contract tests. */
  bare: z.literal('').optional(),

  /** Where the clock starts, such as `2027-01-21T19:05`. */
  now: z
    .string()
    .transform((text) => parseISO(text))
    .pipe(z.date('Write it as 2027-01-21T19:05'))
    .optional(),

  /** Past onboarding, with a profile and a goal and nothing logged. */
  ready: z.literal('').optional(),

  /** A sample diary to open instead of the real one: the tour, or that many plain days. */
  sample: z
    .union(
      [z.literal('').transform(() => 'tour' as const), z.coerce.number().int().min(1).max(4000)],
      'Give a number of days',
    )
    .optional(),
});

export type Options = z.infer<typeof optionsSchema>;

/** Reads the options from the page's query string. */
export function parseOptions(search: string): Options {
  const parsed = optionsSchema.safeParse(Object.fromEntries(new URLSearchParams(search)));
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error));

  return parsed.data;
}
