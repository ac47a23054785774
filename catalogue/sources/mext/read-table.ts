import { readWorkbook } from '../../tables/workbook';
import { parseSheet, type MextRow } from './parse-sheet';

const SHEET = '表全体';

/** Japan's Standard Tables of Food Composition, by food number. */
export type MextTable = ReadonlyMap<string, MextRow>;

export async function readMextTable(file: string): Promise<MextTable> {
  const sheet = await readWorkbook(file, SHEET);

  // The table mixes full- and half-width forms of brackets, spaces and digits.
  const texts = sheet.map((cells) => cells.map((cell) => cell.normalize('NFKC').trim()));
  return parseSheet(file, texts);
}
