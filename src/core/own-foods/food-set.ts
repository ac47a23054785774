import { intakeKcalOf, type Helping } from '../entries/food-entry';
import { amountIn, totalNutrient } from '../entries/nutrient-total';
import { OWN_PORTION_ID, userFood, type Portion } from '../foods/food';
import { QUANTITY } from '../foods/serving';
import { roundTo, type NumberRange } from '../numbers/numbers';
import { isKnownForDish, knownFigures, type NutrientKey } from '../nutrients/nutrients';

export const DISH_SERVINGS: NumberRange = { min: 1, max: 50, decimals: 1 };
export const DISH_GRAMS: NumberRange = { min: 10, max: 20_000, decimals: 1 };
export const MEAL_TIMES: NumberRange = { min: 0.1, max: 10, decimals: 3 };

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

/** Alcohol that gives less of the energy than this is a cook's sake or wine, and boils off. */
const MIXED_DRINK_SHARE = 0.25;
const ALCOHOL_KCAL_PER_G = 7;

function amountInDish(helpings: readonly Helping[], key: NutrientKey): number | null {
  const { amount, knownPercent } = totalNutrient(helpings, key);
  const isWhole = helpings.every((helping) => amountIn(helping, key) !== null);
  if (amount === null || !(isWhole || isKnownForDish(key, knownPercent))) return null;
  if (key !== 'alcoholG') return amount;

  return amount * ALCOHOL_KCAL_PER_G < intakeKcalOf(helpings) * MIXED_DRINK_SHARE ? 0 : amount;
}

/** A meal's foods, in half or twice their amounts. */
export const timesOver = (helpings: readonly Helping[], times: number) =>
  helpings.map((helping) => {
    const quantity = helping.quantity * times;
    return { ...helping, quantity: roundTo(quantity, QUANTITY[helping.unit].decimals) || quantity };
  });

/** One serving of a dish, or all of a meal. */
export function portionOfSet(set: Omit<FoodSet, 'id' | 'name'>, label: string): Portion {
  const { helpings, cookedGrams } = set;
  const servings = set.servings ?? 1;

  return {
    id: OWN_PORTION_ID,
    label,
    grams: cookedGrams ? roundTo(cookedGrams / servings, DISH_GRAMS.decimals) : null,
    kcal: intakeKcalOf(helpings) / servings,
    ...knownFigures((key) => {
      const amount = amountInDish(helpings, key);
      return amount && amount / servings;
    }),
  };
}

export const setFoodId = ({ id }: Pick<FoodSet, 'id'>) => `set:${id}`;

/** A dish is logged as this food. A meal becomes one only so that a search can find it. */
export const foodOfSet = (set: FoodSet, label: string) =>
  userFood(setFoodId(set), set.name, portionOfSet(set, label));
