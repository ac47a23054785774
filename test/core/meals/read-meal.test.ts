/** @jest-environment ./test/catalogue/environment.js */
import fc from 'fast-check';
import { entryOf } from '../../../src/core/entries/food-entry';
import { saveFoodEntries } from '../../../src/core/entries/food-entry-store';
import { gramsOf, kcalOf, nutrientIn, QUANTITY } from '../../../src/core/foods/serving';
import { answered, helpingsIn, isAsking, swapped } from '../../../src/core/meals/meal';
import { readIngredients, readMeal } from '../../../src/core/meals/store/read-meal';
import { saveCustomFood } from '../../../src/core/own-foods/store/custom-foods';
import { saveFoodSet } from '../../../src/core/own-foods/store/food-sets';
import { catalogueIn } from '../../support/catalogue';
import { portionOf, TODAY } from '../../support/examples';
import { pantryOf } from '../../support/pantry';
import { onboardedDiary } from '../../support/sqlite';

let catalogue, diary;
beforeAll(async () => {
  const ownList = catalogueIn(await host.ownListBytes());

  // As on a phone, each answer comes in a turn of its own. Searches that run side by side then ask in
  // the same order on both engines, although their promises take different numbers of steps.
  async function value(statement) {
    await new Promise((resolve) => setImmediate(resolve));
    return ownList.value(statement);
  }
  catalogue = { ...ownList, value };
});
beforeEach(async () => {
  diary = await onboardedDiary();
});

async function read(text, request = {}) {
  const pantry = await pantryOf(diary, catalogue, /[^ -~]/.test(text) ? 'ja' : 'en');
  return readMeal(pantry, { text, servingLabel: '1食', ...request });
}

/** `name grams`, and the doubt if there is one. */
function shown({ text, matches: [match] }) {
  if (!match) return `${text}?`;
  return `${match.helping.name} ${gramsOf(match.helping)}${match.doubt ? ` ${match.doubt}?` : ''}`;
}

const itemsOf = async (text) => (await read(text)).items;
const foodsOf = async (text) => (await itemsOf(text)).map(shown).join(', ');
const helpingsOf = async (text) => helpingsIn(await itemsOf(text));

async function log(text) {
  const mealtime = { date: TODAY, periodId: 1, timeMin: 480 };
  await saveFoodEntries(
    diary,
    (await helpingsOf(text)).map((helping) => entryOf(helping, mealtime)),
  );
}

