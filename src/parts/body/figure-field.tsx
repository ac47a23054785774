import { Field } from '../../ui/forms/field';
import { InputBox } from '../../ui/forms/input-box';
import { StepperField } from '../../ui/forms/stepper-field';
import type { FieldBinding } from '../../ui/forms/use-form';
import { Column, Row } from '../../ui/layout/layout';
import { boxesOf, joinBoxes, type FigureInput } from './figure-input';

interface FigureFieldProps extends FieldBinding<string> {
  label: string;
  hint?: string;
  input: FigureInput;
  /** Gives the screen's main figure its − and ＋, where it is typed in one box. */
  step?: number;
  autoFocus?: boolean;
}

/** A weight, a length or another measure, in the user's unit. Stones and feet take two boxes. */
export function FigureField({ input, step, hint, ...field }: FigureFieldProps) {
  const { unit, range, format } = input;
  const { label, value, error, onChange, ...focus } = field;
  const box = {
    error,
    onBlur: focus.onBlur,
    selectTextOnFocus: true,
    inputMode: range.decimals > 0 ? 'decimal' : 'numeric',
  } as const;

  if (unit.larger) {
    const [whole = '', rest = ''] = boxesOf(value);

    return (
      <Field label={label} hint={hint} error={error}>
        <Row gap="sm">
          <Column grow>
            <InputBox
              {...box}
              obstacle={focus.obstacle}
              inputMode="numeric"
              label={`${label} (${unit.larger.symbol})`}
              unit={unit.larger.symbol}
              value={whole}
              onChangeText={(text) => onChange(joinBoxes(text, rest))}
            />
          </Column>
          <Column grow>
            <InputBox
              {...box}
              // From one day to the next, it is the pounds that change.
              autoFocus={focus.autoFocus}
              label={`${label} (${unit.symbol})`}
              unit={unit.symbol}
              value={rest}
              onChangeText={(text) => onChange(joinBoxes(whole, text))}
            />
          </Column>
        </Row>
      </Field>
    );
  }

  if (step)
    return <StepperField isLarge {...field} {...{ range, step, format }} unit={unit.symbol} />;

  return (
    <Field label={label} hint={hint} error={error}>
      <InputBox
        {...box}
        {...focus}
        label={label}
        unit={unit.symbol}
        value={value}
        onChangeText={onChange}
      />
    </Field>
  );
}
