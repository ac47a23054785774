import type { NutrientKey } from '../../../src/core/nutrients/nutrients';
import { figureIn } from '../../tables/figure';
import { forEachRow } from '../../tables/table';
import { zippedTable } from '../../tables/zipped';
import { barcodeOf, fdcIdIn } from './choose';

const NUTRIENTS = new Map<string, keyof Figures>([
  ['1008', 'kcal'],
  ['1003', 'proteinG'],
  ['1004', 'fatG'],
  ['1005', 'carbG'],
  ['1093', 'sodiumMg'],
]);

type Figures = Partial<Record<NutrientKey | 'kcal' | 'sodiumMg', number | null>>;

/** What the archive's three tables say of one product. Its figures are per 100 g or ml. */
export interface UsdaRecord extends Figures {
  fdcId: number;
  barcode: string | null;
  owner: string;
  brandName: string;
  description: string;
  servingSize: number | null;
  servingUnit: string;
  servingText: string;
  modifiedOn: string;
}

const PRODUCT_HEADINGS = {
  fdcId: 'fdc_id',
  code: 'gtin_upc',
  owner: 'brand_owner',
  brandName: 'brand_name',
  servingSize: 'serving_size',
  servingUnit: 'serving_size_unit',
  servingText: 'household_serving_fulltext',
  modifiedOn: 'modified_date',
};
const FOOD_HEADINGS = { fdcId: 'fdc_id', description: 'description' };
const NUTRIENT_HEADINGS = { fdcId: 'fdc_id', nutrientId: 'nutrient_id', amount: 'amount' };

/** Joins the tables for the given products alone, so that the rest never take up memory. */
export async function readRecords(
  zipFile: string,
  fdcIds: ReadonlySet<number>,
): Promise<UsdaRecord[]> {
  const records = new Map<number, UsdaRecord>();
  const table = (name: string) => zippedTable(zipFile, name);

  await forEachRow(table('branded_food.csv'), { headings: PRODUCT_HEADINGS }, (row) => {
    const fdcId = fdcIdIn(row);
    if (!fdcIds.has(fdcId)) return;

    records.set(fdcId, {
      fdcId,
      barcode: barcodeOf(row.copy('code')),
      owner: row.copy('owner'),
      brandName: row.copy('brandName'),
      servingSize: figureIn(row, 'servingSize'),
      servingUnit: row.copy('servingUnit'),
      servingText: row.copy('servingText'),
      modifiedOn: row.copy('modifiedOn'),
      description: '',
    });
  });

  await forEachRow(table('food.csv'), { headings: FOOD_HEADINGS }, (row) => {
    const record = records.get(fdcIdIn(row));
    if (record) record.description = row.copy('description');
  });

  await forEachRow(table('food_nutrient.csv'), { headings: NUTRIENT_HEADINGS }, (row) => {
    const nutrient = NUTRIENTS.get(row.text('nutrientId'));
    const record = nutrient && records.get(fdcIdIn(row));
    if (record) record[nutrient] = figureIn(row, 'amount');
  });

  return [...records.values()];
}
