import type { Food, Portion } from '../foods/food';
import { roundTo } from '../numbers/numbers';
import {
  knownFigures,
  NUTRIENT_KEYS,
  NUTRIENTS,
  type Figures,
  type NutrientKey,
} from '../nutrients/nutrients';

/** The catalogue keeps one more decimal than is shown. */
const keptDecimals = (key: NutrientKey | 'kcal') =>
  (key === 'kcal' ? 0 : NUTRIENTS[key].decimals) + 1;

/** Portions are compared by weight where both have one, since a food's measures may be reworked. */
const scaleTo = (copy: Portion, { grams }: Portion) =>
  copy.grams && grams ? copy.grams / grams : 1;

/** Every figure of the copy is the portion's, but for the rounding of the two. */
function isSameFood(copy: Portion, portion: Portion): boolean {
  const scale = scaleTo(copy, portion);

  return (['kcal', ...NUTRIENT_KEYS] as const).every((key) => {
    const [kept, present] = [copy[key], portion[key]];
    if (kept === undefined || present === undefined) return true;
    return Math.abs(kept - present * scale) <= (1 + scale) / 2 / 10 ** keptDecimals(key);
  });
}

/** The figures that an entry's copy lacks and its food has now. None, if the food has changed. */
export function gainedFigures(copy: Portion, food: Food): Figures {
  const alike = food.portions.filter((portion) => isSameFood(copy, portion));
  const portion =
    alike.find(({ id }) => id === copy.id) ??
    alike.find(({ grams }) => grams === copy.grams) ??
    alike[0];
  if (!portion) return {};

  return knownFigures((key) => {
    const figure = key in copy ? undefined : portion[key];
    return figure && roundTo(figure * scaleTo(copy, portion), keptDecimals(key));
  });
}
