import { saveOnlineFoods } from '../../../src/core/own-foods/store/kept-foods';
import { catalogueFood, catalogueOf } from '../../support/catalogue';
import { portionOf } from '../../support/examples';
import { brandOf, CODE, product, shopper, sized } from '../../support/shopper';
import { onboardedDiary } from '../../support/sqlite';

const ONE = [sized('1品', 100)];
const menuOf = (brand, names, rest = {}) =>
  names.map((name) => product(`menu:${brand.name.ja}${name}`, name, ONE, { brand, ...rest }));

const numbered = (name, count) => Array.from({ length: count }, (_, at) => `${at + 1}番${name}`);
const STORE = brandOf('ほしマート', 'store', { fame: 0 });

const catalogue = catalogueOf([
  catalogueFood('mext:1', 'ペンネ'),
  ...menuOf(brandOf('つき食堂', 'chain'), numbered('トマトの彗星ペンネグラタン', 20)),
  ...menuOf(brandOf('ソラゼリヤ', 'chain', { fame: 2, spellings: ['ソラゼ'] }), ['ドリア']),
  ...menuOf(brandOf('くも製菓', 'maker', { fame: 1 }), ['あめ', 'グミ', 'ガム']),
  ...menuOf(brandOf('Orbit', 'chain'), ['Fries'], { market: 'us' }),
  ...menuOf(STORE, [...numbered('おにぎり', 20), ...numbered('サラダ', 15)]),
  ...menuOf(STORE, ['昔のおにぎり'], {
    origin: { publisher: 'brand', asOf: null, isDelisted: true },
  }),
]);
let diary, user;

beforeEach(async () => {
  diary = await onboardedDiary();
  user = shopper(diary, catalogue);
});

const menu = async (name, query = '') =>
  user.parts(query, (await user.first(name, 'chains')).chain);

test('the user’s own shops lead, then the best known, and makers are listed too', async () => {
  await user.log(await user.first('つき食堂'));

  expect(await user.parts('', 'chains')).toEqual([
    ['ownShops', ['つき食堂']],
    ['bestKnown', ['ほしマート', 'ソラゼリヤ']],
    ['stores', ['ほしマート']],
    ['restaurants', ['ソラゼリヤ', 'つき食堂']],
    ['makers', ['くも製菓']],
    ['abroad', ['Orbit']],
  ]);
});

test('a shop is found by its nickname', async () => {
  expect(await user.rows('ｿﾗｾﾞ', 'chains')).toEqual(['ソラゼリヤ']);
});

test('a long menu is divided, and a short one is not', async () => {
  const sizes = async (name) => (await menu(name)).map(([title, rows]) => [title, rows.length]);
  await user.log(await user.first('ほしマート サラダ'));

  expect(await sizes('ほしマート')).toEqual([
    ['usual', 1],
    ['riceBalls', 20],
    ['salads', 15],
    ['delisted', 1],
  ]);
  expect(await sizes('くも製菓')).toEqual([[undefined, 3]]);
});

describe('foods that were found online', () => {
  const found = (name, brand, listing = {}) => ({
    id: `menu:${brand}${name}`,
    name,
    brand,
    source: 'online',
    origin: null,
    portions: [portionOf(640, { label: '1皿' })],
    listing: {
      names: [],
      brandNames: [brand],
      shop: { id: `jp:${brand}`, kind: 'chain', market: 'jp' },
      barcodes: [],
      ...listing,
    },
  });

  const FOUND = [
    found('彗星ペンネ', 'ソラゼリヤ', { names: ['すいせいぺんね'], brandNames: ['そらぜ'] }),
    found('銀河ペンネ', 'にじ亭', { barcodes: [CODE] }),
    found('ドリア', 'ソラゼリヤ'),
  ];
  const [COMET, GALAXY] = ['彗星ペンネ 1皿 640', '銀河ペンネ 1皿 640'];

  beforeEach(async () => {
    await saveOnlineFoods(diary, FOUND);
    await saveOnlineFoods(diary, FOUND);
  });

  test('rank among the catalogue’s: first by their own names, but not for a plain word', async () => {
    for (const query of ['彗星ペンネ', 'スイセイペンネ', 'ソラゼ ペンネ']) {
      expect((await user.rows(query))[0]).toBe(COMET);
    }
    expect((await user.rows('ペンネ'))[0]).toBe('ペンネ 1個 100');
    expect(await user.rows(CODE)).toEqual([GALAXY]);
  });

  test('are shown for the query that found them only until it changes', async () => {
    const foundIds = FOUND.map(({ id }) => id);

    expect((await user.parts('ソラゼ', 'all', { foundIds })).at(-1)).toEqual(['online', [GALAXY]]);
    expect((await user.rows('ソラゼ')).sort()).toEqual(['ドリア 1品 100', COMET]);
  });

  test('are on their chain’s menu, also where the catalogue lacks the chain', async () => {
    expect(await menu('ソラゼ')).toEqual([
      ['online', [COMET]],
      [undefined, ['ドリア 1品 100']],
    ]);
    expect(await menu('にじ亭', 'ペンネ')).toEqual([['online', [GALAXY]]]);
  });
});
