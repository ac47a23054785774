import { NUTRIENTS, type NutrientKey } from '../core/nutrients/nutrients';
import type { Balance } from '../core/nutrition/balance';
import { leftOf } from '../core/nutrition/left';
import { isLimitExclusive, targetDecimals, type Target } from '../core/nutrition/targets';
import { formatFixed, formatKcal, formatNumber, NO_FIGURE } from './format';
import type { Messages } from './translations';

interface Amount {
  key: NutrientKey;
  amount: number | null;
  isPartial?: boolean;
}

/** As `Figure` takes it. A plus follows a total that may be higher. */
export const amountFigure = ({ key, amount, isPartial }: Amount) => ({
  value:
    amount === null ? null : formatFixed(amount, NUTRIENTS[key].decimals) + (isPartial ? '+' : ''),
  unit: NUTRIENTS[key].unit,
});

/** `51.8 g`, `3.2+ g`, or a dash. */
export function amountText(amount: Amount): string {
  const { value, unit } = amountFigure(amount);
  return value === null ? NO_FIGURE : `${value}\u00a0${unit}`;
}

/** `50–71 g`, `18 g or more`, `under 6.5 g`. */
export function targetText(key: NutrientKey, target: Target | null, t: Messages): string {
  const { min = null, max = null } = target ?? {};
  const number = (end: number) => formatNumber(end, targetDecimals(key));
  const amount = (end: number) => `${number(end)}\u00a0${NUTRIENTS[key].unit}`;

  if (max === null) return min === null ? t.nutrientTargets.none : t.nutrition.atLeast(amount(min));
  if (min !== null) return t.nutrition.between(number(min), amount(max));
  return t.nutrition[isLimitExclusive(key) ? 'under' : 'atMost'](amount(max));
}

/** `null` where nothing can be said yet. */
export const verdictText = ({ verdict }: Balance, t: Messages) =>
  verdict === null || verdict === 'open' || verdict === 'unknown'
    ? null
    : t.nutrition.verdicts[verdict];

/** `null` where every food has a figure. */
export function knownText({ amount, knownPercent }: Balance, t: Messages): string | null {
  if (knownPercent === 100) return null;
  return amount === null ? t.nutrition.noFigures : t.nutrition.known(knownPercent);
}

export function leftText(balance: Balance, t: Messages): string {
  const left = leftOf(balance);
  if (!left) return NO_FIGURE;
  if (left.kind === 'reached') return t.nutrition.reached;
  if (left.amount === 0) return t.nutrition.atLimit;

  const { unit, decimals } = NUTRIENTS[balance.key];
  return t.nutrition.left[left.kind](
    `${formatNumber(left.amount, left.amount < 10 ? decimals : 0)}\u00a0${unit}`,
  );
}

export const kcalLeftText = (kcal: number, t: Messages) =>
  t.nutrition.left[kcal < 0 ? 'over' : 'room'](formatKcal(Math.abs(kcal)));
