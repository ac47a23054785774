import { foldWidth } from '../../text/characters';
import { lazy } from '../../text/lazy';
import { english } from './english';
import { japanese } from './japanese';
import { ownShare } from './own-share';
import { respell, type Respelling } from './respelling';

const punctuation = (): Respelling[] => [
  [/⁄|(?<=\d)\/ (?=\d)/g, '/'],
  [/(?<=\d) ?(?:[〜~–-]|から|or|to) ?(?=\d)|(?<=(?<!\d)\d)、(?=\d[^\d])/g, '~'],
  // 100g~150g and 2本か3本 have one unit too many.
  [/(?<=\d)([^\d\s~]{1,3})[~か](?=[\d/.]+\1)/g, '~'],
  // Of 800g~1kg and 100g~, the first figure will do.
  [/(?<=\d(?:k?g|ml|cc))[~〜](?:[\d.]+[a-z]+)?/gi, ''],
  // Except in 1,200 and 0,5.
  [/[\s()、:]+|\.{2,}|(?<!\d),|,(?!\d)/g, ' '],
  [/[×✕✖*] ?(?=\d)/g, ' ×'],
  [/(?<=[a-z]{3})(?=\d+(?:g|ml)\b)|(?<=\d(?:g|ml))(?=x?\d)/gi, ' '],
  [/\b(?:fl\.? ?oz\b\.?|fluid[ -]ounces?)/gi, 'fl oz'],
  [/ +/g, ' '],
  [/^ | $/g, ''],
];

/** Applied in this order, each to a text with such letters, so that an amount has few forms left. */
const RESPELLINGS = [
  { letters: /./s, rules: lazy(punctuation) },
  { letters: /[^ -~]/, rules: lazy(japanese) },
  { letters: /./s, rules: lazy(ownShare) },
  { letters: /[a-z]/i, rules: lazy(english) },
];

/** A query with its amount in the plainest spelling. */
export function respellAmount(query: string): string {
  // Without the space, 1½ would be normalised to 11⁄2.
  const text = foldWidth(query.replace(/(?<=\p{Nd})(?=[¼-¾⅐-⅞])/gu, ' '));

  const respelt = RESPELLINGS.reduce(
    (soFar, { letters, rules }) => (letters.test(text) ? rules().reduce(respell, soFar) : soFar),
    text,
  );
  return respelt.replace(/ +/g, ' ').trim();
}
