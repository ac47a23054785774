import { isDate } from '../cells/time-text';
import { mealNamed } from '../cells/words';
import type { Column } from '../reading/reading';
import { cellsOf, lineOf, type Line } from '../sheet/sheet';

const LEVELS = ['date', 'meal', 'name', 'portion'] as const;

/** Gives each line of a table that lists meals and foods beneath their date the labels above it. */
export function createOutline(columns: readonly Column[]) {
  const at = columns.findIndex(({ meaning }) => meaning === 'outline');
  const kcalAt = columns.findIndex(({ meaning }) => meaning === 'kcal');
  if (at < 0) return { columns, label: (line: Line) => [line] };

  function stepOf(line?: Line) {
    const [label = '', kcal = ''] = [at, kcalAt].map((index) => cellsOf(line)[index]);
    const level = !line || isDate(label) ? 0 : mealNamed(label) ? 1 : 2;
    return { label, level, indent: label.search(/\S/), hasKcal: kcal.trim() !== '' };
  }
  let labels = ['', '', '', ''];

  /** Nothing for a food's portion, and for a day or a meal that only heads or adds up what follows. */
  function label(line: Line, next?: Line) {
    const [own, below, isPortion] = [stepOf(line), stepOf(next), labels[3] !== ''];
    const isIndented = below.indent > own.indent;
    labels = labels.map((above, level) => (level < own.level ? above : ''));
    labels[own.level] = own.label;
    if (own.level === 2 && isIndented && !below.hasKcal) labels[3] = below.label;

    const heads = below.level > own.level && (isIndented || below.hasKcal || !own.hasKcal);
    return isPortion || heads ? [] : [{ ...line, ...lineOf(line.line, [...labels, line.text]) }];
  }

  return { label, columns: [...LEVELS.map((meaning) => ({ heading: '', meaning })), ...columns] };
}
