import lexicon from './lexicon.json';

/** A piece of text that is never divided, and how to read it if the lexicon does not know. */
export interface Token {
  written: string;
  reading: string;
}

const LEXICON = new Map<string, readonly string[]>(Object.entries(lexicon));
const LONGEST_ENTRY = Math.max(...Object.keys(lexicon).map((word) => word.length));

/** Words with several readings multiply, and only the likeliest results are of use. */
const MAX_READINGS = 6;

function longestEntry(tokens: readonly Token[]) {
  for (let tokenCount = Math.min(tokens.length, LONGEST_ENTRY); tokenCount > 0; tokenCount--) {
    const run = tokens.slice(0, tokenCount);
    const readings = LEXICON.get(run.map((token) => token.written).join(''));
    if (readings) return { readings, tokenCount };
  }
  return null;
}

/** The ways to read the tokens aloud, likeliest first. The food lexicon overrules their own. */
export function readTokens(tokens: readonly Token[]): string[] {
  const [first] = tokens;
  if (!first) return [''];

  const head = longestEntry(tokens) ?? { readings: [first.reading], tokenCount: 1 };
  return readTokens(tokens.slice(head.tokenCount))
    .flatMap((rest) => head.readings.map((reading) => reading + rest))
    .slice(0, MAX_READINGS);
}

/** Reads with the lexicon alone, since a phone has no tokenizer. Other kanji stay as they are. */
export const readText = (text: string) =>
  readTokens(Array.from(text, (letter) => ({ written: letter, reading: letter })));
