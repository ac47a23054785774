import { useState } from 'react';
import { freeRange } from '../../domain/period';
import { freeSwatch } from '../../domain/swatches';
import { useMessages } from '../../i18n/language-context';
import { periodName } from '../../i18n/names';
import type { ScreenProps } from '../../routes';
import { useDeletePeriod, useSavePeriod, useSetup } from '../../state/setup';
import { Card } from '../../ui/card';
import { FieldPairs } from '../../ui/form/field-pairs';
import { FormScreen } from '../../ui/form/form-screen';
import { TimeField } from '../../ui/form/picker-fields';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { useLeave } from '../../ui/form/use-leave';
import { Text } from '../../ui/text';
import { AlertCard } from './alert-card';
import { periodSchema } from './period-schema';
import { SwatchField } from './swatch-field';

export function PeriodScreen({ route }: ScreenProps<'Period'>) {
  const { period } = route.params;
  const t = useMessages();
  const leave = useLeave();
  const { periods } = useSetup();
  const savePeriod = useSavePeriod();
  const deletePeriod = useDeletePeriod();

  // As they were on opening, or a new period would clash with itself in the moment after saving.
  const [others] = useState(periods.filter(({ id }) => id !== period?.id));
  const name = period ? periodName(period, t) : '';
  const { startMin, endMin } = period ?? freeRange(others);

  const form = useForm({
    initialValues: {
      name,
      startMin,
      endMin,
      color: period?.color ?? freeSwatch(others),
      alertMin: period?.alertMin ?? null,
    },
    schema: periodSchema(period, others, t),
    async onSave(draft) {
      await savePeriod(draft);
      leave.saved();
    },
  });

  const deletion = period && {
    question: { title: t.common.deleteTitle(name), body: t.periods.deleteBody },
    run: () => deletePeriod(period.id).then(() => leave.deleted(name)),
  };
  const wrapsMidnight = form.values.endMin < form.values.startMin;

  return (
    <FormScreen title={period ? t.periods.edit : t.periods.add} form={form} deletion={deletion}>
      <Card>
        <TextField label={t.common.name} autoFocus={!period} {...form.field('name')} />
        <FieldPairs>
          <TimeField label={t.periods.start} {...form.field('startMin')} />
          <TimeField
            label={t.periods.end}
            hint={wrapsMidnight ? t.periods.wraps : undefined}
            {...form.field('endMin')}
          />
        </FieldPairs>
        {period && (
          <Text variant="caption" color="muted">
            {t.periods.rangeHint}
          </Text>
        )}
        <SwatchField {...form.field('color')} />
      </Card>
      <AlertCard
        title={t.alerts.alert}
        detail={t.alerts.alertDetail}
        range={form.values}
        {...form.field('alertMin')}
      />
    </FormScreen>
  );
}
