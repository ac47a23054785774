import { deleteBodyEntry, saveBodyEntry } from '../../../src/core/body/body-store';
import { deleteDay, readDay } from '../../../src/core/days/day-store';
import { exerciseKcalOf } from '../../../src/core/exercise/exercise';
import { saveExerciseEntry } from '../../../src/core/exercise/exercise-store';
import { failureKindOf } from '../../../src/core/failures/failure';
import { readDieter, saveProfileAndGoal } from '../../../src/core/goals/dieter-store';
import { readPeriods } from '../../../src/core/periods/period-store';
import { exerciseOf, GOAL, PROFILE, TODAY } from '../../support/examples';
import { onboardedDiary } from '../../support/sqlite';

let diary;
beforeEach(async () => {
  diary = await onboardedDiary();
});

const weighIn = (date, weightKg, id?) =>
  saveBodyEntry(diary, { id, date, slot: 'morning', weightKg, bodyFatPct: null });
const currentKg = async (today) => (await readDieter(diary, today)).profile.weightKg;
const exerciseKgOn = async (date) => (await readDay(diary, date)).exercises[0].weightUsedKg;

test('onboarding makes the four periods, once, and no weigh-in', async () => {
  await saveProfileAndGoal(diary, PROFILE, GOAL);

  expect(await readDieter(diary, TODAY)).toEqual({
    profile: { ...PROFILE, adjustmentKcal: 0 },
    goals: [GOAL, GOAL],
    weighedOn: null,
    start: { weightKg: 60, isFromProfile: true },
  });
  expect((await readPeriods(diary)).map(({ meal }) => meal)).toEqual([
    'breakfast',
    'lunch',
    'snack',
    'dinner',
  ]);
});

test('the current weight is the latest-dated, then the one before, then the onboarding weight', async () => {
  const latest = await weighIn('2027-01-20', 58);
  const backDated = await weighIn('2027-01-10', 59);
  await saveProfileAndGoal(
    diary,
    { ...PROFILE, weightKg: 58 },
    { ...GOAL, appliesFrom: '2027-01-20' },
  );
  expect(await currentKg('2027-01-20')).toBe(58);

  await deleteBodyEntry(diary, latest);
  expect(await currentKg('2027-01-20')).toBe(59);

  await deleteBodyEntry(diary, backDated);
  expect(await currentKg('2027-01-20')).toBe(60);
});

test.each(['2026-06-07', '2099-01-01'])(
  'a weigh-in of %s is not the current weight',
  async (date) => {
    await weighIn(date, 68);
    await saveExerciseEntry(diary, exerciseOf());

    expect(await currentKg(TODAY)).toBe(60);
    expect(await exerciseKgOn(TODAY)).toBe(60);
  },
);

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
  ['2027-01-06', 58],
  [TODAY, 60],
])('exercise on %s uses %i kg', async (date, weightKg) => {
  await weighIn('2027-01-03', 62);
  await weighIn('2027-01-05', 58);
  await saveExerciseEntry(diary, exerciseOf({ date }));

  expect(await exerciseKgOn(date)).toBe(weightKg);
});

test('an hour’s jogging follows the correction of its weigh-in', async () => {
  const id = await weighIn(TODAY, 69);
  await saveExerciseEntry(diary, exerciseOf({ met: 7.5, minutes: 60 }));
  await weighIn(TODAY, 60, id);

  expect(exerciseKcalOf((await readDay(diary, TODAY)).exercises)).toBe(473);
});

test('exercise follows the weigh-in that it rests on, and no later one', async () => {
  const date = '2027-01-10';
  await saveExerciseEntry(diary, exerciseOf({ date }));
  await weighIn('2027-01-11', 57);
  expect(await exerciseKgOn(date)).toBe(60);

  const id = await weighIn('2027-01-08', 58);
  expect(await exerciseKgOn(date)).toBe(58);

  const undo = await deleteBodyEntry(diary, id);
  expect(await exerciseKgOn(date)).toBe(60);
  await undo();
  expect(await exerciseKgOn(date)).toBe(58);

  await weighIn('2027-01-12', 58, id);
  expect(await exerciseKgOn(date)).toBe(60);

  await weighIn('2027-01-09', 59);
  await deleteDay(diary, '2027-01-09');
  expect(await exerciseKgOn(date)).toBe(60);
});

test('exercise whose kcal came from a file keeps them, also on another day', async () => {
  const id = await saveExerciseEntry(diary, exerciseOf({ keepsKcal: 1 }));
  await weighIn(TODAY, 58);
  expect(await exerciseKgOn(TODAY)).toBe(60);

  await saveExerciseEntry(diary, exerciseOf({ id, keepsKcal: 1, date: '2027-01-20' }));
  expect(await exerciseKgOn('2027-01-20')).toBe(60);
});
