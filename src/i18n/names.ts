import { isBareWeight, type Portion } from '../domain/food';
import type { Period } from '../domain/period';
import { gramsOf, oneOf, QUANTITY, type Serving } from '../domain/serving';
import { formatNumber, joinDetails } from './format';
import type { Messages } from './translations';

export function periodName(period: Period | null, t: Messages): string {
  return period?.name ?? (period?.meal ? t.periods.meals[period.meal] : t.periods.other);
}

const gramsText = (grams: number | null) => (grams === null ? null : `${formatNumber(grams, 1)} g`);

/** `茶碗1杯 · 150 g`, `茶碗1杯 × 1.5 · 225 g` or `180 g`. */
export function servingText(serving: Serving): string {
  const { portion, unit, quantity } = serving;
  const times = quantity === 1 ? '' : ` × ${formatNumber(quantity, QUANTITY.portion.decimals)}`;
  const isCounted = unit === 'portion' && !isBareWeight(portion);

  return joinDetails(isCounted && portion.label + times, gramsText(gramsOf(serving)));
}

export const portionText = (portion: Portion) => servingText(oneOf(portion));
