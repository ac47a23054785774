import { z } from 'zod';
import { entryOf, type FoodEntry } from '../../../core/entries/food-entry';
import { editedMealtime, type DayPeriod } from '../../../core/periods/mealtime';
import { findPeriod } from '../../../core/periods/period';
import { addDays, DIARY_RANGE } from '../../../core/time/dates';
import { useMessages } from '../../../i18n/language-context';
import { periodName, periodOptions } from '../../../i18n/names';
import { useToday } from '../../../queries/device/clock';
import { useAddFoodEntries, useSaveFoodEntries } from '../../../queries/food/food-entries';
import { useSetup } from '../../../queries/setup';
import { ChoiceField } from '../../../ui/forms/choice-field';
import { DateField } from '../../../ui/forms/picker-fields';
import { SubmitButton } from '../../../ui/forms/submit-button';
import { useForm } from '../../../ui/forms/use-form';
import { SheetBody } from '../../../ui/overlays/sheet';
import { useToast } from '../../../ui/overlays/toast';

export const TRANSFERS = ['copy', 'move'] as const;

export interface MealTransferProps {
  transfer: (typeof TRANSFERS)[number];
  from: DayPeriod;
  entries: readonly FoodEntry[];
  onClose: () => void;
}

export function MealTransferForm({ transfer, from, entries, onClose }: MealTransferProps) {
  const t = useMessages();
  const toast = useToast();
  const today = useToday();
  const { periods } = useSetup();
  const addEntries = useAddFoodEntries();
  const saveEntries = useSaveFoodEntries();

  async function carryTo(to: DayPeriod) {
    const carried = (entry: FoodEntry) => entryOf(entry, editedMealtime(entry, to, periods));
    if (transfer === 'copy') return addEntries(entries.map(carried));

    await saveEntries(entries.map((entry) => ({ ...carried(entry), id: entry.id })));
    return async () => {
      await saveEntries(entries);
    };
  }

  // Today's meal is mostly copied ahead, or moved back because it was logged after midnight.
  const likeliestDate = from.date === today ? addDays(today, transfer === 'copy' ? 1 : -1) : today;

  const form = useForm({
    initialValues: { ...from, date: likeliestDate },
    schema: z.custom<DayPeriod>(),
    async onSave(to) {
      const undo = await carryTo(to);
      const period = periodName(findPeriod(periods, to.periodId), t);

      onClose();
      toast.saved(t.meals[transfer].done(t.dates.day(to.date), period), undo);
    },
  });

  return (
    <SheetBody footer={<SubmitButton form={form} label={t.meals[transfer].confirm} />}>
      <DateField label={t.dates.date} range={DIARY_RANGE} {...form.field('date')} />
      <ChoiceField
        label={t.food.period}
        options={periodOptions(periods, t)}
        {...form.field('periodId')}
      />
    </SheetBody>
  );
}
