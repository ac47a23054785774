import { escapeRegExp } from 'es-toolkit';

/** A pattern for the longest of the words that fits. */
export const anyWordOf = (words: readonly string[]) =>
  `(?:${words
    .toSorted((a, b) => b.length - a.length)
    .map(escapeRegExp)
    .join('|')})`;
