import { unguardText } from '../../text/text-guard';
import { isBlank, remembering } from '../cells/words';
import type { Column } from './heading';
import { holdsEntries, readHeader, type Layout } from './layout';
import { joinHeader } from './two-row-header';

export interface Line {
  /** Where it starts in the file, from 1. */
  line: number;
  cells: string[];
}

export interface Table extends Layout {
  width: number;
  lines: Line[];
}

export interface Sheet {
  /** The lines above the first header, which may give a unit or a year. */
  titles: string[];
  tables: Table[];
}

export const cellAt = ({ cells }: Line, column?: Column) =>
  column ? unguardText(cells[column.index]?.trim() ?? '') : '';

/** Each text of a column, once. */
export const textsOf = (lines: readonly Line[], column?: Column) => [
  ...new Set(column && lines.map((line) => cellAt(line, column))),
];

const DATE_HEADING = /^[#\s]*(date|day|time|measure|[日年月測計記]\D*$)/i;

/** Libra and people leave a closing remark unquoted, so a separator inside it makes more cells. */
function withWholeRemark(line: Line, { columns: { memo }, width }: Table): Line {
  const isSplit = line.cells.length > width && memo?.index === width - 1;
  if (!isSplit || !/^\p{L}/u.test(cellAt(line, memo))) return line;

  const remark = line.cells.slice(memo.index).filter(Boolean).join(',');
  return { ...line, cells: [...line.cells.slice(0, memo.index), remark] };
}

/** A file may hold a table for each month or subject, one under another. */
export function splitTables(lines: readonly Line[]): Sheet {
  const titles: string[] = [];
  const tables: Table[] = [];
  const layoutsOf = remembering((header) => readHeader(header.split('\0')));
  let lowerHeader: Line | undefined;

  for (const [index, line] of lines.entries()) {
    if (line === lowerHeader) continue;

    const last = tables.at(-1);
    const mayBeHeader = !last || DATE_HEADING.test(cellAt(line, last.columns.date));
    const layouts = mayBeHeader ? layoutsOf(line.cells.join('\0')) : [];

    // A later table of something else, such as steps, still ends the one above it.
    if (last ? layouts.length > 0 : layouts.some(holdsEntries)) {
      const below = lines[index + 1];
      const isUndated = below && isBlank(cellAt(below, layouts[0]?.columns.date));
      const joined = isUndated ? joinHeader(line.cells, below.cells) : null;
      if (joined) lowerHeader = below;

      // Tables side by side share their lines.
      const body = { width: (joined ?? line.cells).length, lines: [] };
      tables.push(
        ...(joined ? readHeader(joined) : layouts).map((layout) => ({ ...layout, ...body })),
      );
    } else if (last) last.lines.push(withWholeRemark(line, last));
    else titles.push(line.cells.join(' '));
  }
  return { titles, tables };
}
