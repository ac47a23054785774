import { useQuery } from '@tanstack/react-query';
import type { Database } from '../../core/db/database';
import type { Draft } from '../../core/db/draft';
import { attachBarcode } from '../../core/foods/barcode-store';
import { idsOf, type Food } from '../../core/foods/food';
import { foodOfCustom, type CustomFood } from '../../core/own-foods/custom-food';
import { deleteCorrection, saveCorrection } from '../../core/own-foods/store/corrections';
import { saveCustomFood } from '../../core/own-foods/store/custom-foods';
import { setFavourite } from '../../core/own-foods/store/favourites';
import { saveFoodSet } from '../../core/own-foods/store/food-sets';
import {
  OWN_FOOD_TABLES,
  readOwnFoods,
  removeCustomFood,
  removeFoodSet,
} from '../../core/own-foods/store/own-foods';
import { useMessages } from '../../i18n/language-context';
import { readOptions, useDiary, useWrite } from '../live/diary';

export function useOwnFoodsQuery() {
  const diary = useDiary();
  const { oneServing } = useMessages().food;

  return readOptions(diary, {
    key: ['ownFoods', oneServing],
    tables: OWN_FOOD_TABLES,
    read: (db) => readOwnFoods(db, oneServing),
  });
}

export function useIsFavourite(food: Food): boolean {
  const { data } = useQuery(useOwnFoodsQuery());
  return idsOf(food).some((id) => data?.favouriteIds.includes(id));
}

const saveWithBarcode = (diary: Database, draft: Draft<CustomFood>, barcode?: string) =>
  diary.transaction(async (tx) => {
    const food = foodOfCustom({ ...draft, id: await saveCustomFood(tx, draft) });
    if (barcode) await attachBarcode(tx, barcode, food.id);
    return food;
  });

export const useSaveCustomFood = () => useWrite(saveWithBarcode);
export const useDeleteCustomFood = () => useWrite(removeCustomFood);
export const useSaveFoodSet = () => useWrite(saveFoodSet);
export const useDeleteFoodSet = () => useWrite(removeFoodSet);
export const useSetFavourite = () => useWrite(setFavourite);
export const useSaveCorrection = () => useWrite(saveCorrection);
export const useDeleteCorrection = () => useWrite(deleteCorrection);
