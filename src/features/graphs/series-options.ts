import type { BarSeriesOption, LineSeriesOption, SeriesOption } from 'echarts';
import {
  isStacked,
  type Graph,
  type GraphRow,
  type Series,
  type Value,
} from '../../domain/graphs/graph';
import type { ChartStyle } from '../../domain/graphs/graph-types';
import type { Span } from '../../domain/graphs/spans';
import type { Messages } from '../../i18n/translations';
import type { Theme } from '../../ui/theme/themes';
import { fontFamily, typeScale } from '../../ui/theme/tokens';
import { inkOf } from './graph-colors';
import { labelText, numberText } from './graph-text';

export interface Plot {
  series: Graph['series'];
  rows: readonly GraphRow[];
  span: Span;
  style: ChartStyle;
  theme: Theme;
  t: Messages;
}

type Draw<Option> = (series: Series, values: Value[], plot: Plot) => Option;

/** Marks shrink as the rows grow in number. */
function sized({ rows }: Plot, few: number, some: number, many: number) {
  if (rows.length <= 14) return few;
  return rows.length <= 100 ? some : many;
}

const bars: Draw<BarSeriesOption> = ({ color }, values, plot) => ({
  type: 'bar',
  stack: 'amounts',
  barMaxWidth: 28,
  barCategoryGap: '28%',
  itemStyle: isStacked(plot.series)
    ? {
        borderRadius: sized(plot, 5, 1, 0),
        borderWidth: sized(plot, 1, 0, 0),
        borderColor: plot.theme.colors.card,
      }
    : { borderRadius: 7 },
  data: values.map((value, index) => ({
    value,
    itemStyle: { color: inkOf(plot.theme, color, plot.rows[index]?.status) },
  })),
});

const amountLine: Draw<LineSeriesOption> = ({ color }, values, plot) => {
  const ink = inkOf(plot.theme, color, 'within');
  // Between two gaps there is no line, so only a dot can show the value.
  const isAlone = (index: number) => (values[index - 1] ?? values[index + 1] ?? null) === null;

  return {
    type: 'line',
    stack: 'amounts',
    showAllSymbol: true,
    symbolSize: sized(plot, 9, 5, 3),
    lineStyle: { color: ink, width: sized(plot, 2.5, 1.5, 1) },
    areaStyle: { color: ink, opacity: isStacked(plot.series) ? 0.5 : 0.12 },
    data: values.map((value, index) => ({
      value,
      symbol: !isStacked(plot.series) || isAlone(index) ? 'circle' : 'none',
      itemStyle: { color: inkOf(plot.theme, color, plot.rows[index]?.status) },
    })),
  };
};

const line: Draw<LineSeriesOption> = ({ color, mark }, data, plot) => ({
  type: 'line',
  data,
  showSymbol: false,
  // A body weighs something on the days between weigh-ins too.
  connectNulls: mark === 'reading',
  lineStyle: {
    color: inkOf(plot.theme, color),
    cap: 'round',
    join: 'round',
    width: mark === 'trend' ? 3 : sized(plot, 2.5, 1.5, 1.5),
  },
});

const readings: Draw<SeriesOption[]> = (series, values, plot) => {
  const hasTrend = plot.series.some(({ mark }) => mark === 'trend');
  const dots: SeriesOption = {
    type: 'scatter',
    data: values.flatMap((value, index) => (value === null ? [] : [[index, value]])),
    // One path for all the dots, where a year would otherwise be hundreds of native views.
    large: true,
    largeThreshold: 1,
    symbolSize: sized(plot, 9, 5, 3.5),
    itemStyle: { color: inkOf(plot.theme, series.color), opacity: hasTrend ? 0.4 : 1 },
  };
  return hasTrend ? [dots] : [line(series, values, plot), dots];
};

/** Runs on the second axis, whose whole numbers are the edges of the rows and not their middles. */
const target: Draw<LineSeriesOption> = (series, values, { theme, t }) => ({
  type: 'line',
  xAxisIndex: 1,
  step: 'end',
  showSymbol: false,
  data: [
    ...values.flatMap((value, edge) => (value === values[edge - 1] ? [] : [[edge, value]])),
    [values.length, values.at(-1)],
  ],
  lineStyle: { color: inkOf(theme, series.color), width: 1.5, type: [4, 3] },
  endLabel: {
    show: true,
    ...typeScale.micro,
    lineHeight: 13,
    distance: 6,
    fontFamily: fontFamily.bold,
    color: theme.colors.text,
    formatter: `${labelText(series.label, t)}\n${numberText(series, values.at(-1) ?? 0)}`,
  },
});

export function seriesOptions(plot: Plot): SeriesOption[] {
  const draw = {
    amount: plot.style === 'bar' ? bars : amountLine,
    reading: readings,
    trend: line,
    plan: line,
    target,
  };

  return plot.series.flatMap((series, column) => {
    const values = plot.rows.map((row) => row.values[column] ?? null);
    return series.mark ? draw[series.mark](series, values, plot) : [];
  });
}
