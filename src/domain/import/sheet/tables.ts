import { unguardText } from '../../text-guard';
import { decimalMarkIn, type DecimalMark } from '../cells/figure-text';
import { COLUMN_NAMES, FIELDS } from './column-names';
import type { Column } from './heading';
import { readHeader, type Layout } from './layout';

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
  decimalMark?: DecimalMark;
}

export const cellAt = ({ cells }: Line, column?: Column) =>
  column ? unguardText(cells[column.index]?.trim() ?? '') : '';

const DATE_HEADING = /^[#\s]*(date|day|time|measure|[日年月測計記]\D*$)/i;

/** A file may hold a table for each month or subject, one under another. */
export function splitTables(lines: readonly Line[]): Pick<Sheet, 'titles' | 'tables'> {
  const titles: string[] = [];
  const tables: Table[] = [];

  for (const line of lines) {
    const last = tables.at(-1);
    const mayBeHeader = !last || DATE_HEADING.test(cellAt(line, last.columns.date));
    const layouts = mayBeHeader ? readHeader(line.cells) : [];

    if (layouts.length > 0) {
      // Tables side by side share their lines.
      const body = { width: line.cells.length, lines: [] };
      tables.push(...layouts.map((layout) => ({ ...layout, ...body })));
    } else if (last) last.lines.push(line);
    else titles.push(line.cells.join(' '));
  }
  return { titles, tables };
}

/** The mark of the first figure that can be read in only one way. */
export function findDecimalMark(tables: readonly Table[]): DecimalMark | undefined {
  for (const { columns, lines } of tables) {
    const figures = FIELDS.flatMap((field) => (COLUMN_NAMES[field].scale && columns[field]) ?? []);

    for (const line of lines) {
      const mark = figures.map((column) => decimalMarkIn(cellAt(line, column))).find(Boolean);
      if (mark) return mark;
    }
  }
  return undefined;
}
