import fc from 'fast-check';
import { addDays } from '../../../src/core/time/dates';
import { exerciseOf, GAIN_GOAL, GOAL, TODAY } from '../../support/examples';
import { eatenOf } from '../../support/nutrition';

const KEYS = [
  'proteinG',
  'fatG',
  'carbG',
  'saltG',
  'alcoholG',
  'fibreG',
  'vegetablesG',
  'calciumMg',
  'ironMg',
];

/** Made-up figures in the order of `KEYS`. Those left off are unknown. */
const food = (name, kcal, ...figures) =>
  eatenOf(kcal, Object.fromEntries(figures.map((figure, at) => [KEYS[at], figure])), { name });

export const RICE = food('Rice', 234, 4, 0.5, 55, 0, 0, 2, 0, 5, 0.25);
export const RAMEN = food('Ramen', 500, 20, 15, 70, 8.45, 0, 4, 30, 60, 1.5);
export const BEER = food('Beer', 137, 1, 0, 11, 0, 13, 0, 0, 10, 0);
const SALAD = food('Salad', 60, 3, 2, 8, 0.25, 0, 5, 180, 170, 3);

const AT_HOME = [
  RICE,
  SALAD,
  food('Salmon', 180, 24, 9, 0, 0.5, 0, 0, 0, 15, 0.5),
  food('Stew', 330, 16, 12, 38, 1.5, 0, 6, 150, 140, 2),
  food('Cutlet', 520, 25, 38, 18, 1, 0, 1, 20, 20, 1),
  food('Tofu', 110, 10, 7, 2, 0, 0, 1, 0, 140, 2),
  food('Greens', 30, 3, 0, 4, 0.5, 0, 3, 90, 150, 2.5),
  food('Yoghurt', 60, 4, 3, 5, 0, 0, 0, 0, 120, 0),
  food('Egg', 75, 6, 5, 0, 0.25, 0, 0, 0, 25, 1),
  food('Apple', 110, 0, 0, 28, 0, 0, 3, 0, 5, 0),
  food('Soup', 40, 3, 1, 4, 1.5, 0, 1, 30, 30, 0.5),
];
const FROM_A_STORE = [
  food('Rice ball', 190, 4, 2, 39, 1.25, 0),
  food('Lunch box', 720, 26, 24, 98, 3.75, 0),
  food('Sandwich', 310, 11, 17, 28, 1.5, 0),
];
const BARE_KCAL = { ...food('Eating out', 600), foodId: 'kcal' };

const helpings = (foods, minLength, maxLength) =>
  fc.array(fc.constantFrom(...foods), { minLength, maxLength, size: 'max' });

const EATING = {
  empty: fc.constant([]),
  halfLogged: helpings([...AT_HOME, RAMEN], 0, 4),
  veryLow: helpings([RICE, SALAD], 1, 3),
  allFromAStore: helpings(FROM_A_STORE, 3, 5),
  atHome: helpings(AT_HOME, 7, 12),
  varied: fc.shuffledSubarray(AT_HOME, { minLength: 9 }),
  withinEveryTarget: fc.constant([0, 0, 1, 1, 2, 3, 5, 6, 7, 9].map((index) => AT_HOME[index])),
  drinking: helpings([RAMEN, BEER, BEER, RICE], 4, 7),
  anything: helpings([...AT_HOME, ...FROM_A_STORE, RAMEN, BEER, BARE_KCAL], 0, 10),
};

export const logOf = (date, foods, rest = {}) => ({
  date,
  foods,
  exercises: [],
  body: null,
  measures: [],
  memo: null,
  isIncomplete: false,
  ...rest,
});

/** Two weeks, today and tomorrow. */
function diaryOf(kind, seed) {
  const chance = fc.nat(9);
  const day = fc.record({ foods: EATING[kind], walk: chance, weigh: chance, mark: chance });
  const isEmpty = kind === 'empty';

  const logs = fc.sample(day, { seed, numRuns: 16, unbiased: true }).map((each, index) =>
    logOf(addDays(TODAY, index - 14), each.foods, {
      exercises: !isEmpty && each.walk < seed % 4 ? [exerciseOf({ weightUsedKg: 60 })] : [],
      body: !isEmpty && each.weigh < seed % 7 ? { weightKg: 60 } : null,
      isIncomplete: each.mark < (kind === 'halfLogged' ? 5 : seed % 2),
    }),
  );
  return { logs, goal: seed % 5 === 0 ? GAIN_GOAL : GOAL };
}

const KINDS = Object.keys(EATING);

export const seededDiaries = (count) =>
  Array.from({ length: count }, (_, seed) => diaryOf(KINDS[seed % KINDS.length], seed));
