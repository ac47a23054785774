import type { Nutrients } from '../../../src/core/nutrients/nutrients';
import { InputError, type Place } from '../../checks/input-error';
import { figuresUnder } from '../../tables/figure';
import { asCounted } from './as-counted';
import { parseFigure } from './figure';
import { FOOD_NUMBER } from './food-number';

export interface MextRow {
  foodNumber: string;
  /** The food's place in the table's taxonomy, such as `<魚類> (あじ類) まあじ 皮つき 生`. */
  path: string;
  remarks: string;
  per100g: Nutrients;
}

type Cells = readonly string[];

/** Nutrients go by their identifiers, since several columns share a title such as たんぱく質. */
const HEADINGS = {
  foodNumber: '食品番号',
  path: '食品名',
  remarks: '備考',
  kcal: 'ENERC_KCAL',
  proteinG: 'PROT-',
  fatG: 'FAT-',
  carbG: 'CHOCDF-',
  saltG: 'NACL_EQ',
  alcoholG: 'ALC',
  fibreG: 'FIB-',
  calciumMg: 'CA',
  ironMg: 'FE',
  potassiumMg: 'K',
  magnesiumMg: 'MG',
  zincMg: 'ZN',
  folateUg: 'FOL',
  vitaminAUg: 'VITA_RAE',
  vitaminDUg: 'VITD',
  vitaminEMg: 'TOCPHA',
  vitaminB1Mg: 'THIA',
  vitaminB2Mg: 'RIBF',
  vitaminB6Mg: 'VITB6A',
  vitaminB12Ug: 'VITB12',
  vitaminCMg: 'VITC',
};
type Field = keyof typeof HEADINGS;

const columnHeaded = (cells: Cells, heading: string) =>
  cells.findIndex((cell) => cell.replace(/\s/g, '').toUpperCase() === heading);

/** Looks upwards from the row of identifiers, or the unit mg above it would pass for magnesium's MG. */
function findHeading(file: string, sheet: readonly Cells[], heading: string) {
  const identifiers = sheet.findIndex((cells) => columnHeaded(cells, HEADINGS.kcal) >= 0);

  for (let row = identifiers; row >= 0; row -= 1) {
    const column = columnHeaded(sheet[row] ?? [], heading);
    if (column >= 0) return { row, column };
  }
  const missing = identifiers < 0 ? HEADINGS.kcal : heading;
  throw new InputError({ file }, `the sheet has no column headed ${missing}`);
}

function parseRow(place: Place, cell: Record<Field, string>): MextRow {
  const fault = (field: Field, expected: string) =>
    new InputError(place, `${HEADINGS[field]} is "${cell[field]}"; expected ${expected}`);

  const figureOf = (field: Field) => {
    const figure = parseFigure(cell[field]);
    if (Number.isNaN(figure)) throw fault(field, 'a number, Tr or -');
    return figure;
  };

  // A spreadsheet drops the leading zero when it takes the cell for a number.
  const foodNumber = cell.foodNumber.replace(/^\d{4}$/, '0$&');
  if (!FOOD_NUMBER.test(foodNumber)) throw fault('foodNumber', 'five digits');
  if (cell.path === '') throw fault('path', 'a name');

  const kcal = figureOf('kcal');
  if (kcal === null) throw fault('kcal', 'a number');

  const { path, remarks } = cell;
  const printed = { kcal, ...figuresUnder(HEADINGS, figureOf) };
  return { foodNumber, path, remarks, per100g: asCounted(foodNumber, path, printed) };
}

/** The foods of the table's sheet, by food number. */
export function parseSheet(file: string, sheet: readonly Cells[]): Map<string, MextRow> {
  const headings = Object.entries(HEADINGS).map(([field, heading]) => ({
    field,
    ...findHeading(file, sheet, heading),
  }));
  const lastHeadingRow = Math.max(...headings.map((heading) => heading.row));
  const rows = new Map<string, MextRow>();

  for (const [index, cells] of sheet.entries()) {
    const fields = headings.map(({ field, column }) => [field, cells[column] ?? ''] as const);
    if (index <= lastHeadingRow || fields.every(([, text]) => text === '')) continue;

    const place = { file, line: index + 1 };
    const row = parseRow(place, Object.fromEntries(fields) as Record<Field, string>);
    if (rows.has(row.foodNumber)) throw new InputError(place, `${row.foodNumber} occurs twice`);
    rows.set(row.foodNumber, row);
  }
  return rows;
}
