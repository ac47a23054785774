import type { Draft } from '../../src/core/db/draft';
import { intakeKcalOf, newFoodEntry, type FoodEntry } from '../../src/core/entries/food-entry';
import type { Activity } from '../../src/core/exercise/activity';
import { exerciseKcalOf, type ExerciseEntry } from '../../src/core/exercise/exercise';
import { expenditureKcal } from '../../src/core/goals/expenditure';
import type { Profile } from '../../src/core/goals/profile';
import { dailyDeficitKcal } from '../../src/core/goals/target';
import { roundTo } from '../../src/core/numbers/numbers';
import { mealtimeIn } from '../../src/core/periods/mealtime';
import type { Period } from '../../src/core/periods/period';
import { addDays, type DateKey } from '../../src/core/time/dates';
import { MENUS, type Dishes } from './menus';

export const PROFILE: Profile = {
  sex: 'female',
  birthDate: '1996-04-01',
  heightCm: 160,
  weightKg: 60,
  activity: 'light',
};

/** The sample's user reached a first goal early, and then set another. */
export const GOALS = [
  { daysAgo: 59, fromKg: 63.5, toKg: 60, days: 90 },
  { daysAgo: 14, fromKg: 60, toKg: 55, days: 100 },
];

/** She has dieted for this long. Until then, large helpings held her weight where it was. */
export const DIET_DAYS = 120;
const LARGE_HELPING = 1.75;
const WEIGHT_TODAY_KG = 59;
/** She uses more than the formula says, which an estimate from the diary should find out. */
const FORMULA_ERROR_KCAL = 230;
const KCAL_PER_KG = dailyDeficitKcal(1, 1);

export interface Pantry {
  foods: Dishes;
  groupIds: ReadonlyMap<string | undefined, number>;
  periods: readonly Period[];
  /** She does each in turn, one every third day. */
  activities: readonly Activity[];
}

/** What really happened on a day, whether or not she logged it. */
export interface SampleDay {
  date: DateKey;
  daysAgo: number;
  foods: Draft<FoodEntry>[];
  exercises: Draft<ExerciseEntry>[];
  scaleKg: number;
}

function mealIn(period: Period, pantry: Pantry, date: DateKey, daysAgo: number, size: number) {
  const menus = MENUS[period.meal ?? 'snack'];
  const { dishes = [], group } = menus[daysAgo % menus.length] ?? {};
  const mealtime = mealtimeIn(period, { date, timeMin: period.startMin + 45 });
  const groupId = pantry.groupIds.get(group) ?? null;

  return dishes
    .flatMap((dish) => pantry.foods.get(dish) ?? [])
    .map((food) => newFoodEntry(food, mealtime))
    .map((entry) => ({ ...entry, groupId, quantity: entry.quantity * size }));
}

function exerciseOn({ activities }: Pantry, date: DateKey, daysAgo: number, weightUsedKg: number) {
  const activity = daysAgo % 3 === 0 && activities[(daysAgo / 3) % activities.length];
  if (!activity) return [];

  const { id: activityId, name, met } = activity;
  return [{ date, activityId, name, met, minutes: 30, weightUsedKg }];
}

/** Comes and goes over a few days, and is the same at every run. */
const waterKg = (daysAgo: number) =>
  0.2 * Math.sin(daysAgo * 0.8) + 0.25 * Math.sin(daysAgo * daysAgo);

/** The days up to today, oldest first. Weight is worked back from today's by energy balance. */
export function planDays(pantry: Pantry, today: DateKey, count: number): SampleDay[] {
  const days: SampleDay[] = [];
  let weightKg = WEIGHT_TODAY_KG;
  let beforeDietKg = Infinity;

  for (let daysAgo = 0; daysAgo < count; daysAgo += 1) {
    if (daysAgo === DIET_DAYS) beforeDietKg = weightKg;

    const date = addDays(today, -daysAgo);
    const size = weightKg > beforeDietKg ? LARGE_HELPING : 1;
    const exercises = exerciseOn(pantry, date, daysAgo, roundTo(weightKg, 1));
    const foods = pantry.periods.flatMap((period) => mealIn(period, pantry, date, daysAgo, size));

    // She weighs herself in the morning, so a day's balance shows on the next.
    const usedKcal = expenditureKcal({ ...PROFILE, weightKg }, today) + FORMULA_ERROR_KCAL;
    const deficitKcal = usedKcal + exerciseKcalOf(exercises) - intakeKcalOf(foods);
    if (daysAgo > 0) weightKg += deficitKcal / KCAL_PER_KG;

    days.push({
      date,
      daysAgo,
      foods,
      exercises,
      scaleKg: roundTo(weightKg + waterKg(daysAgo), 1),
    });
  }
  return days.reverse();
}
