import { saveBodyEntry } from '../../../src/core/body/body-store';
import { markCycleDay } from '../../../src/core/cycles/cycle-store';
import { setDayIncomplete } from '../../../src/core/days/day-store';
import type { Database } from '../../../src/core/db/database';
import { deleteFoodEntries, readFoodEntries } from '../../../src/core/entries/food-entry-store';
import {
  addOwnMeasure,
  saveMeasure,
  saveMeasureEntry,
} from '../../../src/core/measures/measure-store';
import { roundTo } from '../../../src/core/numbers/numbers';
import { DEFAULT_CHOICES } from '../../../src/core/nutrition/choices';
import { saveSettings } from '../../../src/core/settings/settings-store';
import type { Language } from '../../../src/core/text/language';
import { addDays, type DateKey } from '../../../src/core/time/dates';
import { atTime } from '../../../src/core/time/time-of-day';
import type { SampleDay } from '../plan';

const MEASURES = [
  { id: 'waist', goal: 70 },
  { id: 'bloodPressure' },
  { id: 'water', goal: 1600 },
  { id: 'steps', goal: 8000 },
] as const;

const SLEEP = { ja: { name: '睡眠', unit: '時間' }, en: { name: 'Sleep', unit: 'h' } };

/** She took up noting her sleep and her evening weight this long ago. */
const NIGHTS_NOTED = 21;

/** In days ago. They hold the memos that have a period's stamp. */
const CYCLE_STARTS = [86, 57, 26];
const BLEEDING_DAYS = 5;

const HALF_LOGGED = { daysAgo: 9, untilMin: atTime(14, 0) };

async function noteNights(diary: Database, days: readonly SampleDay[], language: Language) {
  const measureId = await addOwnMeasure(diary, { ...SLEEP[language], goal: 7 });

  for (const { date, daysAgo, scaleKg } of days.slice(-NIGHTS_NOTED)) {
    const wobble = Math.sin(daysAgo * 2.3);
    const value = Math.round(14 + 2 * wobble) / 2;
    await saveMeasureEntry(diary, { date, measureId, slot: 'allDay', value, secondValue: null });

    // She forgets every third evening, and tonight is still to come.
    if (daysAgo % 3 === 0) continue;
    const weightKg = roundTo(scaleKg + 0.6 + 0.2 * wobble, 1);
    await saveBodyEntry(diary, { date, slot: 'evening', weightKg, bodyFatPct: null });
  }
}

async function markCycles(diary: Database, today: DateKey) {
  for (const daysAgo of CYCLE_STARTS) {
    const date = addDays(today, -daysAgo);
    await markCycleDay(diary, { date, mark: 'first' });
    await markCycleDay(diary, { date: addDays(date, BLEEDING_DAYS - 1), mark: 'last' });
  }
}

async function leaveDayHalfLogged(diary: Database, today: DateKey) {
  const date = addDays(today, -HALF_LOGGED.daysAgo);
  const entries = await readFoodEntries(diary, { from: date, to: date });
  const forgotten = entries.filter(({ timeMin }) => timeMin >= HALF_LOGGED.untilMin);

  await deleteFoodEntries(
    diary,
    forgotten.map(({ id }) => id),
  );
  await setDayIncomplete(diary, date, true);
}

/** Turns on all that a new diary leaves off, and gives it records. */
export async function addTourRecords(
  diary: Database,
  days: readonly SampleDay[],
  { today, language }: { today: DateKey; language: Language },
) {
  const shown = ['proteinG', 'fatG', 'carbG', 'vegetablesG', 'saltG', 'alcoholG'] as const;
  await saveSettings(diary, { followsCycle: true, nutrition: { ...DEFAULT_CHOICES, shown } });
  for (const measure of MEASURES) await saveMeasure(diary, { ...measure, isOn: true });

  await noteNights(diary, days, language);
  await markCycles(diary, today);
  await leaveDayHalfLogged(diary, today);
}
