import type { DateKey } from '../../time/dates';
import { diaryTimeOf, MIDNIGHT } from '../../time/diary-time';
import { readDay, readTitle } from '../cells/day-text';
import { offsetMinOf, splitStamp } from '../cells/time-text';
import { plain, remembering } from '../cells/words';
import type { Ask, Reading } from '../reading/reading';
import { filled } from '../sheet/sheet';
import { createCalendar } from './calendar';
import { textOf, type Cells } from './row';
import type { Layout } from './tables';

/** "Date (UTC)", but not "Date (UTC+9)". */
const UTC_HEADING = /(utc|gmt)[\W0]*$/i;

/** An instant takes the time of the clock that the file names, or else of this device's. */
function onTheWall(date: DateKey, utcMin: number, aheadMin?: number) {
  const instant = new Date(Date.parse(date) + (Math.floor(utcMin) + (aheadMin ?? 0)) * 60_000);
  const local = aheadMin === undefined ? instant : new Date(instant.toISOString().slice(0, 19));
  const wall = diaryTimeOf(local, MIDNIGHT);
  return { date: wall.date, timeMin: wall.timeMin + utcMin - Math.floor(utcMin) };
}

/** Follows one column of dates down a file. */
export function createDating(reading: Reading, today: DateKey, ask: Ask) {
  const calendar = createCalendar(reading, today, ask);
  const titleOf = remembering(readTitle);
  const dayOf = remembering((text) => {
    const days = readDay(text);
    return days[reading.order] ?? days.mdy ?? days.dmy;
  });
  let date: DateKey | null = null;
  let last = { cell: '', stamp: splitStamp('') };
  /** Where each row of a day repeats the date, a row without one has lost it. */
  let blanksOverRepeats = 0;

  /** Of titles side by side, a layout's own is the last that starts before its end. */
  function noteTitles(cells: readonly string[], layout: Layout) {
    const own = filled(cells.slice(0, Math.max(0, ...layout.own) + 1));
    for (const text of [filled(cells).join(' '), ...own]) calendar.note(titleOf(text));
  }

  function dateOfLine(line: Cells) {
    const { cells, columns } = line;
    const cell = textOf(line, 'date');
    const stamp = cell === last.cell ? last.stamp : splitStamp(cell);
    const { dayText, timeMin } = stamp;
    const written = dayOf(dayText);
    blanksOverRepeats += dayText ? -Number(dayText === last.stamp.dayText) : 1;
    last = { cell, stamp };

    if (!written?.year) {
      const [year, month] = [textOf(line, 'year'), textOf(line, 'month')];
      const beside = [year.replace(/^\d\d$/, '20$&'), month.replace(/^\p{Nd}{1,2}$/u, '$&月')];
      const labels = filled(cells.slice(0, columns.date?.index)).filter((text) => /\D/.test(text));
      for (const text of [...labels, ...beside]) calendar.note(titleOf(text));
    }

    if (written) date = calendar.place(written, dayText);
    else if (dayText || blanksOverRepeats <= 0) date = null;

    const aheadMin = columns.utcOffset && offsetMinOf(plain(textOf(line, 'utcOffset')));
    const isUtc = aheadMin !== undefined || UTC_HEADING.test(columns.date?.heading ?? '');
    const offsetMin = stamp.offsetMin ?? (isUtc ? 0 : undefined);
    const isInstant = date && timeMin !== null && offsetMin !== undefined;

    return {
      ...(isInstant && date ? onTheWall(date, timeMin - offsetMin, aheadMin) : { date, timeMin }),
      isWritten: dayText !== '',
      lacksYear: written !== undefined && !written.year,
    };
  }

  return { noteTitles, dateOfLine };
}

export type Dating = ReturnType<typeof createDating>;
