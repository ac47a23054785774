import { z } from 'zod';
import type { Draft } from '../../core/db/draft';
import { BARE_KCAL, isBareKcal } from '../../core/entries/bare-kcal';
import type { FoodEntry } from '../../core/entries/food-entry';
import { kcalOf, oneOf } from '../../core/foods/serving';
import { FOOD_NAME_MAX_LENGTH } from '../../core/own-foods/custom-food';
import { useMessages } from '../../i18n/language-context';
import type { Messages } from '../../i18n/translations';
import { servingSchema, servingValues } from '../../parts/foods/serving-fields';
import { numberText, requiredNumber, requiredText } from '../../ui/forms/schemas';
import { useForm } from '../../ui/forms/use-form';

const periodAndGroupSchema = z.object({
  date: z.string(),
  timeMin: z.number(),
  periodId: z.number().nullable(),
  groupId: z.number().nullable(),
});

/** An entry of bare kcal has no food behind it, so its name and its total are edited directly. */
const bareKcalSchema = ({ portion }: Draft<FoodEntry>, t: Messages) =>
  z
    .object({ name: requiredText(FOOD_NAME_MAX_LENGTH, t), kcal: requiredNumber(BARE_KCAL, t) })
    .transform(({ name, kcal }) => ({ name, ...oneOf({ ...portion, kcal }) }));

/** The one form behind both logging a food and editing its entry. */
export function useEntryForm(
  entry: Draft<FoodEntry>,
  onSave: (changed: Draft<FoodEntry>) => Promise<void>,
) {
  const t = useMessages();

  return useForm({
    initialValues: {
      ...entry,
      ...servingValues(entry),
      kcal: numberText(kcalOf(entry)),
    },
    schema: periodAndGroupSchema.and(
      isBareKcal(entry) ? bareKcalSchema(entry, t) : servingSchema(t),
    ),
    onSave: (changes) => onSave({ ...entry, ...changes }),
  });
}

export type EntryForm = ReturnType<typeof useEntryForm>;
