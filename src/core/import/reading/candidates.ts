import { groupBy } from '../../numbers/group-by';
import { parseFigure } from '../cells/figure-text';
import { rankOf, type Heading } from './heading';
import { isTimed, MEANINGS } from './meanings';
import type { Column } from './reading';

/** A column while its meaning is being worked out. `texts` is a sample of its cells. */
export type Candidate = Column & Heading & { texts: string[] };

/** The one value that is given, if there is one and no other. */
export function theOnly<Value>(values: readonly (Value | undefined)[]) {
  const given = [...new Set(values)].filter(Boolean);
  return given.length === 1 ? given[0] : undefined;
}

export const unitOf = ({ unit, texts }: Candidate) =>
  unit ?? theOnly(texts.map((text) => (/\D$/.test(text) ? parseFigure(text)?.unit : undefined)));

/** Gives each meaning to the column whose heading names it best. */
export function nameColumns(columns: readonly Candidate[]) {
  const dates = columns.filter((column) => rankOf('date', column) < Infinity);
  const isSideBySide = new Set(dates.map(({ name }) => name)).size < dates.length;

  for (const meaning of MEANINGS) {
    const rank = (column: Candidate) => rankOf(meaning, column);
    const open = columns.filter((column) => !column.meaning && rank(column) < Infinity);

    for (const rivals of groupBy(open, ({ meal }) => isTimed(meaning) && meal).values()) {
      const best = rivals.reduce((a, b) => (rank(b) < rank(a) ? b : a));
      const equals = rivals.filter((each) => rank(each) === rank(best) && each.unit === best.unit);
      // Several weights may be several people's, and a meal may have several dishes.
      const mayRepeat = isSideBySide || meaning === 'weight' || meaning === 'bodyFat' || best.meal;
      for (const column of mayRepeat ? equals : [best]) column.meaning = meaning;
    }
  }
}
