import { z } from 'zod';
import { BASIC_NUTRIENTS, NUTRIENT_KEYS, type NutrientKey } from '../nutrients/nutrients';

/** Judged day by day, and listed in this order. */
export const DAILY_NUTRIENTS: readonly NutrientKey[] = [
  'proteinG',
  'fatG',
  'carbG',
  'netCarbG',
  'fibreG',
  'vegetablesG',
  'saltG',
  'alcoholG',
];

/** Vitamins and minerals are judged over a week, since one day says little. */
export const isWeekly = (key: NutrientKey) => !DAILY_NUTRIENTS.includes(key);
export const WEEKLY_NUTRIENTS = NUTRIENT_KEYS.filter(isWeekly);
export const LISTED_NUTRIENTS = [...DAILY_NUTRIENTS, ...WEEKLY_NUTRIENTS];

const LIMITED: readonly NutrientKey[] = ['fatG', 'carbG', 'netCarbG', 'saltG', 'alcoholG'];

/** People keep these under a limit, and try to get enough of the others. */
export const isLimited = (key: NutrientKey) => LIMITED.includes(key);

/** In the nutrient's own unit, in percent of the day's energy, or in grams for each kg of weight. */
export const BASES = ['amount', 'percent', 'perKg'] as const;
export type Basis = (typeof BASES)[number];

const bound = z.number().nonnegative().nullable();
const ownTargetSchema = z.object({ basis: z.enum(BASES), min: bound, max: bound });

/** A target set by hand. With neither end, the nutrient has no target. */
export type OwnTarget = z.infer<typeof ownTargetSchema>;

export const isSameTarget = (a?: OwnTarget, b?: OwnTarget) =>
  a?.basis === b?.basis && a?.min === b?.min && a?.max === b?.max;

const nutrientKey = z.enum(NUTRIENT_KEYS);

const schema = z.object({
  /** The nutrients that a day shows. */
  shown: z.array(nutrientKey).readonly(),
  own: z.partialRecord(nutrientKey, ownTargetSchema),
  /** Raises a woman's target for iron. Left `null`, her age decides. */
  menstruates: z.boolean().nullable(),
});

export type NutritionChoices = z.infer<typeof schema>;

export const DEFAULT_CHOICES: NutritionChoices = {
  shown: BASIC_NUTRIENTS,
  own: {},
  menstruates: null,
};

export const nutritionChoicesSchema = schema.catch(DEFAULT_CHOICES);

export const withShown = (choices: NutritionChoices, key: NutrientKey, isShown: boolean) => ({
  ...choices,
  shown: LISTED_NUTRIENTS.filter((each) => (each === key ? isShown : choices.shown.includes(each))),
});

/** `null` goes back to the reference intake. */
export function withOwnTarget(
  choices: NutritionChoices,
  key: NutrientKey,
  target: OwnTarget | null,
) {
  const others = Object.entries(choices.own).filter(([other]) => other !== key);
  return { ...choices, own: Object.fromEntries(target ? [...others, [key, target]] : others) };
}
