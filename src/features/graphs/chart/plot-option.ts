import type { EChartsOption } from 'echarts';
import { scaleOf } from '../../../core/graphs/scale';
import { formatNumber } from '../../../i18n/format';
import { typeScale } from '../../../ui/theme/tokens';
import { numberText } from '../graph-text';
import { axisLabels } from './axis-labels';
import type { Plot } from './plot';
import { seriesOptions } from './series-options';

/** The room around the marks is fixed, so that a touch can be placed without asking echarts. */
export const INSETS = { top: 30, right: 42, bottom: 36, left: 6 };

/** The share of the value axis, on each side of the target, that its label covers. */
const TARGET_LABEL_SHARE = 0.14;

export function plotOption(plot: Plot): EChartsOption {
  const { series, rows, span, theme, t } = plot;
  const text = { ...typeScale.micro, lineHeight: 13, color: theme.colors.muted };
  const labels = axisLabels(rows, span, t);

  const scale = scaleOf(series, rows);
  const target = rows.at(-1)?.values[series.findIndex(({ mark }) => mark === 'target')] ?? Infinity;
  const isCovered = (value: number) =>
    Math.abs(value - target) < (scale.max - scale.min) * TARGET_LABEL_SHARE;

  const tickText = (value: number) =>
    scale.interval < 1 ? numberText(series[0], value) : formatNumber(value);

  return {
    animation: false,
    grid: { ...INSETS, outerBoundsMode: 'none' },
    xAxis: [
      {
        type: 'category',
        data: labels,
        axisLine: {
          lineStyle: { color: scale.min < 0 ? theme.colors.outline : theme.colors.line },
        },
        axisTick: { show: false },
        axisLabel: {
          ...text,
          customValues: labels.flatMap((label, index) => (label ? [index] : [])),
        },
      },
      { type: 'value', show: false, min: 0, max: rows.length },
    ],
    yAxis: {
      ...scale,
      type: 'value',
      position: 'right',
      axisLine: { show: false },
      axisTick: { show: false },
      splitLine: { lineStyle: { color: theme.colors.line } },
      axisLabel: {
        ...text,
        margin: 6,
        formatter: (value) => (isCovered(value) ? '' : tickText(value)),
      },
    },
    series: seriesOptions(plot),
  };
}
