import type { Nutrients } from '../../../src/core/nutrients/nutrients';
import type { CatalogueBrand, CatalogueFood } from '../../catalogue-food';
import { plainText } from '../../names/tidy-text';
import { savedTextTable } from '../../tables/delimited';
import { figureIn, figuresUnder } from '../../tables/figure';
import { mapRows, type Row } from '../../tables/table';
import { sheetTables } from '../../tables/workbook';
import { parseMonth } from './month';

/** One size of one food. */
export interface MenuRow {
  brand: string;
  kind: CatalogueBrand['kind'];
  market: CatalogueFood['market'];
  name: string;
  size: string;
  serving: Nutrients;
  asOf: string | null;
}

const HEADINGS = {
  brand: 'brand',
  kind: 'category',
  market: 'market',
  name: 'name',
  size: 'size',
  kcal: 'kcal',
  proteinG: 'protein_g',
  fatG: 'fat_g',
  carbG: 'carb_g',
  saltG: 'salt_g',
  asOf: 'as_of',
};
type Field = keyof typeof HEADINGS;

function parseRow(row: Row<Field>): MenuRow | null {
  const text = (field: Field) => plainText(row.text(field));

  function oneOf<const Choice extends string>(field: Field, choices: readonly Choice[]) {
    const choice = choices.find((each) => each === text(field).toLowerCase());
    if (!choice) throw row.fault(field, choices.join(' or '));
    return choice;
  }

  function named(field: Field) {
    if (text(field) === '') throw row.fault(field, 'a name');
    return text(field);
  }

  const described = {
    brand: named('brand'),
    kind: oneOf('kind', ['chain', 'store', 'maker']),
    market: oneOf('market', ['jp', 'us']),
    name: named('name'),
    size: text('size'),
  };

  // 1.200 is a thousand times more in some countries than in others.
  if (/^[1-9]\.\d{3}$/.test(text('kcal'))) throw row.fault('kcal', 'no point between thousands');
  const kcal = figureIn(row, 'kcal');
  const nutrients = figuresUnder(HEADINGS, (key) => figureIn(row, key));

  const asOf = parseMonth(text('asOf'));
  if (asOf === null && text('asOf') !== '') throw row.fault('asOf', 'a month such as 2026-07');

  return kcal === null ? null : { ...described, serving: { kcal, ...nutrients }, asOf };
}

/** The rows of a brand sheet, with `null` for one whose energy is unknown. */
export async function readBrandSheet(file: string): Promise<(MenuRow | null)[]> {
  const tables = /\.xlsx$/i.test(file)
    ? await sheetTables(file)
    : [await savedTextTable(file, HEADINGS.market)];
  const rows = tables.map((table) => mapRows(table, { headings: HEADINGS }, parseRow));
  return (await Promise.all(rows)).flat();
}