test.each([
  ['ご飯150g、味噌汁、焼き鮭と納豆', 'ごはん 150, みそ汁 190, 焼き鮭 65, 納豆 45'],
  ['ご飯 味噌汁 納豆', 'ごはん 150, みそ汁 190, 納豆 45'],
  ['ご飯味噌汁焼き鮭', 'ごはん 150, みそ汁 190, 焼き鮭 65'],
  ['ご飯200g味噌汁2杯', 'ごはん 200, みそ汁 380'],
  ['ご飯、１８０ｇ', 'ごはん 180'],
  ['ごはんととんかつ', 'ごはん 150, とんかつ 125'],
  ['とろろそばとおにぎり二個', 'とろろそば 380, おにぎり 210'],
  ['なすと豚肉の味噌炒めとご飯少なめ', '豚肉となすの味噌炒め 185, ごはん 100'],
  ['バナナとヨーグルトを食べました', 'バナナ 100, ヨーグルト（無糖） 100'],
  ['食パンにバターとジャム', '食パン 60, バター 10, いちごジャム 21'],
  ['おにぎり 鮭', '鮭おにぎり 110'],
  ['ハンバーグ ご飯半分', 'ハンバーグ 165, ごはん 75'],
  ['卵かけご飯半分', '卵かけごはん 102.5'],
  ['みかんとキウイを2個ずつ', 'みかん 160, キウイ 170'],
  ['牛丼大盛り2杯と卵', '牛丼 1010, 卵 50'],
  ['ビール 1缶 ワイン 2杯', 'ビール 353, 赤ワイン 240'],
  ['友達とビール500ml2本を飲んだ', 'ビール 1008'],
  ['ご飯半分の唐揚げ定食', '唐揚げ定食 500'],
  ['卵2個の目玉焼き', '目玉焼き 90'],
  ['まぐろ 2貫', 'まぐろの握り 65'],
  ['砂糖 2杯', '砂糖 6'],
  ['ポテチ 2個', 'ポテトチップス 60 unit?'],
  ['モサエビ 10尾、さばの切り身 2切れ', 'えび 120, さば 180'],
  ['麻婆豆腐 1丁', '麻婆豆腐 300 unit?'],
  ['寿司 5皿', 'にぎり寿司 330'],
  ['刺身盛り合わせ 4分の1', '刺身の盛り合わせ 32.5'],
  ['551 豚まん', '肉まん 100'],
  ['鶏むね ゆで 150g', '鶏むね肉（皮なし・ゆで） 150'],
  ['ごはん 1合', 'ごはん 330'],
  ['米 1合', '米（炊く前） 150'],
  ['ゆでパスタ 200g', 'スパゲッティ（ゆで） 200'],
  ['茹でたそば 200g', 'そば（ゆで麺） 200'],
  ['酒 大2', '日本酒 30'],
  ['餃子12個を2人で分けた', '餃子 150'],
  ['ピザ1枚を4人で食べた', 'ピザ（マルゲリータ） 70'],
  ['4人でピザ2枚', 'ピザ（マルゲリータ） 140 unit?'],
  ['ピザとバナナを2人でシェア', 'ピザ（マルゲリータ） 140 unit?, バナナ 50'],
  ['バナナを半分こ', 'バナナ 50'],
  ['ピザ8切れ中3切れ', 'ピザ（マルゲリータ） 168'],
  ['みかん3個のうち1個残した', 'みかん 160'],
  ['餃子6個 2個残した', '餃子 100'],
  ['バナナを子どもと半分こ', 'バナナ 50'],
  ['妻とピザ1枚をシェア', 'ピザ（マルゲリータ） 140 unit?'],
  ['友達2人とラーメン', '醤油ラーメン 645'],
  ['チョコとバナナのクレープ', 'クレープ（チョコバナナ） 175'],
  ['3 of 8 slices of pizza', 'Margherita pizza 168'],
  ['ご飯おかわり', 'ごはん 300'],
  ['ご飯を2回おかわりした', 'ごはん 450'],
  ['ご飯1杯とおかわり1杯', 'ごはん 300'],
  ['ご飯 おかわり2杯', 'ごはん 300 unit?'],
  ['唐揚げ定食 ご飯おかわり', '唐揚げ定食 600, ごはん 150'],
  ['ラーメン 替え玉', '醤油ラーメン 645, 中華麺（ゆで） 220'],
  ['鮭とわかめのおにぎり', '鮭おにぎり 110'],
  ['九条ねぎ ラーメン', '醤油ラーメン 645'],
  ['1 can tuna', 'Canned tuna (in oil) 70'],
  ['a pizza shared between four', 'Margherita pizza 70'],
  ['two helpings of curry', 'Curry rice 980'],
  ['納豆、ゾヌヴェ', '納豆 45, ゾヌヴェ?'],
  ['低糖質メロンパン、卵30個', 'メロンパン 100 food?, 卵 1500 wild?'],
  ['I had a bowl of rice, miso soup and four eggs', 'Rice 150, Miso soup 190, Egg 200'],
  ['rice with natto', 'Natto on rice 200'],
  ['fish and chips and a pint of beer', 'Fish and chips 305, Beer 476.8'],
  ['a ham and cheese sandwich plus half an apple', 'Ham and cheese sandwich 110, Apple 120'],
  ['We enjoyed a delicious banana, weighing 120g.', 'Banana 120'],
  ['rice 120g natto 50g', 'Rice 120, Natto 50'],
  ['2 eggs and zqxv', 'Egg 100, zqxv?'],
])('%s is %s', async (text, foods) => {
  expect(await foodsOf(text)).toBe(foods);
});

