import { DECORATION, readTitle } from '../cells/day-text';
import { parseFigure } from '../cells/figure-text';
import { isDate } from '../cells/time-text';
import { KILOGRAMS } from '../cells/units';
import { mealNamed, plain } from '../cells/words';
import { unitOf, type Candidate } from './candidates';
import { DERIVED, personIn } from './heading';
import type { Meaning } from './meanings';

/** A column with its place, and what else its table has. */
interface Context extends Candidate {
  next?: Candidate;
  /** How many columns have one of those meanings. */
  has: (...meanings: Meaning[]) => number;
  hasHeading: (pattern: RegExp) => boolean;
  /** How many places to the right of that meaning it stands. */
  after: (meaning: Meaning) => number;
  mostly: (test: (text: string) => unknown) => boolean;
}

type Rule = [from: Meaning | null, to: Meaning | null, when: (it: Context) => unknown];

const DEVICE_READING = /^(lbm|visceral|bone|distance|heartpoints)|距離|平均体重|averageweight/;
const EATEN = /摂取|intake|eaten|consumed|food|in$/;
const OF_LIFTING = /^(sets|reps|回数|(セット|レップ)数?)$/;
const ANY_LABEL = /^(title|name|description|type|category|名前|名称|種類|種別)$/;
const REAL_MEAL = /[朝夕間]食|[昼飯]|ごはん|ランチ|おやつ|breakfast|lunch|dinner|supper|snack/;
/** Apps give these as a share of a daily value, without saying so. */
const OFTEN_IN_PERCENT = ['ironMg', 'calciumMg', 'vitaminAUg', 'vitaminCMg'] as const;

const isClock = (text: string) => /^\D*\d\d?:\d\d/.test(text);
/** The times of a day may stand beneath its date. */
const holdsDates = (it: Context) =>
  !it.has('date') && it.mostly((text) => isClock(text) || isDate(text)) && it.texts.some(isDate);
const namesValue = (it: Context) =>
  !it.has('weight', 'kcal', 'metric') && it.hasHeading(/^(value|数?値)$/);
const isNoFood = (it: Context) => !it.has('name', 'meal') && !EATEN.test(it.name);
const isPlainKcal = (it: Context) => /^(calories?|カロリー)$/.test(it.name);
const isWeighed = (it: Context) =>
  it.after('weight') === 1 || (it.has('weight') && !it.has('kcal'));
const isTimeOfDay = (it: Context) => it.meal && !it.hasHeading(REAL_MEAL);
/** Morning and evening alone are two weigh-ins. */
const isWeighIn = (it: Context) =>
  isTimeOfDay(it) && !it.hasHeading(/体重|weight/) && mealNamed(it.meal ?? '');
const namesWorkout = (it: Context) =>
  ANY_LABEL.test(it.name) && it.hasHeading(/^(distance|duration)|距離/);
const isMass = (it: Context) => KILOGRAMS[unitOf(it) ?? 'kg'];
const lacksFat = (it: Context) => it.has('bodyFat') < Math.max(1, it.has('weight'));

/** Beside a weight, a small figure that nothing explains may as well be body fat. */
function holdsWeights(it: Context) {
  const least = it.about ? 20 : it.has('weight') && !unitOf(it) ? 45 : 35;
  const fits = (value = NaN) => value >= least && value <= 400;
  return !DERIVED.test(it.heading) && it.mostly((text) => fits(parseFigure(text)?.value));
}
const mayBeWeight = (it: Context) => !it.has('name', 'meal') && holdsWeights(it) && isMass(it);

/** Words that are no weekdays, before whole numbers. */
const holdsFoods = (it: Context) =>
  it.next?.texts[0] &&
  it.next.texts.every((text) => /^\d+(,\d{3})?\D*$/.test(text)) &&
  it.mostly((text) => !parseFigure(text) && /\p{L}{2}/u.test(plain(text).replace(DECORATION, '')));

