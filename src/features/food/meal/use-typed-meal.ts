import { use } from 'react';
import { splitAmount } from '../../../core/amounts/typed-amount';
import type { Helping } from '../../../core/entries/food-entry';
import { isAsking, type MealItem, type MealReading } from '../../../core/meals/meal';
import { useEditedItems } from '../../../parts/meals/use-edited-items';
import { AdditionsContext } from '../use-additions';

export type TypedMeal = NonNullable<ReturnType<typeof useTypedMeal>>;

/** Two names may yet be one product's. With more, a row would show one food in another's amount. */
const isSurelyMeal = ({ items, refusal }: MealReading) =>
  refusal !== null ||
  items.length > 2 ||
  (items.length === 2 && items.some(({ text }) => splitAmount(text).amount));

/**
 * The meal in the search field as the user has edited it, or `null` if the text is no meal.
 * @param onSpent Called once each of its foods has been logged or removed.
 */
export function useTypedMeal(text: string, reading: MealReading | null, onSpent: () => void) {
  const additions = use(AdditionsContext).all;
  const { rows: edited, edit } = useEditedItems(text, reading?.items);
  if (!reading) return null;

  // Undo takes the addition away, and so brings its items back.
  const rows = edited.filter(({ item }) =>
    additions.every(({ helpings }) => helpings !== item.loggedWith),
  );
  if (rows.length === 0 && !reading.refusal) return null;

  const replacesList = isSurelyMeal(reading) || rows.length < edited.length;

  return {
    text,
    items: rows.map(({ item }): MealItem => item),
    refusal: reading.refusal,
    replacesList,

    change: (at: number, item: MealItem | null) => {
      if (item === null && rows.length === 1 && replacesList) onSpent();
      else edit(rows[at], item);
    },

    markLogged(entries: readonly Helping[]) {
      for (const row of rows) {
        if (!isAsking(row.item)) edit(row, { ...row.item, loggedWith: entries });
      }
    },
  };
}
