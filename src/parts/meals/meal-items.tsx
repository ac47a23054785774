import { useState } from 'react';
import { answered, type MealItem } from '../../core/meals/meal';
import { useIsFirstFrame } from '../../ui/layout/after-first-frame';
import { HelpingSheet } from '../foods/helping-sheet';
import { MealItemRow } from './meal-item-row';

/** As many as show above a keyboard. The others follow the first frame. */
const FIRST_ITEMS = 4;

interface MealItemsProps {
  items: readonly MealItem[];
  noteOf?: (item: MealItem) => string;
  /** Gets `null` for an item that was removed. */
  onChange: (at: number, changed: MealItem | null) => void;
}

/** The foods that were read from a text. Each can be changed, swapped for its next match or removed. */
export function MealItems({ items, noteOf, onChange }: MealItemsProps) {
  const [openAt, setOpenAt] = useState(-1);
  const drawn = useIsFirstFrame() ? items.slice(0, FIRST_ITEMS) : items;
  const opened = items[openAt];
  const match = opened?.matches[0];

  function change(at: number, changed: MealItem | null) {
    setOpenAt(-1);
    onChange(at, changed);
  }

  return (
    <>
      {drawn.map((item, at) => (
        <MealItemRow
          key={at}
          item={item}
          note={noteOf?.(item)}
          onChange={(changed) => change(at, changed)}
          onOpen={() => setOpenAt(at)}
        />
      ))}
      {match && (
        <HelpingSheet
          helping={match.helping}
          food={match.food}
          portions={match.food?.portions ?? [match.helping.portion]}
          onDone={(helping) => change(openAt, answered(opened, helping))}
          onClose={() => setOpenAt(-1)}
        />
      )}
    </>
  );
}
