import type { FoodEntry } from '../entries/food-entry';
import { MEMO_ICONS, type MemoIconName, type MemoNote } from '../memos/memo';
import type { SearchText } from '../search/words/search-text';
import type { Closeness } from './results';
import { foldPast, meaningsOf, type Phrases, type Terms } from './terms';
import { loadWritings } from './word-pattern';

/** A food as its entries name it. Even ten years of entries have few enough of these to scan. */
export type LoggedFood = Pick<FoodEntry, 'name' | 'brand' | 'foodId'>;

interface Indexed {
  text: string;
  /** The text and its readings, folded once rather than at every keystroke. */
  words: string;
}

export type PastIndex = ReturnType<typeof indexPast>;

/** @param wordsOf Gives further words, already folded, by which a food is found. */
export function indexPast(
  foods: readonly LoggedFood[],
  notes: readonly MemoNote[],
  wordsOf: (food: LoggedFood) => Partial<SearchText>,
  iconNames: Record<MemoIconName, string>,
) {
  const tagOf = (icon: MemoIconName) => `#${iconNames[icon]}`;

  // Loaded here, so that the first keystroke does not wait for it.
  loadWritings();

  return {
    tags: MEMO_ICONS.map(tagOf),
    foods: foods.map((item) => {
      const { names = '', brand = '', spellings = '', keywords = '' } = wordsOf(item);
      const text = `${item.name} ${item.brand ?? ''}`;
      return { item, text, words: ` ${foldPast(text)} ${names} ${brand} `, spellings, keywords };
    }),
    notes: notes.map((note) => {
      const text = [note.text, ...note.icons.map(tagOf)].join(' ').trim();
      return { item: { ...note, text }, text, words: foldPast(text) };
    }),
  };
}

const has = (folded: string, phrases: Phrases) =>
  phrases.some((phrase) => phrase.every((pattern) => folded.search(pattern) >= 0));

const isNamed = ({ text, words }: Indexed, { fold, phrases }: Terms) =>
  has(fold === foldPast ? words : fold(text), phrases);

function closenessOf(food: PastIndex['foods'][number], terms: Terms): Closeness | null {
  const { words, spellings, keywords } = food;

  if (isNamed(food, terms)) return 'named';
  if (terms.fold !== foldPast) return null;
  if (has(words + keywords, terms.phrases) || has(words, terms.inEnglish)) return 'related';
  return has(words + spellings, terms.phrases) ? 'otherName' : null;
}

/** The foods and memos that answer each meaning of a query, from the literal to the loose. */
export function* findInPast(index: PastIndex, query: string) {
  const foodTexts = index.foods.map(({ words }) => words);

  for (const terms of meaningsOf(query, foodTexts, index.tags)) {
    const notes = index.notes.filter((note) => isNamed(note, terms)).map(({ item }) => item);
    const foods = index.foods.flatMap((food) => {
      const closeness = closenessOf(food, terms);
      return closeness ? { ...food.item, closeness } : [];
    });

    yield { foods, notes, terms };
  }
}
