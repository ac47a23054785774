import { plainTokens, readerOf, type Token } from './dictionary';
import lexicon from './lexicon.json';

const read = readerOf(lexicon);

/** The ways to read the tokens aloud, likeliest first. The food lexicon overrules their own. */
export const readTokens = (tokens: readonly Token[]) => read(tokens).map((kana) => kana.join(''));

/** Reads with the lexicon alone, since a phone has no tokenizer. Other kanji stay as they are. */
export const readText = (text: string) => readTokens(plainTokens(text));
