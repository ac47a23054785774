import { parseFigure } from '../cells/figure-text';
import type { Unit } from '../cells/units';
import type { Answers, Question, WeightUnit } from '../outcomes';
import { bodyUnitIn, unitIn, type Column } from './heading';
import { metricOf } from './metrics';
import { cellAt, type Line, type Table } from './tables';

const MAX_STONES = 47;

/** The one unit that the cells name, if they name one and no other. */
function onlyUnit(units: readonly (Unit | undefined)[]) {
  const named = [...new Set(units)].filter(Boolean);
  return named.length === 1 ? named[0] : undefined;
}

const textsOf = (lines: readonly Line[], column?: Column) => [
  ...new Set(column && lines.map((line) => cellAt(line, column))),
];

const withUnit = (column?: Column, unit?: Unit) =>
  column && { ...column, unit: column.unit ?? unit };

/** Gives the columns of weights and of kcal their units, or asks where nothing says kg or lb. */
export function settleUnits(table: Table, titles: string[], answers: Answers): Table | Question {
  const { weight, eveningWeight, fatMass, kcal, metric, amount, unit: units } = table.columns;
  const weights = weight ?? eveningWeight ?? (metric && amount);
  const lines = metric
    ? table.lines.filter((line) => metricOf(cellAt(line, metric)) === 'weight')
    : table.lines;
  const unitsOf = (column?: Column) =>
    textsOf(lines, column).map((text) => parseFigure(text)?.unit);

  const unit =
    weights?.unit ??
    onlyUnit([...textsOf(lines, weights).map(unitIn), ...textsOf(lines, units).map(bodyUnitIn)]) ??
    onlyUnit([fatMass?.unit, eveningWeight?.unit, ...titles.map(bodyUnitIn)]) ??
    (table.isJapanese ? 'kg' : answers.unit);

  const bare = textsOf(
    unit ? [] : lines.filter((line) => weights && !bodyUnitIn(cellAt(line, units))),
    weights,
  ).find((text) => parseFigure(text)?.value && !unitIn(text));

  if (bare) {
    const choices: WeightUnit[] = ['kg', 'lb'];
    if (Number(parseFigure(bare)?.value) <= MAX_STONES) choices.push('st');
    if (table.columns.name) choices.push('g');
    return { about: 'unit', example: bare, choices };
  }

  const body =
    unit === 'g'
      ? { weight: undefined, amount: amount ?? withUnit(weights, unit) }
      : { weight: withUnit(weights, unit), eveningWeight: withUnit(eveningWeight, unit) };

  return {
    ...table,
    columns: {
      ...table.columns,
      ...body,
      fatMass: withUnit(fatMass, unit),
      kcal: withUnit(kcal, onlyUnit(unitsOf(kcal))),
    },
  };
}
