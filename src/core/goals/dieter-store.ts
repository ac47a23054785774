import sql from 'sql-template-tag';
import { readLatestBodyEntry } from '../body/body-store';
import type { Database, Statements } from '../db/database';
import { saveRow } from '../db/rows';
import { DEFAULT_PERIODS } from '../periods/period';
import { savePeriod } from '../periods/period-store';
import type { Dieter } from './dieter';
import type { Goal } from './goal';
import type { Profile } from './profile';

type ProfileRow = Omit<Profile, 'weightKg'> & { onboardingWeightKg: number };

const readProfileRow = (db: Statements) =>
  db.first<ProfileRow>(
    sql`SELECT sex, birthDate, heightCm, activity, adjustmentKcal, onboardingWeightKg FROM profile`,
  );

const readGoals = (db: Statements) =>
  db.all<Goal>(sql`
    SELECT appliesFrom, startDate, startWeightKg, targetWeightKg, targetDate,
      dailyDeficitKcal, dailyTargetKcal, warning
    FROM goals ORDER BY id`);

/** The tables that `readDieter` uses. */
export const DIETER_TABLES = ['profile', 'goals', 'bodyEntries'] as const;

/** `null` until onboarding is done. */
export async function readDieter(db: Statements): Promise<Dieter | null> {
  const [row, weighIn, [firstGoal, ...laterGoals]] = await Promise.all([
    readProfileRow(db),
    readLatestBodyEntry(db),
    readGoals(db),
  ]);
  if (!row || !firstGoal) return null;

  const { onboardingWeightKg, ...traits } = row;
  return {
    profile: { ...traits, weightKg: weighIn?.weightKg ?? onboardingWeightKg },
    goals: [firstGoal, ...laterGoals],
    weighedOn: weighIn?.date ?? null,
  };
}

/** Saves the profile and adds the goal to the history. The first save also makes the periods. */
export const saveProfileAndGoal = (db: Database, { weightKg, ...traits }: Profile, goal: Goal) =>
  db.transaction(async (tx) => {
    const previous = await readProfileRow(tx);
    const weighIn = await readLatestBodyEntry(tx);
    const onboardingWeightKg = previous && weighIn ? previous.onboardingWeightKg : weightKg;

    await saveRow(tx, 'profile', { id: 1, ...traits, onboardingWeightKg });
    await saveRow(tx, 'goals', goal);

    if (!previous) for (const period of DEFAULT_PERIODS) await savePeriod(tx, period);
  });
