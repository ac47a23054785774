import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useDeferredValue, useId } from 'react';
import type { Helping } from '../core/entries/food-entry';
import { readHabits } from '../core/entries/habit-store';
import { portionChoices } from '../core/foods/food';
import { homeMarket } from '../core/foods/market';
import type { OfferRequest } from '../core/offers/offer';
import { readOffers } from '../core/offers/offer-store';
import { findByBarcode, findById, findByQuery, type Pantry } from '../core/offers/pantry-store';
import { OWN_FOOD_TABLES } from '../core/own-foods/store/own-foods';
import { useLanguage } from '../i18n/language-context';
import { useGetCatalogue } from './catalogue';
import { useServices } from './device/services-context';
import { useDiary, useRead } from './live/diary';
import { useGetOwnFoods } from './own-foods';

/** Leaves out `foodEntries` on purpose: logging a food must not move the rows under the finger. */
const PANTRY_TABLES = [...OWN_FOOD_TABLES, 'foodBarcodes'] as const;

/** `key` goes into the key of any query that is answered from the pantry. */
function usePantry() {
  const language = useLanguage();
  const { clock } = useServices();
  const diary = useDiary();
  const queryClient = useQueryClient();
  const catalogue = useGetCatalogue();
  const getOwnFoods = useGetOwnFoods();
  const visitId = useId();

  async function open(): Promise<Pantry> {
    const [own, habits] = await Promise.all([
      getOwnFoods(),
      // Read once a visit and not after each write, or rows would move under the finger.
      queryClient.query({ queryKey: ['habits', visitId], queryFn: () => readHabits(diary) }),
    ]);
    return { diary, catalogue, language, home: homeMarket(language, clock.now()), own, habits };
  }

  return { key: [visitId, language], open };
}

const WARM_UP_QUERY = 'ごはん';

/** The result carries its request, so a list is drawn once a keystroke and not twice. */
export function useOffers(request: OfferRequest) {
  const pantry = usePantry();

  const offersQuery = useRead({
    key: ['offers', pantry.key, request],
    tables: PANTRY_TABLES,
    read: async () => ({
      ...request,
      sections: await readOffers(await pantry.open(), request),
    }),
  });

  // The first search builds the tables of readings, so one is made before the user can begin.
  useQuery({
    queryKey: ['searchWarmUp'],
    queryFn: async () => findByQuery(await pantry.open(), WARM_UP_QUERY),
    enabled: useDeferredValue(offersQuery.isSuccess),
    gcTime: Infinity,
    notifyOnChangeProps: [],
  });
  return offersQuery;
}

export function usePortionsOf({ foodId, portion }: Helping) {
  const pantry = usePantry();

  const { data } = useRead({
    key: ['food', pantry.key, foodId],
    tables: PANTRY_TABLES,
    read: async () => findById(await pantry.open(), foodId === null ? [] : [foodId]),
  });
  return portionChoices(data?.[0], portion);
}

export function useFindByBarcode() {
  const pantry = usePantry();

  return async (barcode: string) => findByBarcode(await pantry.open(), barcode);
}
