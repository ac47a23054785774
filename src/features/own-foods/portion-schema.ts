import { z } from 'zod';
import { isBareWeight, OWN_PORTION_ID, type Portion } from '../../core/foods/food';
import { labelAndWeight } from '../../core/labels/measure';
import type { LabelReading } from '../../core/labels/read-label';
import { roundTo, type NumberRange } from '../../core/numbers/numbers';
import { knownFigures, mapNutrients, nutrientRange } from '../../core/nutrients/nutrients';
import {
  PORTION_GRAMS,
  PORTION_KCAL,
  PORTION_LABEL_MAX_LENGTH,
} from '../../core/own-foods/custom-food';
import type { Messages } from '../../i18n/translations';
import {
  numberText,
  optionalNumber,
  optionalText,
  refuse,
  requiredNumber,
} from '../../ui/forms/schemas';

/** A source may give more decimals than the field takes. */
const textIn = ({ decimals }: NumberRange, value?: number | null) =>
  numberText(value && roundTo(value, decimals));

export const portionValues = (portion?: Portion) => ({
  label: portion?.label ?? '',
  // "100 g" gives its own weight, which then follows a change to "50 g".
  grams: portion && !isBareWeight(portion) ? textIn(PORTION_GRAMS, portion.grams) : '',
  kcal: textIn(PORTION_KCAL, portion?.kcal),
  ...mapNutrients((key) => textIn(nutrientRange(key), portion?.[key])),
});

export type PortionValues = ReturnType<typeof portionValues>;

/** A figure that the label lacks is emptied, since it may have been for another amount. */
export const valuesOfReading = ({ basis, kcal, figures }: LabelReading): Partial<PortionValues> => {
  const { label, grams, ...values } = portionValues({
    id: '',
    label: '',
    grams: null,
    kcal: 0,
    ...basis,
    ...figures,
  });
  return { ...values, kcal: numberText(kcal), ...(basis && { label, grams }) };
};

export const portionSchema = (t: Messages) =>
  z
    .object({
      kcal: requiredNumber(PORTION_KCAL, t),
      label: optionalText(PORTION_LABEL_MAX_LENGTH, t),
      ...mapNutrients((key) => optionalNumber(nutrientRange(key), t)),
      grams: optionalNumber(PORTION_GRAMS, t),
    })
    .transform(({ label: wording, grams: weighed, kcal, ...figures }, context) => {
      const { label, grams } = labelAndWeight(wording || t.food.oneServing);
      if (grams !== null && weighed !== null && grams !== weighed) {
        return refuse(context, 'grams', t.label.otherWeight(numberText(grams)));
      }

      const known = knownFigures((key) => figures[key]);
      const portion: Portion = {
        id: OWN_PORTION_ID,
        label,
        grams: grams ?? weighed,
        kcal,
        ...known,
      };
      return { portion };
    });
