import type { InBatches } from '../../tasks/progress';
import type { DateKey } from '../../time/dates';
import { diaryTimeOf, MIDNIGHT } from '../../time/diary-time';
import { dateOf, readDay, readTitle, type DayReadings, type WrittenDay } from '../cells/day-text';
import type { Stamp } from '../cells/time-text';
import type { Answers, Question } from '../outcomes';
import { completeDay, directionOf } from './partial-days';
import { settleOrder } from './settle-order';
import { datesOnlyFirstRows, readStamps } from './stamps';
import type { Line, Sheet, Table } from './tables';

export interface DatedLine extends Line {
  table: Table;
  /** `null` if the line has none that can be read, and none to take from the line above. */
  date: DateKey | null;
  hasOwnDate: boolean;
  timeMin: number | null;
}

function onThisDevice(date: DateKey | null, { timeMin, offsetMin }: Stamp) {
  if (offsetMin === undefined || !date || timeMin === null) return { date, timeMin };

  const instant = new Date(Date.parse(date) + (Math.floor(timeMin) - offsetMin) * 60_000);
  const here = diaryTimeOf(instant, MIDNIGHT);
  return { date: here.date, timeMin: here.timeMin + (timeMin % 1) };
}

export async function settleDates(
  { tables, titles }: Sheet,
  answers: Answers,
  inBatches: InBatches,
): Promise<DatedLine[] | Question> {
  const stamped = await readStamps(tables, inBatches);
  const dayTexts = [...new Set(stamped.map(({ stamp }) => stamp.dayText))];
  const readings = new Map(dayTexts.map((text) => [text, readDay(text)]));

  const order = answers.order ?? settleOrder(readings, tables);
  if (typeof order !== 'string') return order;

  const dayIn = (days: DayReadings = {}) => days[order] ?? days.mdy ?? days.dmy;
  const direction = directionOf([...readings.values()].flatMap((days) => dayIn(days) ?? []));
  const carriesDates = datesOnlyFirstRows(stamped);
  const dated: DatedLine[] = [];

  const titled = titles.flatMap((title) => readTitle(title) ?? []);
  let before: WrittenDay = {
    year: titled.find(({ year }) => year)?.year ?? answers.year,
    month: titled.find(({ month }) => month)?.month,
  };
  let date: DateKey | null = null;

  for (const { line, table, stamp } of stamped) {
    const written = dayIn(readings.get(stamp.dayText));
    const hasOwnDate = stamp.dayText !== '';

    if (written && (written.month ?? before.month)) {
      before = completeDay(written, before, direction);
      if (!before.year) return { about: 'year', example: stamp.dayText };
      date = dateOf(before);
    } else if (hasOwnDate || !carriesDates || line === table.lines[0]) {
      const title = readTitle(stamp.dayText);
      if (title) before = completeDay(title, before, direction);
      date = null;
    }
    dated.push({ ...line, table, hasOwnDate, ...onThisDevice(date, stamp) });
  }
  return dated;
}
