// The ways in which a list that lacks its commas may divide: "2 eggs toast coffee".
import { splitAmount } from '../../amounts/typed-amount';
import { COST, nameOf, spansBetween, type Span } from '../division';
import { isMixedDish } from './word-kinds';

/** No everyday food's name and amount take more: "2 large cups of green tea". */
const MAX_WORDS = 6;
const MAX_UNKNOWN_WORDS = 3;

const NO_FOOD = { name: '', hasAmount: false, unknownCost: Infinity };

/** As the second food of "toast cup of tea" does. */
export const startsWithMeasure = ({ text, hasAmount }: Span) => hasAmount && /^\S+ of /i.test(text);

/** Two words are one food's name, unless the first is a plural or an amount parts them. */
export const mayBeList = (text: string) =>
  /[ /].+[ /]|[^s]s |\//.test(splitAmount(text).words) ||
  /[a-z] \d.* [a-z]|[a-z]{3} [a-z]+ of /i.test(text);

export function listSpansOf(list: string): Iterable<Span> {
  const cuts = Array.from(list.matchAll(/ +|(?<!\d)\//g), ({ 0: mark, index }) => ({
    end: index,
    start: index + mark.length,
    keptCost: 0,
  }));

  return spansBetween(list, cuts, (text) => {
    if (text.split(' ').length > MAX_WORDS || /[a-z]\//i.test(text)) return NO_FOOD;

    const { words, amount } = splitAmount(text);
    const [count, another] = amount?.counts ?? [];
    if (another || !text.includes(words)) return NO_FOOD;

    // A weight mostly follows its food, and a count leads.
    const isWeight = count?.unit === 'gram' || count?.unit === 'ml';
    const mayBeUnknown = isWeight && words.split(' ').length <= MAX_UNKNOWN_WORDS;
    return {
      name: nameOf(words),
      hasAmount: count !== undefined,
      hasOddAmount: count !== undefined && isWeight !== text.startsWith(words),
      unknownCost: mayBeUnknown ? COST.unknown : Infinity,
    };
  });
}

/** The banana of "banana toast" describes the toast. That of "bananas toast" or "banana 2 toasts" cannot. */
export function isList(spans: readonly Span[]): boolean {
  const [first, second, ...others] = spans;
  if (!first || !second) return false;

  const isParted =
    /(?:[^s]s|\d ?[a-z]*)$/i.test(first.text) ||
    /^(?:\d|an? )/i.test(second.text) ||
    startsWithMeasure(second);
  const last = others.at(-1);
  return isParted || (last !== undefined && !isMixedDish(last.name));
}
