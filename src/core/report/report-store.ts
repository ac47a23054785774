import { readDays } from '../days/day-store';
import type { Statements } from '../db/database';
import { readGraphLogs } from '../graphs/graph-store';
import { sourceOf } from '../graphs/source';
import { buildReport, type ReportChoices, type ReportSetting } from './report';

export async function readReport(db: Statements, setting: ReportSetting, choices: ReportChoices) {
  const { range } = choices;
  const forWeight = await readGraphLogs(db, { range, span: 'month', hasTrend: true });
  // A graph's days hold only the nutrients that graphs show.
  const logs = await readDays(db, range);

  const source = sourceOf(
    { ...forWeight, logs },
    { ...setting.eater, today: setting.today, periods: [], groups: [] },
  );
  return buildReport(source, setting, choices);
}
