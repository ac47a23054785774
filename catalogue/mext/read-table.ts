import { readSheet } from 'read-excel-file/node';
import { InputError } from '../input-error';
import { parseSheet, type MextRow } from './parse-sheet';

const SHEET = '表全体';

/** Japan's Standard Tables of Food Composition, by food number. */
export type MextTable = ReadonlyMap<string, MextRow>;

export async function readMextTable(file: string): Promise<MextTable> {
  const sheet = await readSheet(file, SHEET).catch((error: unknown) => {
    throw new InputError({ file }, `cannot read the sheet ${SHEET} (${String(error)})`);
  });

  // The table mixes full- and half-width forms of brackets, spaces and digits.
  const texts = sheet.map((cells) =>
    cells.map((cell) =>
      String(cell ?? '')
        .normalize('NFKC')
        .trim(),
    ),
  );
  return parseSheet(file, texts);
}
