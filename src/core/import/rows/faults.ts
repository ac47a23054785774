import { DIARY_RANGE, isWithin } from '../../time/dates';
import { parseFigure } from '../cells/figure-text';
import { isSummaryLabel } from '../cells/words';
import { UNNAMED } from '../reading/reading';
import { filled } from '../sheet/sheet';
import type { Dating } from './dating';
import { textOf, type Cells } from './row';
import type { Layout } from './tables';

const YES = /^(1(\.0+)?|true|yes|y|はい|削除|[○〇])$/i;

/** These say what a row is about. Figures without one of them, or a date, are a sum or a stray. */
const LABELS = ['name', 'meal', 'time', 'metric', 'person'] as const;

/** Why the whole line is left out, if it is. */
export function faultOf(line: Cells, dated: ReturnType<Dating['dateOfLine']>, { meals }: Layout) {
  const { date, isWritten, timeMin } = dated;
  // In the diary's own export, "Total" can only be a name.
  const isOwn = line.columns.periodRange ?? line.columns.slot;
  const labels = filled(LABELS.map((meaning) => textOf(line, meaning)));
  if (!isOwn && (date && isWritten ? labels : filled(line.cells)).some(isSummaryLabel))
    return 'summary';

  const isLabelled =
    labels.length + meals.length > 0 || timeMin !== null || textOf(line, 'exercise');
  if (!date || !(isWritten || isLabelled)) return isWritten ? 'badDate' : 'noDate';
  if (!isWithin(date, DIARY_RANGE)) return 'outsideCalendar';
  return YES.test(textOf(line, 'deleted')) ? 'deleted' : null;
}

export function isSomeoneElse(line: Cells, person: string) {
  if (line.columns.person) return person !== (textOf(line, 'person') || UNNAMED);

  const [side, bound] = person.split(' ');
  const over = Number(parseFigure(textOf(line, 'weight'))?.value) - Number(bound);
  return side === '<' ? over >= 0 : side === '>' && over < 0;
}
