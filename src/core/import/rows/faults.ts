import { DIARY_RANGE, isWithin } from '../../time/dates';
import { isSummaryLabel } from '../cells/summary-label';
import type { SkipReason } from '../outcomes';
import type { Field } from '../sheet/column-names';
import type { DatedLine } from '../sheet/settle-dates';
import { textOf } from './row';

const YES = /^(1(\.0+)?|true|yes|y|はい|削除|[○〇])$/i;

/** These say what a row is about. Figures without one of them, or a date, are a sum or a stray. */
const LABELS: Field[] = ['name', 'meal', 'time', 'metric'];

export const filledCells = ({ cells }: DatedLine) =>
  cells.map((cell) => cell.trim()).filter(Boolean);

function faultOfUndated(line: DatedLine): SkipReason | null {
  const filled = filledCells(line);
  if (filled.some(isSummaryLabel)) return 'summary';
  if (line.hasOwnDate) return filled.length === 1 ? 'nothing' : 'badDate';

  const isLabelled =
    line.table.meals.length > 0 ||
    textOf(line, 'exercise') !== '' ||
    LABELS.some((field) => textOf(line, field));
  return line.date && isLabelled ? null : 'noDate';
}

/** Why the whole line is left out, if it is. */
export function faultOf(line: DatedLine): SkipReason | null {
  const { date, hasOwnDate, cells, table } = line;
  const fault = hasOwnDate && date ? null : faultOfUndated(line);
  if (fault) return fault;

  // In the diary's own export, "Total" can only be the name of a food or a period.
  const maySum = !table.columns.periodRange;
  if (maySum && LABELS.some((field) => isSummaryLabel(textOf(line, field)))) return 'summary';

  if (cells.slice(table.width).some((cell) => cell.trim())) return 'extraCells';
  if (date && !isWithin(date, DIARY_RANGE)) return 'outsideCalendar';
  return YES.test(textOf(line, 'deleted')) ? 'deleted' : null;
}
