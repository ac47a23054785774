import { memoize } from 'es-toolkit/function/memoize';
import { sum } from '../../numbers/numbers';
import { pace, stretch } from '../../tasks/progress';
import { addDays, DIARY_RANGE, isWithin, type DateKey } from '../../time/dates';
import { MINUTES_PER_DAY } from '../../time/time-of-day';
import { readTitle } from '../cells/day-text';
import { offsetMinOf, parseTime, splitStamp, type Stamp } from '../cells/time-text';
import { isSummaryLabel, plain } from '../cells/words';
import type { Task } from '../plan/plan';
import { headingsKey, type Reading } from '../reading/reading';
import type { Table } from '../reading/tables';
import { cellsOf, filled, isWide, type Line } from '../sheet/sheet';
import { createCalendar } from './calendar';
import { cellsIn, ownersOf, partsOf, type Part } from './parts';
import { textOf, type Cells, type Row } from './row';

/** A row without its cells, which would take too much memory. */
export type DatedLine = Pick<Row, 'source' | 'date' | 'timeMin' | 'meal'> & { part: Part };

/** "Date (UTC)", but not "Date (UTC+9)". */
const UTC_HEADING = /(utc|gmt)[\W0]*$/i;
const YES = /^(1(\.0+)?|true|yes|y|はい|削除|[○〇])$/i;
/** These say what a row is about. Figures without one of them, or a date, are a sum or a stray. */
const LABELS = ['name', 'meal', 'time', 'metric', 'person'] as const;

function isTitle(texts: string[], isDated: boolean) {
  const [first = '', second] = filled(texts);
  // A bare 2026 further to the right is a sum of kcal.
  const title = !(second && isDated) && (/\D/.test(first) || texts[0]) && readTitle(first);
  return title && (!second || title.isPlain);
}

/** Of titles side by side, a part's own is the last that starts before its end. */
const titlesIn = (texts: string[], { end }: Part) => [texts.join(' '), ...texts.slice(0, end)];

/** What may give a date its year or month: words to its left, and columns of those. */
const labelsBeside = (texts: string[], { date, year, month }: Cells) => [
  ...texts.slice(0, date?.index ?? 0).filter((text) => /[^\d\s]/.test(text)),
  textOf(year).replace(/^\d\d$/, '20$&'),
  textOf(month).replace(/^\p{Nd}{1,2}$/u, '$&月'),
];

/** Why the whole line is left out, if it is. */
function faultOf(texts: string[], cells: Cells, stamp: Stamp, date: DateKey | null, part: Part) {
  const labels = filled(LABELS.map((meaning) => textOf(cells[meaning])));
  const isSummary = (date && stamp.dayText ? labels : filled(texts)).some(isSummaryLabel);
  const isLabelled = labels.length > 0 || textOf(cells.date) || textOf(cells.exercise);

  // In the diary's own export, "Total" can only be a name.
  if (isSummary && !cells.periodRange && !cells.slot) return 'summary';
  if (!date && stamp.dayText) return isWide(texts) ? 'badDate' : 'nothing';
  if (!date || !isLabelled) return 'noDate';
  if (!isWithin(date, DIARY_RANGE)) return 'outsideCalendar';
  if (YES.test(textOf(cells.deleted))) return 'deleted';

  const [last = '', ...extra] = texts.slice(part.width - 1);
  const endsInRemark = cells.memo?.index === part.width - 1 && /^\p{L}/u.test(last);
  return !endsInRemark && filled(extra).length > 0 ? 'extraCells' : null;
}

/** An instant takes the time of the clock that the file names, or else of this device's. */
function onTheWall(date: DateKey, { timeMin, offsetMin }: Stamp, cells: Cells) {
  const aheadMin = cells.utcOffset && offsetMinOf(plain(cells.utcOffset.text));
  const isUtc = aheadMin !== undefined || UTC_HEADING.test(cells.date?.heading ?? '');
  if (timeMin === null || (offsetMin === undefined && !isUtc)) return { date, timeMin };

  const utcMin = timeMin - (offsetMin ?? 0);
  const instant = new Date(Date.parse(date) + utcMin * 60_000);
  const wallMin = utcMin + (aheadMin ?? -instant.getTimezoneOffset());
  const days = Math.floor(wallMin / MINUTES_PER_DAY);
  return { date: addDays(date, days), timeMin: wallMin - days * MINUTES_PER_DAY };
}

