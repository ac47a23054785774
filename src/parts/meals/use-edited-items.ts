import { useState } from 'react';
import { itemKey, type MealItem } from '../../core/meals/meal';
import { foldWidthAndCase } from '../../core/text/characters';

export interface EditedItem extends MealItem {
  /** The entries among which it was logged ahead of the rest. */
  loggedWith?: readonly unknown[];
}

interface Edit {
  key: string;
  /** The part of the text that the item came from. */
  words: string;
  /** `null` if it was removed. */
  item: EditedItem | null;
}

/**
 * The items read from a text, with the user's changes. A change lasts while the rest is reworded,
 * and ends when its own words are deleted, so that a removed food can be typed again.
 */
export function useEditedItems(text: string, read: readonly MealItem[] = []) {
  const [edits, setEdits] = useState<readonly Edit[]>([]);
  const keyed = read.map((item, at) => ({ key: itemKey(item, at, read), item }));
  const isWritten = (words: string) => foldWidthAndCase(text).includes(foldWidthAndCase(words));

  const lasting = edits.filter(
    (edit) => isWritten(edit.words) || keyed.some(({ key }) => key === edit.key),
  );
  if (lasting.length < edits.length) setEdits(lasting);

  const rows = keyed.flatMap(({ key, item }): { key: string; item: EditedItem }[] => {
    const edit = edits.find((each) => each.key === key);
    if (!edit) return [{ key, item }];

    return edit.item ? [{ key, item: { ...edit.item, when: item.when } }] : [];
  });

  function edit(row: (typeof rows)[number] | undefined, item: EditedItem | null) {
    if (!row) return;

    // The reader rewords a few items, such as the two of 砂糖、みりん 各大さじ2.
    const words = isWritten(row.item.text) ? row.item.text : text;
    setEdits((earlier) => [
      ...earlier.filter(({ key }) => key !== row.key),
      { key: row.key, words, item },
    ]);
  }

  return { rows, edit };
}
