import { sum } from '../../numbers/numbers';
import { parseNumber } from '../../text/number-text';

/** `1 1/2`, `1と1/2`, `150`, `1.5`, `1/2` or `.5`. */
const FIGURE = String.raw`(?:\d{1,2}[ と・]\d/\d|\d{1,6}(?:[.,。・/]\d{1,3})?|\.\d{1,3})`;

/** A figure or a range of two, as in `2~3`. */
export const DIGITS = `${FIGURE}(?:~${FIGURE})?`;

/** Each from one upwards. */
const KANJI_DIGITS = '一二三四五六七八九';
const NATIVE_NUMERALS = ['ひと', 'ふた', 'みっ', 'よっ', 'いつ', 'むっ'];
const KANJI_PLACES: Partial<Record<string, number>> = { 十: 10, 百: 100, 千: 1000 };

const KANJI = `[${KANJI_DIGITS}十百千]`;

export const NUMERAL = `(?:${DIGITS}|(?<!${KANJI})${KANJI}{1,6}|半|${NATIVE_NUMERALS.join('|')})`;

/** The numerals before a counter, as a keyboard leaves them unconverted. Each from one upwards. */
export const KANA_DIGITS =
  'い[ちっ] に さん よん ご ろ[くっ] なな は[ちっ] きゅう じゅ[うっ]'.split(' ');

/** 二百五十 is 二百 and 五十. */
const kanjiValue = (numeral: string) =>
  sum(
    Array.from(numeral.matchAll(/([^十百千]?)([十百千]?)/g), ([whole, digit = '', place = '']) =>
      whole === '' ? 0 : (KANJI_DIGITS.indexOf(digit) + 1) * (KANJI_PLACES[place] ?? 1),
    ),
  );

/** Reads what `NUMERAL` matched. A range is its middle, and nonsense such as 1/0 is zero. */
export function valueOf(numeral: string): number {
  if (numeral === '半') return 0.5;
  if (NATIVE_NUMERALS.includes(numeral)) return NATIVE_NUMERALS.indexOf(numeral) + 1;
  if (!/\d/.test(numeral)) return kanjiValue(numeral);
  if (numeral.includes('~')) return sum(numeral.split('~').map(valueOf)) / 2;
  if (!numeral.includes('/')) return parseNumber(numeral.replace('・', '.')) ?? 0;

  const [denominator = 0, numerator = 0, whole = 0] = numeral
    .split(/[ と・/]/)
    .map(Number)
    .reverse();
  return denominator === 0 ? 0 : whole + numerator / denominator;
}

const ONES = 'one two three four five six seven eight nine'.split(' ');
const TEENS = 'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const BELOW_TWENTY = [...ONES, ...TEENS.split(' ')];

const BELOW_HUNDRED = `(?:(?:${TENS.join('|')})(?:[ -](?:${ONES.join('|')}))?|${BELOW_TWENTY.join('|')})\\b`;

/** `four`, `twenty-four` or `two hundred and fifty`, as dictation may write them. */
export const ENGLISH_NUMERAL = `(?:(?:a|${ONES.join('|')}) hundred(?: (?:and )?${BELOW_HUNDRED})?|${BELOW_HUNDRED})`;

export const englishValueOf = (numeral: string) =>
  numeral
    .toLowerCase()
    .split(/[ -]/)
    .reduce((value, word) => {
      if (word === 'hundred') return Math.max(value, 1) * 100;
      return (
        value +
        (TENS.includes(word) ? (TENS.indexOf(word) + 2) * 10 : BELOW_TWENTY.indexOf(word) + 1)
      );
    }, 0);
