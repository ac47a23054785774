import { findKey } from 'es-toolkit/object/findKey';
import { parseNumber } from '../../text/number-text';
import { CM_PER_INCH, KG_PER_POUND, POUNDS_PER_STONE } from '../../units/units';
import { plain } from './words';

const unit = (size: number, words: string) => ({ size, words: words.split(' ') });

/** Each unit's size beside the others of its kind, and how it is spelt. */
export const UNITS = {
  kg: unit(1, 'kg kgs kilo kilos kilogram kilograms キロ キログラム'),
  lb: unit(KG_PER_POUND, 'lb lbs pound pounds ポンド'),
  st: unit(KG_PER_POUND * POUNDS_PER_STONE, 'st stone stones'),
  g: unit(1e-3, 'g gram grams グラム'),
  mg: unit(1e-6, 'mg'),
  μg: unit(1e-9, 'µg μg ug mcg'),
  iu: unit(1, 'iu'),
  kcal: unit(1, 'kcal kcals cal cals calories キロカロリー カロリー'),
  kj: unit(1 / 4.184, 'kj kilojoules'),
  percent: unit(1, '% pct percent percentage'),
  s: unit(1 / 60, 's sec seconds 秒'),
  min: unit(1, 'min mins minute minutes 分 分間'),
  h: unit(60, 'h hr hrs hour hours 時間'),
  cm: unit(1, 'cm センチ'),
  in: unit(CM_PER_INCH, 'in inch inches'),
  ml: unit(1, 'ml cc'),
  l: unit(1000, 'l litres liters'),
  mmhg: unit(1, 'mmhg'),
  steps: unit(1, 'steps 歩'),
};

export type Unit = keyof typeof UNITS;

export const unitNamed = (word: string) => findKey(UNITS, ({ words }) => words.includes(word));

const SIMPLE = /^(\d+(\.\d\d?)?|-?\d(\.\d+)?e[+-]?\d\d?)$/i;
const WITH_UNIT =
  /^(?:約|~|about )?([+-]?[\d.,。、 ]*\d\.?) ?(\D*?)(?:\.|[くぐ]らい|ほど|程度|位)?$/;
const STONES_AND_POUNDS = /^(\d+) ?st[a-z]* ?(\d+(?:\.\d+)?) ?(?:lbs?)?$/;
const HOURS_AND_MINUTES = /^(\d+) ?(?::|時間|h[a-z]*) ?(\d\d?) ?(?::[\d.]+|分|m[a-z]*)?$/;

/** `1,240` and `1.240` are over a thousand in one country and under two in another. */
const EITHER_WAY = /^-?[1-9]\d{0,2}([.,])\d{3}$/;

/** @param decimalMarks Where a figure could be read either way, any other mark groups thousands. */
export function parseFigure(cell = '', decimalMarks = '.,'): { value: number; unit?: Unit } | null {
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
  const unit = word ? unitNamed(word) : undefined;

  return value === null || (word && !unit) ? null : { value, unit };
}
