import type { Meaning } from '../reading/meanings';
import type { Column, Reading } from '../reading/reading';
import { lineOf, turned, type Line, type Sheet } from '../sheet/sheet';

/** One run of lines under a header. */
export interface Table {
  /** Which of the reading's tables it is. */
  index: number;
  /** Its header and, at the top of a sheet, the sheet's name and titles. */
  above: Line[];
  lines: Line[];
}

export function splitTables(
  book: readonly Sheet[],
  { sheets, isAcross, tables }: Pick<Reading, 'sheets' | 'isAcross' | 'tables'>,
): Table[] {
  const byHeader = new Map(tables.map(({ header }, index) => [header[0], index]));

  return sheets.flatMap((at) => {
    const { name = '', lines = [] } = book[at] ?? {};
    const top: Table = {
      index: byHeader.get(undefined) ?? -1,
      above: [lineOf(0, [name])],
      lines: [],
    };
    const found = [top];

    for (const line of isAcross ? turned(lines) : lines) {
      const [index, last = top] = [byHeader.get(line.text), found.at(-1)];

      if (last.index < 0) [top.index, top.above] = [index ?? -1, [...top.above, line]];
      else if (index !== undefined) found.push({ index, above: [line], lines: [] });
      else if (line.text !== tables[last.index]?.header[1]) last.lines.push(line);
    }
    return found;
  });
}

export type Placed = Column & { index: number };
export type Columns = Partial<Record<Meaning, Placed>>;

/** The columns that make one row of entries, with those of each meal or time of day. */
export interface Layout {
  columns: Columns;
  meals: { meal: string; columns: Columns }[];
  /** The positions of its own columns, without the date. */
  own: number[];
}

/** A meaning that comes again starts a new layout, which keeps the date unless it has its own. */
export function layoutsOf(columns: readonly Column[], person?: string): Layout[] {
  const layouts: Layout[] = [];

  for (const [index, column] of columns.entries()) {
    const { meaning, meal } = column;
    if (!meaning || (person && column.person && column.person !== person)) continue;

    let layout = layouts.at(-1);
    if (!layout || (!meal && layout.columns[meaning])) {
      const { date, year, month, person } = layout?.columns ?? {};
      layouts.push((layout = { columns: { date, year, month, person }, meals: [], own: [] }));
    }
    if (meaning !== 'date') layout.own.push(index);

    let part = layout.meals.find((each) => each.meal === meal && !each.columns[meaning]);
    if (meal && !part) layout.meals.push((part = { meal, columns: {} }));
    (part ?? layout).columns[meaning] = { ...column, index };
  }
  return layouts;
}
