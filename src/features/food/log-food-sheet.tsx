import type { DateKey } from '../../domain/dates';
import type { Draft } from '../../domain/draft';
import type { Food } from '../../domain/food';
import { newFoodEntry, type FoodEntry } from '../../domain/food-entry';
import { findPeriod, slotAtTime, slotInPeriod } from '../../domain/period';
import { joinDetails } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { useOpeningTimeMin } from '../../state/clock';
import { useSetup } from '../../state/setup';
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
  onLogged: (entry: Draft<FoodEntry>) => void;
}

function LogFoodForm({ food, date, periodId, onLogged }: LogFoodProps) {
  const t = useMessages();
  const { periods } = useSetup();
  const timeMin = useOpeningTimeMin();

  const slot =
    periodId === undefined
      ? slotAtTime(timeMin, periods)
      : slotInPeriod(findPeriod(periods, periodId), timeMin);
  const form = useEntryForm(newFoodEntry(food, date, slot), onLogged);

  return (
    <SheetBody footer={<SubmitButton form={form} label={t.food.log} />}>
      <ServingFields form={form} portions={food.portions} />
      <SortingFields form={form} />
    </SheetBody>
  );
}

export function LogFoodSheet({ onClose, ...props }: LogFoodProps & { onClose: () => void }) {
  const t = useMessages();
  const { name, brand, isEstimate } = props.food;

  return (
    <Sheet
      title={name}
      subtitle={joinDetails(brand, isEstimate && t.food.estimateDetail)}
      onClose={onClose}
    >
      <LogFoodForm {...props} />
    </Sheet>
  );
}
