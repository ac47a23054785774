import { intakeKcalOf, type Helping } from '../entries/food-entry';
import type { Food, Portion } from '../foods/food';
import { nutrientsOf } from '../foods/serving';
import { roundTo, type NumberRange } from '../numbers/numbers';
import { mapNutrients, totalNutrient } from '../nutrients/nutrients';

export const DISH_SERVINGS: NumberRange = { min: 1, max: 50, decimals: 1 };
export const DISH_GRAMS: NumberRange = { min: 10, max: 20_000, decimals: 1 };

/** Foods kept under one name. A meal logs each of them; a dish logs a share of their sum. */
export interface FoodSet {
  id: number;
  name: string;
  /** How many servings a dish makes. `null` for a meal. */
  servings: number | null;
  /** What a whole dish weighs, if that was given. Cooking makes it differ from its ingredients. */
  cookedGrams?: number | null;
  helpings: readonly Helping[];
}

export const kindOfSet = ({ servings }: Pick<FoodSet, 'servings'>) =>
  servings === null ? 'meal' : 'dish';

/** One serving of a dish, or all of a meal. A nutrient is unknown if it is for any ingredient. */
export function portionOfSet(set: Omit<FoodSet, 'id' | 'name'>, label: string): Portion {
  const { helpings, cookedGrams } = set;
  const servings = set.servings ?? 1;
  const ingredients = helpings.map(nutrientsOf);

  return {
    label,
    grams: cookedGrams ? roundTo(cookedGrams / servings, DISH_GRAMS.decimals) : null,
    kcal: intakeKcalOf(helpings) / servings,
    ...mapNutrients((key) => {
      const { grams, isPartial } = totalNutrient(ingredients, key);
      return grams === null || isPartial ? null : grams / servings;
    }),
  };
}

/** A dish as a food, or a meal as one that stands for it in a search. */
export const foodOfSet = (set: FoodSet, label: string): Food => ({
  id: `set:${set.id}`,
  name: set.name,
  brand: null,
  source: 'custom',
  origin: null,
  portions: [portionOfSet(set, label)],
});
