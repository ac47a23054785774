import { readSheet } from 'read-excel-file/node';
import { InputError } from '../input-error';
import type { Cells, Table } from './table';

const textOf = (cell: unknown) =>
  cell instanceof Date ? cell.toISOString().slice(0, 'YYYY-MM-DD'.length) : String(cell);

/** @param sheet A sheet's name, or its place counted from 1. */
export async function readWorkbook(file: string, sheet: string | number): Promise<Cells[]> {
  const rows = await readSheet(file, sheet).catch((error: unknown) => {
    throw new InputError({ file }, `cannot read the sheet ${sheet} (${String(error)})`);
  });
  return rows.map((cells) => cells.map((cell) => textOf(cell ?? '')));
}

export const workbookTable = (file: string): Table => ({
  file,
  async scan(onCells) {
    for (const [index, cells] of (await readWorkbook(file, 1)).entries()) onCells(cells, index + 1);
  },
});
