import { nameTerm, nameTokens } from './full-text';
import type { Phrase } from './meanings/query';
import { hasKanji } from './words/fold';
import { indexedWords, type SearchText } from './words/search-text';

const texts = new WeakMap<SearchText, string>();

function textOf(food: SearchText): string {
  const known = texts.get(food);
  if (known) return known;

  const text = indexedWords(food) + nameTokens(food).join(' ');
  texts.set(food, text);
  return text;
}

/** The least that is left in one piece, however a word is divided. */
const startOf = (word: string) => word.slice(0, hasKanji(word.charAt(0)) ? 1 : 2);

/** Stands in for the index with foods that are in memory: few are worth the time that ranking takes. */
export function sieve<Food extends SearchText>(foods: readonly Food[], phrases: readonly Phrase[]) {
  if (foods.length === 0) return [];

  const signs = phrases.flatMap(({ words: [first = ''], sound }) => [
    startOf(first),
    nameTerm(sound).token,
  ]);
  const pattern = new RegExp([...new Set(signs)].join('|'));

  return foods.filter((food) => pattern.test(textOf(food)));
}
