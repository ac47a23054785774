import { datesOf, type GraphRow } from '../../../core/graphs/graph';
import { WEEK_DAYS, type Span } from '../../../core/graphs/spans';
import { dayOfMonth, monthOf, weekdayOf, type DateRange } from '../../../core/time/dates';
import { formatShortDate } from '../../../i18n/format';
import type { Messages } from '../../../i18n/translations';
import { labelText } from '../graph-text';

/** As many as stand upright side by side at 320 pt. */
const MOST_LABELS = 7;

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
export function axisLabels(rows: readonly GraphRow[], span: Span, t: Messages): string[] {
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
