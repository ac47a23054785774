import type { DateKey, DateRange } from '../dates';
import type { DayLog, DayStatus, DaySummary } from '../day';
import type { ColorGroup } from '../color-group';
import type { Dieter } from '../dieter';
import type { NutrientKey } from '../nutrients';
import type { Period } from '../period';
import type { Swatch } from '../swatches';
import type { Span } from './spans';
import type { Term } from './terms';

export type GraphDay = DayLog & DaySummary;

/** What every graph is made from. */
export interface GraphSource extends Pick<Dieter, 'profile' | 'goals'> {
  /** Each day of the range, logged or not. */
  days: readonly GraphDay[];
  span: Span;
  today: DateKey;
  periods: readonly Period[];
  groups: readonly ColorGroup[];
  trendKgOn: ReadonlyMap<DateKey, number>;
  /** The run of logged days as it stood on the first day of the range. */
  openingStreakDays: number;
  /** The last weigh-in before the range. */
  earlierWeighIn: DayLog['body'];
}

/** Names something without choosing a language. */
export type Label =
  | Term
  | DateRange
  | { weekday: number }
  | { period: Period | null }
  | { group: ColorGroup }
  | { nutrient: NutrientKey };

export type Unit = 'kcal' | 'kg' | 'bmi' | 'bodyFat' | 'share' | 'grams' | 'minutes' | 'days';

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
}

/** A column of the table, and how the chart draws it. Without a mark it is in the table alone. */
export interface Series extends Measure {
  /**
   * Amounts stack up from zero, as bars, lines or slices. Readings are joined on a fitted axis, or
   * left as dots under a trend. A target is level and labelled, and a plan slopes towards it.
   */
  mark?: 'amount' | 'reading' | 'trend' | 'target' | 'plan';
  color?: Swatch | 'accent' | 'within' | 'over';
}

export interface GraphRow {
  label: Label;
  /** One for each series. */
  values: readonly Value[];
  /** How the row's day stands, where the graph is about food. */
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
}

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
