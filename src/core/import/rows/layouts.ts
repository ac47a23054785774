import { unguardText } from '../../text/text-guard';
import { isTimed, type Meaning } from '../reading/meanings';
import type { Column } from '../reading/reading';
import { cellsOf, type Line } from '../sheet/sheet';
import type { Cells } from './row';

type Placed = Column & { meaning: Meaning; index: number };

/** The columns that share a date, with those of each meal or time of day apart. */
export interface Layout {
  /** Those that it keeps from the layout to its left, and then its own. */
  columns: Placed[];
  meals: Placed[][];
  /** The positions of its own columns, without the date. */
  own: number[];
  /** That of the whole table. */
  width: number;
}

const SHARED: readonly Meaning[] = ['date', 'year', 'month', 'person'];

/** A meaning that comes again starts a new layout, which keeps the date unless it has its own. */
export function layoutsOf(columns: readonly Column[], isTaken: (index: number) => boolean) {
  let layout: Layout = { columns: [], meals: [], own: [], width: columns.length };
  const layouts = [layout];

  for (const [index, { meaning, ...column }] of columns.entries()) {
    if (!meaning || !isTaken(index)) continue;

    const meal = isTimed(meaning) ? column.meal : undefined;
    const lacksIt = (part: Placed[]) => part.every((other) => other.meaning !== meaning);
    if (!meal && !lacksIt(layout.columns)) {
      const kept = layout.columns.filter((other) => SHARED.includes(other.meaning));
      layouts.push((layout = { ...layout, columns: kept, meals: [], own: [] }));
    }

    let part = [layout.columns, ...layout.meals].find((it) => it[0]?.meal === meal && lacksIt(it));
    if (meal && !part) layout.meals.push((part = []));
    (part ?? layout.columns).push({ ...column, meaning, meal, index });
    if (meaning !== 'date') layout.own.push(index);
  }
  return layouts;
}

/** Libra and people leave a closing remark unquoted, so a separator inside it makes more cells. */
export function textsIn(line: Line, { columns, width }: Layout) {
  const [texts, last] = [cellsOf(line), columns.at(-1)];
  const endsInRemark = last?.meaning === 'memo' && last.index === width - 1;
  if (!endsInRemark || !/^\p{L}/u.test(texts[last.index] ?? '')) return texts;

  return [...texts.slice(0, last.index), texts.slice(last.index).filter(Boolean).join(',')];
}

export function cellsIn(texts: readonly string[], columns: readonly Placed[]) {
  const cells: Cells = {};
  for (const { meaning, index, heading, unit, meal } of columns) {
    cells[meaning] = { index, heading, unit, meal, text: unguardText(texts[index]?.trim() ?? '') };
  }
  return cells;
}
