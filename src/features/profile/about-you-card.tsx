import { yearOf } from '../../domain/dates';
import { birthDateRange, SEXES } from '../../domain/profile';
import { formatTenths } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { useToday } from '../../state/clock';
import { useSetup } from '../../state/setup';
import { Card } from '../../ui/card';
import { Figure } from '../../ui/figure';
import { ChoiceField } from '../../ui/form/choice-field';
import { Field } from '../../ui/form/field';
import { FieldPairs } from '../../ui/form/field-pairs';
import { DateField } from '../../ui/form/picker-fields';
import { NumberField } from '../../ui/form/text-field';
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
          <NumberField label={t.profile.weight} unit="kg" {...form.field('weightKg')} />
        )}
      </FieldPairs>
    </Card>
  );
}
