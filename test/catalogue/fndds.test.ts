/** @jest-environment ./test/catalogue/environment.js */
import { importFndds } from '../../catalogue/sources/fndds/import';
import { TIER } from '../../src/core/search/ranking/rank';
import { imported } from './fixtures';
import { fnddsWorkbooks } from './source-files';

const importFoods = async (foods) => imported(importFndds, await fnddsWorkbooks(foods));

test("a food loses the survey's jargon", async () => {
  const { foods, dropped } = await importFoods({
    'Moon pie, NS as to filling, baked': { '1 piece, NFS': 50 },
    'Moon dust as ingredient in pies': {},
    'Moon burger (Burger King)': {},
  });

  expect(foods).toMatchObject([
    {
      id: 'fndds:90000001',
      name: { en: 'Moon pie, baked' },
      portions: [{ label: { en: '1 piece' }, grams: 50, kcal: 100, fatG: 2, saltG: 0.13 }],
    },
  ]);
  expect(dropped).toEqual({
    "a part of the survey's recipes": 1,
    "an estimate of a chain's item": 1,
  });
});

test('a food that is filed by its kind also has the name that people say', async () => {
  const { foods } = await importFoods({
    'Pie, moon': {},
    'Fish, moonfish': {},
    'Cookie, peanut butter': {},
  });

  expect(foods.map((food) => food.spellings)).toEqual([
    ['moon Pie'],
    ['moonfish Fish', 'moonfish'],
    ['peanut butter Cookie'],
  ]);
});

test("babies' and schools' foods are marginal", async () => {
  const { foods } = await importFoods({
    'Moon pie': {},
    'Moon pie, school': {},
    'Baby Toddler moon pie': {},
  });

  expect(foods.map((food) => food.tier)).toEqual([TIER.reference, TIER.marginal, TIER.marginal]);
});

test.each([
  [
    {
      '1 large': 90,
      '1 cubic inch': 3,
      '1 small': 20,
      '1 slice': 50,
      'Quantity not specified': 55,
    },
    ['1 slice', '1 small', '1 large'],
  ],
  [{ '1 fl oz': 30, 'Quantity not specified': 240 }, ['Typical serving', '1 fl oz']],
  [{ 'Quantity not specified': 0 }, ['100 g']],
])('the portions %j are offered as %j', async (portions, labels) => {
  const { foods } = await importFoods({ 'Moon pie': portions });

  expect(foods[0].portions.map(({ label }) => label.en)).toEqual(labels);
});

test('another workbook stops the build', async () => {
  const { portions } = await fnddsWorkbooks({});

  await expect(imported(importFndds, { portions, nutrients: portions })).rejects.toThrow(
    'table.xlsx:2: no column is headed Main food description, Energy (kcal)',
  );
});
