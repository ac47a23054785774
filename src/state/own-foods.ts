import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Database } from '../db/database';
import { attachBarcode } from '../db/diary/barcodes';
import { deleteCustomFood, saveCustomFood } from '../db/diary/custom-foods';
import { setFavourite } from '../db/diary/favourites';
import { deleteFoodSet, saveFoodSet } from '../db/diary/food-sets';
import { readOwnFoods } from '../db/diary/own-foods';
import { foodOfCustom, type CustomFood } from '../domain/custom-food';
import type { Draft } from '../domain/draft';
import { useMessages } from '../i18n/language-context';
import { diaryKey, useDiary, useUndoableDelete, useWrite } from './diary';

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
