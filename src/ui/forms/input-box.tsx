import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { TextInput, type TextInputHandle, type TextInputProps } from '../controls/text-input';
import { Subtext } from '../text/text';
import { FieldBox } from './field';
import type { FieldBinding } from './use-form';

interface InputBoxProps
  extends
    Omit<TextInputProps, 'onFocus' | 'onBlur'>,
    Omit<FieldBinding<string>, 'value' | 'onChange'> {
  unit?: string;
}

/** A text input in a box that shows focus and error, with its unit. */
export function InputBox({ unit, error, obstacle, onBlur, ...input }: InputBoxProps) {
  const [isFocused, setIsFocused] = useState(false);
  const handle = useRef<TextInputHandle>(null);

  // The focus also brings a field that is out of sight into view.
  useEffect(() => {
    if (obstacle) handle.current?.focus();
  }, [obstacle]);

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
      {unit !== undefined && <Subtext>{unit}</Subtext>}
    </FieldBox>
  );
}
