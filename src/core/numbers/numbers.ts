/** The values that a figure may take. */
export interface NumberRange {
  min: number;
  max: number;
  decimals: number;
}

/** Drops floating-point noise, so that 1420.0000000000002 and 24.949999999999996 round as meant. */
const withoutNoise = (value: number) => Math.round(value * 1e6) / 1e6;

export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  // Adding zero turns −0, which would be shown with its sign, into 0.
  return Math.round(withoutNoise(value * scale)) / scale + 0;
}

export const roundUp = (value: number) => Math.ceil(withoutNoise(value));

export const sum = (values: readonly number[]) => values.reduce((total, each) => total + each, 0);

export const clamp = (value: number, min: number, max: number) =>
  Math.min(max, Math.max(min, value));

/** The next multiple of `step` above or below the value, kept within the range. */
export function stepFrom(value: number, direction: -1 | 1, step: number, range: NumberRange) {
  const steps = Math.floor(withoutNoise((direction * value) / step)) + 1;
  return clamp(roundTo(direction * steps * step, range.decimals), range.min, range.max);
}

/** Each part's share, rounded so that they add up to 100: the largest remainders are rounded up. */
export function wholePercents(parts: readonly number[]): number[] {
  const whole = sum(parts);
  if (whole === 0) return parts.map(() => 0);

  const exact = parts.map((part) => withoutNoise((100 * part) / whole));
  const roundedUp = exact
    .map((percent, index) => ({ index, remainder: percent % 1 }))
    .sort((a, b) => b.remainder - a.remainder || a.index - b.index)
    .slice(0, 100 - sum(exact.map(Math.floor)))
    .map(({ index }) => index);

  return exact.map((percent, index) => Math.floor(percent) + (roundedUp.includes(index) ? 1 : 0));
}
