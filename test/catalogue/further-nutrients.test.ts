/** @jest-environment ./test/catalogue/environment.js */
import { vegetablesIn } from '../../catalogue/sources/fndds/vegetables';
import { asCounted } from '../../catalogue/sources/mext/as-counted';
import { lacking } from '../support/lacking';
import { built, cited, dish, listFile, workbookFile } from './fixtures';

const FOODS = {
  leaf: { ...cited('ほしな', '06901'), more: { fibreG: 2, vegetablesG: 100, alcoholG: 0 } },
  stock: { ...cited('ほしだし', '17901', { kcal: 2 }), more: { fibreG: null, vegetablesG: 0 } },
  wine: { ...cited('ほしざけ', '16901'), more: { fibreG: 0, vegetablesG: 0, alcoholG: 10 } },
  stew: dish('ほしなべ', { ingredientsG: { leaf: 80, stock: 100, wine: 20 }, cookedG: 180 }),
  broth: dish('ほしじる', { ingredientsG: { leaf: 2, stock: 150 }, cookedG: 150 }),
  punch: dish('ほしわり', {
    ingredientsG: { wine: 50 },
    waterG: 100,
    cookedG: 150,
    mixedDrink: true,
  }),
};
const ROWS = [
  { number: '06901', name: 'ほしな', 'FIB-': '2.0†', MG: 40, VITC: 30 },
  { number: '17901', name: 'ほしだし', kcal: 2, VITC: '(1)' },
  { number: '16901', name: '＜アルコール飲料類＞　ほしざけ', ALC: 10, VITC: 'Tr' },
];

const portionIn = async (catalogue, name) => (await catalogue.search(name))[0].portions[0];

test('recipes add up the cited figures, and only a mixed drink keeps its alcohol', async () => {
  const catalogue = await built([listFile(FOODS)]);

  expect(await portionIn(catalogue, 'ほしなべ')).toEqual(
    lacking('vitaminCMg', { fibreG: 1.6, vegetablesG: 80, alcoholG: 0 }),
  );
  expect(await portionIn(catalogue, 'ほしじる')).toEqual(lacking('fibreG', { vegetablesG: 2 }));
  expect(await portionIn(catalogue, 'ほしわり')).toMatchObject({ alcoholG: 5 });
});

test('the workbook adds vitamins by food number, to recipes too', async () => {
  const catalogue = await built([listFile(FOODS)], await workbookFile(ROWS));

  expect(await portionIn(catalogue, 'ほしな')).toMatchObject({ magnesiumMg: 40, vitaminCMg: 30 });
  expect((await portionIn(catalogue, 'ほしなべ')).vitaminCMg).toBe(25);
});

test('a further figure that is not the workbook’s stops the build', async () => {
  const leaf = { ...FOODS.leaf, more: { fibreG: 3 } };

  await expect(built([listFile({ leaf })], await workbookFile(ROWS))).rejects.toThrow(
    'leaf: fibreG is 3, but 2 in MEXT 06901',
  );
});

test.each([
  ['16902', '<アルコール飲料類> (蒸留酒類) つきしょうちゅう', { saltG: 0, ironMg: 0, alcoholG: 2 }],
  ['16903', '<アルコール飲料類> みりん 本みりん', { alcoholG: 0, fibreG: 0 }],
  ['17902', 'つきしょうゆ', lacking('fibreG', { alcoholG: 0, netCarbG: 8 })],
  ['02901', 'つきいも', { vegetablesG: 0 }],
  ['08901', 'つきたけ', { vegetablesG: 0 }],
  ['18901', 'つきのにもの', lacking('vegetablesG', {})],
])('MEXT %s, %s, is counted by its place in the table', (number, path, expected) => {
  expect([asCounted(number, path, { kcal: 50, carbG: 8, alcoholG: 2 })]).toMatchObject([expected]);
});

test.each([
  ['73101010', 'Carrots, raw', 100],
  ['75219021', 'Mushrooms, cooked', 0],
  ['71000100', 'Potato', 0],
  ['92410310', 'Soft drink, cola', 0],
  ['58106200', 'Pizza', undefined],
  ['75141000', 'Cabbage salad or coleslaw', undefined],
])('FNDDS %s, %s, has %p g of vegetables', (code, name, expected) => {
  expect(vegetablesIn(code, name).vegetablesG).toBe(expected);
});
