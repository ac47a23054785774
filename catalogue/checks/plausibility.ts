import { sum } from '../../src/core/numbers/numbers';
import { BASIC_NUTRIENTS, NUTRIENT_KEYS, type Nutrients } from '../../src/core/nutrients/nutrients';

/** Pure oil, as a label may round it. */
const MAX_KCAL_PER_100G = 935;
const MAX_NUTRIENTS_G_PER_100G = 110;

/** Above a family's party platter. */
const MAX_SERVING_KCAL = 5000;
const MAX_SERVING_SALT_G = 100;

/** Labels round, and count fibre and sugar alcohols in ways of their own. */
const ENERGY_TOLERANCE = { share: 0.3, kcal: 20 };

/** Only the basic nutrients add up: another may be part of one of them, as fibre is. */
const gramsIn = (nutrients: Nutrients) => sum(BASIC_NUTRIENTS.map((key) => nutrients[key] ?? 0));

export function faultPer100g(per100g: Nutrients): string | null {
  const isTooMuch = per100g.kcal > MAX_KCAL_PER_100G || gramsIn(per100g) > MAX_NUTRIENTS_G_PER_100G;

  return isTooMuch ? 'more than 100 g can hold' : null;
}

/** By Atwater's factors. A carbohydrate gives 4 kcal a gram, or about 2 if it is fibre. */
function isEnergyExplained(serving: Nutrients, mayBeAlcoholic: boolean): boolean {
  const { kcal, proteinG, fatG, carbG } = serving;
  const energyAt = (kcalPerCarbG: number) =>
    4 * (proteinG ?? 0) + 9 * (fatG ?? 0) + kcalPerCarbG * (carbG ?? 0);

  if (kcal < energyAt(2) * (1 - ENERGY_TOLERANCE.share) - ENERGY_TOLERANCE.kcal) return false;
  if (proteinG === undefined || fatG === undefined || carbG === undefined) return true;

  // No source lists alcohol, so a drink's energy may come from nowhere.
  if (mayBeAlcoholic && fatG < 2) return true;
  return kcal <= energyAt(4) * (1 + ENERGY_TOLERANCE.share) + ENERGY_TOLERANCE.kcal;
}

export function faultOfServing(serving: Nutrients, { mayBeAlcoholic = true } = {}): string | null {
  const figures = NUTRIENT_KEYS.map((key) => serving[key] ?? 0);
  if (Math.min(serving.kcal, ...figures) < 0) return 'a figure below zero';
  if (serving.kcal > MAX_SERVING_KCAL || (serving.saltG ?? 0) > MAX_SERVING_SALT_G) {
    return 'too much for a serving';
  }
  return isEnergyExplained(serving, mayBeAlcoholic) ? null : 'energy at odds with the nutrients';
}
