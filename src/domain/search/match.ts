import { isCompound } from './fold';
import type { Phrase } from './query';
import { spacedWords, wholeNames, type SearchText } from './search-text';

/** How a query fits a food, best first: its whole name, or else where in a word it is found. */
const FITS = ['name', 'word', 'start', 'end', 'inside'] as const;
export type Fit = (typeof FITS)[number];

export interface Match {
  fit: Fit;
  /** The letters of the closest name that were not typed. A plain food has fewer than a variant. */
  untypedLength: number;
  /** Which of the food's names that is, the shown one being 0. */
  nameIndex: number;
}

/** For words that are spread over several names and keywords. */
const NO_CLOSE_NAME = { untypedLength: Number.MAX_SAFE_INTEGER, nameIndex: 0 };

const compareFits = (a: Fit, b: Fit) => FITS.indexOf(a) - FITS.indexOf(b);

function fitOfWord(word: string, words: string): Fit | null {
  if (words.includes(` ${word} `)) return 'word';
  if (words.includes(` ${word}`)) return 'start';
  if (!isCompound(word)) return null;
  if (words.includes(`${word} `)) return 'end';
  return words.includes(word) ? 'inside' : null;
}

function isMadeWith(name: string, phrase: Phrase): boolean {
  let rest = name;
  for (const word of phrase) {
    if (!rest.includes(word)) return false;
    rest = rest.replace(word, ' ');
  }
  return true;
}

function closestName(phrase: Phrase, names: readonly string[]) {
  const typedLength = phrase.join('').length;

  return names.reduce((closest, name, nameIndex) => {
    const untypedLength = name.length - typedLength;
    const isCloser = untypedLength < closest.untypedLength && isMadeWith(name, phrase);
    return isCloser ? { untypedLength, nameIndex } : closest;
  }, NO_CLOSE_NAME);
}

function matchPhrase(phrase: Phrase, names: readonly string[], words: string): Match | null {
  const closest = closestName(phrase, names);
  if (closest.untypedLength === 0) return { fit: 'name', ...closest };

  let worst: Fit = 'word';
  for (const word of phrase) {
    const fit = fitOfWord(word, words);
    if (!fit) return null;
    if (compareFits(fit, worst) > 0) worst = fit;
  }
  return { fit: worst, ...closest };
}

/** How well a food answers the phrase that suits it best, or `null` if it answers none. */
export function bestMatch(phrases: readonly Phrase[], text: SearchText): Match | null {
  const names = wholeNames(text);
  const words = spacedWords(text);

  const [best] = phrases
    .flatMap((phrase) => matchPhrase(phrase, names, words) ?? [])
    .sort((a, b) => compareFits(a.fit, b.fit) || a.untypedLength - b.untypedLength);
  return best ?? null;
}
