/** @jest-environment ./test/catalogue/environment.js */
import Encoding from 'encoding-japanese';
import { scratchFile } from '../fixtures';
import { labelText } from '../source-files';
import { importPackFiles, importPacks, portionTexts } from './import-packs';

const foodOf = async (label) => (await importPacks([label])).foods[0];
const importText = (content) => importPackFiles({ tables: [scratchFile('labels.tsv', content)] });

test("a label gives the maker's figures, with their month", async () => {
  expect(await foodOf({ fibre_g: 1.2, delisted: 'yes' })).toMatchObject({
    id: 'jan:4900000000016',
    name: { ja: '月せんべい' },
    brand: { kind: 'maker', name: { ja: 'ほし製菓' } },
    barcodes: ['4900000000016'],
    origin: { publisher: 'brand', asOf: '2026-10', isDelisted: true },
    usesOdbl: false,
    portions: [{ label: { ja: '1袋', en: '1 bag' }, grams: 50, kcal: 200, fibreG: 1.2 }],
  });
});

test.each([
  ['月チーズ 105g(7枚入り)', '1枚(標準15g)当たり', 48, ['1枚 15g: 48', '1パック（7枚） 105g: 336']],
  ['月ロール 6個入', '1個当たり', 110, ['1個: 110', '1パック（6個）: 660']],
  ['月チョコ 48g（12粒）', '１粒（標準４g）当たり', 23, ['1パック（12粒） 48g: 276', '1粒 4g: 23']],
  ['月のど飴 60g', '1粒3g当たり', 12, ['1粒 3g: 12', '1袋 60g: 240']],
  ['月ラーメン 5食パック 100g(90g) ×5食', '1食 (100g) 当たり', 450, ['1食 100g: 450']],
  ['月うどん 2人前', '1人前(めん150g、つゆ1袋)当たり', 280, ['1人前: 280']],
  ['月サワー<ケース>', '1缶(350ml)当たり (内容量 350ml×24缶入)', 150, ['1缶（350 ml）: 150']],
  ['月ドレッシング 180ml', '大さじ約1杯(15g)当たり', 60, ['大さじ1 15g: 60']],
  ['月しょうゆ 450ml', '15ml当たり', 14, ['大さじ1（15 ml）: 14']],
  ['月カレー', '1皿分(ルウ18g)あたり', 90, ['1皿分（ルウのみ） 18g: 90']],
  ['月のさば水煮 150g', '(1缶当り・液汁含む)', 240, ['1缶 150g: 240']],
  ['月プロテイン 1食分(28g)', '', 105, ['1食分 28g: 105']],
  ['67g 月せんべい', '1袋(67g)当たり', 335, ['小皿1杯 30g: 150', '1袋 67g: 335']],
  ['月ウインナー', '1パック(90g)当たり', 270, ['1パック 90g: 270']],
  ['月ウインナー', '1パック(200g)当たり', 600, ['小皿1皿 40g: 120', '1パック 200g: 600']],
  ['月ベーコン', '1パック(120g)当たり', 360, ['小皿1皿 40g: 120', '1パック 120g: 360']],
  ['月はるさめ', '3人前(135g)当たり', 390, ['1人前 45g: 130', '3人前 135g: 390']],
  ['月クラッカー', '4パック(72g)当たり', 360, ['1パック 18g: 90', '4パック 72g: 360']],
  ['月から揚げ', '100g（1個当たりの平均重量は30gです）当たり', 170, ['1個 30g: 51']],
  ['月ハム', '1パック(36g)当たり', 40, ['1パック 36g: 40']],
  ['月ワンタン 80g', '', 140, ['1食分: 140']],
])('%s by %s comes as its portions', async (name, serving_text, kcal, portions) => {
  expect(portionTexts(await foodOf({ name, serving_text, kcal }))).toEqual(portions);
});

