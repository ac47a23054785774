import { useState } from 'react';
import type { ScreenProps } from '../../app/routes';
import { freeSwatch } from '../../core/appearance/swatches';
import { freeRange, wrapsMidnight, type TimeRange } from '../../core/periods/period';
import { withRange } from '../../core/periods/range-changes';
import { useMessages } from '../../i18n/language-context';
import { periodName } from '../../i18n/names';
import { AlertCard } from '../../parts/alerts/alert-card';
import { useDeletePeriod, useSavePeriod, useSetup } from '../../queries/setup';
import { SwatchField } from '../../ui/forms/color-field';
import { FieldPairs } from '../../ui/forms/field-pairs';
import { FormScreen } from '../../ui/forms/form-screen';
import { TimeField } from '../../ui/forms/picker-fields';
import { TextField } from '../../ui/forms/text-field';
import { useForm } from '../../ui/forms/use-form';
import { useLeave } from '../../ui/forms/use-leave';
import { Card } from '../../ui/layout/card';
import { Caption } from '../../ui/text/text';
import { periodSchema } from './period-schema';

export function PeriodScreen({ route }: ScreenProps<'Period'>) {
  const { period } = route.params;
  const t = useMessages();
  const leave = useLeave();
  const { periods } = useSetup();
  const savePeriod = useSavePeriod();
  const deletePeriod = useDeletePeriod();

  // The periods as of opening. Otherwise a new one would clash with itself just after saving.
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
    onSave: (draft) => savePeriod(draft).then(() => leave.saved()),
  });

  const deletion = period && {
    question: { title: t.common.deleteTitle(name), body: t.periods.deleteBody },
    run: () => deletePeriod(period.id).then(() => leave.deleted(name)),
  };

  // The alert follows from where it was last set, since a range is changed one end at a time.
  const [whenAlertWasSet, setWhenAlertWasSet] = useState(form.values);

  function changeRange(change: Partial<TimeRange>) {
    form.change(withRange(whenAlertWasSet, { ...form.values, ...change }));
  }

  function changeAlert(alertMin: number | null) {
    setWhenAlertWasSet({ ...form.values, alertMin });
    form.change({ alertMin });
  }

  return (
    <FormScreen title={period ? t.periods.edit : t.periods.add} form={form} deletion={deletion}>
      <Card>
        <TextField label={t.common.name} autoFocus={!period} {...form.field('name')} />
        <FieldPairs>
          <TimeField
            label={t.periods.start}
            {...form.field('startMin')}
            onChange={(startMin) => changeRange({ startMin })}
          />
          <TimeField
            label={t.periods.end}
            hint={wrapsMidnight(form.values) ? t.periods.wraps : undefined}
            {...form.field('endMin')}
            onChange={(endMin) => changeRange({ endMin })}
          />
        </FieldPairs>
        {period && <Caption>{t.periods.rangeHint}</Caption>}
        <SwatchField {...form.field('color')} />
      </Card>
      <AlertCard
        title={t.alerts.alert}
        detail={t.alerts.alertDetail}
        range={form.values}
        value={form.values.alertMin}
        onChange={changeAlert}
      />
    </FormScreen>
  );
}
