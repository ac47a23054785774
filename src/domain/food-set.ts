import type { Food, Portion } from './food';
import { intakeKcalOf, type Helping } from './food-entry';
import type { NumberRange } from './numbers';
import { mapNutrients, totalNutrient } from './nutrients';
import { nutrientsOf } from './serving';

export const DISH_SERVINGS: NumberRange = { min: 1, max: 50, decimals: 1 };

/** Foods kept under one name. A meal logs each of them; a dish logs a share of their sum. */
export interface FoodSet {
  id: number;
  name: string;
  /** How many servings a dish makes. `null` for a meal. */
  servings: number | null;
  helpings: readonly Helping[];
}

export const kindOfSet = ({ servings }: Pick<FoodSet, 'servings'>) =>
  servings === null ? 'meal' : 'dish';

/**
 * One serving of a dish. It has no weight, since cooking changes that, and a nutrient is unknown
 * if it is for any ingredient.
 */
export function dishPortion(
  helpings: readonly Helping[],
  servings: number,
  label: string,
): Portion {
  const ingredients = helpings.map(nutrientsOf);

  return {
    label,
    grams: null,
    kcal: intakeKcalOf(helpings) / servings,
    ...mapNutrients((key) => {
      const { grams, isPartial } = totalNutrient(ingredients, key);
      return grams === null || isPartial ? null : grams / servings;
    }),
  };
}

/** A dish as a food, or a meal as one that stands for it in a search. */
export const foodOfSet = ({ id, name, servings, helpings }: FoodSet, label: string): Food => ({
  id: `set:${id}`,
  name,
  brand: null,
  source: 'custom',
  origin: null,
  portions: [dishPortion(helpings, servings ?? 1, label)],
});