test.each([
  ['月の紅茶 PET 500ml', '100ml', 20, ['1本（500 ml）: 100']],
  ['月の紅茶 1.5L', '100ml', 20, ['コップ1杯（200 ml）: 40']],
  ['月の紅茶', '100ml', 20, ['コップ1杯（目安・200 ml）: 40', '100 ml: 20']],
  ['月ヨーグルト 400g', '100g', 60, ['小鉢1杯 100g: 60', '1パック 400g: 240']],
  ['月とうふ 150g×3', '100g', 60, ['1パック 150g: 90']],
  ['月のチキンライス 420g', '100g', 160, ['1皿 200g: 320', '1パック 420g: 672']],
  ['月の小麦粉 2kg', '100g', 350, ['100 g: 350']],
])('%s by %s has no invented portion', async (name, basis, kcal, portions) => {
  const food = await foodOf({ name, basis, serving_text: `${basis}当たり`, kcal });

  expect(portionTexts(food)).toEqual(portions);
});

test.each([
  ['150g 月の種 うましお', '月の種 うましお'],
  ['15枚ムーンチョコ(ナッツ)袋', 'ムーンチョコ（ナッツ）'],
  ['月カレー97g 甘口', '月カレー 甘口'],
  ['「ツキ®」 スティック カフェラテ8本', 'ツキ スティック カフェラテ'],
  ['月グミ＜グレープ＞ １２粒', '月グミ（グレープ）'],
  ['月のど飴 75g(個装紙込み)', '月のど飴'],
  ['月のごはん 3個パック 600g(200g×3)', '月のごはん'],
  ['月の食パン 6枚スライス', '月の食パン 6枚スライス'],
  ['1本ムーンバー たんぱく質15g', '1本ムーンバー たんぱく質15g'],
  ['月グラノーラ(330g, 700g)', '月グラノーラ'],
  ['月とうふ 豆腐320g、添付たれ25g', '月とうふ'],
  ['月の中華 3種x2個', '月の中華'],
  ['月ジュース 330ml LLプリズマ容器', '月ジュース'],
  ['(数量限定)月アイス', '月アイス（数量限定）'],
  ['月ソーセージ(栄養機能食品)', '月ソーセージ'],
  ['(生産終了)月カツ', '月カツ'],
  ['月ポテト(直輸入', '月ポテト（直輸入）'],
  ['糖質0g麺 180g', '糖質0g麺'],
])('%s is shown as %s', async (name, shown) => {
  expect((await foodOf({ name })).name.ja).toBe(shown);
});

test("an assortment's flavours are foods of their own", async () => {
  const { foods } = await importPacks([
    { name: '月ふりかけ(さけ)' },
    { name: '月ふりかけ(たまご)' },
  ]);

  expect(foods.map(({ barcodes }) => barcodes.length)).toEqual([1, 0]);
});

describe('a table of labels', () => {
  const clean = labelText({ name: '月"満"せんべい', fat_g: 1.5 });

  test.each([
    ['in Shift_JIS', Buffer.from(Encoding.convert(clean, { to: 'SJIS', type: 'array' }))],
    ['with a title and CRLF', `栄養成分\n\n${clean}`.replaceAll('\n', '\r\n')],
    ['with commas', clean.replaceAll('\t', ',')],
    ["with Excel's dates", clean.replace('2026-10-14', '2026/10/14')],
  ])('reads the same %s', async (_, content) => {
    expect(await importText(content)).toEqual(await importText(clean));
  });

  test.each([
    [{ barcode: '4.9E+12' }, 'barcode is "4.9E+12"; expected all its digits'],
    [{ basis: 'pack' }, 'basis is "pack"; expected serving or 100g or 100ml'],
    [{ kcal: 'many' }, 'kcal is "many"; expected a number'],
    [{ name: '' }, 'name is ""; expected a name'],
  ])('with %j is refused', async (label, cause) => {
    await expect(importPacks([label])).rejects.toThrow(`labels.tsv:2: ${cause}`);
  });
});
