import { useState } from 'react';
import { Field } from './field';
import { InputBox } from './input-box';
import type { FieldBinding } from './use-form';

interface TextFieldProps extends FieldBinding<string> {
  label: string;
  hint?: string;
  unit?: string;
  placeholder?: string;
  inputMode?: 'text' | 'decimal';
  autoFocus?: boolean;
}

/** Uncontrolled, because writing text back while it is typed breaks kana composition on iOS. */
export function TextField({ hint, value, onChange, ...input }: TextFieldProps) {
  const [initialValue] = useState(value);

  return (
    <Field label={input.label} hint={hint} error={input.error}>
      <InputBox {...input} defaultValue={initialValue} onChangeText={onChange} />
    </Field>
  );
}

/** Holds the number as it is typed. The form's schema reads it. */
export function NumberField(props: Omit<TextFieldProps, 'inputMode'>) {
  return <TextField {...props} inputMode="decimal" />;
}
