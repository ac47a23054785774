import { openDiary } from '../../../src/core/db/open';
import { keepOutgoingFoods } from '../../../src/core/offers/handover-store';
import { saveCorrection } from '../../../src/core/own-foods/store/corrections';
import { saveCustomFood } from '../../../src/core/own-foods/store/custom-foods';
import { setFavourite } from '../../../src/core/own-foods/store/favourites';
import { catalogueOf } from '../../support/catalogue';
import { portionOf, TODAY } from '../../support/examples';
import { CODE, OTHER_CODE, product, shopper, sized } from '../../support/shopper';
import { diaryScript, onboardedDiary, sqliteFile } from '../../support/sqlite';

// Ids as the catalogue that came with format 2 made them.
const [MERGED, GONE] = ['menu:Mr4N4uUVK-Z', 'usda:0012345678905'];

const before = catalogueOf([
  product(MERGED, '月まん', [sized('1個', 200), sized('特大', 300)]),
  product(GONE, 'Comet bar', [sized('1 bar', 180), sized('King size', 360)]),
]);
const after = catalogueOf([
  product('label:1', 'お月さままん', [sized('1個', 210), sized('特大', 320)], {
    formerIds: [MERGED],
  }),
]);

describe.each([
  ['was merged', '月まん', 'お月さままん 1個 210', 'お月さままん 特大 320'],
  ['has left', 'Comet bar', 'Comet bar 1 bar 180', 'Comet bar King size 360'],
])('a food that %s', (_, name, usual, large) => {
  let diary, offer, user;

  beforeEach(async () => {
    diary = await onboardedDiary();
    const { food, serving } = await shopper(diary, before).first(name);
    offer = { food, serving: { ...serving, portion: food.portions[1] } };
    user = shopper(diary, after);
  });

  test('stays a favourite until its star is taken away', async () => {
    await setFavourite(diary, offer.food, true);
    expect(await user.rows('', 'favourites')).toEqual([usual]);

    await setFavourite(diary, (await user.first('', 'favourites')).food, false);
    expect(await user.rows('', 'favourites')).toEqual([]);
  });

  test('stays a usual food, and is found by its name', async () => {
    await user.log(offer);

    expect(await user.parts()).toEqual([['usual', [large]]]);
    expect(await user.rows(large.split(' ')[0])).toEqual([large]);
  });

  test('keeps its barcode and its correction', async () => {
    await user.log(offer, CODE);
    expect(await user.rows(CODE)).toEqual([large]);

    const portion = { ...offer.serving.portion, kcal: 333 };
    await saveCorrection(diary, offer.food, { portion, correctedOn: TODAY });
    expect(await user.rows(CODE)).toEqual([large.replace(/\d+$/, '333')]);
  });
});

describe('a diary of format 2, which has only ids,', () => {
  function releasedDiary(more = '') {
    const file = sqliteFile();
    file.exec(`${diaryScript(2)}
      INSERT INTO favouriteFoods VALUES ('${MERGED}'), ('${GONE}');
      INSERT INTO foodBarcodes VALUES ('${CODE}', '${MERGED}'), ('${OTHER_CODE}', '${GONE}');
      ${more}`);
    return openDiary(file.connect());
  }

  async function expectAllKept(diary) {
    const user = shopper(diary, after);
    const [bar, bun] = ['Comet bar 1 bar 180', 'お月さままん 1個 210'];

    expect(await user.rows('', 'favourites')).toEqual([bar, bun, 'Stew 1 serving 200']);
    expect(await user.rows(CODE)).toEqual([bun]);
    expect(await user.rows(OTHER_CODE)).toEqual([bar]);
    expect(await user.rows('012345678905')).toEqual([bar]);
    expect(await user.rows('2000000000008')).toEqual(['Stew 1 serving 200']);
  }

  test('gets its foods from the catalogue that it came with', async () => {
    const outgoing = sqliteFile();
    outgoing.exec(`
      CREATE TABLE brands (number, name_ja, name_en);
      CREATE TABLE foods (id, brand, name_ja, name_en, publisher, as_of, portions);
      INSERT INTO brands VALUES (0, NULL, 'Orbit');
      INSERT INTO foods VALUES
        ('${GONE}', 0, NULL, 'Comet bar', 'usdaBranded', '2024-05', '[[null,"1 bar",40,180,3,9,22,null]]')`);
    const diary = await releasedDiary();

    await keepOutgoingFoods(diary, { open: async () => outgoing.connect('r') }, 'ja');

    await expectAllKept(diary);
    expect((await shopper(diary, after).first(OTHER_CODE)).food).toMatchObject({
      brand: 'Orbit',
      origin: { publisher: 'usdaBranded', asOf: '2024-05' },
      portions: [{ grams: 40, proteinG: 3, fatG: 9, carbG: 22 }],
    });
  });

  test('gets them from its entries on a new phone', async () => {
    const diary = await releasedDiary(`
      INSERT INTO foodEntries (date, timeMin, foodId, name, portionLabel, kcal, unit, quantity)
      VALUES ('2020-01-01', 600, '${GONE}', 'Comet bar', '1 bar', 180, 'portion', 1);
      WITH RECURSIVE later (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM later LIMIT 1000)
      INSERT INTO foodEntries (date, timeMin, name, portionLabel, kcal, unit, quantity)
      SELECT '2026-01-01', 600, 'Tea', '1 cup', 2, 'portion', 1 FROM later;`);

    await keepOutgoingFoods(diary, { open: async () => sqliteFile().connect() }, 'ja');

    await expectAllKept(diary);
  });
});

test('without a catalogue, bare kcal, own and usual foods, favourites and barcodes are offered', async () => {
  const diary = await onboardedDiary();
  const earlier = shopper(diary, before);
  await earlier.log(await earlier.first('月まん'), CODE);
  await setFavourite(diary, (await earlier.first('Comet bar')).food, true);
  await saveCustomFood(diary, { name: 'Stew', reading: '', portion: portionOf(200) });

  const user = shopper(diary, null);

  expect(await user.first('350')).toMatchObject({ kind: 'kcal', kcal: 350 });
  expect(await user.rows('stew')).toEqual(['Stew 1 serving 200']);
  expect(await user.rows('', 'favourites')).toEqual(['Comet bar 1 bar 180']);
  for (const query of ['', '月まん', CODE])
    expect(await user.rows(query)).toEqual(['月まん 1個 200']);
});
