import { useState } from 'react';
import { addDays, DIARY_RANGE } from '../../core/time/dates';
import { useMessages } from '../../i18n/language-context';
import { useToday } from '../../queries/device/clock';
import type { Aiming } from '../../queries/food/aims';
import { Button } from '../../ui/controls/button';
import { Chip } from '../../ui/controls/chip';
import { ChoiceField } from '../../ui/forms/choice-field';
import { Sheet, SheetBody } from '../../ui/overlays/sheet';
import { DatePicker } from '../../ui/pickers/date-picker';
import { PeriodField } from './entry-fields';

/** Chooses the day and the period. A period is the last thing to say, so it closes the sheet. */
export function AimSheet({ aiming, onClose }: { aiming: Aiming; onClose: () => void }) {
  const { mealtime, chooseDate, choosePeriod } = aiming;
  const t = useMessages();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);

  const nearDays = [
    { value: addDays(today, -1), label: t.dates.yesterday },
    { value: today, label: t.dates.today },
  ];
  const isAnotherDay = nearDays.every(({ value }) => value !== mealtime.date);

  function finish(periodId: number | null) {
    choosePeriod(periodId);
    onClose();
  }

  return (
    <Sheet title={t.periods.dayAndPeriod} onClose={onClose}>
      <SheetBody footer={<Button emphasis="soft" label={t.common.done} onPress={onClose} />}>
        <ChoiceField
          label={t.dates.date}
          options={nearDays}
          value={mealtime.date}
          onChange={chooseDate}
        >
          <Chip
            label={isAnotherDay ? t.dates.day(mealtime.date) : t.dates.anotherDay}
            selected={isAnotherDay}
            onPress={() => setIsPicking(true)}
          />
        </ChoiceField>
        <PeriodField value={mealtime.periodId} onChange={finish} />
      </SheetBody>

      {isPicking && (
        <DatePicker
          title={t.dates.date}
          value={mealtime.date}
          range={DIARY_RANGE}
          onPick={chooseDate}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Sheet>
  );
}
