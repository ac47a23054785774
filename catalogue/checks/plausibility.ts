import { NUTRIENT_KEYS, type Nutrients } from '../../src/core/nutrients/nutrients';
import { fitsInWeight, isEnergyExplained } from '../../src/core/nutrients/plausibility';

/** Above a family's party platter. */
const MAX_SERVING_KCAL = 5000;
const MAX_SERVING_SALT_G = 100;

export const faultPer100g = (per100g: Nutrients) =>
  fitsInWeight(per100g, 100) ? null : 'more than 100 g can hold';

export function faultOfServing(serving: Nutrients, { mayBeAlcoholic = true } = {}): string | null {
  const figures = NUTRIENT_KEYS.map((key) => serving[key] ?? 0);
  if (Math.min(serving.kcal, ...figures) < 0) return 'a figure below zero';
  if (serving.kcal > MAX_SERVING_KCAL || (serving.saltG ?? 0) > MAX_SERVING_SALT_G) {
    return 'too much for a serving';
  }
  return isEnergyExplained(serving, mayBeAlcoholic) ? null : 'energy at odds with the nutrients';
}
