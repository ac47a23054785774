import type { ScreenProps } from '../../app/routes';
import { bmiOf } from '../../core/body/bmi';
import { weighInRange } from '../../core/body/body';
import { isAdult } from '../../core/goals/profile';
import { useMessages } from '../../i18n/language-context';
import { FigureField } from '../../parts/body/figure-field';
import { LastNightChip } from '../../parts/body/last-night-chip';
import { SlotField } from '../../parts/body/slot-field';
import { useDayName } from '../../parts/days/use-day-name';
import { useDeleteBodyEntry } from '../../queries/body';
import { useToday } from '../../queries/device/clock';
import { useDieter } from '../../queries/setup';
import { Chip } from '../../ui/controls/chip';
import { FormScreen } from '../../ui/forms/form-screen';
import { DateField } from '../../ui/forms/picker-fields';
import { useLeave } from '../../ui/forms/use-leave';
import { Card } from '../../ui/layout/card';
import { Row } from '../../ui/layout/layout';
import { Subtext } from '../../ui/text/text';
import { BmiCard } from './bmi-card';
import { useWeighInForm } from './use-weigh-in-form';

export function BodyEntryScreen({ route }: ScreenProps<'BodyEntry'>) {
  const t = useMessages();
  const today = useToday();
  const leave = useLeave();
  const { profile } = useDieter();
  const deleteEntry = useDeleteBodyEntry();
  const { form, inputs, existing, weightKg, date, pickDate, slot, pickSlot, keepBoth } =
    useWeighInForm(route.params);

  const replacement = form.replaced && (
    <Row wrap justify="center" gap="xs">
      <Subtext centered>{t.body.replaces(form.replaced)}</Subtext>
      {keepBoth && <Chip label={t.body.keepBoth} onPress={keepBoth} />}
    </Row>
  );

  return (
    <FormScreen
      title={t.body.add}
      subtitle={useDayName(date)}
      form={form}
      submitLabel={t.common.log}
      summary={replacement}
      deletion={
        existing && {
          run: async () => leave.deleted(t.body.weighIn, await deleteEntry(existing.id)),
        }
      }
    >
      <Card>
        <FigureField
          autoFocus
          label={t.body.weight}
          input={inputs.weightKg}
          step={0.1}
          {...form.field('weightKg')}
        />
        <SlotField value={slot} onChange={pickSlot} />
        {slot === 'evening' && <LastNightChip {...{ date, pickDate, pickSlot }} />}
      </Card>
      <BmiCard
        bmi={weightKg === undefined ? null : bmiOf(weightKg, profile.heightCm)}
        isAdult={isAdult(profile.birthDate, date)}
      />
      <Card>
        <FigureField
          label={t.common.optional(t.body.bodyFat)}
          input={inputs.bodyFatPct}
          {...form.field('bodyFatPct')}
        />
        <DateField
          label={t.dates.date}
          range={weighInRange(today)}
          value={date}
          onChange={pickDate}
        />
      </Card>
    </FormScreen>
  );
}
