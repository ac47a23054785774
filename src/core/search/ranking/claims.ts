// A claim such as 無糖 makes another food of a name, so no guess may pass over it.
import { foldText } from '../words/fold';
import vocabulary from '../words/vocabulary.json';

const patternOf = (words: string) =>
  new RegExp(`(?<![a-z])(?:${words.split(', ').map(foldText).join('|')})`);

const CLAIMS = vocabulary.claims.map(({ words, opposites }) => ({
  words: patternOf(words),
  opposites: patternOf(opposites),
}));

/** The claims that a folded query makes, each with its words and their opposites as patterns. */
export const claimsIn = (query: string) => CLAIMS.filter(({ words }) => words.test(query));
