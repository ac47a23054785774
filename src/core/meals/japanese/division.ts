// Where a clause divides into foods. と, に and spaces may or may not: the names of foods decide.
import { splitAmount } from '../../amounts/typed-amount';
import { leastBy } from '../../numbers/least-by';
import { sum } from '../../numbers/numbers';
import { oneOf } from '../../search/words/dictionary';
import { foldWords } from '../../search/words/fold';
import { lazy } from '../../text/lazy';
import { isOnlyAmount } from './clauses';
import words from './words.json';

/** Whose whole name some letters are. */
export type Named = 'plain' | 'branded';

/** The cheapest division wins. */
const COST = {
  plain: 1,
  /** Dearer than two plain foods, since a menu may have a ご飯と味噌汁. */
  branded: 2.2,
  unknown: 2.5,
  /** For leaving inside unknown words what is surely a particle, or what may well be one. */
  sureCut: 3,
  likelyCut: 1.2,
  /** The first space may follow a brand, as in すき家 牛丼. */
  firstSpace: 0.9,
  furtherSpace: 1.3,
  furtherAmount: 3,
  /** In ビール 1缶 ワイン, the amount is the beer's. */
  leadingAmount: 0.3,
};

/** No name has more places where it could be cut. */
const MAX_CUTS_INSIDE = 7;

interface Cut {
  /** Where the words before it end, and where those after it start. */
  end: number;
  start: number;
  keptCost: number;
}

/** Some words between two cuts. */
export interface Span {
  from: number;
  to: number;
  text: string;
  /** Its words without their amount, folded, or '' if they cannot be one name. */
  name: string;
  hasAmount: boolean;
  startsWithAmount?: boolean;
  /** Nothing but a space, or not even that, parts it from the words before. */
  isLoose: boolean;
  unknownCost: number;
}

const isHiragana = (letter: string) => /[ぁ-ゖ]/.test(letter);

const LETTER = '[^と\\d ]';
const after = (list: string) => `(?<=(?:^|[とやに ])${oneOf(list)})`;
const ofDish = (list: string) => `の${LETTER}{0,8}${oneOf(list)}`;

const patterns = lazy(() => ({
  insideWord: new RegExp(
    `(?<=${oneOf(words.beforeTo)})と|と${oneOf(words.afterTo)}|(?<=[かう])に|(?<=[ひじ])や`,
    'y',
  ),
  // なすと豚肉の味噌炒め is one dish, and ご飯と鮭の塩焼き is two.
  insideDish: new RegExp(
    [
      `${after(words.ingredients)}と(?:${oneOf(words.ingredients)}と)?${LETTER}{1,8}${ofDish(words.mixedDishes)}`,
      `${after(words.fillings)}と(?:${oneOf(words.fillings)}|${oneOf(words.ingredients)})${ofDish(words.mainDishes)}`,
      `${after(words.flavours)}と${LETTER}{1,8}${ofDish(words.sweets)}`,
    ].join('|'),
    'y',
  ),
}));

function isAt(pattern: RegExp, text: string, at: number): boolean {
  pattern.lastIndex = at;
  return pattern.test(text);
}

function keptCostAt(clause: string, at: number): number {
  if (isAt(patterns().insideWord, clause, at)) return 0;

  const kanaBeside = [clause.charAt(at - 1), clause.charAt(at + 1)].filter(isHiragana).length;
  const doubt = kanaBeside + (clause[at] === 'と' ? 0 : 1);
  return [COST.sureCut, COST.sureCut, COST.likelyCut][doubt] ?? 0;
}

/** Not inside brackets, nor in 1と1/2. */
const CUT = /(?: ?[とやに&・/] ?| )(?![^()]*\)|\(|(?<=\d.)\d)/g;

function cutsIn(clause: string): Cut[] {
  return Array.from(clause.matchAll(CUT)).flatMap(({ 0: mark, index }) => {
    const at = index + mark.search(/\S|$/);
    if (isAt(patterns().insideDish, clause, at)) return [];

    const keptCost = /[とやに]/.test(mark)
      ? keptCostAt(clause, at)
      : mark === ' '
        ? 0
        : COST.firstSpace;
    return [{ end: index, start: index + mark.length, keptCost }];
  });
}

