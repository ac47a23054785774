import { z } from 'zod';
import {
  BASIC_NUTRIENTS,
  knownFigures,
  mapNutrients,
  nutrientRange,
  NUTRIENTS,
  type NutrientKey,
} from '../../../src/core/nutrients/nutrients';
import { hasKanji } from '../../../src/core/search/words/fold';
import type { Place } from '../../checks/input-error';
import { FOOD_CODE } from '../fndds/food-code';
import { FOOD_NUMBER } from '../mext/food-number';

const text = z.string().trim().min(1);
const grams = z.number().positive();

/** A basic nutrient is written even if it is unknown, as `null`, so that none is forgotten. */
function figure(key: NutrientKey, maxGrams: number) {
  const max = NUTRIENTS[key].unit === 'g' ? maxGrams : nutrientRange(key).max;
  const written = z.number().min(0).max(max).nullable();
  return BASIC_NUTRIENTS.includes(key) ? written : written.optional();
}

const nutrientsUpTo = (max: { kcal: number; grams: number }) =>
  z
    .strictObject({
      kcal: z.number().min(0).max(max.kcal),
      ...mapNutrients((key) => figure(key, max.grams)),
    })
    .transform((listed) => ({ kcal: listed.kcal, ...knownFigures((key) => listed[key]) }));

const portion = z.strictObject({ ja: text, en: text, usual: z.boolean().default(false) });

const withOneUsual = <Portion extends { usual: boolean }>(each: z.ZodType<Portion>) =>
  z
    .array(each)
    .refine(
      (portions) => portions.filter(({ usual }) => usual).length === 1,
      'mark exactly one portion with `usual: true`',
    );

const namedFood = z
  .strictObject({
    ja: text,
    reading: text.refine((reading) => !hasKanji(reading), 'expected kana').optional(),
    en: text,
    also: z.array(text).default([]),
    keywords: z.array(text).default([]),
    products: z.array(text).default([]),
    staple: z.boolean().default(false),
  })
  .refine(({ ja, reading }) => reading !== undefined || !hasKanji(ja), {
    path: ['ja'],
    error: 'a name with kanji needs a `reading`',
  });

const weighedFood = namedFood.safeExtend({
  portions: withOneUsual(portion.extend({ grams })),
  raw: z.literal(true).optional(),
});

const citedFood = weighedFood.safeExtend({
  per100g: nutrientsUpTo({ kcal: 900, grams: 100 }),
  more: z.strictObject(mapNutrients((key) => figure(key, 100).optional())).optional(),
});

/** `more` only continues `per100g` on a second line. */
const withMore = <Food extends z.infer<typeof citedFood>>(food: Food): Food => ({
  ...food,
  per100g: { ...food.per100g, ...knownFigures((key) => food.more?.[key]) },
});

const mextFood = citedFood
  .safeExtend({
    mext: z.string('expected five digits in quotes').regex(FOOD_NUMBER),
  })
  .transform(withMore);

const fnddsFood = citedFood
  .safeExtend({
    fndds: z.string('expected eight digits in quotes').regex(FOOD_CODE),
  })
  .transform(withMore);

const recipe = z.strictObject({
  ingredientsG: z.record(text, grams),
  waterG: grams.default(0),
  absorbedOilG: grams.default(0),
  cookedG: grams,
  mixedDrink: z.boolean().default(false),
});

const dish = weighedFood.safeExtend({ recipe });

const menuItem = namedFood.safeExtend({
  brand: text,
  menuName: text.optional(),
  source: z.httpUrl('expected the address of the page that gives the figures'),
  asOf: z.string('expected a month such as 2026-07').regex(/^\d{4}-(0[1-9]|1[0-2])$/),
  portions: withOneUsual(
    portion.extend({ grams: grams.optional(), figures: nutrientsUpTo({ kcal: 3000, grams: 400 }) }),
  ),
});

/** The kinds of entry, each under the field that only it has. */
export const ENTRY_SCHEMAS = { mext: mextFood, fndds: fnddsFood, recipe: dish, brand: menuItem };

type Listed<Schema> = z.infer<Schema> & { key: string; place: Place };

export type Recipe = z.infer<typeof recipe>;
export type WeighedEntry = Listed<typeof mextFood | typeof fnddsFood | typeof dish>;
export type MenuItem = Listed<typeof menuItem>;
export type Entry = WeighedEntry | MenuItem;

/** The project's own foods by key, in the order of their files. */
export type FoodList = ReadonlyMap<string, Entry>;
