import type { Lookup } from '../full-text';
import { byName, byWords } from '../lookups';
import glossary from '../meanings/glossary.json';
import { phraseOf, type Phrase } from '../meanings/query';
import { claimsIn } from '../ranking/claims';
import type { Hit } from '../ranking/rank';
import { OMISSION_COST, PHRASE_COST, PLACES } from '../weights';
import { plainTokens, readerOf } from '../words/dictionary';
import { foldWords, hasKanji, isTelling } from '../words/fold';
import { readText } from '../words/readings';
import { nearestDishes } from './home-dishes';
import { shortenings, withoutOneWord } from './omissions';

/** Phrases that were not typed, and how to find their foods. */
export interface Guess {
  phrases: readonly Phrase[];
  lookups: readonly Lookup[];
}

export const guessOf = (phrases: readonly Phrase[]): Guess => ({
  phrases,
  lookups: [...byName(phrases), ...byWords(phrases)],
});

const translate = readerOf(glossary);

/** English words as a Japanese menu would have them, since most of its items have no other name. */
export const translations = ({ words, letters }: Phrase): Phrase[] =>
  translate(plainTokens(words))
    .filter((translation) => translation.join('') !== letters)
    .map((translation) => phraseOf(foldWords(translation.join(' ')), PHRASE_COST.translation));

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

/**
 * A guess's hits never contradict what was typed and never count as exact names, and no one omission
 * may fill the first places.
 */
export function asGuessed<Item>(hits: readonly Hit<Item>[], typed: Phrase): Hit<Item>[] {
  const claims = claimsIn(typed.text);
  const counts = new Map<string, number>();

  return hits
    .filter(({ food }) => !claims.some(({ opposites }) => opposites.test(food.names)))
    .sort((a, b) => a.cost - b.cost)
    .map((hit) => {
      const count = (counts.get(hit.phrase.text) ?? 0) + 1;
      counts.set(hit.phrase.text, count);

      const isCrowding = count > PLACES.perOmission && hit.phrase.cost >= OMISSION_COST.any;
      return { ...hit, spells: 'part', cost: hit.cost + (isCrowding ? OMISSION_COST.crowding : 0) };
    });
}
