/** @jest-environment ./test/catalogue/environment.js */
import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { findInputs } from '../../catalogue/build/inputs';
import { foodsOfList } from '../../catalogue/sources/list/foods-of-list';
import { readList } from '../../catalogue/sources/list/read-list';
import { summarizeDay } from '../../src/core/days/day';
import { kcalHelping } from '../../src/core/entries/bare-kcal';
import { DAILY_NUTRIENTS, DEFAULT_CHOICES } from '../../src/core/nutrition/choices';
import { PRESET_NAMES, withPreset } from '../../src/core/nutrition/presets';
import { allowanceOf, targetOf } from '../../src/core/nutrition/targets';
import { EVERYDAY_IDS } from '../../src/core/suggestions/everyday-foods';
import {
  everydayPlates,
  habitualPlates,
  menuPlates,
  usualHelping,
} from '../../src/core/suggestions/plates';
import { richestIn } from '../../src/core/suggestions/rich-foods';
import { roomOf } from '../../src/core/suggestions/room';
import { suggest } from '../../src/core/suggestions/suggest';
import { isVegetableDish } from '../../src/core/suggestions/vegetable-dish';
import { addDays } from '../../src/core/time/dates';
import { anyAdult, exerciseOf, GOAL, TODAY } from '../support/examples';
import { eatenDay } from '../support/nutrition';
import { scratchDir } from './fixtures';

let foods, everyday, store;
beforeAll(async () => {
  const list = await readList(findInputs(scratchDir()).listFiles);
  foods = foodsOfList(list).map((food) => ({
    ...food,
    name: food.name.ja,
    brand: food.brand?.name.ja ?? null,
  }));
  everyday = foods.filter(({ id }) => EVERYDAY_IDS.includes(id));
  store = foods.filter(({ brand }) => brand === 'セブン-イレブン');
}, 60_000);

test('the list has every food that everyday meals are made of, with every daily figure', () => {
  const whole = everyday.filter(({ portions }) =>
    DAILY_NUTRIENTS.every((key) => key in portions[0]),
  );

  expect(whole.map(({ id }) => id).sort()).toEqual(EVERYDAY_IDS.toSorted());
});

test('milk is among the everyday foods richest in calcium', () => {
  expect(richestIn('calciumMg', everyday).map(({ food }) => food.name)).toContain('牛乳');
});

function seededDiary(seed) {
  const some = (pool, minLength, maxLength) =>
    fc.array(
      fc.nat(pool.length - 1).map((index) => usualHelping(pool[index])),
      { minLength, maxLength },
    );
  const kinds = {
    empty: fc.constant([]),
    halfLogged: some(foods, 1, 3),
    veryLow: some(
      foods.filter(({ portions }) => portions[0].kcal < 80),
      1,
      4,
    ),
    convenienceStore: some(store, 2, 7),
    full: some(foods, 4, 9),
    bareKcal: some(foods, 0, 2).map((eaten) => [...eaten, kcalHelping(600, '外食', '')]),
  };
  const [kind, today] = Object.entries(kinds)[seed % Object.keys(kinds).length];

  const anyDiary = fc.record({
    today,
    past: some([...store, ...everyday], 60, 60),
    profile: anyAdult,
    dailyTargetKcal: fc.integer({ min: 1200, max: 3000 }),
    preset: fc.constantFrom(...PRESET_NAMES),
    minutes: fc.constantFrom(0, 45),
  });
  const [drawn] = fc.sample(fc.noBias(anyDiary), { seed, numRuns: 1 });
  const { profile, dailyTargetKcal, minutes } = drawn;

  return {
    eater: {
      profile,
      goals: [{ ...GOAL, dailyTargetKcal }],
      choices: withPreset(DEFAULT_CHOICES, drawn.preset),
    },
    day: eatenDay(TODAY, drawn.today, {
      exercises: [exerciseOf({ minutes, weightUsedKg: 60 })],
      isIncomplete: kind === 'halfLogged',
    }),
    past: drawn.past.map((helping, index) => ({
      ...helping,
      date: addDays(TODAY, -1 - (index % 20)),
      periodId: index % 3,
    })),
  };
}

/** A food that gives its carbohydrate and its 糖質 has thereby given its fibre. */
const figureOf = (portion, key) =>
  portion[key] ?? ((key === 'fibreG' && portion.carbG - portion.netCarbG) || 0);

const totalOf = (helpings, key) => sumBy(helpings, ({ portion }) => figureOf(portion, key));

/** What is wrong with eating the plate, worked out from the portions themselves. */
function faultsOf(plate, { gap }, { day, eater }) {
  const passed = DAILY_NUTRIENTS.filter((key) => {
    const max = targetOf(key, eater, allowanceOf(day, eater))?.max ?? Infinity;
    const [eaten, added] = [totalOf(day.foods, key), totalOf(plate, key)];
    // Amounts are judged as they are shown, to a tenth.
    const left = Math.max(0, max - eaten);
    return added > left + 0.05;
  });

  return [
    ...passed,
    summarizeDay({ ...day, foods: [...day.foods, ...plate] }, eater.goals).isOver && 'kcal',
    totalOf(plate, 'alcoholG') > 0 && 'a drink',
    gap && totalOf(plate, gap.key) === 0 && !plate.some(isVegetableDish) && 'no help',
  ].filter(Boolean);
}

test('over 200 diaries, no suggestion exceeds what is left, and each helps with a true gap', async () => {
  const [everydayOnes, storeOnes] = [
    everydayPlates(everyday),
    menuPlates(
      store.map((food) => ({ food, category: /サラダ$/.test(food.name) ? 'salads' : 'dishes' })),
    ),
  ];
  const answered = [0, 0, 0];
  const faults = [];

  for (const seed of range(200)) {
    const diary = seededDiary(seed);
    const { day, eater, past } = diary;

    for (const [source, candidates] of [everydayOnes, storeOnes, habitualPlates(past)].entries()) {
      const suggestions = await suggest(candidates, roomOf(day, eater), async () => undefined);
      const { plates, gap } = suggestions;
      const lacking =
        gap && targetOf(gap.key, eater, allowanceOf(day, eater)).min - totalOf(day.foods, gap.key);

      if (plates.length > 0) answered[source] += 1;
      if (gap && Math.abs(gap.amount - lacking) > 0.51) faults.push([seed, 'an untrue gap']);
      faults.push(
        ...plates.flatMap((plate) =>
          faultsOf(plate, suggestions, diary).map((fault) => [seed, plate[0].name, fault]),
        ),
      );
    }
  }

  expect(faults).toEqual([]);
  expect(Math.min(...answered)).toBeGreaterThan(140);
}, 60_000);
