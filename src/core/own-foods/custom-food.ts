import type { Food, Portion } from '../foods/food';
import type { NumberRange } from '../numbers/numbers';

export const FOOD_NAME_MAX_LENGTH = 60;
export const PORTION_LABEL_MAX_LENGTH = 20;
export const PORTION_KCAL: NumberRange = { min: 0, max: 9999, decimals: 1 };

export interface CustomFoodDraft {
  name: string;
  /** Kana by which a name in kanji can be found. May be empty. */
  reading: string;
  portion: Portion;
}

export interface CustomFood extends CustomFoodDraft {
  id: number;
}

export function foodOfCustom({ id, name, portion }: CustomFood): Food {
  return {
    id: `custom:${id}`,
    name,
    brand: null,
    source: 'custom',
    origin: null,
    portions: [portion],
  };
}
