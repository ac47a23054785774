// Proposes what each column holds: by its heading, by the company that it keeps, or by its cells.
import { groupBy } from '../../numbers/group-by';
import { DECORATION, readTitle } from '../cells/day-text';
import { parseFigure } from '../cells/figure-text';
import { isDate, mayBeDate } from '../cells/time-text';
import { mealNamed, plain } from '../cells/words';
import { DERIVED, rankOf, type Heading } from './heading';
import { COLUMNS, comesIn, isTimed, MEANINGS, type Meaning } from './meanings';
import type { Column } from './reading';

/** A column while its meaning is being worked out. `texts` is a sample of its cells. */
export type Candidate = Column & Heading & { texts: string[] };

export const columnsOf = <Each extends Column>(columns: Each[], ...meanings: Meaning[]) =>
  columns.filter(({ meaning }) => meaning && meanings.includes(meaning));

/** Gives each meaning to the column whose heading names it best. */
function byHeading(columns: Candidate[]) {
  const byName = groupBy(columns, ({ name }) => name);
  const repeated = columns.filter(({ name }) => name && byName.get(name)?.[1]);
  const isSideBySide = repeated.some((column) => rankOf('date', column) < Infinity);
  // A heading that comes again, such as "kcal" after every meal, belongs to the meal before it.
  for (const column of repeated) column.meal ??= columns[columns.indexOf(column) - 1]?.meal;

  for (const meaning of MEANINGS) {
    const rank = (column: Candidate) => rankOf(meaning, column);
    const open = columns.filter((column) => !column.meaning && rank(column) < Infinity);

    for (const rivals of groupBy(open, ({ meal }) => isTimed(meaning) && meal).values()) {
      const best = rivals.reduce((a, b) => (rank(b) < rank(a) ? b : a));
      // Several weights may be several people's, and a meal may have several dishes.
      const mayRepeat = isSideBySide || meaning === 'weight' || meaning === 'bodyFat' || best.meal;
      const alike = rivals.filter((it) => it.shortName === best.shortName && it.unit === best.unit);
      for (const column of mayRepeat ? alike : [best]) column.meaning = meaning;
    }
  }
}

const OF_MEALS = /[朝夕間]食|[昼飯]|ごはん|ランチ|おやつ|breakfast|lunch|dinner|supper|snack/;
const OF_DEVICES = /^(lbm|visceral|bone|distance|duration|heartpoints)|距離|平均体重|averageweight/;
const OF_WORKOUTS = /^(distance|duration|elapsed)|距離|運動時間/;
const OF_LIFTING = /^(sets|reps|回数|(セット|レップ)数?)$/;
const ANY_LABEL = /^(title|name|description|type|category|名前|名称|種類|種別)$/;
const EATEN = /摂取|intake|eaten|consumed|food|in$/;

function mostly({ texts }: Candidate, is: (text: string) => unknown) {
  const first = texts.slice(0, 30);
  return first.filter(is).length / first.length >= 0.5;
}

const holdsDates = (column: Candidate) => isDate(column.texts[0] ?? '') || mostly(column, isDate);
const isMass = ({ unit }: Candidate) => comesIn('weight', unit);
const namesFoods = ({ meaning, name, texts }: Candidate) =>
  (meaning === 'name' || meaning === 'meal') && (!ANY_LABEL.test(name) || texts.some(mealNamed));

/** Some headings mean one thing or another by the company that they keep. */
function byCompany(column: Candidate, columns: Candidate[]): Meaning | null {
  const { meaning, name, meal, texts, unit = parseFigure(texts[0])?.unit } = column;
  const at = columns.indexOf(column);
  const [before, after] = [columns[at - 1]?.meaning, columns[at + 1]?.meaning];
  const isLabel = meaning === 'name' || meaning === 'meal';
  const has = (...meanings: Meaning[]) => columnsOf(columns, ...meanings).length > 0;
  const hasHeading = (pattern: RegExp) => columns.some((other) => pattern.test(other.name));

  if (!has('date') && (meaning === 'time' || holdsDates(column))) {
    // The names beneath an outline's dates would be taken for foods.
    return meaning === 'exercise' ? meaning : 'date';
  }
  // Morning and evening alone are two weigh-ins.
  if (meaning === 'name' && meal && !hasHeading(OF_MEALS)) {
    return mealNamed(meal) && !hasHeading(/体重|weight/) ? 'weight' : null;
  }
  // Beside a column for each meal, a day may have only its total.
  const isByMeal = columnsOf(columns, 'name', 'kcal').every((other) => other.meal);
  if (meaning === 'totalKcal' && isByMeal && hasHeading(OF_MEALS)) return 'kcal';
  // With no calories in the table, a name or a type is not a food's.
  if (isLabel && !has('kcal') && !texts.some(mealNamed)) {
    if (!has('weight', 'metric') && hasHeading(/^(value|数?値)$/)) return 'metric';
    if (/^(name|名前)$/.test(name) && (has('weight') || columns.some(isMass))) return 'person';
    if (name === 'period') return 'cycle';
  }

  // With no foods, a label may name a workout, and the time and calories after it are its own.
  const hasFoods = EATEN.test(name) || columns.some(namesFoods);
  const isSport = !hasFoods && !has('weight') && (after === 'minutes' || hasHeading(OF_WORKOUTS));
  const isOfWorkout = isSport && columnsOf(columns.slice(0, at), 'exercise').length > 0;
  const isLength = before === 'exercise' || (isOfWorkout && before !== 'date');
  if (isLabel && isSport && !has('exercise')) return 'exercise';
  if (isLabel && isOfWorkout) return null;
  if (meaning === 'time' && isLength && !has('minutes')) return 'minutes';
  if (meaning === 'kcal' && !hasFoods) {
    if ((isOfWorkout || before === 'minutes') && !has('burned')) return 'burned';
    if (before === 'exercise' || hasHeading(OF_DEVICES)) return null;
  }
  // Beside a weight, fat is the body's unless it stands among nutrients.
  if (meaning === 'fatG' && has('weight') && !has('bodyFat') && unit !== 'g') {
    if (unit || before === 'weight' || !has('kcal') || hasHeading(OF_DEVICES)) return 'bodyFat';
  }
  // Not read: a barbell's weight, and what may be a share of the energy, the body or a daily value.
  if (meaning === 'weight' && hasHeading(OF_LIFTING) && !/body|体重/.test(name)) return null;
  if (meaning === 'bodyFat' && name === 'fat' && hasHeading(/^carb/) && !has('carbG')) return null;
  if (meaning === 'water' && !unit && texts.every((text) => Number(text) < 100)) return null;
  return !unit && /^(ironMg|calciumMg|vitaminAUg|vitaminCMg)$/.test(meaning ?? '') ? null : meaning;
}

