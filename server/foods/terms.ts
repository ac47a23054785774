import type { IndexedFood } from '../../catalogue/database/indexed-foods';
import type { Term } from '../../src/core/search/full-text';

/** How a term is written in `food_terms`. No token can contain the asterisk. */
export const termKey = ({ token, isPrefix }: Term) => (isPrefix ? `${token}*` : token);

function termsOf(token: string): Term[] {
  const letters = Array.from(token);
  const starts = letters.map((_, at) => letters.slice(0, at + 1).join(''));

  return [{ token, isPrefix: false }, ...starts.map((start) => ({ token: start, isPrefix: true }))];
}

/** Every term that finds a food, with the foods that it finds, in their order. */
export function invertedIndex(foods: readonly IndexedFood[]) {
  const index = new Map<string, { term: string; standings: number[] }>();

  for (const { tokens, standing } of foods) {
    for (const term of new Set(tokens.flatMap(termsOf).map(termKey))) {
      const row = index.get(term);
      if (row) row.standings.push(standing);
      else index.set(term, { term, standings: [standing] });
    }
  }
  return [...index.values()];
}
