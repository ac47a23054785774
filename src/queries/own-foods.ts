import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Database } from '../core/db/database';
import type { Draft } from '../core/db/draft';
import { attachBarcode } from '../core/foods/barcode-store';
import { foodOfCustom, type CustomFood } from '../core/own-foods/custom-food';
import { deleteCustomFood, saveCustomFood } from '../core/own-foods/store/custom-foods';
import { setFavourite } from '../core/own-foods/store/favourites';
import { deleteFoodSet, saveFoodSet } from '../core/own-foods/store/food-sets';
import { readOwnFoods } from '../core/own-foods/store/own-foods';
import { useMessages } from '../i18n/language-context';
import { diaryKey, useDiary, useUndoableDelete, useWrite } from './live/diary';

function useOwnFoodsQuery() {
  const diary = useDiary();
  const { oneServing } = useMessages().food;

  return queryOptions({
    queryKey: diaryKey(['ownFoods', oneServing]),
    queryFn: () => readOwnFoods(diary, oneServing),
  });
}

/** Gives a way to await them through the cache, so that a keystroke does not read them again. */
export function useGetOwnFoods() {
  const queryClient = useQueryClient();
  const query = useOwnFoodsQuery();

  // While observed, a food that a write left alone keeps its object, and with it its folded text.
  useQuery({ ...query, notifyOnChangeProps: [] });
  return () => queryClient.query(query);
}

export function useIsFavourite(foodId: string): boolean {
  return useQuery(useOwnFoodsQuery()).data?.favouriteIds.includes(foodId) ?? false;
}

const saveWithBarcode = (diary: Database, draft: Draft<CustomFood>, barcode?: string) =>
  diary.transaction(async (tx) => {
    const food = foodOfCustom({ ...draft, id: await saveCustomFood(tx, draft) });
    if (barcode) await attachBarcode(tx, barcode, food.id);
    return food;
  });

export const useSaveCustomFood = () => useWrite(saveWithBarcode);
export const useDeleteCustomFood = () => useUndoableDelete(deleteCustomFood);
export const useSaveFoodSet = () => useWrite(saveFoodSet);
export const useDeleteFoodSet = () => useUndoableDelete(deleteFoodSet);
export const useSetFavourite = () => useWrite(setFavourite);
