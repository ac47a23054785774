import { addDays, type DateKey } from '../../time/dates';
import { diaryDateAt } from '../../time/diary-time';
import { MINUTES_PER_DAY } from '../../time/time-of-day';
import { readDay, readTitle } from '../cells/day-text';
import { offsetMinOf, parseTime, splitStamp, type Stamp } from '../cells/time-text';
import { plain, remembering } from '../cells/words';
import type { Ask, Reading } from '../reading/reading';
import { filled } from '../sheet/sheet';
import { createCalendar } from './calendar';
import type { Layout } from './layouts';
import { textOf, type Cells, type Moment } from './row';

export interface Clock {
  today: DateKey;
  dayEndMin: number;
}

/** "Date (UTC)", but not "Date (UTC+9)". */
const UTC_HEADING = /(utc|gmt)[\W0]*$/i;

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

function isTitle(texts: readonly string[], isDated: boolean) {
  const [first = '', second] = filled(texts);
  // A bare 2026 further to the right is a sum of kcal.
  const mayBe = !(second && isDated) && (/\D/.test(first) || texts[0] === first);
  const title = mayBe ? readTitle(first) : undefined;
  return title && (!second || title.isPlain);
}

/** Follows one column of dates down a file. */
export function createDating(reading: Reading, { today, dayEndMin }: Clock, ask: Ask) {
  const calendar = createCalendar(reading, today, ask);
  const [stampOf, daysOf] = [remembering(splitStamp), remembering(readDay)];
  const timeOf = remembering((cell) => parseTime(cell) ?? splitStamp(cell).timeMin);

  let before = { dayText: '', date: null as DateKey | null };
  /** Where each row of a day repeats the date, a row without one has lost it. */
  let blanksOverRepeats = 0;
  let firstWithoutYear: DateKey | null = null;

  /** Of titles side by side, a layout's own is the last that starts before its end. */
  const noteTitles = (texts: string[], { own }: Layout) =>
    calendar.note([filled(texts).join(' '), ...texts.slice(0, Math.max(0, ...own) + 1)]);

  /** `null` for a title, which is noted for the lines beneath it. */
  function dateOf(texts: string[], cells: Cells, layout: Layout) {
    const { dayText, timeMin } = stampOf(textOf(cells.date));
    const days = daysOf(dayText);
    const written = days[reading.order] ?? days.mdy ?? days.dmy;

    if (!written?.year) {
      const labels = texts.slice(0, cells.date?.index).filter((text) => /[^\d\s]/.test(text));
      if (!written) labels.push(dayText);
      const year = textOf(cells.year).replace(/^\d\d$/, '20$&');
      calendar.note([...labels, year, textOf(cells.month).replace(/^\p{Nd}{1,2}$/u, '$&月')]);
    }
    blanksOverRepeats += dayText ? -Number(dayText === before.dayText) : 1;
    const carried = !dayText && blanksOverRepeats > 0 ? before.date : null;
    const date = written ? calendar.place(written, dayText) : carried;
    before = { dayText, date };
    if (written && !written.year) firstWithoutYear ??= date;

    const dated = { date, isWritten: dayText !== '', hasTime: timeMin !== null };
    return isTitle(texts, dated.isWritten && date !== null) ? noteTitles(texts, layout) : dated;
  }

  function momentOf(cells: Cells, writtenDate: DateKey): Moment {
    const wall = onTheWall(writtenDate, stampOf(textOf(cells.date)), cells);
    const time = textOf(cells.time);
    const isClock = /[\d０-９]/.test(time);
    const clockMin = isClock ? timeOf(time) : wall.timeMin;
    const meal = textOf(cells.slot) || textOf(cells.meal) || (isClock ? '' : time);

    // A row with a meal is dated by its diary's day already, and 00:00 sharp stands for no time.
    const date = clockMin && !meal ? diaryDateAt(wall.date, clockMin, dayEndMin) : wall.date;
    const timeMin = clockMin && clockMin + (date === wall.date ? 0 : MINUTES_PER_DAY);
    return { date, timeMin, meal };
  }

  return { noteTitles, dateOf, momentOf, firstWithoutYear: () => firstWithoutYear };
}

export type Dating = ReturnType<typeof createDating>;
export type Dated = NonNullable<ReturnType<Dating['dateOf']>>;
