import type { Statements } from '../../src/core/db/database';
import { saveRow } from '../../src/core/db/rows';
import { saveFoodEntry } from '../../src/core/entries/food-entry-store';
import { saveMemoNote } from '../../src/core/memos/memo-store';
import { roundTo } from '../../src/core/numbers/numbers';
import type { Language } from '../../src/core/text/language';
import { measuresOn } from './measures';
import { noteOn } from './notes';
import { DIET_DAYS, type SampleDay } from './plan';

/** How long after a meal the sample's user logs it. */
const DELAY_MIN = 105;

/** Writes a day, and today only up to `nowMin`. Lately she has skipped the odd day or weigh-in. */
export async function writeSampleDay(
  db: Statements,
  { date, daysAgo, foods, exercises, scaleKg }: SampleDay,
  { nowMin, language }: { nowMin: number; language: Language },
) {
  const isLately = daysAgo < DIET_DAYS;
  if (isLately && daysAgo % 29 === 12) return;

  const logged = foods.filter(({ timeMin }) => daysAgo > 0 || timeMin + DELAY_MIN < nowMin);
  for (const entry of logged) await saveFoodEntry(db, entry);
  for (const entry of exercises) await saveRow(db, 'exerciseEntries', entry);

  if (!isLately || daysAgo % 17 !== 9) {
    const bodyFatPct = roundTo(scaleKg * 0.465, 1);
    await saveRow(db, 'bodyEntries', { date, weightKg: scaleKg, bodyFatPct });
  }

  for (const entry of measuresOn(daysAgo, scaleKg))
    await saveRow(db, 'measureEntries', { ...entry, date });

  const note = noteOn(daysAgo);
  if (note) await saveMemoNote(db, { date, text: note[language], icons: note.icons });
}