describe.each([
  [
    'a measure is known',
    [
      ['にんにく 2かけ', 'にんにく 10'],
      ['たらこ 半腹、卵 1ダース', 'たらこ 30, 卵 600'],
      ['牛乳 500mlパック、バナナ 1本と半分', '牛乳 515, バナナ 150'],
      ['バナナ 3/4、桃缶 半分、ケーキ 1/6', 'バナナ 75, 桃の缶詰 120, ショートケーキ 110.2'],
      ['大きめのりんご1個とトースト 厚切り', 'りんご 300, トースト 83'],
      ['餃子ろっこ、おにぎりも1個', '餃子 150, おにぎり 105'],
      ['パスタ 100g、パスタ 茹でた後 100g', 'スパゲッティ（乾麺） 100, スパゲッティ（ゆで） 100'],
      ['パスタ 乾麺 80g', 'スパゲッティ（乾麺） 80'],
      ['a tablespoon of honey', 'Honey 21'],
      ['grande latte', 'Caffè latte 474.7'],
    ],
  ],
  [
    'words that change nothing raise no question',
    [
      ['砂糖なしのコーヒー', 'コーヒー 150'],
      ['カフェラテ（無糖）', 'カフェラテ 240'],
      ['卵 2個 ゆで', 'ゆで卵 100'],
      ['牛丼 つゆだく、プロテイン 30g 水割り', '牛丼 390, プロテイン 30'],
      ['えーと寝る前にバナナかな', 'バナナ 100'],
      ['つきたて餅 2個', 'もち 100'],
      ['7:30 トースト1枚', 'トースト 55'],
      ['ごはんは食べずに納豆だけ', '納豆 45'],
      ['um I think I had a banana after the gym', 'Banana 100'],
      ['a banana with my kids', 'Banana 100'],
      ['coffee, no sugar', 'Black coffee 150'],
    ],
  ],
  [
    'what would be lost or is only guessed is asked',
    [
      ['明太子ごはん 1杯', 'ごはん 150 food?'],
      ['砂糖なしのメロンパン', 'メロンパン 100 food?'],
      ['きな粉 スプーン1杯', 'きな粉 7 unit?'],
      ['かっぱ巻き 6個', 'かっぱ巻き 102 unit?'],
    ],
  ],
  [
    '× counts pieces, and asks where it may count plates',
    [
      ['pancakes x3', 'Pancakes 210'],
      ['唐揚げ×5、寿司×8', '鶏の唐揚げ 150, にぎり寿司 268'],
      ['刺身×2', '刺身の盛り合わせ 260'],
      ['餃子×2', '餃子 300 unit?'],
      ['餃子5個×2', '餃子 250'],
    ],
  ],
  [
    'a kind that follows the amount is no second food',
    [
      ['そば 1把 乾麺', 'そば（乾麺） 100'],
      ['豆腐 半丁 木綿', '木綿豆腐 150'],
      ['ラーメン 1杯 味噌', '味噌ラーメン 715'],
      ['ピザ 2切れ マルゲリータ', 'ピザ（マルゲリータ） 112'],
      ['卵 2個 目玉焼き', '目玉焼き 90'],
      ['アイス 1個 コーヒー', 'アイスクリーム 110, コーヒー 150'],
    ],
  ],
  [
    'a name that does not settle the food is asked',
    [
      ['昼はパスタ', 'スパゲッティ（ゆで） 220 food?'],
      ['しらたきパスタ', 'スパゲッティ（ゆで） 220 food?'],
      ['卵2個のオムライス', 'オムライス 395 unit?'],
      ['干しりんご', 'りんご 240 food?'],
      ['ヨーグルト（はちみつ、バナナ）', 'ヨーグルト（無糖） 100 food?'],
      ['味噌汁（豆腐、わかめ）', 'みそ汁 190'],
    ],
  ],
  [
    'a heading is no food',
    [
      ['果物 りんご半分', 'りんご 120'],
      ['野菜 トマト1個、魚 さば1切れ', 'トマト 150, さば 90'],
      ['パン 8枚切り1枚', '食パン 45'],
      ['パン2枚 メロンパン1個', '食パン 120, メロンパン 100'],
      ['パン 2個 クロワッサン', 'クロワッサン 90'],
      ['刺身 まぐろ サーモン', 'まぐろの刺身（赤身） 60, サーモンの刺身 60'],
      ['寿司 えび2貫 うに2貫', 'えびの握り 60, うにの軍艦 57'],
      ['焼き鳥 ねぎま2本 つくね1本 塩', 'ねぎま 80, つくね 45'],
    ],
  ],
  [
    'no food is lost in its neighbour',
    [
      ['牛乳 パン', '牛乳 206, 食パン 60'],
      ['バナナ 牛乳', 'バナナ 100, 牛乳 206'],
      ['サンドイッチ たまご', 'たまごサンド 125'],
      ['ゾヌヴェ 並 卵', 'ゾヌヴェ 並?, 卵 50'],
      ['生2杯と焼き鳥5本', '生ビール 800, 焼き鳥 200'],
      ['ねぎ塩ハンバーグ 冷奴', 'ハンバーグ 165, 冷奴 160'],
      ['gyudon, miso soup, raw egg', 'Beef bowl 390, Miso soup 190, Egg 50'],
      ['fried rice and egg soup', 'Fried rice 350, Egg drop soup 185'],
      ['温玉のせ牛丼', '牛丼 390 food?'],
      ['豚肉と大根の煮物', '大根の煮物 145 food?'],
    ],
  ],
  [
    'no food is made of a word that names none',
    [
      ['焼き鳥 2本 タレ', '焼き鳥 80'],
      ['プロテイン 30g チョコ味', 'プロテイン 30'],
      ['かつや カツ丼', 'カツ丼 510'],
      ['朝食→トースト2枚', 'トースト 110'],
      ['トマトラーメン', '醤油ラーメン 645'],
      ['富士そば カツ丼', 'カツ丼 510'],
      ['母の作った肉じゃが', '肉じゃが 300'],
      ['コップで牛乳2杯', '牛乳 412'],
      ['カレー ルー半分', 'カレーライス 490 unit?'],
    ],
  ],
  [
    'what is multiplied is the unit that was named',
    [
      ['キャベツの葉 2枚', 'キャベツ 100'],
      ['ヨーグルト 2カップ、コーラ 1本', 'ヨーグルト（無糖） 200, コーラ 520'],
      ['12個入り餃子 半分', '餃子 150'],
      ['チキン 3ピース', 'フライドチキン 285'],
      ['ドリア 1個、パフェ 1杯、カステラ 1個', 'ドリア 350, チョコレートパフェ 210, カステラ 45'],
      ['プロテインバー20 1本', 'プロテインバー 45'],
      ['玄米 炊いたの 160g', '玄米ごはん 160'],
      ['an omelette', 'Omelette 115'],
      ['a three egg omelette', 'Omelette 172.5'],
      ['2 chocolates', 'Milk chocolate 8'],
      ['a chocolate bar', 'Milk chocolate 50'],
      ['1 and 1/2 bananas', 'Banana 150'],
      ['鮭 生 100g', '生鮭 100'],
      ['素麺 3束、お米 2合、砂糖 100cc', 'そうめん（乾麺） 150, 米（炊く前） 300, 砂糖 65'],
      ['ポテト L 2個、生 大 2杯', 'フライドポテト 340, 生ビール 1200'],
      ['1ポンドステーキ、ハーフベーコン 4枚', 'ステーキ 453.6, ベーコン 36'],
      ['青汁 200ml', '青汁 3 unit?'],
      ['3 apple slices', 'Apple 90'],
      ['5 pieces of apple', 'Apple 150'],
      ['2 pizza slices', 'Margherita pizza 112'],
      ['5 carrot sticks', 'Carrot 50'],
      ['a quart of milk', 'Milk 974.4'],
      ['a wheel of camembert', 'Camembert cheese 100'],
      ['2 fingers of whisky', 'Whisky 58 unit?'],
      ['a small can of cola', 'Cola 254.8 size?'],
    ],
  ],
  [
    'a share is of the whole that was meant',
    [
      ['りんご8分の1を3切れ、1/2のバナナ', 'りんご 90, バナナ 50'],
      ['half a cookie', 'Cookies 4.5'],
      ['a quarter of a cheesecake', 'Baked cheesecake 150'],
      ['チーズケーキ 半分', 'ベイクドチーズケーキ 50'],
      ['チーズケーキ 1/4', 'ベイクドチーズケーキ 25 unit?'],
    ],
  ],
  [
    'a stand-in’s pieces and sizes are asked',
    [
      ['赤福', '赤福 70'],
      ['赤福 100g', '赤福 100'],
      ['赤福 3個', '赤福 210 unit?'],
      ['赤福 大', '赤福 94.5 unit?'],
      ['赤いきつね まめうどん', '赤いきつね まめうどん 95 food?'],
      ['ポカリ 2本', 'ポカリ 1020'],
    ],
  ],
  [
    'a size or a cut is read or asked',
    [
      ['納豆 ミニカップ、納豆 小パック2個', '納豆 30, 納豆 60'],
      ['ヨーグルト ミニカップ', 'ヨーグルト（無糖） 70 unit?'],
      ['大福 大', '大福 94.5'],
      ['ポテチ 大', 'ポテトチップス 81 size?'],
      ['豚ひき肉 赤身 100g', '豚ひき肉 100 food?'],
      ['巨大プリン', 'プリン 110 food?'],
      ['a large glass of red wine', 'Red wine 250'],
      ['a bowl of tomato soup', 'Tomato soup 277.5'],
      ['a bowl of miso soup', 'Miso soup 190'],
    ],
  ],
  [
    'an unknown word before a dish is its shop only if it looks like one',
    [
      ['山田屋 うどん', 'かけうどん 565'],
      ['深谷 ねぎ', '長ねぎ 40'],
      ['ゾヌヴェ ごはん', 'ごはん 150 food?'],
    ],
  ],
  [
    'each food is found',
    [
      ['砂肝1本 鶏皮1本 ハツ2本', '焼き鳥（砂肝） 26, 焼き鳥（皮） 22, 焼き鳥（ハツ） 54'],
      ['フルーツ（バナナ、キウイ）', 'バナナ 100, キウイ 85'],
      ['山崎12年、プチシュー 5個', '山崎12年 29, シュークリーム 60'],
      ['cheese toast cup of tea', 'Cheese toast 72, Black tea 150'],
      ['おでん 大根 卵', 'おでんの大根 90, おでんの卵 52'],
      ['おにぎり2個 鮭と昆布', '鮭おにぎり 110, 昆布おにぎり 110'],
      ['おにぎりと鮭', 'おにぎり 105, 焼き鮭 65'],
      ['プロテインを牛乳200mlで', 'プロテイン 30, 牛乳 206'],
      ['バナナ／ヨーグルト', 'バナナ 100, ヨーグルト（無糖） 100'],
      ['ごはん、あとゆで卵', 'ごはん 150, ゆで卵 50'],
      ['キムチ鍋とシメのうどん1玉', 'キムチ鍋 550, うどん（ゆで麺） 200'],
      ['果汁100%オレンジジュース', 'オレンジジュース 208'],
      ['①ごはん②味噌汁', 'ごはん 150, みそ汁 190'],
      ['2 eggs 1 banana black coffee', 'Egg 100, Banana 100, Black coffee 150'],
      ['banana apple orange', 'Banana 100, Apple 240, Orange 130'],
      ['spaghetti and meatballs', 'Spaghetti and meatballs 435'],
    ],
  ],
])('%s', (_, cases) => {
  test.each(cases)('%s is %s', async (text, foods) => {
    expect(await foodsOf(text)).toBe(foods);
  });
});

