import type { FoodEntry } from '../entries/food-entry';
import type { MemoNote } from '../memos/memo';
import { foldText } from '../search/words/fold';
import { meaningsOf, type Terms } from './terms';
import { loadWritings } from './word-pattern';

/** A food as its entries name it. Even ten years of entries have few enough of these to scan. */
export type LoggedFood = Pick<FoodEntry, 'name' | 'brand' | 'foodId'>;

interface Indexed<Item> {
  item: Item;
  text: string;
  /** The text and its readings, folded once rather than at every keystroke. */
  words: string;
}

export type PastIndex = ReturnType<typeof indexPast>;

/** @param readingOf Gives further words, already folded, by which a food is found. */
export function indexPast(
  foods: readonly LoggedFood[],
  notes: readonly MemoNote[],
  readingOf: (food: LoggedFood) => string,
) {
  // Loaded here, so that the first keystroke does not wait for it.
  loadWritings();

  return {
    foods: foods.map((item) => {
      const text = `${item.name} ${item.brand ?? ''}`;
      return { item, text, words: ` ${foldText(text)} ${readingOf(item)}` };
    }),
    notes: notes.map((item) => ({ item, text: item.text, words: foldText(item.text) })),
  };
}

function matching<Item>(all: readonly Indexed<Item>[], { fold, phrases }: Terms): Item[] {
  function isMatch({ text, words }: Indexed<Item>) {
    const folded = fold === foldText ? words : fold(text);
    return phrases.some((phrase) => phrase.every((pattern) => folded.search(pattern) >= 0));
  }

  return all.filter(isMatch).map(({ item }) => item);
}

/** The foods and memos that answer a query, and the terms by which they do. */
export function findInPast(index: PastIndex, query: string) {
  const foodTexts = index.foods.map(({ words }) => words);

  for (const terms of meaningsOf(query, foodTexts)) {
    const foods = matching(index.foods, terms);
    const notes = matching(index.notes, terms);
    if (foods.length + notes.length > 0) return { foods, notes, terms };
  }
  return null;
}
