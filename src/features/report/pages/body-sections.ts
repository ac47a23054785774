import { SLOTS } from '../../../core/body/body';
import { hasValue, type Graph } from '../../../core/graphs/graph';
import { inUnits } from '../../../core/graphs/in-units';
import { measureGraph } from '../../../core/graphs/types/measure';
import { entriesOf } from '../../../core/measures/measure';
import { groupBy } from '../../../core/numbers/group-by';
import type { Report, ReportDay } from '../../../core/report/report';
import { formatTenths, joinDetails } from '../../../i18n/format';
import { measureName, measureParts, measureUnit } from '../../../i18n/measure-text';
import type { Messages } from '../../../i18n/translations';
import { unitText } from '../../../i18n/unit-text';
import { statOf } from '../../../parts/graphs/graph-text';
import { html, note, section, table } from './html';
import { weightChart } from './weight-chart';
import type { Wording } from './wording';

/** As many as fit across A4 beside the date. */
const MOST_COLUMNS = 8;

const keyFigures = ({ headline, figures }: Graph, t: Messages) =>
  joinDetails(
    ...[headline, ...figures]
      .map((figure) => statOf(figure, t))
      .map(({ label, value, unit = '' }) => value && `${label} ${value} ${unit}`.trim()),
  );

export function weight(report: Report, { t, units }: Wording) {
  const graph = inUnits(report.weight, units);
  if (!graph.rows.some(hasValue)) return null;

  const shaded = new Set(report.days.filter((day) => day.isPeriod).map(({ date }) => date));
  const { legend } = t.report;
  const ifDrawn = (term: 'trend' | 'evening') =>
    graph.series.some(({ label }) => label === term) && legend[term];

  return section(
    t.graphs.terms.weight,
    html`<figure>
      <p>${keyFigures(graph, t)}</p>
      ${weightChart(graph, shaded)}
      ${note(joinDetails(legend.first, ifDrawn('evening'), ifDrawn('trend'), shaded.size > 0 && legend.period))}
    </figure>`,
  );
}

function columnsOf({ measures }: Report, { t, units }: Wording) {
  const { slots } = t.transfer.csv;
  const column = (
    name: string,
    detail: string,
    of: (day: ReportDay) => string | false | null | undefined,
  ) => ({
    heading: html`${name}<br /><small>${detail}</small>`,
    of,
  });

  return [
    ...SLOTS.map((slot) =>
      column(t.graphs.terms.weight, slots[slot], ({ body, laterBody }) => {
        const weighIn = [body, laterBody].find((each) => each?.slot === slot);
        return weighIn && unitText(units).weight(weighIn.weightKg);
      }),
    ),
    column(t.graphs.terms.bodyFat, '%', ({ body, laterBody }) => {
      const pct = body?.bodyFatPct ?? laterBody?.bodyFatPct;
      return pct ? formatTenths(pct) : null;
    }),
    ...measures.flatMap(({ measure }) =>
      (['allDay', ...SLOTS] as const).map((slot) =>
        column(
          measureName(measure, t),
          joinDetails(slots[slot], measureUnit(measure, t, units).symbol),
          (day) => {
            const entry = entriesOf(measure.id, day.measures).find((each) => each.slot === slot);
            return entry && measureParts(measure, entry, t, units).value;
          },
        ),
      ),
    ),
    column(t.transfer.subjects.cycles, '', ({ isPeriod }) => isPeriod && '●'),
  ];
}

export function bodyRecords(report: Report, wording: Wording) {
  const { t, units, dayName } = wording;
  const { range, today, days } = report;

  const summaries = report.measures.map(({ measure, entries }) => {
    const graph = measureGraph(
      measure,
      { span: 'month', range, entries },
      measureUnit(measure, t, units),
      today,
    );
    return html`<p><b>${measureName(measure, t)}</b> ${keyFigures(graph, t)}</p>`;
  });

  const used = columnsOf(report, wording).filter(({ of }) => days.some(of));
  const tables = [
    ...groupBy(used, (column) => Math.floor(used.indexOf(column) / MOST_COLUMNS)).values(),
  ].map((columns) =>
    table(
      [t.dates.date, ...columns.map(({ heading }) => heading)],
      days
        .filter((day) => columns.some(({ of }) => of(day)))
        .map((day) => [dayName(day.date), ...columns.map(({ of }) => of(day))]),
    ),
  );

  return section(t.report.body, summaries, tables);
}
