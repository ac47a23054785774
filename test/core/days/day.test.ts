import { summarizeDay } from '../../../src/core/days/day';
import { summarizeRange } from '../../../src/core/days/range-summary';
import { burnedKcal } from '../../../src/core/exercise/exercise';
import { nutrientsOf } from '../../../src/core/foods/serving';
import { totalNutrient } from '../../../src/core/nutrients/nutrients';
import { exerciseOf, foodEntryOf, GOAL, portionOf, TODAY } from '../../support/examples';

const WALK = exerciseOf({ weightUsedKg: 60 });

const dayOf = (kcals, rest = {}) =>
  summarizeDay(
    {
      date: TODAY,
      foods: kcals.map((kcal) => foodEntryOf(kcal)),
      exercises: [],
      body: null,
      isIncomplete: false,
      ...rest,
    },
    [GOAL],
  );

test('30 minutes at 4 MET and 60 kg burn 126 kcal', () => {
  expect(burnedKcal(WALK)).toBe(126);
});

test('net is intake less exercise, and remaining is target less net', () => {
  expect(dayOf([1000, 500], { exercises: [WALK] })).toMatchObject({
    intakeKcal: 1500,
    netKcal: 1374,
    remainingKcal: 46,
    status: 'within',
  });
});

test.each([
  [[], 'unlogged'],
  [[0], 'within'],
  [[1420], 'within'],
  [[1421], 'over'],
])('a day of %j kcal against 1,420 is %s', (kcals, status) => {
  expect(dayOf(kcals).status).toBe(status);
});

test('a total is the sum of the whole kcal that its rows show', () => {
  expect(dayOf([10.4, 10.4, 10.4]).intakeKcal).toBe(30);
});

test('portions and grams scale alike, and the unknown stays unknown', () => {
  const portion = portionOf(234, { grams: 150, proteinG: 4, saltG: 0 });
  const half = { kcal: 117, proteinG: 2, fatG: null, carbG: null, saltG: 0 };

  expect(nutrientsOf({ portion, unit: 'portion', quantity: 0.5 })).toEqual(half);
  expect(nutrientsOf({ portion, unit: 'gram', quantity: 75 })).toEqual(half);
});

test('a nutrient total tells unknown, partly known and zero apart', () => {
  const foods = [portionOf(1, { fatG: 3, saltG: 0 }), portionOf(1, { saltG: 0 })];

  expect(totalNutrient(foods, 'proteinG')).toEqual({ grams: null, isPartial: false });
  expect(totalNutrient(foods, 'fatG')).toEqual({ grams: 3, isPartial: true });
  expect(totalNutrient(foods, 'saltG')).toEqual({ grams: 0, isPartial: false });
});

test('averages leave out unlogged and incomplete days, today and days to come', () => {
  const days = [
    dayOf([1000], { date: '2027-01-03', body: { weightKg: 60.1 } }),
    dayOf([], { date: '2027-01-04', exercises: [WALK] }),
    dayOf([300], { date: '2027-01-05', isIncomplete: true }),
    dayOf([2000], { date: '2027-01-06' }),
    dayOf([100], { date: TODAY, body: { weightKg: 59.8 } }),
    dayOf([100], { date: '2027-01-08' }),
  ];

  expect(summarizeRange(days, TODAY)).toEqual({
    countedDays: 2,
    daysWithinTarget: 1,
    averageIntakeKcal: 1500,
    weightChangeKg: -0.3,
  });
  expect(summarizeRange(days.slice(4), TODAY)).toMatchObject({
    averageIntakeKcal: null,
    weightChangeKg: null,
  });
});
