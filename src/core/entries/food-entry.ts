import type { Draft } from '../db/draft';
import type { Food } from '../foods/food';
import { kcalOf, usualServing, type Serving } from '../foods/serving';
import { sum } from '../numbers/numbers';
import type { DayPeriod, Mealtime } from '../periods/mealtime';
import { addDays } from '../time/dates';

/** An amount of a food. It copies the name and portion, so editing the food does not alter it. */
export interface Helping extends Serving {
  /** Where the copy came from. That food may no longer exist. */
  foodId: string | null;
  name: string;
  brand: string | null;
}

export interface FoodEntry extends Helping, Mealtime {
  id: number;
  groupId: number | null;
}

export const helpingOf = ({ id, name, brand }: Food, serving: Serving): Helping =>
  bareHelping({ ...serving, foodId: id, name, brand });

/** Only the helping's own fields, without an entry's id, date and so on. */
export function bareHelping({ foodId, name, brand, portion, unit, quantity }: Helping): Helping {
  return { foodId, name, brand, portion, unit, quantity };
}

/** A new entry. One that repeats an earlier entry keeps its colour group. */
export const entryOf = (
  helping: Helping & Partial<Pick<FoodEntry, 'groupId'>>,
  mealtime: Mealtime,
): Draft<FoodEntry> => ({ ...bareHelping(helping), ...mealtime, groupId: helping.groupId ?? null });

export const newFoodEntry = (food: Food, mealtime: Mealtime) =>
  entryOf(helpingOf(food, usualServing(food)), mealtime);

export const intakeKcalOf = (servings: readonly Serving[]) => sum(servings.map(kcalOf));

/** A `periodId` of `null` is Other. */
export const entriesIn = (entries: readonly FoodEntry[], periodId: number | null) =>
  entries.filter((entry) => entry.periodId === periodId);

/** What "same as yesterday" logs: the helpings of that period on the day before. */
export const sameAsYesterday = (entries: readonly FoodEntry[], { date, periodId }: DayPeriod) =>
  entriesIn(entries, periodId).filter((entry) => entry.date === addDays(date, -1));
