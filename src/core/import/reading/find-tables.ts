import { isDate } from '../cells/time-text';
import { isBlank } from '../cells/words';
import { MAX_COLUMNS } from '../outcomes';
import { cellsOf, filled, turned, type Line } from '../sheet/sheet';
import { meaningOf, readHeading } from './heading';
import type { TableReading } from './reading';

const HEADER_WITHIN_LINES = 50;
const DATE_HEADING = /(^|\0)[#\s]*(date|day|time|start|measure|[日年月測計記])/i;
const FIGURE_CELL = /(^|\0)[\s\d/.:-]*\d\s*(\0|$)/;

const meaningsIn = (cells: readonly string[]) =>
  cells.slice(0, MAX_COLUMNS).flatMap((cell) => meaningOf(readHeading(cell)) ?? []);

const isDating = (meaning: string) => meaning === 'date' || meaning === 'time';

const isWide = (cells: readonly string[]) => filled(cells).length > 1;

const namesDate = (cells: string[]) =>
  isWide(cells) && meaningsIn(cells).some(isDating) && !cells.some(isDate);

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

/** 朝 above 体重, and Weight above kg, are one name. 食事 above カロリー only groups it with others. */
function joinHeading(upper: string, lower: string) {
  const own = readHeading(lower);
  if (!upper || own.name === own.unit) return upper ? `${upper} (${lower})` : lower;

  const joined = readHeading(`${upper} ${lower}`);
  if (meaningOf(joined) ?? own.looseName) return `${upper} ${lower}`;
  return meaningOf(own) && !own.meal ? lower : `${upper} (${lower})`;
}

function tableOf(upper?: Line, lower?: Line, width = 0): TableReading {
  const [above, below] = [cellsOf(upper), cellsOf(lower)];
  // A merged cell is saved as its text and then empty cells.
  let merged = '';

  const columns = Array.from({ length: Math.max(above.length, below.length, width) }, (_, at) => {
    const [first = '', second = ''] = [above[at]?.trim(), below[at]?.trim()];
    merged = first || merged;
    return { heading: isBlank(second) ? first : joinHeading(merged, second), meaning: null };
  });
  return { header: [upper, lower].flatMap((line) => line?.text ?? []), columns };
}

/** A header may go on in the row beneath, or have the row above tell its equal headings apart. */
function tableAt(lines: readonly Line[], index: number) {
  const [above, line, below] = [lines[index - 1], lines[index], lines[index + 1]];
  const cells = cellsOf(line);
  const dateAt = cells.findIndex((cell) => meaningsIn([cell]).some(isDating));
  const mayJoin = (other?: Line) => other && !/\p{Nd}/u.test(other.text);

  const isSubheading = (cell: string, at: number) =>
    meaningsIn([cell]).length > 0 || (cell.trim() && !cells[at]?.trim());
  const isUndated = isBlank(cellsOf(below)[dateAt]?.trim() ?? '');
  if (isUndated && mayJoin(below) && cellsOf(below).some(isSubheading)) return tableOf(line, below);

  const repeats = new Set(filled(cells)).size < filled(cells).length;
  return repeats && mayJoin(above) && isWide(cellsOf(above)) ? tableOf(above, line) : tableOf(line);
}

/** Headings that mean nothing to the diary stand above the first dated row, if there are any. */
function firstHeaderAt(rows: readonly string[][]) {
  const named = [isKnownHeader, namesDate].map((is) => rows.findIndex(is)).find((at) => at >= 0);
  const datedAt = rows.findIndex((cells) => isDatedRow(cells) || FIGURE_CELL.test(cells[1] ?? ''));
  const mayHead = (cells: string[]) => filled(cells.slice(1)).length > 0;

  return named ?? rows.slice(0, Math.max(datedAt, 0)).map(mayHead).lastIndexOf(true);
}

/** Each different header of a sheet, with its columns still unread. */
export function findTables(lines: readonly Line[]): TableReading[] {
  const rows = topRows(lines);
  const start = firstHeaderAt(rows);
  const width = Math.max(0, ...rows.map((row) => row.length));
  const tables = [start < 0 ? tableOf(undefined, undefined, width) : tableAt(lines, start)];
  const seen = new Set(tables[0]?.header);

  for (const [index, line] of lines.entries()) {
    const { text } = line;
    if (index <= start || FIGURE_CELL.test(text) || !DATE_HEADING.test(text)) continue;
    if (!seen.has(text) && namesDate(cellsOf(line))) tables.push(tableAt(lines, index));
    seen.add(text);
  }
  return tables;
}
