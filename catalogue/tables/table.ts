import { mapValues } from 'es-toolkit';
import { InputError, type Place } from '../checks/input-error';
import { nameKey } from '../names/name-key';

export type Cells = readonly string[];

/** A sheet or a delimited text, which hands over one row at a time so that it need not fit in memory. */
export interface Table {
  file: string;
  scan(onCells: (cells: Cells, line: number) => void): Promise<void>;
}

export interface Layout<Field extends string> {
  headings: Record<Field, string>;
  /** Columns that a table may lack. Their cells read as empty. */
  optional?: readonly NoInfer<Field>[];
  /** Is told of a row whose cells do not line up with the headings, which otherwise stops the build. */
  onRaggedRow?: () => void;
}

export interface Row<Field extends string> {
  text(field: Field): string;
  /** The text, for keeping. A cell itself is a slice that holds its whole chunk of the file in memory. */
  copy(field: Field): string;
  fault(field: Field, expected: string): InputError;
}

const isBlank = (cells: Cells) => cells.every((cell) => cell.trim() === '');

/** Takes a row for the header, and says which of the needed headings it lacks. */
function asHeader<Field extends string>(cells: Cells, { headings, optional = [] }: Layout<Field>) {
  const keys = cells.map(nameKey);
  const columns = mapValues(headings, (heading) => keys.indexOf(nameKey(heading)));
  const lastColumn = Math.max(...Object.values<number>(columns));
  const missing = (Object.keys(headings) as Field[])
    .filter((field) => columns[field] < 0 && !optional.includes(field))
    .map((field) => headings[field]);

  const fits = (row: Cells) => row.length > lastColumn && row.length <= cells.length;
  const textIn = (row: Cells, field: Field) => row[columns[field]]?.trim() ?? '';

  const rowOf = (row: Cells, place: Place): Row<Field> => ({
    text(field) {
      return textIn(row, field);
    },
    copy(field) {
      return structuredClone(textIn(row, field));
    },
    fault(field, expected) {
      const found = `${headings[field]} is "${textIn(row, field)}"`;
      return new InputError(place, `${found}; expected ${expected}`);
    },
  });

  return { width: cells.length, missing, fits, rowOf };
}

/** Finds the columns by their headings, so titles, blank rows and other columns do no harm. */
export async function forEachRow<Field extends string>(
  table: Table,
  layout: Layout<Field>,
  onRow: (row: Row<Field>) => void,
): Promise<void> {
  const { file } = table;
  let header = asHeader([], layout);
  let headerLine = 1;

  await table.scan((cells, line) => {
    if (isBlank(cells)) return;

    if (header.missing.length > 0) {
      const candidate = asHeader(cells, layout);
      if (candidate.missing.length < header.missing.length)
        [header, headerLine] = [candidate, line];
    } else if (header.fits(cells)) {
      onRow(header.rowOf(cells, { file, line }));
    } else if (layout.onRaggedRow) {
      layout.onRaggedRow();
    } else {
      throw new InputError(
        { file, line },
        `has ${cells.length} cells under ${header.width} headings`,
      );
    }
  });

  if (header.missing.length > 0) {
    const place = { file, line: headerLine };
    throw new InputError(place, `no column is headed ${header.missing.join(', ')}`);
  }
}

export async function mapRows<Field extends string, Item>(
  table: Table,
  layout: Layout<Field>,
  itemOf: (row: Row<Field>) => Item,
): Promise<Item[]> {
  const items: Item[] = [];
  await forEachRow(table, layout, (row) => items.push(itemOf(row)));
  return items;
}
