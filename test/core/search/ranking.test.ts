import { listChains, readMenu, searchMenu } from '../../../src/core/catalogue/store/chains';
import { foodByBarcode, searchFoods } from '../../../src/core/catalogue/store/foods';
import { TIER } from '../../../src/core/search/ranking/rank';
import { catalogueFood as food, catalogueOf, PORTION } from '../../support/catalogue';

const BURGERS = {
  kind: 'chain',
  name: { ja: 'ホゲバーガー', en: 'Hoge Burger' },
  spellings: ['ホゲ'],
};
const STORE = { kind: 'store', name: { ja: 'ピヨマート' }, spellings: ['ピヨマ'] };
const MAKER = { kind: 'maker', name: { en: 'Fuga Foods' }, spellings: [] };

/** More than any lookup reads. */
const crowd = (name, brand) =>
  Array.from({ length: 200 }, (_, index) => food(`${name}${index}`, `${name}${index}`, { brand }));

const catalogue = catalogueOf([
  food('plain', 'サラダチキン'),
  food('variant', 'ハーブサラダチキン'),
  food('sake', '酒', { readings: ['さけ'] }),
  food('salmon', 'さけの塩焼き'),
  food('latte', 'ホゲバーガー ラテ', { brand: BURGERS }),
  food('soy-latte', 'ソイラテ', { brand: BURGERS }),
  food('shake', '抹茶 クリーム シェイク', { brand: BURGERS }),
  food('fries-jp', 'Fries', { brand: BURGERS }),
  food('fries-us', 'Fries', { brand: BURGERS, market: 'us' }),
  food('topping', 'Bacon (Topping)', { brand: BURGERS, tier: TIER.marginal }),
  food('side', 'Bacon (Side Order)', { brand: BURGERS }),
  food('toast', 'トースト'),
  food('morning-set', '朝のジャムトーストと飲み物', { brand: BURGERS }),
  food('croquette', 'コロッケ'),
  ...['朝', '昼', '夜'].flatMap((time) => [
    food(`${time}-plate`, `${time}のカレーコロッケ皿`, { brand: BURGERS }),
    food(`${time}-box`, `${time}のコーンコロッケと日替わりおかずの箱`, { brand: BURGERS }),
  ]),
  food('beef-bowl', '明太牛丼', { readings: ['めんたいぎゅうどん'] }),
  food('udon', '明太クリームのあったかうどん'),
  food('peanut-soup', 'Peanut soup'),
  food('pea-soup', 'Smoky yellow pea soup'),
  ...crowd('セット', BURGERS),
  food('store', 'サラダチキン', { brand: STORE }),
  food('rice-ball', '梅おむすび', { brand: STORE }),
  ...crowd('プリン', STORE),
  food('long-pudding', 'とろけるなめらかプリン', { brand: STORE }),
  food('pudding', 'プリン', { brand: MAKER, tier: TIER.product, barcodes: ['0012345678905'] }),
]);

const idsFor = async (query, options = {}) =>
  (await searchFoods(catalogue, query, { language: 'ja', ...options })).map(({ id }) => id);

test('the plain food leads, then its namesakes, then its variants', async () => {
  expect(await idsFor('サラダチキン')).toEqual(['plain', 'store', 'variant']);
});

test('an exact name comes first, however many earlier rows contain it', async () => {
  const ids = await idsFor('ぷりん');

  expect(ids).toHaveLength(50);
  expect(ids[0]).toBe('pudding');
});

test.each([
  ['ピヨマ サラダチキン', 'store'],
  ['サラダチキン　ピヨマート', 'store'],
  ['ぴよまさらだちきん', 'store'],
  ['サラダチキンピヨマ', 'store'],
  ['ピヨマのサラダチキン', 'store'],
  ['ピヨマさ', 'store'],
  ['ピヨマ おにぎり', 'rice-ball'],
  ['ホゲ ラテ', 'latte'],
  ['hoge burger matcha shake', 'shake'],
  ['hoge burger us fries', 'fries-us'],
  ['ホゲ抹茶シェイク', 'shake'],
  ['ホゲ クリーヌシェイク', 'shake'],
])("%s finds the brand's food", async (query, id) => {
  expect((await idsFor(query))[0]).toBe(id);
});

test('a topping follows what can be ordered', async () => {
  expect(await idsFor('bacon')).toEqual(['side', 'topping']);
});

test("a chain's dish is not left as the only choice where a plain food is near", async () => {
  expect(await idsFor('ジャムトースト')).toEqual(['morning-set', 'toast']);
});

test("a plain food is third among a chain's loose matches, unless the chain is named", async () => {
  expect(await idsFor('カレーコロッケ')).toEqual(['朝-plate', '昼-plate', 'croquette', '夜-plate']);
  expect(await idsFor('ホゲ カレーコロッケ')).toEqual(['朝-plate', '昼-plate', '夜-plate']);
});

test("a plain food is third too where the named chain's items only mention it", async () => {
  expect(await idsFor('ホゲ コーンコロッケ')).toEqual(['朝-box', '昼-box', 'croquette', '夜-box']);
});

