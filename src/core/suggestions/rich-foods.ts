import { amountIn } from '../entries/nutrient-total';
import type { Food } from '../foods/food';
import { kcalOf } from '../foods/serving';
import type { NutrientKey } from '../nutrients/nutrients';
import { isLimited } from '../nutrition/choices';
import { usualHelping } from './plates';

const MAX_RICH_FOODS = 6;

/** Added to each food's kcal, so that a leaf of lettuce does not win by having none. */
const KCAL_HANDICAP = 150;

/** What is limited is ranked by the serving. What is wanted is ranked by what it costs in kcal. */
export function richestIn(key: NutrientKey, foods: readonly Food[]) {
  return foods
    .map((food) => {
      const helping = usualHelping(food);
      const amount = amountIn(helping, key) ?? 0;
      const richness = isLimited(key) ? amount : amount / (kcalOf(helping) + KCAL_HANDICAP);
      return { food, helping, amount, richness };
    })
    .filter(({ amount }) => amount > 0)
    .sort((a, b) => b.richness - a.richness)
    .slice(0, MAX_RICH_FOODS)
    .sort((a, b) => b.amount - a.amount);
}
