import {
  deleteFoodEntries,
  readFoodEntries,
  saveFoodEntries,
} from '../../../src/core/entries/food-entry-store';
import { attachBarcode } from '../../../src/core/foods/barcode-store';
import { namedInFull } from '../../../src/core/offers/offer';
import { inPlaceOfPublished } from '../../../src/core/own-foods/correction';
import { deleteCorrection, saveCorrection } from '../../../src/core/own-foods/store/corrections';
import { deleteCustomFood, saveCustomFood } from '../../../src/core/own-foods/store/custom-foods';
import { setFavourite } from '../../../src/core/own-foods/store/favourites';
import { addDays } from '../../../src/core/time/dates';
import { catalogueFood, catalogueOf } from '../../support/catalogue';
import { foodEntryOf, portionOf, TODAY } from '../../support/examples';
import { brandOf, CODE, OTHER_CODE, product, shopper, shown, sized } from '../../support/shopper';
import { onboardedDiary } from '../../support/sqlite';

const catalogue = catalogueOf([
  catalogueFood('mext:1', 'ビール', { portions: [sized('350ml缶', 140), sized('500ml缶', 200)] }),
  catalogueFood('mext:2', 'プレッツェル', {
    products: ['ポリポリッツ'],
    portions: [sized('1袋', 150)],
  }),
  product('off:1', '月あられ', [sized('100 g', 400, { grams: 100 })], {
    gloss: 'Moon rice crackers',
  }),
  product(
    'off:2',
    '星クッキー',
    [sized('1枚', 50, { grams: 10, fatG: 2 }), sized('1箱', 400, { grams: 80, fatG: 16 })],
    { barcodes: [CODE] },
  ),
  product('off:4', '虹ソーダ', [sized('1本（目安・500 ml）', 200), sized('100 ml', 40)]),
  product('off:5', '空コーラ', [sized('1本（500 ml）', 225)]),
  product('off:3', '雲ミルク', [sized('コップ1杯（200 ml）', 120), sized('100 ml', 60)]),
  product(
    'menu:1',
    '流星丼',
    [sized('並盛', 600, { fatG: 20 }), sized('大盛', 800, { fatG: 22 })],
    {
      brand: brandOf('ほし屋', 'chain'),
    },
  ),
]);
let diary, user;

beforeEach(async () => {
  diary = await onboardedDiary();
  user = shopper(diary, catalogue);
});

test('where only 100 g is known, the amount is asked for once', async () => {
  const offer = await user.first('月あられ');
  expect(offer.needsAmount).toBe(true);
  expect((await user.first('月あられ 50g')).needsAmount).toBe(false);

  await user.log({ ...offer, serving: { ...offer.serving, quantity: 30 } });

  const again = await user.first('月あられ');
  expect([shown(again), again.needsAmount]).toEqual(['月あられ 100 g 120', false]);
});

test('a size that is only its siblings’ is asked about once, with that size ready', async () => {
  const offer = await user.first('虹ソーダ');
  expect([offer.serving.portion.kcal, offer.needsAmount]).toEqual([200, true]);

  await user.log(offer);

  expect((await user.first('虹ソーダ')).needsAmount).toBe(false);
});

test('the last amount is still known a thousand entries later', async () => {
  for (const grams of [40, 50, 30]) await user.log(await user.first(`月あられ ${grams}g`));
  const later = foodEntryOf(100, { date: addDays(TODAY, 90) });
  await saveFoodEntries(diary, Array(1001).fill(later));

  const again = await user.first('月あられ');
  expect([shown(again), again.needsAmount]).toEqual(['月あられ 100 g 120', false]);
});

test('in English, an entry keeps the gloss of a Japanese name', async () => {
  expect(await shopper(diary, catalogue, 'en').rows('月あられ')).toEqual([
    '月あられ (Moon rice crackers) 100 g 400',
  ]);
});

