import type { BarSeriesOption, LineSeriesOption } from 'echarts';
import { isStacked } from '../../../core/graphs/graph';
import { inkOf } from '../graph-colors';
import { FEW_ROWS, pointsOf, sized, type Draw } from './plot';

const stackedPart: Draw<BarSeriesOption> = ({ color }, values, { theme, rows }) => ({
  // Bars too thin for round corners are drawn as one path, instead of one native view each.
  large: rows.length > FEW_ROWS,
  largeThreshold: 1,
  // Gaps are left out, since a single one would break that path.
  data: pointsOf(values),
  itemStyle: {
    color: inkOf(theme, color),
    borderRadius: 5,
    borderWidth: 1,
    borderColor: theme.colors.card,
  },
});

const wholeBar: Draw<BarSeriesOption> = ({ color }, values, { theme, rows }) => ({
  data: values,
  itemStyle: {
    color: ({ dataIndex }) => inkOf(theme, color, rows[dataIndex]?.status),
    borderRadius: 7,
  },
});

export const amountBars: Draw<BarSeriesOption> = (series, values, plot) => ({
  type: 'bar',
  stack: 'amounts',
  barMaxWidth: 28,
  barCategoryGap: '28%',
  ...(isStacked(plot.series) ? stackedPart : wholeBar)(series, values, plot),
});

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
