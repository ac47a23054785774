import type { ScreenProps } from '../../app/routes';
import { weighInRange } from '../../core/body/body';
import { entriesOf, slotFor, type Reading } from '../../core/measures/measure';
import { useMessages } from '../../i18n/language-context';
import { measureHint, measureName, measureText } from '../../i18n/measure-text';
import { useUnits } from '../../i18n/units-context';
import { LastNightChip } from '../../parts/body/last-night-chip';
import { SlotField } from '../../parts/body/slot-field';
import { usePlace, useSlotNow } from '../../parts/body/use-place';
import { useReadingForm } from '../../parts/body/use-reading-form';
import { useDayName } from '../../parts/days/use-day-name';
import { useDayOutline } from '../../queries/days';
import { useToday } from '../../queries/device/clock';
import { useDeleteMeasureEntry, useSaveMeasureEntry } from '../../queries/measures';
import { Button } from '../../ui/controls/button';
import { FormScreen } from '../../ui/forms/form-screen';
import { DateField } from '../../ui/forms/picker-fields';
import { useLeave } from '../../ui/forms/use-leave';
import { Card } from '../../ui/layout/card';
import { Subtext } from '../../ui/text/text';
import { ReadingFields } from './reading-fields';
import { readingInput } from './reading-input';

export function MeasureEntryScreen({ route: { params }, navigation }: ScreenProps<'MeasureEntry'>) {
  const { measure } = params;
  const t = useMessages();
  const units = useUnits();
  const today = useToday();
  const slotNow = useSlotNow();
  const leave = useLeave();
  const saveEntry = useSaveMeasureEntry();
  const deleteEntry = useDeleteMeasureEntry();

  const { openedOn, date, pickDate, pickedSlot, pickSlot, tapped } = usePlace(params);
  const timeOfDay = pickedSlot ?? params.slot ?? (date === today ? slotNow : 'morning');
  const slot = slotFor(measure, timeOfDay);
  const logged = entriesOf(measure.id, useDayOutline(date).data?.measures ?? []);
  const existing = logged.find((entry) => entry.date === date && entry.slot === slot);

  const name = measureName(measure, t);
  const input = readingInput(measure, existing ?? tapped, units, t);

  const form = useReadingForm({
    existing,
    tapped,
    texts: { ...input.texts, value: params.typed ?? input.texts.value },
    schema: input.schema,
    describe: (reading: Reading) => measureText(measure, reading, t, units),
    async onSave(reading, changed) {
      await saveEntry({ ...reading, date, slot, measureId: measure.id, id: changed?.id });
      leave.savedOn(date, openedOn, t.measures.logged(name), changed && (() => saveEntry(changed)));
    },
  });

  return (
    <FormScreen
      title={name}
      subtitle={useDayName(date)}
      form={form}
      submitLabel={t.common.log}
      summary={form.replaced && <Subtext centered>{t.body.replaces(form.replaced)}</Subtext>}
      deletion={
        existing && {
          run: async () => leave.deleted(t.measures.entry(name), await deleteEntry(existing.id)),
        }
      }
    >
      <Card>
        <ReadingFields
          autoFocus
          label={name}
          hint={measureHint(measure, t)}
          input={input}
          field={form.field}
        />
        {measure.isTwiceDaily && <SlotField value={timeOfDay} onChange={pickSlot} />}
        {slot !== 'morning' && <LastNightChip {...{ date, pickDate, pickSlot }} />}
        <DateField
          label={t.dates.date}
          range={weighInRange(today)}
          value={date}
          onChange={pickDate}
        />
      </Card>
      <Button
        emphasis="soft"
        icon="graphs"
        label={t.measures.seeGraph}
        onPress={() => navigation.navigate('MeasureGraph', { id: measure.id })}
      />
    </FormScreen>
  );
}
