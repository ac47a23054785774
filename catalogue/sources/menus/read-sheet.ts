import type { Nutrients } from '../../../src/core/nutrients/nutrients';
import type { CatalogueBrand, CatalogueFood } from '../../catalogue-food';
import { plainText } from '../../names/tidy-text';
import { figureIn, figuresUnder, kcalIn } from '../../tables/figure';
import { savedRows } from '../../tables/saved-rows';
import type { Row } from '../../tables/table';
import { monthIn } from './month';

/** One size of one food. */
export interface MenuRow {
  brand: string;
  kind: CatalogueBrand['kind'];
  market: CatalogueFood['market'];
  name: string;
  size: string;
  serving: Nutrients;
  asOf: string | null;
  isDelisted?: boolean;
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

  // Western text can pass for Shift_JIS, which puts kanji into Crème and Jerry’s.
  if (
    described.market === 'us' &&
    /[\u3041-\ufaff\uff61-\uff9f]/.test(row.text('brand') + row.text('name'))
  ) {
    throw row.fault('name', 'no Japanese in a US food; save the sheet as UTF-8');
  }

  const kcal = kcalIn(row);
  const nutrients = figuresUnder(HEADINGS, (key) => figureIn(row, key));
  const asOf = monthIn(row);

  return kcal === null ? null : { ...described, serving: { kcal, ...nutrients }, asOf };
}

/** The rows of a brand sheet, with `null` for one whose energy is unknown. */
export const readBrandSheet = (file: string) => savedRows(file, { headings: HEADINGS }, parseRow);
