// What a diner can leave of a dish, or ask more of, as its recipe has it.
import { DISH_PARTS, type DishPart } from '../../../src/core/foods/food';
import { sum } from '../../../src/core/numbers/numbers';
import { weighedPortion, type CatalogueFood } from '../../catalogue-food';
import type { FoodList, WeighedEntry } from './entry';
import { per100gOf } from './recipe';

type Ingredient = [key: string, grams: number];

const RICE = /^((sushi|brown|barley|multigrain|long-grain)-)?rice$/;
const NOODLES = /^(udon|soba|somen|chinese|steamed|okinawa|rice|reimen)-noodles$|^pasta$/;
const SIDE_SOUP = /^(miso-soup|clear-soup|egg-soup|wakame-soup|hot-sour-soup|tonjiru)$/;
const STOCK = /^(dashi|chicken-stock|noodle-broth|mentsuyu)$/;
const IN_STOCK = /-(base|sauce|paste|roux)$|miso$|^(salt|mirin|lard|chili-oil|milk|coconut-milk)$/;

/** Less stock than this is a sauce. */
const MIN_STOCK_G = 70;

/** The rest of a broth comes up with the noodles, which is why leaving it saves only so much salt. */
const LEFT_OF_BROTH = 0.65;

/** In less, the rice is the dish itself, as it is in a rice ball or a piece of sushi. */
const MIN_RICE_G = 160;

/** A dish that is built on another, as きつねうどん is on かけうどん, has that one's parts. */
function ingredientsOf([key, grams]: Ingredient, list: FoodList): Ingredient[] {
  const entry = list.get(key);
  const isPart = [RICE, NOODLES, SIDE_SOUP, STOCK].some((kind) => kind.test(key));
  if (!entry || isPart || !('recipe' in entry)) return [[key, grams]];

  const { ingredientsG, cookedG } = entry.recipe;
  const inside = Object.entries(ingredientsG).flatMap(([inner, innerG]) =>
    ingredientsOf([inner, (innerG * grams) / cookedG], list),
  );
  return inside.some(([inner]) => RICE.test(inner) || NOODLES.test(inner))
    ? inside
    : [[key, grams]];
}

const gramsOf = (ingredients: readonly Ingredient[]) => sum(ingredients.map(([, grams]) => grams));

function partsIn(ingredients: readonly Ingredient[]): Record<DishPart, Ingredient[]> {
  const those = (kind: RegExp) => ingredients.filter(([key]) => kind.test(key));
  const rice = gramsOf(those(RICE)) >= MIN_RICE_G ? those(RICE) : [];
  const hasBroth = those(NOODLES).length > 0 && gramsOf(those(STOCK)) >= MIN_STOCK_G;
  const broth = hasBroth ? [...those(STOCK), ...those(IN_STOCK)] : [];

  return {
    rice,
    // Beside rice, noodles without a broth are a garnish.
    noodles: rice.length === 0 || hasBroth ? those(NOODLES) : [],
    soup: [
      ...those(SIDE_SOUP),
      ...broth.map(([key, grams]): Ingredient => [key, grams * LEFT_OF_BROTH]),
    ],
  };
}

/** The parts of the usual portion, or `undefined` for a food that has none. */
export function dishPartsOf(entry: WeighedEntry, list: FoodList): CatalogueFood['parts'] {
  if (!('recipe' in entry)) return undefined;

  const usualG = entry.portions.find(({ usual }) => usual)?.grams ?? 0;
  const ingredients = ingredientsOf([entry.key, usualG], list);
  const parts = partsIn(ingredients.length > 1 ? ingredients : []);

  const portions = DISH_PARTS.filter((name) => parts[name].length > 0).map((name) => {
    const cookedG = gramsOf(parts[name]);
    const ingredientsG: Record<string, number> = {};
    for (const [key, grams] of parts[name]) ingredientsG[key] = (ingredientsG[key] ?? 0) + grams;

    const recipe = { ...entry.recipe, ingredientsG, cookedG, waterG: 0, absorbedOilG: 0 };
    return [
      name,
      weighedPortion({}, Math.round(cookedG), per100gOf({ ...entry, recipe }, list)),
    ] as const;
  });
  return portions.length > 0 ? Object.fromEntries(portions) : undefined;
}