test('a long text is divided in batches, between which the screen can be drawn', async () => {
  const counting = { ...catalogue, value: jest.fn(catalogue.value) };
  const pantry = { ...(await pantryOf(diary, catalogue)), catalogue: counting };

  const { refusal } = await readMeal(pantry, { text: '納豆、'.repeat(60), servingLabel: '' });

  expect([refusal, counting.value.mock.calls.length]).toEqual(['tooMany', 3]);
});

test('the foods of a meal are searched for side by side, and once while it is typed', async () => {
  let [waiting, mostWaiting] = [0, 0];
  const value = jest.fn(async (statement) => {
    mostWaiting = Math.max(mostWaiting, ++waiting);
    const answer = await catalogue.value(statement);
    waiting--;
    return answer;
  });
  const pantry = { ...(await pantryOf(diary, catalogue)), catalogue: { ...catalogue, value } };

  await readMeal(pantry, { text: 'ご飯、味噌汁、納豆', servingLabel: '' });
  value.mockClear();
  await readMeal(pantry, { text: 'ご飯、味噌汁、納豆、', servingLabel: '' });

  expect([mostWaiting, value.mock.calls.length]).toEqual([3, 1]);
});

test.each([
  'あさり 殻付き 200g',
  '手羽元 骨付き 300g',
  'こんにゃくステーキ',
  'マック',
  'cheeseburger no bun',
  'cheeseburger, no bun',
  'peaches in syrup',
  'a double gin and tonic',
])('%s is not saved as the plain food', async (text) => {
  expect((await itemsOf(text)).map(isAsking)).toEqual([true]);
});

