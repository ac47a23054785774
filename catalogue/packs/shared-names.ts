// The order among the products of different brands that have one name.
import { groupBy, medianBy, sortBy } from 'es-toolkit';
import { TIER } from '../../src/core/search/ranking/rank';
import { DOUBT, PLACES } from '../../src/core/search/weights';
import type { CatalogueFood } from '../catalogue-food';
import { nameKey } from '../names/name-key';
import { ratioOf } from './pack';
import { isBasis } from './portions';

/** How far a serving is from the middle one, and how many it takes to have a middle. */
const ODD_SERVING = { minKcalRatio: 2.5, minKcalApart: 50, minGramsRatio: 2, minProducts: 5 };

const groupsByName = (foods: readonly CatalogueFood[]) =>
  Object.values(groupBy(foods, ({ name }) => `:${nameKey(name.ja ?? name.en ?? '')}`));

function withDoubt(
  foods: readonly CatalogueFood[],
  doubted: ReadonlySet<CatalogueFood>,
  doubt: number,
): CatalogueFood[] {
  return foods.map((food) =>
    doubted.has(food) ? { ...food, doubt: (food.doubt ?? 0) + doubt } : food,
  );
}

function oddServingsAmong(sameName: readonly CatalogueFood[]): CatalogueFood[] {
  // A drink has no weight, and comes in any size.
  const servings = sameName.flatMap((food) => {
    const [usual] = food.portions;
    if (food.tier !== TIER.product || !usual?.grams || isBasis(usual)) return [];
    return { food, kcal: usual.kcal, grams: usual.grams };
  });
  if (servings.length < ODD_SERVING.minProducts) return [];

  const typicalKcal = medianBy(servings, ({ kcal }) => kcal);
  const typicalGrams = medianBy(servings, ({ grams }) => grams);
  const odd = servings.filter(
    ({ kcal, grams }) =>
      Math.abs(kcal - typicalKcal) >= ODD_SERVING.minKcalApart &&
      ratioOf(kcal, typicalKcal) >= ODD_SERVING.minKcalRatio &&
      ratioOf(grams, typicalGrams) >= ODD_SERVING.minGramsRatio,
  );

  // A line has an order of its own.
  return odd
    .map(({ food }) => food)
    .filter(({ origin, lines }) => origin.publisher === 'openFoodFacts' && !lines);
}

/** The public may enter a slice or a family pack under the plain name of what others sell singly. */
export const withOddServingsBehind = (foods: readonly CatalogueFood[]) =>
  withDoubt(foods, new Set(groupsByName(foods).flatMap(oddServingsAmong)), DOUBT.oddServing);

/** Forty makers sell 木綿豆腐. Past the first few, they make way for other names. */
export function withRepeatsBehind(foods: readonly CatalogueFood[]): CatalogueFood[] {
  const likeliestFirst = sortBy(foods, ['tier', 'doubt', ({ brand }) => brand?.fame ?? Infinity]);
  const repeats = groupsByName(likeliestFirst).flatMap((same) => same.slice(PLACES.perName));

  return withDoubt(likeliestFirst, new Set(repeats), DOUBT.repeatedName);
}
