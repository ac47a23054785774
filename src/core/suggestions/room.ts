import { intakeKcalOf, type Helping } from '../entries/food-entry';
import { amountIn, totalNutrient } from '../entries/nutrient-total';
import { roundTo, sum } from '../numbers/numbers';
import { NUTRIENTS, type NutrientKey } from '../nutrients/nutrients';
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

/** The limits that narrow the choice by being passed. Nothing that is suggested ever has alcohol. */
export const passedLimits = ({ limits }: Room) =>
  limits
    .filter(({ key, eaten, target }) => key !== 'alcoholG' && isOverLimit(key, eaten, target))
    .map(({ key }) => key);

/** The most that a helping can add. Few shops give 糖質, but it is a part of the carbohydrate. */
const mostIn = (helping: Helping, key: NutrientKey) =>
  amountIn(helping, key) ?? (key === 'netCarbG' ? amountIn(helping, 'carbG') : null);

/** Whether one of the limits cannot be held against the helpings, for want of a figure. */
export const lacksFigures = ({ limits }: Room, helpings: readonly Helping[]) =>
  limits.some(({ key }) => helpings.some((helping) => mostIn(helping, key) === null));

function keepsTo({ key, eaten, target }: Room['limits'][number], helpings: readonly Helping[]) {
  if (target.max === null) return true;

  const amounts = helpings.map((helping) => mostIn(helping, key));
  const added = sum(amounts.map((amount) => amount ?? 0));
  if (!isOverLimit(key, eaten + added, target)) return true;

  const addsNone = !amounts.includes(null) && roundTo(added, NUTRIENTS[key].decimals) === 0;
  return addsNone && isOverLimit(key, eaten, target);
}

/**
 * Within the kcal, without alcohol, and taking no nutrient past its limit. Of one that is past it
 * already they are known to have none.
 */
export const fitsIn = (room: Room, helpings: readonly Helping[]) =>
  intakeKcalOf(helpings) <= room.kcal &&
  room.limits.every((limit) => keepsTo(limit, helpings)) &&
  helpings.every((helping) => amountIn(helping, 'alcoholG') === 0);
