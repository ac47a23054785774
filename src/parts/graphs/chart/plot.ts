import type { Graph, GraphRow, Series, Value } from '../../../core/graphs/graph';
import type { ChartStyle } from '../../../core/graphs/graph-types';
import type { Span } from '../../../core/graphs/spans';
import type { Messages } from '../../../i18n/translations';
import type { Theme } from '../../../ui/theme/themes';

/** All that a chart of bars or lines is drawn from. */
export interface Plot {
  series: Graph['series'];
  rows: readonly GraphRow[];
  span: Span;
  style: ChartStyle;
  theme: Theme;
  t: Messages;
}

export type Draw<Option> = (series: Series, values: Value[], plot: Plot) => Option;

/** Each value with the index of its row. */
export const pointsOf = (values: Value[]) =>
  values.flatMap((value, index): [number, number][] => (value === null ? [] : [[index, value]]));

export const FEW_ROWS = 14;

/** Marks shrink as the rows grow in number. */
export function sized({ rows }: Plot, few: number, some: number, many: number) {
  if (rows.length <= FEW_ROWS) return few;
  return rows.length <= 100 ? some : many;
}
