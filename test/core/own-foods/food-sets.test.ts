import { helpingOf, intakeKcalOf } from '../../../src/core/entries/food-entry';
import { oneOf } from '../../../src/core/foods/serving';
import { saveCorrection } from '../../../src/core/own-foods/store/corrections';
import { saveCustomFood } from '../../../src/core/own-foods/store/custom-foods';
import { saveFoodSet } from '../../../src/core/own-foods/store/food-sets';
import { readOwnFoods, removeCustomFood } from '../../../src/core/own-foods/store/own-foods';
import { portionOf, TODAY } from '../../support/examples';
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
