// Mends slips, which are mistyped words. The foods themselves are the dictionary.
import { MIN_OUTLINED_LENGTH, outlineTerms, type Lookup } from '../full-text';
import { byWords } from '../lookups';
import { phraseOf, type Phrase } from '../meanings/query';
import { SLIP_COST } from '../weights';
import { hasKanji, isCompound } from '../words/fold';
import { indexedWords, type SearchText } from '../words/search-text';

const MAX_SPELLINGS = 3;
const LIMIT = { outline: 10, part: 20 };

/** Shorter words are a slip away from a part of some compound, or have another word's consonants. */
const MIN_LENGTH = { insideCompound: 5, speltByEar: 6 };

const maySlip = (word: string) => word.length >= MIN_OUTLINED_LENGTH;

const replaced = (words: readonly string[], at: number, other: string) =>
  words.map((word, place) => (place === at ? other : word));

/** Finds foods whose words may have been mistyped, by their outlines or by one half of them. */
export function byUnslippedParts(words: readonly string[]): Lookup[] {
  const shortened = (shorten: (word: string) => string) =>
    byWords(
      words.flatMap((word, at) =>
        maySlip(word) ? { words: replaced(words, at, shorten(word)) } : [],
      ),
      LIMIT.part,
    );
  const outlines = words.filter(maySlip).flatMap(outlineTerms);

  return [
    ...outlines.map((term) => ({ anyOf: [[term]], limit: LIMIT.outline })),
    ...shortened((word) => word.slice(0, Math.ceil(word.length / 2))),
    ...(words.some(isCompound) ? shortened((word) => word.slice(-3)) : []),
    // A chain's menu has few outlines. Beside other words, so brief a start is slow to look up.
    ...(words.length === 1 && !words.some(isCompound) ? shortened((word) => word.slice(0, 2)) : []),
  ];
}

/**
 * Matches the word with one letter added, dropped or changed, or with two letters swapped. Another
 * kanji is no slip: 鮭茶漬け is not 鯛茶漬け.
 */
function slipPattern(word: string): RegExp {
  const [atFirst, ...later] = word.split('').map((letter, at) => {
    const [before, after] = [word.slice(0, at), word.slice(at + 1)];
    const swapped = after.slice(0, 1) + letter + after.slice(1);
    const slips = `[a-zぁ-ゖ]${letter}${after}|[a-zぁ-ゖ]?${after}|${swapped}`;
    // Folding spells ー as the vowel before it, so there one slip changes two letters.
    const held = at > 1 && /^[あいうえ]/.test(after) ? `|[ぁ-ゖ][あいうえ]${after.slice(1)}` : '';
    return hasKanji(letter) ? word : `${before}(?:${slips}${held})`;
  });

  const whole = `(?<= )(?:${[atFirst, ...later].join('|')})(?= )`;
  const mayBeInside = isCompound(word) && word.length >= MIN_LENGTH.insideCompound;
  return new RegExp([whole, ...(mayBeInside ? later : [])].join('|'), 'g');
}

/** English is misspelt mostly in its vowels and doubled letters, and often in several at once. */
const consonantsOf = (word: string) =>
  word
    .replace(/ph/g, 'f')
    .replace(/[ckqsxz]/g, 'c')
    .replace(/(.)\1+/g, '$1')
    .replace(/(?!^)[aeiouyh]/g, '');

function speltByEar(word: string, text: string): string[] {
  if (word.length < MIN_LENGTH.speltByEar) return [];

  const aboutAsLong = `\\b${word.charAt(0)}[a-z]{${word.length - 3},${word.length + 1}}\\b`;
  const consonants = consonantsOf(word);
  return [...new Set(text.match(new RegExp(aboutAsLong, 'g')))].filter(
    (other) => consonantsOf(other) === consonants,
  );
}

function spellingsOf(word: string, text: string) {
  if (!maySlip(word)) return [];

  const isSure = !isCompound(word) && !text.includes(` ${word}`);
  const cost = isSure ? SLIP_COST.sure : SLIP_COST.possible;
  const slips: string[] = text.match(slipPattern(word)) ?? [];

  return [...new Set([...slips, ...(isSure ? speltByEar(word, text) : [])])]
    .filter((other) => other !== word)
    .slice(0, MAX_SPELLINGS)
    .map((other) => ({ word: other, cost: slips.includes(other) ? cost : cost + SLIP_COST.byEar }));
}

/** The words with any one of them mended, and with all the sure slips mended at once. */
export function corrections(words: readonly string[], foods: readonly SearchText[]): Phrase[] {
  const text = foods.map(indexedWords).join('');
  const spellings = words.map((word) => spellingsOf(word, text));

  const mended = spellings.flatMap((others, at) =>
    others.map(({ word, cost }) => phraseOf(replaced(words, at, word), cost)),
  );
  const sure = spellings.map(([first]) =>
    first && first.cost < SLIP_COST.possible ? first : null,
  );
  if (sure.filter(Boolean).length < 2) return mended;

  const allMended = words.map((word, at) => sure[at]?.word ?? word);
  return [phraseOf(allMended, SLIP_COST.sure), ...mended];
}
