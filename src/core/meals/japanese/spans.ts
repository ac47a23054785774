// The ways in which a clause may divide into foods. と, に and spaces may part two, or be inside a name.
import { splitAmount } from '../../amounts/typed-amount';
import { oneOf } from '../../search/words/dictionary';
import { lazy } from '../../text/lazy';
import { COST, nameOf, spansBetween, type Cut, type Span } from '../division';
import { isOnlyAmount } from './clauses';
import { isManner, isOtherDish, isSubstitute } from './dish-names';
import { withoutRemarks } from './remarks';
import words from './words.json';

const isHiragana = (letter: string) => /[ぁ-ゖ]/.test(letter);

const LETTER = '[^と\\d ]';
const after = (list: string) => `(?<=(?:^|[とやに ])${oneOf(list)})`;
const ofDish = (list: string) => `の${LETTER}{0,8}${oneOf(list)}`;

const patterns = lazy(() => ({
  insideWord: new RegExp(
    `(?<=${oneOf(words.beforeTo)})と|と${oneOf(words.afterTo)}|(?<=[かう])に|(?<=[ひじ])や|やの`,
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

/** Not inside brackets, nor in 1と1/2, nor at the end of a shop's name: かつや カツ丼. */
const CUT = /(?!や )(?: ?[とやにを&・/] ?| )(?![^()]*\)|\(|(?<=\d.)\d+\/|(?<=\d[ ・/])\d)/g;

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

/** Every run of words in a clause that may be one food. */
export const spansOf = (clause: string) =>
  spansBetween(clause, cutsIn(clause), (text) => {
    const { words: written, amount } = splitAmount(text.replace(/\([^()]*\)/g, ''));
    const name = withoutRemarks(written);
    const [first = '', ...later] = name.split(' ');
    const spaces = later.length;
    const furtherAmounts = Math.max((amount?.counts.length ?? 0) - 1, 0);
    const spaceCost =
      (spaces > 0 && isOtherDish(first, later.join(' ')) ? COST.furtherSpace : COST.firstSpace) +
      (spaces - 1) * COST.furtherSpace +
      furtherAmounts * COST.furtherAmount;
    const isNoFood = text !== clause && (isManner(name) || isOnlyAmount(name));

    return {
      name: spaces > 0 || isNoFood || name.includes('・') ? '' : nameOf(name),
      hasAmount: amount !== null,
      hasOddAmount: !text.startsWith(name.charAt(0)),
      unknownCost: isNoFood ? Infinity : COST.unknown + (spaces > 0 ? spaceCost : 0),
    };
  });

const RUN_LENGTH = { min: 4, max: 24 };
const MAX_NAME_LENGTH = 12;

/** The same for names that dictation ran together, as in ご飯味噌汁焼き鮭. */
export function runTogetherSpansOf({ text, hasAmount }: Span): Iterable<Span> {
  if (
    hasAmount ||
    isSubstitute(text) ||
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
  const read = (part: string) => ({
    name: part.length > 1 ? nameOf(part) : '',
    hasAmount: false,
    unknownCost: Infinity,
  });
  return spansBetween(text, cuts, read, MAX_NAME_LENGTH - 1);
}
