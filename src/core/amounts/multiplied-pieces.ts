// クッキー×3 is three cookies, although the usual portion is three as well.
import type { Food } from '../foods/food';
import { measureOf } from './portion-label';
import type { TypedAmount } from './typed-amount';
import { PIECES } from './unit-meanings';
import { IN_PIECES, MAX_WHOLE_ORDERS } from './whole-orders';
import type { Unit } from './words/counts';

const COUNTED_IN: readonly Unit[] = [...PIECES, 'nigiri', 'fish', 'skewer'];

/** The amount with a lone ×3 as a count of pieces, where the usual portion has several. */
export function withPiecesCounted(food: Food, amount: TypedAmount): TypedAmount {
  const [count, another] = amount.counts;
  if (count?.unit !== 'times' || another) return amount;
  if (!/[x×]/i.test(count.text) || !Number.isInteger(count.quantity)) return amount;

  const usual = measureOf(food.portions[0]).counts;
  const pieces = usual.find(({ unit, quantity }) => COUNTED_IN.includes(unit) && quantity > 1);
  if (!pieces) return amount;

  // 刺身×2 is two of its 1人前（10切れ）, and 餃子×2 may be plates or pieces.
  const isFew = count.quantity <= MAX_WHOLE_ORDERS;
  if (isFew && usual.some(({ quantity }) => quantity === 1)) return amount;
  if (isFew && IN_PIECES.test(food.name))
    return { ...amount, counts: [count.quantity > 1 ? { ...count, isUnsure: true } : count] };

  return { ...amount, counts: [{ ...count, unit: pieces.unit }] };
}
