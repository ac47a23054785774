import { plainTokens, readerOf } from '../words/dictionary';
import entries from './informal-english.json';

const paraphrase = readerOf(entries);

/** English words with their short forms, slang and British terms put as the sources put them. */
export const paraphrases = (words: readonly string[]) =>
  paraphrase(plainTokens(words)).map((each) => each.join(' '));
