import { SLOTS } from '../../body/body';
import { goalOf, type Measure, type MeasureEntry, type Reading } from '../../measures/measure';
import { groupBy } from '../../numbers/group-by';
import { roundTo } from '../../numbers/numbers';
import { datesIn, type DateKey, type DateRange } from '../../time/dates';
import { toShown, type ShownUnit } from '../../units/units';
import { averageOf, changeOf, dayCount, highestOf, lowestOf, rangeOf } from '../columns';
import type { Graph, KeyFigure, Series, Unit, Value } from '../graph';
import { inWeeks, type Span } from '../spans';
import type { Term } from '../terms';

export interface MeasureLogs {
  span: Span;
  range: DateRange;
  /** Those of one measure, in order of time. */
  entries: readonly MeasureEntry[];
}

interface Day {
  date: DateKey;
  /** The main reading, and the evening's where that has lines of its own. */
  readings: readonly (Reading | undefined)[];
}

interface Column extends Series {
  of: (day: Day) => Value;
}

type KeyFigures = Pick<Graph, 'headline' | 'figures'>;

const valuesOf = (entries: readonly Reading[]) => entries.map(({ value }) => value);

/** Today is not over, so it stays out of the average. */
function totalFigures(
  entries: readonly MeasureEntry[],
  unit: Unit,
  goal: Value,
  today: DateKey,
): KeyFigures {
  const values = valuesOf(entries);
  const counted = valuesOf(entries.filter(({ date }) => date < today));
  const reached =
    goal === null ? [] : [dayCount('daysAtGoal', values.filter((value) => value >= goal).length)];

  return {
    headline:
      counted.length > 0
        ? { label: 'dailyAverage', unit, value: averageOf(counted) }
        : { label: 'soFarToday', unit, value: values[0] ?? null },
    figures: [
      dayCount('daysCounted', counted.length),
      { label: 'highest', unit, value: highestOf(values) },
      ...reached,
    ],
  };
}

function levelFigures(entries: readonly MeasureEntry[], unit: Unit): KeyFigures {
  const figure = (label: Term, of: (values: Value[]) => Value): KeyFigure => ({
    label,
    unit,
    value: of(valuesOf(entries)),
    secondValue: of(entries.map(({ secondValue }) => secondValue)),
  });
  const headline = figure('latest', (values) => values.at(-1) ?? null);

  return {
    headline,
    figures: [
      headline.secondValue === null
        ? { ...figure('change', changeOf), isChange: true }
        : figure('average', averageOf),
      figure('lowest', lowestOf),
      figure('highest', highestOf),
    ],
  };
}

function columnsOf(measure: Measure, unit: Unit, goal: Reading | null): [Column, ...Column[]] {
  const reading = { unit, mark: 'reading' } as const;
  const target = { unit, label: 'goal', mark: 'target', color: 'text' } as const;
  const at = (index: number, figure: keyof Reading) => (day: Day) =>
    day.readings[index]?.[figure] ?? null;

  return [
    {
      unit,
      label: measure.secondRange ? 'upper' : { measure },
      mark: measure.isTotal ? 'amount' : 'reading',
      color: 'accent',
      of: at(0, 'value'),
    },
    { ...reading, label: 'lower', color: 'sky', of: at(0, 'secondValue') },
    {
      ...reading,
      label: measure.secondRange ? 'eveningUpper' : 'evening',
      color: 'purple',
      of: at(1, 'value'),
    },
    { ...reading, label: 'eveningLower', color: 'teal', of: at(1, 'secondValue') },
    { ...target, of: () => goal?.value ?? null },
    { ...target, of: () => goal?.secondValue ?? null },
  ];
}

/** The key figures, with the readings and the goal in the unit that is shown. */
export function measureFigures(
  measure: Measure,
  stored: readonly MeasureEntry[],
  shownUnit: ShownUnit,
  today: DateKey,
) {
  const shown = (value: number) => toShown(value, shownUnit, measure.range.decimals);
  const inUnit = <Each extends Reading>(each: Each): Each => ({
    ...each,
    value: shown(each.value),
    secondValue: each.secondValue && shown(each.secondValue),
  });
  const entries = stored.map(inUnit);
  const storedGoal = goalOf(measure);
  const goal = storedGoal && inUnit(storedGoal);

  // As many decimals as were typed: hours of sleep have none to spare, and a temperature needs two.
  const typed = valuesOf(goal ? [...entries, goal] : entries);
  const decimals =
    [0, 1].find((count) => typed.every((value) => roundTo(value, count) === value)) ?? 2;
  const unit = { ...shownUnit, decimals };

  const figures = measure.isTotal
    ? totalFigures(entries, unit, goal?.value ?? null, today)
    : levelFigures(entries, unit);
  return { entries, goal, unit, ...figures };
}

export const slotsIn = (entries: readonly MeasureEntry[]) =>
  (['allDay', ...SLOTS] as const).filter((slot) => entries.some((each) => each.slot === slot));

export function measureGraph(
  measure: Measure,
  { span, range, entries: stored }: MeasureLogs,
  shownUnit: ShownUnit,
  today: DateKey,
): Graph {
  const { entries, goal, unit, ...figures } = measureFigures(measure, stored, shownUnit, today);
  const byDate = groupBy(entries, ({ date }) => date);
  const slots = slotsIn(entries);
  const days = datesIn(range).map((date) => ({
    date,
    readings: slots.map((slot) => byDate.get(date)?.find((each) => each.slot === slot)),
  }));
  const [lead, ...others] = columnsOf(measure, unit, goal);
  const series = [
    lead,
    ...others.filter(({ of }) => days.some((day) => of(day) !== null)),
  ] as const;
  const rowOf = (some: Day[]) => ({
    label: rangeOf(some),
    values: series.map(({ of }) => averageOf(some.map(of))),
  });

  return {
    series,
    rows: days.map((day) => rowOf([day])),
    weekly:
      measure.isTotal && span === 'year'
        ? { label: 'average', rows: inWeeks(days).map(rowOf) }
        : undefined,
    ...figures,
  };
}
