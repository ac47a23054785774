import type { Statements } from '../../db/database';
import type { Food } from '../../foods/food';
import { foodOfCustom } from '../custom-food';
import { foodOfSet } from '../food-set';
import { readCustomFoods } from './custom-foods';
import { readFavouriteIds } from './favourites';
import { readFoodSets } from './food-sets';
import { readOnlineFoods } from './online-foods';

/** The tables that `readOwnFoods` uses. */
export const OWN_FOOD_TABLES = [
  'customFoods',
  'foodSets',
  'foodSetHelpings',
  'onlineFoods',
  'favouriteFoods',
] as const;

/** A food that the user made, with the record by which it is edited. */
const editable = <Saved>(record: Saved, food: Food, reading = '') => ({ food, reading, record });

/**
 * Every food that the diary keeps, ready to be searched.
 * @param servingLabel Names one serving of a dish.
 */
export async function readOwnFoods(db: Statements, servingLabel: string) {
  const [customFoods, foodSets, online, favouriteIds] = await Promise.all([
    readCustomFoods(db),
    readFoodSets(db),
    readOnlineFoods(db),
    readFavouriteIds(db),
  ]);
  const sets = foodSets.map((set) => editable(set, foodOfSet(set, servingLabel)));

  return {
    custom: customFoods.map((each) => editable(each, foodOfCustom(each), each.reading)),
    dishes: sets.filter(({ record }) => record.servings !== null),
    meals: sets.filter(({ record }) => record.servings === null),
    online,
    favouriteIds,
  };
}

export type OwnFoods = Awaited<ReturnType<typeof readOwnFoods>>;