/** Some names mean one thing or another by the company that they keep. */
export const BY_COMPANY: Rule[] = [
  ['time', 'date', (it) => !it.has('date')],
  [null, 'date', holdsDates],
  ['name', 'date', holdsDates],
  [null, 'date', (it) => !it.has('date') && readTitle(it.heading)?.month],
  [null, 'weight', (it) => it.about === 'weight' && !it.has('weight') && isMass(it)],
  [null, 'weight', (it) => it.about === 'weight' && personIn(it.heading) && mayBeWeight(it)],
  [null, 'bodyFat', (it) => it.about === 'bodyFat' && lacksFat(it) && !(it.unit && isMass(it))],
  ['name', 'weight', isWeighIn],
  ['name', null, isTimeOfDay],
  ['date', 'outline', (it) => it.has('kcal') && !it.has('name') && it.texts.some(mealNamed)],
  ['name', 'metric', namesValue],
  ['meal', 'metric', namesValue],
  ['name', 'person', (it) => /^(name|名前)$/.test(it.name) && it.has('weight') && !it.has('kcal')],
  ['meal', 'cycle', (it) => it.name === 'period' && !it.has('name') && !it.texts.some(mealNamed)],
  ['meal', null, (it) => namesWorkout(it) && !it.texts.some(mealNamed)],
  ['name', null, (it) => namesWorkout(it) && !it.has('meal')],
  [null, 'exercise', (it) => namesWorkout(it) && !it.has('name', 'meal', 'exercise')],
  ['kcal', null, (it) => isPlainKcal(it) && it.hasHeading(DEVICE_READING) && isNoFood(it)],
  ['fatG', 'fatMass', (it) => unitOf(it) && isMass(it)],
  ['fatG', 'bodyFat', (it) => lacksFat(it) && unitOf(it) === 'percent'],
  ['fatG', 'bodyFat', (it) => lacksFat(it) && !unitOf(it) && isWeighed(it)],
  ['time', 'minutes', (it) => !it.has('minutes') && it.after('exercise') > 0 && isNoFood(it)],
  ['kcal', 'burned', (it) => !it.has('burned') && it.after('minutes') > 0 && isNoFood(it)],
  // A barbell's weight, a share of the energy, and a share of the body.
  ['weight', null, (it) => it.hasHeading(OF_LIFTING) && !/body|体重/.test(it.name)],
  ['bodyFat', null, (it) => it.name === 'fat' && it.hasHeading(/^carb.*percent$/)],
  ['water', null, (it) => !unitOf(it) && it.mostly((text) => Number(text) < 100)],
  ...OFTEN_IN_PERCENT.map((key): Rule => [key, null, (it) => !it.unit]),
];

/** For a table whose headings name no figure. The user is asked before a guess becomes a figure. */
export const BY_CELLS: Rule[] = [
  [null, 'time', (it) => !it.has('time') && it.mostly(isClock)],
  [null, 'meal', (it) => !it.has('meal') && it.mostly(mealNamed)],
  [null, 'name', (it) => !it.has('name') && holdsFoods(it)],
  [null, 'bodyFat', (it) => !it.has('bodyFat') && unitOf(it) === 'percent'],
  [null, 'kcal', (it) => !it.has('kcal') && unitOf(it) === 'kcal'],
  [null, 'weight', mayBeWeight],
];

export function applyRules(rules: readonly Rule[], columns: readonly Candidate[]) {
  const at = (meaning: Meaning) => columns.findIndex((column) => column.meaning === meaning);

  const contextOf = (column: Candidate, index: number): Context => ({
    ...column,
    next: columns[index + 1],
    has: (...wanted) => columns.filter(({ meaning }) => meaning && wanted.includes(meaning)).length,
    hasHeading: (pattern) => columns.some(({ name, unit = '' }) => pattern.test(name + unit)),
    after: (meaning) => (at(meaning) < 0 ? NaN : index - at(meaning)),
    mostly(test) {
      const texts = column.texts.slice(0, 30);
      return texts.filter(test).length >= Math.max(1, texts.length / 2);
    },
  });

  for (const [from, to, when] of rules) {
    columns.forEach((column, index) => {
      if (column.meaning === from && when(contextOf(column, index))) column.meaning = to;
    });
  }
}

/** "kcal" after every meal is that meal's. */
export function pairMeals(columns: readonly Candidate[]) {
  const pairs = columns.flatMap(({ meaning, meal }, at) =>
    meaning === 'name' && meal ? { meal, next: columns[at + 1] } : [],
  );
  if (!pairs.every(({ next }) => next && /^(|kcal|calories|カロリー)$/.test(next.name))) return;

  for (const { meal, next = {} } of pairs) Object.assign(next, { meaning: 'kcal', meal });
}