test('a stand-in is logged under the typed name, says so, and comes back as it was', async () => {
  const offer = await user.first('ポリポリッツ');
  await user.log(offer, OTHER_CODE);
  await setFavourite(diary, offer.food, true);

  expect(await readFoodEntries(diary, { from: TODAY, to: TODAY })).toMatchObject([
    { name: 'ポリポリッツ', brand: '≈ プレッツェル' },
  ]);
  for (const request of [[''], [OTHER_CODE], ['ポリ', 'favourites']]) {
    const { food } = await user.first(...request);
    expect(food).toMatchObject({ name: 'プレッツェル', standsInFor: 'ポリポリッツ' });
  }
  expect(await user.rows('プレッツェル')).toEqual(['プレッツェル 1袋 150']);
});

describe('a barcode', () => {
  test.each(['all', 'favourites', 'chains', 'mine'])(
    'typed under %s is one, known or not',
    async (shelf) => {
      expect(await user.rows('４ 901234 567894', shelf)).toEqual(['星クッキー 1枚 50']);
      expect(await user.offers(OTHER_CODE, shelf)).toEqual([
        { kind: 'barcode', barcode: OTHER_CODE },
      ]);
      for (const mistyped of ['4901234567890', '49012345678', '490123456789444']) {
        expect(await user.offers(mistyped, shelf)).toEqual([{ kind: 'barcode', barcode: null }]);
      }
    },
  );

  test('keeps the portion that it was attached with', async () => {
    const can = await user.first('ビール');
    await user.log(
      { ...can, serving: { ...can.serving, portion: can.food.portions[1] } },
      OTHER_CODE,
    );
    await user.log(can);

    expect(await user.rows(OTHER_CODE)).toEqual(['ビール 500ml缶 200']);
  });

  test('gets its earlier food back with each Undo', async () => {
    const beer = await user.log(await user.first('ビール'), CODE);
    const bowl = await user.log(await user.first('流星丼'), CODE);
    expect(await user.rows(CODE)).toEqual(['流星丼 並盛 600']);

    await deleteFoodEntries(diary, bowl, CODE);
    expect(await user.rows(CODE)).toEqual(['ビール 350ml缶 140']);

    await deleteFoodEntries(diary, beer, CODE);
    expect(await user.rows(CODE)).toEqual(['星クッキー 1枚 50']);
  });

  test('means a custom food while that exists', async () => {
    const id = await saveCustomFood(diary, { name: 'Stew', reading: '', portion: portionOf(200) });
    await attachBarcode(diary, CODE, `custom:${id}`);
    expect(await user.rows(CODE)).toEqual(['Stew 1 serving 200']);

    await deleteCustomFood(diary, id);
    expect(await user.rows(CODE)).toEqual(['星クッキー 1枚 50']);
  });
});

