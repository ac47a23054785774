import { sum } from '../../../src/core/numbers/numbers';
import {
  isKnownForDish,
  knownFigures,
  type NutrientKey,
  type Nutrients,
} from '../../../src/core/nutrients/nutrients';
import { InputError } from '../../checks/input-error';
import type { FoodList, Recipe, WeighedEntry } from './entry';

/** The food of the list that `absorbedOilG` is counted as. */
const FRYING_OIL = 'vegetable-oil';

/** No way of cooking drives off more than half of a dish's weight, so less than this is a typo. */
const MIN_YIELD = 0.5;

function partsOf({ ingredientsG, absorbedOilG }: Recipe): [key: string, grams: number][] {
  const ingredients = Object.entries(ingredientsG);
  return absorbedOilG > 0 ? [...ingredients, [FRYING_OIL, absorbedOilG]] : ingredients;
}

/**
 * What 100 g of a food holds as it is eaten. Cooking changes only water and alcohol, so a dish's
 * ingredients' nutrients are spread over its cooked weight. An ingredient may be a dish itself.
 */
export function per100gOf(
  entry: WeighedEntry,
  list: FoodList,
  usedBy: readonly WeighedEntry[] = [],
): Nutrients {
  if ('per100g' in entry) return entry.per100g;

  const fault = (cause: string) => new InputError(entry.place, `${entry.key}: ${cause}`);
  if (usedBy.includes(entry)) throw fault('the dish is an ingredient of itself');

  const { cookedG, waterG, mixedDrink } = entry.recipe;
  const parts = partsOf(entry.recipe).map(([key, grams]) => {
    const ingredient = list.get(key);
    if (!ingredient) throw fault(`the list has no ingredient ${key}`);
    if ('brand' in ingredient) throw fault(`${key} is a chain's item, not an ingredient`);
    return { grams, per100g: per100gOf(ingredient, list, [...usedBy, entry]) };
  });

  const rawG = Math.ceil(sum(parts.map((part) => part.grams)) + waterG);
  if (cookedG > rawG || cookedG < rawG * MIN_YIELD) {
    throw fault(`${rawG} g of ingredients, water and oil cannot cook to ${cookedG} g`);
  }

  const blend = (key: keyof Nutrients) =>
    sum(parts.map(({ grams, per100g }) => grams * (per100g[key] ?? 0))) / cookedG;

  const kcalOf = (some: typeof parts) => sum(some.map((part) => part.grams * part.per100g.kcal));

  function figureOf(key: NutrientKey) {
    if (key === 'alcoholG' && !mixedDrink) return 0;

    const unmeasured = parts.filter((part) => !(key in part.per100g));
    const knownPercent = 100 * (1 - kcalOf(unmeasured) / kcalOf(parts));
    return unmeasured.length === 0 || isKnownForDish(key, knownPercent) ? blend(key) : null;
  }

  return { kcal: blend('kcal'), ...knownFigures(figureOf) };
}