/** Whether the weight keeps leaping, and just where these labels change, as on a family's scale. */
function tellsPeopleApart({ texts: labels }: Candidate, columns: Candidate[]) {
  const kg = columnsOf(columns, 'weight')[0]?.texts.map(parseFloat) ?? [];
  const leaps = kg.map((each, at) => Math.abs(each - (kg[at - 1] ?? each)) > 4);
  const changes = labels.map((label, at) => label !== (labels[at - 1] ?? label));
  return leaps.filter(Boolean).length > 2 && leaps.join() === changes.join();
}

/** Words that are no weekdays, before whole numbers. */
const holdsFoods = (column: Candidate, next?: Candidate) =>
  next &&
  mostly(next, (text) => /^\d+(,\d{3})? ?(kcal|kj)?$/.test(plain(text))) &&
  mostly(column, (text) => /^\D*\p{L}{2}/u.test(plain(text).replace(DECORATION, '')));

/** @param mayGuess Whether figures may be taken with no word for them. Their unit is then asked. */
function byCells(column: Candidate, columns: Candidate[], mayGuess: boolean): Meaning | null {
  const { heading, name, texts, unit = parseFigure(texts[0])?.unit ?? 'kg' } = column;
  const has = (meaning: Meaning) => columnsOf(columns, meaning).length > 0;
  const [before, after] = [-1, 1].map((by) => columns[columns.indexOf(column) + by]);

  if (!has('date') && (holdsDates(column) || readTitle(heading)?.month)) return 'date';
  if (name === 'percent' && before?.meaning === 'weight' && !has('bodyFat')) return 'bodyFat';
  if (!mayGuess || DERIVED.test(heading)) return null;
  if (mostly(column, (text) => /^\D*\d\d?:\d\d/.test(text))) return has('date') ? 'time' : 'date';
  if (!has('meal') && mostly(column, mealNamed)) return 'meal';
  if (has('name')) return comesIn('kcal', unit) && !has('kcal') ? 'kcal' : null;
  if (!has('weight') && holdsFoods(column, after)) return 'name';
  if (!comesIn('weight', unit)) return unit === 'percent' && !has('bodyFat') ? 'bodyFat' : null;

  // A small figure beside a weight may as well be body fat, and a large whole one kcal.
  const fits = (kg = NaN) => kg >= (has('weight') ? 45 : 35) && kg < (kg % 1 === 0 ? 100 : 400);
  return mostly(column, (text) => fits(parseFigure(text)?.value)) ? 'weight' : null;
}

/** What shows only once the other columns are known. */
function byTheRest(column: Candidate, columns: Candidate[]): Meaning | null {
  const { meaning, texts } = column;
  const has = (other: Meaning) => columnsOf(columns, other).length > 0;
  if (!meaning) return !has('person') && tellsPeopleApart(column, columns) ? 'person' : null;
  if (meaning !== 'date' || !texts.some(isDate)) return meaning;

  const listsFoods = !has('name') && mostly(column, (text) => !mayBeDate(text));
  return listsFoods || texts.some(mealNamed) ? 'outline' : meaning;
}

/** Tells whether a heading named something that the diary records. */
export function guessMeanings(columns: Candidate[], isAlone: boolean) {
  byHeading(columns);
  for (const column of columns) column.meaning &&= byCompany(column, columns);

  const isNamed = columns.some(
    ({ meaning, meal }) => meaning && (COLUMNS[meaning].units[0] ?? meal ?? meaning === 'exercise'),
  );
  for (const column of columns) column.meaning ??= byCells(column, columns, isAlone && !isNamed);
  for (const column of columns) column.meaning = byTheRest(column, columns);
  return isNamed;
}
