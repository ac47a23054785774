import { roundTo, roundUp } from '../numbers/numbers';

/** The WHO's adult bands, each with the BMI at which it starts. */
export const BMI_BANDS = [
  { band: 'under', from: 0 },
  { band: 'healthy', from: 18.5 },
  { band: 'over', from: 25 },
  { band: 'wellOver', from: 30 },
] as const;
export type BmiBand = (typeof BMI_BANDS)[number]['band'];

const LOWEST_HEALTHY_BMI = BMI_BANDS[1].from;

const squareMetres = (heightCm: number) => (heightCm / 100) ** 2;

export const bmiOf = (weightKg: number, heightCm: number) =>
  roundTo(weightKg / squareMetres(heightCm), 1);

/** Takes the rounded figure from `bmiOf`, so the band never contradicts the number beside it. */
export const bandOf = (bmi: number): BmiBand =>
  BMI_BANDS.filter(({ from }) => from <= bmi).at(-1)?.band ?? 'under';

export const lowestHealthyWeightKg = (heightCm: number) =>
  roundUp(LOWEST_HEALTHY_BMI * squareMetres(heightCm) * 10) / 10;
