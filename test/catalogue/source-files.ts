// The publishers' layouts, for invented rows.
import { gzipSync } from 'node:zlib';
import { zipSync } from 'fflate';
import Papa from 'papaparse';
import { parseBarcode } from '../../src/core/foods/barcode';
import { scratchFile, xlsxFile } from './fixtures';

export const SHEET_HEADER =
  'brand,category,market,name,size,kcal,protein_g,fat_g,carb_g,salt_g,as_of,source_url';

export const menuRow = (name, size = '', kcal = 100, nutrients = ',,,') =>
  `ほし屋,chain,JP,"${name}",${size},${kcal},${nutrients},2026-07,https://example.com`;

export const brandSheet = (...rows) => scratchFile('hoshi.csv', [SHEET_HEADER, ...rows].join('\n'));

const LABEL = {
  barcode: '4900000000016',
  brand: 'ほし製菓',
  name: '月せんべい',
  basis: 'serving',
  serving_text: '1袋(50g)当たり',
  serving_g: '',
  kcal: 200,
  protein_g: '',
  fat_g: '',
  carb_g: '',
  fibre_g: '',
  salt_g: '',
  as_of: '2026-10-14',
  delisted: '',
  source_url: 'https://example.com',
  remarks: '',
};

const tableText = (defaults, rows) =>
  [Object.keys(defaults), ...rows.map((row) => Object.values({ ...defaults, ...row }))]
    .map((cells) => cells.join('\t'))
    .join('\n');

export const labelText = (...labels) => tableText(LABEL, labels);
export const labelTable = (...labels) => scratchFile('labels.tsv', labelText(...labels));

/** A sound barcode from a company's number and an item's. */
export function janCode(company, item) {
  const digits = `${company}${String(item).padStart(5, '0')}`;
  return Array.from('0123456789', (check) => digits + check).find(parseBarcode);
}

const DUMP_PRODUCT = {
  code: '4900000000016',
  product_name: '月せんべい',
  quantity: '',
  brands: 'ほし製菓',
  countries_tags: 'en:japan',
  serving_size: '',
  serving_quantity: '',
  last_modified_datetime: '2026-03-16T18:15:37Z',
  'energy-kcal_100g': 400,
  energy_100g: '',
  fat_100g: 4,
  carbohydrates_100g: 83,
  proteins_100g: 8,
  salt_100g: '',
  fiber_100g: '',
  calcium_100g: '',
};

export const dumpBytes = (...products) => gzipSync(tableText(DUMP_PRODUCT, products));

export const dumpFile = (...products) => scratchFile('products.csv.gz', dumpBytes(...products));

const USDA_PRODUCT = {
  brand_owner: 'Comet Foods, Inc.',
  brand_name: '',
  gtin_upc: '100000000014',
  serving_size: 50,
  serving_size_unit: 'GRM',
  household_serving_fulltext: '1 BAR',
  modified_date: '2023-06-23',
  market_country: 'United States',
  discontinued_date: '',
  description: 'MOON BAR',
  amounts: { 1003: 8, 1004: 4, 1005: 83, 1008: 400, 1093: 500, 2000: 30 },
};

export function usdaZip(...products) {
  const rows = products.map((product, index) => ({
    fdc_id: index + 1,
    ...USDA_PRODUCT,
    ...product,
  }));
  const amounts = rows.flatMap(({ fdc_id, amounts }) =>
    Object.entries(amounts).map(([nutrient_id, amount]) => ({ fdc_id, nutrient_id, amount })),
  );
  const csv = (data, columns) => Buffer.from(Papa.unparse(data, { quotes: true, columns }));

  const release = {
    'branded_food.csv': csv(rows, ['fdc_id', ...Object.keys(USDA_PRODUCT).slice(0, -2)]),
    'food.csv': csv(rows, ['fdc_id', 'description']),
    'food_nutrient.csv': csv(amounts, ['fdc_id', 'nutrient_id', 'amount']),
  };
  return scratchFile('branded.zip', zipSync({ release }));
}

/** @param foods Each food's description, with the grams of its portions by their descriptions. */
export async function fnddsWorkbooks(foods) {
  const coded = Object.entries(foods).map((food, index) => [90000001 + index, ...food]);

  return {
    nutrients: await xlsxFile([
      ['FNDDS Nutrient Values'],
      [
        'Food code',
        'Main food description',
        'Energy (kcal)',
        'Protein (g)',
        'Carbohydrate (g)',
        'Total Fat (g)',
        'Sodium (mg)',
      ],
      ...coded.map(([code, description]) => [code, description, 200, 5, 36, 4, 100]),
    ]),
    portions: await xlsxFile([
      ['Portions and Weights'],
      ['Food code', 'Portion description', 'Portion weight\n(g)'],
      ...coded.flatMap(([code, , grams]) =>
        Object.entries(grams).map((portion) => [code, ...portion]),
      ),
    ]),
  };
}
