import { suitedFirst } from '../../../src/core/amounts/likeliest-food';
import { splitAmount, timesIn } from '../../../src/core/amounts/typed-amount';
import { readServing } from '../../../src/core/amounts/typed-serving';
import { kcalIn } from '../../../src/core/entries/bare-kcal';
import { interpret } from '../../../src/core/search/meanings/query';
import { portionOf } from '../../support/examples';

/** What the query comes to for a food with those portions, each a label and its grams. */
function served(query, portions, food = {}) {
  const { serving, doubt } = readServing(
    {
      name: 'Food',
      brand: null,
      portions: Object.entries(portions).map(([label, grams]) => portionOf(100, { label, grams })),
      ...food,
    },
    splitAmount(query).amount,
  );
  if (doubt) return `asks: ${doubt}`;
  if (serving.unit === 'gram') return `${serving.quantity} g`;

  return `${serving.portion.label} × ${serving.quantity}`;
}

const RICE = { 茶碗1杯: 150, 小盛り: 100, 大盛り: 200 };
const EGG = { M1個: 50, L1個: 60 };
const EGG_EN = { '1 medium': 50, '1 large': 60 };
const BOWL = { 並盛: null, アタマの大盛: null, 大盛: null, 特盛: null };
const BREAD = { '6枚切り1枚': 60, '8枚切り1枚': 45 };
const BEER = { '350ml缶': 353, '500ml缶': 504 };
const MILK = { '1 cup': 244 };
const SAUCE = { 小さじ1: 6 };

