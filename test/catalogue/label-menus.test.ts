/** @jest-environment ./test/catalogue/environment.js */
import { brandFoodId } from '../../catalogue/brands/brand-food-id';
import { categoryOf } from '../../catalogue/kinds/category-of';
import { importLabels } from '../../catalogue/sources/labels/import';
import { foodsOfMenus, readBrandSheets } from '../../catalogue/sources/menus/import';
import { TIER } from '../../src/core/search/ranking/rank';
import { scratchFile } from './fixtures';
import { portionTexts } from './packs/import-packs';
import { labelTable, SHEET_HEADER } from './source-files';

const ignore = () => {};

/** A known chain's menu from an older sheet's `name,size,kcal` and newer labels, all invented. */
async function menuOf(sheetRows, labels) {
  const lines = sheetRows.map((row) => `大戸屋,chain,JP,${row},,,,,2026-06,`);
  const sheet = scratchFile('sheet.csv', [SHEET_HEADER, ...lines].join('\n'));
  const table = labelTable(
    ...labels.map((label) => ({
      barcode: '',
      brand: '大戸屋',
      name: '流星丼',
      serving_text: '',
      ...label,
    })),
  );

  const { menuRows } = await importLabels([table], ignore);
  return foodsOfMenus([...(await readBrandSheets([sheet], ignore)), ...menuRows], ignore);
}

test("a newer label replaces a sheet's size, however it words it, and adds its own", async () => {
  const foods = await menuOf(
    ['流星丼,,600', '流星丼,ミニ,400'],
    [
      { serving_text: 'ごはん並盛', kcal: 620 },
      { serving_text: 'もち麦ごはん普通盛', kcal: 590 },
    ],
  );

  expect(foods).toMatchObject([
    { id: brandFoodId('大戸屋', 'jp', '流星丼'), origin: { asOf: '2026-10' } },
  ]);
  expect(portionTexts(foods[0])).toEqual([
    'ごはん並盛: 620',
    'ミニ: 400',
    'もち麦ごはん普通盛: 590',
  ]);
});

test("one branch's dish does not replace the chain's", async () => {
  const foods = await menuOf(['流星丼,,600'], [{ kcal: 800, remarks: '月見空港店; 定食' }]);

  expect(foods).toMatchObject([
    { name: { ja: '流星丼' }, doubt: 0, portions: [{ kcal: 600 }] },
    { name: { ja: '流星丼（月見空港店）' }, doubt: 6 },
  ]);
});

test.each([
  ['ロイヤルホスト', '③月見パフェ', '月見パフェ（セットの一品）', TIER.marginal],
  ['ロイヤルホスト', '2月見ポテト', '月見ポテト（セットの一品）', TIER.marginal],
  ['ロイヤルホスト', '7種の月見サラダ', '7種の月見サラダ', TIER.menu],
  ['セブン-イレブン', '7P 月の食パン', '月の食パン（セブンプレミアム）', TIER.menu],
])("%s's %s is shown as %s, and keeps its id", async (brand, name, ja, tier) => {
  expect(await menuOf([], [{ brand, name }])).toMatchObject([
    { id: brandFoodId(brand, 'jp', name), name: { ja }, tier },
  ]);
});

test("a regional row that has become the plain food's leaves its id to it", async () => {
  const foods = await menuOf(['流星丼,,600', '【関西】流星丼,,620'], [{ kcal: 620 }]);

  expect(foods).toMatchObject([{ formerIds: [brandFoodId('大戸屋', 'jp', '【関西】流星丼')] }]);
});

test.each([
  ['公式の1提供分', '1品: 200'],
  ['コールドドリンク', '1品: 200'],
  ['1包装(75g)当たり', '1パック 75g: 200'],
  ['ICED・T・豆乳', 'アイス Tall・豆乳: 200'],
])('the serving %s is %s', async (serving_text, portion) => {
  expect((await menuOf([], [{ serving_text }])).flatMap(portionTexts)).toEqual([portion]);
});

test.each([
  ['store', 'ほしマート', 'おにぎり 唐揚げ', 'riceBalls'],
  ['store', 'ほしマート', 'カレーパン', 'bread'],
  ['chain', 'ほし屋', 'チョコレート フラペチーノ', 'drinks'],
  ['chain', 'ほし屋', '唐揚げ定食（みそ汁付き）', 'setMeals'],
  ['store', 'ほしマート', '豆腐ハンバーグ おろしソース', 'dishes'],
  ['store', 'ほしマート', 'ブリトーあんバター', 'sandwiches'],
  ['store', 'ほしマート', 'ごまドレッシング', 'seasonings'],
  ['chain', 'ほし寿司', 'えんがわ', 'sushi'],
  ['chain', 'ほし寿司', 'ミニッツメイド アップル', 'drinks'],
  ['chain', 'ほし寿司', 'シューアイスバニラ', 'sweets'],
  ['chain', 'ほし屋', 'カフェ モカ（アイス）豆乳', 'drinks'],
  ['chain', 'ほし屋', 'ホットミルク', 'dairy'],
  ['chain', 'ほし屋', 'ジェラート チョコ', 'sweets'],
  ['chain', 'ほし屋', 'お子さまカレー フライドチキン', 'riceDishes'],
  ['store', 'ほしマート', '手巻寿司ツナマヨネーズ', 'sushi'],
  ['chain', 'Comet Grill', 'Grilled Chicken Salad', 'salads'],
])('the %s %s lists %s under %s', (kind, brand, name, category) => {
  expect(
    categoryOf({ name: { ja: name }, brand: { kind, name: { ja: brand } }, portions: [] }),
  ).toBe(category);
});

test.each([
  [{ proteinG: 18, fatG: 12, carbG: 9, saltG: 2.4 }, 'dishes'],
  [{ proteinG: 3, fatG: 12, carbG: 30, saltG: 0.3 }, 'sweets'],
  [{ proteinG: 0, fatG: 0, carbG: 1, saltG: 0.1 }, 'other'],
])('a dish whose name says nothing is listed by its figures %j under %s', (figures, category) => {
  const brand = { kind: 'chain', name: { ja: 'ほし屋' } };

  expect(categoryOf({ name: { ja: '月あかり' }, brand, portions: [figures] })).toBe(category);
});
