/** @jest-environment ./test/catalogue/environment.js */
import { foodByBarcode } from '../../../src/core/catalogue/store/foods';
import { built, cited, listFile } from '../fixtures';
import { dumpFile, janCode, labelTable } from '../source-files';
import { publicRow } from './import-packs';

// The lines are real, since the build knows them by name. The figures are invented.
const code = (item) => janCode(4900000, item);
const drink = { brand: 'キリン', basis: '100ml', serving_text: '', kcal: 40 };

const LABELS = [
  { brand: 'カルビー', name: 'じゃがりこ 月見' },
  { brand: 'カルビー', name: 'じゃがりこ サラダ Lサイズ' },
  { brand: 'カルビー', name: 'じゃがりこ サラダ' },
  { brand: 'カルビー', name: 'じゃがりこ 星', delisted: 'yes' },
  { ...drink, name: 'キリン 午後の紅茶 ミルクティー 280g 缶' },
  { ...drink, name: 'キリン 午後の紅茶 ミルクティー 500ml ペットボトル' },
  { ...drink, name: 'キリン 午後の紅茶 ミルクティー 1.5L ペットボトル' },
  { brand: '森永乳業', name: 'ピノ' },
  { brand: 'ロッテ', name: 'チョコパイ' },
  { name: 'ホシノタネ うましお' },
  { name: 'なめらかプリン' },
  ...Array.from('甲乙丙丁戊己', (maker) => ({
    brand: `${maker}乳業`,
    name: 'プリン',
    barcode: '',
  })),
  { name: 'とうふ' },
  { name: 'ツキポテワッフルコーン キャラメル味' },
  { brand: 'オリジン弁当', name: 'おにぎり うめ', barcode: '' },
  { brand: 'オリジン弁当', name: 'おにぎり ツナマヨ', barcode: '' },
  { name: 'ペペロンチーニ' },
  { name: 'シーフードヌードル BIG' },
  { brand: '日清食品', name: 'カップヌードル シーフードヌードル' },
  { brand: '日清食品', name: 'カップヌードル カレー' },
  { ...drink, brand: '日清ヨーク', name: 'ピルクル400 Ca&V 65ml' },
  { ...drink, brand: '日清ヨーク', name: 'ピルクル' },
  { brand: '赤城乳業', name: 'ガリガリ君 ソーダ（箱）' },
  { brand: '赤城乳業', name: 'ガリガリ君 ソーダ（スティック）' },
  { name: 'あられ ツキパンチ' },
  { brand: '明治', name: 'チョコレート効果 カカオ72%' },
  { brand: '明治', name: 'チョコレート効果 カカオ86%' },
  { brand: 'カルビー', name: 'ポテトチップス 月' },
  { brand: 'カルビー', name: 'ポテトチップス うすしお味' },
  { brand: '日清食品', name: '日清焼そばU.F.O.' },
  { brand: '日清食品', name: '日清焼そばU.F.O.大盛' },
  { brand: 'パスコ', name: '超熟 6枚スライス' },
  { brand: 'パスコ', name: '超熟 8枚スライス' },
  { brand: 'パスコ', name: '超熟 2枚入' },
  { brand: 'タカノフーズ', name: '極小粒ミニ3' },
  { ...drink, brand: 'コカ・コーラ', name: 'コカ・コーラ ゼロ' },
  { brand: 'ガスト', name: 'コカコーラゼロ', barcode: '' },
  { brand: 'ガスト', name: '翠ジンソーダ', barcode: '' },
  { brand: 'タカノフーズ', name: '旨味ひきわりミニ3 たれ・からし付' },
  { brand: 'マルハニチロ', name: 'WILDishエビピラフ' },
  { name: 'ツキノショット アイスバー マルチパック' },
  { brand: '森永乳業', name: '練乳ラテ' },
  { brand: '森永乳業', name: '森永ミルク 加糖れん乳' },
  { ...drink, brand: 'サッポロビール', name: 'サッポロラガービール' },
  { brand: 'カルビー', name: 'ポテトチップス コンソメパンチ' },
  { name: 'ポテトチップス コンソメ味' },
];

const PUBLIC_ROWS = [
  ['Calbee', 'じゃがりこ', 500],
  ['Asahi', 'Morning Shot', 35],
  ['Suntory', '翠ジンソーダ 月見', 40],
  ['Kellogg', 'Banana Granola', 400],
  ['い・ろ・は・す', 'い・ろ・は・す', 19, { quantity: '500 ml' }],
  ['Coca-Cola', 'いろはす', 18],
  ['Coca-Cola', 'い・ろ・は・す', 0],
  ['ファミリーマート', 'サラダチキン', 100, { quantity: '30 g' }],
  ...Array.from('甲乙丙丁', (maker) => [
    `${maker}ハム`,
    'サラダチキン',
    110,
    { quantity: '110 g' },
  ]),
  ['グリコ', 'アーモンド効果 砂糖不使用', 20],
  ['グリコ', 'アーモンド効果 砂糖不使用', 36],
  ...Array.from('月星雪花', (flavour) => ['グリコ', `アーモンド効果 ${flavour}`, 40]),
  ['日清ヨーク', '十勝のむヨーグルト', 30, { quantity: '180 g' }],
  ...['', ' 月', ' 星', ' 雪'].map((flavour) => [
    '日清ヨーク',
    `十勝のむヨーグルト${flavour}`,
    60,
    { quantity: '180 g' },
  ]),
];

