import { foldWords } from './fold';

/** What a food is found by, folded, in the form that the catalogue stores. */
export interface SearchText {
  /** Each way to say the food's whole name, the shown one first. */
  names: string;
  /** Words that lead to the food without naming it, so that they never make an exact match. */
  keywords: string;
}

const BETWEEN_NAMES = ' | ';

export function searchTextOf(names: readonly string[], keywords: readonly string[]): SearchText {
  const foldedNames = names.map((name) => foldWords(name).join(' ')).filter(Boolean);

  return {
    names: [...new Set(foldedNames)].join(BETWEEN_NAMES),
    keywords: [...new Set(keywords.flatMap(foldWords))].join(' '),
  };
}

/** Each name without its spaces, which people put in or leave out as they please. */
export const wholeNames = ({ names }: SearchText) =>
  names.replaceAll(' ', '').split(BETWEEN_NAMES.trim());

/** All the words, each with a space on either side. */
export const spacedWords = ({ names, keywords }: SearchText) =>
  ` ${names.replaceAll(BETWEEN_NAMES, ' ')} ${keywords} `;
