import type { BarSeriesOption, LineSeriesOption } from 'echarts';
import { isStacked } from '../../domain/graphs/graph';
import { inkOf } from './graph-colors';
import { sized, type Draw } from './plot';

export const amountBars: Draw<BarSeriesOption> = ({ color }, values, plot) => ({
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
