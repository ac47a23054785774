import readExcelFile, { readSheet } from 'read-excel-file/node';
import { InputError } from '../checks/input-error';
import type { Cells, Table } from './table';

const textOf = (cell: unknown) =>
  cell instanceof Date ? cell.toISOString().slice(0, 'YYYY-MM-DD'.length) : String(cell);

const cellsOf = (row: readonly unknown[]): Cells => row.map((cell) => textOf(cell ?? ''));

const unreadable = (file: string, what: string) => (error: unknown) => {
  throw new InputError({ file }, `cannot read ${what} (${String(error)})`);
};

/** @param sheet A sheet's name, or its place counted from 1. */
export async function readWorkbook(file: string, sheet: string | number): Promise<Cells[]> {
  const rows = await readSheet(file, sheet).catch(unreadable(file, `the sheet ${sheet}`));
  return rows.map(cellsOf);
}

const tableOf = (file: string, read: () => Cells[] | Promise<Cells[]>): Table => ({
  file,
  async scan(onCells) {
    for (const [index, cells] of (await read()).entries()) onCells(cells, index + 1);
  },
});

export const firstSheetTable = (file: string) => tableOf(file, () => readWorkbook(file, 1));

/** Every sheet that is not empty. */
export async function sheetTables(file: string): Promise<Table[]> {
  const sheets = await readExcelFile(file).catch(unreadable(file, 'the workbook'));

  return sheets
    .filter(({ data }) => data.length > 0)
    .map(({ sheet, data }) => tableOf(`${file}[${sheet}]`, () => data.map(cellsOf)));
}
