import { dateKeyOf, type DateKey } from '../../dates';
import { timeMinOf } from '../../time-of-day';
import { dateOf, readDay, readTitle, type DayReadings, type WrittenDay } from '../cells/day-text';
import { splitStamp, type Stamp } from '../cells/time-text';
import type { Answers, Question } from '../outcomes';
import type { InBatches } from '../pace';
import { completeDay, directionOf } from './partial-days';
import { settleOrder } from './settle-order';
import { cellAt, type Line, type Sheet, type Table } from './tables';

export interface DatedLine extends Line {
  table: Table;
  /** `null` if the line has none that can be read, and none to take from the line above. */
  date: DateKey | null;
  hasOwnDate: boolean;
  timeMin: number | null;
}

interface StampedLine {
  line: Line;
  table: Table;
  stamp: Stamp;
}

const DITTO = /^(|〃|同上|同|↓|"|″)$/;

/** Joins the columns 年, 月 and 日, of which the first two are often written only as they change. */
function dateCellReader({ columns }: Table) {
  let [year, month] = ['', ''];

  return (line: Line) => {
    const day = cellAt(line, columns.date);
    year = cellAt(line, columns.year) || year;
    month = cellAt(line, columns.month) || month;

    if (DITTO.test(day)) return '';
    if (month && day.length <= 3) return `${year} ${month}月${day}`;
    return year && !/\d{4}/.test(day) ? `${year} ${day}` : day;
  };
}

function onThisDevice(date: DateKey | null, { timeMin, isUtc }: Stamp) {
  if (!isUtc || !date || timeMin === null) return { date, timeMin };

  const instant = new Date(Date.parse(date) + Math.floor(timeMin) * 60_000);
  return { date: dateKeyOf(instant), timeMin: timeMinOf(instant) + (timeMin % 1) };
}

export async function settleDates(
  { tables, titles }: Sheet,
  answers: Answers,
  inBatches: InBatches,
): Promise<DatedLine[] | Question> {
  const stamped: StampedLine[] = [];
  const readings = new Map<string, DayReadings>();

  for (const table of tables) {
    const dateCellOf = dateCellReader(table);

    await inBatches(table.lines, (lines) => {
      for (const line of lines) {
        const stamp = splitStamp(dateCellOf(line));
        if (!readings.has(stamp.dayText)) readings.set(stamp.dayText, readDay(stamp.dayText));
        stamped.push({ line, table, stamp });
      }
    });
  }

  const isJapanese = tables.some((table) => table.isJapanese);
  const order = answers.order ?? settleOrder(readings, isJapanese);
  if (typeof order !== 'string') return order;

  const dayIn = (days: DayReadings = {}) => days[order] ?? days.mdy ?? days.dmy;
  const direction = directionOf([...readings.values()].flatMap((days) => dayIn(days) ?? []));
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
    } else if (hasOwnDate || line === table.lines[0]) {
      const title = readTitle(stamp.dayText);
      if (title) before = completeDay(title, before, direction);
      date = null;
    }
    dated.push({ ...line, table, hasOwnDate, ...onThisDevice(date, stamp) });
  }
  return dated;
}
