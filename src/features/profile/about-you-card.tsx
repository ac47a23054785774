import { Fragment } from 'react';
import { birthDateRange, SEXES } from '../../core/goals/profile';
import { yearOf } from '../../core/time/dates';
import { useMessages } from '../../i18n/language-context';
import { useUnitText } from '../../i18n/units-context';
import { FigureField } from '../../parts/body/figure-field';
import { useToday } from '../../queries/device/clock';
import { useSetup } from '../../queries/setup';
import { ChoiceField } from '../../ui/forms/choice-field';
import { Field } from '../../ui/forms/field';
import { FieldPairs } from '../../ui/forms/field-pairs';
import { DateField } from '../../ui/forms/picker-fields';
import { Card } from '../../ui/layout/card';
import { Figure } from '../../ui/text/figure';
import { UnitsChip } from './units-chip';
import type { ProfileForm } from './use-profile-form';

/** The birth date picker opens on the years around this age. */
const TYPICAL_AGE = 35;

export function AboutYouCard({ form }: { form: ProfileForm }) {
  const t = useMessages();
  const u = useUnitText();
  const today = useToday();
  const { dieter } = useSetup();

  const { height, weight } = form.inputs;
  // A field of two boxes needs the whole line.
  const Fields = (height.unit.larger ?? weight.unit.larger) ? Fragment : FieldPairs;

  return (
    <Card>
      <ChoiceField
        label={t.profile.sex}
        options={SEXES.map((sex) => ({ value: sex, label: t.profile.sexes[sex] }))}
        {...form.field('sex')}
      />
      <DateField
        label={t.profile.birthDate}
        range={birthDateRange(today)}
        near={`${yearOf(today) - TYPICAL_AGE}-01-01`}
        {...form.field('birthDate')}
      />
      <Fields>
        <FigureField label={t.profile.height} input={height} {...form.field('heightCm')} />
        {dieter?.weighedOn ? (
          <Field label={t.profile.weight} hint={t.profile.weightFromLog}>
            <Figure variant="title" {...u.weightParts(dieter.profile.weightKg)} />
          </Field>
        ) : (
          <FigureField
            label={t.profile.weight}
            input={weight}
            hint={dieter ? t.profile.weightAtStart : undefined}
            {...form.field('weightKg')}
          />
        )}
      </Fields>
      {!dieter && <UnitsChip form={form} />}
    </Card>
  );
}
