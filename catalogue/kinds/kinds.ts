import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';
import { z } from 'zod';
import { MENU_CATEGORIES } from '../../src/core/catalogue/menu-category';

const kindSchema = z.strictObject({
  category: z.enum(MENU_CATEGORIES),
  isDrunk: z.boolean().default(false),
  /** On a pack it comes before the flavour, as in おにぎり 唐揚げ. */
  leadsName: z.boolean().default(false),
  /** What one serving is counted in, where such food is sold by the serving. */
  counter: z.enum(['個', '本', '缶', '食', 'パック']).optional(),
  packCounter: z.enum(['袋', 'パック']).default('パック'),
  /** The most grams or millilitres that one person finishes at a sitting. */
  maxSitting: z.number(),
  /** A larger pack is opened for several meals, even if the label gives its figures. */
  isUsedInParts: z.boolean().default(false),
  /** What is taken from a pack that is larger. */
  helping: z.enum(['glass', 'cerealBowl', 'smallBowl', 'snackBowl', 'plate', 'spoon']).optional(),
  /** Every pack of it is larger, whoever makes it. */
  isMeasuredOut: z.boolean().default(false),
  isEatenByPiece: z.boolean().default(false),
  /** The least and the most that 100 g can hold, unless it is sold both dried and ready. */
  kcalPer100g: z.tuple([z.number(), z.number()]).optional(),
  /** The most kcal in 100 g that it has without a flavour. */
  maxPlainKcal: z.number().default(Infinity),
  words: z.string().transform((words) => words.split(' ')),
});

export type Kind = z.infer<typeof kindSchema>;

export const KINDS: readonly Kind[] = Object.values(
  z
    .record(z.string(), kindSchema)
    .parse(parse(readFileSync(path.join(__dirname, 'kinds.yaml'), 'utf8'))),
);

export const UNKNOWN_KIND = kindSchema.parse({ category: 'other', maxSitting: 150, words: '' });
