import { z } from 'zod';
import type { Draft } from '../../domain/draft';
import type { Portion } from '../../domain/food';
import type { FoodEntry } from '../../domain/food-entry';
import { QUANTITY, type AmountUnit } from '../../domain/serving';
import { useMessages } from '../../i18n/language-context';
import type { Messages } from '../../i18n/translations';
import { useSaveFoodEntry } from '../../state/foods';
import { numberText, requiredNumber } from '../../ui/form/schemas';
import { useForm } from '../../ui/form/use-form';

/** The quantity's limits depend on its unit. */
function entrySchema(t: Messages) {
  const countedIn = (unit: AmountUnit) =>
    z.object({
      unit: z.literal(unit),
      quantity: requiredNumber(QUANTITY[unit], t),
      portion: z.custom<Portion>(),
      date: z.string(),
      timeMin: z.number(),
      periodId: z.number().nullable(),
      groupId: z.number().nullable(),
    });

  return z.discriminatedUnion('unit', [countedIn('portion'), countedIn('gram')]);
}

/** The one form behind both logging a food and editing its entry. */
export function useEntryForm(entry: Draft<FoodEntry>, onSaved: (saved: Draft<FoodEntry>) => void) {
  const t = useMessages();
  const save = useSaveFoodEntry();

  return useForm({
    // Choosing a period may move the time. `ownTimeMin` lets a mistaken choice be taken back.
    initialValues: { ...entry, quantity: numberText(entry.quantity), ownTimeMin: entry.timeMin },
    schema: entrySchema(t),
    async onSave(changes) {
      const changed = { ...entry, ...changes };
      await save(changed);
      onSaved(changed);
    },
  });
}

export type EntryForm = ReturnType<typeof useEntryForm>;
