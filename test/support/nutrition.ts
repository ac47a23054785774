import { DEFAULT_CHOICES } from '../../src/core/nutrition/choices';
import { addDays } from '../../src/core/time/dates';
import { foodEntryOf, GOAL, portionOf, PROFILE, TODAY } from './examples';

export const YESTERDAY = addDays(TODAY, -1);

/** By default a woman of thirty with a target of 1,420 kcal. */
export const eaterOf = (profile = {}, choices = {}) => ({
  profile: { ...PROFILE, ...profile },
  goals: [GOAL],
  choices: { ...DEFAULT_CHOICES, ...choices },
});

export const eatenDay = (date, foods, rest = {}) => ({
  date,
  foods,
  exercises: [],
  isIncomplete: false,
  ...rest,
});

export const eatenOf = (kcal, figures = {}, rest = {}) =>
  foodEntryOf(kcal, { portion: portionOf(kcal, figures), ...rest });