test("an item that a store's list lacks finds the plain food before the rest of that list", async () => {
  expect((await idsFor('ピヨマ コロッケ棒'))[0]).toBe('croquette');
});

test('one word of a query does not take all the first places from another', async () => {
  expect((await idsFor('ピヨマート 焼き')).slice(0, 3)).toContain('salmon');
});

test('うどん is not heard in ぎゅうどん', async () => {
  expect((await idsFor('明太うどん'))[0]).toBe('udon');
});

test('only the last word is taken to be half typed', async () => {
  expect(await idsFor('pea soup')).toEqual(['pea-soup', 'peanut-soup']);
});

test('a kanji finds its kana, but not another kanji that is read alike', async () => {
  expect(await idsFor('鮭')).toEqual(['salmon']);
});

test("the user's market comes first, and each says which it is", async () => {
  expect(await idsFor('fries')).toEqual(['fries-jp', 'fries-us']);
  expect(await searchFoods(catalogue, 'fries', { language: 'en' })).toMatchObject([
    { id: 'fries-us', brand: 'Hoge Burger (US)' },
    { id: 'fries-jp', brand: 'Hoge Burger (Japan)' },
  ]);
  expect((await idsFor('hoge burger', { language: 'en' }))[0]).toBe('fries-us');
});

test("an English speaker in Japan gets Japan's menu first", async () => {
  expect(await idsFor('fries', { language: 'en', home: 'jp' })).toEqual(['fries-jp', 'fries-us']);
});

test('foods that are eaten rise from anywhere, the most eaten highest, up to an exact match', async () => {
  const eaten = new Map(Object.entries({ プリン199: 1, 'long-pudding': 30, plain: 9, gone: 9 }));
  const ids = await idsFor('プリン', { eaten });

  expect(ids.slice(0, 3)).toEqual(['pudding', 'long-pudding', 'プリン199']);
  expect(ids).not.toContain('plain');
});

describe("the user's own foods", () => {
  const withOwn = (name) => ({
    ownFoods: [{ food: { id: 'own', source: 'custom', name, brand: null }, reading: '' }],
  });

  test('lead on a tie, and follow an exact match', async () => {
    expect((await idsFor('サラダチキン', withOwn('サラダチキン')))[0]).toBe('own');
    expect((await idsFor('プリン', withOwn('豆乳プリン'))).slice(0, 2)).toEqual(['pudding', 'own']);
  });

  test('are found by their sound', async () => {
    expect(await idsFor('ボテトパイ', withOwn('ポテトパイ'))).toEqual(['own']);
  });

  test('are found despite a slip', async () => {
    expect(await idsFor('granloa', withOwn('Granola'))).toEqual(['own']);
  });
});

describe('chains', () => {
  const chainOf = async (id) => (await listChains(catalogue, 'en')).find((each) => each.id === id);

  test('have a menu in their own order, which can be searched', async () => {
    const chain = await chainOf('jp:ピヨマート');
    const menu = (await readMenu(catalogue, chain, 'ja')).map((item) => item.food);

    expect(menu).toHaveLength(chain.foodCount);
    expect(menu.slice(0, 2)).toMatchObject([{ id: 'store' }, { id: 'rice-ball' }]);
    expect(await searchMenu(catalogue, chain, 'チキン', 'ja')).toMatchObject([{ id: 'store' }]);
    expect(await searchMenu(catalogue, chain, 'chicken', 'en')).toMatchObject([{ id: 'store' }]);
  });

  test('have a menu that is searched despite a slip', async () => {
    const chain = await chainOf('us:ホゲバーガー');

    expect(await searchMenu(catalogue, chain, 'freis', 'en')).toMatchObject([{ id: 'fries-us' }]);
  });
});

describe('a well-known line', () => {
  const ofLine = (id, name, doubt) =>
    food(id, name, { brand: MAKER, tier: TIER.product, lines: ['月夜の紅茶', '月ティー'], doubt });
  const teas = catalogueOf([
    food('sweet', '紅茶（加糖）', { products: ['月夜の紅茶', '星の紅茶'] }),
    ofLine('lemon', '月夜の紅茶 レモン', 5),
    ofLine('straight', '月夜の紅茶 ストレート', 0),
  ]);
  const teasFor = async (query) =>
    (await searchFoods(teas, query, { language: 'ja' })).map(({ id }) => id);

  test('leads with its usual flavour, and leaves no place for a stand-in', async () => {
    expect(await teasFor('月夜の紅茶')).toEqual(['straight', 'lemon']);
    expect((await teasFor('月ティー レモン'))[0]).toBe('lemon');
  });

  test('that is missing has a stand-in, unless that contradicts the query', async () => {
    expect((await teasFor('星の紅茶'))[0]).toBe('sweet');
    expect(await teasFor('星の紅茶 無糖')).not.toContain('sweet');
  });
});

test('a barcode finds its food', async () => {
  expect(await foodByBarcode(catalogue, '0012345678905', 'en')).toMatchObject({
    id: 'pudding',
    brand: 'Fuga Foods',
    portions: [{ ...PORTION, label: '1 piece' }],
  });
  expect(await foodByBarcode(catalogue, '4900000000009', 'en')).toBeNull();
});
