import { knownFigures } from '../../src/core/nutrients/nutrients';
import { parseNumber } from '../../src/core/text/number-text';
import type { Row } from './table';

const UNKNOWN = /^([-−－–—―ー]|#?n\/?a|null|不明)?$/i;

/** As a program writes a number, which for a very small one is with an exponent. */
const PLAIN_NUMBER = /^-?\d+(\.\d+)?(e[-+]?\d+)?$/i;

export const numberOf = (text: string) =>
  PLAIN_NUMBER.test(text) ? Number(text) : parseNumber(text);

/** A cell's number, or `null` when it is empty or marked as unknown. */
export function figureIn<Field extends string>(row: Row<Field>, field: Field): number | null {
  const text = row.text(field);
  if (UNKNOWN.test(text)) return null;

  const figure = numberOf(text);
  if (figure === null) throw row.fault(field, 'a number or an empty cell');
  return figure;
}

export function kcalIn(row: Row<'kcal'>): number | null {
  // 1.200 is a thousand times more in some countries than in others.
  const isAmbiguous = /^[1-9]\.\d{3}$/.test(row.text('kcal').normalize('NFKC'));
  if (isAmbiguous) throw row.fault('kcal', 'no point between thousands');

  return figureIn(row, 'kcal');
}

/** Reads the nutrients that a source has headings for. The others stay unknown. */
export const figuresUnder = <Field extends string>(
  headings: Record<Field, string>,
  read: (field: Field) => number | null,
) => knownFigures((key) => (key in headings ? read(key as Field) : null));
