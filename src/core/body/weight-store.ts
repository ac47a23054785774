// A day's weight is its latest weigh-in up to then. The weight given at onboarding counts from its
// own day, and stands in where there is no weigh-in yet.
import sql, { empty, type Sql } from 'sql-template-tag';
import type { Statements } from '../db/database';
import type { Draft } from '../db/draft';
import type { DateKey } from '../time/dates';
import type { BodyEntry } from './body';

/** The tables that a day's weight rests on. */
export const WEIGHT_TABLES = ['profile', 'goals', 'bodyEntries'] as const;

interface WeighIn {
  date: DateKey;
  weightKg: number;
}

const ONBOARDING_DATE = sql`(SELECT startDate FROM goals ORDER BY id LIMIT 1)`;
const ONBOARDING_KG = sql`(SELECT onboardingWeightKg FROM profile)`;

const weighInFor = (date: DateKey | Sql) => sql`
  FROM bodyEntries
  WHERE bodyEntries.date BETWEEN iif(${date} < ${ONBOARDING_DATE}, '', ${ONBOARDING_DATE}) AND ${date}
  ORDER BY bodyEntries.date DESC, slot DESC LIMIT 1`;

const weightOn = (date: DateKey | Sql) =>
  sql`coalesce((SELECT weightKg ${weighInFor(date)}), ${ONBOARDING_KG})`;

/** `null` where the day's weight is the one given at onboarding. */
export const readWeighInFor = (db: Statements, date: DateKey) =>
  db.first<WeighIn>(sql`SELECT date, weightKg ${weighInFor(date)}`);

export const readWeightKg = (db: Statements, date: DateKey) =>
  db.value<number>(sql`SELECT ${weightOn(date)}`);

/** What the day's weight would be if the diary also held that weigh-in. */
export const readWeightKgWith = (db: Statements, date: DateKey, unsaved?: Draft<BodyEntry>) =>
  db.value<number>(sql`
    WITH bodyEntries AS (
      SELECT date, slot, weightKg FROM main.bodyEntries
      ${unsaved ? sql`UNION ALL SELECT ${unsaved.date}, ${unsaved.slot}, ${unsaved.weightKg}` : empty}
    )
    SELECT ${weightOn(date)}`);

/** Gives the exercise from that date on its day's weight. Whatever changes a weight calls this. */
export const reweighExercise = (db: Statements, from: DateKey) =>
  db.run(sql`
    UPDATE exerciseEntries SET weightUsedKg = ${weightOn(sql`exerciseEntries.date`)}
    WHERE date >= ${from} AND NOT keepsKcal
      AND weightUsedKg <> ${weightOn(sql`exerciseEntries.date`)}`);
