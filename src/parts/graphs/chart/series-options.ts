import type { BarSeriesOption, LineSeriesOption, ScatterSeriesOption } from 'echarts';
import { fontFamily, typeScale } from '../../../ui/theme/tokens';
import { inkOf } from '../graph-colors';
import { labelText, numberText } from '../graph-text';
import { amountBars, amountLine } from './amount-options';
import { pointsOf, sized, type Draw, type Plot } from './plot';

type Marks = BarSeriesOption | LineSeriesOption | ScatterSeriesOption;

const line: Draw<LineSeriesOption> = ({ color, mark }, data, plot) => ({
  type: 'line',
  data,
  showSymbol: false,
  // The line runs through the days between weigh-ins.
  connectNulls: mark === 'reading',
  lineStyle: {
    color: inkOf(plot.theme, color),
    cap: 'round',
    join: 'round',
    width: mark === 'trend' ? 3 : sized(plot, 2.5, 1.5, 1.5),
  },
});

const readings: Draw<Marks[]> = (series, values, plot) => {
  const hasTrend = plot.series.some(({ mark }) => mark === 'trend');
  const dots: ScatterSeriesOption = {
    type: 'scatter',
    data: pointsOf(values),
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
    // In an SVG, iOS picks among a font's relatives by weight, whichever of them is named.
    fontWeight: 'bold',
    color: theme.colors.text,
    formatter: `${labelText(series.label, t)}\n${numberText(series, values.at(-1) ?? 0)}`,
  },
});

/** A chart takes no touch, so echarts need prepare no highlight. */
const UNTOUCHED = { silent: true, emphasis: { disabled: true } } as const;

export function seriesOptions(plot: Plot): Marks[] {
  const draw = {
    amount: plot.style === 'bar' ? amountBars : amountLine,
    reading: readings,
    trend: line,
    plan: line,
    target,
  };

  return plot.series
    .flatMap<Marks>((series, column) => {
      const values = plot.rows.map((row) => row.values[column] ?? null);
      return series.mark ? draw[series.mark](series, values, plot) : [];
    })
    .map((option) => ({ ...option, ...UNTOUCHED }));
}
