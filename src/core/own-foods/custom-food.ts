import { userFood, type Portion } from '../foods/food';
import { labelAndWeight } from '../labels/measure';
import type { NumberRange } from '../numbers/numbers';

export const FOOD_NAME_MAX_LENGTH = 60;
export const PORTION_LABEL_MAX_LENGTH = 40;
export const PORTION_KCAL: NumberRange = { min: 0, max: 9999, decimals: 1 };
export const PORTION_GRAMS: NumberRange = { min: 0.1, max: 5000, decimals: 2 };

export interface CustomFood {
  id: number;
  name: string;
  /** Kana by which a name in kanji can be found. May be empty. */
  reading: string;
  portion: Portion;
}

export const customFoodId = ({ id }: Pick<CustomFood, 'id'>) => `custom:${id}`;

/** A portion that was saved with no weight may have one in its label. */
export function foodOfCustom(food: CustomFood) {
  const { name, portion } = food;
  const weighed =
    portion.grams === null ? { ...portion, ...labelAndWeight(portion.label) } : portion;

  return userFood(customFoodId(food), name, weighed);
}
