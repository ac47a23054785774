import type { DayLog } from '../days/day';
import { exerciseKcalOf } from '../exercise/exercise';
import type { Dieter } from '../goals/dieter';
import { goalOn } from '../goals/goal';
import { isAdult } from '../goals/profile';
import { roundTo, sum, type NumberRange } from '../numbers/numbers';
import { nutrientRange, NUTRIENTS, type NutrientKey } from '../nutrients/nutrients';
import { ageOn, type DateKey } from '../time/dates';
import { isWeekly, type Basis, type NutritionChoices } from './choices';
import {
  AT_LEAST,
  AT_MOST,
  citedFor,
  ENERGY_SHARES,
  IRON_WHILE_MENSTRUATING_MG,
} from './reference-intakes';

/** All that a person's targets follow from. */
export interface Eater extends Pick<Dieter, 'profile' | 'goals'> {
  choices: NutritionChoices;
}

/** A day's amount, in the nutrient's unit. It has at least one end. */
export interface Target {
  min: number | null;
  max: number | null;
}

/** The day that a target is for, and the kcal that could be eaten on it. */
export interface Allowance {
  date: DateKey;
  kcal: number;
}

/** Exercise adds to what may be eaten, so the shares of energy grow with it. */
export const allowanceOf = (
  { date, exercises }: Pick<DayLog, 'date' | 'exercises'>,
  { goals }: Eater,
): Allowance => ({ date, kcal: goalOn(date, goals).dailyTargetKcal + exerciseKcalOf(exercises) });

const KCAL_PER_G: Partial<Record<NutrientKey, number>> = {
  proteinG: 4,
  fatG: 9,
  carbG: 4,
  netCarbG: 4,
};

/** Only these can be set in percent or for each kg. */
export const givesEnergy = (key: NutrientKey) => key in KCAL_PER_G;

const USUAL_MENOPAUSE_AGE = 50;

export const menstruates = ({ profile, choices }: Eater, date: DateKey) =>
  profile.sex === 'female' &&
  (choices.menstruates ?? ageOn(date, profile.birthDate) < USUAL_MENOPAUSE_AGE);

/** How much of the nutrient one percent, or one gram for each kg, comes to. */
export function amountPer(basis: Basis, key: NutrientKey, eater: Eater, { kcal }: Allowance) {
  const kcalPerG = KCAL_PER_G[key];
  if (basis === 'amount' || kcalPerG === undefined) return 1;

  return basis === 'perKg' ? eater.profile.weightKg : kcal / 100 / kcalPerG;
}

export const mapEnds = ({ min, max }: Target, change: (end: number) => number): Target => ({
  min: min === null ? null : change(min),
  max: max === null ? null : change(max),
});

function referenceRange(key: NutrientKey, eater: Eater, allowance: Allowance): Target {
  const { sex, birthDate } = eater.profile;
  const age = ageOn(allowance.date, birthDate);

  // The reference intakes have no figure for 糖質, which is the carbohydrate that is not fibre.
  if (key === 'netCarbG') {
    const fibreG = rangeOf('fibreG', eater, allowance).min ?? 0;
    return mapEnds(rangeOf('carbG', eater, allowance), (carbG) => Math.max(0, carbG - fibreG));
  }

  const needsMoreIron = key === 'ironMg' && menstruates(eater, allowance.date);
  const least = citedFor(needsMoreIron ? IRON_WHILE_MENSTRUATING_MG : AT_LEAST[key], sex, age);
  const share = ENERGY_SHARES[key];
  if (!share) return { min: least, max: citedFor(AT_MOST[key], sex, age) };

  // However little is eaten, protein stays at its recommended grams.
  const percents = { min: citedFor(share.min, sex, age), max: citedFor(share.max, sex, age) };
  const gramsEach = amountPer('percent', key, eater, allowance);
  return mapEnds(percents, (percent) => Math.max(least ?? 0, percent * gramsEach));
}

function rangeOf(key: NutrientKey, eater: Eater, allowance: Allowance): Target {
  const own = eater.choices.own[key];
  if (!own) return referenceRange(key, eater, allowance);

  return mapEnds(own, (end) => end * amountPer(own.basis, key, eater, allowance));
}

export const targetDecimals = (key: NutrientKey) =>
  givesEnergy(key) ? 0 : NUTRIENTS[key].decimals;

/** What either end of a target may be, when it is set by hand. */
export const ownTargetRange = (key: NutrientKey, basis: Basis): NumberRange =>
  ({
    amount: { ...nutrientRange(key), decimals: targetDecimals(key) },
    percent: { min: 0, max: 100, decimals: 0 },
    perKg: { min: 0, max: 15, decimals: 2 },
  })[basis];

/** `null` under 18 years of age, and where the user has cleared it. */
export function targetOf(key: NutrientKey, eater: Eater, allowance: Allowance): Target | null {
  if (!isAdult(eater.profile.birthDate, allowance.date)) return null;

  const range = rangeOf(key, eater, allowance);
  if (range.min === null && range.max === null) return null;

  return mapEnds(range, (end) => roundTo(end, targetDecimals(key)));
}

/** A vitamin's upper limit is many times its target, and would flatten any bar or chart. */
export const dailyEnds = (key: NutrientKey, target: Target): Target =>
  isWeekly(key) && target.min !== null ? { min: target.min, max: null } : target;

/** Whether the least protein, fat and carbohydrate come to more than the day's kcal between them. */
export function asksTooMuch(eater: Eater, allowance: Allowance): boolean {
  const leastKcal = (key: NutrientKey) =>
    (targetOf(key, eater, allowance)?.min ?? 0) * (KCAL_PER_G[key] ?? 0);
  const carbKcal = Math.max(leastKcal('carbG'), leastKcal('netCarbG'));

  return sum([leastKcal('proteinG'), leastKcal('fatG'), carbKcal]) > allowance.kcal;
}

/** Salt's goal is "less than". Any other limit may be reached. */
export const isLimitExclusive = (key: NutrientKey) => key === 'saltG';

/** Judges the amount as it is shown, so that the figure and the verdict never disagree. */
export function isOverLimit(key: NutrientKey, amount: number, { max }: Target): boolean {
  if (max === null) return false;

  const shown = roundTo(amount, NUTRIENTS[key].decimals);
  return isLimitExclusive(key) ? shown >= max : shown > max;
}
