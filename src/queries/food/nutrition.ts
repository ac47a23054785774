import { DAY_TABLES, readDay, readDays, SUMS_TABLES } from '../../core/days/day-store';
import type { Database } from '../../core/db/database';
import type { Span } from '../../core/graphs/spans';
import type { NutrientKey } from '../../core/nutrients/nutrients';
import { dayBalance, weekBehind, type EatenDay } from '../../core/nutrition/balance';
import type { NutritionChoices } from '../../core/nutrition/choices';
import { readTalliedDays } from '../../core/nutrition/nutrient-store';
import { allowanceOf, type Eater } from '../../core/nutrition/targets';
import { readSettings, saveSettings } from '../../core/settings/settings-store';
import type { DateKey, DateRange } from '../../core/time/dates';
import { useToday } from '../device/clock';
import { useDeferredWhileCovered } from '../live/covered-screens';
import { useRead, useWrite } from '../live/diary';
import { useDieter, useSetup } from '../setup';

export function useEater(): Eater {
  const { profile, goals } = useDieter();
  return { profile, goals, choices: useSetup().settings.nutrition };
}

/** Today's, before any exercise. */
export function usePlainAllowance() {
  return allowanceOf({ date: useToday(), exercises: [] }, useEater());
}

/** The nutrients that the user follows. */
export function useShownBalances(day: EatenDay) {
  const eater = useEater();
  const today = useToday();
  return eater.choices.shown.map((key) => dayBalance(key, day, eater, today));
}

/** Starts from what is saved, so that two quick taps both count. */
const changeChoices = (diary: Database, change: (choices: NutritionChoices) => NutritionChoices) =>
  diary.transaction(async (tx) => {
    await saveSettings(tx, { nutrition: change((await readSettings(tx)).nutrition) });
  });

export const useChangeChoices = () => useWrite(changeChoices);

export interface DayAndWeek {
  day: EatenDay;
  /** The days on which its vitamins and minerals are judged. */
  week: readonly EatenDay[];
  range: DateRange;
  today: DateKey;
}

export function useDayAndWeek(date: DateKey) {
  const today = useToday();

  return useDeferredWhileCovered(
    useRead({
      key: ['dayAndWeek', date, today],
      tables: DAY_TABLES,
      async read(diary): Promise<DayAndWeek> {
        const range = weekBehind(date, today);
        const [day, week] = await Promise.all([readDay(diary, date), readDays(diary, range)]);
        return { day, week, range, today };
      },
    }),
  );
}

export const useNutrientDays = (nutrient: NutrientKey, range: DateRange, span: Span) =>
  useDeferredWhileCovered(
    useRead({
      key: ['nutrientDays', nutrient, range, span],
      tables: SUMS_TABLES,
      onlyDates: range,
      read: async (diary) => ({ span, days: await readTalliedDays(diary, range, nutrient) }),
    }),
  );
