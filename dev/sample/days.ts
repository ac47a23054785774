import sql from 'sql-template-tag';
import type { Statements } from '../../src/core/db/database';
import { spreadPortion } from '../../src/core/foods/portion-store';
import { insertFrom, type NotedTable } from '../../src/core/import/store/ledger';
import { saveMemoNote } from '../../src/core/memos/memo-store';
import { roundTo } from '../../src/core/numbers/numbers';
import type { Language } from '../../src/core/text/language';
import { measuresOn } from './measures';
import { noteOn } from './notes';
import { DIET_DAYS, type SampleDay } from './plan';

/** How long after a meal the sample's user logs it. */
const DELAY_MIN = 105;

/** A statement for each row would make ten years take most of a minute. */
const ROWS_PER_STATEMENT = 1000;

async function insertAll(db: Statements, table: NotedTable, rows: readonly object[]) {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const json = JSON.stringify(rows.slice(start, start + ROWS_PER_STATEMENT));
    await insertFrom(db, table, Object.keys(rows[0] ?? {}), sql`jsonb_each(${json})`);
  }
}

/** Writes the days, and today only up to `nowMin`. Lately she has skipped the odd day or weigh-in. */
export async function writeSampleDays(
  db: Statements,
  planned: readonly SampleDay[],
  { nowMin, language }: { nowMin: number; language: Language },
) {
  const days = planned.filter(({ daysAgo }) => daysAgo >= DIET_DAYS || daysAgo % 29 !== 12);

  const foods = days.flatMap(({ foods, daysAgo }) =>
    foods.filter(({ timeMin }) => daysAgo > 0 || timeMin + DELAY_MIN < nowMin),
  );
  const exercises = days.flatMap((day) => day.exercises);
  const weighIns = days
    .filter(({ daysAgo }) => daysAgo >= DIET_DAYS || daysAgo % 17 !== 9)
    .map(({ date, scaleKg }) => ({
      date,
      weightKg: scaleKg,
      bodyFatPct: roundTo(scaleKg * 0.465, 1),
    }));
  const measures = days.flatMap(({ date, daysAgo, scaleKg }) =>
    measuresOn(daysAgo, scaleKg).map((entry) => ({ date, secondValue: null, ...entry })),
  );

  await insertAll(db, 'foodEntries', foods.map(spreadPortion));
  await insertAll(db, 'exerciseEntries', exercises);
  await insertAll(db, 'bodyEntries', weighIns);
  await insertAll(db, 'measureEntries', measures);

  for (const { date, daysAgo } of days) {
    const note = noteOn(daysAgo);
    if (note) await saveMemoNote(db, { date, text: note[language], icons: note.icons });
  }
}
