import sql from 'sql-template-tag';
import type { Goal, GoalHistory } from '../../domain/goal';
import { DEFAULT_PERIODS } from '../../domain/period';
import type { Profile } from '../../domain/profile';
import type { Database, Statements } from '../database';
import { readLatestBodyEntry } from './body-entries';
import { savePeriod } from './periods';
import { saveRow } from './rows';

export interface Dieter {
  profile: Profile;
  goals: GoalHistory;
  /** Once there is a weigh-in, it decides the profile's weight. */
  hasWeighedIn: boolean;
}

type ProfileRow = Omit<Profile, 'weightKg'> & { onboardingWeightKg: number };

const readProfileRow = (db: Statements) =>
  db.first<ProfileRow>(
    sql`SELECT sex, birthDate, heightCm, activity, onboardingWeightKg FROM profile`,
  );

/** `null` until onboarding is done. */
export async function readDieter(db: Statements): Promise<Dieter | null> {
  const row = await readProfileRow(db);
  const weighIn = await readLatestBodyEntry(db);
  const [firstGoal, ...laterGoals] = await db.all<Goal>(sql`
    SELECT startDate, startWeightKg, targetWeightKg, targetDate,
      dailyDeficitKcal, dailyTargetKcal, warning
    FROM goals ORDER BY id`);
  if (!row || !firstGoal) return null;

  const { onboardingWeightKg, ...traits } = row;
  return {
    profile: { ...traits, weightKg: weighIn?.weightKg ?? onboardingWeightKg },
    goals: [firstGoal, ...laterGoals],
    hasWeighedIn: weighIn !== null,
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
