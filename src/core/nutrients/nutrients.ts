import { roundTo, sum } from '../numbers/numbers';

export const NUTRIENT_KEYS = ['proteinG', 'fatG', 'carbG', 'saltG'] as const;
export type NutrientKey = (typeof NUTRIENT_KEYS)[number];

/** `null` means unknown, which is never the same as zero. */
export interface Nutrients extends Record<NutrientKey, number | null> {
  kcal: number;
}

export function mapNutrients<Value>(of: (key: NutrientKey) => Value): Record<NutrientKey, Value> {
  return { proteinG: of('proteinG'), fatG: of('fatG'), carbG: of('carbG'), saltG: of('saltG') };
}

/** The kcal come out whole, so that the rows on a screen always add up to their total. */
export const scaleKcal = ({ kcal }: Nutrients, factor: number) => roundTo(kcal * factor, 0);

export function scaleNutrients(nutrients: Nutrients, factor: number): Nutrients {
  const scaled = mapNutrients((key) => {
    const grams = nutrients[key];
    return grams === null ? null : grams * factor;
  });
  return Object.assign(scaled, { kcal: scaleKcal(nutrients, factor) });
}

export interface NutrientTotal {
  /** The sum of what is known, or `null` when nothing is. */
  grams: number | null;
  /** Some of the foods have no figure, so the true total may be higher. */
  isPartial: boolean;
}

export function totalNutrient(foods: readonly Nutrients[], key: NutrientKey): NutrientTotal {
  const known = foods.map((food) => food[key]).filter((grams) => grams !== null);
  if (known.length === 0) return { grams: null, isPartial: false };

  return { grams: sum(known), isPartial: known.length < foods.length };
}
