import type { GraphRow, KeyFigure, Label, Measure, Series, Value } from '../../core/graphs/graph';
import { decimalsOf } from '../../core/graphs/scale';
import { roundTo } from '../../core/numbers/numbers';
import { dayOfMonth, monthOf, rangeOfMonth, type DateRange } from '../../core/time/dates';
import { formatChange, formatFixed, joinSpoken } from '../../i18n/format';
import { measureName } from '../../i18n/measure-text';
import { periodName } from '../../i18n/names';
import type { Messages } from '../../i18n/translations';
import { partsOf, shortFigure } from '../../i18n/unit-text';

export const rangeText = ({ from, to }: DateRange, { dates }: Messages) =>
  from === to ? dates.day(from) : dates.between(dates.monthAndDay(from), dates.monthAndDay(to));

export function labelText(label: Label, t: Messages): string {
  if (typeof label === 'string') return t.graphs.terms[label];
  if ('weekday' in label) return t.dates.weekdays[label.weekday] ?? '';
  if ('period' in label) return periodName(label.period, t);
  if ('group' in label) return label.group.name;
  if ('measure' in label) return measureName(label.measure, t);
  if ('nutrient' in label) return t.nutrients[label.nutrient].short;

  const isWholeMonth =
    dayOfMonth(label.from) === 1 && label.to === rangeOfMonth(monthOf(label.from)).to;
  return isWholeMonth ? t.dates.month(label.from) : rangeText(label, t);
}

export function numberText({ unit, isChange }: Measure, value: number): string {
  if (isChange) return formatChange(value, decimalsOf(unit));
  if (typeof unit === 'object' && unit.larger) return shortFigure(roundTo(value, 1), unit);

  return formatFixed(value, decimalsOf(unit)).replace('-', '−');
}

/** A value and its unit, as `Figure` takes them. */
export function figureOf(measure: Measure, value: Value, t: Messages) {
  const { unit } = measure;
  const text = value === null ? null : numberText(measure, value);

  if (typeof unit === 'object') {
    return value !== null && unit.larger
      ? partsOf(roundTo(value, 1), unit)
      : { value: text, unit: unit.symbol };
  }
  const units = {
    kcal: 'kcal',
    kg: 'kg',
    bmi: undefined,
    bodyFat: '%',
    share: '%',
    grams: 'g',
    minutes: t.exercise.minutesUnit,
    days: t.graphs.days(value),
  };
  return { value: text, unit: units[unit] };
}

/** A key figure, as `Stat` takes it. */
export function statOf(figure: KeyFigure, t: Messages) {
  const { value, unit } = figureOf(figure, figure.value, t);
  const second = figureOf(figure, figure.secondValue ?? null, t).value;

  return { label: labelText(figure.label, t), value: second ? `${value}/${second}` : value, unit };
}

/** A row's value in each series, ready to show. */
export const cellsOf = (row: GraphRow, series: readonly Series[], t: Messages) =>
  series.map((each, column) => ({
    series: each,
    name: labelText(each.label, t),
    ...figureOf(each, row.values[column] ?? null, t),
  }));

export const spokenRow = (row: GraphRow, series: readonly Series[], t: Messages) =>
  joinSpoken(
    labelText(row.label, t),
    ...cellsOf(row, series, t).map(
      ({ name, value, unit }) => value && [name, value, unit].join(' ').trim(),
    ),
    row.status && t.calendar.statuses[row.status],
  );
