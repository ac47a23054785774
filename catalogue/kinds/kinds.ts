import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';
import { z } from 'zod';
import { MENU_CATEGORIES } from '../../src/core/catalogue/menu-category';

const range = z.tuple([z.number(), z.number()]);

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
  /** The household measure that is taken from a larger pack. It is always shown with its amount. */
  helping: z
    .strictObject({
      ja: z.string(),
      en: z.string(),
      size: z.number(),
      /** Left out where a gram is about a millilitre. */
      unit: z.enum(['g', 'ml']).optional(),
    })
    .optional(),
  /** Every pack of it is larger, whoever makes it. */
  isMeasuredOut: z.boolean().default(false),
  isEatenByPiece: z.boolean().default(false),
  /** A convenience store packs it one by one. */
  isSoldSingly: z.boolean().default(false),
  /** It is never made without salt, unless its name says so. */
  isSalted: z.boolean().default(false),
  /** The least and the most that 100 g can hold, unless it is sold both dried and ready. */
  kcalPer100g: range.optional(),
  /** Beyond these, 100 g of nothing with such a name can be, whether dried, light or a mix for it. */
  kcalLimits: range.optional(),
  /** The most kcal in 100 g that it has without a flavour. */
  maxPlainKcal: z.number().default(Infinity),
  /** Its words also name other foods' flavours, so a pack is of the kind only if 100 g has these. */
  onlyWith: z
    .strictObject({
      kcal: range.optional(),
      minSaltG: z.number().default(0),
      maxCarbG: z.number().default(Infinity),
      maxProteinG: z.number().default(Infinity),
      /** Allows more protein in what is as salty as soy sauce. */
      maxProteinPerSalt: z.number().default(0),
    })
    .prefault({}),
  words: z.string().transform((words) => words.split(' ')),
});

export type Kind = z.infer<typeof kindSchema>;

export const KINDS: readonly Kind[] = Object.values(
  z
    .record(z.string(), kindSchema)
    .parse(parse(readFileSync(path.join(__dirname, 'kinds.yaml'), 'utf8'))),
);

export const UNKNOWN_KIND = kindSchema.parse({ category: 'other', maxSitting: 150, words: '' });

/** A missing range allows any figure. */
export const isWithin = (figure: number, [least, most]: z.infer<typeof range> = [0, Infinity]) =>
  figure >= least && figure <= most;
