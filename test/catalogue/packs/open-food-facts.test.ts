/** @jest-environment ./test/catalogue/environment.js */
import { gunzipSync } from 'node:zlib';
import { lacking } from '../../support/lacking';
import { scratchFile } from '../fixtures';
import { dumpBytes } from '../source-files';
import { importPackFiles, importPacks, portionTexts, publicRow } from './import-packs';

const importProducts = (...products) => importPacks([], products);
const foodOf = async (product) => (await importProducts(product)).foods[0];

test('a product keeps its barcode, and loses its weight and owner from its name', async () => {
  const product = {
    product_name: '"月"せんべい（ほし製菓） 40g',
    brands: '株式会社ほし製菓, Hoshi',
  };

  expect(await foodOf(product)).toMatchObject({
    id: 'off:4900000000016',
    name: { ja: '"月"せんべい' },
    brand: { kind: 'maker', name: { ja: 'ほし製菓' } },
    barcodes: ['4900000000016'],
    origin: { publisher: 'openFoodFacts', asOf: '2026-03' },
    portions: [
      lacking('saltG', { label: { ja: '1袋', en: '1 bag' }, grams: 40, kcal: 160, proteinG: 3.2 }),
    ],
  });
});

test('kilojoules stand in for kcal, and minerals are given in grams', async () => {
  const product = {
    'energy-kcal_100g': '',
    energy_100g: 1673.6,
    fiber_100g: 2.5,
    calcium_100g: 0.12,
  };

  expect((await foodOf(product)).portions.at(-1)).toMatchObject({
    grams: 100,
    kcal: 400,
    fibreG: 2.5,
    calciumMg: 120,
  });
});

test.each([
  ['月せんべい', 400, { serving_size: '1枚 (20 g)', serving_quantity: 20 }, ['1枚 20g: 80']],
  ['月せんべい', 400, { quantity: '40 g', serving_quantity: 100 }, ['1袋 40g: 160']],
  ['月せんべい', 400, { serving_quantity: 100 }, ['小皿1杯（目安） 30g: 120', '100 g: 400']],
  ['月せんべい', 400, { serving_quantity: 200 }, ['小皿1杯 30g: 120', '1袋 200g: 800']],
  ['月グラノーラ 600g', 400, {}, ['1杯 40g: 160', '1袋 600g: 2400']],
  ['月スパゲッティ', 350, { quantity: '500 g' }, ['100 g: 350', '1パック 500g: 1750']],
  ['月サイダー', 40, { serving_size: '500 g', serving_quantity: 500 }, ['1本（500 ml）: 200']],
  ['月サイダー 内容量:３５０ｍｌ缶', 40, {}, ['1缶（350 ml）: 140']],
  ['月サイダー', 40, {}, ['コップ1杯（目安・200 ml）: 80', '100 ml: 40']],
  ['月の煮物', 90, {}, ['100 g: 90']],
  ['月バー 全粒粉', 490, { serving_quantity: 40 }, ['1食分 40g: 196']],
  ['月の牛乳', 68, { quantity: '1 L' }, ['コップ1杯（200 ml）: 136', '1本（1000 ml）: 680']],
  ['月ソルト', 240, { quantity: '80 g', salt_100g: 45 }, ['100 g: 240', '1パック 80g: 192']],
  ['月のココア', 400, { serving_quantity: 20 }, ['1食分 20g: 80']],
])('%s of %d kcal with %j comes as %j', async (name, kcal, sizes, portions) => {
  const food = await foodOf(publicRow('4900000000016', 'ほし製菓', name, kcal, sizes));

  expect(portionTexts(food)).toEqual(portions);
});

test.each([
  ['ベーコン (Bacon)', { ja: 'ベーコン', en: 'Bacon' }],
  ['Black sesame (いりごま)', { ja: 'いりごま', en: 'Black sesame' }],
  ['にんじんサラダ carrot salad', { ja: 'にんじんサラダ', en: 'Carrot Salad' }],
  ['ツキ Milk Protein', { ja: 'ツキ Milk Protein' }],
])('%s is named %j', async (product_name, name) => {
  expect((await foodOf({ product_name })).name).toEqual(name);
});

test('a dish that is named for its sauce is not taken by the spoon', async () => {
  const dish = { proteins_100g: 15, salt_100g: 1, serving_quantity: 120 };
  const food = await foodOf(
    publicRow('4900000000016', 'ほし食品', 'さばのおろしポン酢', 200, dish),
  );

  expect(portionTexts(food)).toEqual(['1食分 120g: 240']);
});

test.each([
  ['牛丼の具', 8, 12, undefined],
  ['月のラーメン', 8, 12, undefined],
  ['月のベーコン', 16, 12, undefined],
  ['月のパン 食塩不使用', 8, 2, 0],
  ['月のスパゲッティ', 12, 2, 0],
  ['月のフライドポテト', 3, 6, 0],
  ['月の油揚げ', 12, 12, 0],
])(
  '%s with %d g of protein, %d g of fat and a salt of zero has the salt %s',
  async (name, proteins_100g, fat_100g, saltG) => {
    const figures = { proteins_100g, fat_100g, salt_100g: 0 };
    const food = await foodOf(publicRow('4900000000016', 'ほし食品', name, 170, figures));

    expect(food.portions[0].saltG).toBe(saltG);
  },
);

test('zeros that leave the energy unexplained are unknown', async () => {
  const zeros = { proteins_100g: 0, fat_100g: 0, carbohydrates_100g: 0 };
  const food = await foodOf(publicRow('4900000000016', 'ほし食品', '月のから揚げ', 240, zeros));

  expect(Object.keys(food.portions[0]).filter((key) => key.endsWith('G'))).toEqual([]);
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

  expect(await importPackFiles({ dumps: [scratchFile('products.csv', quoted)] })).toEqual(
    await importProducts(product),
  );
});

test('a dump that was cut off stops the build', async () => {
  const file = scratchFile('products.csv.gz', dumpBytes({}).subarray(0, -20));

  await expect(importPackFiles({ dumps: [file] })).rejects.toThrow(
    /products.csv.gz:\d: cannot be read from here on/,
  );
});
