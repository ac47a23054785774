import type { EChartsOption } from 'echarts';
import { datesOf, type GraphRow } from '../../../core/graphs/graph';
import { scaleOf } from '../../../core/graphs/scale';
import { WEEK_DAYS, type Span } from '../../../core/graphs/spans';
import { dayOfMonth, monthOf, weekdayOf, type DateRange } from '../../../core/time/dates';
import { formatNumber, formatShortDate } from '../../../i18n/format';
import type { Messages } from '../../../i18n/translations';
import { partsOf } from '../../../i18n/unit-text';
import { typeScale } from '../../../ui/theme/tokens';
import { labelText, numberText } from '../graph-text';
import type { Plot } from './plot';
import { seriesOptions } from './series-options';

/** As many as stand upright side by side at 320 pt. */
const MOST_LABELS = 7;
const LABELS_WITH_YEARS = 3;

/** Beyond this, a month's name no longer tells which one is meant. */
const MOST_MONTHS = 13;

function datesLabel({ from, to }: DateRange, span: Span, t: Messages): string {
  if (span === 'quarter' || span === 'year') {
    const opensMonth = dayOfMonth(from) === 1 || monthOf(from) !== monthOf(to);
    return opensMonth ? t.dates.monthAlone(to) : '';
  }
  if (from !== to) return t.dates.between(formatShortDate(from), '').trim();

  const weekday = labelText({ weekday: weekdayOf(from) }, t);
  return span === 'week' ? `${dayOfMonth(from)}\n${weekday}` : formatShortDate(from);
}

/** The text under each row of a chart, which for most rows of a long range is empty. */
function axisLabels(rows: readonly GraphRow[], span: Span, t: Messages): string[] {
  const months = rows.map((row) => monthOf(datesOf(row)?.to ?? ''));
  if (new Set(months).size > MOST_MONTHS) {
    const step = Math.ceil(rows.length / LABELS_WITH_YEARS);
    return months.map((month, index) =>
      index % step === Math.floor(step / 2) ? t.dates.month(month) : '',
    );
  }

  const hasRoom = rows.length <= MOST_LABELS;
  const labels = rows.map((row) => {
    const dates = datesOf(row);
    if (!dates) return labelText(row.label, t);

    return datesLabel(dates, span, t) || (hasRoom ? datesLabel(dates, 'month', t) : '');
  });

  // Counted back from the latest, so that it always has its label. A month has one a week.
  const written = labels.filter(Boolean).reverse();
  const step = span === 'month' && !hasRoom ? WEEK_DAYS : Math.ceil(written.length / MOST_LABELS);
  return labels.map((label) => (written.indexOf(label) % step === 0 ? label : ''));
}

/** The room around the marks is fixed, so that a touch can be placed without asking echarts. */
export const INSETS = { top: 30, right: 42, bottom: 36, left: 6 };

/** The share of the date axis that half a label can take. */
const EDGE_SHARE = 0.06;

/** The share of the value axis, on each side of the target, that its label covers. */
const TARGET_LABEL_SHARE = 0.14;

export function plotOption(plot: Plot): EChartsOption {
  const { series, rows, span, t } = plot;
  const { colors } = plot.theme;
  const text = { ...typeScale.micro, lineHeight: 13, color: colors.muted };
  const labels = axisLabels(rows, span, t);

  const scale = scaleOf(series, rows);
  const targets = series.flatMap(({ mark }, column) =>
    mark === 'target' ? (rows.at(-1)?.values[column] ?? []) : [],
  );
  const isCovered = (value: number) =>
    targets.some(
      (target) => Math.abs(value - target) < (scale.max - scale.min) * TARGET_LABEL_SHARE,
    );

  function tickText(value: number) {
    const { unit } = series[0];
    if (scale.interval < 1) return numberText(series[0], value);

    return typeof unit === 'object'
      ? partsOf(value, unit, formatNumber).value.replaceAll(' ', '')
      : formatNumber(value);
  }

  return {
    animation: false,
    grid: { ...INSETS, outerBoundsMode: 'none' },
    xAxis: [
      {
        type: 'category',
        data: labels,
        axisLine: { lineStyle: { color: scale.min < 0 ? colors.outline : colors.line } },
        axisTick: { show: false },
        axisLabel: {
          ...text,
          // Centred under a narrow first row, a label would reach past the chart's edge.
          alignMinLabel:
            labels.findIndex(Boolean) + 0.5 < rows.length * EDGE_SHARE ? 'left' : 'center',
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
      splitLine: { lineStyle: { color: colors.line } },
      axisLabel: {
        ...text,
        margin: 6,
        formatter: (value) => (isCovered(value) ? '' : tickText(value)),
      },
    },
    series: seriesOptions(plot),
  };
}
