import { SLOTS } from '../../../core/body/body';
import { hasValue, type Graph } from '../../../core/graphs/graph';
import { inUnits } from '../../../core/graphs/in-units';
import { measureFigures, slotsIn } from '../../../core/graphs/types/measure';
import { entriesOf } from '../../../core/measures/measure';
import { groupBy } from '../../../core/numbers/group-by';
import type { Report, ReportDay } from '../../../core/report/report';
import { mapInSteps, stretch, type OnProgress } from '../../../core/tasks/progress';
import { formatTenths, joinDetails } from '../../../i18n/format';
import { measureName, measureParts, measureUnit } from '../../../i18n/measure-text';
import type { Messages } from '../../../i18n/translations';
import { unitText } from '../../../i18n/unit-text';
import { statOf } from '../../../parts/graphs/graph-text';
import { html, note, row, section, table, type Content } from './html';
import { weightChart } from './weight-chart';
import type { Wording } from './wording';

/** As many as fit across A4 beside the date. */
const MOST_COLUMNS = 8;

const keyFigures = ({ headline, figures }: Pick<Graph, 'headline' | 'figures'>, t: Messages) =>
  joinDetails(
    ...[headline, ...figures]
      .map((figure) => statOf(figure, t))
      .map(({ label, value, unit = '' }) => value && `${label} ${value} ${unit}`.trim()),
  );

export async function weight(report: Report, { t, units }: Wording, onProgress: OnProgress) {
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
      ${await weightChart(graph, shaded, onProgress)}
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
    ...measures.flatMap(({ measure, entries }) =>
      slotsIn(entries).map((slot) =>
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

export async function bodyRecords(report: Report, wording: Wording, onProgress: OnProgress) {
  const { t, units, dayName } = wording;
  const { today, days } = report;

  const summaries = await mapInSteps(
    report.measures,
    ({ measure, entries }) => {
      const figures = measureFigures(measure, entries, measureUnit(measure, t, units), today);
      return html`<p><b>${measureName(measure, t)}</b> ${keyFigures(figures, t)}</p>`;
    },
    stretch(onProgress, 0, 0),
  );

  const used = columnsOf(report, wording).filter(({ of }) => days.some(of));
  const pages = groupBy(used, (column) => Math.floor(used.indexOf(column) / MOST_COLUMNS));
  const tables: Content[] = [];

  for (const [page, columns] of pages) {
    const rows = await mapInSteps(
      days,
      (day) => {
        const cells = columns.map(({ of }) => of(day));
        return cells.some(Boolean) ? [row([dayName(day.date), ...cells])] : [];
      },
      stretch(onProgress, page / pages.size, (page + 1) / pages.size),
    );
    tables.push(table([t.dates.date, ...columns.map(({ heading }) => heading)], rows.flat()));
  }
  return section(t.report.body, summaries, tables);
}
