// The screens' chart draws into native views, which a PDF cannot hold, so this is plain SVG.
import { datesOf, type Graph, type Series } from '../../../core/graphs/graph';
import { scaleOf } from '../../../core/graphs/scale';
import { clamp, roundTo } from '../../../core/numbers/numbers';
import { mapInSteps, type OnProgress } from '../../../core/tasks/progress';
import type { DateKey } from '../../../core/time/dates';
import { formatShortDate } from '../../../i18n/format';
import { numberText } from '../../../parts/graphs/graph-text';
import { html } from './html';
import { INK } from './style';

const SIZE = { width: 515, height: 150 };
const INSETS = { top: 6, right: 14, bottom: 16, left: 44 };
const MOST_LABELS = 7;
const YEAR_DAYS = 366;

export async function weightChart(
  { series, rows }: Graph,
  shaded: ReadonlySet<DateKey>,
  onProgress: OnProgress,
) {
  const { min, max, interval } = scaleOf(series, rows);
  const dates = rows.map((row) => datesOf(row)?.from ?? '');
  const step = (SIZE.width - INSETS.left - INSETS.right) / rows.length;
  const height = SIZE.height - INSETS.top - INSETS.bottom;
  const x = (index: number) => roundTo(INSETS.left + (index + 0.5) * step, 2);
  const y = (value: number) => roundTo(INSETS.top + (height * (max - value)) / (max - min), 2);

  const shades = dates.map(
    (date, index) =>
      shaded.has(date) &&
      html`<rect
        x="${x(index - 0.5)}"
        y="${y(max)}"
        width="${step}"
        height="${height}"
        fill="${INK.tint}"
      />`,
  );

  const levels = Array.from({ length: Math.round((max - min) / interval) + 1 }, (_, nth) => {
    const value = min + nth * interval;
    return html`<path
        d="M${x(-0.5)} ${y(value)}H${x(rows.length - 0.5)}"
        stroke="${INK.line}"
        stroke-width="0.5"
      />
      <text x="${INSETS.left - 4}" y="${y(value) + 2.5}" text-anchor="end"
        >${numberText(series[0], value)}</text
      >`;
  });

  const labels = dates.map(
    (date, index) =>
      index % Math.ceil(dates.length / MOST_LABELS) === 0 &&
      html`<text x="${x(index)}" y="${SIZE.height - 4}" text-anchor="middle">
        ${dates.length > YEAR_DAYS ? date : formatShortDate(date)}
      </text>`,
  );

  const pointsOf = (column: number) =>
    rows.flatMap(({ values }, index) => {
      const value = values[column] ?? null;
      return value === null ? [] : `${x(index)} ${y(value)}`;
    });

  function markOf(each: Series) {
    const column = series.indexOf(each);
    if (!each.mark) return null;
    if (each.mark === 'trend') {
      return html`<polyline
        points="${pointsOf(column).join(' ')}"
        fill="none"
        stroke="${INK.accent}"
        stroke-width="1.5"
      />`;
    }

    // Each dot is two half circles of one path, since years of them are thousands.
    const radius = roundTo(clamp(step / 2, 0.6, 2.2), 2);
    const half = `a${radius} ${radius} 0 0 0`;
    const dot = `m${-radius} 0${half} ${2 * radius} 0${half} ${-2 * radius} 0`;

    return html`<path
      d="${pointsOf(column)
        .map((point) => `M${point}${dot}`)
        .join('')}"
      fill="${column === 0 ? INK.text : 'white'}"
      stroke="${INK.text}"
      stroke-width="0.5"
    />`;
  }
  await onProgress(0);
  const marks = await mapInSteps(series, markOf, onProgress);

  return html`<svg viewBox="0 0 ${SIZE.width} ${SIZE.height}" font-size="7.5" fill="${INK.muted}">
    ${[shades, levels, labels, marks]}
  </svg>`;
}
