import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Draft } from '../../core/db/draft';
import type { Undo } from '../../core/db/rows';
import type { FoodEntry } from '../../core/entries/food-entry';
import {
  deleteFoodEntries,
  deleteFoodEntry,
  saveFoodEntries,
} from '../../core/entries/food-entry-store';
import { widenPeriod } from '../../core/entries/widening-store';
import { useDeferredWhileCovered } from '../live/covered-screens';
import { useWrite } from '../live/diary';

type Ids = readonly number[];

const UNSEEN_KEY = ['unseenEntryIds'];
const NO_IDS: Ids = [];

/** The ids of the entries that were just saved, until their day has highlighted them. */
export function useUnseenEntryIds() {
  const query = useQuery<Ids>({ queryKey: UNSEEN_KEY, queryFn: skipToken, gcTime: Infinity });
  return useDeferredWhileCovered(query).data ?? NO_IDS;
}

export function useUpdateUnseenEntryIds() {
  const queryClient = useQueryClient();

  return (update: (ids: Ids) => Ids) =>
    void queryClient.setQueryData<Ids>(UNSEEN_KEY, (ids) => update(ids ?? NO_IDS));
}

export function useSaveFoodEntries() {
  const save = useWrite(saveFoodEntries);
  const updateUnseen = useUpdateUnseenEntryIds();

  return async (entries: readonly Draft<FoodEntry>[], barcode?: string) => {
    const ids = await save(entries, barcode);
    updateUnseen((unseen) => [...unseen, ...ids]);
    return ids;
  };
}

/** Saves new entries, and resolves to their Undo. */
export function useAddFoodEntries() {
  const save = useSaveFoodEntries();
  const remove = useWrite(deleteFoodEntries);

  return async (entries: readonly Draft<FoodEntry>[], barcode?: string): Promise<Undo> => {
    const ids = await save(entries, barcode);
    return () => remove(ids, barcode);
  };
}

export const useDeleteFoodEntry = () => useWrite(deleteFoodEntry);
export const useWidenPeriod = () => useWrite(widenPeriod);
