import { clamp, roundTo, type NumberRange } from '../numbers/numbers';
import type { NutrientKey } from '../nutrients/nutrients';
import { partsOf, withParts } from './dish-parts';
import { findPortion, isBareWeight, type Food, type Portion } from './food';

export type AmountUnit = 'portion' | 'gram';

export const QUANTITY: Record<AmountUnit, NumberRange> = {
  portion: { min: 0.1, max: 20, decimals: 3 },
  gram: { min: 1, max: 5000, decimals: 1 },
};

/** How much of a food was eaten: a number of portions or, if the portion has a weight, grams. */
export interface Serving {
  portion: Portion;
  unit: AmountUnit;
  quantity: number;
}

export function portionCount({ portion, unit, quantity }: Serving): number {
  if (unit === 'portion') return quantity;
  if (portion.grams === null) throw new Error('A portion with no weight cannot be served in grams');

  return quantity / portion.grams;
}

/** Whole, so that the rows on a screen always add up to their total. */
export const kcalOf = (serving: Serving) =>
  roundTo(serving.portion.kcal * portionCount(serving), 0);

/** In the nutrient's own unit, or `null` if the food has no figure for it. */
export function nutrientIn(serving: Serving, key: NutrientKey): number | null {
  const figure = serving.portion[key];
  return figure === undefined ? null : figure * portionCount(serving);
}

export function gramsOf({ portion, unit, quantity }: Serving): number | null {
  if (unit === 'gram') return quantity;
  return portion.grams === null ? null : roundTo(portion.grams * quantity, QUANTITY.gram.decimals);
}

export const oneOf = (portion: Portion): Serving => ({ portion, unit: 'portion', quantity: 1 });

/** The same amount counted in grams, where the portion has a weight. */
export function inGrams(serving: Serving): Serving {
  const grams = gramsOf(serving);
  if (grams === null) return serving;

  const { min, max } = QUANTITY.gram;
  return { portion: serving.portion, unit: 'gram', quantity: clamp(grams, min, max) };
}

/** What logging a food starts from. */
export function usualServing({ portions: [portion] }: Food): Serving {
  return isBareWeight(portion) ? inGrams(oneOf(portion)) : oneOf(portion);
}

/** The portion that grams are counted by where theirs has gone, as 100 g gives way to a spoonful. */
const weighedPortionOf = ({ portions }: Food) => portions.find(({ grams }) => grams !== null);

/** An earlier amount with the figures that the food has now, if it can still be served so. */
export function servingAgain(food: Food, { portion: copy, unit, quantity }: Serving) {
  const parted = partsOf(food, copy);
  const same = parted ? withParts(food, parted.whole, parted.choices) : findPortion(food, copy);
  const portion = same ?? (unit === 'gram' ? weighedPortionOf(food) : undefined);

  return portion && (unit === 'portion' || portion.grams !== null)
    ? { portion, unit, quantity }
    : null;
}
