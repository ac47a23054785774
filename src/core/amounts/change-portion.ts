import type { Portion } from '../foods/food';
import { gramsOf, oneOf, QUANTITY, type Serving } from '../foods/serving';
import { roundTo } from '../numbers/numbers';
import { measureOf } from './portion-label';

function quantityIn(serving: Serving, chosen: Portion): number {
  const [from, to] = [measureOf(serving.portion), measureOf(chosen)];

  // Two onions stay two, in halves or in large ones.
  for (const { unit, quantity } of from.counts) {
    const same = unit !== 'ml' && to.counts.find((count) => count.unit === unit);
    if (same) return (serving.quantity * quantity) / same.quantity;
  }

  const grams = gramsOf(serving);
  const isOtherSize =
    from.sizes.length + to.sizes.length > 0 && from.counts.length * to.counts.length === 0;
  return isOtherSize || grams === null || chosen.grams === null
    ? serving.quantity
    : grams / chosen.grams;
}

/**
 * The serving after a tap on another portion. Where no number was given, the portion is itself the
 * amount. Otherwise the amount that was meant is kept.
 */
export function withPortion(serving: Serving, chosen: Portion): Serving {
  if (serving.unit === 'gram' || serving.quantity === 1) return oneOf(chosen);

  const { min, max, decimals } = QUANTITY.portion;
  const quantity = roundTo(quantityIn(serving, chosen), decimals);
  if (quantity >= min && quantity <= max) return { ...oneOf(chosen), quantity };

  // Two onions are more slices than can be logged.
  const grams = chosen.grams && gramsOf(serving);
  return grams ? { portion: chosen, unit: 'gram', quantity: grams } : oneOf(chosen);
}
