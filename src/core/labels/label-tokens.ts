import { parseNumber } from '../text/number-text';
import { BASES } from './label-basis';
import { NAME, subjectOf, type Subject } from './label-names';

export interface NameToken {
  kind: 'name';
  subject: Subject;
  /** From a heading such as ナトリウム(mg). */
  unit?: string;
  /** It is listed with the name before it, as in たんぱく質・脂質. */
  isJoined: boolean;
}

export interface FigureToken {
  kind: 'figure';
  /** Of a range, the middle. */
  value: number;
  isRange: boolean;
  unit?: string;
}

/** A `basis` says what the figures are for. A `break` is other text, which no table runs across. */
export type Token =
  NameToken | FigureToken | { kind: 'basis'; wording: string } | { kind: 'break' };

const NUMBER = '\\d+(?:,\\d+)?(?:\\.\\d+)?';
const UNIT = '(?:kcal|kj|mcg|[mμu]?g|%|iu)(?![a-z])';

const TOKENS = [
  ...BASES,
  `(${NAME})(?: ?\\((${UNIT})\\))?`,
  `(${NUMBER})(?:(?: ?${UNIT})? ?[~〜] ?(${NUMBER})|[-–ー](${NUMBER}))?(?:\\s?(${UNIT}))?`,
].join('|');

/** More than a remark such as (推定値) or "less than". */
const MAX_LETTERS_BETWEEN = 14;
const FILLERS = /less than|about|約|推定値|未満|以下|[^\p{L}]/gu;

function figureOf(low: string, high: string | undefined, unit?: string): FigureToken[] {
  const [from, to] = [parseNumber(low), parseNumber(high ?? low)];
  if (from === null || to === null) return [];

  return [{ kind: 'figure', value: (from + to) / 2, isRange: from !== to, unit }];
}

export const isEnergy = (token?: Token) =>
  token?.kind === 'figure' && (token.unit === 'kcal' || token.unit === 'kj');

function tokensAt(match: RegExpExecArray, between: string): Token[] {
  const groups: (string | undefined)[] = match.slice(1);
  const wording = groups.slice(0, BASES.length).find((group) => group !== undefined);
  if (wording) return [{ kind: 'basis', wording }];

  const letters = between.replace(FILLERS, '').length;
  const before: Token[] = letters > MAX_LETTERS_BETWEEN ? [{ kind: 'break' }] : [];

  const [name, nameUnit, low = '', high, dashed, unit] = groups.slice(BASES.length);
  if (name) {
    const isJoined = /^ ?[・·、,/]\s?$/.test(between);
    return [...before, { kind: 'name', subject: subjectOf(name), unit: nameUnit, isJoined }];
  }

  // Among other words, a number with no unit is a date or an address.
  if (!unit && letters > 0) return [{ kind: 'break' }];
  return [...before, ...figureOf(low, high ?? dashed, unit)];
}

/** The tokens of a respelt label, each with its place in the text. */
export function tokensOf(text: string): (Token & { at: number })[] {
  const matches = [...text.matchAll(new RegExp(TOKENS, 'g'))];

  const tokens = matches.flatMap((match, index) => {
    const last = matches[index - 1];
    const between = text.slice(last ? last.index + last[0].length : 0, match.index);
    return tokensAt(match, between).map((token) => ({ ...token, at: match.index }));
  });

  // In "chicken 110g 120kcal", the weight belongs to no nutrient.
  const [first, ...rest] = tokens;
  return first?.kind === 'figure' && first.unit === 'g' && isEnergy(rest[0])
    ? [{ kind: 'basis', wording: `${first.value}g`, at: first.at }, ...rest]
    : tokens;
}