test('a shop’s name is no food, and holds no size', async () => {
  expect((await helpingsOf('吉野家 牛丼 並 バナナ 味噌汁')).map(({ name }) => name)).toEqual([
    '牛丼',
    'バナナ',
    'みそ汁',
  ]);
  expect(await itemsOf('ドトール カフェラテ')).toHaveLength(1);
});

test('a dish named by its fillings is not taken for the bare noodles', async () => {
  expect(await foodsOf('ほうれん草とベーコンのパスタ')).not.toBe('スパゲッティ（ゆで） 220');
});

test('a number that ends a product’s name is no amount', async () => {
  expect((await helpingsOf('ヤクルト1000')).map(gramsOf)).toEqual([70]);
});

test.each([
  ['朝はバナナ', [[null, 'breakfast']]],
  ['きのうの晩ごはんは焼肉', [[1, 'dinner']]],
  ['おととい、おやつにプリン', [[2, 'snack']]],
  [
    '昨日の朝は納豆、昼はざるそば',
    [
      [1, 'breakfast'],
      [1, 'lunch'],
    ],
  ],
  [
    'おとといの夜は焼肉、昨日の夜はざるそば',
    [
      [2, 'dinner'],
      [1, 'dinner'],
    ],
  ],
  ['【朝食】納豆', [[null, 'breakfast']]],
  ['昼 800', [[null, 'lunch']]],
  ['朝ごはん納豆', [[null, 'breakfast']]],
  ['朝ごはん', [[null, null]]],
  ['昨日のカレー', [[null, null]]],
  ['ramen for dinner', [[null, 'dinner']]],
  ['I had sushi last night', [[1, 'dinner']]],
  [
    'toast for breakfast, ramen for lunch',
    [
      [null, 'breakfast'],
      [null, 'lunch'],
    ],
  ],
])('%s was eaten at %j', async (text, whens) => {
  expect((await itemsOf(text)).map(({ when }) => [when.daysAgo, when.meal])).toEqual(whens);
});

