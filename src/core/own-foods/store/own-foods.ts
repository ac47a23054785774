import type { Database, Statements } from '../../db/database';
import { readAttachments } from '../../foods/barcode-store';
import { customFoodId } from '../custom-food';
import { setFoodId } from '../food-set';
import { currentSets, ownFoodsOf, type FoodRecords } from '../own-foods';
import { readCorrections } from './corrections';
import { deleteCustomFood, readCustomFoods } from './custom-foods';
import { readFavouriteIds } from './favourites';
import { deleteFoodSet, readFoodSets, saveFoodSet } from './food-sets';
import { readOnlineFoods } from './kept-foods';

/** The tables that `readOwnFoods` uses. */
export const OWN_FOOD_TABLES = [
  'customFoods',
  'foodSets',
  'foodSetHelpings',
  'onlineFoods',
  'favouriteFoods',
  'foodBarcodes',
  'foodCorrections',
] as const;

async function readRecords(db: Statements): Promise<FoodRecords> {
  const [customFoods, foodSets, onlineFoods, favouriteIds, attachments, corrections] =
    await Promise.all([
      readCustomFoods(db),
      readFoodSets(db),
      readOnlineFoods(db),
      readFavouriteIds(db),
      readAttachments(db),
      readCorrections(db),
    ]);
  return { customFoods, foodSets, onlineFoods, favouriteIds, attachments, corrections };
}

export const readOwnFoods = async (db: Statements, servingLabel: string) =>
  ownFoodsOf(await readRecords(db), servingLabel);

/** Once a food is deleted, the meals that have it are left with their copies, so these must be its last. */
async function settleSetsWith(db: Database, foodId: string) {
  for (const set of currentSets(await readRecords(db))) {
    if (set.helpings.some((helping) => helping.foodId === foodId)) await saveFoodSet(db, set);
  }
}

export const removeCustomFood = (db: Database, id: number) =>
  settleSetsWith(db, customFoodId({ id })).then(() => deleteCustomFood(db, id));

export const removeFoodSet = (db: Database, id: number) =>
  settleSetsWith(db, setFoodId({ id })).then(() => deleteFoodSet(db, id));
