import { savedTextTable } from './delimited';
import { mapRows, type Layout, type Row } from './table';
import { sheetTables } from './workbook';

/** The rows of whatever a spreadsheet saved: a text, or every sheet of a workbook. */
export async function savedRows<Field extends string, Item>(
  file: string,
  layout: Layout<Field | 'kcal'>,
  itemOf: (row: Row<Field | 'kcal'>) => Item,
): Promise<Item[]> {
  const tables = /\.xlsx$/i.test(file)
    ? await sheetTables(file)
    : [await savedTextTable(file, layout.headings.kcal)];
  return (await Promise.all(tables.map((table) => mapRows(table, layout, itemOf)))).flat();
}
