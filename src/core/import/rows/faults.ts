import { DIARY_RANGE, isWithin } from '../../time/dates';
import { isSummaryLabel } from '../cells/words';
import { filled } from '../sheet/sheet';
import type { Dated } from './dating';
import type { Layout } from './layouts';
import { textOf, type Cells } from './row';

const YES = /^(1(\.0+)?|true|yes|y|はい|削除|[○〇])$/i;

/** These say what a row is about. Figures without one of them, or a date, are a sum or a stray. */
const LABELS = ['name', 'meal', 'time', 'metric', 'person'] as const;

/** Why the whole line is left out, if it is. */
export function faultOf(texts: string[], cells: Cells, dated: Dated, { meals, width }: Layout) {
  const { date, isWritten, hasTime } = dated;
  const labels = filled(LABELS.map((meaning) => textOf(cells[meaning])));
  const isLabelled = labels.length + meals.length > 0 || hasTime || textOf(cells.exercise);
  // In the diary's own export, "Total" can only be a name.
  const isOwn = cells.periodRange ?? cells.slot;

  if (!isOwn && (date && isWritten ? labels : filled(texts)).some(isSummaryLabel)) return 'summary';
  if (!date && isWritten) return filled(texts).length > 1 ? 'badDate' : 'nothing';
  if (!date || !(isWritten || isLabelled)) return 'noDate';
  if (!isWithin(date, DIARY_RANGE)) return 'outsideCalendar';
  if (YES.test(textOf(cells.deleted))) return 'deleted';
  return filled(texts.slice(width)).length > 0 ? 'extraCells' : null;
}
