import { givenOrImplied } from '../foods/implied-figures';
import { portionCount, type Serving } from '../foods/serving';
import { roundUp } from '../numbers/numbers';
import type { NutrientKey } from '../nutrients/nutrients';
import { isBareKcal } from './bare-kcal';
import type { Helping } from './food-entry';

/** What a helping adds to a total, or `null` if that is unknown. Bare kcal may have been anything. */
export function amountIn(eaten: Serving | Helping, key: NutrientKey): number | null {
  const name = 'name' in eaten && !isBareKcal(eaten) ? eaten.name : '';
  const figure = givenOrImplied(key, eaten.portion, name);
  return figure === undefined ? null : figure * portionCount(eaten);
}

export interface NutrientTotal {
  /** The sum of what is known, or `null` when nothing is. */
  amount: number | null;
  /** Some of the kcal have no figure, so the true total may be higher. */
  isPartial: boolean;
  /** How much of the kcal has a figure. Rounded down, so 100 means all. */
  knownPercent: number;
}

/** The sums behind a total. Unlike totals, tallies can be added to each other. */
export interface Tally {
  amount: number | null;
  kcal: number;
  unknownKcal: number;
}

export const EMPTY_TALLY: Tally = { amount: null, kcal: 0, unknownKcal: 0 };

export function tallyOf(servings: readonly (Serving | Helping)[], key: NutrientKey): Tally {
  let amount: number | null = null;
  let allKcal = 0;
  let unknownKcal = 0;

  for (const serving of servings) {
    const kcal = serving.portion.kcal * portionCount(serving);
    const added = amountIn(serving, key);
    allKcal += kcal;
    if (added === null) unknownKcal += kcal;
    else amount = (amount ?? 0) + added;
  }
  return { amount, kcal: allKcal, unknownKcal };
}

export const addToTally = (tally = EMPTY_TALLY, added: Tally, times = 1): Tally => ({
  amount: added.amount === null ? tally.amount : (tally.amount ?? 0) + added.amount * times,
  kcal: tally.kcal + added.kcal * times,
  unknownKcal: tally.unknownKcal + added.unknownKcal * times,
});

export function totalOfTally({ amount, kcal, unknownKcal }: Tally): NutrientTotal {
  const knownPercent = unknownKcal > 0 ? 100 - roundUp((100 * unknownKcal) / kcal) : 100;
  return { amount, isPartial: amount !== null && unknownKcal > 0, knownPercent };
}

export const totalNutrient = (servings: readonly (Serving | Helping)[], key: NutrientKey) =>
  totalOfTally(tallyOf(servings, key));
