import { foldWords } from './fold';

/** What a food is found by. */
export interface Wording<Text = readonly string[]> {
  /** The names that the food is shown by, and their readings. */
  names: Text;
  /** Other names for the very same food. */
  spellings: Text;
  /** Words that lead to the food without naming it, so that they never make an exact match. */
  keywords: Text;
}

/** A food's wording folded, in the form that the catalogue stores. */
export type SearchText = Wording<string>;

const BETWEEN_NAMES = '|';

/** The の of 鶏の唐揚げ, which is left out as often as it is written. */
const OPTIONAL_PARTICLE = /(?<=.)の(?=[^ぁ-ゖー])/g;

const foldNames = (names: readonly string[]) => names.map((name) => foldWords(name).join(' '));

const listed = (texts: readonly string[], separator: string) =>
  [...new Set(texts)].filter(Boolean).join(separator);

export function searchTextOf({ names, spellings, keywords }: Wording): SearchText {
  const shown = foldNames(names);
  const shortened = [...names, ...spellings].map((name) => name.replace(OPTIONAL_PARTICLE, ''));
  const others = foldNames([...spellings, ...shortened]).filter((name) => !shown.includes(name));

  return {
    names: listed(shown, BETWEEN_NAMES),
    spellings: listed(others, BETWEEN_NAMES),
    keywords: listed(keywords.flatMap(foldWords), ' '),
  };
}

/** Each of the folded names or spellings without its spaces, which people type as they please. */
export const wholeNames = (folded: string) =>
  folded === '' ? [] : folded.replaceAll(' ', '').split(BETWEEN_NAMES);

/** All the words, each with a space on either side. */
export const spacedWords = ({ names, spellings, keywords }: SearchText) =>
  ` ${names} ${spellings} ${keywords} `.replaceAll(BETWEEN_NAMES, ' ');
