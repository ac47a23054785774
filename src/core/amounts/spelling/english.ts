import { UNIT } from '../words/counts';
import { ENGLISH_NUMERAL, englishValueOf } from '../words/numerals';
import type { Respelling } from './respelling';

/** Names that start like an amount. A plural tells "3 cheese sticks" from "3 cheese pizza". */
export const NUMBERED_NAME = [
  '(?:7|seven)[ /~-]?(?:11|eleven|up|premium)\\b',
  '(?:5|five) guys|(?:3|three) musketeers|(?:1000|thousand) island|100 grand',
  '(?:[3-79]|12|three|four|five|seven) (?:cheese|bean|layer|grain|spice) (?:.*[^s]$|\\D*[^s] \\d)',
  '\\d+[ -](?:minute|hour|day|year)s? ',
  'half (?:and|&) half|quarter pounder|big mac|1本満足|\\d\\d/\\d\\d? ',
].join('|');

const FRACTIONS: Partial<Record<string, number>> = { half: 2, third: 3, quarter: 4, fourth: 4 };

const leading = (words: string) => new RegExp(`^(?!${NUMBERED_NAME})(?:${words})`, 'i');

/** After a food, these are what it is counted in. Potato wedges and bay leaves are foods of their own. */
const CUTS =
  '(?:slice|piece|chunk|segment|floret|clove|spear|stalk|link|rasher|(?<!potato )wedge|(?<!chicken |fruit |york )strip|(?<=chocolate )square|(?<!ice |stock |bouillon )cube)s?|(?<!bay |grape |tea )lea(?:f|ves)';

export const english = (): Respelling[] => [
  [/(?<=\d) per ?cent\b/gi, '%'],
  [/\b(?:about|around|roughly|approximately|approx\.?|weighing) (?=\d|an? |half)/gi, ''],
  [leading('half a dozen '), '6 '],
  [leading('(?:a|one) dozen '), '12 '],
  [leading('(?:a )?(?:couple|pair) (?:of )?'), '2 '],
  [leading('a single (?!serv)'), '1 '],
  [leading('(?:a )?(?:6|six)[ -]pack '), '6 cans '],
  [/^(?:an? )?(\w+)[ -]egg (?=omelet)/i, '$1 eggs of '],
  [
    new RegExp(
      `${leading(ENGLISH_NUMERAL).source}(?=[ -])|\\b${ENGLISH_NUMERAL}(?=[ -]${UNIT}\\b)`,
      'gi',
    ),
    (numeral) => String(englishValueOf(numeral)),
  ],
  // "A cake" is a slice, so a whole one must not be counted as that.
  [leading('an? (?=(?:whole|entire) (?:[a-z]+ )?[a-z]*(?:cake|pie|tart)$)'), ''],
  // Not in "a & w" or "an pan".
  [leading('a (?=[a-z]{2}|\\d)(?!few|bit |little|lot)|an (?=[aeiou81])'), '1 '],
  [
    /^(\d+)((?: [a-z]+)?) and a (half|third|quarter)/i,
    (_, whole, unit, part) => `${whole} 1/${FRACTIONS[part.toLowerCase()] ?? 1}${unit}`,
  ],
  [/(?<=^\d+) and (?=\d\/\d)/i, ' '],
  [new RegExp(` half an? (?=${UNIT}$)`, 'i'), ' 1/2 '],
  [/(?<=carrot|cucumber|pineapple) (?:stick|ring)(?=s?$)/i, ' slice'],
  [new RegExp(`^(\\d+) (?!(?:.* )?(?:of|${UNIT}) )([a-z ]+) (${CUTS})$`, 'i'), '$1 $3 of $2'],
  // These nuts come in halves, so that a half is one piece.
  [/(?<=walnut|pecan) halves/i, 's'],
  [
    leading(
      `(?:([123])[ -])?(?!${NUMBERED_NAME})(half|third|quarter|fourth)s?[ -](?:of )?(?:the |my |an? (?=${UNIT}\\b|\\d))?`,
    ),
    (_, part = '1', whole) => `${part}/${FRACTIONS[whole.toLowerCase()] ?? 1} `,
  ],
];
