// A chain publishes no recipes, but it sells its rice alone too, in the helping that its dishes have.
import { brandKey, weighedPortion, type CatalogueFood } from '../catalogue-food';

const RICE = /^(?:白?ごはん|ご飯|ライス)(?:単品)?$/;
const WITH_RICE = /(?:丼|めし|重|カレー|定食|弁当|膳)(?:（.*）)?$/;

/** Of cooked white rice, in Japan's food table. */
const CARB_SHARE = 0.371;

/** How many of its side orders a dish has, where not one. CoCo壱番屋 lists 150 g and serves 300. */
const HELPINGS: Partial<Record<string, number>> = { CoCo壱番屋: 2 };

/** With less of the dish's carbohydrate than this, or more than all, it is not the dish's rice. */
const MIN_SHARE_OF_CARB = 0.55;

function withRice(food: CatalogueFood, side: CatalogueFood | undefined): CatalogueFood {
  const [rice] = side?.portions ?? [];
  const dishCarbG = food.portions[0]?.carbG;
  if (!rice?.carbG || !dishCarbG || !WITH_RICE.test(food.name.ja ?? '')) return food;

  const helpings = HELPINGS[food.brand?.name.ja ?? ''] ?? 1;
  const carbG = rice.carbG * helpings;
  if (carbG > dishCarbG || carbG < dishCarbG * MIN_SHARE_OF_CARB) return food;

  const grams = Math.round(carbG / CARB_SHARE);
  return { ...food, parts: { rice: { ...weighedPortion({}, 100 * helpings, rice), grams } } };
}

/** The foods, with the rice of each chain's bowls and set meals as a part that can be left. */
export function withChainsRice(foods: readonly CatalogueFood[]): CatalogueFood[] {
  const sides = new Map(
    foods
      .filter(({ brand, name }) => brand?.kind === 'chain' && RICE.test(name.ja ?? ''))
      .toReversed()
      .map((side) => [brandKey(side.brand), side]),
  );
  return foods.map((food) => withRice(food, sides.get(brandKey(food.brand))));
}
