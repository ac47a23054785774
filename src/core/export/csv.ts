import Papa from 'papaparse';
import { isBareKcal } from '../entries/bare-kcal';
import type { FoodEntry } from '../entries/food-entry';
import { burnedKcal } from '../exercise/exercise';
import { kcalOf, nutrientIn, type AmountUnit } from '../foods/serving';
import type { ColorGroup } from '../groups/color-group';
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
import type { Entries, Subject } from './subjects';

export interface ExportWords {
  /** With commas between them. Those of food stop before the further nutrients. */
  headings: Record<Subject, string>;
  /** Over what was eaten of a further nutrient, and over what one portion holds. */
  nutrientHeadings: (key: NutrientKey) => string;
  units: Record<AmountUnit, string>;
  iconNames: Record<MemoIconName, string>;
  periodName: (period: Period | null) => string;
  time: (timeMin: number) => string;
}

interface Context {
  periods: readonly Period[];
  groups: readonly ColorGroup[];
  words: ExportWords;
}

type Cell = string | number | null | undefined;

/** These come last, so that a new nutrient moves no column that someone's formulas rely on. */
const FURTHER_NUTRIENTS = NUTRIENT_KEYS.filter((key) => !BASIC_NUTRIENTS.includes(key));

/** What was eaten comes first, to be added up. The portion follows, so that it can be read back. */
function foodCells(entry: FoodEntry, { periods, groups, words }: Context): Cell[] {
  const { portion } = entry;
  const period = findPeriod(periods, entry.periodId);
  const group = groups.find(({ id }) => id === entry.groupId);

  function eaten(key: NutrientKey) {
    const amount = nutrientIn(entry, key);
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
const CELLS: { [Kind in Subject]: (entry: Entries[Kind][number], context: Context) => Cell[] } = {
  food: foodCells,
  exercise: (entry) => [
    guardText(entry.name),
    entry.minutes,
    burnedKcal(entry),
    entry.met,
    entry.weightUsedKg,
  ],
  body: ({ weightKg, bodyFatPct }) => [weightKg, bodyFatPct],
  memos: ({ text, icons }, { words }) => [
    guardText(text),
    icons.map((icon) => words.iconNames[icon]).join(', '),
  ],
};

/** Without the byte-order mark, Japanese Excel reads the file as Shift_JIS. */
export function csvHeader(subject: Subject, words: ExportWords) {
  const further = subject === 'food' ? FURTHER_NUTRIENTS.map(words.nutrientHeadings) : [];
  return `\uFEFF${[words.headings[subject], ...further].join(',')}\r\n`;
}

export function csvRows<Kind extends Subject>(
  subject: Kind,
  entries: readonly Entries[Kind][number][],
  context: Context,
) {
  const rows = entries.map((entry) => [entry.date, ...CELLS[subject](entry, context)]);
  return `${Papa.unparse(rows)}\r\n`;
}
