import { use, useState } from 'react';
import { splitAmount } from '../../../core/amounts/typed-amount';
import { isAsking, itemKey, type MealItem, type MealReading } from '../../../core/meals/meal';
import { AdditionsContext } from '../use-additions';

/** What the user did to an item. `null` if they removed it. */
type Edit = (MealItem & { isLogged?: boolean }) | null;

export type TypedMeal = NonNullable<ReturnType<typeof useTypedMeal>>;

/** The meal in the search field as the user has edited it, or `null` if the query is no meal. */
export function useTypedMeal(query: string, reading: MealReading | null | undefined) {
  const additions = use(AdditionsContext);
  const [edits, setEdits] = useState<Partial<Record<string, Edit>>>({});
  if (query === '' && Object.keys(edits).length > 0) setEdits({});
  if (!reading) return null;

  // Undo takes the addition away, and so brings the item back.
  const isAdded = ({ matches: [match] }: MealItem) =>
    additions.some(({ helpings }) =>
      helpings.some(({ portion }) => portion === match?.helping.portion),
    );

  const rows = reading.items.flatMap((read, at) => {
    const key = itemKey(read, at, reading.items);
    const edit = edits[key];
    return edit === null || (edit?.isLogged && isAdded(edit))
      ? []
      : { key, item: { ...(edit ?? read), when: read.when } };
  });
  if (rows.length === 0 && !reading.refusal) return null;

  const count = reading.items.length;

  return {
    items: rows.map(({ item }): MealItem => item),
    refusal: reading.refusal,
    // Two names may yet be one product's. With more, a row would show one food in another's amount.
    replacesList:
      reading.refusal !== null ||
      count > 2 ||
      (count === 2 && reading.items.some(({ text }) => splitAmount(text).amount)),

    change: (at: number, item: MealItem | null) => {
      const key = rows[at]?.key;
      if (key !== undefined) setEdits({ ...edits, [key]: item });
    },

    markLogged() {
      const settled = rows.filter(({ item }) => !isAsking(item));
      const logged = settled.map(({ key, item }) => [key, { ...item, isLogged: true }] as const);
      setEdits({ ...edits, ...Object.fromEntries(logged) });
    },
  };
}
