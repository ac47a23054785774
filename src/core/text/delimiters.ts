import Papa from 'papaparse';

const DELIMITERS = [',', '\t', ';', '|', '，', '、', ' '];
const HEADER_WITHIN = { rows: 50, characters: 20_000 };

export const parseRows = (text: string, delimiter: string, count: number) =>
  Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: count, fastMode: false });

/** Picks the delimiter that gives a header row, since titles and decimal commas mislead a count. */
export function findDelimiter(text: string, isHeader: (cells: string[]) => boolean) {
  const start = text.slice(0, HEADER_WITHIN.characters);

  return DELIMITERS.find((delimiter) =>
    parseRows(start, delimiter, HEADER_WITHIN.rows).data.some(isHeader),
  );
}
