import fc from 'fast-check';
import { planGoal } from '../../src/core/goals/goal-plan';
import { ACTIVITY_LEVELS, SEXES } from '../../src/core/goals/profile';
import { addDays } from '../../src/core/time/dates';

export const TODAY = '2027-01-07';

/** Thirty years old on `TODAY`. */
export const PROFILE = {
  sex: 'female',
  birthDate: '1996-04-01',
  heightCm: 160,
  weightKg: 60,
  activity: 'light',
};

export const lossOf = (targetWeightKg, days) => ({
  targetWeightKg,
  targetDate: addDays(TODAY, days),
});

/** 1,420 kcal a day. */
export const GOAL = planGoal(PROFILE, lossOf(55, 100), null, TODAY).goal;

/** From 60 to 63 kg, on 1,990 kcal a day. */
export const GAIN_GOAL = planGoal(PROFILE, { ...lossOf(63, 100), isGain: true }, null, TODAY).goal;

export const portionOf = (kcal, { label = '1 serving', ...rest } = {}) => ({
  id: label,
  label,
  grams: null,
  kcal,
  ...rest,
});

export const foodEntryOf = (kcal, rest = {}) => ({
  date: TODAY,
  timeMin: 720,
  periodId: null,
  groupId: null,
  foodId: null,
  name: 'Stew',
  brand: null,
  portion: portionOf(kcal),
  unit: 'portion',
  quantity: 1,
  ...rest,
});

export const exerciseOf = (rest = {}) => ({
  date: TODAY,
  activityId: null,
  name: 'Walk',
  met: 4,
  minutes: 30,
  ...rest,
});

export const tenths = (min, max) =>
  fc.integer({ min: min * 10, max: max * 10 }).map((value) => value / 10);

export const anyDate = fc.integer({ min: -9000, max: 8000 }).map((days) => addDays(TODAY, days));

export const anyAdult = fc.record({
  sex: fc.constantFrom(...SEXES),
  birthDate: fc.integer({ min: 7000, max: 33000 }).map((days) => addDays(TODAY, -days)),
  heightCm: tenths(140, 200),
  weightKg: tenths(35, 160),
  activity: fc.constantFrom(...ACTIVITY_LEVELS),
});
