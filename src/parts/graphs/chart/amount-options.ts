import type { BarSeriesOption, LineSeriesOption } from 'echarts';
import { isStacked } from '../../../core/graphs/graph';
import { groupBy } from '../../../core/numbers/group-by';
import { inkOf } from '../graph-colors';
import { FEW_ROWS, pointsOf, sized, type Draw } from './plot';

/** More bars than a month has are too thin for round corners. */
const MOST_ROUND_BARS = 31;

/** One path, instead of a native view for each bar. A single gap in the data would break it. */
const inOnePath = { large: true, largeThreshold: 1 };

const stackedPart: Draw<BarSeriesOption[]> = ({ color }, values, { theme, rows }) => [
  {
    ...(rows.length > FEW_ROWS && inOnePath),
    data: pointsOf(values),
    itemStyle: {
      color: inkOf(theme, color),
      borderRadius: 5,
      borderWidth: 1,
      borderColor: theme.colors.card,
    },
  },
];

/** A path has one colour, so each colour is a series. */
const wholeBars: Draw<BarSeriesOption[]> = ({ color }, values, { theme, rows }) => {
  const byInk = groupBy(pointsOf(values), ([row]) => inkOf(theme, color, rows[row]?.status));

  return [...byInk].map(([ink, data]) => ({
    ...(rows.length > MOST_ROUND_BARS && inOnePath),
    data,
    itemStyle: { color: ink, borderRadius: 7 },
  }));
};

export const amountBars: Draw<BarSeriesOption[]> = (series, values, plot) =>
  (isStacked(plot.series) ? stackedPart : wholeBars)(series, values, plot).map((bars) => ({
    type: 'bar',
    stack: 'amounts',
    barMaxWidth: 28,
    barCategoryGap: '28%',
    ...bars,
  }));

export const amountLine: Draw<LineSeriesOption> = ({ color }, values, plot) => {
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