/** Files the user's lines under their days, and finds out who is in the file. */
export async function dateLines(tables: Table[], reading: Reading, task: Task) {
  const { today, dayEndMin, ask, skip, onProgress } = task;
  const days = new Map<DateKey, DatedLine[]>();
  const people = new Set<string>();
  const calendars: ReturnType<typeof createCalendar>[] = [];
  const calendarOf = (nth: number) => (calendars[nth] ??= createCalendar(reading, today, ask));
  const stampOf = memoize(splitStamp);
  const timeOf = memoize((cell: string) => parseTime(cell) ?? splitStamp(cell).timeMin);

  /** A line that was cut off may hold half a name. */
  function isTheUser(person?: string, source?: Line) {
    if (person && source?.doubt !== 'cutOff') people.add(person);
    return !person || person === (reading.person ?? person);
  }

  function momentOf(day: DateKey, stamp: Stamp, cells: Cells, part: Part) {
    const [wall, time] = [onTheWall(day, stamp, cells), textOf(cells.time)];
    if (part.meal) return { date: wall.date, timeMin: null, meal: part.meal };

    const isClock = /[\d０-９]/.test(time);
    const timeMin = isClock ? timeOf(time) : wall.timeMin;
    const own = textOf(cells.slot) || textOf(cells.meal) || (isClock ? '' : time);
    // In an outline, a food has the meal of the line above.
    const meal = !own && cells.outline && cells.name ? (days.get(day)?.at(-1)?.meal ?? '') : own;

    // A row with a meal is dated by its diary's day already, and 00:00 sharp stands for no time.
    if (meal || !timeMin || timeMin >= dayEndMin) return { date: wall.date, timeMin, meal };
    return { date: addDays(wall.date, -1), timeMin: timeMin + MINUTES_PER_DAY, meal };
  }

  function take(source: Line, part: Part, parts: Part[]) {
    const [texts, calendar] = [cellsOf(source), calendarOf(parts.indexOf(part))];
    const cells = cellsIn(texts, part);
    const stamp = stampOf(textOf(cells.date));
    if (!/\d{4}/.test(stamp.dayText)) calendar.note(labelsBeside(texts, cells));

    const day = calendar.follow(stamp.dayText);
    if (isTitle(texts, Boolean(day && stamp.dayText))) return calendar.note(titlesIn(texts, part));

    const isFilled = ({ own }: Part) => own.some(({ index }) => texts[index]?.trim());
    if (!isFilled(part) && parts.some(isFilled)) return null;

    const fault = faultOf(texts, cells, stamp, day, part);
    if (fault !== null || !day) return skip(source, fault ?? 'noDate');

    // A scale may name everyone but its owner.
    const person = cells.person && (cells.person.text || '–');
    if (isFilled(part) && !isTheUser(person, source)) return skip(source, 'someoneElse');

    const { date, timeMin, meal } = momentOf(day, stamp, cells, part);
    if (!days.has(date)) days.set(date, []);
    days.get(date)?.push({ date, timeMin, meal, source, part });

    const time = textOf(cells.time);
    return timeMin === null && /\d/.test(time) ? skip(source, 'detailLeftOut', time) : null;
  }

  const inBatches = pace(sum(tables.map(({ lines }) => lines.length)), stretch(onProgress, 0, 0.3));
  const byHeader = new Map(reading.tables.map((table) => [headingsKey(table), table.columns]));

  for (const table of tables) {
    const columns = byHeader.get(headingsKey(table)) ?? [];
    const owners = ownersOf(columns);
    const parts = partsOf(columns, (index) => isTheUser(owners[index]));

    for (const [nth, part] of parts.entries()) {
      for (const title of table.above) calendarOf(nth).note(titlesIn(cellsOf(title), part));
    }
    await inBatches(table.lines, (batch) => {
      for (const line of batch) {
        if (parts.length === 0) skip(line, 'noDate');
        for (const part of parts) take(line, part, parts);
      }
    });
  }

  const isClear = reading.person ? people.has(reading.person) : people.size === 1;
  if (people.size > 0 && !isClear) ask('person', '', [...people]);
  return { days, people: [...people], firstYear: calendarOf(0).firstYear() };
}
