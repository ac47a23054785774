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

export const trueKg = (state: Vector) => state[0] ?? 0;
const waterKg = (state: Vector) => state[1] ?? 0;
export const expenditureKcal = (state: Vector) => state[2] ?? 0;
const usualIntakeKcal = (state: Vector) => state[3] ?? 0;
const intakeKcal = (state: Vector) => state[4] ?? 0;
const BODY_UNKNOWNS = 5;

export const offsetKg = (state: Vector, shares: Vector) =>
  shares.reduce((kg, share, index) => kg + share * (state[BODY_UNKNOWNS + index] ?? 0), 0);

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
    of: (state) => trueKg(state) + waterKg(state) + offsetKg(state, reading.shares),
    spread: SCALE_SPREAD_KG + reading.strayKg,
    falseDensity,
  });

/** Restarts the weight's estimate from this weigh-in. */
export const weighAfresh = (belief: Belief, reading: Reading) =>
  weigh(
    widen(
      { ...belief, mean: [reading.weightKg, ...belief.mean.slice(1)] },
      vectorOf({ trueKg: UNKNOWN_KG }),
    ),
    reading,
    0,
  ).belief;

/** @param halfLoggedShare The share of this person's logged days that miss meals. */
export function eat(belief: Belief, loggedKcal: number, halfLoggedShare: number) {
  const usualKcal = Math.max(usualIntakeKcal(belief.mean), LEAST_USUAL_KCAL);
  const edgeKcal = HALF_LOGGED_UP_TO * usualKcal;
  // Flat up to the edge, and falling steeply past it.
  const halfLoggedDensity = 1 / edgeKcal / (1 + (loggedKcal / edgeKcal) ** 16);

  return measure(belief, {
    value: loggedKcal,
    of: intakeKcal,
    spread: LOG_SPREAD * usualKcal,
    falseDensity: halfLoggedShare * halfLoggedDensity + LOG_SLIP_DENSITY,
  });
}

/** What was eaten and not used becomes weight by the next morning. */
export function sleep(belief: Belief, exerciseKcal: number, { water, offsets }: Habits): Belief {
  function step(state: Vector, burnedKcal: number) {
    const gainKg = (intakeKcal(state) - expenditureKcal(state) - burnedKcal) / KCAL_PER_KG;
    const deficitKcal = expenditureKcal(state) - usualIntakeKcal(state);
    const usualKcal = usualIntakeKcal(state) + deficitKcal / DIET_FADES_DAYS;

    return vectorOf({
      trueKg: trueKg(state) + gainKg,
      waterKg: waterKg(state) * water.memory,
      expenditureKcal: expenditureKcal(state) + gainKg * EXPENDITURE_KCAL_PER_KG,
      usualIntakeKcal: usualKcal,
      intakeKcal: usualKcal,
    }).concat(state.slice(BODY_UNKNOWNS));
  }

  const { covariance } = transform(belief, (state) => step(state, 0));
  return widen(
    { mean: step(belief.mean, exerciseKcal), covariance },
    vectorOf({
      ...DAILY_SPREAD,
      waterKg: water.spreadKg * Math.sqrt(1 - water.memory ** 2),
    }).concat(offsets.map(({ dailySpreadKg }) => dailySpreadKg)),
  );
}
