import type { Subject } from '../../export/subjects';
import type { DatedLine } from '../rows/date-lines';
import { rowsOf } from '../rows/plain-rows';
import { cellsOf, filled } from '../sheet/sheet';
import { body } from '../subjects/body';
import { exercise } from '../subjects/exercise';
import { food } from '../subjects/food';
import { measures } from '../subjects/measures';
import { cycles, memos } from '../subjects/notes';
import type { Importer, InRow, Planning } from '../subjects/subject';
import type { Addition, Offer } from './plan';

/** The weigh-ins come first, because exercise is worked out from them. */
const IMPORTERS = { body, food, exercise, measures, cycles, memos };

/** What differs from the diary's own for that day is kept apart, to be asked about. */
function offer(subject: Subject, offered: InRow<Offer<Subject>>, { today, add }: Planning) {
  const { row, entry, replaces } = offered;
  const old: Record<string, unknown> | undefined = replaces;
  const isKept = ([key, value]: [string, unknown]) => String(old?.[key]) === String(value);
  if (old && Object.entries(entry).every(isKept)) return row.skip('known');

  const isMeasured = subject === 'body' || subject === 'measures' || subject === 'cycles';
  if (isMeasured && row.date > today) return row.skip('futureWeight');

  const { line, doubt: ofLine } = row.source;
  const ofClash = replaces && (subject === 'memos' ? 'joinsMemo' : 'differs');
  const doubt = ofLine === 'cutOff' ? ofLine : (ofClash ?? offered.doubt ?? ofLine);
  return add({ subject, line, entry, replaces, doubt } as Addition);
}

/** Has each subject read one day's lines, and compare what it finds with the diary. */
export async function planDay(lines: readonly DatedLine[], planning: Planning) {
  const unused = new Set(lines.map(({ source }) => source));
  const rows = lines.flatMap((line) =>
    rowsOf(line, planning.decimalMark, (reason, text) => {
      unused.delete(line.source);
      return planning.skip(line.source, reason, text);
    }),
  );

  for (const subject of Object.keys(IMPORTERS) as Subject[]) {
    const importer: Importer<Subject, object> = IMPORTERS[subject];
    const found = rows.flatMap((row) => importer.read(row, planning) ?? []);
    if (!found[0]) continue;

    for (const { row } of found) unused.delete(row.source);
    const logged = await planning.diary.entriesOn(subject, found[0].row.date);
    const offers = await importer.plan(found, logged, planning);
    for (const each of offers) if (each) offer(subject, each, planning);
  }

  for (const source of unused) {
    // A date by itself heads the lines beneath it.
    const heads = lines.length > 1 && !source.doubt && filled(cellsOf(source)).length === 1;
    if (!heads) planning.skip(source, 'nothing');
  }
}
