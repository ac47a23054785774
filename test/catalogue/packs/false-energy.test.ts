/** @jest-environment ./test/catalogue/environment.js */
import { TIER } from '../../../src/core/search/ranking/rank';
import { janCode } from '../source-files';
import { importPacks, portionTexts, publicRow } from './import-packs';

/** Of one brand's rows, each a name, the kcal of 100 g and perhaps a serving's grams. */
const importRows = (brand, ...rows) =>
  importPacks(
    [],
    rows.map(([name, kcal, serving_quantity = ''], item) =>
      publicRow(janCode(4900000, item), brand, name, kcal, { serving_quantity }),
    ),
  );

test.each([
  ['ほし製菓', '月見ラーメン', 0, ''],
  ['ほし製菓', '月のレバー', 0, ''],
  ['ほし製菓', '月のはちみつ', 0, 7],
  ['ほし製菓', '月の野菜ジュース', 0, 200],
  ['ほし製菓', '月見ハイボール', 0, 350],
  ['ほし製菓', '月の食パン', 45, 340],
  ['ほし製菓', '月見おにぎり', 70, ''],
  ['ほし製菓', '月見饅頭', 30, ''],
  ['ほし製菓', '月のミルクフランス', 880, ''],
  ['石屋製菓', '白い恋人 月', 130, 70],
])("%s's %s cannot have %d kcal in 100 g", async (brand, ...row) => {
  const { foods, dropped } = await importRows(brand, row);

  expect(foods).toEqual([]);
  expect(dropped).toEqual({ 'energy that such a food cannot have': 1 });
});

test.each([
  ['月の緑茶', 0, ''],
  ['月の岩塩', 0, ''],
  ['月のしずく', 0, 500],
  ['月のクレアチン', 0, 5],
  ['カロリーゼロ 月ゼリー', 0, 180],
  ['月のノンアルコールビール', 0, 350],
  ['月のこんにゃく麺', 0, ''],
  ['月の寒天もち', 40, ''],
  ['月のラ・フランス', 40, 500],
  ['月のチョコ&バナナ', 50, 400],
  ['Moon yam cake', 6, ''],
  ['月の高野豆腐', 520, ''],
])('%s may have %d kcal in 100 g', async (...row) => {
  expect((await importRows('ほし製菓', row)).foods).toHaveLength(1);
});

test.each([
  ['月見かつ丼', 100, 773, '1食分: 773'],
  ['月見寿司', 25, 1700, '1食分: 425'],
  ['月のグミ', 40, 50, '1個（目安）: 20'],
  ['月見そば', 40, 1100, '1食分: 440'],
  ['月見おにぎり', 450, 40, '1食分: 180'],
])('%s of %d kcal in 100 g keeps its figures without the %d g', async (name, kcal, grams, text) => {
  const { foods } = await importRows('ほし製菓', [name, kcal, grams]);

  expect(foods.map(portionTexts)).toEqual([[text]]);
});

test.each([
  ['月見カレー', 100, 180, '1食 180g: 180'],
  ['月の豆腐バー', 150, 70, '1本 70g: 105'],
  ['月の豆腐バー', 150, 190, '100 g: 150'],
  ['月のアイスクリーム', 200, 470, '100 g: 200'],
])('%s of %d kcal with a serving of %d g leads with %s', async (name, kcal, grams, text) => {
  const { foods } = await importRows('ほし製菓', [name, kcal, grams]);

  expect(portionTexts(foods[0])[0]).toBe(text);
});

test('of two rows with one name, the one that is like its siblings is shown', async () => {
  const { foods } = await importRows(
    'ほし乳業',
    ['月のむヨーグルト', 30, 180],
    ['月のむヨーグルト', 60, 180],
    ['星のむヨーグルト', 62, 180],
    ['空のむヨーグルト', 64, 180],
  );
  const shown = foods.find(({ name, tier }) => name.ja.startsWith('月') && tier === TIER.product);

  expect(portionTexts(shown)).toEqual(['1本（180 ml）: 108']);
});
