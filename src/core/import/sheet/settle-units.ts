import { parseFigure } from '../cells/figure-text';
import type { Unit } from '../cells/units';
import { plain } from '../cells/words';
import type { Answers, Question, WeightUnit } from '../outcomes';
import { IN_THOUSANDS } from './column-names';
import { bodyUnitIn, unitIn, type Column, type Columns } from './heading';
import { metricOf } from './metrics';
import { settleFat } from './settle-fat';
import { settleMarks } from './settle-marks';
import { cellAt, textsOf, type Table } from './tables';
import { theOnly } from './the-only';

const MAX_STONES = 47;

const withUnit = (column?: Column, unit?: Unit) =>
  column && { ...column, unit: column.unit ?? unit };

/** "Units: lb", "Weights (kg)" or "Weight in stones", but not "Goal: lose 5 kg" or "St Mary's". */
const STATED_UNIT = /(?:units?|単位|\bin\b|[([])[\s:=]*(\p{L}+)(?:[)\]]|$)/u;

const unitInTitle = (title: string) => bodyUnitIn(STATED_UNIT.exec(plain(title))?.[1] ?? '');

function settleWeights(table: Table, titles: string[], answers: Answers): Columns | Question {
  const { weight, eveningWeight, weightUnit, fatMass, metric, amount, name } = table.columns;
  const weights = weight ?? eveningWeight ?? (metric && amount);
  if (!weights) return {};

  const lines = table.lines.filter(
    (line) => !metric || metricOf(cellAt(line, metric)) === 'weight',
  );
  const unit =
    weights.unit ??
    theOnly([...textsOf(lines, weights), ...textsOf(lines, weightUnit)].map(unitIn)) ??
    theOnly([fatMass?.unit, eveningWeight?.unit, ...titles.map(unitInTitle)]) ??
    (table.isJapanese ? 'kg' : answers.unit);

  const unsettled = unit ? [] : lines.filter((line) => !bodyUnitIn(cellAt(line, weightUnit)));
  const example = textsOf(unsettled, weights).find(
    (text) => parseFigure(text)?.value && !unitIn(text),
  );

  if (example) {
    const choices: WeightUnit[] = ['kg', 'lb'];
    if (Number(parseFigure(example)?.value) <= MAX_STONES) choices.push('st');
    if (name) choices.push('g');
    return { about: 'unit', example, choices };
  }

  if (unit === 'g') return { weight: undefined, amount: amount ?? withUnit(weights, unit) };
  return {
    weight: withUnit(weights, unit),
    eveningWeight: weight && withUnit(eveningWeight, unit),
    fatMass: withUnit(fatMass, unit),
  };
}

/** Gives columns the units and decimal marks that their cells show. Asks if nothing says kg or lb. */
export function settleUnits(table: Table, titles: string[], answers: Answers): Table | Question {
  const weights = settleWeights(table, titles, answers);
  if ('about' in weights) return weights;

  const columns = settleFat({ ...table.columns, ...weights }, table.lines);

  for (const field of IN_THOUSANDS) {
    const texts = textsOf(table.lines, columns[field]);
    const column = withUnit(columns[field], theOnly(texts.map((text) => parseFigure(text)?.unit)));
    columns[field] = column && settleMarks(column, texts, { ...table, columns });
  }
  return { ...table, columns };
}