let catalogue;
beforeAll(async () => {
  const list = {
    sticks: { ...cited('ポテトスティック', '90001'), products: ['じゃがりこ', 'ツキポテ'] },
    tea: {
      ...cited('ストレートティー（加糖）', '90002'),
      reading: 'すとれーとてぃー',
      products: ['午後の紅茶'],
    },
    crackers: { ...cited('あられ', '90003'), products: ['ホシノタネ', 'ツキパンチ'] },
    noodles: { ...cited('カップラーメン', '90008'), products: ['カレーヌードル'] },
    coffee: { ...cited('コーヒー', '90009'), products: ['ツキノショット', 'ピルクル'] },
    tuna: cited('ツナマヨおにぎり', '90010'),
    pasta: cited('ペペロンチーノ', '90011'),
    crisps: cited('ポテトチップス', '90012'),
    pie: cited('チョコパイ', '90004'),
    pudding: cited('プリン', '90005'),
    onigiri: cited('うめおにぎり', '90007'),
    tofu: cited('もめんとうふ', '90006'),
  };
  catalogue = await built([listFile(list)], null, {
    labelTables: [labelTable(...LABELS.map((label, at) => ({ barcode: code(at), ...label })))],
    openFoodFactsDumps: [
      dumpFile(...PUBLIC_ROWS.map((row, at) => publicRow(code(100 + at), ...row))),
    ],
  });
});

test.each([
  ['じゃがりこ', 'じゃがりこ サラダ', 'カルビー'],
  ['カルビー じゃがりこ', 'じゃがりこ サラダ', 'カルビー'],
  ['jagariko', 'じゃがりこ サラダ', 'カルビー'],
  ['じゃがり', 'じゃがりこ サラダ', 'カルビー'],
  ['じゃがりこ月見味', 'じゃがりこ 月見', 'カルビー'],
  ['午後ティー ミルク', 'キリン 午後の紅茶 ミルクティー', 'キリン'],
  ['ピノ アイス', 'ピノ', '森永乳業'],
  ['チョコパイ', 'チョコパイ', 'ロッテ'],
  ['ホシノタネ', 'ホシノタネ うましお', 'ほし製菓'],
  ['プリン', 'プリン', null],
  ['とうふ', 'もめんとうふ', null],
  ['おにぎり うめ', 'うめおにぎり', null],
  ['おにぎりツナマヨ', 'ツナマヨおにぎり', null],
  ['ペペロンチーニ', 'ペペロンチーノ', null],
  ['シーフードヌードル', 'カップヌードル シーフードヌードル', '日清食品'],
  ['カレーヌードル', 'カップヌードル カレー', '日清食品'],
  ['ピルクル', 'ピルクル', '日清ヨーク'],
  ['ガリガリ君', 'ガリガリ君 ソーダ（スティック）', '赤城乳業'],
  ['ツキパンチ', 'あられ ツキパンチ', 'ほし製菓'],
  ['チョコレート効果 86', 'チョコレート効果 カカオ86%', '明治'],
  ['ポテトチップス', 'ポテトチップス', null],
  ['カルビー ポテトチップス', 'ポテトチップス うすしお味', 'カルビー'],
  ['UFO 大盛', '日清焼そばU.F.O.大盛', '日清食品'],
  ['超熟 8枚切り', '超熟 8枚スライス', 'パスコ'],
  ['超熟 2枚', '超熟 6枚スライス', 'パスコ'],
  ['おかめなっとう', 'おかめ納豆 極小粒ミニ3', 'タカノフーズ'],
  ['おかめ納豆 ひきわり', 'おかめ納豆 旨味ひきわりミニ3', 'タカノフーズ'],
  ['ワイルディッシュ', 'WILDishエビピラフ', 'マルハニチロ'],
  ['モーニングショット', 'ワンダ モーニングショット', 'アサヒ'],
  ['コカ・コーラ ゼロ', 'コカ・コーラ ゼロ', 'コカ・コーラ'],
  ['翠ジンソーダ', '翠ジンソーダ 月見', 'サントリー'],
  ['ガスト 翠ジンソーダ', '翠ジンソーダ', 'ガスト'],
  ['ケロッグ グラノーラ', 'Banana Granola', 'ケロッグ'],
  ['パスコ 食パン', '超熟 6枚スライス', 'パスコ'],
  ['己乳業 プリン', 'プリン', '己乳業'],
  ['ツキノショットアイスバー', 'ツキノショット アイスバー マルチパック', 'ほし製菓'],
  ['森永 練乳', '森永ミルク 加糖れん乳', '森永乳業'],
  ['サッポロ 赤星', 'サッポロラガービール', 'サッポロビール'],
  ['ポテチ コンソメ', 'ポテトチップス コンソメパンチ', 'カルビー'],
  ['cup noodle seafood', 'カップヌードル シーフードヌードル', '日清食品'],
])('%s finds %s by %s first', async (query, name, brand) => {
  expect((await catalogue.search(query))[0]).toMatchObject({ name, brand });
});

