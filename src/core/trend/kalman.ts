/** A Kalman filter whose measurements each see a sum of the unknowns, and may be false. */

export type Vector = readonly number[];

/** A normal distribution over the unknowns. */
export interface Belief {
  mean: Vector;
  covariance: readonly Vector[];
}

const at = (vector: Vector, index: number) => vector[index] ?? 0;

export const independent = (mean: Vector, spreads: Vector): Belief =>
  widen({ mean, covariance: mean.map(() => mean.map(() => 0)) }, spreads);

/** Adds independent noise, given as a standard deviation for each unknown. */
export const widen = ({ mean, covariance }: Belief, spreads: Vector): Belief => ({
  mean,
  covariance: covariance.map((row, i) =>
    row.map((cell, j) => (i === j ? cell + at(spreads, i) ** 2 : cell)),
  ),
});

/** Passes the unknowns through a linear function. */
export function transform({ mean, covariance }: Belief, step: (state: Vector) => Vector): Belief {
  const stepped = covariance.map(step);

  return {
    mean: step(mean),
    covariance: mean.map((_, column) => step(stepped.map((row) => at(row, column)))),
  };
}

export interface Measurement {
  value: number;
  /** The linear function of the unknowns that is measured. */
  of: (state: Vector) => number;
  spread: number;
  /** The density at `value` of measurements that say nothing about the unknowns. */
  falseDensity: number;
}

/** Takes a measurement in as far as it is likely to be true (probabilistic data association). */
export function measure({ mean, covariance }: Belief, measurement: Measurement) {
  const { value, of, spread, falseDensity } = measurement;
  const shared = covariance.map(of);
  const variance = of(shared) + spread ** 2;
  const surprise = value - of(mean);

  const density = Math.exp(-(surprise ** 2) / (2 * variance)) / Math.sqrt(2 * Math.PI * variance);
  const likelihood = density + falseDensity;
  const trust = density / likelihood;
  const narrowing = (trust / variance) * (1 - ((1 - trust) * surprise ** 2) / variance);

  const belief: Belief = {
    mean: mean.map((each, i) => each + (trust * at(shared, i) * surprise) / variance),
    covariance: covariance.map((row, i) =>
      row.map((cell, j) => cell - narrowing * at(shared, i) * at(shared, j)),
    ),
  };
  return { belief, likelihood, trust };
}

/** What is believed of one linear function of the unknowns. */
export const estimateOf = ({ mean, covariance }: Belief, of: Measurement['of']) => ({
  value: of(mean),
  spread: Math.sqrt(of(covariance.map(of))),
});
