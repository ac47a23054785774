import Papa from 'papaparse';
import type { CycleMark } from '../cycles/cycle';
import { isBareKcal } from '../entries/bare-kcal';
import type { FoodEntry } from '../entries/food-entry';
import { amountIn } from '../entries/nutrient-total';
import { burnedKcal } from '../exercise/exercise';
import { kcalOf, type AmountUnit } from '../foods/serving';
import type { GoalHistory } from '../goals/goal';
import type { ColorGroup } from '../groups/color-group';
import type { Measure, MeasureEntry } from '../measures/measure';
import type { MemoIconName } from '../memos/memo';
import { roundTo } from '../numbers/numbers';
import {
  BASIC_NUTRIENTS,
  NUTRIENT_KEYS,
  NUTRIENTS,
  type NutrientKey,
} from '../nutrients/nutrients';
import { findPeriod, type Period } from '../periods/period';
import { guardText } from '../text/text-guard';
import type { CsvFile, Entries, Subject } from './subjects';

export interface ExportWords {
  /** With commas between them. They stop before the nutrients that the table names. */
  headings: Record<CsvFile, string>;
  eaten: (nutrient: string, unit: string) => string;
  perPortion: (nutrient: string, unit: string) => string;
  nutrientName: (key: NutrientKey) => string;
  measureName: (measure: Measure) => string;
  units: Record<AmountUnit, string>;
  slots: Record<MeasureEntry['slot'], string>;
  marks: Record<CycleMark['mark'], string>;
  yes: string;
  iconNames: Record<MemoIconName, string>;
  periodName: (period: Period | null) => string;
  time: (timeMin: number) => string;
}

export interface CsvContext {
  goals: GoalHistory;
  measures: readonly Measure[];
  periods: readonly Period[];
  groups: readonly ColorGroup[];
  words: ExportWords;
}

export type Cell = string | number | null | undefined;

/** These come last, so that a new nutrient moves no column that someone's formulas rely on. */
const FURTHER_NUTRIENTS = NUTRIENT_KEYS.filter((key) => !BASIC_NUTRIENTS.includes(key));

/** What was eaten comes first, to be added up. The portion follows, so that it can be read back. */
function foodCells(entry: FoodEntry, { periods, groups, words }: CsvContext): Cell[] {
  const { portion } = entry;
  const period = findPeriod(periods, entry.periodId);
  const group = groups.find(({ id }) => id === entry.groupId);

  function eaten(key: NutrientKey) {
    const amount = amountIn(entry, key);
    return amount && roundTo(amount, NUTRIENTS[key].decimals);
  }

  return [
    words.time(entry.timeMin),
    ...[words.periodName(period), group?.name ?? '', entry.name, entry.brand ?? ''].map(guardText),
    kcalOf(entry),
    ...BASIC_NUTRIENTS.map(eaten),
    entry.quantity,
    isBareKcal(entry) ? null : words.units[entry.unit],
    guardText(portion.label),
    portion.grams,
    portion.kcal,
    ...BASIC_NUTRIENTS.map((key) => portion[key]),
    period && `${words.time(period.startMin)}-${words.time(period.endMin)}`,
    ...FURTHER_NUTRIENTS.flatMap((key) => [eaten(key), portion[key]]),
  ];
}

/** What follows an entry's date, in the order of the headings. */
const CELLS: { [Kind in Subject]: (entry: Entries[Kind][number], context: CsvContext) => Cell[] } =
  {
    food: foodCells,
    exercise: (entry) => [
      guardText(entry.name),
      entry.minutes,
      burnedKcal(entry),
      entry.met,
      entry.weightUsedKg,
    ],
    body: ({ weightKg, bodyFatPct, slot }, { words }) => [weightKg, bodyFatPct, words.slots[slot]],
    measures({ measureId, value, secondValue, slot }, { measures, words }) {
      const measure = measures.find(({ id }) => id === measureId);
      const [name, unit] = measure ? [words.measureName(measure), measure.unit].map(guardText) : [];
      return [name, value, secondValue, unit, words.slots[slot]];
    },
    cycles: ({ mark }, { words }) => [words.marks[mark]],
    memos: ({ text, icons }, { words }) => [
      guardText(text),
      icons.map((icon) => words.iconNames[icon]).join(', '),
    ],
  };

/** Without the byte-order mark, Japanese Excel reads the file as Shift_JIS. */
export function csvHeader(file: CsvFile, words: ExportWords) {
  const headingsOf = (keys: readonly NutrientKey[], ...forms: ExportWords['eaten'][]) =>
    keys.flatMap((key) => forms.map((form) => form(words.nutrientName(key), NUTRIENTS[key].unit)));

  const nutrients: Partial<Record<CsvFile, string[]>> = {
    totals: headingsOf(NUTRIENT_KEYS, words.eaten),
    food: headingsOf(FURTHER_NUTRIENTS, words.eaten, words.perPortion),
  };
  return `\uFEFF${[words.headings[file], ...(nutrients[file] ?? [])].join(',')}\r\n`;
}

export const csvLines = (rows: Cell[][]) => (rows.length > 0 ? `${Papa.unparse(rows)}\r\n` : '');

export const csvRows = <Kind extends Subject>(
  subject: Kind,
  entries: readonly Entries[Kind][number][],
  context: CsvContext,
) => csvLines(entries.map((entry) => [entry.date, ...CELLS[subject](entry, context)]));
