import { useState } from 'react';
import { Text } from '../text';
import { TextInput, type TextInputProps } from '../text-input';
import { FieldBox } from './field';

interface InputBoxProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  unit?: string;
  error?: string;
  onBlur?: () => void;
}

/** A text input in a box that shows focus and error, with its unit. */
export function InputBox({ unit, error, onBlur, ...input }: InputBoxProps) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldBox isFocused={isFocused} hasError={error !== undefined}>
      <TextInput
        {...input}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
      />
      {unit !== undefined && (
        <Text variant="label" color="muted">
          {unit}
        </Text>
      )}
    </FieldBox>
  );
}
