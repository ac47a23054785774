import { useQueryClient } from '@tanstack/react-query';
import { foodsById, searchFoods, stapleFoods } from '../db/catalogue/foods';
import type { Database } from '../db/database';
import { deleteCustomFood, readCustomFoods, saveCustomFood } from '../db/diary/custom-foods';
import { deleteFoodEntry, readRecentFoodIds, saveFoodEntry } from '../db/diary/food-entries';
import { foodOfCustom } from '../domain/custom-food';
import type { Food } from '../domain/food';
import { useLanguage } from '../i18n/language-context';
import { useGetCatalogue } from './catalogue';
import { diaryKey, useDiary, useDiaryQuery, useUndoableDelete, useWrite } from './diary';

const CUSTOM_FOODS_KEY = ['customFoods'];
const MAX_RECENT_FOODS = 12;

export const useCustomFoods = () => useDiaryQuery(CUSTOM_FOODS_KEY, readCustomFoods);

/** The catalogue and the user's own foods, as one. */
function useFoodShelf() {
  const language = useLanguage();
  const diary = useDiary();
  const queryClient = useQueryClient();
  const catalogue = useGetCatalogue();

  // Through the cache, so that a keystroke does not read and fold them all again.
  const customFoods = () =>
    queryClient.query({
      queryKey: diaryKey(CUSTOM_FOODS_KEY),
      queryFn: () => readCustomFoods(diary),
    });

  return {
    language,
    staples: async () => stapleFoods(await catalogue(), language),
    search: async (query: string) =>
      searchFoods(await catalogue(), query, { language, customFoods: await customFoods() }),

    async byId(ids: readonly string[]) {
      const bundled = await foodsById(await catalogue(), ids, language);
      const foods = [...bundled, ...(await customFoods()).map(foodOfCustom)];
      return ids.flatMap((id) => foods.find((food) => food.id === id) ?? []);
    },
  };
}

export interface FoodOffers {
  query: string;
  groups: readonly { kind: 'recent' | 'staples' | 'results'; foods: readonly Food[] }[];
}

/** What Add Food lists: the results of the query or, before there is one, the likeliest foods. */
export function useFoodOffers(query: string) {
  const shelf = useFoodShelf();

  async function readGroups(diary: Database): Promise<FoodOffers['groups']> {
    if (query !== '') return [{ kind: 'results', foods: await shelf.search(query) }];

    const [recentIds, staples] = await Promise.all([readRecentFoodIds(diary), shelf.staples()]);
    const shownIds = recentIds.slice(0, MAX_RECENT_FOODS);
    return [
      { kind: 'recent', foods: await shelf.byId(shownIds) },
      { kind: 'staples', foods: staples.filter(({ id }) => !shownIds.includes(id)) },
    ];
  }

  return useDiaryQuery(['foodOffers', shelf.language, query], async (diary) => ({
    query,
    groups: await readGroups(diary),
  }));
}

/** The portions in which a food comes today. There are none if it no longer exists. */
export function usePortionsOf(foodId: string | null) {
  const shelf = useFoodShelf();

  const { data } = useDiaryQuery(['food', shelf.language, foodId], () =>
    shelf.byId(foodId === null ? [] : [foodId]),
  );
  return data?.[0]?.portions ?? [];
}

export const useSaveFoodEntry = () => useWrite(saveFoodEntry);
export const useDeleteFoodEntry = () => useUndoableDelete(deleteFoodEntry);
export const useSaveCustomFood = () => useWrite(saveCustomFood);
export const useDeleteCustomFood = () => useUndoableDelete(deleteCustomFood);
