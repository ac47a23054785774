import Papa from 'papaparse';
import { isBareKcal } from '../core/entries/bare-kcal';
import type { FoodEntry } from '../core/entries/food-entry';
import { burnedKcal } from '../core/exercise/exercise';
import type { Entries, Subject } from '../core/export/subjects';
import { nutrientsOf } from '../core/foods/serving';
import type { ColorGroup } from '../core/groups/color-group';
import { roundTo } from '../core/numbers/numbers';
import { NUTRIENT_KEYS } from '../core/nutrients/nutrients';
import { findPeriod, type Period } from '../core/periods/period';
import { guardText } from '../core/text/text-guard';
import { formatTime } from './format';
import { periodName } from './names';
import type { Messages } from './translations';

type Cell = string | number | null;

interface Context {
  periods: readonly Period[];
  groups: readonly ColorGroup[];
  t: Messages;
}

/** What was eaten comes first, to be added up. The portion follows, so that it can be read back. */
function foodCells(entry: FoodEntry, { periods, groups, t }: Context): Cell[] {
  const { portion } = entry;
  const period = findPeriod(periods, entry.periodId);
  const group = groups.find(({ id }) => id === entry.groupId);
  const eaten = nutrientsOf(entry);

  return [
    formatTime(entry.timeMin),
    ...[periodName(period, t), group?.name ?? '', entry.name, entry.brand ?? ''].map(guardText),
    eaten.kcal,
    ...NUTRIENT_KEYS.map((key) => eaten[key] && roundTo(eaten[key], 1)),
    entry.quantity,
    isBareKcal(entry) ? null : t.transfer.units[entry.unit],
    guardText(portion.label),
    portion.grams,
    portion.kcal,
    ...NUTRIENT_KEYS.map((key) => portion[key]),
    period && `${formatTime(period.startMin)}-${formatTime(period.endMin)}`,
  ];
}

/** What follows an entry's date, in the order of the headings in the messages. */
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
  memos: ({ text, icons }, { t }) => [
    guardText(text),
    icons.map((icon) => t.memo.iconNames[icon]).join(', '),
  ],
};

/** Without the byte-order mark, Japanese Excel reads the file as Shift_JIS. */
export const csvHeader = (subject: Subject, t: Messages) =>
  `\uFEFF${t.transfer.headings[subject]}\r\n`;

export function csvRows<Kind extends Subject>(
  subject: Kind,
  entries: readonly Entries[Kind][number][],
  context: Context,
) {
  const rows = entries.map((entry) => [entry.date, ...CELLS[subject](entry, context)]);
  return `${Papa.unparse(rows)}\r\n`;
}
