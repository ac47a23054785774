import { compact } from 'es-toolkit/array/compact';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { Subject } from '../../export/subjects';
import { daysBetween, type DateKey } from '../../time/dates';
import type { Reading } from '../reading/reading';
import type { DatedLine } from '../rows/date-lines';
import { cellsIn } from '../rows/parts';
import type { Row } from '../rows/row';
import { cellsOf, isWide } from '../sheet/sheet';
import { body, measures } from '../subjects/body';
import { exercise } from '../subjects/exercise';
import { food } from '../subjects/food';
import { cycles, memos } from '../subjects/notes';
import type { Addition, Importer, Offer, Task } from './plan';

/** The weigh-ins come first, because exercise is worked out from them. */
const IMPORTERS = { body, food, exercise, measures, cycles, memos };
const DATE_JUMP_DAYS = 90;

/** What differs from the diary's own for that day is kept apart, to be asked about. */
function additionOf(subject: Subject, offer: Offer<Subject>, task: Task) {
  const { row, entry, replaces } = offer;
  if (replaces && isEqual(replaces, { ...replaces, ...entry })) return row.skip('known');

  const isMeasured = subject === 'body' || subject === 'measures' || subject === 'cycles';
  if (isMeasured && row.date > task.today) return row.skip('futureWeight');

  const { line, text } = row.source;
  const ofLine = row.source.doubt ?? (text.includes('\uFFFD') ? 'garbled' : undefined);
  const ofClash = replaces && (subject === 'memos' ? 'joinsMemo' : 'differs');
  const doubt = ofLine === 'cutOff' ? ofLine : (ofClash ?? offer.doubt ?? ofLine);
  return { subject, line, entry, replaces, doubt } as Addition;
}

/** Has each subject read one day's lines, and compare what it finds with the diary. */
async function planDay(lines: DatedLine[], { decimalMark }: Reading, task: Task) {
  const additions: Addition[][] = [];
  const unused = new Set(lines.map(({ source }) => source));
  const rows = lines.map((line): Row => ({
    ...line,
    cells: cellsIn(cellsOf(line.source), line.part),
    decimalMark,
    skip(reason, text) {
      unused.delete(line.source);
      return task.skip(line.source, reason, text);
    },
  }));

  for (const subject of Object.keys(IMPORTERS) as Subject[]) {
    const importer: Importer<Subject, { row: Row }> = IMPORTERS[subject];
    const found = rows.flatMap((row) => importer.read(row, task) ?? []);
    if (!found[0]) continue;

    for (const { row } of found) unused.delete(row.source);
    const logged = await task.diary.entriesOn(subject, found[0].row.date);
    const offers = compact(await importer.plan(found, logged, task));
    additions.push(compact(offers.map((offer) => additionOf(subject, offer, task))));
  }

  for (const source of unused) {
    // A date by itself heads the lines beneath it.
    const heads = lines.length > 1 && !source.doubt && !isWide(cellsOf(source));
    if (!heads) task.skip(source, 'nothing');
  }
  return additions.flat();
}

/** Goes through a file's days in order. The first has none before it, so it looks to the next. */
export async function planDays(days: Map<DateKey, DatedLine[]>, reading: Reading, task: Task) {
  const dates = [...days.keys()].sort();
  const additions: Addition[] = [];

  for (const [at, date] of dates.entries()) {
    const isJump = Math.abs(daysBetween(date, dates[at - 1] ?? dates[1] ?? date)) > DATE_JUMP_DAYS;

    for (const addition of await planDay(days.get(date) ?? [], reading, task)) {
      if (isJump) addition.doubt ??= 'dateJump';
      additions.push(addition);
    }
    await task.onProgress(0.3 + (0.7 * at) / dates.length);
  }
  return additions;
}
