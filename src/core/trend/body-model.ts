import { KCAL_PER_KG } from '../goals/target';
import { independent, measure, transform, widen, type Belief, type Vector } from './kalman';

/** The unknowns that the filter estimates, as of one morning. */
interface Body {
  trueKg: number;
  /** Passing water weight, which the scale adds to `trueKg`. */
  waterKg: number;
  expenditureKcal: number;
  usualIntakeKcal: number;
  intakeKcal: number;
}

/** How a person's water weight behaves. */
export interface Water {
  spreadKg: number;
  /** The share of it that is still there the next morning. */
  memory: number;
}

/** Something that the scale adds on certain days. Its size is one more unknown, after the body's. */
export interface Offset {
  /** Its likely size before anything is known of this person. */
  kg: number;
  spreadKg: number;
  dailySpreadKg: number;
  /** For each day, how much of it is there. */
  shares: readonly number[];
}

/** What the filter assumes of one person. */
export interface Habits {
  water: Water;
  offsets: readonly Offset[];
}

export interface Reading {
  weightKg: number;
  /** That day's share of each offset. */
  shares: Vector;
  /** How far the offsets may stray from their pattern that day. */
  strayKg: number;
}

const vectorOf = (body: Partial<Body>): Vector => [
  body.trueKg ?? 0,
  body.waterKg ?? 0,
  body.expenditureKcal ?? 0,
  body.usualIntakeKcal ?? 0,
  body.intakeKcal ?? 0,
];

/** Where each unknown is in a vector. */
export const TRUE_KG = 0;
const WATER_KG = 1;
export const EXPENDITURE_KCAL = 2;
const USUAL_INTAKE_KCAL = 3;
const INTAKE_KCAL = 4;
const BODY_UNKNOWNS = 5;

export function offsetKg(state: Vector, shares: Vector) {
  let kg = 0;
  for (let i = 0; i < shares.length; i++) kg += (shares[i] ?? 0) * (state[BODY_UNKNOWNS + i] ?? 0);
  return kg;
}

const UNKNOWN_KG = 20;
/** The formula misses by about this share. */
const FORMULA_SPREAD = 0.15;
/** Until it is logged, intake is taken to lie within about this share of the formula. */
const INTAKE_SPREAD = 0.25;
/** A kilogram less of body uses about 100 kJ less a day (Hall et al., Lancet 2011;378:826–837). */
const EXPENDITURE_KCAL_PER_KG = 24;
/** With nothing logged, intake is assumed to return to maintenance over about this long. */
const DIET_FADES_DAYS = 120;

/** How much each unknown may drift from one day to the next, for reasons that are not logged. */
const DAILY_SPREAD = { trueKg: 0.025, expenditureKcal: 12, usualIntakeKcal: 50, intakeKcal: 350 };

const SCALE_SPREAD_KG = 0.1;
/** One weigh-in in a hundred is assumed to be mistyped, by anything within 20 kg. */
const SLIP_DENSITY = 0.01 / 20;

/** Portions are misjudged by about this share of a day's food. */
const LOG_SPREAD = 0.12;
/** A day that misses a meal has at most about this share of the usual intake. */
const HALF_LOGGED_UP_TO = 0.65;
const LEAST_USUAL_KCAL = 500;
/** One day's log in a thousand is assumed to be mistyped, by anything within 10,000 kcal. */
const LOG_SLIP_DENSITY = 0.001 / 10_000;

export const firstBelief = (kcal: number, { water, offsets }: Habits): Belief =>
  independent(
    vectorOf({ expenditureKcal: kcal, usualIntakeKcal: kcal, intakeKcal: kcal }).concat(
      offsets.map(({ kg }) => kg),
    ),
    vectorOf({
      trueKg: UNKNOWN_KG,
      waterKg: water.spreadKg,
      expenditureKcal: FORMULA_SPREAD * kcal,
      usualIntakeKcal: INTAKE_SPREAD * kcal,
      intakeKcal: INTAKE_SPREAD * kcal,
    }).concat(offsets.map(({ spreadKg }) => spreadKg)),
  );

export const weigh = (belief: Belief, reading: Reading, falseDensity = SLIP_DENSITY) =>
  measure(belief, {
    value: reading.weightKg,
    of: (state) => (state[TRUE_KG] ?? 0) + (state[WATER_KG] ?? 0) + offsetKg(state, reading.shares),
    spread: SCALE_SPREAD_KG + reading.strayKg,
    falseDensity,
  });

/** Restarts the weight's estimate from this weigh-in. */
export function weighAfresh(belief: Belief, reading: Reading) {
  belief.mean[TRUE_KG] = reading.weightKg;
  widen(belief, vectorOf({ trueKg: UNKNOWN_KG }));
  weigh(belief, reading, 0).takeIn();
}

/** @param halfLoggedShare The share of this person's logged days that miss meals. */
export function eat(belief: Belief, loggedKcal: number, halfLoggedShare: number) {
  const usualKcal = Math.max(belief.mean[USUAL_INTAKE_KCAL] ?? 0, LEAST_USUAL_KCAL);
  const edgeKcal = HALF_LOGGED_UP_TO * usualKcal;
  // Flat up to the edge, and falling steeply past it.
  const halfLoggedDensity = 1 / edgeKcal / (1 + (loggedKcal / edgeKcal) ** 16);

  return measure(belief, {
    value: loggedKcal,
    of: (state) => state[INTAKE_KCAL] ?? 0,
    spread: LOG_SPREAD * usualKcal,
    falseDensity: halfLoggedShare * halfLoggedDensity + LOG_SLIP_DENSITY,
  });
}

/** Gives this person's night, over which what was eaten and not used becomes weight. */
export function nightOf({ water, offsets }: Habits) {
  const drift = vectorOf({
    ...DAILY_SPREAD,
    waterKg: water.spreadKg * Math.sqrt(1 - water.memory ** 2),
  }).concat(offsets.map(({ dailySpreadKg }) => dailySpreadKg));

  function step(state: number[], burnedKcal = 0) {
    const expenditureKcal = state[EXPENDITURE_KCAL] ?? 0;
    const usualKcal = state[USUAL_INTAKE_KCAL] ?? 0;
    const gainKg = ((state[INTAKE_KCAL] ?? 0) - expenditureKcal - burnedKcal) / KCAL_PER_KG;

    state[TRUE_KG] = (state[TRUE_KG] ?? 0) + gainKg;
    state[WATER_KG] = (state[WATER_KG] ?? 0) * water.memory;
    state[EXPENDITURE_KCAL] = expenditureKcal + gainKg * EXPENDITURE_KCAL_PER_KG;
    state[USUAL_INTAKE_KCAL] = usualKcal + (expenditureKcal - usualKcal) / DIET_FADES_DAYS;
    state[INTAKE_KCAL] = state[USUAL_INTAKE_KCAL];
  }

  return function sleep(belief: Belief, exerciseKcal: number) {
    step(belief.mean, exerciseKcal);
    transform(belief, step);
    widen(belief, drift);
  };
}
