// Figures cited from 厚生労働省「日本人の食事摂取基準（2025年版）」, for adults who are neither pregnant
// nor nursing. Vegetables and alcohol are the goals of 健康日本21.
import type { Sex } from '../goals/profile';
import type { NutrientKey } from '../nutrients/nutrients';

/** One figure for all adults, or one for each of the ages 18–29, 30–49, 50–64, 65–74 and 75 up. */
type ByAge = number | readonly [number, number, number, number, number];
type Cited = ByAge | Record<Sex, ByAge>;

const LATER_BANDS_FROM = [30, 50, 65, 75];

export function citedFor(cited: Cited | undefined, sex: Sex, age: number): number | null {
  if (cited === undefined) return null;

  const byAge = typeof cited === 'object' && 'male' in cited ? cited[sex] : cited;
  if (typeof byAge === 'number') return byAge;
  return byAge[LATER_BANDS_FROM.filter((from) => age >= from).length] ?? null;
}

type Citations = Partial<Record<NutrientKey, Cited>>;

/** The goal (目標量) where there is one, else the recommended or adequate intake (推奨量, 目安量). */
export const AT_LEAST: Citations = {
  proteinG: { female: 50, male: [65, 65, 65, 60, 60] },
  fibreG: { female: [18, 18, 18, 18, 17], male: [20, 22, 22, 21, 20] },
  vegetablesG: 350,
  calciumMg: { female: [650, 650, 650, 650, 600], male: [800, 750, 750, 750, 750] },
  ironMg: { female: [6, 6, 6, 6, 5.5], male: [7, 7.5, 7, 7, 6.5] },
  potassiumMg: { female: 2600, male: 3000 },
  magnesiumMg: { female: [280, 290, 290, 280, 270], male: [340, 380, 370, 350, 330] },
  zincMg: { female: [7.5, 8, 8, 7.5, 7], male: [9, 9.5, 9.5, 9, 9] },
  folateUg: 240,
  vitaminAUg: { female: [650, 700, 700, 700, 650], male: [850, 900, 900, 850, 800] },
  vitaminDUg: 9,
  vitaminEMg: { female: [5, 6, 6, 7, 6], male: [6.5, 6.5, 6.5, 7.5, 7] },
  vitaminB1Mg: { female: [0.8, 0.9, 0.8, 0.8, 0.7], male: [1.1, 1.2, 1.1, 1, 1] },
  vitaminB2Mg: { female: [1.2, 1.2, 1.2, 1.1, 1.1], male: [1.6, 1.7, 1.6, 1.4, 1.4] },
  vitaminB6Mg: { female: 1.2, male: [1.5, 1.5, 1.5, 1.4, 1.4] },
  vitaminB12Ug: 4,
  vitaminCMg: 100,
};

/** The table has no figure for those who menstruate from 65, so the last two are the usual ones. */
export const IRON_WHILE_MENSTRUATING_MG: Cited = [10, 10.5, 10.5, 6, 5.5];

/**
 * Goals, and upper limits (耐容上限量). Those of magnesium and folate are for supplements, and that of
 * vitamin A leaves carotenoids out, so none of the three can be held against a day's food.
 */
export const AT_MOST: Citations = {
  saltG: { female: 6.5, male: 7.5 },
  alcoholG: 20,
  calciumMg: 2500,
  zincMg: { female: 35, male: [40, 45, 45, 45, 40] },
  vitaminDUg: 100,
  vitaminEMg: { female: [650, 700, 700, 700, 650], male: 800 },
  vitaminB6Mg: { female: [45, 45, 45, 45, 40], male: [55, 60, 60, 55, 50] },
};

/** In percent of the energy. */
export const ENERGY_SHARES: Partial<Record<NutrientKey, { min: Cited; max: Cited }>> = {
  proteinG: { min: [13, 13, 14, 15, 15], max: 20 },
  fatG: { min: 20, max: 30 },
  carbG: { min: 50, max: 65 },
};
