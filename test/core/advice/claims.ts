// What each sentence claims, worked out from the entries with none of the app's rules. A claim gives
// the figures that its sentence must show, or `false` if it does not hold.
import { TODAY } from '../../support/examples';

/** For a woman of thirty. */
const AT_LEAST = { vegetablesG: 350, proteinG: 50, fibreG: 18, calciumMg: 650, ironMg: 10.5 };
const AT_MOST = { saltG: 6.5, alcoholG: 20 };
const FLOOR_KCAL = 1200;
const WALK_KCAL = 126;

const total = (items, of) => items.reduce((sum, item) => sum + (of(item) ?? 0), 0);
const kcalOf = (foods) => total(foods, ({ portion }) => portion.kcal);
const hasAnything = (log) => log.foods.length + log.exercises.length > 0 || log.body !== null;
export const isWhole = (log) => log.date < TODAY && log.foods.length > 0 && !log.isIncomplete;

/** The average day of these. */
function factsOf(logs, goal) {
  const foods = logs.flatMap((log) => log.foods);
  const kcal = kcalOf(foods) / logs.length;
  const walkKcal = total(logs, (log) => WALK_KCAL * log.exercises.length) / logs.length;
  const allowedKcal = goal.dailyTargetKcal + walkKcal;

  const amount = (key) => total(foods, ({ portion }) => portion[key]) / logs.length;
  const isKnown = (key) =>
    kcalOf(foods.filter(({ portion }) => !(key in portion))) < kcalOf(foods) / 5;
  const least = (key) => Math.max(AT_LEAST[key], key === 'proteinG' ? (0.13 * allowedKcal) / 4 : 0);
  const most = (key) => (key === 'fatG' ? (0.3 * allowedKcal) / 9 : AT_MOST[key]);

  return {
    kcal,
    leftKcal: allowedKcal - kcal,
    isGaining: goal.targetWeightKg > goal.startWeightKg,
    isFed: kcal >= FLOOR_KCAL && kcal >= 0.8 * allowedKcal,
    amount,
    // The app judges an amount as it is shown, so it may round up to its target.
    enough: (key) => amount(key) >= 0.98 * least(key) && [amount(key)],
    little: (key) => isKnown(key) && amount(key) < least(key) && [amount(key)],
    underLimit: (key) => isKnown(key) && amount(key) < most(key) && [amount(key)],
    much: (...keys) => keys.every((key) => amount(key) > most(key)) && keys.map(amount),
  };
}

const isOnTarget = ({ isFed, isGaining, leftKcal }) =>
  isFed && (isGaining ? leftKcal <= 0 : leftKcal >= 0);

export function dayClaims(log, goal, key, food) {
  const day = factsOf([log], goal);
  const isToday = log.date === TODAY;
  const fromFood = () =>
    total(log.foods, ({ name, portion }) => (name === food ? portion[key] : 0));

  return {
    blank: () => !hasAnything(log) && [],
    noMeals: () => log.foods.length === 0 && [],
    planned: () => log.date > TODAY && [day.kcal],
    incomplete: () => log.isIncomplete && [],
    logged: () => [log.foods.length],
    left: () => isToday && day.leftKcal > 0 && [day.leftKcal],
    light: () => isWhole(log) && !day.isFed && [day.kcal],
    hearty: () => !day.isGaining && day.leftKcal < 0 && [day.kcal],
    shortOfGain: () => isWhole(log) && day.isGaining && day.leftKcal > 0 && [day.leftKcal],
    onTarget: () => isWhole(log) && !day.isGaining && isOnTarget(day) && [day.kcal],
    reached: () => day.isGaining && isOnTarget(day) && [day.kcal],
    exercised: () => log.date <= TODAY && [total(log.exercises, ({ minutes }) => minutes)],
    varied: () => day.isFed && [new Set(log.foods.map(({ name }) => name)).size],
    enough: () => day.enough(key),
    underLimit: () => isWhole(log) && day.isFed && day.underLimit(key),
    roomFor: () => isToday && day.leftKcal >= 100 && day.little(key),
    little: () => isWhole(log) && day.little(key),
    much: () => day.much(key),
    muchFrom: () => fromFood() > day.amount(key) / 2 && day.much(key),
    saltAndDrink: () => day.much('saltG', 'alcoholG'),
  };
}

export function weekClaims(logs, goal, key) {
  const whole = logs.filter(isWhole);
  const days = whole.map((log) => factsOf([log], goal));
  const week = factsOf(whole, goal);
  const count = (items, holds) => items.filter(holds).length;
  const roughly = (kcal) => ({ about: kcal, within: 5 });
  const upTo = (most) => ({ about: (most + 1) / 2, within: (most - 1) / 2 });

  return {
    loggedDays: () => [count(logs, hasAnything)],
    onTargetDays: () => [upTo(count(days, isOnTarget))],
    exercisedDays: () => [count(logs, (log) => log.exercises.length > 0)],
    weighedDays: () => [count(logs, (log) => log.body)],
    weekEnough: () => week.enough(key),
    weekUnderLimit: () => days.every(({ isFed }) => isFed) && week.underLimit(key),
    lightDays: () => [upTo(count(days, ({ isFed }) => !isFed))],
    logMore: () => whole.length < 3 && [3],
    weekHearty: () => !week.isGaining && [roughly(-week.leftKcal)],
    weekShortOfGain: () => week.isGaining && [roughly(week.leftKcal)],
    weekLittle: () => week.little(key),
    weekMuch: () => week.much(key),
    weekSaltAndDrink: () => week.much('saltG', 'alcoholG'),
    carryOn: () => week.amount('saltG') < 8 && week.amount('alcoholG') < 25 && [],
  };
}
