import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { readHabits } from '../../core/entries/habit-store';
import { homeMarket } from '../../core/foods/market';
import { openPantry } from '../../core/offers/open-pantry-store';
import type { Pantry } from '../../core/offers/pantry-store';
import { OWN_FOOD_TABLES } from '../../core/own-foods/store/own-foods';
import { useLanguage } from '../../i18n/language-context';
import { useServices } from '../device/services-context';
import { currentRevision, DIARY_KEY, readOptions, useDiary } from '../live/diary';
import { useCatalogueAtHand, useIsCatalogueReady } from './catalogue';
import { useOwnFoodsQuery } from './own-foods';

/** Leaves out `foodEntries` on purpose: logging a food must not move the rows under the finger. */
export const PANTRY_TABLES = OWN_FOOD_TABLES;

export interface PantryHandle {
  /** Goes into the key of any query that is answered from the pantry. */
  key: readonly unknown[];
  open: () => Promise<Pantry>;
}

function usePantryAt() {
  const language = useLanguage();
  const { clock } = useServices();
  const diary = useDiary();
  const queryClient = useQueryClient();
  const { getIfAtHand } = useCatalogueAtHand();
  const ownFoodsQuery = useOwnFoodsQuery();

  return (revision: number, hasCatalogue: boolean): PantryHandle => {
    const key = [revision, language, hasCatalogue];

    async function read() {
      const [catalogue, own, habits] = await Promise.all([
        getIfAtHand(),
        queryClient.query(ownFoodsQuery),
        queryClient.query({
          queryKey: [DIARY_KEY, 'habits', revision],
          queryFn: () => readHabits(diary),
        }),
      ]);
      const home = homeMarket(language, clock.now());
      return openPantry({ diary, catalogue, language, home, own, habits });
    }

    const query = readOptions(diary, { key: ['pantry', key], tables: PANTRY_TABLES, read });
    return { key, open: () => queryClient.query(query) };
  };
}

/** Its habits stay as they were when the screen opened. */
export function usePantry() {
  const pantryAt = usePantryAt();
  const [revision] = useState(currentRevision);
  const hasCatalogue = useIsCatalogueReady();

  // Observed, so that a refresh keeps the objects of unchanged foods, whose folded text is cached.
  useQuery({ ...useOwnFoodsQuery(), notifyOnChangeProps: [] });
  return pantryAt(revision, hasCatalogue);
}

/** Gives the pantry that a screen would get if it opened now. */
export function useNextPantry() {
  const pantryAt = usePantryAt();
  const { isReady } = useCatalogueAtHand();

  return () => pantryAt(currentRevision(), isReady());
}
