/** @jest-environment ./test/catalogue/environment.js */
import { janCode } from '../source-files';
import { importPacks, portionTexts, publicRow } from './import-packs';

// The lines are real, since the build knows them by name. The figures are invented.

/** The portions of the first row. Each row is a name, its kcal in 100 g and perhaps its pack's size. */
async function portionsOfFirst(brand, ...rows) {
  const products = rows.map(([name, kcal, quantity = ''], at) =>
    publicRow(janCode(4900000, at), brand, name, kcal, { quantity }),
  );
  const { foods } = await importPacks([], products);
  return portionTexts(foods.find(({ barcodes }) => barcodes.includes(products[0].code)));
}

const flavours = (name, kcal, ...sizes) =>
  sizes.map((size, at) => [`${'星空雲風'[at]} ${name}`, kcal, size]);

test("a product without a size takes its line's, as an estimate, and keeps its 100 ml", async () => {
  const siblings = flavours('ピルクル', 50, '65 ml', '65 ml', '195 ml');

  expect(await portionsOfFirst('日清ヨーク', ['ピルクル', 60], ...siblings)).toEqual([
    '1本（目安・65 ml）: 39',
    '100 ml: 60',
  ]);
});

test.each([
  [['45 g', '45 g', '50 g', '45 g'], '1パック（目安） 45g: 90'],
  [['45 g', '45 g', '90 g', '20 g'], '100 g: 200'],
  [['45 g'], '100 g: 200'],
])("outside a line, the brand's packs of %j give %s", async (sizes, usual) => {
  const portions = await portionsOfFirst(
    'ほし食品',
    ['月 納豆', 200],
    ...flavours('納豆', 190, ...sizes),
  );

  expect(portions[0]).toBe(usual);
});

test('no size goes to a dried food from a ready one', async () => {
  const rows = [
    ['マ・マー 月', 350],
    ['マ・マー 星', 150, '260 g'],
  ];

  expect(await portionsOfFirst('日清製粉ウェルナ', ...rows)).toEqual(['100 g: 350']);
});

test.each([
  ['燻製屋 大袋', ''],
  ['燻製屋 月', '300 g'],
])('%s of %j takes no size from a small pack', async (name, size) => {
  const [usual] = await portionsOfFirst('丸大食品', [name, 330, size], ['燻製屋 星', 330, '90 g']);

  expect(usual).toBe('小皿1皿 40g: 132');
});

test('no size is taken from a row with too little energy for such a food', async () => {
  const [usual] = await portionsOfFirst(
    '石屋製菓',
    ['白い恋人', 550],
    ['白い恋人 月', 130, '70 g'],
  );

  expect(usual).toBe('小皿1杯 30g: 165');
});

test("a line with no size at all goes by its kind's household measure", async () => {
  expect(await portionsOfFirst('岩塚製菓', ['田舎のおかき', 450])).toEqual([
    '小皿1杯 30g: 135',
    '100 g: 450',
  ]);
});