test.each([
  'ごはん 150g',
  'とろろそば',
  'ラーメン 味噌',
  'チョコバナナクレープ',
  'fish and chips',
  'a pint of beer',
])('%s is left to the list of results', async (text) => {
  expect((await read(text, { skipsOneFood: true })).items).toEqual([]);
});

describe('a part of a dish', () => {
  test.each([
    ['生姜焼き定食 ご飯半分', -156, '1食（ご飯半分）'],
    ['生姜焼き定食、ご飯なし', -312, '1食（ご飯なし）'],
    ['生姜焼き定食 ご飯150g', -78, '1食（ご飯150g）'],
    ['生姜焼き定食 ご飯1/4残した', -78, '1食（ご飯3/4）'],
    ['生姜焼き定食 おかずだけ', -312, '1食（ご飯なし）'],
    ['生姜焼き定食 大盛り', 156, '1食（ご飯大盛り）'],
    ['ginger pork set meal with half the rice', -156, '1 meal, half the rice'],
  ])('%s changes the set by %d kcal', async (text, change, label) => {
    const [[whole], [helping, ...others]] = [
      await helpingsOf('生姜焼き定食'),
      await helpingsOf(text),
    ];

    expect([kcalOf(helping) - kcalOf(whole), helping.portion.label, others]).toEqual([
      change,
      label,
      [],
    ]);
  });

  test.each(['ラーメン', 'きつねうどん'])(
    '%s without its soup has about half the salt',
    async (name) => {
      const [[whole], [left]] = [await helpingsOf(name), await helpingsOf(`${name} 汁を残す`)];

      expect(Math.abs(nutrientIn(left, 'saltG') / nutrientIn(whole, 'saltG') - 0.5)).toBeLessThan(
        0.1,
      );
    },
  );

  test.each(['ご飯半分', 'ご飯100g'])('%s is offered again', async (part) => {
    await log(`生姜焼き定食 ${part}`);

    expect(await foodsOf('生姜焼き定食')).toBe('生姜焼き定食 495');
  });
});