function spansBetween(
  text: string,
  inner: readonly Cut[],
  read: (text: string) => Pick<Span, 'name' | 'hasAmount' | 'startsWithAmount' | 'unknownCost'>,
) {
  const edge = (at: number) => ({ end: at, start: at, keptCost: 0 });
  const cuts = [edge(0), ...inner, edge(text.length)];

  return cuts.flatMap(({ start, end: endBefore }, from) =>
    cuts.slice(from + 1, from + 2 + MAX_CUTS_INSIDE).flatMap(({ end }, skipped): Span[] => {
      const keptCost = sum(cuts.slice(from + 1, from + 1 + skipped).map((cut) => cut.keptCost));
      if (end <= start || keptCost > 2 * COST.sureCut) return [];

      const span = { from, to: from + 1 + skipped, text: text.slice(start, end) };
      const reading = read(span.text);
      const isLoose = from > 0 && text.slice(endBefore, start).trim() === '';
      return [{ ...span, ...reading, isLoose, unknownCost: reading.unknownCost + keptCost }];
    }),
  );
}

const nameOf = (text: string) => foldWords(text).join('');

/** Every run of words in a clause that may be one food. */
export const spansOf = (clause: string): Span[] =>
  spansBetween(clause, cutsIn(clause), (text) => {
    const { words: name, amount } = splitAmount(text.replace(/\([^()]*\)/g, ''));
    const spaces = name.split(' ').length - 1;
    const furtherAmounts = Math.max((amount?.counts.length ?? 0) - 1, 0);
    const spaceCost =
      COST.firstSpace + (spaces - 1) * COST.furtherSpace + furtherAmounts * COST.furtherAmount;
    const isNoFood = text !== clause && isOnlyAmount(name);

    return {
      name: spaces > 0 || isNoFood || name.includes('・') ? '' : nameOf(name),
      hasAmount: amount !== null,
      startsWithAmount: !text.startsWith(name.charAt(0)),
      unknownCost: isNoFood ? Infinity : COST.unknown + (spaces > 0 ? spaceCost : 0),
    };
  });

const RUN_LENGTH = { min: 4, max: 24 };

/** The same for names that dictation ran together, as in ご飯味噌汁焼き鮭. */
export function runTogetherSpansOf({ text, hasAmount }: Span): Span[] {
  if (
    hasAmount ||
    /[ -~]/.test(text) ||
    text.length < RUN_LENGTH.min ||
    text.length > RUN_LENGTH.max
  )
    return [];

  const cuts = Array.from({ length: text.length - 1 }, (_, at) => ({
    end: at + 1,
    start: at + 1,
    keptCost: 0,
  }));
  return spansBetween(text, cuts, (part) => ({
    name: part.length > 1 ? nameOf(part) : '',
    hasAmount: false,
    unknownCost: Infinity,
  }));
}

/** The spans, one after another, that cover their text at the least cost. None if none do. */
export function divide(spans: readonly Span[], names: ReadonlyMap<string, Named>): Span[] {
  const ways = [{ cost: 0, spans: [] as Span[] }];
  const last = spans.at(-1)?.to ?? 0;

  for (let to = 1; to <= last; to++) {
    const endingHere = spans
      .filter((span) => span.to === to)
      .map((span) => {
        const named = names.get(span.name);
        const { cost = Infinity, spans: before = [] } = ways[span.from] ?? {};
        return {
          cost:
            cost +
            (named ? COST[named] : span.unknownCost) +
            (span.startsWithAmount ? COST.leadingAmount : 0),
          spans: [...before, span],
        };
      });
    ways.push(leastBy(endingHere, ({ cost }) => cost) ?? { cost: Infinity, spans: [] });
  }
  const best = ways[last];
  return best && best.cost < Infinity ? best.spans : [];
}
