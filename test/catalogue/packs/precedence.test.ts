/** @jest-environment ./test/catalogue/environment.js */
import { TIER } from '../../../src/core/search/ranking/rank';
import { janCode } from '../source-files';
import { importPacks, portionTexts, publicRow } from './import-packs';

const [FIRST, SECOND] = [1, 2].map((item) => janCode(4900000, item));
const row = (item, name, kcal, serving_quantity = '') =>
  publicRow(janCode(4900000, item), 'ほし製菓', name, kcal, { serving_quantity });

test("the maker's figures and name win a barcode, and the public's id leads to them", async () => {
  const { foods } = await importPacks([{ barcode: FIRST }], [row(1, 'moon cracker', 300, 60)]);

  expect(foods).toMatchObject([
    { name: { ja: '月せんべい' }, origin: { publisher: 'brand' }, formerIds: [`off:${FIRST}`] },
  ]);
  expect(portionTexts(foods[0])).toEqual(['1袋 50g: 200']);
});

test("the newer of a barcode's labels wins", async () => {
  const { foods } = await importPacks([{ kcal: 260, as_of: '2026-01-05' }, { kcal: 210 }]);

  expect(foods.map(portionTexts)).toEqual([['1袋 50g: 210']]);
});

test("the public's row lends its barcode and size to a label that has neither", async () => {
  const label = { barcode: '', name: '月のサイダー', basis: '100ml', serving_text: '', kcal: 42 };
  const { foods } = await importPacks([label], [row(1, 'ほし製菓 月サイダー', 40, 500)]);

  expect(foods).toMatchObject([
    { barcodes: [FIRST], origin: { publisher: 'brand' }, usesOdbl: true },
  ]);
  expect(portionTexts(foods[0])).toEqual(['1本（500 ml）: 210']);
});

test('a namesake with other figures keeps them, for its barcode alone', async () => {
  const { foods } = await importPacks([{ barcode: FIRST }], [row(2, '月せんべい', 520, 50)]);

  expect(foods).toMatchObject([
    { tier: TIER.product, barcodes: [FIRST] },
    { tier: TIER.namesake, barcodes: [SECOND], portions: [{ kcal: 260 }] },
  ]);
});

test('of two rows with one name, one with too little energy for such a food is not shown', async () => {
  const { foods } = await importPacks(
    [],
    [row(1, '月クッキー', 130, 70), row(2, '月クッキー', 550)],
  );

  expect(foods).toMatchObject([
    { tier: TIER.product, barcodes: [SECOND] },
    { tier: TIER.namesake, barcodes: [FIRST] },
  ]);
});

describe("a pack's figures that were entered as those of 100 g", () => {
  const portionsOfLast = async (...rows) => {
    const { foods } = await importPacks([], rows);
    return portionTexts(foods.find(({ barcodes }) => barcodes.includes(rows.at(-1).code)));
  };

  test.each([
    ['月見弁当', 680, 400, '1食 400g: 680'],
    ['月見弁当', 680, '', '1食分: 680'],
    ['月クッキー', 52, 11, '1食分 11g: 52'],
  ])('are told by what %s can hold: %d kcal, %j g', async (name, kcal, grams, portion) => {
    expect(await portionsOfLast(row(1, name, kcal, grams))).toEqual([portion]);
  });

  test('are told by its siblings', async () => {
    const siblings = ['星', '空', '雲', '風'].map((name, at) =>
      row(at, `${name}ヨーグルト`, 80 + at),
    );

    expect(await portionsOfLast(...siblings, row(9, '月ヨーグルト', 150, 180))).toEqual([
      '1個 180g: 150',
    ]);
  });

  test.each([
    ['月見弁当', 170, 400, '1食 400g: 680'],
    ['月ヨーグルト', 150, 180, '1個 180g: 270'],
    ['月うどん', 340, 200, '1食 200g: 680'],
  ])('are not seen in %s of %d kcal and %d g', async (name, kcal, grams, portion) => {
    expect(await portionsOfLast(row(1, name, kcal, grams))).toEqual([portion]);
  });
});
