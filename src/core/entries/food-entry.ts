import type { Draft } from '../db/draft';
import type { Food } from '../foods/food';
import { kcalOf, usualServing, type Serving } from '../foods/serving';
import { keptNames } from '../foods/stand-in';
import { sum } from '../numbers/numbers';
import type { DayPeriod, Mealtime } from '../periods/mealtime';
import type { Period } from '../periods/period';
import { addDays } from '../time/dates';
import { DAWN_MIN } from '../time/diary-time';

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

/** The name takes the gloss along, for a user who cannot read it without. */
export function helpingOf(food: Food, serving: Serving): Helping {
  const { name, brand } = keptNames(food);
  const glossed = food.gloss ? `${name} (${food.gloss})` : name;

  return bareHelping({ ...serving, foodId: food.id, name: glossed, brand });
}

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

/** A day's periods, with Other (`null`) among them at the time of its last entry, if it has one. */
export function periodsOfDay(entries: readonly FoodEntry[], periods: readonly Period[]) {
  const last = entriesIn(entries, null).at(-1);
  if (!last) return periods;

  const isLater = ({ startMin }: Period) => last.timeMin >= DAWN_MIN && startMin > last.timeMin;
  const at = periods.some(isLater) ? periods.findIndex(isLater) : periods.length;

  return [...periods.slice(0, at), null, ...periods.slice(at)];
}

/** What "same as yesterday" logs: the helpings of that period on the day before. */
export const sameAsYesterday = (entries: readonly FoodEntry[], { date, periodId }: DayPeriod) =>
  entriesIn(entries, periodId).filter((entry) => entry.date === addDays(date, -1));
