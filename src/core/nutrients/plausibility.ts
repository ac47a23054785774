import { sum } from '../numbers/numbers';
import { BASIC_NUTRIENTS, type Nutrients } from './nutrients';

/** Pure oil, as a label may round it. */
const MOST_PER_GRAM = { kcal: 9.35, nutrientsG: 1.1 };

/** Labels round, and count fibre and sugar alcohols in ways of their own. */
const ENERGY_TOLERANCE = { share: 0.3, kcal: 20 };

export function fitsInWeight(nutrients: Nutrients, grams: number): boolean {
  // Only the basic nutrients add up: another may be part of one of them, as fibre is.
  const nutrientsG = sum(BASIC_NUTRIENTS.map((key) => nutrients[key] ?? 0));

  return (
    nutrients.kcal <= MOST_PER_GRAM.kcal * grams && nutrientsG <= MOST_PER_GRAM.nutrientsG * grams
  );
}

/** By Atwater's factors. A carbohydrate gives 4 kcal a gram, or about 2 if it is fibre. */
export function isEnergyExplained(serving: Nutrients, mayBeAlcoholic: boolean): boolean {
  const { kcal, proteinG, fatG, carbG, alcoholG = 0 } = serving;
  const energyAt = (kcalPerCarbG: number) =>
    4 * (proteinG ?? 0) + 9 * (fatG ?? 0) + kcalPerCarbG * (carbG ?? 0) + 7 * alcoholG;

  if (kcal < energyAt(2) * (1 - ENERGY_TOLERANCE.share) - ENERGY_TOLERANCE.kcal) return false;
  if (proteinG === undefined || fatG === undefined || carbG === undefined) return true;

  // Few sources list alcohol, so a drink's energy may come from nowhere.
  if (mayBeAlcoholic && fatG < 2) return true;
  return kcal <= energyAt(4) * (1 + ENERGY_TOLERANCE.share) + ENERGY_TOLERANCE.kcal;
}
