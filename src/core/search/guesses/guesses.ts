import type { Lookup } from '../full-text';
import { byName, byWords } from '../lookups';
import { phraseOf, type Phrase } from '../meanings/query';
import type { Hit } from '../ranking/rank';
import { foldWords, hasKanji, isTelling } from '../words/fold';
import { readText } from '../words/readings';
import { nearestDishes } from './home-dishes';
import { OMISSION_COST, withoutOneWord } from './omissions';
import { shortenings } from './shortenings';

/** Phrases that were not typed, and how to find their foods. */
export interface Guess {
  phrases: readonly Phrase[];
  lookups: readonly Lookup[];
}

export const guessOf = (phrases: readonly Phrase[]): Guess => ({
  phrases,
  lookups: [...byName(phrases), ...byWords(phrases)],
});

/** The 焼そば of 日清焼そば is a food's name only once it is read aloud. */
function withReading(phrase: Phrase): Phrase[] {
  const [reading = ''] = hasKanji(phrase.text) ? readText(phrase.text) : [];
  return isTelling(reading) && !hasKanji(reading)
    ? [phrase, phraseOf(foldWords(reading), phrase.cost)]
    : [phrase];
}

export function omissionGuesses(typed: Phrase): Guess[] {
  const names = shortenings(typed.words).flatMap(withReading);
  const eachWord = typed.words.map((word) => phraseOf([word], typed.cost));

  return [
    guessOf([...withoutOneWord(typed.words), ...nearestDishes(typed)]),
    { phrases: names, lookups: byName(names) },
    // What was typed may mention a product, which only a part of it looks up.
    { phrases: [typed], lookups: byName(eachWord) },
  ];
}

/** Any part of a query may be the one that matters, so no part takes all of the first places. */
const CROWDING = { freeHits: 2, cost: 16 };

/** A guess never spells an exact name, however well a food answers it. */
export function asGuessed<Item>(hits: readonly Hit<Item>[]): Hit<Item>[] {
  const counts = new Map<string, number>();

  return [...hits]
    .sort((a, b) => a.cost - b.cost)
    .map((hit) => {
      const count = (counts.get(hit.phrase.text) ?? 0) + 1;
      counts.set(hit.phrase.text, count);

      const isCrowding = count > CROWDING.freeHits && hit.phrase.cost >= OMISSION_COST.any;
      return { ...hit, spells: 'part', cost: hit.cost + (isCrowding ? CROWDING.cost : 0) };
    });
}
