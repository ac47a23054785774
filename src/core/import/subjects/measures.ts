import { isBuiltIn, slotFor, type Measure } from '../../measures/measure';
import { groupBy } from '../../numbers/group-by';
import { sum } from '../../numbers/numbers';
import { plain } from '../cells/words';
import type { NewEntry, Offer } from '../plan/plan';
import type { Meaning } from '../reading/meanings';
import { essential, figureOf, textOf, type Row } from '../rows/row';
import { byTime, slotOf, timeOf } from './body';
import type { Importer } from './subject';

const PAIR = /^(\d+) ?\/ ?(\d+)/;

const keyOf = ({ measureId, slot }: NewEntry<'measures'>) => measureId + slot;

function readMeasure(row: Row, meaning: Meaning, measure: Measure) {
  const { id: measureId, range, secondRange } = measure;
  const pair = secondRange && PAIR.exec(plain(textOf(row.cells[meaning])))?.map(Number);
  const figure = pair?.[1] ?? figureOf(row, meaning);
  if (figure === 0 && range.min > 0) return [];

  const value = essential(row, meaning, { ...range, decimals: 3 }, figure);
  const second = pair?.[2] ?? figureOf(row, 'diastolic') ?? NaN;
  const secondValue = secondRange && value ? essential(row, meaning, secondRange, second) : null;
  if (value === null || (secondRange && !secondValue)) return [];

  const slot = slotFor(measure, slotOf(row));
  return { row, measure, entry: { date: row.date, measureId, slot, value, secondValue } };
}

export const measures: Importer<'measures', Offer<'measures'> & { measure: Measure }> = {
  read(row, { filing }) {
    const { ownMeasure, unit } = row.cells;
    const own = ownMeasure && filing.ownMeasureOf(ownMeasure.heading, textOf(unit));

    return filing.kinds.measures.flatMap((measure) => {
      const meaning = measure === own ? 'ownMeasure' : isBuiltIn(measure.id) && measure.id;
      return meaning && row.cells[meaning] ? readMeasure(row, meaning, measure) : [];
    });
  },

  /** The day's first reading or, of steps and water, the sum of its different ones. */
  plan(found, logged) {
    const alike = groupBy(found.sort(byTime), ({ entry }) => keyOf(entry));

    return [...alike].map(([key, all]) => {
      const [first, ...later] = all;
      if (!first) return null;

      const { row, measure, entry } = first;
      const parts = new Map(
        all.map((it) => [`${timeOf(it.row)} ${it.entry.value}`, it.entry.value]),
      );
      const value = measure.isTotal ? sum([...parts.values()]) : entry.value;
      if (value > measure.range.max) return row.skip('outOfRange');

      // A scale's later row is listed once, for its weight.
      const unlisted = later.filter((each) => !measure.isTotal && !textOf(each.row.cells.weight));
      for (const each of unlisted) each.row.skip('laterWeighIn');

      const replaces = logged.find((old) => keyOf(old) === key);
      return { row, entry: { ...entry, value }, replaces };
    });
  },
};
