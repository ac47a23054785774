import { useRef } from 'react';
import type { DateKey } from '../../domain/dates';
import type { Draft } from '../../domain/draft';
import { isEstimate, type Food } from '../../domain/food';
import { newFoodEntry, type FoodEntry } from '../../domain/food-entry';
import { findPeriod, slotAtTime, slotInPeriod } from '../../domain/period';
import { joinDetails } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { useOpeningTimeMin } from '../../state/clock';
import { useSetup } from '../../state/setup';
import { Button } from '../../ui/button';
import { SubmitButton } from '../../ui/form/submit-button';
import { Sheet, SheetBody } from '../../ui/overlay/sheet';
import { ServingFields } from './serving-fields';
import { SortingFields } from './sorting-fields';
import { useEntryForm } from './use-entry-form';

interface LogFoodProps {
  food: Food;
  date: DateKey;
  /** Left out, the clock decides. */
  periodId?: number | null;
  onLogged: (entry: Draft<FoodEntry>, wantsMore: boolean) => void;
}

function LogFoodForm({ food, date, periodId, onLogged }: LogFoodProps) {
  const t = useMessages();
  const { periods } = useSetup();
  const timeMin = useOpeningTimeMin();

  const slot =
    periodId === undefined
      ? slotAtTime(timeMin, periods)
      : slotInPeriod(findPeriod(periods, periodId), timeMin);
  const wantsMore = useRef(false);
  const form = useEntryForm(newFoodEntry(food, date, slot), (entry) =>
    onLogged(entry, wantsMore.current),
  );

  async function saveAndAddMore() {
    wantsMore.current = true;
    await form.submit();
    wantsMore.current = false;
  }

  const footer = (
    <SubmitButton form={form} label={t.food.log}>
      <Button grow emphasis="soft" label={t.food.logAndAddMore} onPress={saveAndAddMore} />
    </SubmitButton>
  );

  return (
    <SheetBody footer={footer}>
      <ServingFields form={form} portions={food.portions} />
      <SortingFields form={form} />
    </SheetBody>
  );
}

export function LogFoodSheet({ onClose, ...props }: LogFoodProps & { onClose: () => void }) {
  const t = useMessages();
  const { name, brand } = props.food;

  return (
    <Sheet
      title={name}
      subtitle={joinDetails(brand, isEstimate(props.food) && t.food.estimateDetail)}
      onClose={onClose}
    >
      <LogFoodForm {...props} />
    </Sheet>
  );
}
