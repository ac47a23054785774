import { z } from 'zod';
import type { ScreenProps } from '../../app/routes';
import { bmiOf } from '../../core/body/bmi';
import { BODY_FAT_PCT, looksMistyped, weighInRange, WEIGHT_KG } from '../../core/body/body';
import { isAdult } from '../../core/goals/profile';
import { formatTenths } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { useDeleteBodyEntry, useSaveBodyEntry } from '../../queries/body';
import { useToday } from '../../queries/device/clock';
import { useDieter } from '../../queries/setup';
import { FormScreen } from '../../ui/forms/form-screen';
import { DateField } from '../../ui/forms/picker-fields';
import { numberText, optionalNumber, requiredNumber } from '../../ui/forms/schemas';
import { StepperField } from '../../ui/forms/stepper-field';
import { NumberField } from '../../ui/forms/text-field';
import { useForm } from '../../ui/forms/use-form';
import { useLeave } from '../../ui/forms/use-leave';
import { Card } from '../../ui/layout/card';
import { useConfirm } from '../../ui/overlays/confirm';
import { BmiCard } from './bmi-card';

export function BodyEntryScreen({ route }: ScreenProps<'BodyEntry'>) {
  const { date, entry } = route.params;
  const t = useMessages();
  const today = useToday();
  const leave = useLeave();
  const confirm = useConfirm();
  const { profile } = useDieter();
  const saveEntry = useSaveBodyEntry();
  const deleteEntry = useDeleteBodyEntry();

  const knownKg = entry?.weightKg ?? profile.weightKg;
  const schema = z.object({
    date: z.string(),
    weightKg: requiredNumber(WEIGHT_KG, t),
    bodyFatPct: optionalNumber(BODY_FAT_PCT, t),
  });

  const form = useForm({
    initialValues: {
      date,
      weightKg: formatTenths(knownKg),
      bodyFatPct: numberText(entry?.bodyFatPct),
    },
    schema,
    confirmSave: ({ weightKg }) =>
      !looksMistyped(weightKg, knownKg) ||
      confirm({
        title: t.body.isItRight(formatTenths(weightKg)),
        body: t.body.farFrom(formatTenths(knownKg)),
        confirmLabel: t.body.saveAnyway,
      }),
    async onSave(draft) {
      await saveEntry({ ...draft, id: entry?.id, slot: entry?.slot ?? 'morning' });
      leave.savedOn(draft.date, date, t.body.logged);
    },
  });

  // The BMI follows the weight alone, even while the body fat is half typed.
  const { data: weightKg } = schema.shape.weightKg.safeParse(form.values.weightKg);

  return (
    <FormScreen
      title={t.body.add}
      form={form}
      submitLabel={t.common.log}
      deletion={
        entry
          ? { run: async () => leave.deleted(t.body.weighIn, await deleteEntry(entry.id)) }
          : undefined
      }
    >
      <Card>
        <StepperField
          autoFocus
          isLarge
          label={t.body.weight}
          unit="kg"
          range={WEIGHT_KG}
          step={0.1}
          format={formatTenths}
          {...form.field('weightKg')}
        />
      </Card>
      <BmiCard
        bmi={weightKg === undefined ? null : bmiOf(weightKg, profile.heightCm)}
        isAdult={isAdult(profile.birthDate, form.values.date)}
      />
      <Card>
        <NumberField
          label={t.common.optional(t.body.bodyFat)}
          unit="%"
          {...form.field('bodyFatPct')}
        />
        <DateField label={t.dates.date} range={weighInRange(today)} {...form.field('date')} />
      </Card>
    </FormScreen>
  );
}
