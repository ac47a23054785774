import type { Statements } from '../../src/db/database';
import { saveFoodEntry } from '../../src/db/diary/food-entries';
import { saveRow } from '../../src/db/diary/rows';
import type { Activity } from '../../src/domain/activity';
import type { DateKey } from '../../src/domain/dates';
import type { Food } from '../../src/domain/food';
import { newFoodEntry } from '../../src/domain/food-entry';
import { roundTo } from '../../src/domain/numbers';
import { slotInPeriod, type Period } from '../../src/domain/period';
import { MENUS } from './menus';

export interface Pantry {
  foods: ReadonlyMap<string, Food | undefined>;
  groupIds: ReadonlyMap<string | undefined, number>;
  periods: readonly Period[];
  walk: Activity | undefined;
}

/** Falls towards today, with the wobble of a real scale. */
const weightKgAt = (daysAgo: number) =>
  roundTo(59 + 4 * Math.tanh(daysAgo / 90) + 0.25 * Math.sin(daysAgo * 2.3), 1);

/** Writes one made-up day, up to `untilMin`. Now and then a day or a weigh-in is skipped. */
export async function writeSampleDay(
  db: Statements,
  pantry: Pantry,
  date: DateKey,
  daysAgo: number,
  untilMin: number,
) {
  if (daysAgo % 29 === 12) return;

  for (const period of pantry.periods.filter(({ startMin }) => startMin + 150 < untilMin)) {
    const menus = MENUS[period.meal ?? 'snack'];
    const { dishes = [], group } = menus[daysAgo % menus.length] ?? {};
    const slot = slotInPeriod(period, period.startMin + 45);

    for (const food of dishes.flatMap((dish) => pantry.foods.get(dish) ?? [])) {
      await saveFoodEntry(db, {
        ...newFoodEntry(food, date, slot),
        groupId: pantry.groupIds.get(group) ?? null,
      });
    }
  }

  const weightKg = weightKgAt(daysAgo);
  if (daysAgo % 17 !== 9) {
    await saveRow(db, 'bodyEntries', { date, weightKg, bodyFatPct: roundTo(weightKg * 0.465, 1) });
  }

  if (pantry.walk && daysAgo % 3 === 0) {
    const { id: activityId, name, met } = pantry.walk;
    await saveRow(db, 'exerciseEntries', {
      date,
      activityId,
      name,
      met,
      minutes: 30,
      weightUsedKg: weightKg,
    });
  }
}
