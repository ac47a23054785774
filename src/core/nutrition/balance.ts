import type { DayLog } from '../days/day';
import type { Helping } from '../entries/food-entry';
import {
  addToTally,
  EMPTY_TALLY,
  tallyOf,
  totalOfTally,
  type NutrientTotal,
  type Tally,
} from '../entries/nutrient-total';
import { roundTo, sum } from '../numbers/numbers';
import { NUTRIENTS, type NutrientKey } from '../nutrients/nutrients';
import { addDays, type DateKey, type DateRange } from '../time/dates';
import { isWeekly } from './choices';
import { allowanceOf, dailyEnds, isOverLimit, targetOf, type Eater, type Target } from './targets';

/**
 * `open` is too early to say: the day is not over or not fully logged, or a week has too few days.
 * `unknown` means that too much of the food has no figure.
 */
export type Verdict = 'short' | 'within' | 'over' | 'open' | 'unknown';

/** How one nutrient stands against its target. The amount is rounded as it is shown. */
export interface Balance extends NutrientTotal {
  key: NutrientKey;
  target: Target | null;
  /** `null` without a target. */
  verdict: Verdict | null;
}

export interface EatenDay extends Pick<DayLog, 'date' | 'exercises' | 'isIncomplete'> {
  foods: readonly Helping[];
}

/** A day whose foods have been added up for the one nutrient in question. */
export interface TalliedDay extends Omit<EatenDay, 'foods'> {
  /** `null` without food. */
  tally: Tally | null;
}

/** With a fifth or more of the kcal lacking a figure, the true amount could be anything higher. */
export const isMostlyKnown = ({ amount, knownPercent }: NutrientTotal) =>
  amount !== null && knownPercent > 80;

/** A vitamin or mineral is judged on at least this many days. */
export const MIN_WEEKLY_DAYS = 4;

function verdictOf(
  key: NutrientKey,
  total: NutrientTotal,
  target: Target,
  isFinal: boolean,
): Verdict {
  const { amount, knownPercent } = total;
  if (amount === null) return knownPercent === 100 ? 'open' : 'unknown';
  if (isOverLimit(key, amount, target)) return 'over';
  if (isWeekly(key) && !isFinal) return 'open';

  const isEnough = amount >= (target.min ?? 0);
  // What is unknown can only add. That matters under a limit, but no meal nears a vitamin's.
  const couldBeOver = dailyEnds(key, target).max !== null;
  if (!isMostlyKnown(total)) return isEnough && !couldBeOver ? 'within' : 'unknown';

  if (isEnough) return 'within';
  return isFinal ? 'short' : 'open';
}

function judge(key: NutrientKey, exact: NutrientTotal, target: Target | null, isFinal: boolean) {
  const total = {
    ...exact,
    amount: exact.amount && roundTo(exact.amount, NUTRIENTS[key].decimals),
  };
  return { ...total, key, target, verdict: target && verdictOf(key, total, target, isFinal) };
}

/** Like any average of the diary, a balance rests on the days that are over and fully logged. */
export const isCounted = (day: EatenDay | TalliedDay, today: DateKey) =>
  day.date < today && !day.isIncomplete && ('tally' in day ? !!day.tally : day.foods.length > 0);

const tallyOn = (day: EatenDay | TalliedDay, key: NutrientKey) =>
  'tally' in day ? (day.tally ?? EMPTY_TALLY) : tallyOf(day.foods, key);

export function dayBalance(
  key: NutrientKey,
  day: EatenDay | TalliedDay,
  eater: Eater,
  today: DateKey,
): Balance {
  const target = targetOf(key, eater, allowanceOf(day, eater));
  const total = totalOfTally(tallyOn(day, key));
  return judge(key, total, target, isCounted(day, today) && !isWeekly(key));
}

export interface AverageBalance extends Balance {
  countedDays: number;
}

/** The average counted day against its target. The days are in order. */
export function averageBalance(
  key: NutrientKey,
  days: readonly (EatenDay | TalliedDay)[],
  eater: Eater,
  today: DateKey,
): AverageBalance {
  const counted = days.filter((day) => isCounted(day, today));
  const countedDays = counted.length;

  const allowance = allowanceOf(
    { date: (counted.at(-1) ?? days.at(-1))?.date ?? today, exercises: [] },
    eater,
  );
  if (countedDays > 0) {
    allowance.kcal = sum(counted.map((day) => allowanceOf(day, eater).kcal)) / countedDays;
  }

  const total = totalOfTally(
    counted.reduce((tally, day) => addToTally(tally, tallyOn(day, key)), EMPTY_TALLY),
  );
  const average = { ...total, amount: total.amount && total.amount / countedDays };
  const isFinal = countedDays >= (isWeekly(key) ? MIN_WEEKLY_DAYS : 1);

  return { ...judge(key, average, targetOf(key, eater, allowance), isFinal), countedDays };
}

/** The seven days on which a date's vitamins and minerals are judged. Today is not yet one of them. */
export function weekBehind(date: DateKey, today: DateKey): DateRange {
  const to = date < today ? date : addDays(today, -1);
  return { from: addDays(to, -6), to };
}
