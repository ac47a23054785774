import type { Portion } from '../foods/food';
import { fitsInWeight, isEnergyExplained } from '../nutrients/plausibility';

/** Three bowls of ramen with their soup. More is likelier to be sodium in mg. */
const MAX_SALT_G = 25;

/** The three are rounded apart. */
const CARB_PARTS_TOLERANCE_G = 1.5;

/** What makes a portion's figures impossible, or nearly so. */
export function doubtAbout(portion: Portion) {
  const { grams, carbG = Infinity, netCarbG = 0, fibreG = 0, saltG = 0 } = portion;

  if (saltG > MAX_SALT_G) return 'tooSalty';
  if (grams !== null && !fitsInWeight(portion, grams)) return 'tooDense';
  if (netCarbG + fibreG > carbG + CARB_PARTS_TOLERANCE_G) return 'carbParts';
  return isEnergyExplained(portion, false) ? null : 'energyAtOdds';
}
