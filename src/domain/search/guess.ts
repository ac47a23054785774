// What a query may have meant when, taken at its word, it finds little or nothing.
import { isCompound, isTelling } from './fold';
import type { Lookup } from './full-text';
import { byWords } from './lookups';
import { phraseOf, type Phrase } from './query';
import { spacedWords, type SearchText } from './search-text';

const COST = { slip: 28, droppedWord: 45, droppedLetter: 1, droppedEnding: 4 };
const MAX_CORRECTIONS = 3;

const maySlip = (word: string) => word.length >= (isCompound(word) ? 5 : 4);

const replaced = (words: readonly string[], at: number, ...others: string[]) => [
  ...words.slice(0, at),
  ...others,
  ...words.slice(at + 1),
];

/** Finds foods whose words may have been mistyped: a slip leaves the start or the end as it was. */
export function byUnslippedParts(words: readonly string[]): Lookup[] {
  const shortened = (shorten: (word: string) => string) =>
    byWords(
      words.flatMap((word, at) =>
        maySlip(word) ? { words: replaced(words, at, shorten(word)) } : [],
      ),
    );

  return [
    ...shortened((word) => word.slice(0, Math.ceil(word.length / 2))),
    ...shortened((word) => (isCompound(word) ? word.slice(-3) : word.slice(0, 2))),
  ];
}

/** Matches the word with one letter added, dropped or changed, or with two letters swapped. */
function slipPattern(word: string): RegExp {
  const slips = Array.from(word.slice(1), (letter, index) => {
    const [before, after] = [word.slice(0, index + 1), word.slice(index + 2)];
    const swapped = after.slice(0, 1) + letter + after.slice(1);
    return `${before}(?:.${letter}${after}|\\S?${after}|${swapped})`;
  }).join('|');
  return new RegExp(isCompound(word) ? slips : `\\b(?:${slips})\\b`);
}

/** The words with one slip mended, going by how the foods are spelt. */
export function corrections(words: readonly string[], foods: readonly SearchText[]): Phrase[] {
  const texts = foods.map(spacedWords);

  return words.flatMap((word, at) => {
    if (!maySlip(word)) return [];

    const pattern = slipPattern(word);
    const spellings = new Set(texts.flatMap((text) => pattern.exec(text)?.[0] ?? []));
    spellings.delete(word);
    return [...spellings]
      .slice(0, MAX_CORRECTIONS)
      .map((spelling) => phraseOf(replaced(words, at, ...spelling.split(' ')), COST.slip));
  });
}

const saysSomething = ({ letters }: Phrase) => letters.length > 1 && isTelling(letters);

/** The words less one. The last is the likeliest to be the food, as in "homemade curry". */
export function withoutOneWord(words: readonly string[]): Phrase[] {
  const costAt = (at: number) =>
    COST.droppedWord + (at === words.length - 1 ? COST.droppedEnding : 0);
  return words.map((_, at) => phraseOf(replaced(words, at), costAt(at))).filter(saysSomething);
}

/** Each beginning and ending of the words, one of which may name a food: 手作りハンバーグ. */
export function shortenings(words: readonly string[]): Phrase[] {
  const units = words.flatMap((word) => (isCompound(word) ? Array.from(word) : ` ${word} `));
  const keeping = (kept: readonly string[], cost: number) =>
    phraseOf(
      kept.join('').match(/\S+/g) ?? [],
      cost + (units.length - kept.length) * COST.droppedLetter,
    );

  return units
    .flatMap((_, at) => [
      keeping(units.slice(at), COST.droppedWord),
      keeping(units.slice(0, at), COST.droppedWord + COST.droppedEnding),
    ])
    .filter(saysSomething);
}