test('a delisted product comes last, and is still found by its barcode', async () => {
  expect((await catalogue.namesFor('じゃがりこ')).at(-1)).toBe('じゃがりこ 星');
  expect(await foodByBarcode(catalogue.db, code(3), 'ja')).toMatchObject({
    name: 'じゃがりこ 星',
    origin: { isDelisted: true },
  });
});

test("a drink's packs are one food, and each barcode brings its own size", async () => {
  const usualOf = async (item) => (await foodByBarcode(catalogue.db, code(item), 'ja')).portions[0];

  expect(await catalogue.search('午後の紅茶')).toMatchObject([{ portions: { 0: { kcal: 200 } } }]);
  expect(await Promise.all([4, 5, 6].map(usualOf))).toMatchObject([
    { label: '1缶（280 ml）', kcal: 112 },
    { label: '1本（500 ml）', kcal: 200 },
    { label: 'コップ1杯（200 ml）', kcal: 80 },
  ]);
});

test('a flavoured water that was entered without its flavour does not pass for the plain one', async () => {
  expect(await catalogue.search('いろはす')).toMatchObject([{ portions: { 0: { kcal: 0 } } }]);
});

test('of two rows with one name, the one that is like its siblings is shown', async () => {
  const [food] = await catalogue.search('十勝のむヨーグルト');

  expect(food).toMatchObject({ name: '十勝のむヨーグルト', portions: { 0: { kcal: 108 } } });
});

test('a sugar-free product need not be like its siblings', async () => {
  const [food] = await catalogue.search('アーモンド効果 砂糖不使用');

  expect(food.portions[0]).toMatchObject({ label: 'コップ1杯（200 ml）', kcal: 40 });
});

test("a serving that is nothing like other brands' of that name follows them", async () => {
  const foods = await catalogue.search('サラダチキン');
  const namesakes = foods.filter(({ name }) => name === 'サラダチキン');

  expect(namesakes.map(({ portions }) => portions[0].grams)).toEqual([110, 110, 110, 110, 30]);
});

test("many makers' namesakes leave room for other names", async () => {
  expect((await catalogue.namesFor('プリン')).indexOf('なめらかプリン')).toBe(5);
});

describe('a stand-in', () => {
  test('is used only where the product is missing', async () => {
    expect(await catalogue.namesFor('じゃがりこ')).not.toContain('ポテトスティック');
    expect(await catalogue.namesFor('ホシノタネ')).not.toContain('あられ');
    expect((await catalogue.search('ツキポテ'))[0]).toMatchObject({
      name: 'ポテトスティック',
      standsInFor: 'ツキポテ',
    });
  });

  test('is not needed for a word that only says what a line is', async () => {
    const [food] = await catalogue.search('ピルクル 乳酸菌');

    expect([food.name, food.standsInFor]).toEqual(['ピルクル', undefined]);
  });

  test("for a line's missing flavour is its usual one", async () => {
    expect((await catalogue.search('じゃがりこ わさび'))[0]).toMatchObject({
      name: 'じゃがりこ サラダ',
      standsInFor: 'じゃがりこ わさび',
    });
  });

  test.each([
    ['ツキポテ のり', 'ツキポテ のり'],
    ['ツキポテ の', 'ツキポテ'],
    ['ツキポテ　めんｔ', 'ツキポテ'],
    ['ツキポテ 2袋', 'ツキポテ'],
    ['ツキノショット', 'ツキノショット'],
  ])('for %s is named %s', async (query, name) => {
    const foods = await catalogue.search(query);

    expect(foods.flatMap((food) => food.standsInFor ?? [])).toEqual([name]);
  });

  test.each(['午後の紅茶 無糖', '午後の紅茶無糖', '午後の紅茶 ゼロ', '無糖 ストレートティー'])(
    'does not contradict %s',
    async (query) => {
      expect(await catalogue.namesFor(query)).not.toContain('ストレートティー（加糖）');
    },
  );
});

test('a product has a gloss in English', async () => {
  const [food] = await catalogue.search('calbee jagariko', { language: 'en', home: 'jp' });

  expect(food).toMatchObject({
    name: 'じゃがりこ サラダ',
    gloss: 'Jagariko salad',
    brand: 'Calbee',
  });
});
