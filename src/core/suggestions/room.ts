import { intakeKcalOf, type Helping } from '../entries/food-entry';
import { amountIn, totalNutrient } from '../entries/nutrient-total';
import type { NutrientKey } from '../nutrients/nutrients';
import { dayBalance, type EatenDay } from '../nutrition/balance';
import { DAILY_NUTRIENTS, isLimited } from '../nutrition/choices';
import { leftOf } from '../nutrition/left';
import { allowanceOf, isOverLimit, type Eater, type Target } from '../nutrition/targets';

export interface Gap {
  key: NutrientKey;
  amount: number;
  /** Of the target. */
  share: number;
}

/** What a day still has room for, and still lacks. */
export interface Room {
  kcal: number;
  /** All that the day allows. */
  dayKcal: number;
  limits: readonly { key: NutrientKey; eaten: number; target: Target }[];
  /** The largest first. A nutrient of which too little is known has none. */
  gaps: readonly Gap[];
}

export function roomOf(day: EatenDay, eater: Eater): Room {
  const dayKcal = allowanceOf(day, eater).kcal;
  const balances = DAILY_NUTRIENTS.map((key) => dayBalance(key, day, eater, day.date));

  const limits = balances.flatMap(({ key, target }) =>
    target ? { key, target, eaten: totalNutrient(day.foods, key).amount ?? 0 } : [],
  );
  const gaps = balances.flatMap((balance) => {
    const { key, target } = balance;
    const left = leftOf(balance);
    if (isLimited(key) || left?.kind !== 'toGo' || !target?.min) return [];
    return { key, amount: left.amount, share: left.amount / target.min };
  });

  return {
    kcal: dayKcal - intakeKcalOf(day.foods),
    dayKcal,
    limits,
    gaps: gaps.sort((a, b) => b.share - a.share),
  };
}

/** Even an apple has some fat, so a limit that is already passed lets this share of it through. */
const TRACE_SHARE = 0.05;

/** Within the kcal, without alcohol, and taking no nutrient past its limit. */
export function fitsIn(room: Room, helpings: readonly Helping[]): boolean {
  if (intakeKcalOf(helpings) > room.kcal) return false;
  if (helpings.some((helping) => amountIn(helping, 'alcoholG') !== 0)) return false;

  return room.limits.every(({ key, eaten, target }) => {
    const added = totalNutrient(helpings, key).amount ?? 0;
    return isOverLimit(key, eaten, target)
      ? added <= (target.max ?? 0) * TRACE_SHARE
      : !isOverLimit(key, eaten + added, target);
  });
}
