import type { Amount } from '../../products/product';
import { AMOUNT, amountIn, COUNTER } from './counters';

/** What is in a pack, as far as its wording says. */
export interface Contents {
  text: string;
  unit: Amount['unit'] | null;
  total: number | null;
  /** The size of each of several pieces. */
  each: number | null;
  count: number | null;
  counter: string | null;
}

/** `40ml×7本`, `78g(70g) ×5食` or `350ml/24本入`. */
const EACH_TIMES_COUNT = new RegExp(
  String.raw`(${AMOUNT})(?: ?\([^()]*\))? ?(?:[×x*]|(?<=l)/) ?(\d+) ?(${COUNTER})?`,
  'i',
);
/** `12枚入` or `2枚×12袋`, but not the `2〜3人前` that is no count. */
const COUNT = new RegExp(String.raw`(?<![\d.~〜])(\d+) ?(${COUNTER})(?:入り?)?(?:[×x](\d+))?`, 'i');

export function readContents(text: string): Contents {
  const [, eachText = '', times, timesCounter = null] = EACH_TIMES_COUNT.exec(text) ?? [];
  const each = amountIn(eachText);
  if (each) {
    const count = Number(times);
    return {
      text,
      unit: each.unit,
      total: each.size * count,
      each: each.size,
      count,
      counter: timesCounter,
    };
  }

  const [, pieces, counter = null, bags = 1] = COUNT.exec(text) ?? [];
  const count = Number(pieces) * Number(bags) || null;
  const { size: total = null, unit = null } = amountIn(text) ?? {};

  return {
    text,
    unit,
    total,
    each: total && count && count > 1 ? total / count : null,
    count,
    counter,
  };
}
