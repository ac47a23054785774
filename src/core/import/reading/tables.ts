import { flatMapPaced, type OnProgress } from '../../tasks/progress';
import { readTitle } from '../cells/day-text';
import { parseFigure } from '../cells/figure-text';
import { isDate } from '../cells/time-text';
import { isBlank } from '../cells/words';
import { cellsOf, filled, isWide, lineOf, MAX_COLUMNS, turned } from '../sheet/sheet';
import type { Line, Sheet } from '../sheet/sheet';
import { meaningIn } from './heading';
import type { Ask } from './reading';

const HEADER_WITHIN_LINES = 50;
const FIGURE_CELL = /(^|\0)[\s\d/.:-]*\d[\s日]*(\0|$)/;

const meaningsIn = (cells: string[]) => cells.slice(0, MAX_COLUMNS).map((cell) => meaningIn(cell));
const isDating = (meaning?: string) => meaning === 'date' || meaning === 'time';

const namesDate = (cells: string[]) =>
  isWide(cells) && !cells.some(isDate) && meaningsIn(cells).some(isDating);

export const isKnownHeader = (cells: string[]) =>
  namesDate(cells) && meaningsIn(cells).some((meaning) => meaning && !isDating(meaning));

/** A header may have no word for its dates, or no column of them. */
const namesOthers = (cells: string[]) =>
  !cells.some((cell) => parseFigure(cell) ?? isDate(cell)) &&
  new Set(meaningsIn(cells).filter(Boolean)).size > 1;

const topRows = (lines: Line[]) => lines.slice(0, HEADER_WITHIN_LINES).map(cellsOf);

export function runsAcross(lines: Line[]) {
  if (topRows(lines).some(isKnownHeader)) return false;

  const dates = topRows(lines).flatMap((row) => row.slice(0, 99).filter(isDate).length || []);
  if (Math.max(...dates) > dates.length) return true;
  return topRows(turned(lines.slice(0, HEADER_WITHIN_LINES))).some(isKnownHeader);
}

/** Headings that mean nothing to the diary stand above the first dated row, if there are any. */
function firstHeaderAt(lines: Line[]) {
  const rows = topRows(lines);
  const named = [isKnownHeader, namesDate, namesOthers].find((is) => rows.some(is));
  if (named) return rows.findIndex(named);

  const datedAt = rows.findIndex((row) => parseFigure(row[1]) ?? (isWide(row) && row.some(isDate)));
  const mayHead = (cells: string[]) => filled(cells.slice(1)).length > 0;
  return rows.slice(0, Math.max(datedAt, 0)).map(mayHead).lastIndexOf(true);
}

/** Sheets with the same headings are several people's or copies, unless they are named for months. */
export function chooseSheets(book: Sheet[], ask: Ask) {
  const known = book.filter(({ lines }) => topRows(lines).some(isKnownHeader) || runsAcross(lines));
  const open = known.length > 0 ? known : book;
  const all = open.map((sheet) => book.indexOf(sheet));
  const undated = open.filter(({ name }) => !readTitle(name));
  const kinds = new Set(undated.map(({ lines }) => lines[firstHeaderAt(lines)]?.text));

  const nameOf = (chosen: number[]) => (chosen === all ? '' : (book[chosen[0] ?? 0]?.name ?? ''));
  if (kinds.size < undated.length) ask('sheets', '', [...all.map((at) => [at]), all], nameOf);
  return all;
}

/** A header may go on in the row beneath, or have the row above tell its equal headings apart. */
function headerAt(lines: Line[], index: number) {
  const [above = [], cells = [], below = []] = [-1, 0, 1].map((by) => cellsOf(lines[index + by]));
  const mayJoin = (other: string[]) => !/(?<![a-z])\p{Nd}/u.test(other.join());
  const isSubheading = (cell: string, at: number) => meaningIn(cell) ?? (cell && !cells[at]);

  const underDate = below[meaningsIn(cells).findIndex(isDating)] ?? '';
  const isUndated = isBlank(underDate) || meaningIn(underDate) === 'unit';
  if (isUndated && mayJoin(below) && below.some(isSubheading)) return [cells, below];

  const repeats = new Set(filled(cells)).size < filled(cells).length;
  return repeats && mayJoin(above) && isWide(above) ? [above, cells] : [cells];
}

/** Two rows make one name, as in 朝 体重. A merged cell is saved as its text and then empty cells. */
function headingAt([upper = [], lower = []]: string[][], at: number) {
  const [own = '', beneath = ''] = [upper[at]?.trim(), lower[at]?.trim()];
  const merged = meaningIn(beneath) === 'date' ? [] : filled(upper.slice(0, at + 1)).slice(-1);
  return isBlank(beneath) ? own : [...merged, beneath].join(' ');
}

/** The runs of lines under each header. `above` has that, after any name and titles of the sheet. */
export async function splitTables(sheet: Sheet, isAcross: boolean, onProgress: OnProgress) {
  const lines = isAcross ? turned(sheet.lines) : sheet.lines;
  const first = firstHeaderAt(lines);
  const top = [lineOf(0, [sheet.name]), ...lines.slice(0, first + 1)];
  const isHeader = (line: Line) =>
    line.text === lines[first]?.text || (!FIGURE_CELL.test(line.text) && namesDate(cellsOf(line)));
  const later = await flatMapPaced(lines, onProgress, (line, index) =>
    index > first && isHeader(line) ? index : [],
  );

  return flatMapPaced([first, ...later], onProgress, (start, nth) => {
    const rows = start < 0 ? [] : headerAt(lines, start);
    const length = Math.max(0, ...(start < 0 ? topRows(lines) : rows).map((row) => row.length));
    // Each day may have a table of its own, beneath its date.
    const isDated = nth === 0 && isDate(filled(cellsOf(lines[start - 1])).join());
    const from = isDated && !rows.some(namesDate) ? start - 1 : start + 1;
    const header = rows.map((cells) => lineOf(0, cells).text);

    return {
      header,
      headings: Array.from({ length }, (_, at) => headingAt(rows, at)),
      above: nth > 0 ? lines.slice(start, start + 1) : top,
      lines: lines.slice(from, later[nth]).filter(({ text }) => !header.includes(text)),
    };
  });
}

export type Table = Awaited<ReturnType<typeof splitTables>>[number];
