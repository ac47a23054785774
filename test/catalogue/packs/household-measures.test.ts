/** @jest-environment ./test/catalogue/environment.js */
import { importPacks, portionTexts, publicRow } from './import-packs';

/** The figures are invented: kcal, protein and salt in 100 g or ml. */
async function usualPortionOf(name, quantity, [kcal, proteins_100g, salt_100g]) {
  const figures = { quantity, proteins_100g, salt_100g };
  const { foods } = await importPacks(
    [],
    [publicRow('4900000000016', 'ほし食品', name, kcal, figures)],
  );
  return portionTexts(foods[0])[0];
}

test.each([
  ['月の本わさび', '43 g', [240, 2, 8], '小さじ1 5g: 12'],
  ['月の塩こんぶ', '59 g', [200, 22, 22], 'ひとつまみ 3g: 6'],
  ['月の加糖れん乳', '120 g', [330, 8, 0.2], '大さじ1 20g: 66'],
  ['月みそ', '750 g', [200, 12, 12], '大さじ1 18g: 36'],
  ['月のバター', '', [740, 0.5, 1.5], '1かけ 10g: 74'],
  ['月のごま油', '200 g', [900, 0, 0], '大さじ1 14g: 126'],
  ['月の恵み 3倍濃縮', '500 ml', [100, 5, 11], '大さじ1（15 ml）: 15'],
  ['月のカレー 中辛', '185 g', [500, 6, 11], '1皿分（ルウのみ） 20g: 100'],
  ['月のキムチ', '300 g', [60, 3, 3], '小皿1杯 30g: 18'],
  ['月の五目炒飯', '400 g', [160, 5, 1], '1皿 200g: 320'],
  ['月の純米吟醸', '720 ml', [105, 0, 0], '1合（180 ml）: 189'],
])('%s in a pack of %j is taken by a household measure', async (name, pack, figures, usual) => {
  expect(await usualPortionOf(name, pack, figures)).toBe(usual);
});

test.each([
  ['月のカレー 中辛', '180 g', [100, 3, 1.3], '1パック 180g: 180'],
  ['さば 味噌', '150 g', [220, 15, 1.1], '1パック 150g: 330'],
  ['もずく 黒酢', '60 g', [20, 0.3, 1], '1パック 60g: 12'],
  ['ラーメンスープ 醤油', '40 g', [150, 6, 12], '1パック 40g: 60'],
  ['串だんご たれ', '150 g', [190, 3, 0.9], '1パック 150g: 285'],
  ['コッペパン いちごジャム', '110 g', [300, 7, 0.8], '1パック 110g: 330'],
  ['ハンバーグ トマトソース', '190 g', [140, 10, 1.2], '1パック 190g: 266'],
])('%s of %s is not taken for the seasoning in its name', async (name, pack, figures, usual) => {
  expect(await usualPortionOf(name, pack, figures)).toBe(usual);
});