test.each([
  ['ごはん 150g', 'ごはん', RICE, '150 g'],
  ['ごはん１５０ｇ', 'ごはん', RICE, '150 g'],
  ['ごはん　180 グラム', 'ごはん', RICE, '180 g'],
  ['ごはん 0.2kg', 'ごはん', RICE, '200 g'],
  ['ごはん 120', 'ごはん', RICE, '120 g'],
  ['150 G of rice', 'rice', RICE, '150 g'],
  ['150gごはん', 'ごはん', RICE, '150 g'],
  ['ごはん半分', 'ごはん', RICE, '茶碗1杯 × 0.5'],
  ['ごはん 1杯半', 'ごはん', RICE, '茶碗1杯 × 1.5'],
  ['ごはん大盛 2杯', 'ごはん', RICE, '大盛り × 2'],
  ['卵 2個', '卵', EGG, 'M1個 × 2'],
  ['卵2つ', '卵', EGG, 'M1個 × 2'],
  ['卵 ふたつ', '卵', EGG, 'M1個 × 2'],
  ['たまご三個', 'たまご', EGG, 'M1個 × 3'],
  ['卵 L 2こ', '卵', EGG, 'L1個 × 2'],
  ['卵 2個', '卵', EGG_EN, '1 medium × 2'],
  ['2 eggs', 'eggs', EGG_EN, '1 medium × 2'],
  ['Two large eggs', 'eggs', EGG_EN, '1 large × 2'],
  ['egg x3', 'egg', EGG_EN, '1 medium × 3'],
  ['牛丼 大盛', '牛丼', BOWL, '大盛 × 1'],
  ['牛丼特盛り', '牛丼', BOWL, '特盛 × 1'],
  ['牛丼 2人前', '牛丼', BOWL, '並盛 × 2'],
  ['牛丼 大盛', '牛丼', { 'Regular bowl': 380, 'Large serving': 500 }, 'Large serving × 1'],
  ['食パン 2枚', '食パン', BREAD, '6枚切り1枚 × 2'],
  ['食パン 6枚切り', '食パン', BREAD, '6枚切り1枚 × 1'],
  ['食パン8枚切 2枚', '食パン', BREAD, '8枚切り1枚 × 2'],
  ['8枚切り食パン 2枚', '食パン', BREAD, '8枚切り1枚 × 2'],
  ['餃子 6個', '餃子', { '5個': 125 }, '5個 × 1.2'],
  ['餃子 半分', '餃子', { '5個': 125 }, '5個 × 0.5'],
  ['3 gyoza', 'gyoza', { '1 plate': 150, '6 pieces': 150 }, '6 pieces × 0.5'],
  ['寿司 5貫', '寿司', { '1人前（10貫）': 300 }, '1人前（10貫） × 0.5'],
  ['納豆 2個', '納豆', { '1パック': 45 }, '1パック × 2'],
  ['りんご 1/4個', 'りんご', { '1/2個': 120, '1/4個': 60 }, '1/4個 × 1'],
  ['half an apple', 'apple', { Half: 120 }, 'Half × 1'],
  ['1 cabbage', 'cabbage', { Quarter: 250 }, 'Quarter × 4'],
  ['ビール 500ml', 'ビール', BEER, '500ml缶 × 1'],
  ['ビール 2本', 'ビール', BEER, '350ml缶 × 2'],
  ['ビール 200cc', 'ビール', BEER, '201.7 g'],
  ['牛乳200ml', '牛乳', { コップ1杯: 206 }, '200 g'],
  ['しょうゆ 大さじ1', 'しょうゆ', SAUCE, '小さじ1 × 3'],
  ['しょうゆ 小さじ1杯半', 'しょうゆ', SAUCE, '小さじ1 × 1.5'],
  ['牛丼（大盛）', '牛丼', BOWL, '大盛 × 1'],
  ['ピザ 2切れ', 'ピザ', { '1枚（25cm）': 280, '1切れ': 47 }, '1切れ × 2'],
  ['日本酒 2合', '日本酒', { おちょこ1杯: 30, '1合': 180 }, '1合 × 2'],
  ['8 oz steak', 'steak', { '1 steak': 145 }, '226.8 g'],
  ['鶏むね ×2', '鶏むね', { '100 g': 100 }, '200 g'],
  ['ごはんを約150gくらい', 'ごはん', RICE, '150 g'],
  ['ごはん：1,200g', 'ごはん', RICE, '1200 g'],
  ['rice,150gr', 'rice', RICE, '150 g'],
  ['rice150g', 'rice', RICE, '150 g'],
  ['ライス大', 'ライス', RICE, '大盛り × 1'],
  ['ごはん 多め', 'ごはん', RICE, '大盛り × 1'],
  ['卵2個分', '卵', EGG, 'M1個 × 2'],
  ['卵✕2', '卵', EGG, 'M1個 × 2'],
  ['卵 2分の1', '卵', EGG, 'M1個 × 0.5'],
  ['an egg', 'egg', EGG_EN, '1 medium × 1'],
  ['しょうゆ 大匙1と1/2', 'しょうゆ', SAUCE, '27 g'],
  ['1 1/2 cups milk', 'milk', MILK, '1 cup × 1.5'],
  ['1½ cups of milk', 'milk', MILK, '1 cup × 1.5'],
  ['half a cup of milk', 'milk', MILK, '1 cup × 0.5'],
  ['1.5 litres milk', 'milk', MILK, '1525 g'],
  ['3 cups cereal', 'cereal', { '1 1/2 cups': 40 }, '1 1/2 cups × 2'],
  ['大盛り牛丼', '牛丼', BOWL, '大盛 × 1'],
  ['牛丼 大盛 つきみ食堂', '牛丼 つきみ食堂', BOWL, '大盛 × 1'],
  ['鶏むね 200g 皮なし', '鶏むね 皮なし', { '100 g': 100 }, '200 g'],
  ['ビール 500ml 2本', 'ビール', BEER, '500ml缶 × 2'],
  ['ごはん 120g×2', 'ごはん', RICE, '240 g'],
  ['餃子 6個 2皿', '餃子', { '5個': 125 }, '5個 × 2.4'],
  ['four eggs', 'eggs', EGG_EN, '1 medium × 4'],
  ['half a dozen eggs', 'eggs', EGG_EN, '1 medium × 6'],
  ['twenty-four gyoza', 'gyoza', { '6 pieces': 150 }, '6 pieces × 4'],
  ['two and a half cups of milk', 'milk', MILK, '1 cup × 2.5'],
  ['a pint of beer', 'beer', BEER, '476.8 g'],
  ['ビール 大瓶2本', 'ビール', BEER, '1276.1 g'],
  ['ごはん二百グラム', 'ごはん', RICE, '200 g'],
  ['ごはんを茶碗に半分', 'ごはん', RICE, '茶碗1杯 × 0.5'],
  ['ごはん 8割', 'ごはん', RICE, '茶碗1杯 × 0.8'],
  ['ごはん 1/4残した', 'ごはん', RICE, '茶碗1杯 × 0.75'],
  ['半ライス', 'ライス', RICE, '茶碗1杯 × 0.5'],
  ['卵 2〜3個', '卵', EGG, 'M1個 × 2.5'],
  ['キャベツ 半分', 'キャベツ', { 葉1枚: 50, '1玉': 1000 }, '1玉 × 0.5'],
  ['刺身 4分の1', '刺身', { '1人前（10切れ）': 130, '1切れ': 13 }, '1人前（10切れ） × 0.25'],
  ['玉ねぎ 2個', '玉ねぎ', { '1/2個': 95, '1個': 190 }, '1個 × 2'],
  ['だし 1/2カップ', 'だし', { 大さじ1: 15 }, '100 g'],
  ['しょうゆ 大さじ1・1/2', 'しょうゆ', SAUCE, '27 g'],
  ['しょうゆ 大1', 'しょうゆ', SAUCE, '小さじ1 × 3'],
  ['しょうゆ小2', 'しょうゆ', SAUCE, '小さじ1 × 2'],
  ['しょうゆ 大1/2', 'しょうゆ', SAUCE, '9 g'],
  ['玉ねぎ 大1', '玉ねぎ', { '1個': 200, 大さじ1: 10 }, '270 g'],
  ['醤油大1', '醤油', SAUCE, '小さじ1 × 3'],
  ['ビール 2缶 500ml', 'ビール', BEER, '500ml缶 × 2'],
  ['ビール 2本 700ml', 'ビール', { '350ml缶': 353 }, '350ml缶 × 2'],
  ['卵 2個 (110g)', '卵', EGG, '110 g'],
])('%s searches for %s, and of %j takes %s', (query, words, portions, serving) => {
  expect(splitAmount(query).words).toBe(words);
  expect(served(query, portions)).toBe(serving);
});

