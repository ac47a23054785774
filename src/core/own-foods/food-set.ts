import { intakeKcalOf, type Helping } from '../entries/food-entry';
import { OWN_PORTION_ID, userFood, type Portion } from '../foods/food';
import { totalNutrient } from '../foods/serving';
import { roundTo, type NumberRange } from '../numbers/numbers';
import { knownFigures } from '../nutrients/nutrients';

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

  return {
    id: OWN_PORTION_ID,
    label,
    grams: cookedGrams ? roundTo(cookedGrams / servings, DISH_GRAMS.decimals) : null,
    kcal: intakeKcalOf(helpings) / servings,
    ...knownFigures((key) => {
      const { amount, isPartial } = totalNutrient(helpings, key);
      return amount === null || isPartial ? null : amount / servings;
    }),
  };
}

/** A dish is logged as this food. A meal becomes one only so that a search can find it. */
export const foodOfSet = (set: FoodSet, label: string) =>
  userFood(`set:${set.id}`, set.name, portionOfSet(set, label));
