import type { Draft } from '../db/draft';
import type { Food } from '../foods/food';
import { kcalOf, usualServing, type Serving } from '../foods/serving';
import { sum } from '../numbers/numbers';
import type { Slot } from '../periods/period';
import type { DateKey } from '../time/dates';

/** So much of a food. It has its own copy of the name and portion, so no later change alters it. */
export interface Helping extends Serving {
  /** Where the copy came from. That food may no longer exist. */
  foodId: string | null;
  name: string;
  brand: string | null;
}

/** When something was eaten. */
export interface Occasion extends Slot {
  date: DateKey;
}

export interface FoodEntry extends Helping, Occasion {
  id: number;
  groupId: number | null;
}

export const helpingOf = ({ id, name, brand }: Food, serving: Serving): Helping =>
  bareHelping({ ...serving, foodId: id, name, brand });

/** Leaves behind whatever else an entry holds. */
export function bareHelping({ foodId, name, brand, portion, unit, quantity }: Helping): Helping {
  return { foodId, name, brand, portion, unit, quantity };
}

/** A new entry. One that repeats an earlier entry keeps its colour group. */
export const entryOf = (
  helping: Helping & Partial<Pick<FoodEntry, 'groupId'>>,
  occasion: Occasion,
): Draft<FoodEntry> => ({ ...bareHelping(helping), ...occasion, groupId: helping.groupId ?? null });

export const newFoodEntry = (food: Food, date: DateKey, slot: Slot) =>
  entryOf(helpingOf(food, usualServing(food)), { date, ...slot });

export const intakeKcalOf = (servings: readonly Serving[]) => sum(servings.map(kcalOf));

/** A `periodId` of `null` is Other. */
export const entriesIn = (entries: readonly FoodEntry[], periodId: number | null) =>
  entries.filter((entry) => entry.periodId === periodId);
