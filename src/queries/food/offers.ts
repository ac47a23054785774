import { useQuery } from '@tanstack/react-query';
import { useDeferredValue } from 'react';
import type { Helping } from '../../core/entries/food-entry';
import { portionChoices } from '../../core/foods/food';
import type { OfferRequest } from '../../core/offers/offer';
import { readOffers } from '../../core/offers/offer-store';
import { findByBarcode, findById, findByQuery } from '../../core/offers/pantry-store';
import { useRead, useReadAhead } from '../live/diary';
import { useGetCatalogue } from './catalogue';
import { PANTRY_TABLES, useNextPantry, usePantry, type PantryHandle } from './pantry';

/** The result carries its request, so a list is drawn once a keystroke and not twice. */
const offersRead = (pantry: PantryHandle, request: OfferRequest) => ({
  key: ['offers', pantry.key, request],
  tables: PANTRY_TABLES,
  async read() {
    const opened = await pantry.open();
    const sections = await readOffers(opened, request);
    return { ...request, sections, hasCatalogue: opened.catalogue !== null };
  },
});

export function usePrepareOffers() {
  const readAhead = useReadAhead();
  const nextPantry = useNextPantry();

  return (request: OfferRequest) => readAhead(offersRead(nextPantry(), request));
}

const WARM_UP_QUERY = 'ごはん';

export function useOffers(request: OfferRequest) {
  const pantry = usePantry();
  const offersQuery = useRead(offersRead(pantry, request));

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
