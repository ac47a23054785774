import { parseNumber } from '../../text/number-text';
import { POUNDS_PER_STONE } from '../../units/units';
import { unitNamed, type Unit } from './units';
import { plain } from './words';

interface Figure {
  value: number;
  unit?: Unit;
}

const SIMPLE = /^(\d+(\.\d\d?)?|-?\d(\.\d+)?e[+-]?\d\d?)$/i;
const WITH_UNIT =
  /^(?:約|~|about )?([+-]?[\d.,。、 ]*\d\.?) ?(\D*?)(?:\.|[くぐ]らい|ほど|程度|位)?$/;
const STONES_AND_POUNDS = /^(\d+) ?st[a-z]* ?(\d+(?:\.\d+)?) ?(?:lbs?)?$/;
const HOURS_AND_MINUTES = /^(\d+) ?(?::|時間|h[a-z]*) ?(\d\d?) ?(?::\d\d|分|m[a-z]*)?$/;

/** `1,240` and `1.240` are over a thousand in one country and under two in another. */
const EITHER_WAY = /^-?[1-9]\d{0,2}([.,])\d{3}$/;

/** `61,5`, `0.125`, `1,240.5` and, since nothing runs into hundreds of thousands, `152.000`. */
const PLAINLY_DECIMAL = [
  /^\d+([.,])(?:\d\d?|\d{4,})\D*$/,
  /^0([.,])\d/,
  /^\d+[.,]\d{3}([.,])\d\d?\D*$/,
  /^\d{3,}(\.)\d+\D*$/,
];

export const decimalMarkIn = (text: string) =>
  PLAINLY_DECIMAL.map((pattern) => pattern.exec(text)?.[1]).find(Boolean);

/** The mark of a figure that could be read either way. */
export const doubtfulMarkIn = (text: string) =>
  EITHER_WAY.exec(WITH_UNIT.exec(plain(text))?.[1] ?? '')?.[1];

/** @param decimalMarks Where a figure could be read either way, any other mark groups thousands. */
export function parseFigure(cell: string, decimalMarks = '.,'): Figure | null {
  if (SIMPLE.test(cell)) return { value: Number(cell) };

  const text = plain(cell).replace(/['’]/g, '');
  const [, stones, pounds] = STONES_AND_POUNDS.exec(text) ?? [];
  if (stones) return { value: Number(stones) * POUNDS_PER_STONE + Number(pounds), unit: 'lb' };

  const [, hours, minutes] = HOURS_AND_MINUTES.exec(text) ?? [];
  if (hours) return { value: Number(hours) * 60 + Number(minutes), unit: 'min' };

  const [, digits = '', word = ''] = WITH_UNIT.exec(text) ?? [];
  const mark = EITHER_WAY.exec(digits)?.[1];
  const value = mark
    ? Number(digits.replace(mark, decimalMarks.includes(mark) ? '.' : ''))
    : parseNumber(digits);
  const unit = unitNamed(word);

  return value === null || (word && !unit) ? null : { value, unit };
}
