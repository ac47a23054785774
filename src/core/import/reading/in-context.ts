import { readTitle } from '../cells/day-text';
import { parseFigure } from '../cells/figure-text';
import { isDate } from '../cells/time-text';
import { KILOGRAMS } from '../cells/units';
import { mealNamed } from '../cells/words';
import { DERIVED, personIn } from './heading';
import type { Meaning } from './meanings';
import { unitOfCells, type Candidate } from './name-columns';

/** A column with its place, and what else its table has. */
interface Context extends Candidate {
  has: (...meanings: Meaning[]) => boolean;
  hasHeading: (pattern: RegExp) => boolean;
  /** How many places to the right of that meaning it stands. */
  after: (meaning: Meaning) => number;
  mostly: (test: (text: string) => unknown) => boolean;
}

type Rule = [from: Meaning | null, to: Meaning | null, when: (it: Context) => unknown];

const DEVICE_READING = /^(lbm|visceral|bone|distance|heartpoints)|距離|平均体重|averageweight/;
const EATEN = /摂取|intake|eaten|consumed|food|in$/;

const unitOf = (it: Context) => it.unit ?? unitOfCells(it);
const holdsDates = (it: Context) => !it.has('date') && it.mostly(isDate);
const namesValue = (it: Context) =>
  !it.has('weight', 'kcal', 'metric') && it.hasHeading(/^(value|数?値)$/);
const isNoFood = (it: Context) => !it.has('name', 'meal') && !EATEN.test(it.name);
const isPlainKcal = (it: Context) => /^(calories?|カロリー)$/.test(it.name);
const isWeighed = (it: Context) =>
  it.after('weight') === 1 || (it.has('weight') && !it.has('kcal'));

const isBodyWeight = (text: string) => {
  const value = Number(parseFigure(text)?.value);
  return value >= 35 && value <= 400;
};
const mayBeWeight = (it: Context) =>
  !DERIVED.test(it.heading) &&
  KILOGRAMS[unitOf(it) ?? 'kg'] &&
  !it.has('name', 'meal') &&
  it.mostly(isBodyWeight);
const isAnothers = (it: Context) => /体重|weight/.test(it.looseName ?? '') && personIn(it.heading);

/** Some names mean one thing or another by the company that they keep. */
export const BY_COMPANY: Rule[] = [
  ['time', 'date', (it) => !it.has('date')],
  [null, 'date', holdsDates],
  ['name', 'date', holdsDates],
  [null, 'date', (it) => !it.has('date') && readTitle(it.heading)?.month],
  ['date', 'outline', (it) => it.has('kcal') && !it.has('name') && it.texts.some(mealNamed)],
  ['name', 'metric', namesValue],
  ['meal', 'metric', namesValue],
  ['name', 'person', (it) => /^(name|名前)$/.test(it.name) && it.has('weight') && !it.has('kcal')],
  ['meal', 'cycle', (it) => it.name === 'period' && !it.has('name') && !it.texts.some(mealNamed)],
  ['kcal', null, (it) => isPlainKcal(it) && it.hasHeading(DEVICE_READING) && isNoFood(it)],
  ['fatG', 'fatMass', (it) => KILOGRAMS[unitOf(it) ?? 'g']],
  ['fatG', 'bodyFat', (it) => !it.has('bodyFat') && unitOf(it) === 'percent'],
  ['fatG', 'bodyFat', (it) => !it.has('bodyFat') && !unitOf(it) && isWeighed(it)],
  ['time', 'minutes', (it) => !it.has('minutes') && it.after('exercise') > 0 && isNoFood(it)],
  ['kcal', 'burned', (it) => !it.has('burned') && it.after('minutes') > 0 && isNoFood(it)],
  [null, 'weight', (it) => it.has('weight') && isAnothers(it) && mayBeWeight(it)],
  // A barbell's weight, a share of the energy, and a share of the body.
  ['weight', null, (it) => it.hasHeading(/^(sets|reps)$/) && !/body|体重/.test(it.name)],
  ['bodyFat', null, (it) => it.name === 'fat' && it.hasHeading(/^carb.*percent$/)],
  ['water', null, (it) => !unitOf(it) && it.mostly((text) => Number(text) < 100)],
];

/** For a table whose headings name no figure. The user is asked before a guess becomes a weight. */
export const BY_CELLS: Rule[] = [
  [null, 'time', (it) => !it.has('time') && it.mostly((text) => /^\D*\d\d?:\d\d/.test(text))],
  [null, 'meal', (it) => !it.has('meal') && it.mostly(mealNamed)],
  [null, 'bodyFat', (it) => !it.has('bodyFat') && unitOf(it) === 'percent'],
  [null, 'kcal', (it) => !it.has('kcal') && unitOf(it) === 'kcal'],
  [null, 'weight', mayBeWeight],
];

export function applyRules(rules: readonly Rule[], columns: readonly Candidate[]) {
  const at = (meaning: Meaning) => columns.findIndex((column) => column.meaning === meaning);

  const contextOf = (column: Candidate): Context => ({
    ...column,
    has: (...meanings) => meanings.some((meaning) => at(meaning) >= 0),
    hasHeading: (pattern) => columns.some(({ name, unit = '' }) => pattern.test(name + unit)),
    after: (meaning) => (at(meaning) < 0 ? NaN : columns.indexOf(column) - at(meaning)),
    mostly: (test) => column.texts.filter(test).length > column.texts.length / 2,
  });

  for (const [from, to, when] of rules) {
    for (const column of columns) {
      if (column.meaning === from && when(contextOf(column))) column.meaning = to;
    }
  }
}

const REAL_MEAL = /[朝夕間]食|[昼飯]|ごはん|ランチ|おやつ|break|lunch|din|supper|snack/;

/** Morning and evening alone are two weigh-ins. "kcal" after every meal is that meal's. */
export function readMealColumns(columns: readonly Candidate[]) {
  const meals = columns.filter(({ meaning, meal }) => meaning === 'name' && meal);
  const nextTo = (meal: Candidate) => columns[columns.indexOf(meal) + 1];
  const isPaired = meals.every((meal) =>
    /^(|kcal|calories|カロリー)$/.test(nextTo(meal)?.name ?? '-'),
  );
  const isFood = meals.some(({ name }) => REAL_MEAL.test(name));
  const hasWeight = columns.some(({ meaning }) => meaning === 'weight');

  for (const column of meals) {
    if (!isFood) column.meaning = !hasWeight && mealNamed(column.meal ?? '') ? 'weight' : null;
    else if (isPaired) Object.assign(nextTo(column) ?? {}, { meaning: 'kcal', meal: column.meal });
  }
}
