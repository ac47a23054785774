import { deleteBodyEntry, saveBodyEntry } from '../../../src/core/body/body-store';
import { readDay } from '../../../src/core/days/day-store';
import { openDiary } from '../../../src/core/db/open';
import { saveExerciseEntry } from '../../../src/core/exercise/exercise-store';
import { readDieter, saveGoal, saveProfileAndGoal } from '../../../src/core/goals/dieter-store';
import { goalOn } from '../../../src/core/goals/goal';
import { maintenanceGoal, wishOf } from '../../../src/core/goals/goal-plan';
import { reviewGoal } from '../../../src/core/goals/goal-review';
import { editProfile } from '../../../src/core/goals/profile-edit';
import { addDays } from '../../../src/core/time/dates';
import { exerciseOf, GOAL, lossOf, PROFILE, TODAY } from '../../support/examples';
import { diaryScript, sqliteFile } from '../../support/sqlite';

const LATER = addDays(TODAY, 40);

let diary;
beforeEach(async () => {
  diary = await openDiary(sqliteFile().connect());
});

/** Saves the profile's form as it opens on that day, with those changes. */
async function edit({ wish, startWeightKg = null, ...traits } = {}, today = TODAY) {
  const dieter = await readDieter(diary, today);
  const goal = dieter && goalOn(today, dieter.goals);
  const profile = { ...(dieter?.profile ?? PROFILE), ...traits };
  const plan = editProfile(
    { profile, wish: wish ?? wishOf(goal ?? GOAL), startWeightKg },
    { dieter, goal, today },
  );

  if (plan.goal) await saveProfileAndGoal(diary, plan.profile, plan.goal);
  return plan;
}

const weighIn = (date, weightKg, id?) =>
  saveBodyEntry(diary, { id, date, slot: 'morning', weightKg, bodyFatPct: null });
const targetOn = async (date) =>
  goalOn(date, (await readDieter(diary, date)).goals).dailyTargetKcal;
const reviewOn = async (date) => reviewGoal(await readDieter(diary, date), date);

describe('a correction gives the target that the right figure would have', () => {
  test.each([69, 56])('for a weight of %i', async (weightKg) => {
    await edit({ weightKg });
    await saveExerciseEntry(diary, exerciseOf());

    expect((await edit({ weightKg: 60 })).goal).toEqual(GOAL);
    expect((await readDay(diary, TODAY)).exercises[0].weightUsedKg).toBe(60);
  });

  test.each([{ heightCm: 150 }, { birthDate: '1969-04-01' }])(
    'for %j, weeks and kilograms later, and from that day',
    async (slip) => {
      const mistaken = (await edit(slip)).goal.dailyTargetKcal;
      await weighIn(LATER, 57);
      await edit({ heightCm: 160, birthDate: PROFILE.birthDate }, LATER);

      expect(await targetOn(LATER)).toBe(1420);
      expect(await targetOn(addDays(LATER, -1))).toBe(mistaken);
    },
  );

  test('for the starting weight, once there are weigh-ins', async () => {
    await edit({ weightKg: 56 });
    await weighIn(LATER, 58);
    await edit({ startWeightKg: 60 }, LATER);

    expect(await targetOn(LATER)).toBe(1420);
    expect((await readDieter(diary, TODAY)).profile.weightKg).toBe(60);
    expect(await reviewOn(LATER)).toBeNull();
  });

  test('also on the days before the first goal', async () => {
    await edit({ wish: lossOf(50, 100) });
    await edit({ wish: lossOf(55, 100) });

    expect(await targetOn(addDays(TODAY, -1))).toBe(1420);
  });
});

test('saving the profile with the clock in 2020 rewrites no target', async () => {
  await edit();
  await edit({ activity: 'high' }, '2020-03-01');

  expect(await targetOn(TODAY)).toBe(1420);
  expect(await targetOn(LATER)).toBe(1420);
});

describe('the goal is put to the user again', () => {
  test('when a corrected height takes it under BMI 18.5', async () => {
    await edit();

    expect((await edit({ heightCm: 180 })).problem).toEqual({ kind: 'underweight', lowestKg: 60 });
  });

  test('when an earlier release saved such a height', async () => {
    await saveProfileAndGoal(diary, { ...PROFILE, heightCm: 180 }, GOAL);

    expect(await reviewOn(TODAY)).toEqual({ kind: 'unsuitable' });
  });

  test('when an earlier release kept the deficit of a weight that was corrected', async () => {
    const file = sqliteFile();
    file.exec(diaryScript(2));
    file.exec('DELETE FROM bodyEntries');
    file.exec(
      'UPDATE goals SET startWeightKg = 69, dailyDeficitKcal = 1008, dailyTargetKcal = 1200',
    );
    diary = await openDiary(file.connect());

    expect(await targetOn(TODAY)).toBe(1200);
    expect(await reviewOn(TODAY)).toEqual({ kind: 'wrongStart', goal: GOAL });
  });

  test.each([
    [69, 0],
    [56, 0],
    [69, 3],
  ])('when %i kg is followed by a weigh-in of 60 after %i days', async (weightKg, days) => {
    const date = addDays(TODAY, days);
    const mistaken = (await edit({ weightKg })).goal.dailyTargetKcal;
    await weighIn(date, 60);
    const review = await reviewOn(date);

    expect(review).toEqual({ kind: 'wrongStart', goal: { ...GOAL, appliesFrom: date } });
    expect(await targetOn(date)).toBe(mistaken);

    await saveGoal(diary, review.goal);
    expect(await reviewOn(date)).toBeNull();
    expect((await readDieter(diary, addDays(TODAY, -1))).profile.weightKg).toBe(60);
  });

  test('when the weigh-in that it started from is corrected', async () => {
    await edit({ weightKg: 65 }, addDays(TODAY, -60));
    const id = await weighIn(TODAY, 60.9);
    await edit({ wish: lossOf(55, 101) });
    expect(await reviewOn(TODAY)).toBeNull();

    await weighIn(TODAY, 60, id);
    expect((await reviewOn(TODAY)).goal.dailyTargetKcal).toBe(1420);
    expect((await edit()).goal.dailyTargetKcal).toBe(1420);
  });

  test('but not for an ordinary weigh-in', async () => {
    await edit();
    await weighIn(TODAY, 61.2);
    await weighIn(LATER, 56);

    expect(await reviewOn(TODAY)).toBeNull();
    expect(await reviewOn(LATER)).toBeNull();
    expect((await edit({}, LATER)).goal.dailyTargetKcal).toBe(1420);
  });
});

describe('maintenance that followed a mistyped weight', () => {
  let id;
  let undo;
  beforeEach(async () => {
    await edit();
    id = await weighIn(LATER, 54.8);
    undo = await saveGoal(diary, maintenanceGoal({ ...PROFILE, weightKg: 54.8 }, LATER));
  });

  test('can be undone at once', async () => {
    expect(await reviewOn(LATER)).toBeNull();
    await undo();

    expect((await readDieter(diary, LATER)).goals).toEqual([GOAL]);
  });

  test.each([
    ['corrected', () => weighIn(LATER, 58.4, id)],
    ['corrected by a little', () => weighIn(LATER, 55.2, id)],
    ['deleted', () => deleteBodyEntry(diary, id)],
  ])('offers the goal back once that is %s', async (_, mend) => {
    await mend();

    expect(await reviewOn(LATER)).toEqual({
      kind: 'notReached',
      goal: { ...GOAL, appliesFrom: LATER },
    });
  });
});
