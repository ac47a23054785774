import sql from 'sql-template-tag';
import { readWeighInFor } from '../body/weight-store';
import type { Statements } from '../db/database';
import { daysBetween, type DateKey } from '../time/dates';
import type { GoalStart } from './dieter';
import type { Goal } from './goal';

/** Water, clothes and the fastest real change explain no more than this. */
const plausibleChangeKg = (days: number) => 2.5 + 0.3 * days;

/** Several, because a weigh-in that is filled in later does not make the one before it wrong. */
const readLastWeightsKg = (db: Statements, date: DateKey) =>
  db.column<number>(
    sql`SELECT weightKg FROM bodyEntries WHERE date <= ${date} ORDER BY date DESC LIMIT 10`,
  );

const readNextWeighIn = (db: Statements, date: DateKey) =>
  db.first<{ date: DateKey; weightKg: number }>(
    sql`SELECT date, weightKg FROM bodyEntries WHERE date >= ${date} ORDER BY date, slot DESC LIMIT 1`,
  );

export async function readGoalStart(
  db: Statements,
  { startDate, startWeightKg }: Goal,
  onboarding: { date: DateKey; weightKg: number },
): Promise<GoalStart> {
  const [weighIn, lastWeightsKg, next] = await Promise.all([
    readWeighInFor(db, startDate),
    readLastWeightsKg(db, startDate),
    readNextWeighIn(db, startDate),
  ]);

  const isFromProfile =
    startWeightKg === onboarding.weightKg && (!weighIn || startDate === onboarding.date);
  const isOnRecord = [onboarding.weightKg, ...lastWeightsKg].includes(startWeightKg);
  const recordedKg = isOnRecord ? startWeightKg : (weighIn ?? onboarding).weightKg;

  const isContradicted =
    next &&
    Math.abs(next.weightKg - recordedKg) > plausibleChangeKg(daysBetween(startDate, next.date));
  return { weightKg: isContradicted ? next.weightKg : recordedKg, isFromProfile };
}
