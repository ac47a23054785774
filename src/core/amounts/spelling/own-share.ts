// What the writer ate of a dish that was shared, partly left or had again, as a plain amount.
import { ENGLISH_NUMERAL, englishValueOf, NUMERAL, valueOf } from '../words/numerals';
import type { Respelling } from './respelling';

const PIECE = '(?:[個枚本貫粒皿杯缶袋]|切れ|ピース)';
const PEOPLE = `(${NUMERAL})[人り](?:[で ] ?|$)`;
const DID = '(?:し[たて]|しました)?';
const DIVIDED = `(?:[分わ]け(?:[たてる]|合っ[たて]|ました)|(?:シェア|半分こ?|等分|山分け)${DID})`;
const AGAIN = 'お(?:かわ|[代替]わ?)り';

/** Those who ate together, but not the 2人前 of an order. */
export const PARTY = '[2-9二三四五六七八九]人(?![前分])';

const oneIn = (people: number) => ` 1/${people}`;

export const ownShare = (): Respelling[] => [
  [
    new RegExp(`^${PEOPLE}(.+?)を? ?${DIVIDED}$`),
    (_, people, dish) => dish + oneIn(valueOf(people)),
  ],
  [new RegExp(`を? ?${PEOPLE}${DIVIDED}$`), (_, people) => oneIn(valueOf(people))],
  // With neither an amount nor a word for dividing, each of them may have had a whole one.
  [
    new RegExp(`(?<=${NUMERAL}[^\\d ]{1,3})[を ] ?${PEOPLE}$`),
    (_, people) => oneIn(valueOf(people)),
  ],
  [new RegExp(`^${PEOPLE}(.+)`), (_, people, dish) => `${dish} ${valueOf(people)}人`],
  [new RegExp(`半分こ${DID}$`), '半分'],
  [
    new RegExp(
      ` (?:shared|split|divided) (?:(?:between|among|by) )?(\\d+|${ENGLISH_NUMERAL})(?: people| ways| of us)?$`,
      'i',
    ),
    (_, people) => oneIn(Number(people) || englishValueOf(people)),
  ],

  // 8切れ中3切れ, and 6個 2個残した.
  [
    new RegExp(
      `(${NUMERAL})(${PIECE})(?:(?:入り|パック)? ?(?:のうちの?|中)|(?:入り|パック)[のを]?|(?= ?${NUMERAL}${PIECE} ?残)) ?(${NUMERAL})\\2( ?残(?:す|した?))?$`,
    ),
    (_, all, unit, some, left) =>
      ` ${left ? Math.abs(valueOf(all) - valueOf(some)) : valueOf(some)}${unit}`,
  ],
  // What was eaten is the rest.
  [
    /(\d)\/(\d+) ?残(?:す|した?)$/,
    (_, part, whole) => `${Math.abs(Number(whole) - Number(part))}/${whole}`,
  ],
  [/(?<=半分) ?残(?:す|した?)$/, ''],
  [/(?<=\d[個枚本缶])(?:入り|パック)(?=[ のを]|$)/, ''],
  [/^(\d+) (?:out )?of (?:the )?\d+ (?=slices|pieces)/i, '$1 '],

  [
    new RegExp(`(${NUMERAL})([杯皿])[と ]?${AGAIN} ?(${NUMERAL})\\2$`),
    (_, first, unit, more) => ` ${valueOf(first) + valueOf(more)}${unit}`,
  ],
  [new RegExp(`[をは]? ?(${NUMERAL}回|半分)${AGAIN}${DID}$`), ' おかわり$1'],
  // おかわり2杯 may be two bowls or three, and ご飯のおかわり the second alone. Those are asked about.
  [
    new RegExp(
      `(?<![の杯皿 ])[をは]? ?${AGAIN} ?(?:(${NUMERAL})回|(半)分|[1一][杯皿]|あり)?${DID}$`,
    ),
    (_, times, half) => ` ×${1 + valueOf(times || half || '1')}`,
  ],
];
