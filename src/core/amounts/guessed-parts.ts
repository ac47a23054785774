// A chain publishes no recipe, but nearly all of a dish's carbohydrate is in its rice or noodles.
import { withParts, type PartChoices } from '../foods/dish-parts';
import type { Food, Portion } from '../foods/food';

const STARCH_SHARE_OF_CARB = 0.9;

/** Cooked white rice, in Japan's food table. Boiled noodles are near enough for a guess. */
const STARCH = { grams: 100, kcal: 156, proteinG: 2.5, carbG: 37.1, netCarbG: 35.6 };

/** The likeliest figures of a dish with no recipe, with more or less of its rice or noodles. */
export function withGuessedParts(food: Food, portion: Portion, choices: PartChoices): Portion {
  if (!portion.carbG) return portion;

  const scale = (portion.carbG * STARCH_SHARE_OF_CARB) / STARCH.carbG;
  const starch = {
    id: portion.id,
    label: portion.label,
    grams: STARCH.grams * scale,
    kcal: STARCH.kcal * scale,
    proteinG: STARCH.proteinG * scale,
    carbG: STARCH.carbG * scale,
    netCarbG: STARCH.netCarbG * scale,
  };
  const parts = choices.rice ? { rice: starch } : { noodles: starch };
  return withParts({ ...food, portions: [portion], parts }, portion, choices);
}
