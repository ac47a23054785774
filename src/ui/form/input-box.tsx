import { useRef, useState } from 'react';
import { Platform } from 'react-native';
import { Text } from '../text';
import { TextInput, type TextInputHandle, type TextInputProps } from '../text-input';
import { FieldBox } from './field';

interface InputBoxProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  unit?: string;
  error?: string;
  onBlur?: () => void;
}

/** A text input in a box that shows focus and error, with its unit. */
export function InputBox({ unit, error, onBlur, ...input }: InputBoxProps) {
  const [isFocused, setIsFocused] = useState(false);
  const handle = useRef<TextInputHandle>(null);

  function focus() {
    setIsFocused(true);

    // iOS ignores `selectTextOnFocus` unless the focus was asked for from JavaScript.
    if (Platform.OS === 'ios' && input.selectTextOnFocus) {
      handle.current?.setSelection(0, input.value?.length ?? 0);
    }
  }

  return (
    <FieldBox isFocused={isFocused} hasError={error !== undefined}>
      <TextInput
        {...input}
        ref={handle}
        onFocus={focus}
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
