import { foldWidth } from '../text/characters';

/** Applied in this order, so that an amount has few forms left to be read in. */
const RESPELLINGS: readonly [typed: RegExp, plain: string][] = [
  // Punctuation, except in 1,200 and 0,5.
  [/[\s()、:]|(?<!\d),|,(?!\d)/g, ' '],
  // Words around an amount that do not change it: ごはんを約150gくらい, 卵2個分.
  [/(?:を|約|\babout )+(?=\d|半)|(?:[くぐ]らい|程度|(?<=[個杯枚本食])分) *$/gi, ' '],
  [/(\d+)分の(\d+)/g, '$2/$1'],
  [/[×✕✖*] ?(?=\d)/g, ' ×'],
  [/(?<=[a-z]{3})(?=\d+(?:g|ml)\b)/gi, ' '],
  [/^half an? /i, '1/2 '],
  // Not in "a & w" or "an pan".
  [/^(?:a (?=[a-z]{2})|an (?=[aeiou]))/i, '1 '],
  [/ +/g, ' '],
];

/** A query with its amount in the plainest spelling. */
export function respellAmount(query: string): string {
  // Without the space, 1½ would be normalised to 11⁄2.
  const text = foldWidth(query.replace(/(?<=\p{Nd})(?=[¼-¾⅐-⅞])/gu, ' '));

  return RESPELLINGS.reduce((soFar, [typed, plain]) => soFar.replace(typed, plain), text).trim();
}
