/** A piece of text that is never divided, and how to read it if the dictionary does not know. */
export interface Token {
  written: string;
  reading: string;
}

/** Words with several readings multiply, and only the likeliest results are of use. */
const MAX_READINGS = 6;

/**
 * Gives the ways to read some tokens by a dictionary, likeliest first.
 * @param entries Under the tokens run together. The longest that fits is used.
 */
export function readerOf(entries: Record<string, readonly string[]>) {
  const dictionary = new Map(Object.entries(entries));
  const longest = Math.max(...Object.keys(entries).map((key) => key.length));

  function longestEntry(tokens: readonly Token[]) {
    for (let tokenCount = Math.min(tokens.length, longest); tokenCount > 0; tokenCount--) {
      const run = tokens.slice(0, tokenCount);
      const readings = dictionary.get(run.map((token) => token.written).join(''));
      if (readings) return { readings, tokenCount };
    }
    return null;
  }

  return function read(tokens: readonly Token[]): string[][] {
    const [first] = tokens;
    if (!first) return [[]];

    const head = longestEntry(tokens) ?? { readings: [first.reading], tokenCount: 1 };
    return read(tokens.slice(head.tokenCount))
      .flatMap((rest) => head.readings.map((reading) => [reading, ...rest]))
      .slice(0, MAX_READINGS);
  };
}

/** Tokens that stay as they are unless the dictionary has them. */
export const plainTokens = (texts: Iterable<string>): Token[] =>
  Array.from(texts, (text) => ({ written: text, reading: text }));

/** A pattern for any one word of a list in vocabulary.json. */
export const oneOf = (list: string) => `(?:${list.replaceAll(' ', '|')})`;
