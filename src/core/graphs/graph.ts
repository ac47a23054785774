import type { Swatch } from '../appearance/swatches';
import type { DayStatus } from '../days/day';
import type { ColorGroup } from '../groups/color-group';
import type { MeasureId } from '../measures/measure';
import type { NutrientKey } from '../nutrients/nutrients';
import type { Period } from '../periods/period';
import type { DateRange } from '../time/dates';
import type { ShownUnit } from '../units/units';
import type { Term } from './terms';

/** Names something without choosing a language. */
export type Label =
  | Term
  | DateRange
  | { weekday: number }
  | { period: Period | null }
  | { group: ColorGroup }
  | { nutrient: NutrientKey }
  | { measure: { id: MeasureId; name: string | null } };

export type NamedUnit = 'kcal' | 'kg' | 'bmi' | 'bodyFat' | 'share' | 'grams' | 'minutes' | 'days';

export type Unit = NamedUnit | (Pick<ShownUnit, 'symbol' | 'larger'> & { decimals: number });

export interface Measure {
  label: Label;
  unit: Unit;
  /** A rise or a fall, which is written with its sign. */
  isChange?: boolean;
}

/** `null` is a gap, which is never the same as zero. */
export type Value = number | null;

export interface KeyFigure extends Measure {
  value: Value;
  /** The 80 of 120/80. */
  secondValue?: Value;
  /** How the value was arrived at, where the label only names the thing. */
  basis?: Label;
}

/** A swatch or one of the theme's roles. `status` is within or over target, row by row. */
export type GraphColor = Swatch | 'accent' | 'text' | 'within' | 'over' | 'status';

/** A day that is not fully logged has none. */
export const STATUS_COLORS: Partial<Record<DayStatus, Exclude<GraphColor, 'status'>>> = {
  within: 'within',
  over: 'over',
  reached: 'within',
  short: 'sky',
};

/** A column of the table, and how the chart draws it. Without a mark it is in the table alone. */
export interface Series extends Measure {
  /**
   * Amounts stack up from zero, as bars, lines or slices. Readings are joined on a fitted axis, or
   * left as dots under a trend. A target is level and labelled, and a plan slopes towards it.
   */
  mark?: 'amount' | 'reading' | 'trend' | 'target' | 'plan';
  color?: GraphColor;
}

export interface GraphRow {
  label: Label;
  /** One for each series. */
  values: readonly Value[];
  /** Whether the row's day is within target, in a graph about food. */
  status?: DayStatus;
  /** For a slice of a pie. */
  color?: Swatch;
}

/** The one shape of data that the chart and the table draw. */
export interface Graph {
  /** The first is what the graph is about: a row with no value there is a gap. */
  series: readonly [Series, ...Series[]];
  rows: readonly GraphRow[];
  /** What the chart draws in place of a year of days, whose bars would be hairlines. */
  weekly?: { label: Term; rows: readonly GraphRow[] };
  headline: KeyFigure;
  figures: readonly KeyFigure[];
  /** What a reader must know so as not to be misled. */
  note?: 'afterExercise' | { knownPercent: number };
}

export const isStacked = (series: readonly Series[]) =>
  series.filter(({ mark }) => mark === 'amount').length > 1;

export const leadValue = ({ values }: GraphRow) => values[0] ?? null;

export const hasValue = (row: GraphRow) => leadValue(row) !== null;

export const datesOf = ({ label }: GraphRow) =>
  typeof label === 'object' && 'from' in label ? label : null;

/** The table lists what an incomplete day holds, as Day Detail does. The chart leaves a gap. */
export const chartRows = ({ series, rows, weekly }: Graph): readonly GraphRow[] =>
  weekly?.rows ??
  rows.map((row) => ({
    ...row,
    values: row.values.map((value, column) =>
      row.status === 'incomplete' && series[column]?.mark !== 'target' ? null : value,
    ),
  }));

/** Without the gaps, and with the latest date first. */
export function tableRows({ rows }: Graph): GraphRow[] {
  const filled = rows.filter(hasValue);
  return filled.some(datesOf) ? filled.reverse() : filled;
}
