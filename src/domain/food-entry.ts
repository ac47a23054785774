import type { DateKey } from './dates';
import type { Draft } from './draft';
import type { Food } from './food';
import { sum } from './numbers';
import type { Slot } from './period';
import { nutrientsOf, usualServing, type Serving } from './serving';

/** Keeps its own copy of the food's name and portion, so no later change to the food alters it. */
export interface FoodEntry extends Serving, Slot {
  id: number;
  date: DateKey;
  groupId: number | null;
  /** Where the copy came from. That food may no longer exist. */
  foodId: string | null;
  name: string;
  brand: string | null;
}

export const newFoodEntry = (food: Food, date: DateKey, slot: Slot): Draft<FoodEntry> => ({
  date,
  ...slot,
  ...usualServing(food),
  groupId: null,
  foodId: food.id,
  name: food.name,
  brand: food.brand,
});

export const intakeKcalOf = (entries: readonly FoodEntry[]) =>
  sum(entries.map((entry) => nutrientsOf(entry).kcal));
