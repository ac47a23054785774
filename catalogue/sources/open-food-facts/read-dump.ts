import { createReadStream } from 'node:fs';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { mapValues } from 'es-toolkit';
import type { LeaveOut } from '../../checks/left-out';
import { streamedTable } from '../../tables/delimited';
import { forEachRow } from '../../tables/table';

const HEADINGS = {
  code: 'code',
  name: 'product_name',
  englishName: 'product_name_en',
  brands: 'brands',
  countries: 'countries_tags',
  kcal: 'energy-kcal_100g',
  proteinG: 'proteins_100g',
  fatG: 'fat_100g',
  carbG: 'carbohydrates_100g',
  saltG: 'salt_100g',
  fibreG: 'fiber_100g',
  calciumMg: 'calcium_100g',
  ironMg: 'iron_100g',
  potassiumMg: 'potassium_100g',
  vitaminCMg: 'vitamin-c_100g',
  kilojoules: 'energy_100g',
  servingText: 'serving_size',
  servingSize: 'serving_quantity',
  packageText: 'quantity',
  modifiedAt: 'last_modified_datetime',
  scans: 'unique_scans_n',
};

/** A copy that keeps only the names and figures will do. */
const OPTIONAL = [
  'englishName',
  'fibreG',
  'calciumMg',
  'ironMg',
  'potassiumMg',
  'vitaminCMg',
  'kilojoules',
  'servingText',
  'servingSize',
  'packageText',
  'modifiedAt',
  'scans',
] as const;

export type DumpRow = Record<keyof typeof HEADINGS, string>;

/** The dump quotes nothing, so a quotation mark is part of its cell. */
const DIALECT = { delimiter: '\t', fastMode: true };

/** A copy that another program saved may have whole cells in quotation marks. */
const unquoted = (cell: string) =>
  /^"([^"]|"")*"$/.test(cell) ? cell.slice(1, -1).replaceAll('""', '"') : cell;

const CHUNK_BYTES = 2 ** 20;

/** A JAN code has 13 or 8 digits. A US code that lost its leading zero may begin alike. */
const JAPANESE_CODE = /^(4[59]\d{11}|(00000)?4[59]\d{6})$/;

function open(file: string): Readable {
  const bytes = createReadStream(file, { highWaterMark: CHUNK_BYTES });
  if (!/\.gz$/i.test(file)) return bytes;

  // A failure reaches the reader through the stream that is returned. `compose` can lose one.
  return pipeline(bytes, createGunzip({ chunkSize: CHUNK_BYTES }), () => undefined);
}

/** The rows of the products that are sold in Japan or come from there. */
export async function readJapaneseRows(file: string, leaveOut: LeaveOut): Promise<DumpRow[]> {
  const rows: DumpRow[] = [];
  const table = streamedTable(file, () => open(file), DIALECT);
  const onRaggedRow = () => leaveOut('a broken row');

  await forEachRow(table, { headings: HEADINGS, optional: OPTIONAL, onRaggedRow }, (row) => {
    const code = unquoted(row.text('code'));
    if (JAPANESE_CODE.test(code) || /\ben:japan\b/i.test(row.text('countries'))) {
      rows.push(mapValues(HEADINGS, (_, field) => unquoted(row.copy(field))));
    } else {
      leaveOut('not Japanese');
    }
  });
  return rows;
}
