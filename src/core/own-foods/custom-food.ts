import { userFood, type Portion } from '../foods/food';
import type { NumberRange } from '../numbers/numbers';

export const FOOD_NAME_MAX_LENGTH = 60;
export const PORTION_LABEL_MAX_LENGTH = 20;
export const PORTION_KCAL: NumberRange = { min: 0, max: 9999, decimals: 1 };

export interface CustomFood {
  id: number;
  name: string;
  /** Kana by which a name in kanji can be found. May be empty. */
  reading: string;
  portion: Portion;
}

export const foodOfCustom = ({ id, name, portion }: CustomFood) =>
  userFood(`custom:${id}`, name, portion);