describe('the user’s own', () => {
  test('food wins over the list’s', async () => {
    await saveCustomFood(diary, {
      name: 'うちの味噌汁',
      reading: '',
      portion: portionOf(60, { grams: 250 }),
    });

    expect(await foodsOf('ご飯と味噌汁')).toBe('ごはん 150, うちの味噌汁 250');
  });

  test('usual kind and amount win, but another dish does not', async () => {
    await log('ヨーグルト 加糖 2個、卵かけごはん');

    expect(await foodsOf('ごはんとヨーグルト')).toBe('ごはん 150, ヨーグルト（加糖） 150');
  });

  test('food wins in English too, and a usual dish of another name does not', async () => {
    await saveCustomFood(diary, {
      name: 'Home miso soup',
      reading: '',
      portion: portionOf(60, { grams: 250 }),
    });
    await log('fried rice');

    expect(await foodsOf('rice and miso soup')).toBe('Rice 150, Home miso soup 250');
  });

  test('bare kcal with only a period are not named after their figure', async () => {
    const { items } = await read('ランチ 800kcal', { kcalName: 'カロリーのみ' });

    expect(items[0].matches[0].helping.name).toBe('カロリーのみ');
  });

  test('saved meal and bare kcal are read among the foods', async () => {
    await saveFoodSet(diary, {
      name: 'いつもの朝食',
      servings: null,
      helpings: await helpingsOf('ご飯と納豆'),
    });

    expect((await helpingsOf('いつもの朝食 半分、差し入れ 200kcal')).map(kcalOf)).toEqual([
      117, 41, 200,
    ]);
  });

  test.each([
    [['ごはん 1500g'], 150],
    [['ごはん 120g', 'ごはん 480g'], 120],
    [['ごはん 120g', 'ごはん 200g'], 200],
    [['ごはん 120g', 'ごはん 900g', 'ごはん 900g'], 900],
  ])('amount after %j is %d g', async (texts, grams) => {
    for (const text of texts) await log(text);

    expect(await foodsOf('ごはん')).toBe(`ごはん ${grams}`);
  });
});

test('an item is swapped for its next match, and asks no more once it is answered', async () => {
  const [item] = await itemsOf('卵 30個');

  expect([item, answered(item)].map(isAsking)).toEqual([true, false]);
  expect(swapped(item).matches[0]).toBe(item.matches[1]);
});

test('a pasted recipe is read raw, without its headings, notes and steps', async () => {
  const text = [
    '材料（２人分）',
    'ほうれん草\t1束',
    '大根（乱切り）…10cm',
    '木綿豆腐　1丁（400g）',
    '',
    '【調味料】',
    '★しょうゆ・みりん 各大さじ1',
    '砂糖',
    '小さじ2',
    '作り方',
    '1. 大根を切る',
  ].join('\r\n');
  const { items, servings } = await readIngredients(await pantryOf(diary, catalogue), { text });

  expect([servings, ...items.map(shown)]).toEqual([
    2,
    'ほうれん草（生） 180',
    '大根 360',
    '木綿豆腐 400',
    'しょうゆ 18',
    'みりん 18',
    '砂糖 6',
  ]);
});

test.each([
  ['卵'.repeat(2001), 'tooLong'],
  ['卵、'.repeat(41), 'tooMany'],
  ['卵と'.repeat(999), 'tooMany'],
  ['egg, '.repeat(41), 'tooMany'],
  ['卵、'.repeat(40), null],
])('text %# is refused as %s', async (text, refusal) => {
  expect((await read(text)).refusal).toBe(refusal);
});

test('any text gives amounts that can be saved', async () => {
  const pantry = await pantryOf(diary, catalogue);
  const pieces = [
    'ご飯 ラーメン 定食 卵 ビール キャベツ しょうゆ と に の を 、 。 ( ) 【 】 朝 きのう 各 残す 汁 半分 半 大盛 少し',
    '0 1 2 30 99999 . / ~ × - 1/0 ½ 十 百 分の 割 g kg ml kcal 個 枚 杯 皿 合 cm 大さじ カップ 大瓶 \n " * $& 🍙',
    'rice eggs beer a and with of half dozen cups large for dinner no constructor',
  ].flatMap((line) => line.split(' '));
  const piece = fc.oneof(
    { weight: 9, arbitrary: fc.constantFrom(...pieces) },
    { weight: 4, arbitrary: fc.constant(' ') },
    { weight: 1, arbitrary: fc.string() },
  );

  await fc.assert(
    fc.asyncProperty(fc.array(piece, { maxLength: 14, size: 'max' }), async (parts) => {
      const { items } = await readMeal(pantry, { text: parts.join(''), servingLabel: '1食' });

      for (const { helping } of items.flatMap(({ matches }) => matches)) {
        const { min, max } = QUANTITY[helping.unit];
        expect(helping.quantity >= min && helping.quantity <= max).toBe(true);
        expect([kcalOf(helping), gramsOf(helping) ?? 0].every(Number.isFinite)).toBe(true);
      }
    }),
  );
});
