import { flatMapPaced, type OnProgress } from '../../tasks/progress';
import { parseFigure } from '../cells/figure-text';
import { isDate } from '../cells/time-text';
import { isBlank } from '../cells/words';
import { MAX_COLUMNS } from '../outcomes';
import { cellsOf, filled, lineOf, turned, type Line } from '../sheet/sheet';
import { meaningOf, readHeading } from './heading';

/** One run of lines under a header. */
export interface Table {
  /** The lines by which it is known: none, one or two. */
  header: string[];
  headings: string[];
  /** Its header and, at the top of a sheet, the sheet's name and titles. */
  above: Line[];
  lines: Line[];
}

const HEADER_WITHIN_LINES = 50;
const DATE_HEADING = /(^|\0)[#\s]*(date|day|time|start|measure|[日年月測計記])/i;
const FIGURE_CELL = /(^|\0)[\s\d/.:-]*\d\s*(\0|$)/;

const meaningIn = (cell: string) =>
  /\p{L}/u.test(cell) ? meaningOf(readHeading(cell)) : undefined;
const meaningsIn = (cells: string[]) => cells.slice(0, MAX_COLUMNS).map(meaningIn).filter(Boolean);
const isDating = (meaning?: string) => meaning === 'date' || meaning === 'time';
const isWide = (cells: string[]) => filled(cells).length > 1;

const namesDate = (cells: string[]) =>
  isWide(cells) && !cells.some(isDate) && meaningsIn(cells).some(isDating);

export const isKnownHeader = (cells: string[]) =>
  namesDate(cells) && !meaningsIn(cells).every(isDating);

export const isDatedRow = (cells: string[]) => isWide(cells) && cells.some(isDate);

const topRows = (lines: readonly Line[]) => lines.slice(0, HEADER_WITHIN_LINES).map(cellsOf);

export const hasKnownHeader = (lines: readonly Line[]) => topRows(lines).some(isKnownHeader);

export function runsAcross(lines: readonly Line[]) {
  if (hasKnownHeader(lines)) return false;

  const dates = topRows(lines).flatMap((row) => row.slice(0, 99).filter(isDate).length || []);
  if (Math.max(...dates) > dates.length) return true;
  return hasKnownHeader(turned(lines.slice(0, HEADER_WITHIN_LINES)));
}

/** Headings that mean nothing to the diary stand above the first dated row, if there are any. */
export function firstHeaderAt(lines: readonly Line[]) {
  const rows = topRows(lines);
  const named = [isKnownHeader, namesDate].map((is) => rows.findIndex(is)).find((at) => at >= 0);
  const datedAt = rows.findIndex((cells) => isDatedRow(cells) || parseFigure(cells[1] ?? ''));
  const mayHead = (cells: string[]) => filled(cells.slice(1)).length > 0;

  return named ?? rows.slice(0, Math.max(datedAt, 0)).map(mayHead).lastIndexOf(true);
}

/** A header may go on in the row beneath, or have the row above tell its equal headings apart. */
function headerAt(lines: readonly Line[], index: number) {
  const [above = [], cells = [], below = []] = [-1, 0, 1].map((by) => cellsOf(lines[index + by]));
  const mayJoin = (other: string[]) => !/\p{Nd}/u.test(other.join());
  const isSubheading = (cell: string, at: number) =>
    meaningIn(cell) ?? (cell.trim() && !cells[at]?.trim());

  const isUndated = isBlank(below[cells.map(meaningIn).findIndex(isDating)] ?? '');
  if (isUndated && mayJoin(below) && below.some(isSubheading)) return [cells, below];

  const repeats = new Set(filled(cells)).size < filled(cells).length;
  return repeats && mayJoin(above) && isWide(above) ? [above, cells] : [cells];
}

/** 朝 above 体重, and Weight above kg, are one name. 食事 above カロリー only groups it with others. */
function joinHeading(upper: string, lower: string) {
  const own = readHeading(lower);
  if (!upper || own.name === own.unit) return upper ? `${upper} (${lower})` : lower;

  if (meaningIn(`${upper} ${lower}`) ?? own.about) return `${upper} ${lower}`;
  return meaningOf(own) && !own.meal ? lower : `${upper} (${lower})`;
}

function headingsOf([upper = [], lower = []]: string[][], width: number) {
  // A merged cell is saved as its text and then empty cells.
  let merged = '';

  return Array.from({ length: width }, (_, at) => {
    const [first = '', second = ''] = [upper[at]?.trim(), lower[at]?.trim()];
    merged = first || merged;
    return isBlank(second) ? first : joinHeading(merged, second);
  });
}

export async function splitTables(lines: Line[], sheetName: string, onProgress: OnProgress) {
  const first = firstHeaderAt(lines);
  const top = [lineOf(0, [sheetName]), ...lines.slice(0, first + 1)];
  const isHeader = (line: Line) =>
    line.text === lines[first]?.text ||
    (!FIGURE_CELL.test(line.text) && DATE_HEADING.test(line.text) && namesDate(cellsOf(line)));
  const later = await flatMapPaced(lines, onProgress, (line, index) =>
    index > first && isHeader(line) ? index : [],
  );

  return flatMapPaced([first, ...later], onProgress, (start, nth): Table => {
    const rows = start < 0 ? [] : headerAt(lines, start);
    const header = rows.map((cells) => lineOf(0, cells).text);
    const width = Math.max(0, ...(start < 0 ? topRows(lines) : rows).map(({ length }) => length));

    return {
      header,
      headings: headingsOf(rows, width),
      above: nth > 0 ? lines.slice(start, start + 1) : top,
      lines: lines.slice(start + 1, later[nth]).filter(({ text }) => !header.includes(text)),
    };
  });
}
