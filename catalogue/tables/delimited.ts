import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import Papa from 'papaparse';
import {
  decoderFor,
  encodingOf,
  evenLines,
  SPREADSHEET_ENCODINGS,
} from '../../src/core/text/decode-text';
import { findDelimiter } from '../../src/core/text/delimiters';
import { InputError } from '../checks/input-error';
import { nameKey } from '../names/name-key';
import type { Table } from './table';

type Dialect = Pick<Papa.ParseConfig, 'delimiter' | 'fastMode'>;

/** A delimited text in UTF-8, of any length. Without a dialect, the separator is guessed. */
export const streamedTable = (
  file: string,
  open: () => Readable | Promise<Readable>,
  dialect: Dialect = {},
): Table => ({
  file,
  async scan(onCells) {
    const stream = (await open()).setEncoding('utf8');
    let line = 0;

    await new Promise((complete, reject) => {
      Papa.parse<string[]>(stream, {
        ...dialect,
        step({ data, errors }) {
          line += 1;
          if (errors.some((error) => error.type === 'Quotes')) {
            throw new InputError({ file, line }, 'a quotation mark is not closed');
          }
          onCells(data, line);
        },
        complete,
        error(error) {
          const cause = `cannot be read from here on (${error.message})`;
          reject(
            error instanceof InputError ? error : new InputError({ file, line: line + 1 }, cause),
          );
        },
      });
    }).finally(() => stream.destroy());
  },
});

/** A text that a spreadsheet saved. Its separator is the one around `heading`. */
export async function savedTextTable(file: string, heading: string): Promise<Table> {
  const bytes = await readFile(file);
  const encoding = encodingOf(bytes, SPREADSHEET_ENCODINGS);
  const text = evenLines(decoderFor(bytes, encoding).decode(bytes));
  if (encoding !== 'UTF8' && text.includes('\uFFFD')) {
    throw new InputError({ file }, 'is in an unknown or a mixed encoding; save it as UTF-8');
  }

  const delimiter = findDelimiter(text, (cells) => cells.map(nameKey).includes(nameKey(heading)));
  return streamedTable(file, () => Readable.from(text), { delimiter });
}
