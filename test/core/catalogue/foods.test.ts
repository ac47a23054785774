import { foodsById, searchFoods } from '../../../src/core/catalogue/store/foods';
import { currentIds } from '../../../src/core/catalogue/store/former-ids';
import { lacksServing } from '../../../src/core/foods/food';
import { catalogueFood as food, catalogueOf } from '../../support/catalogue';

const catalogue = catalogueOf([
  food('cracker', '月せんべい', {
    gloss: 'Tsuki rice cracker',
    formerIds: ['old-cracker'],
    origin: { publisher: 'brand', asOf: '2026-10', isDelisted: true },
    portions: [{ label: { ja: '100 g' }, grams: 100, kcal: 400 }],
  }),
  food('pretzel', 'プレッツェル', { products: ['ホシッツ'] }),
]);

test('an id that was merged leads to the food that took it over', async () => {
  const moved = await currentIds(catalogue, ['old-cracker', 'pretzel', 'gone']);

  expect([...moved]).toEqual([['old-cracker', 'cracker']]);
});

test('a Japanese name has its gloss in English alone', async () => {
  const [english] = await foodsById(catalogue, ['cracker'], 'en');
  const [japanese] = await foodsById(catalogue, ['cracker'], 'ja');

  expect(english).toMatchObject({ name: '月せんべい', gloss: 'Tsuki rice cracker' });
  expect(japanese.gloss).toBeUndefined();
});

test('a food says whether it is delisted, and whether only 100 g of it is known', async () => {
  const foods = await foodsById(catalogue, ['cracker', 'pretzel'], 'ja');

  expect(foods.map(({ origin }) => origin.isDelisted)).toEqual([true, undefined]);
  expect(foods.map(lacksServing)).toEqual([true, false]);
});

test('a stand-in carries the typed name, without its amount', async () => {
  const [standIn] = await searchFoods(catalogue, 'ホシッツ 2袋', { language: 'ja' });
  const [itself] = await searchFoods(catalogue, 'プレッツェル', { language: 'ja' });

  expect(standIn).toMatchObject({ id: 'pretzel', standsInFor: 'ホシッツ' });
  expect(itself.standsInFor).toBeUndefined();
});
