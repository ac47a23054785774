import { readDay } from '../cells/day-text';
import { mealNamed, plain } from '../cells/words';
import { readHeading, type Column } from './heading';
import { cellAt, textsOf, type Line, type Table } from './tables';

/** A day, one of its meals or one of their foods. */
interface Item {
  line: Line;
  day: string;
  meal?: string;
  name?: string;
  portion?: string;
}

const isDay = (text: string) => Object.values(readDay(plain(text))).some(Boolean);

/** Leaves out each day and meal that only heads, or adds up, the lines beneath it. */
function readItems({ lines, columns: { kcal } }: Table, date: Column) {
  const indentOf = (line: Line) => line.cells[date.index]?.search(/\S/) ?? 0;
  const items = new Set<Item>();
  let day: Item | undefined;
  let meal: Item | undefined;
  let food: Item | undefined;

  function add(item: Item, ...parents: (Item | undefined)[]) {
    for (const parent of parents) {
      if (parent && (cellAt(item.line, kcal) || !cellAt(parent.line, kcal))) items.delete(parent);
    }
    items.add(item);
    return item;
  }

  for (const line of lines) {
    const text = cellAt(line, date);

    if (!text) add({ line, day: '' });
    else if (!day || (indentOf(line) <= indentOf(day.line) && isDay(text))) {
      [day, meal, food] = [add({ line, day: text }), undefined, undefined];
    } else if (mealNamed(text)) {
      [meal, food] = [add({ ...day, line, meal: text }, day), undefined];
    } else if (food && indentOf(line) > indentOf(food.line) && !cellAt(line, kcal)) {
      food.portion = text;
    } else food = add({ ...(meal ?? day), line, name: text }, day, meal);
  }
  return [...items];
}

/** Gives a table that lists each day's meals and foods beneath its date a row for each food. */
export function flattenOutline(table: Table): Table {
  const { columns, width } = table;
  const { date } = columns;
  if (!date || !columns.kcal || (columns.name ?? columns.meal ?? columns.weight ?? columns.memo)) {
    return table;
  }
  if (!textsOf(table.lines, date).some(mealNamed)) return table;

  const lines = readItems(table, date).map(({ line, day, meal = '', name = '', portion = '' }) => {
    const cells = Object.assign(Array<string>(width).fill(''), line.cells, { [date.index]: day });
    cells.splice(width, 0, meal, name, portion);
    return { ...line, cells };
  });

  const [meal, name, portion] = [0, 1, 2].map((offset) => readHeading('', width + offset));
  return { ...table, lines, width: width + 3, columns: { ...columns, meal, name, portion } };
}
