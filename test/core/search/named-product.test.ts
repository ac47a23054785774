import { searchFoods } from '../../../src/core/catalogue/store/foods';
import { TIER } from '../../../src/core/search/ranking/rank';
import { catalogueFood as food, catalogueOf } from '../../support/catalogue';

const DINER = { kind: 'chain', name: { ja: 'ホゲ食堂' }, spellings: [] };
const MAKER = { kind: 'maker', name: { ja: 'フガ食品' }, spellings: [] };

const served = (id, name, others) => food(id, name, { brand: DINER, market: 'jp', ...others });
const packed = (id, name, others) =>
  food(id, name, { brand: MAKER, market: 'jp', tier: TIER.product, doubt: 12, ...others });

const catalogue = catalogueOf([
  food('plain-tofu', 'きぬごしとうふ'),
  packed('packed-tofu', 'とうふ'),
  served('diced', '角切り野菜ミックス'),
  packed('mix', '野菜ミックス'),
  served('glass', 'ツキジュースオレンジ'),
  packed('bottle', 'ツキジュース オレンジブレンド 朝の果実', { lines: ['ツキジュース'], doubt: 0 }),
  served('sauce', '豊潤ソース'),
  packed('loaf', '超豊潤 6枚', { lines: ['超豊潤'], doubt: 0 }),
  food('plain-soup', '春雨スープ'),
  packed('soup', '選べるスープ春雨 スパイシーカレー', { doubt: 5 }),
  served('chicken-ball', '鳥めしおむすび'),
  served('salt-ball', '銀しゃりむすび 塩むすび'),
  packed('slice', 'サラダチキン', { doubt: 20 }),
  packed('breast', 'サラダチキン 塩', { doubt: 1 }),
  food('walnuts', 'くるみ'),
  packed('walnut-bread', 'たっぷりくるみパン', { doubt: 1 }),
  food('survey-bar', 'Nutrition bar (Moonies Marathon Protein Bar)', {
    tier: TIER.reference,
    market: 'us',
  }),
  packed('bar', 'Moonies Bar', { lines: ['Moonies'], doubt: 0 }),
]);

const firstFor = async (query, language = 'ja') =>
  (await searchFoods(catalogue, query, { language }))[0].id;

test("a product's whole name passes a chain's longer one, but not the plain food", async () => {
  expect(await firstFor('野菜ミックス')).toBe('mix');
  expect(await firstFor('とうふ')).toBe('plain-tofu');
});

test("a line's product passes a chain that serves it, unless the chain is named", async () => {
  expect(await firstFor('ツキジュース オレンジ')).toBe('bottle');
  expect(await firstFor('ホゲ食堂 ツキジュース オレンジ')).toBe('glass');
});

test("a line's product passes a table's food that only mentions it, even abroad", async () => {
  expect(await firstFor('moonies bar', 'en')).toBe('bar');
});

test('a much doubted row does not lead by its exact name', async () => {
  expect(await firstFor('フガ食品 サラダチキン')).toBe('breast');
});

test('a line is found without the kanji that it starts with', async () => {
  expect(await firstFor('豊潤')).toBe('loaf');
});

test('a compound divides between its words, although the first runs on by chance', async () => {
  expect(await firstFor('フガ食品 春雨スープ')).toBe('soup');
});

test('a name with the typed kanji passes one that has their reading by chance', async () => {
  expect(await firstFor('ホゲ食堂 塩むすび')).toBe('salt-ball');
});

test("a loanword finds the brand's product that has the everyday word", async () => {
  expect(await firstFor('フガ食品 くるみブレッド')).toBe('walnut-bread');
});
