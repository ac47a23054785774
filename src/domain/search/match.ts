import { isCompound, isTelling } from './fold';
import type { Phrase } from './query';
import { spacedWords, wholeNames, type SearchText } from './search-text';

/** How a query fits a food, best first: its whole name, or else where in a word it is found. */
const FITS = ['name', 'word', 'start', 'end', 'inside'] as const;
export type Fit = (typeof FITS)[number];

export interface Match {
  fit: Fit;
  /** Roughly the letters of the name that were not typed. A plain food has fewer than a variant. */
  distance: number;
}

/** What is added to the distance of a match that is less plain to see in the list of results. */
const PENALTY = { otherSpelling: 2, endOfWord: 3, noSingleName: 1000 };

const compareFits = (a: Fit, b: Fit) => FITS.indexOf(a) - FITS.indexOf(b);

function fitOfWord(word: string, words: string): Fit | null {
  if (words.includes(` ${word} `)) return 'word';
  if (words.includes(` ${word}`)) return 'start';
  if (!isCompound(word)) return null;
  if (isTelling(word) && words.includes(`${word} `)) return 'end';
  return words.includes(word) ? 'inside' : null;
}

function worstFit(phrase: Phrase, words: string): Fit | null {
  let worst: Fit = 'word';
  for (const word of phrase) {
    const fit = fitOfWord(word, words);
    if (!fit) return null;
    if (compareFits(fit, worst) > 0) worst = fit;
  }
  return worst;
}

function untypedLength(phrase: Phrase, name: string): number {
  let rest = name;
  for (const word of phrase) {
    if (!rest.includes(word)) return PENALTY.noSingleName;
    // The space keeps the letters on either side from joining into another word.
    rest = rest.replace(word, ' ');
  }
  return rest.length - phrase.length;
}

const leastUntyped = (phrase: Phrase, names: readonly string[]) =>
  Math.min(PENALTY.noSingleName, ...names.map((name) => untypedLength(phrase, name)));

/** How well a food answers the phrase that suits it best, or `null` if it answers none. */
export function bestMatch(phrases: readonly Phrase[], text: SearchText): Match | null {
  const names = wholeNames(text.names);
  const spellings = wholeNames(text.spellings);
  const words = spacedWords(text);

  const matches = phrases.flatMap((phrase) => {
    const ofName = leastUntyped(phrase, names);
    const ofSpelling = leastUntyped(phrase, spellings);
    const fit = ofName === 0 || ofSpelling === 0 ? 'name' : worstFit(phrase, words);
    if (!fit) return [];

    const distance = Math.min(ofName, ofSpelling + PENALTY.otherSpelling);
    return { fit, distance: fit === 'end' ? distance + PENALTY.endOfWord : distance };
  });

  return matches.sort((a, b) => compareFits(a.fit, b.fit) || a.distance - b.distance)[0] ?? null;
}
