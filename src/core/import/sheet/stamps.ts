import type { InBatches } from '../../tasks/progress';
import { splitStamp, type Stamp } from '../cells/time-text';
import { remembering } from '../cells/words';
import { cellAt, type Line, type Table } from './tables';

interface StampedLine {
  line: Line;
  table: Table;
  stamp: Stamp;
}

const DITTO = /^(|〃|同上|同|↓|"|″)$/;

/** "Date (UTC)", but not "Date (UTC+9)". */
const UTC_HEADING = /(utc|gmt)0*$/;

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

export async function readStamps(tables: readonly Table[], inBatches: InBatches) {
  const stamped: StampedLine[] = [];

  for (const table of tables) {
    const dateCellOf = dateCellReader(table);
    const zone = UTC_HEADING.test(table.columns.date?.name ?? '') ? { offsetMin: 0 } : {};
    const stampOf = remembering((cell) => ({ ...splitStamp(cell), ...zone }));

    await inBatches(table.lines, (lines) => {
      for (const line of lines) stamped.push({ line, table, stamp: stampOf(dateCellOf(line)) });
    });
  }
  return stamped;
}

/** Where each row of a day repeats the date, a row without one has lost it. */
export function datesOnlyFirstRows(stamped: readonly StampedLine[]) {
  const texts = stamped.map(({ stamp }) => stamp.dayText);
  const blanks = texts.filter((text) => text === '');
  const repeats = texts.filter((text, index) => text !== '' && text === texts[index - 1]);

  return blanks.length > repeats.length;
}
