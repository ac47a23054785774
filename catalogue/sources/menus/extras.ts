import { TIER } from '../../../src/core/search/ranking/rank';
import { brandKey, type CatalogueFood } from '../../catalogue-food';
import { nameKey } from '../../names/name-key';

const EXTRA_TAG =
  /[(（].*(Topping|Catering|Your Own|Serves \d|Group|Family|トッピング|追加|ソースのみ|セットの一品)/;
const FILLED_FOOD = /^(.+) (?:Sandwich|Sub|Pizza)(?: \(|$)/;

const nameOf = ({ name }: CatalogueFood) => name.ja ?? name.en ?? '';
const fillingOf = (food: CatalogueFood) => FILLED_FOOD.exec(nameOf(food))?.[1];
const keyOf = ({ market, brand }: CatalogueFood, name = '') =>
  `${market}:${brandKey(brand)}:${nameKey(name)}`;

/** "Black Forest Ham" names a sandwich, but "Grilled Chicken" is mostly typed for the meat. */
const isDistinctive = (filling: string) => filling.split(' ').length >= 3;

/**
 * Puts toppings, trays and fillings behind what people order. A menu that has a Tuna Sandwich may
 * list its Tuna too, and whoever asks for the tuna there means the sandwich.
 */
export function withExtrasBehind(foods: readonly CatalogueFood[]): CatalogueFood[] {
  const names = new Set(foods.map((food) => keyOf(food, nameOf(food))));
  const fillings = new Set(foods.map((food) => keyOf(food, fillingOf(food))));

  return foods.map((food) => {
    if (EXTRA_TAG.test(nameOf(food)) || fillings.has(keyOf(food, nameOf(food)))) {
      return { ...food, tier: TIER.marginal };
    }
    const filling = fillingOf(food);
    if (!filling) return food;

    const goesByFilling = names.has(keyOf(food, filling)) || isDistinctive(filling);
    return goesByFilling ? { ...food, spellings: [filling] } : food;
  });
}
