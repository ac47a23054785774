import { helpingOf, intakeKcalOf } from '../../../src/core/entries/food-entry';
import { oneOf } from '../../../src/core/foods/serving';
import { helpingsOf } from '../../../src/core/offers/offer';
import { saveCorrection } from '../../../src/core/own-foods/store/corrections';
import { saveCustomFood } from '../../../src/core/own-foods/store/custom-foods';
import { saveFoodSet } from '../../../src/core/own-foods/store/food-sets';
import { readOwnFoods, removeCustomFood } from '../../../src/core/own-foods/store/own-foods';
import { portionOf, TODAY } from '../../support/examples';
import { shopper } from '../../support/shopper';
import { onboardedDiary } from '../../support/sqlite';

let diary, granola;

const own = () => readOwnFoods(diary, '1 serving');
const mealKcal = async () => intakeKcalOf((await own()).meals[0].record.helpings);
const oneHelping = (food) => helpingOf(food, oneOf(food.portions[0]));
const saveMeal = (...helpings) =>
  saveFoodSet(diary, { name: 'いつもの朝食', servings: null, helpings });

const saveGranola = (kcal, grams, id?) =>
  saveCustomFood(diary, { id, name: 'Granola', reading: '', portion: portionOf(kcal, { grams }) });

beforeEach(async () => {
  diary = await onboardedDiary();
  await saveGranola(200, 50);
  granola = oneHelping((await own()).custom[0].food);
});

test('a meal follows a corrected custom food, and keeps its last figures once it is deleted', async () => {
  await saveMeal({ ...granola, quantity: 2 });

  await saveGranola(220, 50, 1);
  expect(await mealKcal()).toBe(440);

  await removeCustomFood(diary, 1);
  expect(await mealKcal()).toBe(440);
});

test('grams of a food that loses its weight become the share that they were', async () => {
  await saveMeal({ ...granola, unit: 'gram', quantity: 25 });
  await saveGranola(300, null, 1);

  expect(await mealKcal()).toBe(150);
});

test('a meal follows through a dish, even one that was put into itself', async () => {
  const dish = { name: 'Parfait', servings: 2, helpings: [granola] };
  const id = await saveFoodSet(diary, dish);
  const parfait = oneHelping((await own()).dishes[0].food);
  await saveMeal(parfait);

  await saveGranola(300, 50, 1);
  expect(await mealKcal()).toBe(150);

  await saveFoodSet(diary, { ...dish, id, helpings: [granola, parfait] });
  expect(await mealKcal()).toBe(200);
});

test('a meal follows a product that was corrected from its label', async () => {
  const bun = {
    id: 'off:1',
    name: 'Bun',
    brand: null,
    source: 'bundled',
    origin: null,
    portions: [portionOf(250)],
  };
  await saveMeal(oneHelping(bun));
  await saveCorrection(diary, bun, { portion: portionOf(280), correctedOn: TODAY });

  expect(await mealKcal()).toBe(280);
});

test.each([
  ['いつもの朝食 半分', 0.5, 150],
  ['いつもの朝食 ×2', 2, 600],
  ['いつもの朝食 200g', null, 300],
  ['セット 2', 1, 300],
])('%s is the meal %s times over', async (query, times, kcal) => {
  const helpings = [granola, { ...granola, unit: 'gram', quantity: 25 }];
  await saveMeal(...helpings);
  await saveFoodSet(diary, { name: 'セット 2', servings: null, helpings });

  for (const shelf of ['all', 'mine']) {
    const offer = await shopper(diary, null).first(query, shelf);
    expect([offer.times, intakeKcalOf(helpingsOf(offer))]).toEqual([times, kcal]);
  }
});
