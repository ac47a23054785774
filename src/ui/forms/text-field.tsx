import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { TextInputProps } from '../controls/text-input';
import { useTheme } from '../theme/theme-context';
import { Field } from './field';
import { InputBox } from './input-box';
import type { FieldBinding } from './use-form';

type InputOptions = Omit<TextInputProps, keyof FieldBinding<string> | 'defaultValue'>;

interface TextFieldProps extends FieldBinding<string>, InputOptions {
  hint?: string;
  unit?: string;
}

/** Writing text back while it is typed breaks kana composition on iOS. */
function UncontrolledBox({ value, onChange, ...input }: Omit<TextFieldProps, 'hint'>) {
  const [initialValue] = useState(value);

  return <InputBox {...input} defaultValue={initialValue} onChangeText={onChange} />;
}

export function TextField({ hint, autoFocus, ...input }: TextFieldProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const look = `${colors.text} ${fontScale}`;
  const [firstLook] = useState(look);

  return (
    <Field label={input.label} hint={hint} error={input.error}>
      {/* iOS puts `defaultValue` back when the text's style changes, so start again from here. */}
      <UncontrolledBox key={look} {...input} autoFocus={autoFocus && look === firstLook} />
    </Field>
  );
}

/** Holds the number as it is typed. The form's schema reads it. */
export function NumberField(props: Omit<TextFieldProps, 'inputMode'>) {
  return <TextField {...props} inputMode="decimal" />;
}
