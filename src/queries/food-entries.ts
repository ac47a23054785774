import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Draft } from '../core/db/draft';
import type { Undo } from '../core/db/rows';
import type { FoodEntry } from '../core/entries/food-entry';
import {
  deleteFoodEntries,
  deleteFoodEntry,
  saveFoodEntries,
} from '../core/entries/food-entry-store';
import { mealtimeAt, mealtimeIn, type Mealtime } from '../core/periods/mealtime';
import { findPeriod } from '../core/periods/period';
import type { DateKey } from '../core/time/dates';
import { useNowMin } from './device/clock';
import { useUndoableDelete, useWrite } from './live/diary';
import { useEntryRefresh } from './live/entry-refresh';
import { useUnhurried } from './live/screen-queries';
import { useSetup } from './setup';

/** Where a food logged now goes. With `periodId` left out, the clock decides. */
export function useMealtime(date: DateKey, periodId?: number | null): Mealtime {
  const { periods } = useSetup();
  const timeMin = useNowMin();

  return periodId === undefined
    ? mealtimeAt({ date, timeMin }, periods)
    : mealtimeIn(findPeriod(periods, periodId), { date, timeMin });
}

type Ids = readonly number[];

const UNSEEN_KEY = ['unseenEntryIds'];
const NO_IDS: Ids = [];

/** The ids of the entries that were saved, and that their day has not pointed out yet. */
export function useUnseenEntryIds() {
  const query = useQuery<Ids>({ queryKey: UNSEEN_KEY, queryFn: skipToken, gcTime: Infinity });
  return useUnhurried(query).data ?? NO_IDS;
}

export function useUpdateUnseenEntryIds() {
  const queryClient = useQueryClient();

  return (update: (ids: Ids) => Ids) =>
    void queryClient.setQueryData<Ids>(UNSEEN_KEY, (ids) => update(ids ?? NO_IDS));
}

/** Add Food's offers stay as they are for the length of a visit. */
const UNAFFECTED_BY_ENTRIES = ['setup', 'ownFoods', 'offers'];

const useFoodRefresh = () => useEntryRefresh('foods', UNAFFECTED_BY_ENTRIES);

export function useSaveFoodEntries() {
  const refresh = useFoodRefresh();
  const save = useWrite(saveFoodEntries, (entries) => refresh(...entries));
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

export const useDeleteFoodEntry = () => useUndoableDelete(deleteFoodEntry, useFoodRefresh());
