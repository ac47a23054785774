/** @jest-environment ./test/catalogue/environment.js */
import { tidyOwner } from '../../catalogue/brands/tidy-owner';
import { tidyProductName } from '../../catalogue/products/tidy-name';
import { importUsdaBranded } from '../../catalogue/sources/usda-branded/import';
import { servingLabelOf } from '../../catalogue/sources/usda-branded/serving';
import { imported, scratchFile } from './fixtures';
import { usdaZip } from './source-files';

const importProducts = (...products) => imported(importUsdaBranded, usdaZip(...products));

test('a product has the figures of one serving, and the brand that shoppers know', async () => {
  const { foods } = await importProducts({ brand_name: 'LUNA', gtin_upc: '10000000016' });

  expect(foods).toMatchObject([
    {
      id: 'usda:0010000000016',
      name: { en: 'Luna Moon Bar' },
      market: 'us',
      brand: { name: { en: 'Comet Foods' } },
      barcodes: ['0010000000016'],
      origin: { publisher: 'usdaBranded', asOf: '2023-06' },
      portions: [{ label: { en: '1 bar' }, grams: 50, kcal: 200, proteinG: 4, saltG: 0.64 }],
    },
  ]);
});

test('packages of one food share it, but a barcode never leads to other figures', async () => {
  const { foods, dropped } = await importProducts(
    { gtin_upc: '100000000038', amounts: { 1008: 250 } },
    {
      gtin_upc: '100000000021',
      description: 'Moon Bar, 6 ct',
      serving_size: 25,
      household_serving_fulltext: '1 mini',
    },
    { description: 'OLD MOON BAR' },
    { brand_owner: 'COMET FOODS LLC' },
  );

  expect(foods).toMatchObject([
    { barcodes: ['0100000000014', '0100000000021'], portions: [{ kcal: 200 }, { kcal: 100 }] },
  ]);
  expect(dropped).toEqual({
    'replaced by a later record': 1,
    'folded into another package of the same food': 1,
    'named like a product with other figures': 1,
  });
});

test.each([
  [{ gtin_upc: '12345' }, 'no barcode that a shop could scan'],
  [{ brand_owner: 'NOT A BRANDED ITEM' }, 'no brand on sale in the US'],
  [{ discontinued_date: '2024-01-01' }, 'no brand on sale in the US'],
  [{ serving_size_unit: 'IU' }, 'no energy or no usable serving'],
  [{ amounts: { 1008: 4000 } }, 'more than 100 g can hold'],
  [{ amounts: { 1008: 0, 1004: 50 } }, 'energy at odds with the nutrients'],
])('%j is left out: %s', async (product, reason) => {
  expect(await importProducts(product)).toEqual({ foods: [], dropped: { [reason]: 1 } });
});

test.each([
  [usdaZip({ amounts: { 1008: 'many' } }), 'food_nutrient.csv:2: amount is "many"'],
  [scratchFile('branded.zip', '<html>'), 'branded.zip: cannot read branded_food.csv'],
])('a bad archive stops the build (%#)', async (file, message) => {
  await expect(imported(importUsdaBranded, file)).rejects.toThrow(message);
});

test.each([
  ['MOON BBQ STEW WITH BEANS, MOON', 'Moon BBQ Stew with Beans'],
  ['COMET, MOON CHIPS, SEA SALT', 'Moon Chips, Sea Salt'],
  ['Moon Crackers, 10 Count 27.3 Oz Carton', 'Moon Crackers'],
  ['20g Protein Moon Bar', '20g Protein Moon Bar'],
])('%s is shown as %s', (description, name) => {
  expect(tidyProductName(description, 'Comet Foods')).toBe(name);
});

test.each([
  'The Comet Company',
  'COMET USA, INC.',
  'Comet (North America) L.L.C.',
  'Sky Ltd dba Comet',
])('%s is Comet', (owner) => expect(tidyOwner(owner)).toBe('Comet'));

test.each([
  ['8 OZA', '8 fl oz'],
  ['0.33 Cup (40g)', '1/3 cup'],
  ['2/3 cup', '2/3 cup'],
  ['0.25 OF PACKAGE', '1/4 package'],
  ['0.041 OF PACKAGE', '1 serving'],
  ['2 PCS. | ABOUT', '2 pieces'],
  ['113 GRM', '1 serving'],
  ['Amount per serving', '1 serving'],
])('a serving of %s is labelled %s', (text, label) => {
  expect(servingLabelOf(text).en).toBe(label);
});