describe('a correction', () => {
  async function correct(query, typed) {
    const { food } = await user.first(query);
    const portion = inPlaceOfPublished({ id: 'own', grams: null, ...typed }, food.portions);

    await saveCorrection(diary, food, { portion, correctedOn: TODAY });
    return (await user.first(query)).food;
  }

  test('wins by barcode, by name, as a usual food, a favourite and on the menu, until deleted', async () => {
    const offer = await user.first(CODE);
    await user.log(offer);
    await setFavourite(diary, offer.food, true);
    const { chain } = await user.first('ほし製菓', 'chains');

    const food = await correct(CODE, { label: '1枚', grams: 10, kcal: 45 });

    expect(food.correctedOn).toBe(TODAY);
    for (const request of [
      [CODE],
      ['星クッキー'],
      [''],
      ['', 'favourites'],
      ['', 'mine'],
      ['', chain],
    ]) {
      expect(await user.rows(...request)).toContain('星クッキー 1枚 45');
    }
    const [entry] = await readFoodEntries(diary, { from: TODAY, to: TODAY });
    expect(entry.portion.kcal).toBe(50);

    await deleteCorrection(diary, food);
    expect(await user.rows(CODE)).toEqual(['星クッキー 1枚 50']);
  });

  test('is not scaled by a later one of a size that was in proportion', async () => {
    await correct('星クッキー', { label: '1枚', grams: 10, kcal: 45 });
    const food = await correct('星クッキー', { label: '1箱', grams: 80, kcal: 480 });

    expect(food.portions.map(({ kcal }) => kcal)).toEqual([45, 480]);
  });

  test('of one size outlasts that of another, and gives way to a later one of its own', async () => {
    await correct('流星丼', { label: '並盛', kcal: 640, fatG: 21 });
    await correct('流星丼', { label: '並盛', kcal: 650, fatG: 21 });
    const food = await correct('流星丼', { label: '大盛', kcal: 850, fatG: 23 });

    expect(food.portions.map(({ kcal }) => kcal)).toEqual([650, 850]);
    expect(await user.rows('', 'mine')).toEqual(['流星丼 並盛 650']);

    await deleteCorrection(diary, food);
    expect((await user.first('流星丼')).food.portions.map(({ kcal }) => kcal)).toEqual([600, 800]);
  });

  test('that was made last is listed first', async () => {
    await correct('星クッキー', { label: '1枚', grams: 10, kcal: 45 });
    await correct('流星丼', { label: '並盛', kcal: 650 });

    expect(await user.rows('', 'mine')).toEqual(['流星丼 並盛 650', '星クッキー 1枚 45']);
  });

  test.each([
    ['星クッキー', { label: '1箱', grams: 80, kcal: 480 }, '1枚 60,1箱 480'],
    ['星クッキー', { label: '1枚', kcal: 60 }, '1枚 60,1箱 480'],
    ['星クッキー', { label: '100 g', grams: 100, kcal: 600 }, '1枚 60,1箱 480,100 g 600'],
    ['月あられ', { label: '1袋', grams: 40, kcal: 200 }, '1袋 200,100 g 500'],
    ['月あられ', { label: '1袋', kcal: 200 }, '1袋 200'],
    ['雲ミルク', { label: '100 ml', kcal: 70 }, 'コップ1杯（200 ml） 140,100 ml 70'],
    ['空コーラ', { label: '100 ml', kcal: 40 }, '1本（500 ml） 200,100 ml 40'],
    ['流星丼', { label: '並盛', kcal: 650 }, '並盛 650,大盛 800'],
  ])('of %s to %j gives %s', async (name, typed, portions) => {
    const food = await correct(name, typed);

    expect(food.portions.map(({ label, kcal }) => `${label} ${kcal}`).join()).toBe(portions);
  });
});

test('beside a typed period, only what has that word in its name is listed', async () => {
  const saved = { kind: 'meal', helpings: [], record: { name: '夜のビールセット' } };
  const offers = [saved, await user.first('ビール'), await user.first('夜 500kcal')];

  expect(namedInFull([{ offers }], '夜 ビール')).toEqual([{ offers: [saved] }]);
  expect(namedInFull([{ offers }], 'きのう ビール')).toEqual([]);
});

test('typed figures are offered as a new food, and kcal alone as an entry', async () => {
  expect(await user.offers('バー 200kcal P15 F8 C12')).toMatchObject([
    { kind: 'figures', reading: { name: 'バー', kcal: 200 } },
  ]);
  expect(await user.first('お茶 0kcal P0 F0 C0')).toMatchObject({ kind: 'figures' });
  expect(await user.first('プロテイン 200kcal')).toMatchObject({ kind: 'kcal', kcal: 200 });
});

test('a custom food that was saved as "100g" with no weight is logged in grams', async () => {
  const portion = portionOf(200, { label: '100g' });
  await saveCustomFood(diary, { name: 'Stew', reading: '', portion });

  expect(await user.rows('stew 150g')).toEqual(['Stew 100 g 300']);
});
