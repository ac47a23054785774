import { z } from 'zod';
import { CHARACTER_NAMES } from '../appearance/appearance';
import { countCharacters } from '../text/characters';

export const GREETING_MAX_LENGTH = 30;

export const LOCK_COLORS = [
  'navy',
  'grape',
  'berry',
  'cocoa',
  'forest',
  'charcoal',
  'sky',
  'lavender',
  'blossom',
  'apricot',
  'mint',
  'lemon',
] as const;

export type LockColor = (typeof LOCK_COLORS)[number];

export const DEFAULT_LOCK_DESIGN = { color: 'navy', character: null, greeting: '' } as const;

export const lockDesignSchema = z
  .object({
    color: z.enum(LOCK_COLORS),
    /** Until one is picked, the lock shows the diary's own character. */
    character: z.enum(CHARACTER_NAMES).nullable(),
    /** If empty, the lock shows a welcome in the app's language. */
    greeting: z.string().refine((text) => countCharacters(text) <= GREETING_MAX_LENGTH),
  })
  .catch(DEFAULT_LOCK_DESIGN);

export type LockDesign = z.infer<typeof lockDesignSchema>;
