import type { Remark } from '../core/advice/remark';
import { NUTRIENTS } from '../core/nutrients/nutrients';
import type { Balance } from '../core/nutrition/balance';
import { formatNumber } from './format';
import type { Messages } from './translations';

function amountText(balance: Balance | undefined, t: Messages): string {
  if (!balance) return '';

  const { decimals, unit } = NUTRIENTS[balance.key];
  const amount = `${formatNumber(balance.amount ?? 0, decimals)}\u00a0${unit}`;
  return balance.isPartial ? t.advice.atLeast(amount) : amount;
}

export function remarkText(remark: Remark, t: Messages): string {
  const { kind, wording, count = 0, food = '', nutrients: [first, second] = [] } = remark;
  const inTurn = <Item>(items: readonly Item[] = []) => items[wording % items.length];

  const words = {
    count: formatNumber(count),
    nutrient: first ? t.nutrients[first.key].short.toLowerCase() : '',
    amount: amountText(first, t),
    secondAmount: amountText(second, t),
    food,
    tip: inTurn(first && t.advice.tips[first.key]) ?? '',
  };
  const sentence = inTurn(t.advice.remarks[kind])?.(words) ?? '';

  // A full-width bracket brings its own space.
  return sentence.replace(/） /g, '）');
}
