import type { Ref } from 'react';
import {
  TextInput as NativeTextInput,
  Platform,
  StyleSheet,
  type TextInputProps as NativeProps,
} from 'react-native';
import { useTheme } from '../theme/theme-context';
import { fontFamily, space, TOUCH_SIZE, typeScale } from '../theme/tokens';

export type TextInputHandle = NativeTextInput;

// `maxLength` would cut kana off in mid-conversion. Length is judged afterwards, by the schema.
export interface TextInputProps extends Omit<NativeProps, 'maxLength'> {
  label: string;
  ref?: Ref<TextInputHandle>;
}

/** iOS draws its caret in the selection's colour and thins the highlight itself. Android does neither. */
const SELECTION_ALPHA = Platform.OS === 'ios' ? 'ff' : '55';

/** Bare themed input. Whatever holds it draws the box and the focus ring. */
export function TextInput({ label, style, ...props }: TextInputProps) {
  const { colors, isDark } = useTheme();

  return (
    <NativeTextInput
      aria-label={label}
      autoComplete="off"
      maxFontSizeMultiplier={2}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      selectionColor={colors.accent + SELECTION_ALPHA}
      {...props}
      style={[styles.input, props.multiline && styles.multiline, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    padding: 0,
    fontFamily: fontFamily.regular,
    fontSize: typeScale.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // It scrolls within, so that the line being typed stays clear of the keyboard on a small phone.
  multiline: { height: 156, paddingVertical: space.md, textAlignVertical: 'top' },
});
