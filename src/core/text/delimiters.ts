import Papa from 'papaparse';

const DELIMITERS = [',', '\t', ';', '|', '，', '、', ' '];
const HEADER_WITHIN = { rows: 50, characters: 20_000 };

/**
 * Picks the delimiter that gives a header row, since titles and decimal commas mislead a count.
 * The surest sign of one comes first.
 */
export function findDelimiter(text: string, ...signs: ((cells: string[]) => boolean)[]) {
  const start = text.slice(0, HEADER_WITHIN.characters);
  const config = { newline: '\n', preview: HEADER_WITHIN.rows, fastMode: false } as const;

  for (const isHeader of signs) {
    const found = DELIMITERS.find((delimiter) =>
      Papa.parse<string[]>(start, { ...config, delimiter }).data.some(isHeader),
    );
    if (found) return found;
  }
  return undefined;
}
