/** @jest-environment ./test/catalogue/environment.js */
import { gunzipSync } from 'node:zlib';
import { importOpenFoodFacts } from '../../catalogue/sources/open-food-facts/import';
import { lacking } from '../support/lacking';
import { imported, scratchFile } from './fixtures';
import { dumpBytes, dumpFile } from './source-files';

const importProducts = (...products) => imported(importOpenFoodFacts, [dumpFile(...products)]);
const foodOf = async (product) => (await importProducts(product)).foods[0];

test('a product keeps its barcode, and loses its weight and owner from its name', async () => {
  const product = {
    product_name: '"月"せんべい（ほし製菓） 80g',
    brands: '株式会社ほし製菓, Hoshi',
  };

  expect(await foodOf(product)).toMatchObject({
    id: 'off:4900000000016',
    name: { ja: '"月"せんべい' },
    brand: { kind: 'maker', name: { ja: 'ほし製菓' } },
    barcodes: ['4900000000016'],
    origin: { publisher: 'openFoodFacts', asOf: '2026-03' },
    portions: [
      lacking('saltG', { label: { ja: '100 g', en: '100 g' }, grams: 100, kcal: 400, proteinG: 8 }),
    ],
  });
});

test.each([
  [{ 'energy-kcal_100g': '', energy_100g: 1673.6 }, ['100 g', 100, 400]],
  [{ serving_size: '1枚 (20 g)', serving_quantity: 20 }, ['1食分', 20, 80]],
  [{ quantity: '80 g', product_quantity: 80, serving_quantity: 100 }, ['1パック', 80, 320]],
  [{ quantity: '500 g', product_quantity: 500 }, ['100 g', 100, 400]],
  [{ quantity: '２００ｍｌ', product_quantity: 200 }, ['1本（200 ml）', null, 800]],
])('the usual portion of %j is %j', async (product, expected) => {
  const [{ label, grams, kcal }] = (await foodOf(product)).portions;

  expect([label.ja, grams, kcal]).toEqual(expected);
});

test("a shop's own code is not kept as a barcode", async () => {
  expect((await foodOf({ code: '2000000000015' })).barcodes).toEqual([]);
});

test('only plausible Japanese products are taken, and the rest are counted', async () => {
  const { foods, dropped } = await importProducts(
    { countries_tags: 'en:france' },
    { code: '490000000001', countries_tags: 'en:united-states' },
    { product_name: '' },
    { product_name: 'cut\nshort' },
    { 'energy-kcal_100g': '?' },
    { 'energy-kcal_100g': 1674 },
    { 'energy-kcal_100g': 40 },
  );

  expect(foods).toHaveLength(1);
  expect(dropped).toEqual({
    'not Japanese': 1,
    'no name': 1,
    'a broken row': 2,
    'no energy': 1,
    'more than 100 g can hold': 1,
    'energy at odds with the nutrients': 1,
  });
});

test('a copy with every cell in quotation marks reads the same', async () => {
  const product = { product_name: '"月"せんべい' };
  const quoted = String(gunzipSync(dumpBytes(product))).replace(
    /[^\t\n]+/g,
    (cell) => `"${cell.replaceAll('"', '""')}"`,
  );

  expect(await imported(importOpenFoodFacts, [scratchFile('products.csv', quoted)])).toEqual(
    await importProducts(product),
  );
});

test('a dump that was cut off stops the build', async () => {
  const file = scratchFile('products.csv.gz', dumpBytes({}).subarray(0, -20));

  await expect(imported(importOpenFoodFacts, [file])).rejects.toThrow(
    /products.csv.gz:\d: cannot be read from here on/,
  );
});
