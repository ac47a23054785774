import { z } from 'zod';
import { addDays, DIARY_RANGE } from '../../domain/dates';
import { entryOf, type FoodEntry } from '../../domain/food-entry';
import type { Mealtime } from '../../domain/offer';
import { findPeriod, slotInPeriod } from '../../domain/period';
import { useMessages } from '../../i18n/language-context';
import { periodName, periodOptions } from '../../i18n/names';
import { useToday } from '../../state/clock';
import { useAddFoodEntries, useSaveFoodEntries } from '../../state/food-entries';
import { useSetup } from '../../state/setup';
import { ChoiceField } from '../../ui/form/choice-field';
import { DateField } from '../../ui/form/picker-fields';
import { SubmitButton } from '../../ui/form/submit-button';
import { useForm } from '../../ui/form/use-form';
import { SheetBody } from '../../ui/overlay/sheet';
import { useToast } from '../../ui/toast';

export const TRANSFERS = ['copy', 'move'] as const;

export interface MealTransferProps {
  transfer: (typeof TRANSFERS)[number];
  from: Mealtime;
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

  async function carryTo({ date, periodId }: Mealtime) {
    const period = findPeriod(periods, periodId);
    const carried = (entry: FoodEntry) =>
      entryOf(entry, { date, ...slotInPeriod(period, entry.timeMin) });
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
    schema: z.custom<Mealtime>(),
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
