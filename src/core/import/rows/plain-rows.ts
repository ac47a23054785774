// Rewrites the ways in which a line holds more than its headings say, so that no subject knows them.
import { BUILT_IN_MEASURE_IDS, BUILT_IN_MEASURES } from '../../measures/measure';
import { parseFigure } from '../cells/figure-text';
import { KILOGRAMS, unitNamed } from '../cells/units';
import { isBlank, plain, remembering } from '../cells/words';
import { rankOf, readHeading } from '../reading/heading';
import { filled } from '../sheet/sheet';
import type { DatedLine } from './date-lines';
import { cellsIn, textsIn } from './layouts';
import { figureOf, NAME_MAX_LENGTH, textOf, type Cell, type Cells, type Row } from './row';

const METRICS = ['weight', 'bodyFat', ...BUILT_IN_MEASURE_IDS] as const;

const metricNamed = remembering((text) =>
  METRICS.find((meaning) => rankOf(meaning, readHeading(text)) < Infinity),
);

/** Some cells say what another holds: a unit, the name of a measurement, or Lose It's "Exercise". */
function relabelled(cells: Cells): Cells {
  const { metric, amount, weight, name, kcal, slot } = cells;
  const unit = cells.unit && unitNamed(plain(cells.unit.text));

  if (metric && amount) {
    const named = metricNamed(metric.text);
    const figure = { ...amount, heading: metric.text, unit: undefined };
    // In the diary's own export, any other name is that of a measure that the user made.
    const isBuiltIn = BUILT_IN_MEASURE_IDS.some(
      (id) => id === named && BUILT_IN_MEASURES[id].unit === textOf(cells.unit),
    );
    if (slot && !isBuiltIn) return { ...cells, ownMeasure: figure };

    const ofColumn = named === 'weight' ? amount.unit : undefined;
    return named ? { ...cells, [named]: { ...figure, unit: unit ?? ofColumn } } : cells;
  }
  if (/^(exercise|運動)$/i.test(textOf(cells.meal)) && !cells.periodRange) {
    const minutes = amount && unit && { ...amount, unit };
    return { exercise: name, burned: kcal, minutes, ...cells, name: undefined, kcal: undefined };
  }
  if (kcal && unit === 'kj') return { ...cells, kcal: { ...kcal, unit }, unit: undefined };
  return weight && unit && KILOGRAMS[unit] ? { ...cells, weight: { ...weight, unit } } : cells;
}

const AFTER_KCAL = /(?<=(?:cal|ｃａｌ|カロリー)[)）]?)[\s,、・+/]+/i;
const NAME_AND_KCAL =
  /^(.*?)[\s(（:：]*([\d０-９][\d０-９,.]*)\s*(?:kcal|ｋｃａｌ|cal|キロカロリー)[)）]?$/is;

/** The parts of a cell such as `トースト 300kcal、卵(80kcal)`. */
export function itemsIn(cell: Cell): Cells[] {
  if (cell.text.length > NAME_MAX_LENGTH) return [{ name: cell }];

  return filled(cell.text.split(AFTER_KCAL)).map((item) => {
    const [, name = item, kcal = ''] = NAME_AND_KCAL.exec(item) ?? [];
    return { name: { ...cell, text: name }, kcal: { ...cell, text: kcal } };
  });
}

/** A meal's cell holds its kcal, its foods with the kcal next door, or its foods with their kcal. */
function dishesOf({ name, ...others }: Cells): Cells[] {
  if (!name) return [others];

  const hasKcal = !isBlank(textOf(others.kcal));
  const kcal = hasKcal ? { ...name, ...others.kcal, heading: name.heading } : name;
  if (isBlank(name.text) || parseFigure(name.text)) return [{ ...others, kcal }];
  return hasKcal ? [{ name, ...others }] : [others, ...itemsIn(name)];
}

/** The line's own row, and one for each time of day and each dish that it has columns for. */
export function rowsOf(line: DatedLine, decimalMark: string, skip: Row['skip']) {
  const { source, layout } = line;
  const texts = textsIn(source, layout);
  const row = { ...line, decimalMark, skip, cells: relabelled(cellsIn(texts, layout.columns)) };
  const meals = layout.meals.flatMap((columns) => {
    const meal = { ...row, timeMin: null, meal: columns[0]?.meal ?? '' };
    return dishesOf(cellsIn(texts, columns)).map((cells): Row => ({ ...meal, cells }));
  });

  // Where no meal has kcal of its own, the day's total stands for them all.
  if (meals.some((meal) => figureOf(meal, 'kcal'))) row.cells.name = row.cells.kcal = undefined;
  else {
    const text = filled(meals.map(({ cells }) => textOf(cells.name))).join(' / ');
    if (text && !textOf(row.cells.name)) row.cells.name = { heading: '', text };
    for (const { cells } of meals) cells.name = undefined;
  }
  return [row, ...meals];
}
