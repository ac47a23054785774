import { ChipGroup, type ChipGroupProps } from '../controls/chip-group';
import { Field } from './field';

export function ChoiceField<Value>({
  error,
  ...chips
}: ChipGroupProps<Value> & { error?: string }) {
  return (
    <Field label={chips.label} error={error}>
      <ChipGroup {...chips} />
    </Field>
  );
}
