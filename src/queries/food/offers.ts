import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useDeferredValue, useId } from 'react';
import type { Helping } from '../../core/entries/food-entry';
import { readHabits } from '../../core/entries/habit-store';
import { portionChoices } from '../../core/foods/food';
import { homeMarket } from '../../core/foods/market';
import type { OfferRequest } from '../../core/offers/offer';
import { readOffers } from '../../core/offers/offer-store';
import { openPantry } from '../../core/offers/open-pantry-store';
import { findByBarcode, findById, findByQuery } from '../../core/offers/pantry-store';
import { OWN_FOOD_TABLES } from '../../core/own-foods/store/own-foods';
import { useLanguage } from '../../i18n/language-context';
import { useServices } from '../device/services-context';
import { readOptions, useDiary, useRead } from '../live/diary';
import { useCatalogueAtHand, useGetCatalogue } from './catalogue';
import { useGetOwnFoods } from './own-foods';

/** Leaves out `foodEntries` on purpose: logging a food must not move the rows under the finger. */
export const PANTRY_TABLES = OWN_FOOD_TABLES;

/** `key` goes into the key of any query that is answered from the pantry. */
export function usePantry() {
  const language = useLanguage();
  const { clock } = useServices();
  const diary = useDiary();
  const queryClient = useQueryClient();
  const { isReady, getIfAtHand } = useCatalogueAtHand();
  const getOwnFoods = useGetOwnFoods();
  const visitId = useId();
  const key = [visitId, language, isReady];

  async function read() {
    const [catalogue, own, habits] = await Promise.all([
      getIfAtHand(),
      getOwnFoods(),
      // Read once a visit and not after each write, or rows would move under the finger.
      queryClient.query({ queryKey: ['habits', visitId], queryFn: () => readHabits(diary) }),
    ]);
    const home = homeMarket(language, clock.now());
    return openPantry({ diary, catalogue, language, home, own, habits });
  }

  const query = readOptions(diary, { key: ['pantry', key], tables: PANTRY_TABLES, read });
  return { key, open: () => queryClient.query(query) };
}

const WARM_UP_QUERY = 'ごはん';

/** The result carries its request, so a list is drawn once a keystroke and not twice. */
export function useOffers(request: OfferRequest) {
  const pantry = usePantry();

  const offersQuery = useRead({
    key: ['offers', pantry.key, request],
    tables: PANTRY_TABLES,
    async read() {
      const opened = await pantry.open();
      const sections = await readOffers(opened, request);
      return { ...request, sections, hasCatalogue: opened.catalogue !== null };
    },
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

/** A helping's food, if it still exists, and the portions that it can be changed to. */
export function usePortionsOf({ foodId, portion }: Helping) {
  const pantry = usePantry();

  const { data } = useRead({
    key: ['food', pantry.key, foodId],
    tables: PANTRY_TABLES,
    read: async () => findById(await pantry.open(), foodId === null ? [] : [foodId]),
  });
  const food = data?.[0];
  return { food, portions: portionChoices(food, portion) };
}

/** Finds a food outside of any list. */
export function useFoodFinder() {
  const { open } = usePantry();
  const getCatalogue = useGetCatalogue();

  return {
    byId: async (id: string) => (await findById(await open(), [id]))[0],

    /** A code is not called unknown until the catalogue has been copied and asked. */
    async byBarcode(barcode: string) {
      const pantry = await open();
      const offer = await findByBarcode(pantry, barcode);
      if (offer ?? pantry.catalogue) return offer;

      return findByBarcode({ ...pantry, catalogue: await getCatalogue() }, barcode);
    },
  };
}