test.each([
  ['牛丼 150g', BOWL, 'unit'],
  ['にんにく 小1', { '1かけ': 5, '1個': 50, 小さじ1: 5 }, 'unit'],
  ['日本酒 大2', { '1合（180ml）': 180 }, 'unit'],
  ['卵 特盛', EGG, 'size'],
  ['唐揚げ 3個', { '1人前': 150 }, 'unit'],
  ['ポテトチップス 5枚', { '1袋': 60 }, 'unit'],
  ['とんかつ 2切れ', { '1枚': 125 }, 'unit'],
  ['卵 1パック', EGG, 'unit'],
  ['卵 2ケース', EGG, 'unit'],
  ['卵 2ダース', EGG, 'wild'],
  ['ごはん ちょっと', RICE, 'unit'],
  ['鶏むね 1枚', { '100 g': 100 }, 'unit'],
  ['ごはん 1合', RICE, 'unit'],
  ['ごはん 900', RICE, 'unit'],
  ['ごはん 100g 200g', RICE, 'unit'],
  ['牛丼 ご飯半分', BOWL, 'part'],
  ['ごはん 2g', RICE, 'wild'],
  ['ごはん 1800g', RICE, 'wild'],
  ['ごはん 6000g', RICE, 'wild'],
  ['卵 21個', EGG, 'wild'],
  ['ビール 350ml×24', BEER, 'wild'],
  ['卵 0個', EGG, 'wild'],
  ['卵 1/0個', EGG, 'wild'],
])('%s of %j is asked about, for its %s', (query, portions, doubt) => {
  expect(served(query, portions)).toBe(`asks: ${doubt}`);
});

test('pieces are not taken for whole packs', () => {
  const at = (name) => ({ name, brand: 'Shop' });

  expect(served('コロッケ 2個', { '1食分': null }, at('コロッケ'))).toBe('1食分 × 2');
  expect(served('コロッケ 5個', { '1食分': null }, at('コロッケ'))).toBe('asks: unit');
  expect(served('チョコ86', { '1枚': 5 }, at('チョコ 72%'))).toBe('asks: unit');
  expect(served('ミルク400', { '1本': 65 }, at('Newミルク'))).toBe('asks: unit');
  expect(served('あめ 1杯', { '1食分': 5 }, at('あめ'))).toBe('asks: unit');
  expect(served('からあげ 2個', { '1食分': null }, at('からあげ'))).toBe('asks: unit');
});

