import { isWild } from '../amounts/wild-amount';
import { userFood, type Food } from '../foods/food';
import { servingAgain, usualServing, type Serving } from '../foods/serving';
import type { DayPeriod } from '../periods/mealtime';
import { daysBetween, type DateKey } from '../time/dates';
import type { Helping } from './food-entry';

const MAX_USUAL_FOODS = 12;
const MAX_EATEN_FOODS = 200;

/** An entry that came from no food, as an imported one does, is known by its name. */
export const NAMED_FOOD_PREFIX = 'named:';

/** A food eaten lately in one period, in the amount last used there that was no sudden jump. */
export interface Habit extends Helping {
  foodId: string;
  periodId: number | null;
  times: number;
  lastDate: DateKey;
  /** Like `times`, but an older entry counts for less. */
  weight: number;
  /** The time before, the amount was much the same. */
  isSteady?: boolean;
}

/** The latest comes first. */
export type Habits = readonly Habit[];

const byWeight = (habits: Habits) => [...habits].sort((a, b) => b.weight - a.weight);

/** Each time that a food was eaten keeps it usual for a week longer. */
const DAYS_USUAL_EACH_TIME = 7;

const isUsualAt = ({ date, periodId }: DayPeriod, habit: Habit) =>
  habit.periodId === periodId &&
  daysBetween(habit.lastDate, date) <= habit.times * DAYS_USUAL_EACH_TIME;

/** What is most eaten in that period, and then what else was eaten last. */
export function habitualFoodIds(habits: Habits, dayPeriod?: DayPeriod) {
  const usual = byWeight(habits.filter((habit) => dayPeriod && isUsualAt(dayPeriod, habit)))
    .map(({ foodId }) => foodId)
    .slice(0, MAX_USUAL_FOODS);
  const recent = [...new Set(habits.map(({ foodId }) => foodId))]
    .filter((id) => !usual.includes(id))
    .slice(0, MAX_USUAL_FOODS);

  return { usual, recent };
}

export function timesEaten(habits: Habits): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { foodId, times } of byWeight(habits).slice(0, MAX_EATEN_FOODS)) {
    counts.set(foodId, (counts.get(foodId) ?? 0) + times);
  }
  return counts;
}

/** The amount last used, in that period if possible, with the figures that the food has now. */
export function lastServing(food: Food, habits: Habits, periodId?: number | null): Serving {
  const ofFood = habits.filter(({ foodId }) => foodId === food.id);
  const last = ofFood.find((habit) => habit.periodId === periodId) ?? ofFood[0];
  const serving = last && servingAgain(food, last);

  // An amount that is wild for the food becomes the usual only by being repeated.
  return serving && (last.isSteady || !isWild(food, serving)) ? serving : usualServing(food);
}

/** The foods that exist only as entries. */
export const namedFoods = (habits: Habits) =>
  habits
    .filter(({ foodId }) => foodId.startsWith(NAMED_FOOD_PREFIX))
    .map(({ foodId, name, brand, portion }) => ({ ...userFood(foodId, name, portion), brand }));
