import sql from 'sql-template-tag';
import { readWeighInFor, reweighExercise, WEIGHT_TABLES } from '../body/weight-store';
import type { Database, Statements } from '../db/database';
import { deleteRow, saveRow, type Undo } from '../db/rows';
import { DEFAULT_PERIODS } from '../periods/period';
import { savePeriod } from '../periods/period-store';
import { DIARY_RANGE, type DateKey } from '../time/dates';
import type { Dieter } from './dieter';
import { goalOn, type Goal } from './goal';
import { readGoalStart } from './goal-start-store';
import type { Profile } from './profile';

type ProfileRow = Omit<Profile, 'weightKg'> & { onboardingWeightKg: number };

const readProfileRow = (db: Statements) =>
  db.first<ProfileRow>(
    sql`SELECT sex, birthDate, heightCm, activity, adjustmentKcal, onboardingWeightKg FROM profile`,
  );

const readGoals = (db: Statements) =>
  db.all<Goal>(sql`
    SELECT appliesFrom, startDate, startWeightKg, targetWeightKg, targetDate, basisDate,
      basisWeightKg, dailyDeficitKcal, dailyTargetKcal, targetSource, warning
    FROM goals ORDER BY id`);

/** The tables that `readDieter` uses. */
export const DIETER_TABLES = WEIGHT_TABLES;

export const readIsOnboarded = async (db: Statements) =>
  (await db.first(sql`SELECT 1 FROM profile, goals LIMIT 1`)) !== null;

/** `null` until onboarding is done. */
export async function readDieter(db: Statements, today: DateKey): Promise<Dieter | null> {
  const [row, weighIn, [firstGoal, ...laterGoals]] = await Promise.all([
    readProfileRow(db),
    readWeighInFor(db, today),
    readGoals(db),
  ]);
  if (!row || !firstGoal) return null;

  const { onboardingWeightKg, ...traits } = row;
  const onboarding = { date: firstGoal.startDate, weightKg: onboardingWeightKg };
  const goals = [firstGoal, ...laterGoals] as const;

  return {
    profile: { ...traits, weightKg: (weighIn ?? onboarding).weightKg },
    goals,
    weighedOn: weighIn?.date ?? null,
    start: await readGoalStart(db, goalOn(today, goals), onboarding),
  };
}

async function setOnboardingWeight(tx: Statements, weightKg: number) {
  const changed = await tx.first(sql`
    UPDATE profile SET onboardingWeightKg = ${weightKg}
    WHERE onboardingWeightKg <> ${weightKg} RETURNING id`);

  if (changed) await reweighExercise(tx, DIARY_RANGE.from);
}

/** Where the goal's start was typed at onboarding, correcting one corrects the other. */
async function addGoal(tx: Statements, goal: Goal, previous: Dieter | null) {
  const id = await saveRow(tx, 'goals', goal);
  const typed = previous?.start.isFromProfile ? goalOn(goal.appliesFrom, previous.goals) : null;
  const isSameGoal = typed?.startDate === goal.startDate && typed.targetDate === goal.targetDate;

  if (isSameGoal) await setOnboardingWeight(tx, goal.startWeightKg);
  return { id, formerKg: isSameGoal ? typed.startWeightKg : null };
}

/** Saves the profile and adds the goal to the history. The first save also makes the periods. */
export const saveProfileAndGoal = (db: Database, { weightKg, ...traits }: Profile, goal: Goal) =>
  db.transaction(async (tx) => {
    const previous = await readDieter(tx, goal.appliesFrom);
    const onboardingWeightKg = (await readProfileRow(tx))?.onboardingWeightKg ?? weightKg;

    await saveRow(tx, 'profile', { id: 1, ...traits, onboardingWeightKg });
    await addGoal(tx, goal, previous);

    if (previous?.weighedOn === null) await setOnboardingWeight(tx, weightKg);
    if (!previous) for (const period of DEFAULT_PERIODS) await savePeriod(tx, period);
  });

export async function saveGoal(db: Database, goal: Goal): Promise<Undo> {
  const { id, formerKg } = await db.transaction(async (tx) =>
    addGoal(tx, goal, await readDieter(tx, goal.appliesFrom)),
  );

  return () =>
    db.transaction(async (tx) => {
      await deleteRow(tx, 'goals', id);
      if (formerKg !== null) await setOnboardingWeight(tx, formerKg);
    });
}