test('things that are counted are not so many of a packet’s heaps or containers', () => {
  const packet = { brand: 'Maker', origin: { publisher: 'usdaBranded' } };

  expect(served('2 biscuits', { '1 cup': 40 }, packet)).toBe('asks: unit');
  expect(served('2 truffles', { '1 small bowl': 30 }, packet)).toBe('asks: unit');
  expect(served('3 sweets', { 'A few pieces': 10 }, packet)).toBe('asks: unit');
  expect(served('10 carrots', { 'Typical serving': 90, '1 jar': 110 })).toBe('asks: unit');
  expect(served('4 slices of turkey', { '1 tail': 60 })).toBe('asks: unit');
  expect(served('5 fish sticks', { '1 nugget': 10, '1 stick': 20 })).toBe('1 stick × 5');
});

test('a product is searched for with its number, also beside a count', () => {
  expect(interpret('みるく1000 2本').map(({ letters }) => letters)).toContain('みるく1000');
});

test('a joined number picks the product named by it, and not one that has it as a size', () => {
  const firstOf = (...names) =>
    suitedFirst(
      names.map((name) => ({ name, brand: 'Shop', portions: [portionOf(100, { label: '1本' })] })),
      splitAmount('ミルク500'),
    )[0].name;

  expect(firstOf('ミルク', 'ミルク500')).toBe('ミルク500');
  expect(firstOf('ミルク', 'ミルク 粉末 500ml用')).toBe('ミルク');
});

test('cooked grams are not taken for raw ones', () => {
  expect(served('鶏むね ゆで 150g', { '1枚': 230 }, { isRaw: true })).toBe('asks: state');
  expect(served('パスタ 乾麺 80g', { '1人前': 220 }, { name: 'パスタ（ゆで）' })).toBe(
    'asks: state',
  );
});

test.each([
  ['朝食 半分', 0.5],
  ['朝食 ×2', 2],
  ['朝食 2人前', 2],
  ['朝食 150g', null],
  ['朝食 大盛', null],
])('%s is %s times a saved meal', (query, times) => {
  expect(timesIn(splitAmount(query).amount)).toBe(times);
});

test.each([
  '6枚切り',
  '7-eleven',
  '7 eleven salad',
  '7/11 onigiri',
  'four cheese pizza',
  '出前一丁',
  '100%',
  'りんご 100%',
  'R-1',
  'B12',
  '十六茶',
  '最中',
  'ham',
  'short ribs',
  'five guys',
  '150g',
  '150g×2',
  '大根',
  '三つ葉',
  '一本満足',
  'an pan',
  'beef short ribs',
])('%s holds no amount', (query) => {
  expect(splitAmount(query)).toEqual({ words: query, amount: null });
});

test('a number in a food’s own name or brand is not its amount', () => {
  const item = { '1品': null };

  expect(served('ナゲット 5ピース', item, { name: 'ナゲット（５ピース）' })).toBe('1品 × 1');
  expect(served('3 star salad', item, { name: 'Salad', brand: '3 Star' })).toBe('1品 × 1');
  expect(served('2 milk', item, { name: 'Milk, 2%' })).toBe('1品 × 2');
  expect(served('ナゲット 10個', item, { name: 'ナゲット 5ピース', brand: 'Shop' })).toBe(
    '1品 × 2',
  );
});

test.each([
  ['500', { kcal: 500, name: null }],
  ['１，２００ ｋｃａｌ', { kcal: 1200, name: null }],
  ['250キロカロリー', { kcal: 250, name: null }],
  ['飲み会 800kcal', { kcal: 800, name: '飲み会' }],
  ['large fries 500 kcal', { kcal: 500, name: 'large fries' }],
  ['約500kcal', { kcal: 500, name: null }],
  ['300 cals', { kcal: 300, name: null }],
  ['おにぎり 180kcal×2', { kcal: 360, name: 'おにぎり' }],
  ['10000', { kcal: null, name: null }],
  ['-5', { kcal: null, name: null }],
  ['150g', null],
  ['100%', null],
  ['ごはん 150', null],
])('the bare kcal of %s are %j', (query, kcal) => {
  expect(kcalIn(query)).toEqual(kcal);
});
