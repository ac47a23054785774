import { z } from 'zod';
import type { Draft } from '../../core/db/draft';
import { OWN_PORTION_ID } from '../../core/foods/food';
import { QUANTITY } from '../../core/foods/serving';
import { knownFigures, mapNutrients, nutrientRange } from '../../core/nutrients/nutrients';
import {
  FOOD_NAME_MAX_LENGTH,
  PORTION_KCAL,
  PORTION_LABEL_MAX_LENGTH,
  type CustomFood,
} from '../../core/own-foods/custom-food';
import type { Messages } from '../../i18n/translations';
import {
  numberText,
  optionalNumber,
  optionalText,
  requiredNumber,
  requiredText,
} from '../../ui/forms/schemas';

export const customFoodValues = ({ name = '', reading = '', portion }: Partial<CustomFood>) => ({
  name,
  reading,
  label: portion?.label ?? '',
  grams: numberText(portion?.grams),
  kcal: numberText(portion?.kcal),
  ...mapNutrients((key) => numberText(portion?.[key])),
});

export const customFoodSchema = (t: Messages) =>
  z
    .object({
      name: requiredText(FOOD_NAME_MAX_LENGTH, t),
      kcal: requiredNumber(PORTION_KCAL, t),
      label: optionalText(PORTION_LABEL_MAX_LENGTH, t).transform(
        (text) => text || t.food.oneServing,
      ),
      ...mapNutrients((key) => optionalNumber(nutrientRange(key), t)),
      grams: optionalNumber(QUANTITY.gram, t),
      reading: optionalText(FOOD_NAME_MAX_LENGTH, t),
    })
    .transform(({ name, reading, label, grams, kcal, ...figures }): Draft<CustomFood> => ({
      name,
      reading,
      portion: { id: OWN_PORTION_ID, label, grams, kcal, ...knownFigures((key) => figures[key]) },
    }));
