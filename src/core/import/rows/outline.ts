import { isDate } from '../cells/time-text';
import { mealNamed } from '../cells/words';
import type { Column } from '../reading/reading';
import { cellsOf, lineOf, type Line } from '../sheet/sheet';

const LEVELS = ['date', 'meal', 'name', 'portion'] as const;

/** Gives a table that lists each day's meals and foods beneath its date a row for each food. */
export function flattenOutline(columns: readonly Column[], lines: readonly Line[]) {
  const at = columns.findIndex(({ meaning }) => meaning === 'outline');
  const kcalAt = columns.findIndex(({ meaning }) => meaning === 'kcal');
  if (at < 0) return { columns, lines };

  const path: { line: Line; indent: number; hasKcal: boolean; labels: string[] }[] = [];
  const items = new Set<(typeof path)[number]>();

  for (const line of lines) {
    const cells = cellsOf(line);
    const [cell = '', kcal = ''] = [cells[at], cells[kcalAt]];
    const [indent, hasKcal] = [cell.search(/\S/), kcal.trim() !== ''];
    const [day, , food] = path;

    if (food && indent > food.indent && !hasKcal) {
      food.labels[3] = cell;
      continue;
    }
    const isDay = !day || (indent <= day.indent && isDate(cell));
    path.length = isDay ? 0 : mealNamed(cell) ? 1 : 2;

    // A day or a meal that only heads, or adds up, the lines beneath it is no entry.
    const parents = path.filter(Boolean);
    for (const parent of parents) if (hasKcal || !parent.hasKcal) items.delete(parent);
    const labels = Object.assign(['', '', '', ''], parents.at(-1)?.labels, { [path.length]: cell });
    items.add((path[path.length] = { line, indent, hasKcal, labels }));
  }

  return {
    columns: [...LEVELS.map((meaning) => ({ heading: '', meaning })), ...columns],
    lines: [...items].map(({ line, labels }) => ({
      ...line,
      ...lineOf(line.line, [...labels, line.text]),
    })),
  };
}
