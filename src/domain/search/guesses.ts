import { foldWords, hasKanji, isTelling } from './fold';
import type { Lookup } from './full-text';
import { byName, byWords } from './lookups';
import { withFewerWords } from './omissions';
import { phraseOf, type Phrase } from './query';
import { readText } from './readings';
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
    guessOf(withFewerWords(typed)),
    { phrases: names, lookups: byName(names) },
    // What was typed may mention a product, which only a part of it looks up.
    { phrases: [typed], lookups: byName(eachWord) },
  ];
}
