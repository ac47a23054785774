import { deleteBodyEntry, saveBodyEntry } from '../../../src/core/body/body-store';
import { saveExerciseEntry } from '../../../src/core/exercise/exercise-store';
import { failureKindOf } from '../../../src/core/failures/failure';
import { readDieter, saveProfileAndGoal } from '../../../src/core/goals/dieter-store';
import { readPeriods } from '../../../src/core/periods/period-store';
import { readDay } from '../../support/days';
import { exerciseOf, GOAL, PROFILE } from '../../support/examples';
import { onboardedDiary } from '../../support/sqlite';

let diary;
beforeEach(async () => {
  diary = await onboardedDiary();
});

const weighIn = (date, weightKg, id?) =>
  saveBodyEntry(diary, { id, date, slot: 'morning', weightKg, bodyFatPct: null });
const currentKg = async () => (await readDieter(diary)).profile.weightKg;
const exerciseKgOn = async (date) => (await readDay(diary, date)).exercises[0].weightUsedKg;

test('onboarding makes the four periods, once, and no weigh-in', async () => {
  await saveProfileAndGoal(diary, PROFILE, GOAL);

  expect(await readDieter(diary)).toEqual({
    profile: { ...PROFILE, adjustmentKcal: 0 },
    goals: [GOAL, GOAL],
    weighedOn: null,
  });
  expect((await readPeriods(diary)).map(({ meal }) => meal)).toEqual([
    'breakfast',
    'lunch',
    'snack',
    'dinner',
  ]);
});

test('the current weight is the latest-dated, then the one before, then the onboarding weight', async () => {
  const latest = await weighIn('2027-01-07', 58);
  const backDated = await weighIn('2010-05-01', 70);
  await saveProfileAndGoal(diary, { ...PROFILE, weightKg: 58 }, GOAL);
  expect(await currentKg()).toBe(58);

  await deleteBodyEntry(diary, latest);
  expect(await currentKg()).toBe(70);

  await deleteBodyEntry(diary, backDated);
  expect(await currentKg()).toBe(60);
});

test('a weigh-in cannot be moved on to another', async () => {
  await weighIn('2027-01-06', 59);
  const id = await weighIn('2027-01-07', 58);

  expect(await weighIn('2027-01-06', 58, id).catch(failureKindOf)).toBe('dateHasWeighIn');
  expect((await readDay(diary, '2027-01-06')).body.weightKg).toBe(59);
});

test.each([
  ['2027-01-02', 60],
  ['2027-01-03', 62],
  ['2027-01-04', 62],
  ['2027-01-07', 58],
])('exercise on %s uses %i kg', async (date, weightKg) => {
  await weighIn('2027-01-03', 62);
  await weighIn('2027-01-05', 58);
  await saveExerciseEntry(diary, exerciseOf({ date }));

  expect(await exerciseKgOn(date)).toBe(weightKg);
});

test('exercise keeps its weight through a weigh-in and an edit, until it moves to another day', async () => {
  const id = await saveExerciseEntry(diary, exerciseOf({ date: '2027-01-07' }));
  await weighIn('2027-01-05', 58);

  await saveExerciseEntry(diary, exerciseOf({ id, date: '2027-01-07', minutes: 45 }));
  expect(await exerciseKgOn('2027-01-07')).toBe(60);

  await saveExerciseEntry(diary, exerciseOf({ id, date: '2027-01-06' }));
  expect(await exerciseKgOn('2027-01-06')).toBe(58);
});
