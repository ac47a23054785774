import { createContext, use, useState } from 'react';
import type { Draft } from '../../core/db/draft';
import type { FoodEntry, Helping } from '../../core/entries/food-entry';
import { offerAgain, type Choice } from '../../core/offers/offer';
import type { DateKey } from '../../core/time/dates';
import { useAddFoodEntries } from '../../queries/food/food-entries';
import { useToast } from '../../ui/overlays/toast';

/** A food, or a whole meal, that was logged in this visit to Add Food. */
export interface Addition {
  name: string;
  date: DateKey;
  helpings: readonly Helping[];
  undo: () => Promise<void>;
}

/** A visit can outlast its day. */
export const additionsOn = (date: DateKey, additions: readonly Addition[]) =>
  additions.filter((addition) => addition.date === date);

export const foodsKey = (helpings: readonly Helping[]) =>
  helpings.map(({ foodId }) => foodId).join();

/** A context rather than a prop, so that an addition redraws the rows' counts and not the list. */
export const AdditionsContext = createContext<Record<'all' | 'onTheDay', readonly Addition[]>>({
  all: [],
  onTheDay: [],
});

export const useTimesAdded = (helpings: readonly Helping[]) =>
  use(AdditionsContext).onTheDay.filter((each) => foodsKey(each.helpings) === foodsKey(helpings))
    .length;

/** Habits are read once a visit, so they do not yet have an amount that was given during it. */
export function useWithAmountGiven(choice: Choice): Choice {
  const additions = use(AdditionsContext).onTheDay;
  if (choice.kind !== 'food' || !choice.isUnmeasured) return choice;

  const given = additions
    .flatMap(({ helpings }) => helpings)
    .filter(({ foodId }) => foodId === choice.food.id)
    .at(-1);
  return given ? { ...offerAgain(choice.food, given), record: choice.record } : choice;
}

export function useAdditions() {
  const toast = useToast();
  const addEntries = useAddFoodEntries();
  const [additions, setAdditions] = useState<readonly Addition[]>([]);

  async function add(name: string, entries: readonly Draft<FoodEntry>[], barcode?: string) {
    const undo = await addEntries(entries, barcode);
    const date = entries[0]?.date;
    if (date) setAdditions((earlier) => [...earlier, { name, date, helpings: entries, undo }]);
    return undo;
  }

  function undoLast() {
    const last = additions.at(-1);
    const forget = () => setAdditions((all) => all.filter((addition) => addition !== last));

    last?.undo().then(forget, toast.failed);
  }

  return { additions, add, undoLast };
}
