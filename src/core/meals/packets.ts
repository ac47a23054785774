// A maker's packet may bear the name of a dish that is mostly cooked at home.
import type { Food } from '../foods/food';
import { foodKindOf, type FoodKind } from '../foods/kinds/food-kind';

const COOKED_AT_HOME: readonly FoodKind[] = [
  'rice',
  'riceBowl',
  'friedRice',
  'sushi',
  'curry',
  'pasta',
  'stirFry',
  'hotpot',
  'gratin',
];

/** No helping of such a dish is this light. */
const MAX_MIX_G = 55;

export const isHomeDish = (name: string) => COOKED_AT_HOME.includes(foodKindOf(name));

/** Whether its figures are for the roux, the sauce or the dry grain of which the dish is made. */
export function isMixFor(dish: string, food: Food): boolean {
  const [{ id, grams }] = food.portions;
  const isLightHelping = /[食皿]分|人前/.test(id) && grams !== null && grams <= MAX_MIX_G;
  return food.brand !== null && isLightHelping && isHomeDish(dish);
}
