// A Kalman filter whose measurements each see a sum of the unknowns, and may be false. A belief is
// changed in place, in plain loops: on a phone, copying it at each step makes a year's trend slow.

export type Vector = readonly number[];

/** A normal distribution over the unknowns. */
export interface Belief {
  mean: number[];
  covariance: number[][];
}

export const independent = (mean: number[], spreads: Vector): Belief => ({
  mean,
  covariance: spreads.map((spread, i) => spreads.map((_, j) => (i === j ? spread ** 2 : 0))),
});

/** The standard deviation of one unknown. */
export const spreadOf = ({ covariance }: Belief, unknown: number) =>
  Math.sqrt(covariance[unknown]?.[unknown] ?? 0);

/** Adds independent noise, given as a standard deviation for each unknown. */
export function widen({ covariance }: Belief, spreads: Vector) {
  covariance.forEach((row, i) => {
    row[i] = (row[i] ?? 0) + (spreads[i] ?? 0) ** 2;
  });
}

function transpose(matrix: number[][]) {
  matrix.forEach((row, i) => {
    for (let j = 0; j < i; j++) {
      const other = matrix[j] ?? row;
      const cell = row[j] ?? 0;
      row[j] = other[i] ?? 0;
      other[i] = cell;
    }
  });
}

/** Passes the covariance through a linear function, which rewrites the state that it is given. */
export function transform({ covariance }: Belief, step: (state: number[]) => void) {
  for (const row of covariance) step(row);
  transpose(covariance);
  for (const row of covariance) step(row);
}

export interface Measurement {
  value: number;
  /** The linear function of the unknowns that is measured. */
  of: (state: Vector) => number;
  spread: number;
  /** The density at `value` of measurements that say nothing about the unknowns. */
  falseDensity: number;
}

/** `takeIn` believes it as far as it is likely to be true (probabilistic data association). */
export function measure({ mean, covariance }: Belief, measurement: Measurement) {
  const { value, of, spread, falseDensity } = measurement;
  const shared = covariance.map(of);
  const variance = of(shared) + spread ** 2;
  const surprise = value - of(mean);

  const density = Math.exp(-(surprise ** 2) / (2 * variance)) / Math.sqrt(2 * Math.PI * variance);
  const likelihood = density + falseDensity;
  const trust = density / likelihood;

  function takeIn() {
    const narrowing = (trust / variance) * (1 - ((1 - trust) * surprise ** 2) / variance);

    covariance.forEach((row, i) => {
      const ofRow = shared[i] ?? 0;
      mean[i] = (mean[i] ?? 0) + (trust * ofRow * surprise) / variance;
      for (let j = 0; j < row.length; j++) {
        row[j] = (row[j] ?? 0) - narrowing * ofRow * (shared[j] ?? 0);
      }
    });
  }
  return { likelihood, trust, takeIn };
}
