import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useTabIndex } from './reach';

interface TouchableProps {
  /** What a screen reader says. No control can be written without it. */
  label: string;
  role?: 'button' | 'checkbox' | 'radio' | 'switch';
  checked?: boolean;
  disabled?: boolean;
  /** `false` keeps a touch that a draggable parent would take at the slightest movement. */
  cancelable?: boolean;
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Has react-native-web show a press as a phone does: at once, and for long enough to be seen. */
const PRESS_TIMING = { delayPressIn: 0, delayPressOut: 100 };

export function Touchable({
  label,
  role = 'button',
  checked,
  disabled,
  cancelable,
  onPress,
  style,
  children,
}: TouchableProps) {
  const tabIndex = useTabIndex();
  // A new handler alone then draws nothing again.
  const press = useLatestCallback(() => onPress());

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      tabIndex={tabIndex}
      disabled={disabled}
      cancelable={cancelable}
      {...PRESS_TIMING}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.3 },
});
