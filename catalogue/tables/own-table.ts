import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { z } from 'zod';

/** A cell that holds names with commas between them. */
export const nameList = z
  .string()
  .default('')
  .transform((cell) => cell.split(',').filter(Boolean));

/** The rows of one of the project's own tab-separated tables. A row may end before its empty cells. */
export function ownTable<Row>(file: string, rowSchema: z.ZodType<Row>): Row[] {
  const config = { delimiter: '\t', header: true, skipEmptyLines: true };
  return z.array(rowSchema).parse(Papa.parse(readFileSync(file, 'utf8'), config).data);
}
