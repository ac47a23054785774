import { z } from 'zod';
import { mapNutrients } from '../../src/domain/nutrients';
import { hasKanji } from '../../src/domain/search/fold';
import type { Place } from '../input-error';
import { FOOD_NUMBER } from '../mext/food-number';

const text = z.string().trim().min(1);
const grams = z.number().positive();

const portion = z.strictObject({ ja: text, en: text, grams, usual: z.boolean().default(false) });

const description = z
  .strictObject({
    ja: text,
    reading: text.refine((reading) => !hasKanji(reading), 'expected kana').optional(),
    en: text,
    also: z.array(text).default([]),
    keywords: z.array(text).default([]),
    staple: z.boolean().default(false),
    portions: z
      .array(portion)
      .refine(
        (portions) => portions.filter(({ usual }) => usual).length === 1,
        'mark exactly one portion with `usual: true`',
      ),
  })
  .refine(({ ja, reading }) => reading !== undefined || !hasKanji(ja), {
    path: ['ja'],
    error: 'a name with kanji needs a `reading`',
  });

const recipe = z.strictObject({
  ingredientsG: z.record(text, grams),
  waterG: grams.default(0),
  absorbedOilG: grams.default(0),
  cookedG: grams,
});

export const citedFoodSchema = description.safeExtend({
  mext: z.string('expected five digits in quotes').regex(FOOD_NUMBER),
  per100g: z.strictObject({
    kcal: z.number().min(0).max(900),
    ...mapNutrients(() => z.number().min(0).max(100).nullable()),
  }),
});

export const dishSchema = description.safeExtend({ recipe });

export type Recipe = z.infer<typeof recipe>;

export type Entry = z.infer<typeof citedFoodSchema | typeof dishSchema> & {
  key: string;
  place: Place;
};

/** The project's own foods by key, in the order of their files. */
export type FoodList = ReadonlyMap<string, Entry>;
