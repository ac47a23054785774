import { kcalHelping } from '../../../src/core/entries/bare-kcal';
import { bareHelping, intakeKcalOf } from '../../../src/core/entries/food-entry';
import { saveFoodEntry } from '../../../src/core/entries/food-entry-store';
import { helpingsOf } from '../../../src/core/offers/offer';
import { readOffers } from '../../../src/core/offers/offer-store';
import { findById } from '../../../src/core/offers/pantry-store';
import { deleteCustomFood, saveCustomFood } from '../../../src/core/own-foods/store/custom-foods';
import { setFavourite } from '../../../src/core/own-foods/store/favourites';
import {
  deleteFoodSet,
  readFoodSets,
  saveFoodSet,
} from '../../../src/core/own-foods/store/food-sets';
import { TIER } from '../../../src/core/search/ranking/rank';
import { addDays } from '../../../src/core/time/dates';
import { catalogueFood, catalogueOf, PORTION } from '../../support/catalogue';
import { foodEntryOf, portionOf, TODAY } from '../../support/examples';
import { lacking } from '../../support/lacking';
import { pantryOf } from '../../support/pantry';
import { onboardedDiary } from '../../support/sqlite';

const [BREAKFAST, LUNCH] = [1, 2];
const [TEA, MILK_TEA, LEMON_TEA] = ['mext:00001', 'mext:00002', 'mext:00003'];

const plate = { ...PORTION, grams: 100, label: { ja: '1皿', en: '1 plate' } };
const listed = (id, name, tier = TIER.everyday) =>
  catalogueFood(id, name, { name: { ja: name, en: name }, tier, portions: [plate] });

const catalogue = catalogueOf([
  listed(TEA, 'Tea', TIER.staple),
  listed(MILK_TEA, 'Milk tea'),
  listed(LEMON_TEA, 'Lemon tea'),
]);
let diary;

beforeEach(async () => {
  diary = await onboardedDiary();
});

const pantry = () => pantryOf(diary, catalogue, 'en');

const offers = async (request = {}) =>
  readOffers(await pantry(), {
    shelf: 'all',
    query: '',
    dayPeriod: { date: TODAY, periodId: BREAKFAST },
    ...request,
  });

/** Each row as `section: names kcal`. */
const rows = async (request?) =>
  (await offers(request)).flatMap(({ title = 'results', offers }) =>
    offers
      .map(helpingsOf)
      .map((helpings) => `${title}: ${helpings.map(({ name }) => name)} ${intakeKcalOf(helpings)}`),
  );

const eat = (foodId, daysAgo, rest = {}) =>
  saveFoodEntry(
    diary,
    foodEntryOf(100, {
      foodId,
      date: addDays(TODAY, -daysAgo),
      periodId: BREAKFAST,
      portion: portionOf(100, { label: '1 plate', grams: 100 }),
      ...rest,
    }),
  );

test('a period’s most eaten foods lead, each once, in the amount last used in that period', async () => {
  await eat(TEA, 5);
  await eat(TEA, 4, { unit: 'gram', quantity: 250 });
  await eat(MILK_TEA, 3);
  await eat(TEA, 2, { periodId: LUNCH, quantity: 3 });
  await eat(LEMON_TEA, 2, { periodId: LUNCH, quantity: 2 });

  expect(await rows()).toEqual(['usual: Tea 250', 'usual: Milk tea 100', 'recent: Lemon tea 200']);
  expect((await rows({ query: 'tea 50g' }))[0]).toBe('results: Tea 50');
});

test('the day before is offered whole, except where only a food will do', async () => {
  await eat(TEA, 1, { name: 'Tea' });
  await eat(MILK_TEA, 1, { name: 'Milk tea' });
  await eat(LEMON_TEA, 1, { periodId: LUNCH });

  expect((await rows())[0]).toBe('usual: Tea,Milk tea 200');
  expect(await rows({ isFoodsOnly: true })).toEqual((await rows()).slice(1));
});

test('a usual food has its present figures, and goes when it is deleted', async () => {
  const stew = { name: 'Stew', reading: '', portion: portionOf(200) };
  const id = await saveCustomFood(diary, stew);
  await eat(`custom:${id}`, 2, { portion: stew.portion, quantity: 2 });

  await saveCustomFood(diary, { ...stew, id, portion: portionOf(300) });
  expect((await rows())[0]).toBe('usual: Stew 600');

  await deleteCustomFood(diary, id);
  expect(await rows()).toEqual(['staples: Tea 100']);
});

test('an entry from no food is offered again, but bare kcal are not', async () => {
  await eat(null, 2, { name: 'Imported soup' });
  await eat(null, 2, kcalHelping(500, 'Party', '1 serving'));

  expect(await rows()).toEqual(['usual: Imported soup 100', 'staples: Tea 100']);
});

test.each([
  ['eaten', () => eat(LEMON_TEA, 2)],
  [
    'a favourite',
    async () => setFavourite(diary, (await findById(await pantry(), [LEMON_TEA]))[0], true),
  ],
])('a food rises in search once it is %s', async (_, prefer) => {
  const isAboveMilk = async () => /Lemon.*Milk/.test(`${await rows({ query: 'tea' })}`);
  expect(await isAboveMilk()).toBe(false);

  await prefer();
  expect(await isAboveMilk()).toBe(true);
});

test('a dish shares out its ingredients, knows only what all of them know, and survives Undo', async () => {
  const helpings = [
    portionOf(500, { proteinG: 30, fatG: 10 }),
    portionOf(200, { proteinG: 5 }),
  ].map((portion) => bareHelping(foodEntryOf(0, { portion, quantity: 2 })));
  const dish = { name: 'Hotpot', servings: 4, cookedGrams: null, helpings };
  const id = await saveFoodSet(diary, dish);

  const [{ serving }] = (await offers({ query: 'hotpot' })).flatMap((section) => section.offers);
  expect(serving.portion).toEqual(lacking('fatG', { kcal: 350, proteinG: 17.5, grams: null }));

  const undo = await deleteFoodSet(diary, id);
  expect(await readFoodSets(diary)).toEqual([]);
  await undo();
  expect(await readFoodSets(diary)).toEqual([{ ...dish, id }]);
});

test('grams of a dish go by its weight when cooked, and not by its ingredients’', async () => {
  const helpings = [bareHelping(foodEntryOf(0, { portion: portionOf(700, { grams: 200 }) }))];
  await saveFoodSet(diary, { name: 'Pasta', servings: 2, cookedGrams: 500, helpings });

  expect(await rows({ query: 'pasta 100g' })).toEqual(['results: Pasta 140']);
});
