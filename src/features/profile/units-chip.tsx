import { useState } from 'react';
import type { Units } from '../../core/units/units';
import { useMessages } from '../../i18n/language-context';
import { useUnits } from '../../i18n/units-context';
import { UnitsSheet } from '../../parts/body/units-sheet';
import { Chip } from '../../ui/controls/chip';
import { Row } from '../../ui/layout/layout';
import type { ProfileForm } from './use-profile-form';

/** The choice of units for onboarding, from where Settings cannot be reached. */
export function UnitsChip({ form }: { form: ProfileForm }) {
  const t = useMessages();
  const units = useUnits();
  const [isOpen, setIsOpen] = useState(false);

  // There is no telling in which unit a figure was meant, so it is asked for again.
  const clearChanged = ({ weight, length }: Units) =>
    form.change({
      ...(weight !== units.weight && { weightKg: '', targetWeightKg: '' }),
      ...(length !== units.length && { heightCm: '' }),
    });

  return (
    <Row justify="flex-end">
      <Chip icon="measure" label={t.body.units.title} onPress={() => setIsOpen(true)} />
      {isOpen && <UnitsSheet onChange={clearChanged} onClose={() => setIsOpen(false)} />}
    </Row>
  );
}
