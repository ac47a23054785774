// One line may hold several plain rows: one for each meal, person, month or table side by side.
import { memoize } from 'es-toolkit/function/memoize';
import { BUILT_IN_MEASURE_IDS, BUILT_IN_MEASURES } from '../../measures/measure';
import { groupBy } from '../../numbers/group-by';
import { unguardText } from '../../text/text-guard';
import { readTitle } from '../cells/day-text';
import { parseFigure, unitNamed } from '../cells/figure-text';
import { mayBeDate } from '../cells/time-text';
import { mealNamed, plain } from '../cells/words';
import { columnsOf } from '../reading/columns';
import { meaningIn, personIn } from '../reading/heading';
import { comesIn, isTimed, type Meaning } from '../reading/meanings';
import type { Column } from '../reading/reading';
import { filled } from '../sheet/sheet';
import { textOf, type Cells } from './row';

/** Whose each column is. Two weights for one time of day are two people's, unless each is a month's. */
export function ownersOf(columns: Column[]) {
  const weights = columnsOf(columns, 'weight').filter((it) => !readTitle(it.heading)?.isPlain);
  if (new Set(weights.map(({ meal }) => meal)).size === weights.length) return [];

  const names = new Set(weights.map(({ heading }) => personIn(heading)));
  if (names.size === 1 && columnsOf(columns, 'date').length > 1) return [];
  let owner: string | undefined;

  return columns.map(({ meaning, heading }, index) => {
    const named = names.size > 1 && names.has(personIn(heading)) && personIn(heading);
    if (meaning === 'weight') owner = named || `${heading} #${index + 1}`.trim();
    return meaning === 'weight' || meaning === 'bodyFat' ? named || owner : undefined;
  });
}

const SHARED = ['date', 'outline', 'year', 'month', 'person', 'deleted'] as const;

type Placed = Column & { meaning: Meaning; index: number };

/** Each meal has a part, and a column that comes again starts a new one, with the date to its left. */
export function partsOf(table: Column[], isTaken: (index: number) => boolean) {
  const runs: Placed[][] = [];

  for (const [index, { meaning, heading, unit, ...column }] of table.entries()) {
    if (!meaning || !isTaken(index)) continue;

    const meal = isTimed(meaning) ? column.meal : undefined;
    if (!runs.at(-1)?.every((it) => it.meaning !== meaning || it.meal !== meal)) runs.push([]);
    runs.at(-1)?.push({ meaning, heading, unit, meal, index });
  }

  return runs.flatMap((run, nth) => {
    const shared = columnsOf(runs.slice(0, nth + 1).flat(), ...SHARED);

    return [...groupBy(run, ({ meal }) => meal)].map(([meal, all]) => {
      const own = all.filter((column) => !shared.includes(column));
      const end = Number(all.at(-1)?.index) + 1;
      return { meal, own, columns: [...shared, ...own], end, width: table.length };
    });
  });
}

export type Part = ReturnType<typeof partsOf>[number];

const METRICS = ['weight', 'bodyFat', ...BUILT_IN_MEASURE_IDS] as const;
const metricIn = memoize((text: string) => meaningIn(text, METRICS));

/** What some cells hold differs by the line: in an outline, or by a unit, a metric or "Exercise". */
function relabelled(cells: Cells): Cells {
  const { metric, amount, weight, name, kcal, slot, outline } = cells;
  const unit = cells.unit && unitNamed(plain(cells.unit.text));

  if (outline) {
    const isDay = name ? /\p{Nd}/u.test(outline.text) : !kcal || mayBeDate(outline.text);
    const isMeal = mealNamed(outline.text) ?? (name && !isDay);
    cells[isMeal ? 'meal' : isDay ? 'date' : 'name'] ??= outline;
  }
  if (metric && amount) {
    const named = metricIn(metric.text);
    const figure = { ...amount, heading: metric.text, unit: undefined };
    // In the diary's own export, any other name is that of a measure that the user made.
    const id = BUILT_IN_MEASURE_IDS.find((each) => each === named);
    const isBuiltIn = id && BUILT_IN_MEASURES[id].unit === textOf(cells.unit);
    if (slot && !isBuiltIn) return { ...cells, ownMeasure: figure };

    const ofColumn = named === 'weight' ? amount.unit : undefined;
    return named ? { ...cells, [named]: { ...figure, unit: unit ?? ofColumn } } : cells;
  }
  if (/^(exercise|運動)$/i.test(textOf(cells.meal)) && !cells.periodRange) {
    const minutes = amount && unit && { ...amount, unit };
    return { exercise: name, burned: kcal, minutes, ...cells, name: undefined, kcal: undefined };
  }
  // A meal's column holds its foods, or else its kcal.
  if (name?.meal && !kcal && parseFigure(name.text)) return { ...cells, kcal: name, name: kcal };
  if (kcal && unit === 'kj') return { ...cells, kcal: { ...kcal, unit }, unit: undefined };
  return weight && comesIn('weight', unit) ? { ...cells, weight: { ...weight, unit } } : cells;
}

export function cellsIn(texts: string[], { columns, width }: Part) {
  const cells: Cells = {};
  for (const { meaning, index, heading, unit, meal } of columns) {
    // Libra and people leave a closing remark unquoted, so a separator inside it makes more cells.
    const remark = meaning === 'memo' && index === width - 1 && filled(texts.slice(index));
    const text = unguardText(remark ? remark.join(', ') : (texts[index]?.trim() ?? ''));
    cells[meaning] = { meaning, index, heading, unit, meal, text };
  }
  return relabelled(cells);
}
