import { parseBarcode } from '../../../src/core/foods/barcode';
import type { Nutrients } from '../../../src/core/nutrients/nutrients';
import { nameKey } from '../../names/name-key';
import { plainText } from '../../names/tidy-text';
import { figureIn, figuresUnder, kcalIn } from '../../tables/figure';
import { savedRows } from '../../tables/saved-rows';
import type { Row } from '../../tables/table';
import { monthIn } from '../menus/month';

/** One product or menu item in one size, as its seller's own page gives it. */
export interface LabelRow {
  barcode: string | null;
  brand: string;
  name: string;
  basis: (typeof BASES)[number];
  servingText: string;
  servingG: number | null;
  figures: Nutrients;
  asOf: string | null;
  isDelisted: boolean;
  remarks: string;
}

const HEADINGS = {
  barcode: 'barcode',
  brand: 'brand',
  name: 'name',
  basis: 'basis',
  servingText: 'serving_text',
  servingG: 'serving_g',
  kcal: 'kcal',
  proteinG: 'protein_g',
  fatG: 'fat_g',
  carbG: 'carb_g',
  fibreG: 'fibre_g',
  saltG: 'salt_g',
  asOf: 'as_of',
  delisted: 'delisted',
  remarks: 'remarks',
};
type Field = keyof typeof HEADINGS;

const BASES = ['serving', '100g', '100ml'] as const;

function parseRow(row: Row<Field>): LabelRow | null {
  const text = (field: Field) => plainText(row.text(field));

  for (const field of ['brand', 'name'] as const) {
    if (text(field) === '') throw row.fault(field, 'a name');
  }
  const basis = BASES.find((each) => each === nameKey(text('basis')));
  if (!basis) throw row.fault('basis', BASES.join(' or '));

  // A spreadsheet that takes a barcode for a number saves it as 4.90278E+12.
  if (/[^\d -]/.test(text('barcode'))) throw row.fault('barcode', 'all its digits');
  if (!/^(yes|true|no|false|)$/i.test(text('delisted')))
    throw row.fault('delisted', 'yes or an empty cell');

  const kcal = kcalIn(row);
  if (kcal === null) return null;

  return {
    barcode: parseBarcode(text('barcode')),
    brand: text('brand'),
    name: text('name'),
    basis,
    servingText: text('servingText'),
    servingG: figureIn(row, 'servingG'),
    figures: { kcal, ...figuresUnder(HEADINGS, (key) => figureIn(row, key)) },
    asOf: monthIn(row),
    isDelisted: /^(yes|true)$/i.test(text('delisted')) || /(生産|製造)終了/.test(text('name')),
    remarks: text('remarks'),
  };
}

/** The rows of a table of labels, with `null` for one whose energy is unknown. */
export const readLabels = (file: string) =>
  savedRows(file, { headings: HEADINGS, optional: ['fibreG', 'delisted', 'remarks'] }, parseRow);
