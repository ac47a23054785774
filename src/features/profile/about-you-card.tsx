import { birthDateRange, SEXES } from '../../core/goals/profile';
import { yearOf } from '../../core/time/dates';
import { formatTenths } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { useToday } from '../../queries/device/clock';
import { useSetup } from '../../queries/setup';
import { ChoiceField } from '../../ui/forms/choice-field';
import { Field } from '../../ui/forms/field';
import { FieldPairs } from '../../ui/forms/field-pairs';
import { DateField } from '../../ui/forms/picker-fields';
import { NumberField } from '../../ui/forms/text-field';
import { Card } from '../../ui/layout/card';
import { Figure } from '../../ui/text/figure';
import type { ProfileForm } from './use-profile-form';

/** The birth date picker opens on the years around this age. */
const TYPICAL_AGE = 35;

export function AboutYouCard({ form }: { form: ProfileForm }) {
  const t = useMessages();
  const today = useToday();
  const { dieter } = useSetup();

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
      <FieldPairs>
        <NumberField label={t.profile.height} unit="cm" {...form.field('heightCm')} />
        {dieter?.weighedOn ? (
          <Field label={t.profile.weight} hint={t.profile.weightFromLog}>
            <Figure variant="title" value={formatTenths(dieter.profile.weightKg)} unit="kg" />
          </Field>
        ) : (
          <NumberField
            label={t.profile.weight}
            unit="kg"
            hint={dieter ? t.profile.weightAtStart : undefined}
            {...form.field('weightKg')}
          />
        )}
      </FieldPairs>
    </Card>
  );
}
