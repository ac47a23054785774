import { plainTokens, readerOf } from '../words/dictionary';
import { foldWords } from '../words/fold';
import glossary from './glossary.json';
import { phraseOf, type Phrase } from './query';

/** Enough for the foods that have an English name to come first. */
const COST = 12;

const translate = readerOf(glossary);

/** English words as a Japanese menu would have them, since most of its items have no other name. */
export const translations = ({ words, letters }: Phrase): Phrase[] =>
  translate(plainTokens(words))
    .filter((translation) => translation.join('') !== letters)
    .map((translation) => phraseOf(foldWords(translation.join(' ')), COST));
